import { AppState } from 'react-native';

/** Resolves at once when the app is or goes in the background, where timers may never fire. */
export function waitForNextTask(): Promise<void> {
  if (AppState.currentState !== 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting);
    const subscription = AppState.addEventListener('change', finishWaiting);

    function finishWaiting() {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}
