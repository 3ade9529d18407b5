import { distinctUntilChanged, Observable } from 'rxjs';

interface ScreenNavigation {
  isFocused: () => boolean;
  addListener: (event: 'focus' | 'blur', listener: () => void) => () => void;
}

/**
 * Whether the screen is in front, now and at each change. The router's `useFocusEffect` would do,
 * but it renders its caller a second time before it first runs.
 */
export function observeScreenFocus(navigation: ScreenNavigation): Observable<boolean> {
  return new Observable<boolean>((subscriber) => {
    subscriber.add(navigation.addListener('focus', () => subscriber.next(true)));
    subscriber.add(navigation.addListener('blur', () => subscriber.next(false)));
    subscriber.next(navigation.isFocused());
  }).pipe(distinctUntilChanged());
}
