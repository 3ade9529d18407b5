import { EventEmitter } from 'node:events';

const events = new EventEmitter();

/** Stands in for the native module of expo-speech-recognition. */
export const fakeRecogniser = {
  addListener(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  },
  emitEvent: (eventName, payload = null) => events.emit(eventName, payload),
  emitPartial: (transcript) => events.emit('result', { isFinal: false, results: [{ transcript }] }),
  emitFinal: (transcript) => events.emit('result', { isFinal: true, results: [{ transcript }] }),
};

/** A phone with permission granted and an offline model for its own English locale. */
export function resetFakeRecogniser() {
  const permission = { status: 'granted', granted: true };
  const locales = ['en-GB'];
  events.removeAllListeners();
  Object.assign(fakeRecogniser, {
    start: jest.fn(() => events.emit('start')),
    stop: jest.fn(() => events.emit('end')),
    abort: jest.fn(),
    isRecognitionAvailable: jest.fn(() => true),
    supportsOnDeviceRecognition: jest.fn(() => true),
    getPermissionsAsync: jest.fn(async () => permission),
    requestPermissionsAsync: jest.fn(async () => permission),
    getSupportedLocales: jest.fn(async () => ({ locales, installedLocales: locales })),
  });
}
