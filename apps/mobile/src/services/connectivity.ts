import type { Observable } from 'rxjs';

export interface ConnectivityService {
  /** Emits the current state soon after subscription, then every change. */
  isOnline$: Observable<boolean>;
  /** Emits each time the app returns to the foreground. */
  foreground$: Observable<void>;
}
