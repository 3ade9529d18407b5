import type { Level } from '@coach/core/grid';
import { explainWrongAnswer, getItemPoints, type NamingItem } from '@coach/core/practice';
import { getStyle, type WineStyle } from '@coach/core/wine';
import { CompareStylesRow } from '../../../components/wine-styles/compare-styles-row';
import { StyleGuideRow } from '../../../components/wine-styles/style-row';
import { Column, Divider } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { WrittenNote } from './written-note';

interface NamingFeedbackProps {
  item: NamingItem;
  wineStyle: WineStyle;
  level: Level;
}

export function NamingFeedback({ item, wineStyle, level }: NamingFeedbackProps) {
  const { earned, possible } = getItemPoints(item);
  const wrongStyle = earned === 0 && getStyle(item.answerId ?? '');
  return (
    <>
      <Column gap="xs">
        <Text variant="strong" colour={wrongStyle ? 'miss' : 'exact'}>
          {wrongStyle
            ? `Not quite: you said ${wrongStyle.name}`
            : `Right: ${earned} of ${possible} points`}
        </Text>
        <Text>{explainWrongAnswer(item, level) ?? wineStyle.explanation}</Text>
      </Column>
      <WrittenNote grid={item.grid} wineType={wineStyle.type} />
      <Column>
        <Divider />
        {wrongStyle && <CompareStylesRow first={wineStyle} second={wrongStyle} />}
        <StyleGuideRow wineStyle={wineStyle} />
      </Column>
    </>
  );
}
