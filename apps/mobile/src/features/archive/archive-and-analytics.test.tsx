import { buildQuizAttempt } from '@coach/core/study/test';
import { markUngraded } from '@coach/core/tasting';
import {
  buildGradedTasting,
  buildWaitingTasting,
  LATER,
  NOW,
  PERFECT_GRID,
} from '@coach/core/tasting/test';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BehaviorSubject, NEVER } from 'rxjs';
import { packCache } from '../../../test/pack-cache';
import {
  advanceTime,
  pressButton,
  renderApp,
  selectOption,
  typeText,
} from '../../../test/render-app';
import { attempts } from '../../store/attempts';
import { tastings } from '../../store/tastings';

jest.mock('../../components/time/use-today', () => ({ useToday: () => '2027-01-08' }));

const RECORDS = [
  [tastings, [buildGradedTasting()]],
  [attempts, [buildQuizAttempt({}, LATER)]],
];

function listTitles() {
  return screen.queryAllByText(/^(Pauillac 2018|Loire)$/).map(({ props }) => props.children);
}

afterEach(() => jest.restoreAllMocks());

describe('archive', () => {
  test('tastings and quizzes are listed together, newest first', async () => {
    await renderApp('/archive', { records: RECORDS });
    await screen.findByText('January 2027');
    expect(listTitles()).toEqual(['Loire', 'Pauillac 2018']);
  });

  test('a filter shows one kind', async () => {
    await renderApp('/archive', { records: RECORDS });
    await selectOption('Tastings');
    expect(listTitles()).toEqual(['Pauillac 2018']);
  });

  test('a search without results says so', async () => {
    await renderApp('/archive', { records: RECORDS });
    await typeText('Search the archive', 'Barolo');
    expect(await screen.findByText('Nothing matches “Barolo”')).toBeOnTheScreen();
  });

  test('an item can be deleted by button and brought back', async () => {
    await renderApp('/archive', { records: RECORDS });
    await screen.findByText('Loire');
    await pressButton('Edit');
    await pressButton('Delete Pauillac 2018');
    expect(listTitles()).toEqual(['Loire']);
    await pressButton('Undo');
    expect(listTitles()).toEqual(['Loire', 'Pauillac 2018']);
  });

  test('an Undo toast ends at sign-out', async () => {
    const { auth } = await renderApp('/archive', { records: RECORDS });
    await pressButton('Edit');
    await pressButton('Delete Pauillac 2018');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await act(() => auth.signOut());
    await advanceTime();
    expect(screen.queryByText(/Pauillac 2018/)).not.toBeOnTheScreen();
  });

  test('a failed deletion is reported and keeps the item', async () => {
    const { databases } = await renderApp('/archive', { records: RECORDS });
    await screen.findByText('Loire');
    await pressButton('Edit');
    databases.disk.isFull = true;
    await pressButton('Delete Loire');
    expect(await screen.findByText(/couldn't be deleted/)).toBeOnTheScreen();
    expect(listTitles()).toContain('Loire');
  });

  test.each([
    [/Waiting for connection.*Open to retry/, buildWaitingTasting()],
    [/Ungraded.*Open to have it marked/, markUngraded(buildWaitingTasting(), 'noConsent', NOW)],
  ])('a tasting without a grade reads %s', async (expected, tasting) => {
    await renderApp('/archive', {
      records: [[tastings, [tasting]]],
      user: { aiConsent: true },
      connectivity: { isOnline$: new BehaviorSubject(false), foreground$: NEVER },
    });
    expect(await screen.findByRole('button', { name: /Pauillac/ })).toHaveTextContent(expected);
  });
});

describe('analytics', () => {
  test('the weekly chart has a text equivalent that names its gaps', async () => {
    await renderApp('/analytics', { records: RECORDS });
    expect(
      await screen.findByRole('img', { name: /Week of 28 Dec: none. Week of 4 Jan: 100%/ }),
    ).toBeOnTheScreen();
  });

  test('the chart pages back over empty weeks to older work', async () => {
    const oldTasting = buildGradedTasting({ id: 'old', day: '2026-09-16' });
    await renderApp('/analytics', { records: [[tastings, [oldTasting, buildGradedTasting()]]] });
    await pressButton('Earlier weeks');
    expect(screen.getByText('No tastings in these weeks')).toBeOnTheScreen();
    await pressButton('Earlier weeks');
    expect(screen.getByText(/1 tasting in the week of 14 Sep/)).toBeOnTheScreen();
  });

  test('a topic that was never tested says so, and opens its quiz', async () => {
    await renderApp('/analytics', { records: RECORDS, packCache });
    const navigate = jest.spyOn(router, 'navigate').mockImplementation();
    await selectOption('Theory');
    await pressButton(/Show all/);
    await pressButton('Sherry, Not tested');
    expect(navigate).toHaveBeenCalledWith('/chapter/sherry/quiz');
  });

  test('a double tap on Start a tasting opens one tasting', async () => {
    await renderApp('/analytics');
    const navigate = jest.spyOn(router, 'navigate').mockImplementation();

    await pressButton('Start a tasting');
    await pressButton('Start a tasting');

    expect(new Set(navigate.mock.calls.flat()).size).toBe(1);
  });

  test('calibration says how many more tastings it needs', async () => {
    await renderApp('/analytics', { records: RECORDS });
    await selectOption('Palate');
    expect(screen.getByText(/at least 6 more graded tastings/)).toBeOnTheScreen();
  });

  test('a habit is shown with its exercise', async () => {
    const grid = { ...PERFECT_GRID, tannin: 'medium+' };
    const records = Array.from({ length: 7 }, (_, index) =>
      buildGradedTasting({ id: `tasting-${index}`, grid }),
    );
    await renderApp('/analytics', { records: [[tastings, records]] });
    await selectOption('Palate');
    expect(
      screen.getByText('You call tannin about one step low, in 7 of 7 wines.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/three cups of black tea/)).toBeOnTheScreen();
  });
});
