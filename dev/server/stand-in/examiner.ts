import { ApiError } from '@coach/core/api';
import { completeAnswerKeySchema } from '@coach/core/grid';
import { writeFocusPoints } from '@coach/core/tasting';
import type { Examiner } from '@coach/server/grading/examiner';
import { findPointsByKeyTerms } from './key-terms';
import { parseLabelText } from './parse-label-text';
import { recogniseText } from './recognise-text';
import { STAND_IN_SOURCE } from './source';

/** Answers by rule, with no model, and refuses what its rules do not cover. */
export const standInExaminer: Examiner = {
  source: STAND_IN_SOURCE,
  writeAnswerKey: ({ reference }) =>
    reference
      ? Promise.resolve(completeAnswerKeySchema.parse(reference.answerKey))
      : Promise.reject(new ApiError('model_refused')),
  writeFocusPoints: (input) => Promise.resolve(writeFocusPoints(input)),
  readLabel: async (jpeg) => parseLabelText(await recogniseText(jpeg), new Date().getFullYear()),
  findMadePoints: (input) => Promise.resolve(findPointsByKeyTerms(input)),
};
