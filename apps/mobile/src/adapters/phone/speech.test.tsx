import { Platform } from 'react-native';
import { fakeRecogniser as recogniser } from '../../../test/fake-recogniser';
import { createMemoryStore } from '../../../test/services';
import { CONTEXTUAL_STRINGS } from '../speech/contextual-strings';
import { createPhoneSpeechService } from './speech';

const PAUSE_MS = 2000;

const phoneSpeechService = createPhoneSpeechService(createMemoryStore());

async function startSession({ isRemoteAllowed = false } = {}) {
  const heard = { transcript: '', volume: 0 };
  const onEnd = jest.fn();
  const { stop } = phoneSpeechService.listen({
    isRemoteAllowed,
    onTranscript: (transcript) => (heard.transcript = transcript),
    onVolume: (volume) => (heard.volume = volume),
    onEnd,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { heard, onEnd, stop };
}

function endRun(errorCode) {
  if (errorCode) recogniser.emitEvent('error', { error: errorCode });
  recogniser.emitEvent('end');
  jest.runOnlyPendingTimers();
}

beforeEach(() => jest.useFakeTimers());

describe('the transcript', () => {
  test('a partial revises the one before it', async () => {
    const { heard } = await startSession();
    ['pail', 'pail lemon', 'pale lemon high'].forEach(recogniser.emitPartial);
    expect(heard.transcript).toBe('pale lemon high');
  });

  test('a partial that continues after a pause doubles nothing', async () => {
    const { heard } = await startSession();
    recogniser.emitPartial('pale lemon');
    jest.advanceTimersByTime(PAUSE_MS);
    recogniser.emitPartial('Pale lemon, high acidity');
    expect(heard.transcript).toBe('Pale lemon, high acidity');
  });

  test('each final is a new segment', async () => {
    const { heard } = await startSession();
    ['medium plus body', ' medium plus acidity'].forEach(recogniser.emitFinal);
    expect(heard.transcript).toBe('medium plus body medium plus acidity');
  });

  test.each([
    ['pale lemon', ['high', 'high acidity'], 'pale lemon high acidity'],
    ['medium body', ['medium', 'medium finish'], 'medium body medium finish'],
    ['dry', ['full body'], 'dry full body'],
  ])('a partial after a pause does not replace "%s"', async (first, laterPartials, expected) => {
    const { heard } = await startSession();
    recogniser.emitPartial(first);
    jest.advanceTimersByTime(PAUSE_MS);
    laterPartials.forEach(recogniser.emitPartial);
    expect(heard.transcript).toBe(expected);
  });

  test('the same final twice counts once', async () => {
    const { heard } = await startSession();
    ['pale lemon', 'high acidity', 'high acidity'].forEach(recogniser.emitFinal);
    expect(heard.transcript).toBe('pale lemon high acidity');
  });

  test('a cumulative final adds only its new words', async () => {
    const { heard } = await startSession();
    ['pale lemon', 'Pale lemon, high acidity'].forEach(recogniser.emitFinal);
    expect(heard.transcript).toBe('pale lemon high acidity');
  });

  test('a final that arrives only after the stop is kept', async () => {
    const { heard, stop } = await startSession();
    recogniser.stop.mockImplementation(() => undefined);
    recogniser.emitPartial('pale lemon high');
    stop();
    recogniser.emitFinal('pale lemon high acidity');
    expect(heard.transcript).toBe('pale lemon high acidity');
  });

  test('an empty final after the real one changes nothing', async () => {
    const { heard } = await startSession();
    ['pale lemon', ''].forEach(recogniser.emitFinal);
    expect(heard.transcript).toBe('pale lemon');
  });

  test('an empty list of results changes nothing', async () => {
    const { heard } = await startSession();
    recogniser.emitPartial('pale lemon');
    recogniser.emitEvent('result', { isFinal: true, results: [] });
    expect(heard.transcript).toBe('pale lemon');
  });

  test('a partial after the end is ignored', async () => {
    const { heard, stop } = await startSession();
    recogniser.emitFinal('pale lemon');
    stop();
    recogniser.emitPartial('pale');
    expect(heard.transcript).toBe('pale lemon');
  });

  test('a late result from an earlier run is ignored until the new run starts', async () => {
    const { heard } = await startSession();
    recogniser.emitFinal('pale lemon');
    recogniser.start.mockImplementation(() => undefined);
    endRun();
    recogniser.emitPartial('pale');
    expect(heard.transcript).toBe('pale lemon');
  });

  test('a late final from an earlier run is not doubled after the new run starts', async () => {
    const { heard } = await startSession();
    recogniser.emitPartial('pale lemon');
    endRun();
    recogniser.emitFinal('Pale lemon.');
    expect(heard.transcript).toBe('pale lemon');
  });
});

describe('restarting', () => {
  test('an end after 3 s of silence restarts and keeps the unfinalised words', async () => {
    const { heard } = await startSession();
    recogniser.emitPartial('medium plus');
    jest.advanceTimersByTime(3000);
    endRun();
    recogniser.emitFinal('acidity');
    expect(heard.transcript).toBe('medium plus acidity');
  });

  test('a minute of silence does not end the session', async () => {
    const { onEnd } = await startSession();
    for (let runIndex = 0; runIndex < 20; runIndex += 1) endRun('no-speech');
    expect(recogniser.start).toHaveBeenCalledTimes(21);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('repeated errors end the session', async () => {
    const { onEnd } = await startSession();
    for (let runIndex = 0; runIndex < 4; runIndex += 1) endRun('busy');
    expect(onEnd.mock.calls).toEqual([['interrupted']]);
  });

  test('a restart that throws ends the session', async () => {
    const { onEnd } = await startSession();
    recogniser.start.mockImplementation(() => {
      throw new Error('the recogniser is not available');
    });

    endRun();

    expect(onEnd.mock.calls).toEqual([['unavailable']]);
  });

  test('a recogniser that ignores the stop is aborted', async () => {
    const { onEnd, stop } = await startSession();
    recogniser.stop.mockImplementation(() => undefined);
    stop();
    jest.runOnlyPendingTimers();
    expect(recogniser.abort).toHaveBeenCalledTimes(1);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('a stop during the permission prompt never starts the recogniser', async () => {
    phoneSpeechService.listen({ onEnd: jest.fn() }).stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(recogniser.start).not.toHaveBeenCalled();
  });
});

describe('privacy and permission', () => {
  test('recognition is required to stay on a device that supports it', async () => {
    await startSession({ isRemoteAllowed: true });
    expect(recogniser.start.mock.calls[0][0]).toMatchObject({
      lang: 'en-GB',
      requiresOnDeviceRecognition: true,
    });
  });

  test('without an offline model, nothing starts until the student agrees', async () => {
    recogniser.getSupportedLocales.mockResolvedValue({ installedLocales: ['de-DE'] });
    const { onEnd } = await startSession();
    expect(onEnd.mock.calls).toEqual([['remoteNotAllowed']]);
    expect(recogniser.start).not.toHaveBeenCalled();
  });

  test('remote recognition starts once the student agrees', async () => {
    recogniser.supportsOnDeviceRecognition.mockReturnValue(false);
    await startSession({ isRemoteAllowed: true });
    expect(recogniser.start).toHaveBeenCalledTimes(1);
  });

  test('a model for another English locale is trusted on Android only', async () => {
    recogniser.getSupportedLocales.mockResolvedValue({ installedLocales: ['en-US'] });
    await startSession();
    expect(recogniser.start).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  test('a refused prompt ends as denied', async () => {
    recogniser.getPermissionsAsync.mockResolvedValue({ granted: false });
    recogniser.requestPermissionsAsync.mockResolvedValue({ granted: false });
    const { onEnd } = await startSession();
    expect(onEnd).toHaveBeenCalledWith('denied');
  });

  test.each([
    { name: 'an expired one-time grant', granted: true, canAskAgain: true, expected: undefined },
    { name: 'one refusal', granted: false, canAskAgain: true, expected: 'denied' },
    { name: 'a grant revoked for good', granted: true, canAskAgain: false, expected: 'denied' },
  ])('after $name, the known failure is $expected', async ({ granted, canAskAgain, expected }) => {
    recogniser.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });
    recogniser.requestPermissionsAsync.mockResolvedValue({ granted });
    await startSession();
    expect(await phoneSpeechService.getKnownFailure()).toBe(expected);
  });

  test('a granted permission is not requested again', async () => {
    await startSession();
    expect(recogniser.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

test('the volume is scaled from 0 to 1', async () => {
  const { heard } = await startSession();
  recogniser.emitEvent('volumechange', { value: 5 });
  expect(heard.volume).toBe(0.5);
});

test('there are at most 100 contextual strings', () => {
  expect(CONTEXTUAL_STRINGS.length).toBeLessThanOrEqual(100);
});
