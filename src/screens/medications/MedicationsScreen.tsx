import type React from 'react';

import { Screen } from '@/components/common';

const MedicationsScreen: React.FC = () => <Screen variant="root" title="Medications" />;

export default MedicationsScreen;
