import { readBackup } from '@coach/core/backup';
import { buildBackupText } from '@coach/core/backup/test';
import { buildSubmittedPaper } from '@coach/core/exams/test';
import { buildFlight } from '@coach/core/flights/test';
import { createGoalQuizAttempt, eraseGoalQuiz, setAnswerUngraded } from '@coach/core/study';
import { buildGoal } from '@coach/core/study/daily/test';
import { buildWrittenAttempt } from '@coach/core/study/test';
import { markUngraded } from '@coach/core/tasting';
import {
  buildDraftTasting,
  buildGradedTasting,
  buildWaitingTasting,
  NOW,
} from '@coach/core/tasting/test';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { packCache } from '../../../test/pack-cache';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressGuardedButton,
  renderApp,
  typeText,
} from '../../../test/render-app';
import { createTestDatabaseService } from '../../../test/services';
import { getNow } from '../../services/clock';
import { attempts } from '../../store/attempts';
import { dailyGoals } from '../../store/daily-goals';
import { deletions } from '../../store/deletions';
import { flights } from '../../store/flights';
import { tastings } from '../../store/tastings';
import { SAVE_ERROR_MESSAGE } from '../../ui/toast';

const TASTING = buildGradedTasting({ createdAt: '2020-01-01T12:00:00.000Z', day: '2020-01-01' });
const DELETION = { id: TASTING.id, createdAt: NOW.instant };
const WITH_TASTING = { records: [[tastings, [TASTING]]] };
const SUGGESTION = /kept only on this phone\.$/;
const UNSAVED_CHANGES = /latest changes aren't saved yet/;

async function openBackupFile(text, options) {
  const services = await renderApp('/backup', options);
  services.files.fileToPick = { text };
  await pressButton('Restore from a file');
  return services;
}

async function finishRestore(buttonName = 'Restore') {
  await pressGuardedButton(buttonName);
  await screen.findByText('Backup restored');
}

async function turnSwitchOn(label) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', true);
  await advanceTime();
}

describe('saving a backup', () => {
  test('the file holds the work', async () => {
    const { files } = await renderApp('/backup', WITH_TASTING);
    await pressButton('Save a backup');
    expect((await readBackup(files.savedFiles[0].text)).collections.tastings).toEqual([TASTING]);
  });

  test('Settings then shows its date', async () => {
    await renderApp('/settings');
    await pressButton(/No backup yet/);
    await pressButton('Save a backup');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /Last backup: \d/ })).toBeOnTheScreen();
  });

  test('a dismissed share sheet is no backup', async () => {
    const { files } = await renderApp('/backup');
    files.saveFile = async () => 'cancelled';
    await pressButton('Save a backup');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test("Home suggests one after a month's work, until it is saved", async () => {
    await renderApp('/', WITH_TASTING);
    await screen.findByText(SUGGESTION);
    await pressButton('Back it up');
    await pressButton('Save a backup');
    await pressButton('Back');
    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });
});

describe('restoring', () => {
  test("the backup's settings are applied on request, but never its AI consent", async () => {
    const { auth } = await openBackupFile(buildBackupText());
    await turnSwitchOn("Use the backup's settings");
    await finishRestore();
    expect(auth.getSession().user).toMatchObject({ level: 'DIP', aiConsent: false });
  });

  test('nothing that was waiting is sent for marking', async () => {
    const sendRequest = jest.fn();
    const text = buildBackupText({
      tastings: [buildWaitingTasting()],
      attempts: [buildWrittenAttempt()],
      mockPapers: [buildSubmittedPaper()],
    });
    const grading = { gradeTasting: sendRequest, markWritten: sendRequest };
    await openBackupFile(text, { user: { aiConsent: true }, grading });
    await finishRestore();
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('a deleted tasting comes back on request', async () => {
    const records = [[deletions, [DELETION]]];
    await openBackupFile(buildBackupText({ tastings: [TASTING] }), { records });
    await turnSwitchOn('Bring back what I deleted');
    await finishRestore();
    expect(screen.getByText('Tastings')).toBeOnTheScreen();
  });

  test.each([
    ['Keep and restore', 1],
    ['Delete and restore', 0],
  ])('a tasting deleted in the backup is asked about: %s leaves %i', async (choice, expected) => {
    await openBackupFile(buildBackupText({ deletions: [DELETION] }), WITH_TASTING);
    await pressButton('Restore');
    await finishRestore(choice);
    await pressGuardedButton('Done');
    await screen.findByText('Morning facts');
    expect(screen.queryAllByText('Pauillac 2018')).toHaveLength(expected);
  });

  test('a cut-off file is refused with the cause', async () => {
    await openBackupFile(buildBackupText().slice(0, 2000));
    expect(await screen.findByText(/is cut off before its end/)).toBeOnTheScreen();
  });

  test('a failure is shown, and Restore again completes the restore', async () => {
    const { disk } = (await openBackupFile(buildBackupText())).databases;
    disk.isFull = true;
    await pressButton('Restore');
    expect(await screen.findByText(/stopped part-way/)).toBeOnTheScreen();
    disk.isFull = false;
    await finishRestore('Restore again');
  });

  test('Home says when a restore was left unfinished', async () => {
    (await openBackupFile(buildBackupText())).databases.disk.isFull = true;
    await pressButton('Restore');
    await screen.findByText(/stopped part-way/);
    await pressButton('Back');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Finish restoring' })).toBeOnTheScreen();
  });
});

describe('an evening quiz whose answers were erased from the goal', () => {
  const goal = buildGoal(getNow(), ['quiz']);
  const goalRecords = [dailyGoals, [eraseGoalQuiz(goal)]];

  test('shows as deleted', async () => {
    await renderApp('/daily?step=quiz', { records: [goalRecords] });
    expect(await screen.findByText('You deleted this quiz')).toBeOnTheScreen();
  });

  test('shows its score again after Undo', async () => {
    const records = [goalRecords, [attempts, [createGoalQuizAttempt(goal, NOW)]]];
    await renderApp('/daily?step=quiz', { records });
    expect(await screen.findByText('5 of 5 right')).toBeOnTheScreen();
  });
});

describe("a database that won't open", () => {
  async function renderWithFailedOpening() {
    const databases = createTestDatabaseService();
    jest.spyOn(databases, 'deleteDatabase');
    jest
      .spyOn(databases.options.storage, 'createStorageInstance')
      .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await renderApp('/', { databases });
    await screen.findByText("Your work couldn't be opened");
    return databases;
  }

  test('is opened by Try again', async () => {
    await renderWithFailedOpening();
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: 'New tasting' })).toBeOnTheScreen();
  });

  test('is erased only once the student confirms', async () => {
    const { deleteDatabase } = await renderWithFailedOpening();
    await pressButton('Erase my work');
    expect(deleteDatabase).not.toHaveBeenCalled();
    await pressButton('Erase for good');
    expect(deleteDatabase).toHaveBeenCalledTimes(1);
  });
});

describe('a crash', () => {
  test('in a stacked screen leaves Back working', async () => {
    const records = [[tastings, [buildDraftTasting({ lockedFields: null })]]];
    await renderApp('/tasting/tasting-1', { records });
    await screen.findByText('Something went wrong');
    await pressButton('Back');
    expect(await screen.findByText('Morning facts')).toBeOnTheScreen();
  });

  test('in one tab leaves the others usable', async () => {
    const records = [[dailyGoals, [{ ...buildGoal(getNow()), morning: {} }]]];
    await renderApp('/', { records });
    await screen.findByText('Something went wrong');
    await pressElement(screen.getByText('Practice'));
    expect(await screen.findByText('Name the wine')).toBeOnTheScreen();
  });
});

describe('a refused write', () => {
  const { flight, glasses } = buildFlight({ durationMinutes: undefined });
  const ungraded = markUngraded(buildWaitingTasting({ id: 'ungraded' }), 'noConsent', NOW);
  const records = [
    [tastings, [TASTING, ungraded, buildDraftTasting({ id: 'draft' }), ...glasses]],
    [flights, [flight]],
    [attempts, [setAnswerUngraded(buildWrittenAttempt(), 'noConsent', NOW)]],
  ];

  async function renderWithFullDisk(url) {
    const services = await renderApp(url, { records, packCache, user: { aiConsent: true } });
    services.databases.disk.isFull = true;
    services.preferences.setItem = () => {
      throw new Error('SQLITE_FULL');
    };
  }

  test.each([
    ['Result', '/tasting/ungraded/result', 'button', 'Grade now'],
    ['a written result', '/attempt/attempt-2', 'button', 'Mark with AI'],
    ['New flight', '/flight/new', 'button', 'Start the clock'],
    ['Settings', '/settings', 'radio', 'Level 2'],
  ])('is shown on %s', async (_, url, role, name) => {
    await renderWithFullDisk(url);
    await pressElement(await screen.findByRole(role, { name }));
    expect(await screen.findByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
  });

  test.each([
    ["a flight's glass", `/flight/${flight.id}`],
    ["the tutor's key", '/tasting/ungraded/tutor-key'],
  ])('is shown on %s, and the call stays', async (_, url) => {
    await renderWithFullDisk(url);
    const getStep = () =>
      within(screen.getByLabelText('Acidity')).getByRole('radio', { name: /^high$/i });
    await screen.findByLabelText('Acidity');
    await pressElement(getStep());
    await screen.findByText(UNSAVED_CHANGES);
    expect(getStep()).toBeChecked();
  });

  test.each([
    ['a self-mark', '/attempt/attempt-2', 'Mark it myself', 'Save my mark'],
    ['a new mock', '/exams', /mock$/, 'Start the clock'],
  ])('is shown on the sheet for %s', async (_, url, openingButton, savingButton) => {
    await renderWithFullDisk(url);
    await pressButton(openingButton);
    await pressGuardedButton(savingButton);
    expect(await screen.findByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
  });

  test('is shown on Reveal, and the text stays', async () => {
    await renderWithFullDisk('/tasting/draft/reveal');
    await typeText('Region', 'Chablis');
    await screen.findByText(UNSAVED_CHANGES);
    expect(screen.getByLabelText('Region')).toHaveDisplayValue('Chablis');
  });

  test('is shown on a flag, and the comment stays', async () => {
    await renderWithFullDisk(`/tasting/${TASTING.id}/result`);
    await pressElement((await screen.findAllByRole('button', { name: /^Flag this/ }))[0]);
    await typeText('What is wrong?', 'Too oaky');
    await pressButton('Send flag');
    await screen.findByText(SAVE_ERROR_MESSAGE);
    expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue('Too oaky');
  });
});
