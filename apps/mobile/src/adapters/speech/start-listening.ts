import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { AppState, type NativeEventSubscription } from 'react-native';
import type { ListeningSession, ListenOptions, SpeechFailure } from '../../services/speech';
import { startRun, type RunOptions, type RunOutcome } from './recognition-run';
import { addResult, EMPTY_TRANSCRIPT, endRun, getText, type RecognitionResult } from './transcript';

const RESTART_DELAY_MS = { afterSilence: 0, afterError: 300 };
const MAX_FAILED_RUN_COUNT = 4;
const STOP_TIMEOUT_MS = 2000;

const SILENCE_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];

/** Errors that a restart cannot fix. */
const FAILURES_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  network: 'network',
  interrupted: 'interrupted',
};

/**
 * Restarts the recogniser whenever it ends by itself, and joins its runs into one transcript.
 * `prepareRun` resolves to the platform's options, or to the reason that it cannot listen.
 */
export function startListening(
  { onTranscript, onVolume, onEnd }: ListenOptions,
  prepareRun: () => Promise<RunOptions | SpeechFailure>,
): ListeningSession {
  let state: 'listening' | 'stopping' | 'ended' = 'listening';
  let transcript = EMPTY_TRANSCRIPT;
  let failedRunCount = 0;
  let detachRun: (() => void) | undefined;
  let appStateSubscription: NativeEventSubscription | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function endSession(failure?: SpeechFailure) {
    if (state === 'ended') return;
    state = 'ended';
    clearTimeout(timer);
    appStateSubscription?.remove();
    detachRun?.();
    onEnd(failure);
  }

  function handleResult(result: RecognitionResult) {
    const previousText = getText(transcript);
    transcript = addResult(transcript, result);
    failedRunCount = 0;
    if (getText(transcript) !== previousText) onTranscript(getText(transcript));
  }

  function handleRunEnd(options: RunOptions, { hasStarted, errorCode }: RunOutcome) {
    detachRun = undefined;
    transcript = endRun(transcript, Date.now());
    const isSilence = errorCode ? SILENCE_ERROR_CODES.includes(errorCode) : hasStarted;
    const failure = errorCode && FAILURES_BY_ERROR_CODE[errorCode];
    failedRunCount = isSilence ? 0 : failedRunCount + 1;

    if (state === 'stopping') {
      endSession();
    } else if (failure || failedRunCount >= MAX_FAILED_RUN_COUNT) {
      endSession(failure ?? 'interrupted');
    } else {
      const delayMs = isSilence ? RESTART_DELAY_MS.afterSilence : RESTART_DELAY_MS.afterError;
      timer = setTimeout(() => beginRun(options), delayMs);
    }
  }

  function beginRun(options: RunOptions) {
    try {
      detachRun = startRun(options, {
        onResult: handleResult,
        onVolume,
        onEnd: (outcome) => handleRunEnd(options, outcome),
      });
    } catch {
      endSession('unavailable');
    }
  }

  function stopSession() {
    if (state !== 'listening') return;
    if (!detachRun) {
      endSession();
      return;
    }
    state = 'stopping';
    timer = setTimeout(() => {
      endSession();
      recogniser.abort();
    }, STOP_TIMEOUT_MS);
    recogniser.stop();
  }

  function beginFirstRun(options: RunOptions) {
    // Not before now, because Android reports `background` during its permission prompt.
    appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stopSession();
    });
    if (AppState.currentState === 'background') endSession();
    else beginRun(options);
  }

  prepareRun()
    .then((prepared) => {
      if (typeof prepared === 'string') endSession(prepared);
      else if (state === 'listening') beginFirstRun(prepared);
    })
    .catch(() => endSession('unavailable'));

  return { stop: stopSession };
}
