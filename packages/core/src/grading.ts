import { z } from 'zod';

export const FOCUS_POINT_COUNT = 3;

/** Why an item that waits for the grading service has not been sent. */
export const waitingReasonSchema = z.enum(['connection', 'signIn']);
export type WaitingReason = z.infer<typeof waitingReasonSchema>;

export const ungradedReasonSchema = z.enum([
  'studentChoice',
  'noConsent',
  'rateLimited',
  'refused',
  'unavailable',
]);
export type UngradedReason = z.infer<typeof ungradedReasonSchema>;
