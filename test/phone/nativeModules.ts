// What a phone has and jest-expo's mocks lack.
import 'react-native-gesture-handler/jestSetup';
import { NativeModules, View } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  },
}));

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(async () => {}),
}));

// The dev fakes replace these two, and their adapters have tests of their own.
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('expo-widgets', () => ({}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('expo-localization', () => {
  const getCalendars = jest.fn(() => [{ timeZone: 'Europe/London', firstWeekday: 2 }]);
  return { getCalendars, useCalendars: getCalendars, useLocales: () => [{ regionCode: 'GB' }] };
});

const mockPlayer = {
  isLoaded: true,
  status: 'readyToPlay',
  addListener: () => ({ remove() {} }),
  play() {},
  pause() {},
  async seekTo() {},
  setActiveForLockScreen() {},
  remove() {},
  release() {},
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  async setAudioModeAsync() {},
}));

jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: 'VideoView' }));

// Only Metro has `require.context`.
jest.mock('../../src/services/chapters/files', () => ({
  readChapterFile: async (path) =>
    jest.requireActual('node:fs').readFileSync(`assets/books/${path}`, 'utf8'),
}));

for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${picker}Picker`] = {};

globalThis.requestIdleCallback = (callback) => setTimeout(callback, 1);

View.prototype.getBoundingClientRect = () => ({ top: 0, height: 0 });
