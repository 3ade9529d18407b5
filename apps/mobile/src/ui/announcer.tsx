import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';
import { Subject } from 'rxjs';

const browserMessage$ = new Subject<string>();

/** Reads `message` out through the screen reader, if one is on. */
export function announceMessage(message: string) {
  // react-native-web implements announceForAccessibility as a no-op.
  if (Platform.OS === 'web') browserMessage$.next(message);
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Does on a phone what a live region does in a browser: VoiceOver and TalkBack announce no role. */
export function announceAlert(message: string) {
  if (Platform.OS === 'web') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** The invisible live region through which a browser announces messages. */
export function AnnouncerHost() {
  const [message, setMessage] = useState('');
  useEffect(() => {
    const subscription = browserMessage$.subscribe(setMessage);
    return () => subscription.unsubscribe();
  }, []);
  return (
    <Text role="status" style={styles.offscreen}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
