import type React from 'react';

import { Screen } from '@/components/common';

const TimelineScreen: React.FC = () => <Screen variant="root" title="Timeline" />;

export default TimelineScreen;
