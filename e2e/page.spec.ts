import { expect, test } from './support/fixtures';

test.use({ colorScheme: 'dark' });

test.beforeEach(async ({ page }) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
});

test('the page is dark before the app has loaded', async ({ page }) => {
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(20, 17, 18)');
});

test('the page has a title, a language and an icon', async ({ page }) => {
  await expect(page).toHaveTitle(/^Wine Tasting Exam Coach/);
  await expect(page.locator('html')).toHaveAttribute('lang', 'en-GB');
  const iconUrl = await page.locator('link[rel="icon"]').getAttribute('href');
  await expect(await page.request.get(iconUrl)).toBeOK();
});
