/** `remoteNotAllowed` means that recognition would send audio to the recogniser's maker. */
export type SpeechFailure =
  'denied' | 'unavailable' | 'remoteNotAllowed' | 'network' | 'interrupted';

export interface ListenOptions {
  /** Whether the student has agreed to recognition that leaves the device. */
  isRemoteAllowed: boolean;
  /** Receives everything heard since listening began. The last words may still be revised. */
  onTranscript: (transcript: string) => void;
  /** Receives the input volume, from 0 to 1. */
  onVolume: (volume: number) => void;
  /** Called once, after which no other callback runs. */
  onEnd: (failure?: SpeechFailure) => void;
}

export interface ListeningSession {
  /** Stops recording. The recogniser may deliver its last words before `onEnd`. */
  stop: () => void;
}

export interface SpeechService {
  /** The failure that listening is already known to end in. Never prompts for a permission. */
  getKnownFailure: () => Promise<'denied' | 'unavailable' | undefined>;
  /** Prompts for permission if needed, then listens until stopped or the app is in the background. */
  listen: (options: ListenOptions) => ListeningSession;
}
