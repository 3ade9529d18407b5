import type {
  GradeTastingResponse,
  LabelFields,
  MarkWrittenRequest,
  ModelSource,
} from '@coach/core/api';
import type { ScoringInput } from '@coach/core/tasting';
import type { ReferenceKey, WineReveal } from '@coach/core/wine';

export type CompleteAnswerKey = GradeTastingResponse['answerKey'];

/** Holds none of the student's calls, so that they cannot sway the key. */
export interface AnswerKeyInput {
  wine: WineReveal;
  year: number;
  /** The nearest reference style, if any. */
  reference?: ReferenceKey;
}

export interface FocusPointsInput extends ScoringInput {
  year: number;
}

/** The judgements that need a model. Each makes one attempt, and fails with an ApiError. */
export interface Examiner {
  source: ModelSource;
  writeAnswerKey(input: AnswerKeyInput, signal: AbortSignal): Promise<CompleteAnswerKey>;
  writeFocusPoints(input: FocusPointsInput, signal: AbortSignal): Promise<string[]>;
  readLabel(jpeg: Buffer, signal: AbortSignal): Promise<LabelFields>;
  /** Returns zero-based indexes into `input.points`. */
  findMadePoints(input: MarkWrittenRequest, signal: AbortSignal): Promise<number[]>;
}
