import type { MarkWrittenResponse } from '@coach/core/api';
import { MAX_ANSWER_LENGTH } from '@coach/core/content';
import {
  applyMarkingReply,
  createMarkingRequest,
  setAnswerUngraded,
  type MarkableAnswer,
  type WrittenAttempt,
} from '@coach/core/study';
import { writtenAttempts } from '../../store/attempts';
import { paperAnswers, type PaperAnswer } from '../../store/paper-answers';
import type { ServiceCall } from './call-service';
import type { QueueDefinition } from './queue';

function createCall(item: MarkableAnswer): ServiceCall<MarkWrittenResponse> {
  // A paper can run out of time with an answer over the limit, which the server would refuse.
  const answer = item.answer.slice(0, MAX_ANSWER_LENGTH);
  return (grading, signal) =>
    grading.markWritten(createMarkingRequest({ ...item, answer }), signal);
}

export const writtenQueue: QueueDefinition<WrittenAttempt, MarkWrittenResponse> = {
  repository: writtenAttempts,
  createCall,
  applyReply: applyMarkingReply,
  markUngraded: setAnswerUngraded,
  markedMessage: 'Your waiting answer has been marked.',
};

export const paperAnswerQueue: QueueDefinition<PaperAnswer, MarkWrittenResponse> = {
  repository: paperAnswers,
  createCall,
  applyReply: applyMarkingReply,
  markUngraded: setAnswerUngraded,
  markedMessage: 'An answer from your mock has been marked.',
};
