import { GOAL_STEPS } from '@coach/core/study';
import { buildGoal, buildMoment } from '@coach/core/study/daily/test';
import { buildQuizAttempt } from '@coach/core/study/test';
import { buildDraftTasting, buildGradedTasting } from '@coach/core/tasting/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { packCache } from '../../../test/pack-cache';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressGuardedButton,
  renderApp,
} from '../../../test/render-app';
import { getNow } from '../../services/clock';
import { attempts } from '../../store/attempts';
import { cardReviews } from '../../store/card-reviews';
import { chapterReads } from '../../store/chapter-reads';
import { dailyGoals } from '../../store/daily-goals';
import { openDatabase } from '../../store/database';
import { tastings } from '../../store/tastings';

jest.mock('../../services/clock', () => ({
  ...jest.requireActual('../../services/clock'),
  getNow: jest.fn(),
}));

const NOW = buildMoment('2027-01-08', '23:58');
const AFTER_MIDNIGHT = buildMoment('2027-01-09', '00:03');

beforeEach(() => getNow.mockReturnValue(NOW));

function renderCourse(url, options) {
  return renderApp(url, { packCache, ...options });
}

function renderGoal(url, doneSteps, options) {
  return renderCourse(url, { records: [[dailyGoals, [buildGoal(NOW, doneSteps)]]], ...options });
}

async function returnToForeground(services, now) {
  getNow.mockReturnValue(now);
  act(() => services.connectivity.foreground$.next());
  await advanceTime();
}

async function answerCard(label) {
  await pressButton(/Tap to see the answer/);
  await pressButton(label);
}

async function answerQuestion() {
  await pressElement((await screen.findAllByRole('radio'))[0]);
}

async function advanceToLastQuestion() {
  for (let index = 0; index < 4; index += 1) {
    await answerQuestion();
    await pressButton('Next question');
  }
}

/** Closes the app, and reads what it stored. */
async function readRecords(services, repository) {
  screen.unmount();
  await advanceTime();
  const records = openDatabase(services.databases, 'sample').then((database) =>
    repository.findNewest(database).finally(() => database.close()),
  );
  await advanceTime(1000);
  return records;
}

describe('Home', () => {
  test('a new student sees the empty state and no countdown', async () => {
    await renderCourse('/');
    expect(await screen.findByText('No tastings yet — start your first.')).toBeOnTheScreen();
    expect(screen.queryByText(/until your exam/)).toBeNull();
  });

  test('a past exam date is offered for update instead of a countdown', async () => {
    await renderCourse('/', { user: { examDate: '2027-01-07' } });
    expect(await screen.findByRole('button', { name: 'Update exam date' })).toBeOnTheScreen();
    expect(screen.queryByText(/until your exam/)).toBeNull();
  });

  test('the day turns over on return from the background', async () => {
    const services = await renderGoal('/', GOAL_STEPS, { user: { examDate: '2027-01-10' } });
    await screen.findByText('4/4');
    await returnToForeground(services, AFTER_MIDNIGHT);
    for (const text of ['0/4', '1 day', '1-day streak'])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('an old draft is offered above the last three tastings and attempts', async () => {
    const draft = buildDraftTasting({ id: 'draft', createdAt: '2026-12-01T12:00:00.000Z' });
    const quizzes = ['2027-01-05', '2027-01-06', '2027-01-09'].map((day) =>
      buildQuizAttempt({ id: day, title: `Quiz of ${day}` }, buildMoment(day)),
    );
    await renderCourse('/', {
      records: [
        [tastings, [draft, buildGradedTasting()]],
        [attempts, quizzes],
      ],
    });
    const titles = await screen.findAllByText(/Unfinished|Quiz of|Pauillac/);
    expect(titles.map(({ props }) => props.children)).toEqual([
      'Unfinished tasting',
      'Quiz of 2027-01-09',
      'Pauillac 2018',
      'Quiz of 2027-01-06',
    ]);
  });
});

describe('flash cards', () => {
  test('cards come from an opened chapter', async () => {
    const read = { id: 'sherry', createdAt: NOW.instant, updatedAt: NOW.instant };
    await renderCourse('/daily?step=cards', { records: [[chapterReads, [read]]] });
    await pressButton(/Tap to see the answer/);
    expect(screen.getAllByText('Sherry')[0]).toBeOnTheScreen();
  });

  test('a drawn card that the course no longer holds survives a change of level', async () => {
    const services = await renderGoal('/daily?step=cards');
    await act(() => services.auth.updateProfile({ level: 'L2' }));
    expect(await screen.findByText('Front 0')).toBeOnTheScreen();
  });

  test('a card cannot be answered before it is flipped', async () => {
    await renderGoal('/daily?step=cards');
    expect(await screen.findByRole('button', { name: 'Knew' })).toBeDisabled();
    expect(screen.queryByText('Back 0', { includeHiddenElements: true })).toBeNull();
  });

  test('two taps before the next render log one review', async () => {
    const services = await renderGoal('/daily?step=cards');
    await pressButton(/Tap to see the answer/);
    const button = screen.getByRole('button', { name: 'Knew' });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect(await readRecords(services, cardReviews)).toMatchObject([{ cardId: 'loire-c0' }]);
  });

  test('an answer given after an undo replaces the first', async () => {
    const services = await renderGoal('/daily?step=cards');
    await answerCard('Knew');
    await pressButton('Undo last answer');
    await pressButton("Didn't");
    expect(await readRecords(services, cardReviews)).toMatchObject([{ result: 'missed' }]);
  });

  test('a double tap on Undo goes back one card', async () => {
    await renderGoal('/daily?step=cards');
    await answerCard('Knew');
    await answerCard('Knew');
    await pressButton('Undo last answer');
    await pressButton('Undo last answer');
    expect(screen.getByText('Card 2 of 5')).toBeOnTheScreen();
  });

  test('an answer that could not be saved is stored by Save again', async () => {
    const services = await renderGoal('/daily?step=cards');
    services.databases.disk.isFull = true;
    await answerCard('Knew');
    services.databases.disk.isFull = false;
    await pressButton('Save again');
    expect(await readRecords(services, cardReviews)).toMatchObject([{ result: 'knew' }]);
  });

  test("More flash cards follows the goal's five cards with a new round", async () => {
    await renderCourse('/cards');
    for (let index = 0; index < 5; index += 1) await answerCard('Knew');
    await pressGuardedButton('More flash cards');
    expect(await screen.findByText('Card 1 of 10')).toBeOnTheScreen();
  });

  test.each([
    ['goes on just after midnight', AFTER_MIDNIGHT, 'Card 2 of 5'],
    ["gives way to the next morning's", buildMoment('2027-01-09', '08:00'), 'Card 1 of 5'],
  ])("the goal's round %s", async (_name, now, expected) => {
    const services = await renderCourse('/cards');
    await answerCard('Knew');
    await returnToForeground(services, now);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a card can be flagged', async () => {
    const sendFlag = jest.fn(async () => undefined);
    await renderGoal('/daily?step=cards', [], { flags: { sendFlag } });
    await pressButton('Flag this card as wrong');
    await pressButton('Send flag');
    expect(sendFlag).toHaveBeenCalledWith(
      expect.objectContaining({ kind: 'card', itemId: 'loire-c0' }),
    );
  });
});

describe('evening quiz', () => {
  test('a quiz that ends after midnight is stored for the day on which it began', async () => {
    const services = await renderCourse('/daily?step=quiz');
    await advanceToLastQuestion();
    await returnToForeground(services, AFTER_MIDNIGHT);
    await answerQuestion();
    expect(await readRecords(services, attempts)).toMatchObject([{ kind: 'daily', day: NOW.day }]);
  });

  test('an attempt that could not be saved is stored by See my score', async () => {
    const services = await renderGoal('/daily?step=quiz');
    await advanceToLastQuestion();
    services.databases.disk.isFull = true;
    await answerQuestion();
    services.databases.disk.isFull = false;
    await pressButton('See my score');
    expect(await readRecords(services, attempts)).toMatchObject([{ scorePercent: 100 }]);
  });

  test("the questions are within the student's level", async () => {
    const services = await renderCourse('/daily?step=quiz', { user: { level: 'L2' } });
    await answerQuestion();
    const [{ quiz }] = await readRecords(services, dailyGoals);
    expect(quiz.items.map(({ question }) => question.level)).toEqual(Array(5).fill('L2'));
  });
});
