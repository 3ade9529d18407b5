import { addDays, type Day, type Moment } from '@coach/core/calendar';
import { selectCourse, type ContentPack } from '@coach/core/content';
import type { Level } from '@coach/core/grid';
import { createSeededRandom } from '@coach/core/random';

// By 10:00 UTC on a day, the next day has begun nowhere, so no record lies in the future.
const STUDY_WINDOW_MS = 10 * 3_600_000;

export interface SimulationOptions {
  user: { id: string; level: Level };
  pack: ContentPack;
  /** The history ends on the day before. */
  today: Day;
  dayCount: number;
  seed: number;
}

export interface StudyMoment extends Moment {
  /** Runs from 0 on the first day of the history towards 1 on the last. */
  progress: number;
}

/** The student, the calendar and the seeded randomness that every generator shares. */
export function createSimulation({ user, pack, today, dayCount, seed }: SimulationOptions) {
  const random = createSeededRandom(seed);
  const days = Array.from({ length: dayCount }, (_, index) => addDays(today, index - dayCount));

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(random() * items.length)];
    if (item === undefined) throw new RangeError('items is empty');
    return item;
  }

  function createId(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      Math.floor(random() * 16).toString(16),
    );
  }

  function createStudyMoment(dayIndex: number, dayFraction = random()): StudyMoment {
    const day = days[dayIndex];
    if (!day) throw new RangeError(`dayIndex ${dayIndex} is outside dayCount ${dayCount}`);
    const instant = new Date(Date.parse(day) + dayFraction * STUDY_WINDOW_MS).toISOString();
    return { instant, day, progress: dayIndex / dayCount };
  }

  /** `count` moments, spread about evenly over the history. */
  function spreadMoments(count: number): StudyMoment[] {
    return Array.from({ length: count }, (_, index) => {
      const position = ((index + random()) / count) * dayCount;
      return createStudyMoment(Math.floor(position), position % 1);
    });
  }

  const course = selectCourse(pack, user.level);
  return { user, course, dayCount, random, pickItem, createId, createStudyMoment, spreadMoments };
}

export type Simulation = ReturnType<typeof createSimulation>;
