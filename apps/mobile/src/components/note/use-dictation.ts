import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { useServices } from '../../services/context';
import type { ListeningSession, SpeechFailure } from '../../services/speech';
import { useUser } from '../../services/use-session';
import { showSaveError } from '../../ui/toast';
import { listenExclusively } from './listen-exclusively';

const VOLUME_RISE_MS = 90;
const VOLUME_DECAY_MS = 500;

/** Listens until stopped, or until the student leaves the screen or the app. */
export function useDictation() {
  const { speech, preferences } = useServices();
  const navigation = useNavigation();
  const remoteAllowedKey = `remoteSpeechAllowed.${useUser().id}`;
  const [isListening, setIsListening] = useState(false);
  const [failure, setFailure] = useState<SpeechFailure>();
  const currentSession = useRef<ListeningSession>(null);
  const volume = useSharedValue(0);

  /** The recogniser's last words still arrive. */
  const stopListening = useCallback(() => {
    currentSession.current?.stop();
    setIsListening(false);
  }, []);

  /** Also drops the last words, which would overwrite what the student is about to type. */
  function cancelListening() {
    stopListening();
    currentSession.current = null;
  }

  function startListening(onTranscript: (heardText: string) => void) {
    setFailure(undefined);
    setIsListening(true);
    const session = listenExclusively(speech, {
      isRemoteAllowed: preferences.getItem(remoteAllowedKey) !== null,
      onTranscript(heardText) {
        if (currentSession.current === session) onTranscript(heardText);
      },
      onVolume(level) {
        volume.set(
          withSequence(
            withTiming(level, { duration: VOLUME_RISE_MS }),
            withTiming(0, { duration: VOLUME_DECAY_MS }),
          ),
        );
      },
      onEnd(sessionFailure) {
        if (currentSession.current !== session) return;
        setIsListening(false);
        setFailure(sessionFailure);
      },
    });
    currentSession.current = session;
  }

  function allowRemoteRecognition() {
    try {
      preferences.setItem(remoteAllowedKey, 'true');
    } catch {
      showSaveError();
    }
  }

  useEffect(() => navigation.addListener('blur', stopListening), [navigation, stopListening]);
  useEffect(() => stopListening, [stopListening]);

  useEffect(() => {
    // The check that follows a permission prompt must not close the question that follows it too.
    function showKnownFailure(knownFailure?: SpeechFailure) {
      setFailure((current) => (current === 'remoteNotAllowed' ? current : knownFailure));
    }
    // If the check itself fails, the first attempt to listen reports the cause.
    const checkSpeech = () => void speech.getKnownFailure().then(showKnownFailure, () => undefined);
    checkSpeech();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkSpeech();
    });
    return () => subscription.remove();
  }, [speech]);

  return {
    isListening,
    failure,
    volume,
    startListening,
    stopListening,
    cancelListening,
    allowRemoteRecognition,
    dismissFailure: () => setFailure(undefined),
  };
}
