jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's test helpers put Reanimated's stand-in in its place, and that has no CSS animations.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
