import { PermissionStatus } from 'expo';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { SpeechService } from '../../services/speech';
import type { KeyValueStore } from '../../services/storage';
import { DEFAULT_LOCALE, getDeviceLocale, isEnglishLocale } from '../speech/locale';
import { startListening } from '../speech/start-listening';

const WAS_GRANTED_KEY = 'wasSpeechPermissionGranted';

/** An English locale whose recognition is known to stay on the device. */
async function findOnDeviceLocale(): Promise<string | undefined> {
  if (!recogniser.supportsOnDeviceRecognition()) return undefined;
  // Some Android recognition services reject this query, which means that no model is known.
  const supportedLocales = await recogniser.getSupportedLocales({}).catch(() => undefined);
  const englishLocales = supportedLocales?.installedLocales.filter(isEnglishLocale) ?? [];
  const deviceLocale = englishLocales.find((locale) => locale === getDeviceLocale());
  // iOS reports on-device support for the device's own locale only, and for any other locale it
  // may silently ignore requiresOnDeviceRecognition.
  return Platform.OS === 'ios' ? deviceLocale : (deviceLocale ?? englishLocales[0]);
}

export function createPhoneSpeechService(preferences: KeyValueStore): SpeechService {
  /** Android can pause the app for a permission request even when it is already granted. */
  async function ensurePermission(): Promise<boolean> {
    if ((await recogniser.getPermissionsAsync()).granted) return true;
    const { granted } = await recogniser.requestPermissionsAsync();
    try {
      preferences.setItem(WAS_GRANTED_KEY, String(granted));
    } catch {
      // A full disk must not stop the listening. It costs at most one needless banner.
    }
    return granted;
  }

  /** Android also reports DENIED once a grant of "Only this time" has expired. */
  async function isPermissionRefused(): Promise<boolean> {
    const { status, canAskAgain } = await recogniser.getPermissionsAsync();
    const hasGrantExpired = canAskAgain && preferences.getItem(WAS_GRANTED_KEY) === 'true';
    return status === PermissionStatus.DENIED && !hasGrantExpired;
  }

  return {
    async getKnownFailure() {
      const isAvailable =
        recogniser.isRecognitionAvailable() || recogniser.supportsOnDeviceRecognition();
      if (!isAvailable) return 'unavailable';
      return (await isPermissionRefused()) ? 'denied' : undefined;
    },

    listen(options) {
      return startListening(options, async () => {
        if (!(await ensurePermission())) return 'denied';
        const onDeviceLocale = await findOnDeviceLocale();
        if (onDeviceLocale) return { lang: onDeviceLocale, requiresOnDeviceRecognition: true };
        return options.isRemoteAllowed ? { lang: DEFAULT_LOCALE } : 'remoteNotAllowed';
      });
    },
  };
}
