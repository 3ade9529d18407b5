import { ApiError } from '@coach/core/api';
import { completeAnswerKeySchema } from '@coach/core/grid';
import { sumMadeMarks } from '@coach/core/study';
import { writeFocusPoints } from '@coach/core/tasting';
import { referenceKey } from '@coach/core/wine';
import { getCurrentYear } from '@coach/mobile/src/services/clock';
import type { GradingService } from '@coach/mobile/src/services/grading';
import { findPointsByKeyTerms } from '../server/stand-in/key-terms';
import { STAND_IN_SOURCE } from '../server/stand-in/source';

/** Answers from the reference styles with no network, and refuses what they do not cover. */
export const localGradingService: GradingService = {
  gradeTasting(request) {
    const reference = referenceKey(request.wine, getCurrentYear());
    if (!reference) return Promise.reject(new ApiError('model_refused'));
    const answerKey = completeAnswerKeySchema.parse(reference.answerKey);
    return Promise.resolve({
      ...STAND_IN_SOURCE,
      answerKey,
      focusPoints: writeFocusPoints({ ...request, answerKey }),
    });
  },
  readLabel: () => Promise.reject(new ApiError('label_unreadable')),
  markWritten(request) {
    const madePointIndexes = findPointsByKeyTerms(request);
    const missedPoints = request.points.filter(
      (_point, index) => !madePointIndexes.includes(index),
    );
    return Promise.resolve({
      ...STAND_IN_SOURCE,
      score: sumMadeMarks(request.points, madePointIndexes),
      madePointIndexes,
      missed: missedPoints.map((point) => point.text),
      modelAnswer: request.modelAnswer,
    });
  },
};
