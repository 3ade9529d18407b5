import { findAxeViolations, findClippedTexts, installAxe } from './support/audits';
import { expect, test } from './support/fixtures';
import { listRoutes, NOT_FOUND_ROUTE, replaceRouteParameters } from './support/routes';
import { openScreen, SCREEN_GROUPS } from './support/screens';
import { getButton } from './support/tasting';

const SCREENS = Object.values(SCREEN_GROUPS).flat();
const TEXT_COLOURS = { dark: 'rgb(239, 233, 231)', light: 'rgb(30, 26, 27)' };

// Reduced motion, because a toast that is fading has the wrong colours.
test.use({
  hasSampleHistory: true,
  viewport: { width: 320, height: 640 },
  contextOptions: { reducedMotion: 'reduce' },
});

test('the list of screens covers every route', () => {
  expect(new Set(SCREENS.map(({ route }) => route))).toEqual(new Set(listRoutes()));
});

test('no screen has an axe violation or clipped text, in dark or light', async ({ page }) => {
  test.slow();
  await installAxe(page);
  await page.goto('/');
  await getButton(page, 'New tasting').waitFor();

  const colorSchemes = ['dark', 'light'];
  for (const screen of SCREENS) {
    await test.step(screen.name, async () => {
      await openScreen(page, screen);
      if (screen.route !== NOT_FOUND_ROUTE) {
        const pathPattern = new RegExp(`^${replaceRouteParameters(screen.route, '[^/]+')}$`);
        await expect(page).toHaveURL(({ pathname }) => pathPattern.test(pathname));
      }
      expect.soft(await findClippedTexts(page), screen.name).toEqual([]);
      // Starting with the scheme that is already on saves a repaint.
      colorSchemes.reverse();
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await expect(page.locator('h1').last()).toHaveCSS('color', TEXT_COLOURS[colorScheme]);
        expect.soft(await findAxeViolations(page), `${screen.name}, ${colorScheme}`).toEqual([]);
      }
    });
  }
});
