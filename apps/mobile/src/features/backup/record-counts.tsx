import type { BackupCollectionName } from '@coach/core/backup';
import { capitaliseText, formatCount } from '@coach/core/text';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import type { RecordKey } from './plan-restore';

/** The kinds that a student would recognise, as singular and plural. */
const NOUNS: [BackupCollectionName, string, string][] = [
  ['tastings', 'tasting', 'tastings'],
  ['flights', 'flight', 'flights'],
  ['attempts', 'quiz or written answer', 'quizzes and written answers'],
  ['mockPapers', 'mock paper', 'mock papers'],
  ['practiceRounds', 'practice round', 'practice rounds'],
  ['ownCards', 'card of your own', 'cards of your own'],
  ['cardReviews', 'card review', 'card reviews'],
  ['dailyGoals', 'daily goal', 'daily goals'],
  ['chapterReads', 'chapter opened', 'chapters opened'],
];

function countByKind(keys: RecordKey[]) {
  return NOUNS.map(([name, singular, plural]) => ({
    singular,
    plural,
    count: keys.filter((key) => key.name === name).length,
  })).filter(({ count }) => count > 0);
}

/** For example "2 tastings, 1 flight". */
export function describeRecords(keys: RecordKey[]): string {
  return countByKind(keys)
    .map(({ count, singular, plural }) => formatCount(count, singular, plural))
    .join(', ');
}

export function RecordCounts({ keys, emptyText }: { keys: RecordKey[]; emptyText?: string }) {
  const kinds = countByKind(keys);
  return (
    <Column role="group" aria-label="Counts">
      {kinds.length === 0 && (
        <Text colour="muted" style={{ paddingVertical: SPACE.sm }}>
          {emptyText}
        </Text>
      )}
      {kinds.map(({ plural, count }) => (
        <Column key={plural}>
          <Row accessible gap="md" style={{ paddingVertical: SPACE.sm }}>
            <Text style={{ flex: 1 }}>{capitaliseText(plural)}</Text>
            <Text variant="strong">{count.toLocaleString('en-GB')}</Text>
          </Row>
          <Divider />
        </Column>
      ))}
    </Column>
  );
}
