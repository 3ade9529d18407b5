import type {
  GradeTastingRequest,
  GradeTastingResponse,
  MarkWrittenRequest,
  MarkWrittenResponse,
  ReadLabelRequest,
  ReadLabelResponse,
} from '@coach/core/api';

/**
 * Each method makes one attempt and rejects with an ApiError; the code `service_unavailable` means
 * that the server was not reached. Only jobs/grading calls it, so that consent has one gate.
 */
export interface GradingService {
  gradeTasting: (
    request: GradeTastingRequest,
    signal: AbortSignal,
  ) => Promise<GradeTastingResponse>;
  readLabel: (request: ReadLabelRequest, signal: AbortSignal) => Promise<ReadLabelResponse>;
  markWritten: (request: MarkWrittenRequest, signal: AbortSignal) => Promise<MarkWrittenResponse>;
}
