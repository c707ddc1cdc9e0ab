import 'react-native-gesture-handler/jestSetup';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// expo-router's test helper swaps in Reanimated's mock, on which the bottom sheet throws.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The bottom sheet passes dependency arrays to Reanimated's hooks, which warns on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native views, and the bottom sheet warns when its list has no view tag.
Object.defineProperty(jest.requireActual('react-native'), 'findNodeHandle', { value: () => 1 });
