import { router } from 'expo-router';
import { useState } from 'react';
import { useSession } from '../../services/use-session';
import { AlertText } from '../../ui/alert-text';
import { Button } from '../../ui/button';
import { Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { EraseSheet } from './erase-sheet';

/** Shows only when the server has ended the session. */
export function SessionBanner() {
  const session = useSession();
  const [isEraseOpen, setIsEraseOpen] = useState(false);
  if (!session?.isExpired) return null;
  return (
    <Panel gap="xs" style={{ paddingBottom: SPACE.xs }}>
      <AlertText variant="heading" message="Your sign-in has ended" />
      <Text variant="detail" colour="muted">
        You can keep studying, but marking waits until you sign in. If you deleted your account, you
        can erase what this phone still holds.
      </Text>
      <Row wraps justify="space-between" style={{ columnGap: SPACE.xl }}>
        <Button label="Sign in" variant="text" onPress={() => router.navigate('/sign-in')} />
        <Button
          label="Erase my work"
          variant="destructiveText"
          onPress={() => setIsEraseOpen(true)}
        />
      </Row>
      {isEraseOpen && <EraseSheet onClose={() => setIsEraseOpen(false)} />}
    </Panel>
  );
}
