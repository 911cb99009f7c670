import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import React from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/common';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { COLORS, MIN_TOUCH_SIZE, SPACING, TEXT_COLORS } from '@/theme';

import { TABS } from './tabs';

interface TabBarProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  bottomInset: number;
}

/** iOS has no trait for a tab: VoiceOver infers tabs from a parent with the tab bar trait. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

/** Tabs are as wide as their labels need, so that all five fit whole at 320 px. */
const TabBar: React.FC<TabBarProps> = ({ state, navigation, bottomInset }) => {
  const isKeyboardVisible = useIsKeyboardVisible();
  const activeRoute = state.routes[state.index];
  const screenName = activeRoute && getFocusedRouteNameFromRoute(activeRoute);
  const isPushedScreen = screenName !== undefined && !TABS.some(({ name }) => name === screenName);

  if (isPushedScreen || isKeyboardVisible) return null;
  return (
    <View accessibilityRole={TAB_BAR_ROLE} style={[styles.bar, { paddingBottom: bottomInset }]}>
      {TABS.map(({ name, icon, activeIcon }, index) => {
        const isActive = index === state.index;
        const tone = isActive ? 'accent' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            label={name}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => navigation.navigate(`${name}Tab`)}
            style={styles.tab}
          >
            <Icon name={isActive ? activeIcon : icon} size={24} color={TEXT_COLORS[tone]} />
            <AppText variant="small" tone={tone} allowFontScaling={false}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

export default React.memo(TabBar);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: COLORS.cardBorder,
    backgroundColor: COLORS.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
});
