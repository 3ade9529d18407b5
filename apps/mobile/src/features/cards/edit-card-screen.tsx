import { cardTextSchema, editOwnCard, type OwnCard } from '@coach/core/study';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { take } from 'rxjs';
import { SubmitButton } from '../../components/form/request-form-parts';
import { useRequestForm } from '../../components/form/use-request-form';
import { useUndoableDeletion } from '../../components/records/use-undoable-deletion';
import { getNow } from '../../services/clock';
import { useDatabase } from '../../store/context';
import type { Database } from '../../store/database';
import { ownCards } from '../../store/own-cards';
import { useLiveQuery } from '../../store/use-live-query';
import { IconButton } from '../../ui/button';
import { EmptyScreen } from '../../ui/empty-screen';
import { LoadingScreen, Screen } from '../../ui/screen';
import { CardFields } from './card-fields';

const TITLE = 'Edit card';

/** Emits once, so that the form stays on screen while its card is deleted. */
function observeInitialCard(database: Database, id: string) {
  return ownCards.observeById(database, id).pipe(take(1));
}

function EditCardForm({ card: { id, front, back } }: { card: OwnCard }) {
  const database = useDatabase();
  const deleteWithUndo = useUndoableDeletion();
  const [isFinished, setIsFinished] = useState(false);

  const form = useRequestForm({
    schema: cardTextSchema,
    defaultValues: { front, back },
    async sendRequest(text) {
      await ownCards.updateRecord(database, id, (card) => editOwnCard(card, text, getNow()));
      setIsFinished(true);
    },
  });

  async function deleteCard() {
    if (await deleteWithUndo('Card deleted', [{ repository: ownCards, id }])) setIsFinished(true);
  }

  return (
    <Screen
      title={TITLE}
      headerAction={
        <IconButton
          label="Delete card"
          icon={Trash}
          colour="miss"
          onPress={() => void deleteCard()}
        />
      }
      footer={<SubmitButton form={form} label="Save card" />}
    >
      <CardFields form={form} isFinished={isFinished} />
    </Screen>
  );
}

export function EditCardScreen() {
  const card = useLiveQuery(observeInitialCard, useLocalSearchParams<{ id: string }>().id);
  if (card === undefined) return <LoadingScreen title={TITLE} />;
  if (card) return <EditCardForm card={card} />;
  return (
    <EmptyScreen
      screenTitle={TITLE}
      icon={SearchX}
      title="This card has been deleted"
      action={{ label: 'See my cards', onPress: () => router.dismissTo('/my-cards') }}
    />
  );
}
