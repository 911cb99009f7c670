import type React from 'react';

import type { IconName } from '@/components/common';
import AppointmentsScreen from '@/screens/appointments/AppointmentsScreen';
import MedicationsScreen from '@/screens/medications/MedicationsScreen';
import MoreScreen from '@/screens/more/MoreScreen';
import TimelineScreen from '@/screens/timeline/TimelineScreen';
import TodayScreen from '@/screens/today/TodayScreen';

import type { TabRootName } from './types';

interface TabDefinition {
  name: TabRootName;
  screen: React.FC;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: readonly TabDefinition[] = [
  { name: 'Today', screen: TodayScreen, icon: 'sunny-outline', activeIcon: 'sunny' },
  {
    name: 'Timeline',
    screen: TimelineScreen,
    icon: 'git-commit-outline',
    activeIcon: 'git-commit',
  },
  { name: 'Medications', screen: MedicationsScreen, icon: 'medkit-outline', activeIcon: 'medkit' },
  {
    name: 'Appointments',
    screen: AppointmentsScreen,
    icon: 'calendar-outline',
    activeIcon: 'calendar',
  },
  {
    name: 'More',
    screen: MoreScreen,
    icon: 'ellipsis-horizontal-circle-outline',
    activeIcon: 'ellipsis-horizontal-circle',
  },
];
