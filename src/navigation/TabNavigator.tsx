import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type React from 'react';

import { useNotificationNavigation } from '@/hooks/useNotificationNavigation';

import TabBar from './TabBar';
import { TABS } from './tabs';
import TabStack from './TabStack';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TabNavigator: React.FC = () => {
  useNotificationNavigation();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation, insets }) => (
        <TabBar state={state} navigation={navigation} bottomInset={insets.bottom} />
      )}
    >
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={`${name}Tab`}>
          {() => <TabStack rootName={name} rootScreen={screen} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
