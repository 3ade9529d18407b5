import type { Moment } from '../../calendar';
import type { Random } from '../../random';
import { createRecordDates } from '../../record';
import { createNote } from '../../tasting';
import { drawStyles } from './draw-styles';
import type { ErrorRates } from './history';
import { createNamingItem } from './naming';
import type { DrillKind, PracticeRound } from './round';

const ROUND_ITEM_COUNTS: Record<DrillKind, number> = { naming: 5, structure: 3 };

export type RoundRequest = Pick<PracticeRound, 'id' | 'userId' | 'kind' | 'level'>;

export function createRound(
  request: RoundRequest,
  errorRates: ErrorRates,
  now: Moment,
  random: Random,
): PracticeRound {
  const { kind, level } = request;
  const styles = drawStyles(ROUND_ITEM_COUNTS[kind], level, errorRates, random);
  const base = {
    ...request,
    ...createRecordDates(now),
    itemIndex: 0,
  };
  if (kind === 'naming') {
    return { ...base, kind, items: styles.map((style) => createNamingItem(style, level, random)) };
  }
  return {
    ...base,
    kind,
    items: styles.map(({ id }) => ({ styleId: id, note: createNote(level) })),
  };
}
