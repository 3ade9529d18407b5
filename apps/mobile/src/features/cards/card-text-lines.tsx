import { splitCardSide, type CardText } from '@coach/core/study';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';

/** Both sides of a card, shortened for a row of a list. */
export function CardTextLines({ card }: { card: CardText }) {
  return (
    <Column style={{ paddingVertical: SPACE.md }}>
      <Text numberOfLines={3}>{splitCardSide(card.front).lead}</Text>
      <Text variant="detail" colour="muted" numberOfLines={2}>
        {splitCardSide(card.back).lead}
      </Text>
    </Column>
  );
}
