import type { PartScore } from '@coach/core/exams';
import { ScoreBar } from '../score-bar';

export function formatMarks({ earned, possible }: PartScore): string {
  return `${earned} of ${possible}`;
}

/** `score` is null for a part that is not marked yet. */
export function MarksBar({ title, score }: { title: string; score: PartScore | null }) {
  return (
    <ScoreBar
      label={title}
      value={score ? formatMarks(score) : 'Not marked yet'}
      percent={score?.percent ?? null}
    />
  );
}
