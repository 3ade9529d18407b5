import type { ListeningSession, ListenOptions, SpeechService } from '../../services/speech';

/** Has an entry while a session is open: the sessions that wait for it to end. */
const queuesByService = new WeakMap<SpeechService, Set<() => void>>();

/**
 * Listens once the previous session has ended. The recogniser's events carry no session id, so
 * overlapping sessions would put one wine's words in another's note.
 */
export function listenExclusively(speech: SpeechService, options: ListenOptions): ListeningSession {
  let session: ListeningSession | undefined;

  function startSession() {
    const openQueue = queuesByService.get(speech);
    if (openQueue) {
      openQueue.add(startSession);
      return;
    }
    const queue = new Set<() => void>();
    queuesByService.set(speech, queue);
    session = speech.listen({
      ...options,
      onEnd(failure) {
        queuesByService.delete(speech);
        options.onEnd(failure);
        for (const startQueuedSession of queue) startQueuedSession();
      },
    });
  }

  startSession();
  return {
    stop() {
      if (session) session.stop();
      else if (queuesByService.get(speech)?.delete(startSession)) options.onEnd();
    },
  };
}
