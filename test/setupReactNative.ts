import 'react-native-gesture-handler/jestSetup';

// expo-router's test helper swaps in Reanimated's mock, on which the bottom sheet throws.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
