import type { User } from '@coach/core/api';
import { useState } from 'react';
import {
  ConsentSection,
  ExamSection,
  RemindersSection,
} from '../../components/account/profile-sections';
import { setRemindersEnabled } from '../../jobs/reminders';
import { useServices } from '../../services/context';
import { useSession } from '../../services/use-session';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showSaveError, showToast } from '../../ui/toast';
import { useExclusiveTask } from '../../ui/use-exclusive-task';

const DENIED_MESSAGE =
  "Reminders are off, because notifications aren't allowed. Settings shows how to turn them on.";

function OnboardingForm({ user }: { user: User }) {
  const services = useServices();
  const [areRemindersEnabled, setAreRemindersEnabled] = useState(services.reminders.isSupported);

  async function applyReminderChoice() {
    const status = await setRemindersEnabled(services, user.id, areRemindersEnabled);
    if (status === 'denied') showToast(DENIED_MESSAGE);
  }

  async function finishOnboarding() {
    await applyReminderChoice().catch(() =>
      showToast("Reminders couldn't be set. Try again in Settings."),
    );
    await services.auth.updateProfile({ isOnboarded: true });
  }

  const { isRunning, startTask } = useExclusiveTask(finishOnboarding, showSaveError);

  return (
    <Screen
      title="Welcome"
      onBack={null}
      footer={<Button label="Continue" isBusy={isRunning} onPress={startTask} />}
    >
      <Text variant="quote" colour="muted">
        A few choices before the first glass, {user.displayName}. Your tastings and progress will
        stay on this phone.
      </Text>
      <ExamSection user={user} />
      <ConsentSection user={user} />
      <RemindersSection
        user={user}
        isEnabled={areRemindersEnabled}
        onToggle={setAreRemindersEnabled}
      />
    </Screen>
  );
}

export function OnboardingScreen() {
  const session = useSession();
  return session && <OnboardingForm user={session.user} />;
}
