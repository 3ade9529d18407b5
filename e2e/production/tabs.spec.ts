import { signUpStudent } from '../support/account';
import { expect, test } from '../support/production-fixtures';
import {
  fillReveal,
  getButton,
  getSelectedStep,
  getVisibleText,
  selectStep,
} from '../support/tasting';

test.beforeEach(async ({ page }) => {
  await signUpStudent(page, { aiConsent: true });
  await getButton(page, 'New tasting').click();
  await selectStep(page, 'Acidity', 'high');
});

test('two tabs show the same calls, and grade them with one request', async ({ page, context }) => {
  const requestUrls = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await selectStep(secondTab, 'Acidity', 'low');
  await expect(getSelectedStep(page, 'Acidity')).toHaveAccessibleName('low');

  await fillReveal(secondTab);
  await getButton(secondTab, 'Grade').click();
  await getButton(page, 'See result').click();

  await expect(getVisibleText(page, 'Not yet')).toBeVisible();
  await expect(getVisibleText(secondTab, 'Not yet')).toBeVisible();
  expect(requestUrls.filter((url) => url.endsWith('/grade-tasting'))).toHaveLength(1);
});

test('the second tab takes over grading when the first is closed', async ({ page, context }) => {
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await fillReveal(secondTab);
  await page.close();
  await getButton(secondTab, 'Grade').click();
  await expect(getVisibleText(secondTab, 'Not yet')).toBeVisible();
});
