import { useRef } from 'react';
import { dismissToasts } from '../../ui/toast';

/**
 * Returns a listener for a stack's `state` event, which dismisses the toasts when a screen is
 * pushed. A pop or a replacement keeps them, so that Undo outlives the screen of a deleted record.
 */
export function useToastDismissal() {
  const previousIndexRef = useRef(0);
  return ({ data: { state } }: { data: { state: { index: number } } }) => {
    if (state.index > previousIndexRef.current) dismissToasts();
    previousIndexRef.current = state.index;
  };
}
