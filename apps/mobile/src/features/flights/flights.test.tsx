import { endFlight } from '@coach/core/flights';
import { buildFlight } from '@coach/core/flights/test';
import {
  buildGradedTasting,
  GRADING_REPLY,
  LATER,
  PAUILLAC,
  RED_STRUCTURE,
} from '@coach/core/tasting/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeRecogniser } from '../../../test/fake-recogniser';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  speakPhrase,
  typeText,
} from '../../../test/render-app';
import { getNow } from '../../services/clock';
import { flights } from '../../store/flights';
import { tastings } from '../../store/tastings';

function renderFlight({ flight, glasses }, url = `/flight/${flight.id}`, options = {}) {
  const records = [
    [flights, [flight]],
    [tastings, glasses],
  ];
  return renderApp(url, { records, ...options });
}

function buildRunningFlight(options) {
  jest.useRealTimers();
  return buildFlight({ now: getNow(), isBlankPage: true, ...options });
}

function buildEndedFlight() {
  const { flight, glasses } = buildFlight();
  return { flight: endFlight(flight, LATER), glasses };
}

test('a double tap on Start makes one flight', async () => {
  const insertRecords = jest.spyOn(flights, 'insertRecords');
  await renderApp('/flight/new');
  const startButton = await screen.findByRole('button', { name: 'Start the clock' });
  fireEvent.press(startButton);
  await pressElement(startButton);
  expect(insertRecords).toHaveBeenCalledTimes(1);
});

test('the grid of a Level 3 glass asks for no identification', async () => {
  await renderFlight(buildRunningFlight({ isBlankPage: false }));
  expect(await screen.findByText('Readiness')).toBeOnTheScreen();
  expect(screen.queryByText('Grape')).toBeNull();
});

test('words that arrive after a change of glass go to the wine that they describe', async () => {
  await renderFlight(buildRunningFlight());
  await pressButton('Start listening');
  fakeRecogniser.stop.mockImplementationOnce(() => undefined);
  await pressButton('Next wine');

  await speakPhrase('pale lemon');
  act(() => void fakeRecogniser.emitEvent('end'));
  await advanceTime();
  await speakPhrase('deep ruby');

  expect(screen.getByLabelText('Transcript')).toHaveTextContent('deep ruby');
  await pressElement(screen.getByRole('radio', { name: 'Wine 1' }));
  expect(screen.getByLabelText('Transcript')).toHaveTextContent('pale lemon');
});

test('a microphone that was turned off stays off at the next glass', async () => {
  await renderFlight(buildRunningFlight());
  await pressButton('Start listening');
  await pressButton('Stop listening');
  await pressButton('Next wine');
  expect(screen.getByRole('button', { name: 'Start listening' })).toBeOnTheScreen();
});

test('a note that cannot be saved keeps its glass on screen', async () => {
  const { databases } = await renderFlight(buildRunningFlight());
  await pressButton('Start listening');
  databases.disk.isFull = true;
  await speakPhrase('pale lemon');
  await pressButton('Next wine');
  expect(screen.getByRole('alert', { name: /aren't saved yet/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Transcript')).toHaveTextContent('pale lemon');
});

test('the deadline ends the note and stops listening', async () => {
  await renderFlight(buildRunningFlight());
  await pressButton('Start listening');
  jest.setSystemTime(Date.now() + 30 * 60_000);
  await advanceTime(1000);
  expect(screen.getByText('Time is up')).toBeOnTheScreen();
  expect(fakeRecogniser.stop).toHaveBeenCalledTimes(1);
});

test.each(['', '/reveal', '/result'])(
  '/tasting/[id]%s of a running glass opens its flight',
  async (route) => {
    await renderFlight(buildRunningFlight(), `/tasting/id-1${route}`);
    expect(await screen.findByRole('timer')).toBeOnTheScreen();
  },
);

test('the grading service is told that a Level 3 glass skips identification', async () => {
  const grading = { gradeTasting: jest.fn(async () => GRADING_REPLY) };
  await renderFlight(buildEndedFlight(), undefined, { grading, user: { aiConsent: true } });
  await pressButton('Reveal wine 1');
  await typeText('Grapes', 'Cabernet Sauvignon');
  await typeText('Region', 'Pauillac');
  await pressButton('Grade');
  expect(grading.gradeTasting.mock.calls[0][0]).toMatchObject({ skipsIdentification: true });
});

test('a flight is marked on the glasses that remain after a deletion', async () => {
  const { flight, glasses } = buildEndedFlight();
  const gradedGlass = buildGradedTasting({ ...glasses[1], grid: RED_STRUCTURE });
  await renderFlight({ flight, glasses: [glasses[0], gradedGlass] });
  await pressButton('Leave out wine 1');
  expect(await screen.findByText('12 of 12 exam-style marks')).toBeOnTheScreen();
});

test('Home shows a flight whose time ran out in place of its glasses', async () => {
  await renderFlight(buildRunningFlight(), '/');
  await screen.findByRole('button', { name: /In progress/ });
  jest.setSystemTime(Date.now() + 30 * 60_000);
  expect(await screen.findByRole('button', { name: /Ready to reveal/ })).toBeOnTheScreen();
  expect(screen.queryByText(/of a flight/)).toBeNull();
});

test('Reveal names the glass', async () => {
  await renderFlight(buildEndedFlight(), '/tasting/id-2/reveal');
  expect(await screen.findByText('Reveal wine 2')).toBeOnTheScreen();
});

test('one tap marks every ungraded glass against the style guide', async () => {
  const { flight, glasses } = buildEndedFlight();
  const ungradedGlasses = glasses.map((glass) => ({
    ...glass,
    wine: PAUILLAC,
    status: 'ungraded',
  }));
  await renderFlight({ flight, glasses: ungradedGlasses });
  await pressButton('Mark 2 wines against the style guide');
  expect(await screen.findByText('0 of 42 exam-style marks')).toBeOnTheScreen();
});
