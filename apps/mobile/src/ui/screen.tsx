import { router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCROLL_FOCUS_PROPS } from './browser-keyboard';
import { IconButton } from './button';
import { FocusFallback } from './focus-fallback';
import { Column, Row } from './layout';
import { Spinner } from './spinner';
import { SystemBackOverride } from './system-back-override';
import { Text } from './text';
import { CONTROL_HEIGHT, GUTTER, SPACE, usePalette } from './theme';

/** Room under a focused input for its error or suggestions, and for the footer above the keyboard. */
const KEYBOARD_CLEARANCE = 170;

interface ScreenProps {
  title: string;
  /** A `tab` screen has a large title, no Back button, and the tab bar under it. */
  kind?: 'stack' | 'tab';
  /** Replaces the default of going back, for the system's back action too; null hides the Back button. */
  onBack?: (() => void) | null;
  headerAction?: ReactNode;
  /** The main action, docked at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** False when the children bring their own list or ScreenScrollView. */
  isScrollable?: boolean;
  /** False makes the screen faster to mount, because it does not track the keyboard. */
  hasTextInput?: boolean;
  children?: ReactNode;
}

/** A deep link has no history, so Back leads to Home. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Memoised, because a screen renders on every tap and its title seldom changes. */
const ScreenTitle = memo(function ScreenTitle({
  title,
  kind,
  onBack,
}: Pick<ScreenProps, 'title' | 'kind' | 'onBack'>) {
  return (
    <>
      {onBack && <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />}
      <FocusFallback style={styles.title}>
        <Text variant={kind === 'tab' ? 'display' : 'title'} headingLevel={1}>
          {title}
        </Text>
      </FocusFallback>
    </>
  );
});

export function Screen({
  title,
  kind = 'stack',
  onBack = kind === 'stack' ? navigateBack : null,
  headerAction,
  footer,
  isScrollable = true,
  hasTextInput = true,
  children,
}: ScreenProps) {
  const { background: backgroundColor, divider } = usePalette();
  const insets = useSafeAreaInsets();
  const bottomInset = kind === 'tab' ? 0 : insets.bottom;
  const BodyScrollView = hasTextInput ? ScreenScrollView : PlainScrollView;
  const footerBar = footer && (
    <View style={[styles.footer, { backgroundColor, borderColor: divider }]}>{footer}</View>
  );
  return (
    <Column
      fills
      // Whichever screen comes first ends the splash screen; later calls do nothing.
      onLayout={SplashScreen.hide}
      style={{ backgroundColor, paddingTop: insets.top, paddingBottom: bottomInset }}
    >
      {onBack && onBack !== navigateBack && <SystemBackOverride onBack={onBack} />}
      <Row style={[styles.header, kind === 'tab' && styles.tabHeader, onBack && styles.backHeader]}>
        <ScreenTitle title={title} kind={kind} onBack={onBack} />
        {headerAction}
      </Row>
      {isScrollable ? (
        <BodyScrollView>{children}</BodyScrollView>
      ) : (
        <Column fills>{children}</Column>
      )}
      {footerBar && hasTextInput ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
      ) : (
        footerBar
      )}
    </Column>
  );
}

export function ScreenScrollView(props: React.ComponentProps<typeof KeyboardAwareScrollView>) {
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...SCROLL_VIEW_PROPS} {...props} />
  );
}

/** For content without a text input. It mounts faster, because it does not track the keyboard. */
export function PlainScrollView(props: React.ComponentPropsWithRef<typeof ScrollView>) {
  return <ScrollView {...SCROLL_VIEW_PROPS} {...props} />;
}

export function LoadingIndicator() {
  return <Spinner label="Loading" style={styles.spinner} />;
}

export function LoadingScreen({ title, kind }: Pick<ScreenProps, 'title' | 'kind'>) {
  return (
    <Screen title={title} kind={kind} isScrollable={false}>
      <LoadingIndicator />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: CONTROL_HEIGHT, paddingLeft: GUTTER, paddingRight: SPACE.xs },
  tabHeader: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
  backHeader: { paddingLeft: SPACE.xs },
  // Newsreader sits high in its line box; the padding centres it on the icons beside it.
  title: { flex: 1, paddingTop: SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.xl, padding: GUTTER, paddingBottom: SPACE.xxl },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
  },
  spinner: { flex: 1 },
});

const SCROLL_VIEW_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: styles.content,
  ...SCROLL_FOCUS_PROPS,
} as const;
