import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { fillReveal, getButton, openNewTasting } from './support/tasting';

/** Taps twice at one position. The clock stands still, so the test's speed does not matter. */
async function doubleTap(page: Page, name: string, uncoveredName: string) {
  await getButton(page, name).hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.mouse.down();
  await page.mouse.up();
  await getButton(page, uncoveredName).waitFor();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test('a second tap reaches neither a new sheet nor an uncovered screen', async ({ page }) => {
  await page.clock.install();
  await openNewTasting(page);
  await fillReveal(page);

  await doubleTap(page, 'Grade', 'Save ungraded');
  await getButton(page, 'Allow AI marking').click();
  await doubleTap(page, 'Done', 'New tasting');
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Home');
});
