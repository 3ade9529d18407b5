import { getStyle } from '@coach/core/wine';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AlertText } from '../../../ui/alert-text';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { GUTTER, SPACE } from '../../../ui/theme';
import { StyleBrowser } from './style-browser';
import { StyleComparison } from './style-comparison';

const TITLE = 'Compare styles';

/** Asks for whichever of the two styles the link does not name. */
export function CompareScreen() {
  const params = useLocalSearchParams<{ first?: string; second?: string }>();
  const [isChangingSecond, setIsChangingSecond] = useState(false);
  const first = getStyle(params.first ?? '');
  const second = getStyle(params.second ?? '');

  if (first && second && first !== second && !isChangingSecond) {
    return (
      <Screen
        title={TITLE}
        isScrollable={false}
        footer={
          <Button
            label="Change the second wine"
            variant="secondary"
            onPress={() => setIsChangingSecond(true)}
          />
        }
      >
        <StyleComparison first={first} second={second} />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      onBack={isChangingSecond ? () => setIsChangingSecond(false) : undefined}
    >
      <AlertText
        isPolite
        colour="muted"
        style={styles.prompt}
        message={first ? `Choose a wine to set beside ${first.name}.` : 'Choose the first wine.'}
      />
      <StyleBrowser
        key={first?.id}
        excludedStyle={first}
        onSelect={({ id }) => {
          router.setParams(first ? { second: id } : { first: id });
          setIsChangingSecond(false);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: GUTTER, paddingBottom: SPACE.xs },
});
