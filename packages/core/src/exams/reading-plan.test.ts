import { expect, test } from 'vitest';
import { planReading } from '.';
import { addDays } from '../calendar';

const MONDAY = '2027-01-11';
const CHAPTERS = Array.from({ length: 42 }, (_, index) => ({ id: `c${index}`, title: 'Chapter' }));

function countChaptersRead(startDay, dayCount) {
  const examDate = addDays(startDay, dayCount);
  const firstReadDays = new Map();
  for (let today = startDay; today < examDate; today = addDays(today, 1)) {
    const { toRead } = planReading({ chapters: CHAPTERS, firstReadDays, today, examDate });
    for (const { id } of toRead.slice(0, 2)) firstReadDays.set(id, today);
  }
  return firstReadDays.size;
}

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a course that fits is finished from %i days after a Monday',
  (dayOffset) => {
    const dayCounts = Array.from({ length: 20 }, (_, index) => 21 + index);
    const unfinishedDayCounts = dayCounts.filter(
      (dayCount) => countChaptersRead(addDays(MONDAY, dayOffset), dayCount) < CHAPTERS.length,
    );
    expect(unfinishedDayCounts).toEqual([]);
  },
);

test("the warning stays once the last day's two chapters are read", () => {
  const source = {
    chapters: CHAPTERS.slice(0, 4),
    firstReadDays: new Map(CHAPTERS.slice(0, 2).map(({ id }) => [id, MONDAY])),
    today: MONDAY,
    examDate: addDays(MONDAY, 1),
  };
  expect(planReading(source)).toMatchObject({ toRead: [], canFinish: false });
});
