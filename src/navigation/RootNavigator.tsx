import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type React from 'react';

import { ScreenNotices } from '@/components/app/ScreenNotices';
import { ScreenNoticesContext } from '@/components/common/Screen';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import WelcomeScreen from '@/screens/onboarding/WelcomeScreen';
import { selectHasAcceptedDisclaimer } from '@/store/selectors/settingsSelectors';
import { COLORS } from '@/theme';

import { navigationRef } from './navigationRef';
import TabNavigator from './TabNavigator';
import type { RootParamList } from './types';
import { useStackOptions } from './useStackOptions';

const RootStack = createStackNavigator<RootParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: COLORS.accent, background: COLORS.background },
};

const SCREEN_NOTICES = <ScreenNotices />;

const RootNavigator: React.FC = () => {
  const hasAcceptedDisclaimer = useAppSelector(selectHasAcceptedDisclaimer);
  const stackOptions = useStackOptions();
  useAppLifecycle();

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
      <ScreenNoticesContext value={SCREEN_NOTICES}>
        <RootStack.Navigator screenOptions={stackOptions}>
          {hasAcceptedDisclaimer ? (
            <RootStack.Screen name="Tabs" component={TabNavigator} />
          ) : (
            <RootStack.Screen name="Welcome" component={WelcomeScreen} />
          )}
        </RootStack.Navigator>
      </ScreenNoticesContext>
    </NavigationContainer>
  );
};

export default RootNavigator;
