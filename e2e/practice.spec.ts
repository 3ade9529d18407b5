import { expect, test } from './support/fixtures';
import {
  fillReveal,
  getButton,
  getVisibleText,
  openNewTasting,
  pasteNote,
  selectStep,
} from './support/tasting';

test('a tasting is marked against the style guide with the network off', async ({
  page,
  context,
}) => {
  await openNewTasting(page);
  await context.setOffline(true);
  await pasteNote(
    page,
    'Pale lemon. Green apple, wet stones and oyster shell. Dry, high acidity, medium alcohol, medium minus body. I think it is a Viognier from Condrieu.',
  );
  await fillReveal(page);
  await getButton(page, 'Grade').click();
  await getButton(page, 'Save ungraded').click();

  await getButton(page, /^Mark against the style guide/).click();

  await expect(page.getByText('The style is Chablis, matched by appellation.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Acidity' })).toContainText('2 / 2');
  await expect(page.getByText('Your palate found the wine. The reasoning slipped.')).toBeVisible();
});

test.describe('with the network off', () => {
  test.beforeEach(async ({ page, context }) => {
    await page.goto('/practice');
    await expect(getButton(page, /^Style guide/)).toBeVisible();
    await context.setOffline(true);
  });

  test('a round of Name the wine is played and kept', async ({ page }) => {
    await getButton(page, /^Name the wine/).click();
    await getButton(page, 'Show the nose').dblclick();
    await expect(getVisibleText(page, '4 points if you name it now')).toBeVisible();

    for (let index = 0; index < 5; index++) {
      await page.getByRole('radio').first().click();
      await getButton(page, /Next wine|See my score/).click();
    }
    await getButton(page, 'Done').click();

    await expect(getButton(page, /5 wines/)).toContainText('/ 25');
  });

  test('a round of Call the structure is played, and another follows', async ({ page }) => {
    await getButton(page, /^Call the structure/).click();

    for (let index = 0; index < 3; index++) {
      await selectStep(page, 'Colour intensity', 'medium');
      await getButton(page, 'Check').click();
      await expect(page.getByRole('group', { name: 'Colour intensity' })).toContainText(
        /[12] \/ 2/,
      );
      await getButton(page, /Next wine|See my score/).click();
    }
    await getButton(page, 'New round').click();

    await expect(page.getByText(/^Wine 1 of 3 · 0 of/)).toBeVisible();
  });
});
