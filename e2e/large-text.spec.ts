import { findClippedTexts } from './support/audits';
import { expect, test } from './support/fixtures';
import { endRecognitionRun, speakPhrase } from './support/recogniser';
import { getButton, getScale, openNewTasting, startListening } from './support/tasting';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
});

test('at 200% on a small phone, a banner leaves room for a whole scale', async ({ page }) => {
  await openNewTasting(page);
  await startListening(page);
  await endRecognitionRun(page, 'not-allowed');
  await expect(page.getByRole('alert')).toHaveCSS('font-size', '30px');

  await expect(async () => {
    await getScale(page, 'Sweetness').scrollIntoViewIfNeeded();
    await expect(getScale(page, 'Sweetness')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  expect(await findClippedTexts(page)).toEqual([]);
});

test('a banner that scrolls with the grid comes into view when it appears', async ({ page }) => {
  await openNewTasting(page);
  await startListening(page);
  await speakPhrase(page, 'long finish');
  await expect(getScale(page, 'Finish')).toBeInViewport({ ratio: 1 });

  await endRecognitionRun(page, 'not-allowed');

  await expect(page.getByRole('alert')).toBeInViewport();
});

test('filters that do not fit are chosen from a menu', async ({ page }) => {
  await page.goto('/styles');

  await getButton(page, 'Show: All').click();
  await page.getByRole('radio', { name: 'Fortified' }).click();

  await expect(getButton(page, 'Show: Fortified')).toBeVisible();
  await expect(getButton(page, /^Rutherglen/)).toBeVisible();
});
