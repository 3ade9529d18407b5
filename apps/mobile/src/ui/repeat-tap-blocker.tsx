import { useSyncExternalStore } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { BehaviorSubject } from 'rxjs';
import { DOUBLE_TAP_MS } from './double-tap-guard';
import { MIN_TARGET_SIZE } from './theme';

const lastTapPosition$ = new BehaviorSubject<{ left: number; top: number } | null>(null);
let expiryTimer: ReturnType<typeof setTimeout> | undefined;

/** Blocks the position of `event` for DOUBLE_TAP_MS. */
export function blockRepeatTap(event: GestureResponderEvent | undefined) {
  // A press by keyboard or screen reader has no position.
  if (!event?.nativeEvent.pageX) return;
  lastTapPosition$.next({ left: event.nativeEvent.pageX, top: event.nativeEvent.pageY });
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(() => lastTapPosition$.next(null), DOUBLE_TAP_MS);
}

function subscribeToTaps(onChange: () => void) {
  const subscription = lastTapPosition$.subscribe(onChange);
  return () => subscription.unsubscribe();
}

/**
 * Takes the second tap of a double tap, which would land on whichever screen or sheet the first
 * one opened or uncovered. It must be the last child of a view that fills the window.
 */
export function RepeatTapBlocker() {
  const position = useSyncExternalStore(subscribeToTaps, () => lastTapPosition$.value);
  return position && <View collapsable={false} style={[styles.blocker, position]} />;
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: -MIN_TARGET_SIZE / 2,
  },
});
