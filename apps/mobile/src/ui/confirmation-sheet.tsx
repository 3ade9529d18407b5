import type { ComponentProps } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';

interface ConfirmationSheetProps extends Pick<
  ComponentProps<typeof Sheet>,
  'title' | 'onClose' | 'children'
> {
  confirmLabel: string;
  declineLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Defaults to `onClose`. */
  onDecline?: () => void;
}

export function ConfirmationSheet({
  confirmLabel,
  declineLabel,
  isDestructive,
  onConfirm,
  onClose,
  onDecline = onClose,
  ...props
}: ConfirmationSheetProps) {
  return (
    <Sheet
      {...props}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={declineLabel} variant="secondary" onPress={onDecline} />
        </>
      }
    />
  );
}
