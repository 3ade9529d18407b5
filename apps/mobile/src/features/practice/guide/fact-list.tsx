import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';

/** Leaves out each fact that has no values. */
export function FactList({ facts }: { facts: [label: string, values: readonly string[]][] }) {
  return facts
    .filter(([, values]) => values.length > 0)
    .map(([label, values]) => (
      <Column key={label}>
        <Text variant="label" colour="muted">
          {label}
        </Text>
        <Text>{values.join(', ')}</Text>
      </Column>
    ));
}
