import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getButton, getTextbox } from './tasting';

export function buildStudent(activationCode = 'DEVLEVEL3') {
  const id = randomUUID();
  return {
    activationCode,
    name: `Student ${id.slice(-12)}`,
    email: `${id.slice(0, 8)}@example.com`,
    password: 'correct horse battery',
  };
}

type Student = ReturnType<typeof buildStudent>;

export async function passAgeGate(page: Page) {
  await getButton(page, /Year of birth/).click();
  await page.getByRole('radio', { name: '1990' }).click();
  await getButton(page, 'Continue').click();
}

export async function submitSignUp(page: Page, student: Student) {
  await page.goto('/');
  await passAgeGate(page);
  await getTextbox(page, 'Activation code').fill(student.activationCode);
  await getTextbox(page, 'Name').fill(student.name);
  await getTextbox(page, 'E-mail').fill(student.email);
  await getTextbox(page, 'Password').fill(student.password);
  await getButton(page, 'Create account').click();
}

export function getConsentSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Allow AI marking' });
}

/** Goes from a fresh install to Home, as a new student. */
export async function signUpStudent(page: Page, { aiConsent = false } = {}) {
  const student = buildStudent();
  await submitSignUp(page, student);
  if (aiConsent) await getConsentSwitch(page).check();
  const profileResponse = page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('isOnboarded')),
  );
  await getButton(page, 'Continue').click();
  await profileResponse;
  await getButton(page, 'New tasting').waitFor();
  return student;
}

export async function signIn(page: Page, { email, password }: Pick<Student, 'email' | 'password'>) {
  await getTextbox(page, 'E-mail').fill(email);
  await getTextbox(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Starts on Home. */
export async function signOut(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out now').click();
}

/** Every name and value in the origin's localStorage and IndexedDB, as one text. */
export async function readBrowserStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
