import type { UngradedReason, WaitingReason } from '@coach/core/tasting';

export const AI_DISCLAIMER =
  'AI grading may contain errors and does not guarantee an exam result. This app is an independent study aid, with no link to any certification body.';

const WAITING_TITLES: Record<WaitingReason, string> = {
  connection: 'Waiting for connection',
  signIn: 'Waiting for sign-in',
};

export function getWaitingTitle(reason: WaitingReason | undefined): string {
  return reason ? WAITING_TITLES[reason] : 'Marking…';
}

export interface WorkStatus {
  label: string;
  /** What the student can do about work that has no mark yet. */
  hint?: string;
}

const WAITING_HINTS: Record<WaitingReason, string> = {
  connection: 'Open to retry, or save it ungraded',
  signIn: 'Open to sign in, or save it ungraded',
};

export function getWaitingStatus(reason: WaitingReason | undefined): WorkStatus {
  return { label: getWaitingTitle(reason), hint: reason && WAITING_HINTS[reason] };
}

export const MARKING_HINT = 'Open to have it marked';
export const RESUME_HINT = 'Open to carry on';

export const WAITING_MESSAGES: Record<WaitingReason, string> = {
  connection: "It's saved, and will be marked as soon as the connection is back.",
  signIn: "It's saved, and will be marked once you sign in again.",
};

const UNAVAILABLE_TITLE = 'Grading unavailable — saved as ungraded.';

export const UNGRADED_MESSAGES: Record<UngradedReason, { title: string; message: string }> = {
  studentChoice: {
    title: 'Saved as ungraded',
    message: 'You can have it marked whenever you like.',
  },
  noConsent: {
    title: 'Saved as ungraded',
    message: 'AI marking is off. You can turn it on and have this marked later.',
  },
  rateLimited: {
    title: UNAVAILABLE_TITLE,
    message: "You've reached the limit on AI marking for now. Try again later.",
  },
  refused: {
    title: UNAVAILABLE_TITLE,
    message: "The examiner couldn't mark this. Check what you entered, then try again.",
  },
  unavailable: {
    title: UNAVAILABLE_TITLE,
    message: 'Nothing is lost. Try again in a little while.',
  },
};
