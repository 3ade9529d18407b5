import { PermissionStatus } from 'expo';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { SpeechService } from '../../services/speech';
import { DEFAULT_LOCALE, getDeviceLocale, isEnglishLocale } from '../speech/locale';
import { startListening } from '../speech/start-listening';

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

/** Android can pause the app for a permission request even when it is already granted. */
async function ensurePermission(): Promise<boolean> {
  if ((await recogniser.getPermissionsAsync()).granted) return true;
  return (await recogniser.requestPermissionsAsync()).granted;
}

export const phoneSpeechService: SpeechService = {
  async getKnownFailure() {
    const isAvailable =
      recogniser.isRecognitionAvailable() || recogniser.supportsOnDeviceRecognition();
    if (!isAvailable) return 'unavailable';
    const permission = await recogniser.getPermissionsAsync();
    return permission.status === PermissionStatus.DENIED ? 'denied' : undefined;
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
