import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useState } from 'react';
import { EraseSheet } from '../../components/account/erase-sheet';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { showSaveError } from '../../ui/toast';

/** Erasing is the way out of a corrupt database, after which a backup can be restored. */
export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { auth } = useServices();
  const [isEraseOpen, setIsEraseOpen] = useState(false);
  return (
    <Screen title="Sorry" onBack={null} footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState
        icon={DatabaseZap}
        title="Your work couldn't be opened"
        message="Nothing has been erased. Free some storage, update the app or close it wherever else it is open, then try again."
      >
        <Column gap="lg">
          <Button
            label="Sign out"
            variant="text"
            onPress={() => void auth.signOut().catch(showSaveError)}
          />
          <Button
            label="Erase my work"
            variant="destructiveText"
            onPress={() => setIsEraseOpen(true)}
          />
        </Column>
      </EmptyState>
      {isEraseOpen && <EraseSheet onClose={() => setIsEraseOpen(false)} />}
    </Screen>
  );
}
