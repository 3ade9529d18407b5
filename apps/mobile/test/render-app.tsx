import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { toast } from 'sonner-native';
import { createPhoneSpeechService } from '../src/adapters/phone/speech';
import { AppFrame } from '../src/features/shell/app-frame';
import { ServicesContext } from '../src/services/context';
import { openDatabase } from '../src/store/database';
import { DOUBLE_TAP_MS } from '../src/ui/double-tap-guard';
import { fakeRecogniser } from './fake-recogniser';
import { createMemoryStore, createTestServices } from './services';

/**
 * Renders the app's real routes at `url`, with Jest's fake timers. `records` is a list of
 * [repository, records] pairs to store first; the other options go to createTestServices.
 */
export async function renderApp(url, { records = [], ...options } = {}) {
  const speech = createPhoneSpeechService(createMemoryStore());
  const services = createTestServices({ speech, ...options });
  if (records.length > 0) {
    jest.useRealTimers();
    const database = await openDatabase(services.databases, services.auth.getSession().user.id);
    for (const [repository, items] of records) await repository.insertRecords(database, items);
    await database.close();
  }
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppFrame>
        <ServicesContext value={services}>{children}</ServicesContext>
      </AppFrame>
    ),
  });
  await advanceTime();
  return services;
}

/** Runs the timers and promises that fall due, such as database writes. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name }));
}

/** For a button inside a DoubleTapGuard. */
export async function pressGuardedButton(name) {
  await advanceTime(DOUBLE_TAP_MS);
  await pressButton(name);
}

export async function selectOption(name) {
  await pressElement(await screen.findByRole('radio', { name }));
}

export async function speakPhrase(phrase) {
  act(() => void fakeRecogniser.emitFinal(phrase));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

// Unmounting closes the database through timers, and the next test cannot open it until they run.
afterEach(async () => {
  cleanup();
  toast.dismiss();
  await advanceTime();
});
