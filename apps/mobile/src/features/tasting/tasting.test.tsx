import { ApiError } from '@coach/core/api';
import { gradeWithStyleGuide } from '@coach/core/practice';
import {
  buildDraftTasting,
  buildGradedTasting,
  buildWaitingTasting,
  GRADING_REPLY,
  NOW,
  PERFECT_GRID,
} from '@coach/core/tasting/test';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { fakeRecogniser } from '../../../test/fake-recogniser';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  speakPhrase,
  typeText,
} from '../../../test/render-app';
import { deletions } from '../../store/deletions';
import { tastings } from '../../store/tastings';

function getStep(field, name) {
  return within(screen.getByLabelText(field)).getByRole('radio', { name });
}

function renderTasting(route, tasting, options) {
  return renderApp(`/tasting/${tasting.id}${route}`, {
    records: [[tastings, [tasting]]],
    ...options,
  });
}

function emitAppState(state) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

describe('capture', () => {
  test('a deleted tasting does not turn into a blank one', async () => {
    const records = [[deletions, [{ id: 'deleted-id', createdAt: NOW.instant }]]];
    await renderApp('/tasting/deleted-id', { records });
    expect(await screen.findByText("This tasting isn't here")).toBeOnTheScreen();
  });

  test('a spoken call selects its step and is marked as spoken', async () => {
    await renderApp('/tasting/new-id');
    await pressButton('Start listening');
    await speakPhrase('high acidity');
    expect(getStep('Acidity', 'high')).toBeChecked();
    expect(screen.getByLabelText('Acidity set by voice')).toBeOnTheScreen();
  });

  test('one tap on the padlock hands a field back to the voice', async () => {
    await renderApp('/tasting/new-id');
    await pressElement(getStep('Acidity', 'low'));
    await pressButton('Unlock Acidity');
    await pressButton('Start listening');
    await speakPhrase('high acidity');
    expect(getStep('Acidity', 'high')).toBeChecked();
  });

  test('a tasting keeps its own level after the student changes theirs', async () => {
    await renderTasting('', buildDraftTasting({ level: 'L2', grid: {} }));
    expect(within(screen.getByLabelText('Acidity')).getAllByRole('radio')).toHaveLength(3);
  });

  test('a denied permission offers the phone settings', async () => {
    fakeRecogniser.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
    await renderApp('/tasting/new-id');
    expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });

  test('leaving the screen stops listening', async () => {
    await renderApp('/tasting/new-id');
    await pressButton('Start listening');
    await pressButton('Reveal');
    expect(fakeRecogniser.stop).toHaveBeenCalledTimes(1);
  });

  test('leaving the app stops listening', async () => {
    AppState.addEventListener.mockClear();
    await renderApp('/tasting/new-id');
    await pressButton('Start listening');
    emitAppState('background');
    expect(fakeRecogniser.stop).toHaveBeenCalledTimes(1);
  });

  test('listening starts after a permission prompt that pauses the app', async () => {
    let answerPrompt;
    fakeRecogniser.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
    fakeRecogniser.requestPermissionsAsync.mockReturnValue(
      new Promise((resolve) => (answerPrompt = resolve)),
    );
    AppState.addEventListener.mockClear();
    await renderApp('/tasting/new-id');
    await pressButton('Start listening');
    emitAppState('background');
    answerPrompt({ granted: true });
    await advanceTime();
    expect(fakeRecogniser.start).toHaveBeenCalledTimes(1);
  });

  test('the question about remote recognition outlasts a return to the foreground', async () => {
    fakeRecogniser.supportsOnDeviceRecognition.mockReturnValue(false);
    AppState.addEventListener.mockClear();
    await renderApp('/tasting/new-id');
    await pressButton('Start listening');
    emitAppState('active');
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  test('a call that cannot be saved stays on screen, with an error', async () => {
    const { databases } = await renderApp('/tasting/new-id');
    databases.disk.isFull = true;
    await pressElement(getStep('Body', 'full'));
    expect(screen.getByRole('alert', { name: /aren't saved yet/ })).toBeOnTheScreen();
    expect(getStep('Body', 'full')).toBeChecked();
  });

  test('Save again stores a call whose write failed', async () => {
    const { databases } = await renderApp('/tasting/new-id');
    databases.disk.isFull = true;
    await pressElement(getStep('Body', 'full'));
    databases.disk.isFull = false;
    await pressButton('Save again');
    await pressButton('Back');
    expect(await screen.findByText('Unfinished tasting')).toBeOnTheScreen();
  });
});

describe('reveal', () => {
  test('an unfinished correction can be discarded on the next visit', async () => {
    await renderTasting('/result', buildGradedTasting());
    await pressButton('Correct the wine');
    await typeText('Region', 'Margaux');
    await pressButton('Back');
    await pressButton('Correct the wine');
    await pressButton('Discard the correction');
    expect(screen.getByLabelText('Region')).toHaveDisplayValue('Pauillac');
  });

  test('it says which scored calls are blank', async () => {
    await renderTasting(
      '/reveal',
      buildDraftTasting({ grid: { ...PERFECT_GRID, body: undefined } }),
    );
    expect(screen.getByText(/^1 scored call is blank: body\./)).toBeOnTheScreen();
  });

  test('a suggested region fills the country', async () => {
    await renderTasting('/reveal', buildDraftTasting());
    await typeText('Region', 'barol');
    await pressButton(/^Barolo/);
    expect(screen.getByLabelText('Country')).toHaveDisplayValue('Italy');
  });

  test('a suggestion completes only the last grape of a blend', async () => {
    await renderTasting('/reveal', buildDraftTasting());
    await typeText('Grapes', 'Merlot 60%, malb');
    await pressButton(/^Malbec$/);
    expect(screen.getByLabelText('Grapes')).toHaveDisplayValue('Merlot 60%, Malbec');
  });

  test('an impossible vintage gets an error beside its field', async () => {
    await renderTasting('/reveal', buildGradedTasting());
    await typeText('Vintage', '1850');
    await pressButton('Grade');
    expect(screen.getByRole('alert', { name: /^Enter a year from 1900/ })).toBeOnTheScreen();
  });

  async function typeWine(options) {
    const grading = { gradeTasting: jest.fn(async () => GRADING_REPLY) };
    await renderTasting('/reveal', buildDraftTasting(), { grading, ...options });
    await typeText('Grapes', 'Cabernet Sauvignon');
    await typeText('Region', 'Pauillac');
    return grading;
  }

  test('a double tap on Grade opens the result once', async () => {
    await typeWine({ user: { aiConsent: true } });
    const replaceRoute = jest.spyOn(router, 'replace');
    const gradeButton = screen.getByRole('button', { name: 'Grade' });

    fireEvent.press(gradeButton);
    await pressElement(gradeButton);

    expect(replaceRoute).toHaveBeenCalledTimes(1);
  });

  test('declining consent sends nothing', async () => {
    const grading = await typeWine();

    await pressButton('Grade');
    await pressButton('Save ungraded');

    expect(grading.gradeTasting).not.toHaveBeenCalled();
  });

  test('a tasting saved without consent can be graded later', async () => {
    await typeWine();
    await pressButton('Grade');
    await pressButton('Save ungraded');

    await pressButton('Grade now');
    await pressButton('Allow AI marking');

    expect(await screen.findByText('29 of 29 points')).toBeOnTheScreen();
  });
});

describe('result', () => {
  test('it says where the key came from', async () => {
    await renderTasting('/result', buildGradedTasting());
    expect(screen.getByText('Answer key from a test examiner.')).toBeOnTheScreen();
  });

  test('an edit after the reveal shows the new score and the blind one', async () => {
    await renderTasting('/result', buildGradedTasting());
    await pressButton('Edit my calls');
    await pressElement(getStep('Body', 'light'));
    await pressButton('See result');
    expect(screen.getByText('28 of 30 points')).toBeOnTheScreen();
    expect(screen.getByText(/blind calls, which scored 100\.0%/)).toBeOnTheScreen();
  });

  test.each([
    ['returning to Result', () => pressButton('Back')],
    ['leaving the app', () => emitAppState('background')],
  ])('edits of a waiting tasting are sent once, on %s', async (_, endEdits) => {
    const gradeTasting = jest.fn(async () => GRADING_REPLY);
    gradeTasting.mockReturnValueOnce(new Promise(() => undefined));
    AppState.addEventListener.mockClear();
    const options = { grading: { gradeTasting }, user: { aiConsent: true } };
    await renderTasting('/result', buildWaitingTasting(), options);
    await pressButton('Edit my calls');
    await pressElement(getStep('Body', 'medium'));
    await pressElement(getStep('Body', 'light'));

    await endEdits();
    await advanceTime();

    expect(gradeTasting.mock.calls.map(([{ grid }]) => grid.body)).toEqual(['full', 'light']);
  });
});

describe('marking without AI', () => {
  test('a style-guide mark names its style', async () => {
    await renderTasting('/result', buildWaitingTasting());
    await pressButton(/^Mark against the style guide/);
    expect(
      screen.getByText(/from the style guide\. The style is .+, matched by appellation/),
    ).toBeOnTheScreen();
  });

  test("the AI's mark replaces a style-guide mark only after consent", async () => {
    const grading = { gradeTasting: jest.fn(async () => GRADING_REPLY) };
    await renderTasting('/result', buildWaitingTasting(), { grading });
    await pressButton(/^Mark against the style guide/);

    await pressButton('Mark with AI instead');
    expect(grading.gradeTasting).not.toHaveBeenCalled();
    await pressButton('Allow AI marking');
    expect(await screen.findByText('Answer key from a test examiner.')).toBeOnTheScreen();
  });

  test('a style-guide mark stands, with the reason, when the AI refuses', async () => {
    const grading = { gradeTasting: () => Promise.reject(new ApiError('model_refused')) };
    const tasting = gradeWithStyleGuide(buildWaitingTasting(), NOW);
    await renderTasting('/result', tasting, { grading, user: { aiConsent: true } });
    await pressButton('Mark with AI instead');
    expect(
      await screen.findByRole('alert', { name: /^The style guide's mark stands/ }),
    ).toBeOnTheScreen();
  });

  test("a half-entered tutor's key survives leaving, and says what is missing", async () => {
    await renderTasting('/result', buildGradedTasting());
    await pressButton(/^Enter my tutor's key/);
    await pressElement(getStep('Colour intensity', 'deep'));
    await pressButton('Back');
    await pressButton(/^Enter my tutor's key/);
    // Jest's window has a fontScale of 2, at which one field is named.
    expect(screen.getByText('Still missing: nose intensity and 9 more')).toBeOnTheScreen();
  });

  test("a spoken tutor's key replaces the AI's", async () => {
    await renderTasting('/tutor-key', buildGradedTasting());
    await pressButton('Start listening');
    await speakPhrase(
      'deep ruby, pronounced nose, dry, high acidity, high tannin, medium alcohol, full body, pronounced flavour intensity, long finish, outstanding quality, can drink now but has potential for ageing',
    );
    await pressButton('Mark with this key');
    expect(await screen.findByText('Answer key from your tutor.')).toBeOnTheScreen();
    expect(screen.getByText('29 of 30 points')).toBeOnTheScreen();
  });
});

test("a flag on the answer key carries the key's id", async () => {
  const flags = { sendFlag: jest.fn(async () => undefined) };
  await renderTasting('/result', buildGradedTasting({}, { ...GRADING_REPLY, keyId: 'key-1' }), {
    flags,
  });
  await pressButton('Flag this key as wrong');
  await pressButton('Send flag');
  expect(flags.sendFlag).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'answer-key', itemId: 'key-1' }),
  );
});

describe('label scan', () => {
  const PHOTO = { status: 'captured', jpegBase64: 'AAAA' };

  async function scanLabel(result, options = {}) {
    function PhotoCapture({ onResult }) {
      useEffect(() => onResult(result));
      return null;
    }
    const camera = { PhotoCapture };
    await renderTasting('/reveal', buildDraftTasting(), {
      camera,
      user: { aiConsent: true },
      ...options,
    });
    await pressButton('Scan the label');
  }

  test('declining consent sends no photo', async () => {
    const grading = { readLabel: jest.fn() };
    await scanLabel(PHOTO, { grading, user: { aiConsent: false } });
    await pressButton('Type the details');
    expect(grading.readLabel).not.toHaveBeenCalled();
  });

  test('a refused camera leads to typing', async () => {
    await scanLabel({ status: 'failed', failure: 'denied' });
    expect(screen.getByText('Camera access is off. Type the details instead.')).toBeOnTheScreen();
  });

  test('an unreadable photo leads to typing', async () => {
    await scanLabel(PHOTO, {
      grading: { readLabel: () => Promise.reject(new ApiError('label_unreadable')) },
    });
    expect(screen.getByText(/couldn't read that label. Type the details/)).toBeOnTheScreen();
  });

  test('a reading that was cancelled does not overwrite what the student typed', async () => {
    let resolveReading;
    const readLabel = () => new Promise((resolve) => (resolveReading = resolve));
    await scanLabel(PHOTO, { grading: { readLabel } });
    await pressButton('Type it instead');
    await typeText('Region', 'Mosel');

    resolveReading({ region: 'Chablis', country: 'France', grapes: [], suggestedGrapes: [] });
    await advanceTime();

    expect(screen.getByLabelText('Region')).toHaveDisplayValue('Mosel');
  });
});

test('Result shares its tasting as text', async () => {
  const { files } = await renderApp('/tasting/tasting-1/result', {
    records: [[tastings, [buildGradedTasting()]]],
  });
  await pressButton('Share result');
  expect(files.sharedTexts).toEqual([expect.stringContaining('Pauillac 2018')]);
});
