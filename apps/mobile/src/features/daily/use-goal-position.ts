import { addDays } from '@coach/core/calendar';
import { GOAL_STEPS, selectGoalPosition, type GoalPosition } from '@coach/core/study';
import { useEffect, useState } from 'react';
import { startWith, switchMap } from 'rxjs';
import { useToday } from '../../components/time/use-today';
import { getNow } from '../../services/clock';
import { useServices } from '../../services/context';
import { useDatabase } from '../../store/context';
import { dailyGoals } from '../../store/daily-goals';
import type { Database } from '../../store/database';
import { useErrorBoundary } from './use-error-boundary';

async function findLatestGoals(database: Database) {
  const now = getNow();
  const [todaysGoal, yesterdaysGoal] = await Promise.all([
    dailyGoals.findById(database, now.day),
    dailyGoals.findById(database, addDays(now.day, -1)),
  ]);
  return { now, todaysGoal, yesterdaysGoal };
}

/**
 * The day and step to show. It is selected again when `stepParam` or the day changes, or the app
 * returns to the foreground. A write does not move it, so a finished step stays on screen.
 */
export function useGoalPosition(stepParam: string | undefined): GoalPosition | undefined {
  const database = useDatabase();
  const { foreground$ } = useServices().connectivity;
  const today = useToday();
  const throwError = useErrorBoundary();
  const [position, setPosition] = useState<GoalPosition>();

  useEffect(() => {
    const requestedStep = GOAL_STEPS.find((step) => step === stepParam);
    const subscription = foreground$
      .pipe(
        startWith(null),
        switchMap(() => findLatestGoals(database)),
      )
      .subscribe({
        next: ({ now, ...goals }) =>
          setPosition((current) =>
            selectGoalPosition({ ...goals, requestedStep, openDay: current?.day }, now),
          ),
        error: throwError,
      });
    return () => subscription.unsubscribe();
  }, [database, foreground$, stepParam, today, throwError]);

  return position;
}
