import type React from 'react';

import { Screen } from '@/components/common';

const AppointmentsScreen: React.FC = () => <Screen variant="root" title="Appointments" />;

export default AppointmentsScreen;
