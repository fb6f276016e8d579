import AsyncStorage from '@react-native-async-storage/async-storage';

// Each test gets an empty device. Its SQLite file and storage outlive a relaunch within the test.

let mockFile;

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => (mockFile ??= jest.requireActual('./openTestSql').openTestSql()),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  mockFile = undefined;
  await AsyncStorage.clear();
});
