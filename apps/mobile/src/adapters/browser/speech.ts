import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import type { SpeechService } from '../../services/speech';
import { DEFAULT_LOCALE, getDeviceLocale, isEnglishLocale } from '../speech/locale';
import { startListening } from '../speech/start-listening';

export const browserSpeechService: SpeechService = {
  async getKnownFailure() {
    if (!recogniser.isRecognitionAvailable()) return 'unavailable';
    // The library always reports a browser's permission as granted.
    const permission = await navigator.permissions.query({ name: 'microphone' });
    return permission.state === 'denied' ? 'denied' : undefined;
  },

  listen(options) {
    const deviceLocale = getDeviceLocale();
    const lang = isEnglishLocale(deviceLocale) ? deviceLocale : DEFAULT_LOCALE;
    return startListening(
      {
        ...options,
        // Browsers report no volume, so each result stands for one.
        onTranscript(transcript) {
          options.onVolume(1);
          options.onTranscript(transcript);
        },
      },
      () => Promise.resolve(options.isRemoteAllowed ? { lang } : 'remoteNotAllowed'),
    );
  },
};
