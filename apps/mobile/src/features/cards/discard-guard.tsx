import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface DiscardGuardProps {
  hasUnsavedText: boolean;
  /** The screen's work is stored, so it returns to My cards without asking. */
  isFinished: boolean;
  /** For a screen's later step: Back calls this instead of leaving. */
  onStepBack?: () => void;
}

/** Asks before Back, by button or gesture, discards what the student typed. */
export function DiscardGuard({ hasUnsavedText, isFinished, onStepBack }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const interceptsBack = !isFinished && (hasUnsavedText || onStepBack !== undefined);
  usePreventRemove(interceptsBack, ({ data }) => {
    if (onStepBack) onStepBack();
    else setBlockedAction(data.action);
  });

  useEffect(() => {
    if (isFinished) router.dismissTo('/my-cards');
  }, [isFinished]);

  if (!blockedAction) return null;
  const closeSheet = () => setBlockedAction(undefined);

  function discardText(action: NavigationAction) {
    closeSheet();
    navigation.dispatch(action);
  }

  return (
    <Sheet
      title="Leave without saving?"
      onClose={closeSheet}
      footer={
        <>
          <Button
            variant="destructive"
            label="Discard"
            onPress={() => discardText(blockedAction)}
          />
          <Button label="Keep editing" onPress={closeSheet} />
        </>
      }
    >
      <Text colour="muted">What you typed here isn't saved yet.</Text>
    </Sheet>
  );
}
