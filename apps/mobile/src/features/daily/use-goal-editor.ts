import type { Day, Moment } from '@coach/core/calendar';
import {
  beginGoalStep,
  createDailyGoal,
  setGoalCard,
  type CardItem,
  type DailyGoal,
  type GoalStep,
} from '@coach/core/study';
import { useEffect, useState } from 'react';
import { from } from 'rxjs';
import { useCourse } from '../../components/content/course';
import { getNow } from '../../services/clock';
import { useUser } from '../../services/use-session';
import { useDatabase } from '../../store/context';
import { dailyGoals } from '../../store/daily-goals';
import { useRecordEditor } from '../../store/use-record-editor';
import { useReviewLog } from './cards/use-review-log';
import { drawStep } from './draw-step';
import { useErrorBoundary } from './use-error-boundary';

export type GoalChange = (goal: DailyGoal, now: Moment) => DailyGoal;

/** Edits the goal of `day`, which must not change while mounted, and draws `step` if it is new. */
export function useGoalEditor(day: Day, step: GoalStep) {
  const database = useDatabase();
  const course = useCourse();
  const { id: userId, examDate } = useUser();
  const throwError = useErrorBoundary();
  const reviewLog = useReviewLog();
  const [blankGoal] = useState(() => createDailyGoal(userId, day, getNow()));
  const editor = useRecordEditor(dailyGoals, day, blankGoal);
  const { record: goal, applyChange } = editor;

  useEffect(() => {
    if (!course || !goal || goal[step]) return;
    const subscription = from(drawStep({ database, course, examDate }, goal, step)).subscribe({
      next: (state) => void applyChange((current) => beginGoalStep(current, step, state)),
      error: throwError,
    });
    return () => subscription.unsubscribe();
  }, [database, course, examDate, goal, step, applyChange, throwError]);

  function changeGoal(change: GoalChange) {
    const now = getNow();
    void applyChange((current) => change(current, now));
  }

  function changeCard(item: CardItem) {
    void reviewLog.applyChange(item);
    changeGoal((current, now) => setGoalCard(current, item, now));
  }

  /** Resolves to whether every change so far is stored. */
  async function saveChanges() {
    return (await reviewLog.saveChanges()) && editor.saveChanges();
  }

  const hasSaveFailed = editor.hasSaveFailed || reviewLog.hasSaveFailed;
  return { goal, changeGoal, changeCard, saveChanges, hasSaveFailed };
}
