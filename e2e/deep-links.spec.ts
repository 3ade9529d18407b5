import { passAgeGate } from './support/account';
import { expect, test } from './support/fixtures';
import { listRoutes, replaceRouteParameters } from './support/routes';
import { openPath } from './support/screens';
import { getButton, getTextbox, getVisibleText } from './support/tasting';

test.describe('on a fresh install', () => {
  // With a list of accounts, even an empty one, the offline entry signs no one in.
  test.beforeEach(({ page }) =>
    page.addInitScript(() => localStorage.setItem('localAccounts', '[]')),
  );

  test('no link passes the age gate', async ({ page }) => {
    for (const path of ['/tasting/a/result', '/onboarding', '/sign-in']) {
      await page.goto(path);
      await expect(getButton(page, /^Year of birth/), path).toBeVisible();
    }
  });

  test('a link does not undo a refusal by the age gate', async ({ page }) => {
    await page.goto('/');
    await getButton(page, /^Year of birth/).click();
    await page.getByRole('radio').first().click();
    await getButton(page, 'Continue').click();

    await page.goto('/styles/chablis');

    await expect(getVisibleText(page, 'You must be 18 or over')).toBeVisible();
  });

  test('past the age gate, a link still needs an account', async ({ page }) => {
    await page.goto('/styles/chablis');
    await passAgeGate(page);
    await expect(getTextbox(page, 'Activation code')).toBeVisible();
  });
});

test('after signing out, every student route leads to Sign in', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out now').click();
  await page.waitForURL('/sign-in');

  await page.goto('/archive');
  await expect(page).toHaveURL('/sign-in');
  for (const route of listRoutes('(student)')) {
    await openPath(page, replaceRouteParameters(route, 'a'));
    await expect(page, route).toHaveURL('/sign-in');
  }
});
