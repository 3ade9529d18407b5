import type { Mcq } from '@coach/core/content';
import { convertQuestionToCard, createOwnCard } from '@coach/core/study';
import { randomUUID } from 'expo-crypto';
import Check from 'lucide-react-native/icons/check';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { useState } from 'react';
import { getNow } from '../../services/clock';
import { useUser } from '../../services/use-session';
import { useDatabase } from '../../store/context';
import { observeHasQuestionCard, ownCards } from '../../store/own-cards';
import { useLiveQuery } from '../../store/use-live-query';
import { announceMessage } from '../../ui/announcer';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACE } from '../../ui/theme';
import { showSaveError } from '../../ui/toast';

function AddButton({ question }: { question: Mcq }) {
  const database = useDatabase();
  const userId = useUser().id;
  // Fixed in advance, so that a double tap stores one card.
  const [id] = useState(randomUUID);

  async function addCard() {
    const fields = { ...convertQuestionToCard(question), id, userId, questionId: question.id };
    await ownCards.insertRecords(database, [createOwnCard(fields, getNow())]);
    announceMessage('Added to My cards');
  }

  return (
    <Button
      variant="text"
      label="Make a card"
      icon={SquarePlus}
      onPress={() => void addCard().catch(showSaveError)}
    />
  );
}

/** Turns a missed question into one of the student's own cards. */
export function MakeCardButton({ question }: { question: Mcq }) {
  const hasCard = useLiveQuery(observeHasQuestionCard, question.id);
  return (
    <Row gap="sm" style={{ minHeight: MIN_TARGET_SIZE, marginBottom: -SPACE.md }}>
      {hasCard === false && <AddButton question={question} />}
      {hasCard && (
        <>
          <Icon glyph={Check} colour="exact" size={20} />
          <Text colour="muted">In My cards</Text>
        </>
      )}
    </Row>
  );
}
