import { Settings } from 'luxon';
import { expect, onTestFinished, test } from 'vitest';
import { createMoment } from '../calendar';
import { summariseAttempt } from '../study';
import { buildQuizAttempt } from '../study/test';
import { getWeeklyPage, getWeeklyTrend } from './weekly-averages';
import { toWholePercent } from './whole-percent';

const FRIDAY = '2027-01-08';

function buildScores(percentsByDay) {
  return Object.entries(percentsByDay).map(([day, scorePercent]) => ({ day, scorePercent }));
}

test('weeks start on Monday, across a new year', () => {
  const scores = buildScores({ '2026-12-28': 40, '2027-01-03': 51, '2027-01-04': 80 });
  expect(getWeeklyPage(scores, FRIDAY).weeks.slice(-2)).toEqual([
    { weekStart: '2026-12-28', itemCount: 2, percent: 45.5 },
    { weekStart: '2027-01-04', itemCount: 1, percent: 80 },
  ]);
});

test('a week without work is a gap, and a score of zero is not', () => {
  const { weeks } = getWeeklyPage(buildScores({ '2026-12-21': 0, '2027-01-05': 60 }), FRIDAY);
  expect(weeks.slice(-3).map(({ percent }) => percent)).toEqual([0, null, 60]);
});

test.each(['America/Los_Angeles', 'UTC', 'Pacific/Auckland'])(
  'a quiz on a Sunday night in California stays in its week when seen from %s',
  (zone) => {
    const attempt = buildQuizAttempt(
      {},
      createMoment(new Date('2027-01-04T07:30:00Z'), 'America/Los_Angeles'),
    );
    Settings.defaultZone = zone;
    onTestFinished(() => void (Settings.defaultZone = 'system'));
    const { weeks } = getWeeklyPage([summariseAttempt(attempt)], FRIDAY);
    expect(weeks.find(({ itemCount }) => itemCount > 0).weekStart).toBe('2026-12-28');
  },
);

test.each([
  ['after a long break', '2026-06-03', '2026-06-01'],
  ['after a flight west', '2027-01-11', '2027-01-11'],
])('the first page shows the latest score %s', (_, day, weekStart) => {
  expect(getWeeklyPage(buildScores({ [day]: 70 }), '2027-01-10').weeks.at(-1)).toMatchObject({
    weekStart,
    percent: 70,
  });
});

test('pages follow one another back to the first score', () => {
  const scores = buildScores({ '2026-11-15': 30, '2026-11-16': 60 });
  expect([0, 1].map((pageIndex) => getWeeklyPage(scores, FRIDAY, pageIndex))).toMatchObject([
    { firstDay: '2026-11-16', hasEarlierScores: true },
    { lastDay: '2026-11-15', hasEarlierScores: false },
  ]);
});

test('the trend compares the latest week of work with the first', () => {
  const { weeks } = getWeeklyPage(buildScores({ '2026-12-01': 50, '2026-12-29': 62 }), FRIDAY);
  expect(getWeeklyTrend(weeks).change).toEqual({ points: 12, sinceWeekStart: '2026-11-30' });
});

test('an average under the pass mark never rounds up to it', () => {
  expect([54.9, 55, 66.7].map(toWholePercent)).toEqual([54, 55, 67]);
});
