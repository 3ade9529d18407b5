import type { MarkTotal } from '@coach/core/tasting';
import { Text } from '../../ui/text';

export function MarkText({ mark }: { mark: MarkTotal }) {
  return (
    <Text variant="strong" colour={mark.passed ? 'exact' : 'near'}>
      {mark.earned} / {mark.possible}
    </Text>
  );
}
