import { StyleSheet } from 'react-native';
import { toast, Toaster } from 'sonner-native';
import { Row } from './layout';
import { Text } from './text';
import { CONTROL_HEIGHT, GUTTER, RADIUS, SPACE, usePalette } from './theme';
import { Touchable } from './touchable';

export const TOAST_DURATION_MS = 6000;

export const SAVE_ERROR_MESSAGE = "That couldn't be saved. Free some storage, then try again.";

interface ToastAction {
  label: string;
  onPress: () => void;
}

function ToastContent({ message, action }: { message: string; action?: ToastAction }) {
  const palette = usePalette();
  return (
    <Row gap="lg" style={[styles.toast, { backgroundColor: palette.text }]}>
      <Text variant="detail" colour="background" role="alert" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress}>
          <Text variant="strong" colour="background">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

export function showToast(message: string, action?: ToastAction) {
  const dismissingAction = action && {
    label: action.label,
    onPress() {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(<ToastContent message={message} action={dismissingAction} />);
}

/** For a write that has no place on screen to show its failure: `.catch(showSaveError)`. */
export function showSaveError() {
  showToast(SAVE_ERROR_MESSAGE);
}

export function ToastHost() {
  return <Toaster position="top-center" duration={TOAST_DURATION_MS} />;
}

const styles = StyleSheet.create({
  toast: {
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: GUTTER,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS,
  },
  message: { flex: 1, paddingVertical: SPACE.md },
});
