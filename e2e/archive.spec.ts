import { buildQuizAttempt } from '@coach/core/study/test';
import { buildGradedTasting } from '@coach/core/tasting/test';
import { attempts } from '../apps/mobile/src/store/attempts';
import { tastings } from '../apps/mobile/src/store/tastings';
import { expect, test } from './support/fixtures';
import { storeRecords } from './support/stored-records';
import { getButton, getVisibleText } from './support/tasting';

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function swipeLeft(page, row) {
  // Waits for the row to come to rest.
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/archive');
  await expect(getVisibleText(page, 'Nothing here yet')).toBeVisible();
  await storeRecords(page, 'sample', tastings, [buildGradedTasting()]);
});

test('acceptance 11: delete and undo', async ({ page }) => {
  await page.reload();
  const row = getButton(page, /^Pauillac 2018/);

  await swipeLeft(page, row);
  await expect(getVisibleText(page, 'Nothing here yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(row).toContainText('100.0%');

  await swipeLeft(page, row);
  await expect(getVisibleText(page, 'Nothing here yet')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'Nothing here yet')).toBeVisible();
  await openTab(page, 'Analytics');
  await expect(getVisibleText(page, 'Complete a tasting or quiz to see trends.')).toBeVisible();
});

test('the archive and analytics work with the network off', async ({ page, context }) => {
  await storeRecords(page, 'sample', attempts, [buildQuizAttempt()]);
  await page.reload();
  await expect(getButton(page, /^Loire/)).toBeVisible();
  await context.setOffline(true);

  await page.getByLabel('Search the archive').fill('medoc');
  await expect(getButton(page, /^Loire/)).toBeHidden();
  await getButton(page, /^Pauillac 2018/).click();
  await expect(page.getByRole('group', { name: 'Grape' })).toContainText('4 / 4');

  await getButton(page, 'Back').click();
  await openTab(page, 'Analytics');
  await expect(page.getByRole('img', { name: /Week of 4 Jan: 100%/ })).toBeVisible();
});
