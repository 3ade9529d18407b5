import type { User } from '@coach/core/api';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useServices } from '../../services/context';
import { ConfirmationSheet } from '../../ui/confirmation-sheet';
import { Column, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { showSaveError } from '../../ui/toast';

export function AccountSection({ user }: { user: User }) {
  const { auth } = useServices();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Section title="Account">
      <Column style={{ paddingVertical: SPACE.md }}>
        <Text variant="strong">{user.displayName}</Text>
        <Text variant="detail" colour="muted">
          {[user.email, user.schoolLabel].filter(Boolean).join('\n')}
        </Text>
      </Column>
      <Divider />
      <ListRow title="Sign out" icon={LogOut} onPress={() => setIsSignOutOpen(true)} />
      <ListRow
        title="Delete account"
        icon={Trash}
        iconColour="miss"
        onPress={() => router.navigate('/delete-account')}
      />
      {isSignOutOpen && (
        <ConfirmationSheet
          title="Sign out?"
          confirmLabel="Sign out now"
          declineLabel="Stay signed in"
          onConfirm={() => void auth.signOut().catch(showSaveError)}
          onClose={() => setIsSignOutOpen(false)}
        >
          <Text>
            Your tastings and progress stay on this phone, and reminders stop. You will need a
            connection to sign in again.
          </Text>
        </ConfirmationSheet>
      )}
    </Section>
  );
}
