import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {
  ConsentSection,
  ExamSection,
  RemindersSection,
} from '../../components/account/profile-sections';
import { SessionBanner } from '../../components/account/session-banner';
import { BackupRow } from '../../components/backup/backup-row';
import { useUser } from '../../services/use-session';
import { Banner } from '../../ui/banner';
import { ListRow } from '../../ui/list-row';
import { PHONE_SETTINGS_ACTION } from '../../ui/phone-settings-action';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { AccountSection } from './account-section';
import { TastingsExportRow } from './tastings-export-row';
import { useReminderStatus } from './use-reminder-status';

export function SettingsScreen() {
  const user = useUser();
  const { status, toggleReminders } = useReminderStatus(user.id);
  return (
    <Screen title="Settings">
      <SessionBanner />
      <ExamSection user={user} />
      <RemindersSection user={user} isEnabled={status === 'on'} onToggle={toggleReminders}>
        {status === 'denied' && (
          <Banner
            tone="warning"
            icon={BellOff}
            message="Notifications aren't allowed for this app, so it can't remind you. Allow them in your phone's settings."
            action={PHONE_SETTINGS_ACTION}
          />
        )}
      </RemindersSection>
      <ConsentSection user={user} />
      <Section title="Your work">
        <BackupRow />
        <TastingsExportRow />
      </Section>
      <Section title="This app">
        <ListRow title="Privacy" icon={ShieldCheck} onPress={() => router.navigate('/privacy')} />
        <ListRow title="About" icon={Info} onPress={() => router.navigate('/about')} />
      </Section>
      <AccountSection user={user} />
    </Screen>
  );
}
