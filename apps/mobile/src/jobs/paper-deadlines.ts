import { isPastDeadline } from '@coach/core/calendar';
import { submitPaper, type MockPaper } from '@coach/core/exams';
import { EMPTY, exhaustMap, map, switchMap, timer, type Subscription } from 'rxjs';
import { getNow } from '../services/clock';
import type { Services } from '../services/context';
import type { Database } from '../store/database';
import { mockPapers } from '../store/mock-papers';
import { observeGroup } from './observe-group';

/** One long timer would run late after the phone has slept or its clock has changed. */
const POLL_INTERVAL_MS = 1000;

/** Submits each running paper at its deadline, or at launch if that has already passed. */
export function startPaperDeadlines(
  { auth }: Pick<Services, 'auth'>,
  database: Database,
  notifyStudent: (message: string) => void,
): Subscription {
  async function submitOverduePapers(papers: MockPaper[]) {
    const now = getNow();
    const hasAiConsent = auth.getSession()?.user.aiConsent ?? false;
    for (const { id } of papers.filter((paper) => isPastDeadline(paper, now))) {
      const isSubmitted = await mockPapers
        .updateRecord(database, id, (paper) => submitPaper(paper, hasAiConsent, now))
        // The paper is still running, so the next poll tries again.
        .catch(() => false);
      if (isSubmitted) notifyStudent('Time is up. Your mock has been handed in.');
    }
  }

  return observeGroup(mockPapers, database, 'running')
    .pipe(
      switchMap((papers) =>
        papers.length > 0 ? timer(0, POLL_INTERVAL_MS).pipe(map(() => papers)) : EMPTY,
      ),
      exhaustMap(submitOverduePapers),
    )
    .subscribe();
}
