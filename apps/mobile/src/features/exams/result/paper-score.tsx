import {
  BAND_LABELS,
  getPaperResult,
  PAPER_FORMATS,
  scoreParts,
  type MockPaper,
} from '@coach/core/exams';
import { meetsPassMark, PASS_PERCENT } from '@coach/core/tasting';
import { ScoreSummary } from '../../../components/marks/score-summary';
import { Banner } from '../../../ui/banner';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { formatMarks, MarksBar } from './marks-bar';

/** The band, once there is one, and the marks of each part. */
export function PaperScore({ paper }: { paper: MockPaper }) {
  const result = getPaperResult(paper);
  const parts = scoreParts(paper);
  const onlyScore = parts.length === 1 ? parts[0]?.score : undefined;
  const { merit, distinction } = PAPER_FORMATS[paper.level].bands;
  return (
    <Column gap="lg">
      {result ? (
        <Column gap="xs">
          <ScoreSummary
            percent={result.percent}
            isPass={result.band !== 'fail'}
            verdictLabel={BAND_LABELS[result.band]}
            detail={onlyScore ? `${formatMarks(onlyScore)} marks` : 'Average of both parts'}
          />
          <Text variant="detail" colour="muted">
            Merit from {merit}%, distinction from {distinction}%
          </Text>
        </Column>
      ) : (
        <Banner message="You'll see your band once every written answer is marked." />
      )}
      {result?.band === 'fail' && meetsPassMark(result.percent) && (
        <Banner
          tone="warning"
          message={`Each part must reach ${PASS_PERCENT}%, whatever the average.`}
        />
      )}
      {parts.length > 1 && parts.map((part) => <MarksBar key={part.title} {...part} />)}
    </Column>
  );
}
