import MicOff from 'lucide-react-native/icons/mic-off';
import { Platform } from 'react-native';
import type { SpeechFailure } from '../../services/speech';
import { Banner } from '../../ui/banner';
import { ConfirmationSheet } from '../../ui/confirmation-sheet';
import { PHONE_SETTINGS_ACTION } from '../../ui/phone-settings-action';
import { Text } from '../../ui/text';

const IS_BROWSER = Platform.OS === 'web';

const FAILURE_MESSAGES: Record<Exclude<SpeechFailure, 'remoteNotAllowed'>, string> = {
  denied: 'Microphone or speech access is off.',
  unavailable: "Speech recognition isn't available here.",
  network: 'Speech recognition needs a connection here.',
  interrupted: 'Listening stopped, and your note is safe.',
};

const REMOTE_EXPLANATION = IS_BROWSER
  ? "Your browser may send what you say to the browser's maker, to turn it into text."
  : "This phone has no offline English speech model that we can rely on, so it may send what you say to its speech provider, to turn it into text. Adding English for offline dictation in the phone's settings keeps it on the phone.";

interface SpeechNoticeProps {
  failure: SpeechFailure;
  hasGrid: boolean;
  onAllowRemote: () => void;
  onDismiss: () => void;
}

function getAdvice(failure: SpeechFailure, hasGrid: boolean): string {
  if (failure === 'interrupted') return 'Tap the microphone to carry on.';
  return hasGrid
    ? 'You can still fill in the grid by hand, or type your note.'
    : 'You can still type your note.';
}

export function SpeechNotice({ failure, hasGrid, onAllowRemote, onDismiss }: SpeechNoticeProps) {
  if (failure === 'remoteNotAllowed') {
    return (
      <ConfirmationSheet
        title="Your voice may leave this device"
        confirmLabel="Allow and listen"
        declineLabel="Not now"
        onConfirm={onAllowRemote}
        onClose={onDismiss}
      >
        <Text>{REMOTE_EXPLANATION}</Text>
        <Text colour="muted">We never receive the audio. Typing and tapping work without it.</Text>
      </ConfirmationSheet>
    );
  }
  const canOpenSettings = failure === 'denied' && !IS_BROWSER;
  return (
    <Banner
      tone="warning"
      icon={MicOff}
      message={`${FAILURE_MESSAGES[failure]} ${getAdvice(failure, hasGrid)}`}
      action={canOpenSettings ? PHONE_SETTINGS_ACTION : undefined}
    />
  );
}
