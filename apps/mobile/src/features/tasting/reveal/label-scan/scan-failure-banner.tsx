import { SessionBanner } from '../../../../components/account/session-banner';
import { Banner } from '../../../../ui/banner';
import { PHONE_SETTINGS_ACTION } from '../../../../ui/phone-settings-action';
import type { ScanFailure } from './use-label-scan';

const FAILURE_MESSAGES: Partial<Record<ScanFailure, string>> = {
  denied: 'Camera access is off.',
  unavailable: "The camera isn't available.",
  invalidImage: "That photo couldn't be opened.",
  label_unreadable: "We couldn't read that label.",
  service_unavailable: 'Reading a label needs a connection.',
  consent_required: 'AI marking is off.',
  allowance_exceeded: "You have used today's AI marking.",
};

export function ScanFailureBanner({ failure }: { failure: ScanFailure }) {
  if (failure === 'session_ended') return <SessionBanner />;
  const cause = FAILURE_MESSAGES[failure] ?? "Labels can't be read just now.";
  return (
    <Banner
      tone="warning"
      message={`${cause} Type the details instead.`}
      action={failure === 'denied' ? PHONE_SETTINGS_ACTION : undefined}
    />
  );
}
