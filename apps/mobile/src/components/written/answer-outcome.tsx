import type { MarkableAnswer } from '@coach/core/study';
import { getNow } from '../../services/clock';
import { useDatabase } from '../../store/context';
import type { Repository } from '../../store/repository';
import { AnswerSection } from './answer-section';
import { MarkReport } from './mark-report';
import { MarkingStatus } from './marking-status';

interface AnswerOutcomeProps<Entity extends { id: string }> {
  repository: Pick<Repository<Entity>, 'updateRecord'>;
  record: Entity;
}

/** A stored answer's mark, or the ways to get one. */
export function AnswerOutcome<Entity extends MarkableAnswer & { id: string }>({
  repository,
  record,
}: AnswerOutcomeProps<Entity>) {
  const database = useDatabase();
  const { id, question, answer, mark } = record;
  if (mark) return <MarkReport question={question} answer={answer} mark={mark} />;
  return (
    <>
      <MarkingStatus
        answer={record}
        onUpdate={(getNext) =>
          repository.updateRecord(database, id, (current) => getNext(current, getNow()))
        }
      />
      <AnswerSection title="Your answer" answer={answer} />
    </>
  );
}
