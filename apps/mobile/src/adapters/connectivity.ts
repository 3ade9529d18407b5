import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { defer, distinctUntilChanged, map, merge, Observable } from 'rxjs';
import type { ConnectivityService } from '../services/connectivity';

const networkChange$ = new Observable<NetworkState>((subscriber) => {
  const subscription = addNetworkStateListener((state) => subscriber.next(state));
  return () => subscription.remove();
});

export const connectivityService: ConnectivityService = {
  isOnline$: merge(defer(getNetworkStateAsync), networkChange$).pipe(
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
