import pack from '@coach/content/pack.json';
import { addDays } from '@coach/core/calendar';
import { submitPaper } from '@coach/core/exams';
import { buildPaper, WRITTEN_ANSWER } from '@coach/core/exams/test';
import { createOwnCard } from '@coach/core/study';
import { MARKING_REPLY } from '@coach/core/study/test';
import { LATER } from '@coach/core/tasting/test';
import { formatCount } from '@coach/core/text';
import { fireEvent, screen } from '@testing-library/react-native';
import { packCache } from '../../../test/pack-cache';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressGuardedButton,
  renderApp,
  selectOption,
  typeText,
} from '../../../test/render-app';
import { getNow } from '../../services/clock';
import { mockPapers } from '../../store/mock-papers';
import { ownCards } from '../../store/own-cards';
import { DOUBLE_TAP_MS } from '../../ui/double-tap-guard';

function renderRunningPaper(url = '/exams/paper-1') {
  const paper = buildPaper({ choices: [null, null], texts: [''], now: getNow() });
  return renderApp(url, { records: [[mockPapers, [paper]]] });
}

function renderUnmarkedPaper(url, options) {
  const paper = submitPaper(buildPaper({ choices: [0, 0] }), false, LATER);
  return renderApp(url, { records: [[mockPapers, [paper]]], ...options });
}

describe('sitting a paper', () => {
  test('a double tap starts one paper', async () => {
    await renderApp('/exams', { packCache });
    await pressButton('Sit a mock');
    await advanceTime(DOUBLE_TAP_MS);
    const button = screen.getByRole('button', { name: 'Start the clock' });
    fireEvent.press(button);
    await pressElement(button);
    await pressButton('Back');
    expect(screen.getAllByText(/In progress/)).toHaveLength(1);
  });

  test('an answer gets no feedback', async () => {
    await renderRunningPaper();
    await selectOption('Melon');
    expect(screen.getByRole('radio', { name: 'Melon' })).toBeChecked();
    expect(screen.queryByText(/^Vouvray is Chenin/)).toBeNull();
  });

  test('a link to the review shows no answer while the paper runs', async () => {
    await renderRunningPaper('/exams/paper-1/review');
    expect(await screen.findByText('There is nothing to show here')).toBeOnTheScreen();
  });

  test('the overview leads back to a flagged question', async () => {
    await renderRunningPaper();
    await pressElement(await screen.findByRole('checkbox', { name: 'Flag for later' }));
    await pressButton('Next');
    await pressButton('All questions');
    await pressButton('Question 1, unanswered, flagged');
    expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
  });

  test('the clock ticks without rendering the question again', async () => {
    await renderRunningPaper();
    const { props } = await screen.findByText(/^Which grape/);
    const timeLeft = screen.getByText(/^\d+:\d\d$/).children.join('');
    await advanceTime(2000);
    expect(screen.queryByText(timeLeft)).toBeNull();
    expect(screen.getByText(/^Which grape/).props).toBe(props);
  });

  test('handing in with blanks asks first', async () => {
    await renderRunningPaper();
    await selectOption('Chenin Blanc');
    await pressButton('All questions');
    await pressGuardedButton('Hand in');
    expect(screen.getByText(/^2 unanswered questions will score 0/)).toBeOnTheScreen();
    await pressGuardedButton('Hand in anyway');
    expect(screen.getByText('25.0%')).toBeOnTheScreen();
  });

  test('a failed save is shown, and the answer stays on screen', async () => {
    const { databases } = await renderRunningPaper();
    await pressButton('Next');
    await pressButton('Next');
    databases.disk.isFull = true;
    await typeText('Your answer', WRITTEN_ANSWER);
    expect(screen.getByRole('button', { name: 'Save again' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue(WRITTEN_ANSWER)).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test('has no band until the written part is marked', async () => {
    const markWritten = jest.fn().mockResolvedValue(MARKING_REPLY);
    await renderUnmarkedPaper('/exams/paper-1', { grading: { markWritten } });
    expect(await screen.findByText(/^You'll see your band/)).toBeOnTheScreen();
    await pressButton('Mark with AI');
    await pressButton('Allow AI marking');
    expect(await screen.findByText('Distinction')).toBeOnTheScreen();
  });

  test('says why a self-marked 50% fails a paper that averages 75%', async () => {
    await renderUnmarkedPaper('/exams/paper-1');
    await pressButton(/Saved as ungraded/);
    await pressButton('Mark it myself');
    await pressElement(screen.getByRole('checkbox', { name: /^A cool climate/ }));
    await pressButton('Save my mark');
    await pressButton('Back');
    expect(screen.getByText('Not yet')).toBeOnTheScreen();
    expect(screen.getByText(/^Each part must reach 55%/)).toBeOnTheScreen();
  });

  test('says that an abandoned paper does not count', async () => {
    const paper = submitPaper(buildPaper({ choices: [null, null], texts: [''] }), false, LATER);
    await renderApp('/exams/paper-1', { records: [[mockPapers, [paper]]] });
    expect(await screen.findByText(/left out of Analytics/)).toBeOnTheScreen();
  });

  test.each(['/', '/archive'])('opens from its one row at %s', async (url) => {
    await renderUnmarkedPaper(url);
    await pressButton(/^Level 3 mock/);
    expect(screen).toHavePathname('/exams/paper-1');
  });
});

describe('the plan', () => {
  test('asks for an exam date', async () => {
    await renderApp('/plan', { packCache });
    await pressButton('Set exam date');
    expect(screen).toHavePathname('/settings');
  });

  test('returns to the exam room that opened it', async () => {
    await renderApp('/exams', { packCache, user: { examDate: addDays(getNow().day, 40) } });
    await pressButton(/^Plan to exam day/);
    await pressButton(/28 days before the exam/);
    expect(screen).toHavePathname('/exams');
    await pressButton('Back');
    expect(screen).toHavePathname('/');
  });

  test("counts the student's own cards with the course's", async () => {
    const card = createOwnCard(
      { id: 'card-1', userId: 'user-1', front: 'Fino', back: 'Dry' },
      LATER,
    );
    await renderApp('/plan', {
      packCache,
      user: { level: 'DIP', examDate: addDays(getNow().day, 40) },
      records: [[ownCards, [card]]],
    });
    const expected = formatCount(pack.cards.length + 1, 'unseen card');
    expect(await screen.findByText(expected, { exact: false })).toBeOnTheScreen();
  });

  test("Home's next step moves on once it is done", async () => {
    await renderApp('/', { packCache, user: { examDate: addDays(getNow().day, 40) } });
    await pressButton(/^Next: Read “How to taste/);
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Next: Review 80 cards' })).toBeOnTheScreen();
  });
});
