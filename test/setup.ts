import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-video', () => jest.requireActual('./fakeVideo'));
jest.mock('expo-store-review', () => ({ requestReview: jest.fn(async () => {}) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
// expo-router's test library substitutes Reanimated's mock, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

beforeEach(() => {
  jest.clearAllMocks();
});
