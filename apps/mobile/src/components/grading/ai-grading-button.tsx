import { useState } from 'react';
import { useUser } from '../../services/use-session';
import { Button } from '../../ui/button';
import { ConsentSheet } from './consent-sheet';

interface AiGradingButtonProps {
  label: string;
  variant: 'secondary' | 'text';
  declineLabel: string;
  /** Called at once if the student has consented, and otherwise once they do. */
  onStart: () => void;
}

export function AiGradingButton({ label, variant, declineLabel, onStart }: AiGradingButtonProps) {
  const { aiConsent } = useUser();
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  const closeConsent = () => setIsConsentOpen(false);
  return (
    <>
      <Button
        label={label}
        variant={variant}
        onPress={aiConsent ? onStart : () => setIsConsentOpen(true)}
      />
      {isConsentOpen && (
        <ConsentSheet
          declineLabel={declineLabel}
          onAllow={() => {
            closeConsent();
            onStart();
          }}
          onDecline={closeConsent}
          onClose={closeConsent}
        />
      )}
    </>
  );
}
