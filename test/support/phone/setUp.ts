import 'react-native-gesture-handler/jestSetup';

import '@/test/phone/mocks/androidPickerDialogs';

import './mockFolderNames';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('expo-notifications', () => jest.requireActual('@/test/phone/mocks/expoNotifications'));

// expo-router's testing library asks for Reanimated's mock, which lacks what sortables needs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Expo's own mock gives no ids and leaves the bytes at zero.
jest.mock('expo-crypto', () => {
  const { webcrypto } = jest.requireActual('node:crypto');
  return {
    randomUUID: jest.fn(() => webcrypto.randomUUID()),
    getRandomValues: jest.fn((bytes) => webcrypto.getRandomValues(bytes)),
  };
});
