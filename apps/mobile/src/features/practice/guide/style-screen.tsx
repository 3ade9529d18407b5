import { FIELD_LABELS, type ScaleField } from '@coach/core/grid';
import { formatRange, getLevelRanges } from '@coach/core/practice';
import { getStyle, type WineStyle } from '@coach/core/wine';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { FlagButton } from '../../../components/content/flag-button';
import { useOpenScreen } from '../../../components/navigation/use-open-screen';
import { getComparisonHref } from '../../../components/wine-styles/compare-styles-row';
import { StyleChapterRow } from '../../../components/wine-styles/style-row';
import { useUser } from '../../../services/use-session';
import { Button } from '../../../ui/button';
import { EmptyScreen } from '../../../ui/empty-screen';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { StyleHeading } from '../style-heading';
import { FactList } from './fact-list';
import { StyleStructure } from './style-structure';

const TITLE = 'Style guide';

function StyleCharacter({ wineStyle }: { wineStyle: WineStyle }) {
  const { level } = useUser();
  const { aromas, ageing } = wineStyle;
  const describeField = (field: ScaleField) =>
    getLevelRanges(wineStyle, level, [field]).map(({ accepted }) => formatRange(accepted));
  return (
    <Section title="In the glass" gap="md">
      <FactList
        facts={[
          [FIELD_LABELS.colour, describeField('colour')],
          ['Primary aromas', aromas.primary],
          ['Secondary aromas', aromas.secondary],
          ['Tertiary aromas', aromas.tertiary],
          [FIELD_LABELS.quality, describeField('quality')],
          ['With age', [ageing.description]],
        ]}
      />
    </Section>
  );
}

function LookAlikes({ wineStyle }: { wineStyle: WineStyle }) {
  const openScreen = useOpenScreen();
  return (
    <Section title="Often mistaken for">
      {wineStyle.lookAlikes.map(({ styleId, difference }) => {
        const lookAlike = getStyle(styleId);
        return (
          lookAlike && (
            <ListRow
              key={styleId}
              title={lookAlike.name}
              detail={difference}
              onPress={() => openScreen(getComparisonHref(wineStyle, lookAlike))}
            />
          )
        );
      })}
    </Section>
  );
}

export function StyleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const wineStyle = getStyle(id);
  if (!wineStyle) {
    return (
      <EmptyScreen
        screenTitle={TITLE}
        icon={SearchX}
        title="This style isn't in the guide"
        action={{ label: 'Browse the styles', onPress: () => router.replace('/styles') }}
      />
    );
  }

  return (
    <Screen
      title={TITLE}
      hasTextInput={false}
      headerAction={<FlagButton isIconOnly kind="answer-key" itemId={id} />}
      footer={
        <Button
          label="Compare with another"
          onPress={() => router.navigate(`/styles/compare?first=${id}`)}
        />
      }
    >
      <StyleHeading wineStyle={wineStyle} />
      <Text>{wineStyle.explanation}</Text>
      <StyleStructure wineStyle={wineStyle} />
      <StyleCharacter wineStyle={wineStyle} />
      <LookAlikes wineStyle={wineStyle} />
      <Section title="Grapes and places" gap="md">
        <FactList
          facts={[
            ['Grapes', wineStyle.grapes],
            ['Blended with', wineStyle.blendingGrapes ?? []],
            ['Places that make this style', wineStyle.places],
          ]}
        />
        <StyleChapterRow wineStyle={wineStyle} />
      </Section>
    </Screen>
  );
}
