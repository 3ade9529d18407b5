import { memo, type FunctionComponent } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * Like `memo`, but a new `onPress` renders nothing: the control calls the latest one. Screens can
 * therefore pass inline handlers, and a tap still renders only the controls that it changes.
 */
export function memoiseControl<Props extends { onPress: () => void }>(
  Control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoisedControl: FunctionComponent<Props> = memo(Control);
  return function ControlWithLatestHandler(props) {
    const onPress = useLatestCallback(props.onPress);
    return <MemoisedControl {...props} onPress={onPress} />;
  };
}
