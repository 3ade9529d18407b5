import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { CONTEXTUAL_STRINGS } from './contextual-strings';
import type { RecognitionResult } from './transcript';

const MAX_NATIVE_VOLUME = 10;

export type RunOptions = Pick<ExpoSpeechRecognitionOptions, 'lang' | 'requiresOnDeviceRecognition'>;

export interface RunOutcome {
  hasStarted: boolean;
  errorCode?: ExpoSpeechRecognitionErrorCode;
}

interface RunListener {
  onResult: (result: RecognitionResult) => void;
  onVolume: (volume: number) => void;
  onEnd: (outcome: RunOutcome) => void;
}

/** Starts the recogniser once. Returns a function that detaches `listener`. */
export function startRun(options: RunOptions, listener: RunListener): () => void {
  const outcome: RunOutcome = { hasStarted: false };
  // In a browser, the library leaves a removed listener attached to the old recogniser.
  let isAttached = true;

  const subscriptions = [
    recogniser.addListener('start', () => {
      outcome.hasStarted = true;
    }),
    recogniser.addListener('result', ({ results, isFinal }) => {
      // Native events carry no run id, so a result before `start` belongs to an earlier run.
      if (!isAttached || !outcome.hasStarted) return;
      listener.onResult({ text: results[0]?.transcript ?? '', isFinal, timeMs: Date.now() });
    }),
    recogniser.addListener('volumechange', ({ value }) => {
      listener.onVolume(Math.max(0, value) / MAX_NATIVE_VOLUME);
    }),
    recogniser.addListener('error', ({ error }) => {
      outcome.errorCode = error;
    }),
    recogniser.addListener('end', () => {
      if (!isAttached) return;
      detachListener();
      listener.onEnd(outcome);
    }),
  ];

  function detachListener() {
    isAttached = false;
    for (const subscription of subscriptions) subscription.remove();
  }

  try {
    recogniser.start({
      ...options,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      iosTaskHint: 'dictation',
      contextualStrings: CONTEXTUAL_STRINGS,
      volumeChangeEventOptions: { enabled: true },
    });
  } catch (error) {
    detachListener();
    throw error;
  }
  return detachListener;
}
