import { cardTextSchema, createOwnCard } from '@coach/core/study';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { SubmitButton } from '../../components/form/request-form-parts';
import { useRequestForm } from '../../components/form/use-request-form';
import { getNow } from '../../services/clock';
import { useUser } from '../../services/use-session';
import { useDatabase } from '../../store/context';
import { ownCards } from '../../store/own-cards';
import { Screen } from '../../ui/screen';
import { SwitchRow } from '../../ui/switch-row';
import { showToast } from '../../ui/toast';
import { CardFields } from './card-fields';

export function NewCardScreen() {
  const database = useDatabase();
  const userId = useUser().id;
  const [id, setId] = useState(randomUUID);
  const [addsAnother, setAddsAnother] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  const form = useRequestForm({
    schema: cardTextSchema,
    defaultValues: { front: '', back: '' },
    async sendRequest(text) {
      await ownCards.insertRecords(database, [createOwnCard({ ...text, id, userId }, getNow())]);
      if (addsAnother) startNextCard();
      else setIsFinished(true);
    },
  });

  function startNextCard() {
    showToast('Card added');
    form.api.reset();
    setId(randomUUID());
  }

  return (
    <Screen title="New card" footer={<SubmitButton form={form} label="Save card" />}>
      <CardFields key={id} form={form} autoFocus isFinished={isFinished} />
      <SwitchRow label="Add another after this" value={addsAnother} onChange={setAddsAnother} />
    </Screen>
  );
}
