import type { User } from '@coach/core/api';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { Column, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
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
        <Sheet
          title="Sign out?"
          onClose={() => setIsSignOutOpen(false)}
          footer={
            <Button label="Sign out now" onPress={() => void auth.signOut().catch(showSaveError)} />
          }
        >
          <Text>
            Your tastings and progress stay on this phone, and reminders stop. You will need a
            connection to sign in again.
          </Text>
        </Sheet>
      )}
    </Section>
  );
}
