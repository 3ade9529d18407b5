import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router/react-navigation';
import { AlertText } from '../../ui/alert-text';
import { Column } from '../../ui/layout';
import { PercentTrack } from '../../ui/percent-track';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import type { TaskProgress } from './use-progress-task';

export function ProgressScreen({ title, label, percent }: TaskProgress & { title: string }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // The system's Back would leave the task running with no screen to report its outcome.
  usePreventRemove(true, () => undefined);
  return (
    <Screen title={title} onBack={null}>
      <Column gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <Column align="center">
          <Text variant="figure" colour="accent">
            {percent}%
          </Text>
          <AlertText variant="heading" align="center" message={label} />
        </Column>
        <PercentTrack label={label} percent={percent} />
        <Text variant="detail" colour="muted" align="center">
          Keep the app open until this finishes.
        </Text>
      </Column>
    </Screen>
  );
}
