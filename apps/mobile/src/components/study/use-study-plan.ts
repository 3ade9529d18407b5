import { createMoment } from '@coach/core/calendar';
import { chooseNextStep, createStudyPlan } from '@coach/core/exams';
import { useMemo } from 'react';
import { combineLatest, switchMap, timer } from 'rxjs';
import { useUser } from '../../services/use-session';
import { cardReviewSummaries } from '../../store/card-reviews';
import { chapterReads } from '../../store/chapter-reads';
import type { Database } from '../../store/database';
import { mockPaperSummaries } from '../../store/mock-papers';
import { ownCardSummaries } from '../../store/own-cards';
import { useLiveQuery } from '../../store/use-live-query';
import { useCourse } from '../content/course';
import { useToday } from '../time/use-today';

function observeProgress(database: Database, delayMs: number) {
  return timer(delayMs).pipe(
    switchMap(() =>
      combineLatest({
        reads: chapterReads.observeNewest(database),
        reviews: cardReviewSummaries.observeAll(database),
        ownCards: ownCardSummaries.observeAll(database),
        papers: mockPaperSummaries.observeAll(database),
      }),
    ),
  );
}

/**
 * Today's plan and next step, or undefined while they load. They read the whole review log, which
 * starts `delayMs` after each time that the screen comes into view.
 */
export function useStudyPlan(delayMs = 0) {
  const { level, examDate } = useUser();
  const course = useCourse();
  const today = useToday();
  const progress = useLiveQuery(observeProgress, delayMs);

  return useMemo(() => {
    if (!course || !progress) return undefined;
    const { chapters } = course;
    const { reads, reviews, ownCards, papers } = progress;
    const cards = [...ownCards, ...course.cards];
    const firstReadDays = new Map(
      reads.map(({ id, createdAt }) => [id, createMoment(new Date(createdAt), 'system').day]),
    );
    const source = { level, today, examDate, chapters, cards, firstReadDays, reviews, papers };
    const plan = createStudyPlan(source);
    return { plan, nextStep: chooseNextStep(source, plan) };
  }, [course, progress, level, today, examDate]);
}
