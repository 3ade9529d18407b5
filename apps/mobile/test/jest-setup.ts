import 'react-native-gesture-handler/jestSetup';
import { resetFakeRecogniser } from './fake-recogniser';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('./fake-recogniser').fakeRecogniser,
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// Toasts call useReducedMotion, which Reanimated's mock lacks.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('../src/adapters/speech/locale', () => ({
  ...jest.requireActual('../src/adapters/speech/locale'),
  getDeviceLocale: () => 'en-GB',
}));

beforeEach(resetFakeRecogniser);
