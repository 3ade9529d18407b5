import type { Page } from '@playwright/test';
import { drawLabel, runQuery } from '../../dev/server/index';
import { signIn, signUpStudent } from '../support/account';
import { expect, test } from '../support/production-fixtures';
import { fillReveal, getButton, getTextbox, getVisibleText } from '../support/tasting';

async function startTasting(page: Page, { aiConsent }) {
  const student = await signUpStudent(page, { aiConsent });
  await getButton(page, 'New tasting').click();
  return student;
}

test('acceptance 6: consent gate', async ({ page }) => {
  await startTasting(page, { aiConsent: false });
  await fillReveal(page);
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await getButton(page, 'Grade').click();
  await expect(page.getByRole('heading', { name: 'Allow AI marking?' })).toBeVisible();
  await getButton(page, 'Save ungraded').click();

  await expect(getVisibleText(page, 'Saved as ungraded')).toBeVisible();
  expect(requestUrls).toEqual([]);
});

test('acceptance 7: offline grading', async ({ page, context }) => {
  await startTasting(page, { aiConsent: true });
  await fillReveal(page);
  await context.setOffline(true);
  await getButton(page, 'Grade').click();
  await expect(getVisibleText(page, 'Waiting for connection')).toBeVisible();

  // The app resends by itself on reconnection. That request fails here, so that Retry is needed.
  await page.route('**/grade-tasting', (route) => route.abort(), { times: 1 });
  await Promise.all([page.waitForEvent('requestfailed'), context.setOffline(false)]);
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Answer key from a development stand-in')).toBeVisible();
});

test('signing in after an ended session returns to the tasting and grades it', async ({
  page,
  server,
}) => {
  const student = await startTasting(page, { aiConsent: true });
  await fillReveal(page);
  await runQuery(server.databaseUrl, 'DELETE FROM sessions');
  await getButton(page, 'Grade').click();

  await getButton(page, 'Sign in').click();
  await signIn(page, student);

  await expect(page.getByText('Answer key from a development stand-in')).toBeVisible();
});

test('a scanned label fills Reveal, and suggests the grape that it implies', async ({ page }) => {
  const buffer = await drawLabel(['Chablis', '2021', 'Product of France', '12.5% vol']);
  await startTasting(page, { aiConsent: false });
  await getButton(page, 'Reveal').click();

  await getButton(page, 'Scan the label').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Allow AI marking').click();
  await (await fileChooser).setFiles({ name: 'label.jpg', mimeType: 'image/jpeg', buffer });

  await expect(page.getByText('Read by a development stand-in, not an AI')).toBeVisible();
  await expect(getTextbox(page, 'Region')).toHaveValue('Chablis');
  await expect(getTextbox(page, 'Vintage')).toHaveValue('2021');
  await expect(getTextbox(page, 'Grapes')).toHaveValue('');
  await expect(getButton(page, /Add Chardonnay/)).toBeVisible();
});
