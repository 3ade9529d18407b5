import { ApiError, type ApiErrorCode } from '@coach/core/api';
import type { UngradedReason, WaitingReason } from '@coach/core/tasting';

export type GradingFailure =
  { status: 'waiting'; reason: WaitingReason } | { status: 'ungraded'; reason: UngradedReason };

const FAILURES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, GradingFailure>> = {
  service_unavailable: { status: 'waiting', reason: 'connection' },
  session_ended: { status: 'waiting', reason: 'signIn' },
  consent_required: { status: 'ungraded', reason: 'noConsent' },
  rate_limited: { status: 'ungraded', reason: 'rateLimited' },
  allowance_exceeded: { status: 'ungraded', reason: 'rateLimited' },
  model_refused: { status: 'ungraded', reason: 'refused' },
};

export function classifyFailure(error: unknown): GradingFailure {
  const failure = error instanceof ApiError ? FAILURES_BY_ERROR_CODE[error.code] : undefined;
  return failure ?? { status: 'ungraded', reason: 'unavailable' };
}
