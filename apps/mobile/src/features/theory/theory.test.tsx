import { ApiError } from '@coach/core/api';
import {
  buildQuizAttempt,
  CHABLIS_QUESTION,
  MARKING_REPLY,
  VOUVRAY_QUESTION,
} from '@coach/core/study/test';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressGuardedButton,
  renderApp,
  selectOption,
  typeText,
} from '../../../test/render-app';
import { attempts } from '../../store/attempts';

const ANSWER = 'The climate is cool, so the acidity stays high.';

const PACK = {
  version: Number.MAX_SAFE_INTEGER,
  chapters: [
    {
      id: 'burgundy',
      title: 'Burgundy',
      order: 1,
      part: 'Regions',
      level: 'L2',
      summary: 'Two grapes.',
      markdown: [
        '## Essentials',
        'Oak & <b>steel</b> are **both** used.',
        '<script>run()</script>',
        '## Scarcity (Diploma)',
        'Land in the Mâconnais is cheaper.',
      ].join('\n\n'),
    },
  ],
  facts: [],
  cards: [],
  mcqs: ['q1', 'q2'].map((id) => ({ ...VOUVRAY_QUESTION, id, chapterId: 'burgundy' })),
  writtenQs: [CHABLIS_QUESTION, { ...CHABLIS_QUESTION, id: 'w2', prompt: 'Describe Meursault.' }],
};

function renderCourse(url, options) {
  return renderApp(url, { packCache: { readPack: async () => JSON.stringify(PACK) }, ...options });
}

describe('chapter', () => {
  test('opening it is recorded', async () => {
    await renderCourse('/theory');
    await pressButton(/^Burgundy/);
    await pressButton('Back');
    expect(screen.getByText('Opened, not tested')).toBeOnTheScreen();
  });

  test('raw HTML stays text', async () => {
    await renderCourse('/chapter/burgundy');
    expect(screen.getByText('Oak & <b>steel</b> are both used.')).toBeOnTheScreen();
    expect(screen.getByText('<script>run()</script>')).toBeOnTheScreen();
  });

  test("a section above the student's level is collapsed until it is pressed", async () => {
    await renderCourse('/chapter/burgundy');
    expect(screen.queryByText(/^Land in/)).toBeNull();
    await pressButton(/Scarcity/);
    expect(screen.getByText(/^Land in/)).toBeOnTheScreen();
  });

  test('an unknown id leads back to the chapters', async () => {
    await renderCourse('/chapter/retired/quiz');
    await pressButton('See my chapters');
    expect(screen).toHavePathname('/theory');
  });
});

describe('quiz', () => {
  test('it resumes with its answers after the student leaves', async () => {
    await renderCourse('/chapter/burgundy');
    await pressButton('MCQ quiz');
    await selectOption('Chenin Blanc');
    await pressButton('Next question');
    await pressButton('Back');
    await pressButton('MCQ quiz');
    await selectOption('Melon');
    await pressButton('See my score');
    expect(await screen.findByText('1 of 2 right')).toBeOnTheScreen();
  });

  test('rereading returns to the chapter that began it', async () => {
    await renderCourse('/chapter/burgundy');
    await pressButton('MCQ quiz');
    await selectOption('Melon');
    await pressButton('Next question');
    await selectOption('Melon');
    await pressButton('See my score');
    await pressGuardedButton(/^Reread the chapter/);
    expect(screen).toHavePathname('/chapter/burgundy');
    await pressButton('Back');
    expect(screen).toHavePathname('/');
  });

  test('a corrected mistake leaves My mistakes', async () => {
    const attempt = buildQuizAttempt(
      { items: [{ question: PACK.mcqs[0], answer: 1 }] },
      { instant: '2020-01-01T09:00:00.000Z', day: '2020-01-01' },
    );
    await renderCourse('/theory', { records: [[attempts, [attempt]]] });
    await pressButton(/1 question to put right/);
    await selectOption('Chenin Blanc');
    await pressButton('See my score');
    await pressGuardedButton('Done');
    await pressButton(/My mistakes/);
    expect(await screen.findByText('No mistakes to put right')).toBeOnTheScreen();
  });

  test('a review shows a question that has left the pack', async () => {
    await renderCourse('/attempt/attempt-1', { records: [[attempts, [buildQuizAttempt()]]] });
    expect(screen.getByLabelText('Chenin Blanc, your answer, right answer')).toBeOnTheScreen();
  });
});

describe('written question', () => {
  async function writeAnswer(answer, { aiConsent = true, ...options } = {}) {
    const grading = { markWritten: jest.fn(async () => MARKING_REPLY) };
    const services = await renderCourse('/chapter/burgundy/written', {
      user: { aiConsent },
      grading,
      ...options,
    });
    await pressButton(/^Explain the style/);
    await typeText('Your answer', answer);
    return services;
  }

  test.each([
    { answer: `   ${'a'.repeat(19)}   `, message: 'Write at least 20 characters.' },
    { answer: 'a'.repeat(1501), message: 'Keep to 1,500 characters.' },
  ])('the trimmed length is checked: $message', async ({ answer, message }) => {
    await writeAnswer(answer);
    await pressButton('Mark');
    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  });

  test('a draft survives leaving the screen', async () => {
    await writeAnswer('Half an ans');
    await pressButton('Back');
    await pressButton(/Draft saved/);
    expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('Half an ans');
  });

  test('marking replaces the draft with its mark in the list', async () => {
    await writeAnswer(ANSWER);
    await pressButton('Mark');
    await pressGuardedButton('Done');
    expect(await screen.findByText('Level 2 · Last mark 7 / 10')).toBeOnTheScreen();
  });

  test('a double tap on Mark sends one request', async () => {
    const { grading } = await writeAnswer(ANSWER);
    const markButton = screen.getByRole('button', { name: 'Mark' });
    fireEvent.press(markButton);
    await pressElement(markButton);
    expect(grading.markWritten).toHaveBeenCalledTimes(1);
  });

  test('an answer that cannot be stored stays on screen', async () => {
    const { databases } = await writeAnswer('');
    databases.disk.isFull = true;
    await typeText('Your answer', ANSWER);
    await pressButton('Mark');
    expect(screen.getByRole('alert', { name: /aren't saved yet/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(ANSWER);
  });

  test('without consent the student marks it, and nothing is sent', async () => {
    const { grading } = await writeAnswer(ANSWER, { aiConsent: false });
    await pressButton('Mark');
    await pressButton('Continue without AI');
    await pressButton('Mark it myself');
    await pressElement(screen.getByRole('checkbox', { name: /^A cool climate/ }));
    await pressButton('Save my mark');
    expect(screen.getByText('5 / 10')).toBeOnTheScreen();
    expect(screen.getByText(/^Self-marked/)).toBeOnTheScreen();
    expect(grading.markWritten).not.toHaveBeenCalled();
  });

  test('offline it waits, and is marked on reconnection', async () => {
    const { connectivity } = await writeAnswer(ANSWER);
    act(() => connectivity.isOnline$.next(false));
    await pressButton('Mark');
    expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
    act(() => connectivity.isOnline$.next(true));
    await advanceTime();
    expect(
      within(screen.getByLabelText('What you missed')).getByText(/^Steel tanks/),
    ).toBeOnTheScreen();
  });

  test('after a failure it is ungraded, and can be marked later', async () => {
    const { grading } = await writeAnswer(ANSWER);
    grading.markWritten.mockRejectedValueOnce(new ApiError('model_refused'));
    await pressButton('Mark');
    expect(await screen.findByText('Grading unavailable — saved as ungraded.')).toBeOnTheScreen();
    await pressButton('Mark with AI');
    expect(screen.getByText(/^Marked by a test examiner/)).toBeOnTheScreen();
  });

  test('a flag on the feedback says that it sends the answer', async () => {
    await writeAnswer(ANSWER);
    await pressButton('Mark');
    await pressButton('Flag this feedback as wrong');
    expect(screen.getByText(/your answer with its marks/)).toBeOnTheScreen();
  });

  test('a flag on the feedback carries the answer', async () => {
    const flags = { sendFlag: jest.fn(async () => undefined) };
    await writeAnswer(ANSWER, { flags });
    await pressButton('Mark');
    await pressButton('Flag this feedback as wrong');
    await pressButton('Send flag');
    expect(flags.sendFlag.mock.calls[0][0].feedback).toContain(ANSWER);
  });
});
