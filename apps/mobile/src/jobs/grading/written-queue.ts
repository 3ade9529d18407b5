import type { MarkWrittenResponse } from '@coach/core/api';
import {
  applyMarkingReply,
  createMarkingRequest,
  setAnswerUngraded,
  type WrittenAttempt,
} from '@coach/core/study';
import { writtenAttempts } from '../../store/attempts';
import type { QueueDefinition } from './queue';

export const writtenQueue: QueueDefinition<WrittenAttempt, MarkWrittenResponse> = {
  repository: writtenAttempts,
  createCall: (attempt) => (grading, signal) =>
    grading.markWritten(createMarkingRequest(attempt), signal),
  applyReply: applyMarkingReply,
  markUngraded: setAnswerUngraded,
  markedMessage: 'Your waiting answer has been marked.',
};
