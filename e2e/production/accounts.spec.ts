import { addDays, createMoment } from '@coach/core/calendar';
import { getResetLink, getSignInCode, readAllRows, runQuery } from '../../dev/server/index';
import {
  buildStudent,
  getConsentSwitch,
  readBrowserStorage,
  signIn,
  signOut,
  signUpStudent,
  submitSignUp,
} from '../support/account';
import { expect, test } from '../support/production-fixtures';
import { fillReveal, getButton, getTextbox, getVisibleText, pasteNote } from '../support/tasting';

test('acceptance 1: bad activation code', async ({ page, server }) => {
  const student = buildStudent(await server.createActivationCode({ expiresAt: '2020-01-01' }));

  await submitSignUp(page, student);

  await expect(page.getByRole('alert')).toContainText('That code has expired');
  await expect(getTextbox(page, 'Activation code')).toHaveAttribute('aria-invalid', 'true');
  expect(await readAllRows(server.databaseUrl)).not.toContain(student.email);
});

test('acceptance 9: countdown', async ({ page, timezoneId }) => {
  await signUpStudent(page);
  await getButton(page, 'Settings').click();

  await getTextbox(page, 'Exam date').fill(addDays(createMoment(new Date(), timezoneId).day, 30));
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, '30 days')).toBeVisible();
});

test('a student signs in with a mailed code', async ({ page, server }) => {
  const { email } = await signUpStudent(page);
  await signOut(page);
  await getTextbox(page, 'E-mail').fill(email);
  await getButton(page, 'E-mail me a code instead').click();
  await getButton(page, 'Send code').click();

  await getTextbox(page, 'Sign-in code').fill(getSignInCode(await server.waitForMail(email)));
  await getButton(page, 'Sign in').click();

  await expect(getButton(page, 'New tasting')).toBeVisible();
});

test('a student resets a forgotten password through the mailed link', async ({ page, server }) => {
  const { email } = await signUpStudent(page);
  await signOut(page);
  await getButton(page, 'Forgot password?').click();
  await getTextbox(page, 'E-mail').fill(email);
  await getButton(page, 'Send link').click();

  const resetPage = await page.context().newPage();
  await resetPage.goto(getResetLink(await server.waitForMail(email)));
  await resetPage.getByLabel('New password').fill('a new password');
  await resetPage.getByRole('button').click();
  await resetPage.getByRole('heading', { name: 'Password changed' }).waitFor();
  await getButton(page, 'Return to sign-in').click();
  await signIn(page, { email, password: 'a new password' });

  await expect(getButton(page, 'New tasting')).toBeVisible();
});

test('a second tab follows a consent change and a sign-out', async ({ page, context }) => {
  await signUpStudent(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/settings');
  await expect(getConsentSwitch(secondPage)).not.toBeChecked();

  await getButton(page, 'Settings').click();
  await getConsentSwitch(page).check();
  await expect(getConsentSwitch(secondPage)).toBeChecked();

  await getButton(page, 'Back').click();
  await signOut(page);
  await expect(getButton(secondPage, 'Forgot password?')).toBeVisible();
});

test('a deleted account leaves nothing in the browser or on the server', async ({
  page,
  server,
}) => {
  const { name, email, password } = await signUpStudent(page, { aiConsent: true });
  const [{ id }] = await runQuery(server.databaseUrl, 'SELECT id FROM users WHERE email = $1', [
    email,
  ]);
  const note = 'High acidity, like the wine at my wedding';
  const producer = 'Domaine Imaginaire';
  await getButton(page, 'New tasting').click();
  await pasteNote(page, note);
  await fillReveal(page);
  await getTextbox(page, 'Producer').fill(producer);
  await getButton(page, 'Grade').click();
  await getVisibleText(page, 'Not yet').waitFor();
  await getButton(page, 'Done').click();
  const privateTexts = [id, name, email, note, producer, 'refreshToken'];
  const findPrivateTexts = (dump: string) => privateTexts.filter((text) => dump.includes(text));
  expect(findPrivateTexts(await readBrowserStorage(page))).toEqual(privateTexts);

  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await getTextbox(page, 'Password').fill(password);
  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(findPrivateTexts(await readBrowserStorage(page))).toEqual([]);
  expect(findPrivateTexts(await readAllRows(server.databaseUrl))).toEqual([]);
});
