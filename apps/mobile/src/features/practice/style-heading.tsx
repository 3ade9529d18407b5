import { formatStyleSummary } from '@coach/core/practice';
import type { WineStyle } from '@coach/core/wine';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';

interface StyleHeadingProps {
  wineStyle: WineStyle;
  /** For a heading that stays pinned above the grid. */
  isCompact?: boolean;
}

export function StyleHeading({ wineStyle, isCompact }: StyleHeadingProps) {
  const fullVariant = useIsLargeText() ? 'title' : 'display';
  return (
    <Column>
      <Text
        variant={isCompact ? 'heading' : fullVariant}
        colour={isCompact ? 'accent' : 'text'}
        headingLevel={2}
      >
        {wineStyle.name}
      </Text>
      <Text variant={isCompact ? 'caption' : 'quote'} colour="muted">
        {formatStyleSummary(wineStyle)}
      </Text>
    </Column>
  );
}
