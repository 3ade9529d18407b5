import { FIELD_LABELS, getBlankFields } from '@coach/core/grid';
import { isScoredField, type Tasting } from '@coach/core/tasting';
import { router } from 'expo-router';
import { Banner } from '../../../ui/banner';

const MAX_NAMED_FIELD_COUNT = 4;

export function BlankCallsBanner({ tasting }: { tasting: Tasting }) {
  const blankFields = getBlankFields(tasting.grid, tasting.level).filter(isScoredField);
  // The calls of a flight are closed before its wines are revealed.
  if (blankFields.length === 0 || tasting.wine || tasting.glass) return null;

  const subject =
    blankFields.length === 1 ? '1 scored call is' : `${blankFields.length} scored calls are`;
  const names = blankFields.map((field) => FIELD_LABELS[field].toLowerCase()).join(', ');
  const nameList = blankFields.length <= MAX_NAMED_FIELD_COUNT ? `: ${names}` : '';
  const tanninNote = blankFields.includes('tannin') ? ', though tannin counts only for a red' : '';
  return (
    <Banner
      tone="warning"
      message={`${subject} blank${nameList}. A blank earns no points${tanninNote}.`}
      action={{
        label: 'Return to the grid',
        onPress: () => router.dismissTo(`/tasting/${tasting.id}`),
      }}
    />
  );
}
