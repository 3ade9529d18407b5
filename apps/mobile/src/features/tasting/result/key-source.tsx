import { FIELD_LABELS, formatValue } from '@coach/core/grid';
import { describeKeyStyle } from '@coach/core/practice';
import {
  formatWineDetails,
  formatWineTitle,
  markUngraded,
  requestServiceKey,
  type Grade,
  type Tasting,
} from '@coach/core/tasting';
import type { WineReveal } from '@coach/core/wine';
import { FlagButton } from '../../../components/content/flag-button';
import { AiGradingButton } from '../../../components/grading/ai-grading-button';
import { getWaitingTitle, UNGRADED_MESSAGES } from '../../../components/grading/grading-messages';
import { Banner } from '../../../ui/banner';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTastingUpdate } from './use-tasting-update';

/** The bottle goes with a flag, because it moves the key away from its style's. */
function formatFlaggedKey(wine: WineReveal, { lines }: Grade): string {
  const values = lines.map(
    (line) => `${FIELD_LABELS[line.fieldKey]}: ${formatValue(line.keyValue)}`,
  );
  return [formatWineTitle(wine), formatWineDetails(wine), ...values].join('\n');
}

/** Offers the AI's key in place of the style guide's, and follows that request. */
function ServiceKeyOffer({ tasting }: { tasting: Tasting }) {
  const { id, status, waitingReason, ungradedReason } = tasting;
  const updateTasting = useTastingUpdate(id);

  if (status === 'waiting') {
    return (
      <Banner
        message={`${getWaitingTitle(waitingReason)}\nThe AI's mark will replace this one when it arrives.`}
        action={{
          label: 'Keep this mark',
          onPress: () =>
            updateTasting((current, now) => markUngraded(current, 'studentChoice', now)),
        }}
      />
    );
  }
  return (
    <>
      {ungradedReason && ungradedReason !== 'studentChoice' && (
        <Banner
          tone="warning"
          message={`The style guide's mark stands. ${UNGRADED_MESSAGES[ungradedReason].message}`}
        />
      )}
      <Column align="flex-start">
        <AiGradingButton
          label="Mark with AI instead"
          variant="text"
          declineLabel="Keep this mark"
          onStart={() => updateTasting(requestServiceKey)}
        />
      </Column>
    </>
  );
}

interface KeySourceProps {
  tasting: Tasting;
  wine: WineReveal;
  grade: Grade;
}

export function KeySource({ tasting, wine, grade }: KeySourceProps) {
  const { sourceLabel, localSource, keyId, keyStyle } = grade;
  return (
    <Column gap={tasting.status === 'waiting' ? 'md' : 'xs'}>
      <Row>
        <Text variant="detail" colour="muted" style={{ flex: 1 }}>
          Answer key from {sourceLabel}.{keyStyle && ` ${describeKeyStyle(keyStyle)}`}
        </Text>
        {localSource !== 'tutor' && (
          <FlagButton
            isIconOnly
            kind="answer-key"
            itemId={keyId ?? keyStyle?.id}
            feedback={formatFlaggedKey(wine, grade)}
          />
        )}
      </Row>
      {localSource === 'styleGuide' && <ServiceKeyOffer tasting={tasting} />}
    </Column>
  );
}
