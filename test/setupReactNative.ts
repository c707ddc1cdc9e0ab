import 'react-native-gesture-handler/jestSetup';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// expo-router's test helper swaps in Reanimated's mock, on which the bottom sheet throws.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The bottom sheet passes dependency arrays to Reanimated's hooks, which warns on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native views, and the bottom sheet warns when its list has no view tag.
Object.defineProperty(jest.requireActual('react-native'), 'findNodeHandle', { value: () => 1 });

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));
