import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import './setUpFastCheck';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

// The preset reports version 1000.0.0, which makes the stack navigator use a deprecated API.
Object.assign(Platform.constants.reactNativeVersion, { major: 0, minor: 86 });

/** These library components update from real timers, so their `act` warnings are unavoidable. */
const TIMER_DRIVEN_COMPONENTS: unknown[] = ['BottomTabView', 'VirtualizedList'];
const logError = console.error;
console.error = (...args: unknown[]) => {
  if (!TIMER_DRIVEN_COMPONENTS.includes(args[1])) logError(...args);
};

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  // Reduced motion turns off screen transitions, which would otherwise run on real timers.
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
});
