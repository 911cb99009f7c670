import React from 'react';

import { HasBottomBarContext } from '@/hooks/useBottomInset';

import { appointmentRoutes } from './routes/appointmentRoutes';
import { backupRoutes } from './routes/backupRoutes';
import { checkInRoutes } from './routes/checkInRoutes';
import { historyRoutes } from './routes/historyRoutes';
import { importRoutes } from './routes/importRoutes';
import { informationRoutes } from './routes/informationRoutes';
import { medicationRoutes } from './routes/medicationRoutes';
import { proRoutes } from './routes/proRoutes';
import { reminderRoutes } from './routes/reminderRoutes';
import { timelineRoutes } from './routes/timelineRoutes';
import { Stack } from './Stack';
import type { TabRootName } from './types';
import { useStackOptions } from './useStackOptions';

interface TabStackProps {
  rootName: TabRootName;
  rootScreen: React.FC;
}

/** Every stack can push every screen, so Back always returns to the previous screen. */
const TabStack: React.FC<TabStackProps> = ({ rootName, rootScreen }) => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen
      name={rootName}
      component={rootScreen}
      layout={({ children }) => <HasBottomBarContext value>{children}</HasBottomBarContext>}
    />
    {appointmentRoutes}
    {backupRoutes}
    {checkInRoutes}
    {historyRoutes}
    {importRoutes}
    {informationRoutes}
    {medicationRoutes}
    {proRoutes}
    {reminderRoutes}
    {timelineRoutes}
  </Stack.Navigator>
);

export default React.memo(TabStack);
