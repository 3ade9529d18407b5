import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RepeatTapBlocker } from '../../ui/repeat-tap-blocker';
import { MAX_COLUMN_WIDTH, PaletteContext, useSystemPalette } from '../../ui/theme';

/** The gesture, keyboard and palette roots, around a column that is centred on a wide screen. */
export function AppFrame({ children }: { children: ReactNode }) {
  const palette = useSystemPalette();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
      <KeyboardProvider>
        <View role="main" style={styles.column}>
          <PaletteContext value={palette}>{children}</PaletteContext>
        </View>
      </KeyboardProvider>
      <RepeatTapBlocker />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_COLUMN_WIDTH },
});
