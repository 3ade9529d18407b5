import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import {
  catchError,
  connect,
  defer,
  distinctUntilChanged,
  map,
  merge,
  Observable,
  of,
  takeUntil,
} from 'rxjs';
import type { ConnectivityService } from '../services/connectivity';

const networkChange$ = new Observable<NetworkState>((subscriber) => {
  const subscription = addNetworkStateListener((state) => subscriber.next(state));
  return () => subscription.remove();
});

const initialState$ = defer(getNetworkStateAsync).pipe(catchError(() => of<NetworkState>({})));

export const connectivityService: ConnectivityService = {
  isOnline$: networkChange$.pipe(
    // A change that arrives before the initial state is newer than it.
    connect((change$) => merge(initialState$.pipe(takeUntil(change$)), change$)),
    // An unknown state counts as online, so that the request itself decides.
    map((state) => state.isConnected !== false),
    distinctUntilChanged(),
  ),
  foreground$: new Observable((subscriber) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') subscriber.next();
    });
    return () => subscription.remove();
  }),
};
