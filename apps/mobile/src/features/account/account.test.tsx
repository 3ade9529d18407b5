import { ApiError } from '@coach/core/api';
import { buildDraftTasting, buildGradedTasting } from '@coach/core/tasting/test';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { of } from 'rxjs';
import { createLocalAuthService } from '../../../../../dev/app/local-auth';
import { SAMPLE_PASSWORD, SAMPLE_USER } from '../../../../../dev/app/sample-accounts';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  typeText,
} from '../../../test/render-app';
import { createTestReminderService, createTestServices } from '../../../test/services';
import { createSessionStore } from '../../adapters/session/session-store';
import { getCurrentYear } from '../../services/clock';
import { tastings } from '../../store/tastings';

const DRAFT = buildDraftTasting();
const records = [[tastings, [DRAFT]]];

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

async function chooseBirthYear(year) {
  await pressButton(/Year of birth/);
  await pressElement(screen.getByText(String(year)));
  await pressButton('Continue');
}

async function signUp(activationCode) {
  await chooseBirthYear(1990);
  await typeText('Activation code', activationCode);
  await typeText('Name', 'New student');
  await typeText('E-mail', ' New@Example.com ');
  await typeText('Password', 'a long password');
  await pressButton('Create account');
}

async function signIn() {
  await typeText('E-mail', SAMPLE_USER.email);
  await typeText('Password', SAMPLE_PASSWORD);
  await pressButton('Sign in');
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out now');
}

describe('age gate', () => {
  test.each(['/sign-in', '/onboarding', '/settings'])(
    'a link to %s cannot pass it',
    async (url) => {
      await renderApp(url, { isSignedIn: false });
      expect(await screen.findByText('Year of birth')).toBeOnTheScreen();
    },
  );

  test('someone who turns 18 later this year is blocked', async () => {
    await renderApp('/', { isSignedIn: false });
    await chooseBirthYear(getCurrentYear() - 18);
    await pressElement(screen.getByRole('radio', { name: 'Not yet' }));
    await pressButton('Continue');
    expect(screen.getByText('You must be 18 or over')).toBeOnTheScreen();
  });
});

describe('signing up and in', () => {
  test("onboarding starts at the code's level", async () => {
    await renderApp('/', { isSignedIn: false });
    await signUp(' dev-level 2');
    expect(await screen.findByRole('radio', { name: 'Level 2' })).toBeChecked();
  });

  test('a link cannot pass onboarding', async () => {
    await renderApp('/settings', { user: { isOnboarded: false } });
    expect(await findHeading('Welcome')).toBeOnTheScreen();
  });

  test('finishing onboarding asks for permission and schedules the reminders', async () => {
    const reminders = createTestReminderService({ permission: 'undetermined' });
    await renderApp('/', { user: { isOnboarded: false }, reminders });
    await pressButton('Continue');
    expect(reminders.scheduled.map(({ id }) => id)).toEqual(['morning', 'evening']);
  });

  test('an unreachable server is reported, and what was typed stays', async () => {
    const { auth } = await renderApp('/settings');
    auth.signIn = () => Promise.reject(new ApiError('service_unavailable'));
    await signOut();
    await signIn();
    expect(screen.getByText("Can't reach sign-in, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(SAMPLE_PASSWORD);
  });

  test('a double tap on Sign in makes one request', async () => {
    const { auth } = await renderApp('/settings');
    auth.signIn = jest.fn(() => new Promise(() => undefined));
    await signOut();
    await typeText('E-mail', SAMPLE_USER.email);
    await typeText('Password', SAMPLE_PASSWORD);
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime();
    expect(auth.signIn).toHaveBeenCalledTimes(1);
  });

  test('signing out erases nothing', async () => {
    await renderApp('/settings', { records });
    await signOut();
    await signIn();
    expect(await screen.findByText(/Unfinished tasting/i)).toBeOnTheScreen();
  });

  test("the next account states its own age, and sees nothing of the last one's", async () => {
    await renderApp('/settings', { records });
    await signOut();
    await pressButton('Sign up');
    await signUp('DEVLEVEL3');
    await pressButton('Continue');
    expect(await screen.findByText(/No tastings yet/)).toBeOnTheScreen();
  });
});

describe('an ended session', () => {
  function renderWithEndedSession() {
    const device = createTestServices();
    createSessionStore(device).patchSession(SAMPLE_USER.id, { isExpired: true });
    const { preferences } = device;
    return renderApp('/settings', {
      records,
      preferences,
      auth: createLocalAuthService(preferences),
    });
  }

  test('signing in returns to the screen that offered it', async () => {
    await renderWithEndedSession();
    await pressButton('Sign in');
    await signIn();
    expect(await findHeading('Settings')).toBeOnTheScreen();
    expect(screen.queryByText('Your sign-in has ended')).toBeNull();
  });

  test("the student can erase this phone's copy", async () => {
    await renderWithEndedSession();
    await pressButton('Erase my work');
    await pressButton('Erase for good');
    await signIn();
    expect(await screen.findByText(/No tastings yet/)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  async function pickDateTime(label, date) {
    await pressButton(label);
    if (Platform.OS === 'android') {
      await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    } else {
      fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
      await pressButton('Done');
    }
  }

  test("the platform's pickers store a local day and time", async () => {
    const { auth } = await renderApp('/settings');
    await pickDateTime(/Exam date/, new Date(2099, 5, 1, 23, 30));
    await pickDateTime(/Morning facts/, new Date(2099, 5, 1, 6, 5));
    expect(auth.getSession().user).toMatchObject({ examDate: '2099-06-01', morningTime: '06:05' });
  });

  test('a refused notification permission is explained', async () => {
    const reminders = createTestReminderService({
      permission: 'undetermined',
      promptAnswer: 'denied',
    });
    await renderApp('/settings', { reminders });
    fireEvent(screen.getByLabelText('Daily reminders'), 'valueChange', true);
    expect(await screen.findByText(/Notifications aren't allowed/)).toBeOnTheScreen();
  });

  test('the reminder switch recovers from a failed permission check', async () => {
    const reminders = createTestReminderService();
    const hasPermission = jest.spyOn(reminders, 'hasPermission');
    hasPermission.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('no activity'));
    const { connectivity } = await renderApp('/settings', { reminders });
    // toBeChecked does not recognise Android's native switch.
    const isSwitchOn = () => screen.UNSAFE_getByProps({ label: 'Daily reminders' }).props.value;
    expect(isSwitchOn()).toBe(false);

    connectivity.foreground$.next();
    await advanceTime();

    expect(isSwitchOn()).toBe(true);
  });

  test('a deletion that cannot reach the server erases nothing', async () => {
    const { auth, databases } = await renderApp('/delete-account');
    auth.deleteAccount = () => Promise.reject(new ApiError('service_unavailable'));
    databases.deleteDatabase = jest.fn();
    await typeText('Password', SAMPLE_PASSWORD);
    await pressButton('Delete my account');
    expect(screen.getByText(/Our server can't be reached/)).toBeOnTheScreen();
    expect(databases.deleteDatabase).not.toHaveBeenCalled();
  });

  test('the toast that announces a deletion outlives the session', async () => {
    await renderApp('/delete-account');
    await typeText('Password', SAMPLE_PASSWORD);
    await pressButton('Delete my account');
    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });

  test('a wrong password deletes nothing', async () => {
    const { auth } = await renderApp('/delete-account');
    await typeText('Password', 'not the password');
    await pressButton('Delete my account');
    expect(screen.getByText("That isn't your password.")).toBeOnTheScreen();
    expect(auth.getSession()).not.toBeNull();
  });
});

test('the reminder that launched the app opens its step', async () => {
  await renderApp('/', { reminders: { ...createTestReminderService(), tappedId$: of('evening') } });
  expect(screen).toHavePathnameWithParams('/daily?step=quiz');
});

test('Settings saves the tastings as CSV', async () => {
  const { files } = await renderApp('/settings', { records: [[tastings, [buildGradedTasting()]]] });
  await pressButton(/Tastings as CSV/);
  expect(files.savedFiles).toMatchObject([
    { mimeType: 'text/csv', text: expect.stringContaining('Pauillac,France,2018') },
  ]);
});
