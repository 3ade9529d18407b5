import { formatDay, type Day } from '@coach/core/calendar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { IconGlyph } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { WorkStatus } from '../grading/grading-messages';

interface WorkRowProps {
  icon: IconGlyph;
  title: string;
  day: Day;
  /** Undefined while it loads. */
  status: WorkStatus | undefined;
  score: ReactNode;
  path: string;
}

/** A tasting, quiz, mock, flight or drill in a list. */
export function WorkRow({ icon, title, day, status, score, path }: WorkRowProps) {
  return (
    <ListRow
      icon={icon}
      iconColour={score ? 'accent' : 'muted'}
      title={title}
      detail={[formatDay(day), status?.label].filter(Boolean).join(' · ')}
      trailing={score}
      onPress={() => router.navigate(path)}
    >
      {status?.hint !== undefined && (
        <Text variant="detail" colour="accent">
          {status.hint}
        </Text>
      )}
    </ListRow>
  );
}
