import { expect, test } from './support/fixtures';
import { activateByKeyboard, focusByKeyboard } from './support/keyboard';
import {
  getButton,
  getScale,
  getSelectedStep,
  getTextbox,
  openNewTasting,
} from './support/tasting';

function getStep(page, field, name) {
  return getScale(page, field).getByRole('radio', { name, exact: true });
}

async function typeText(page, label, text) {
  await focusByKeyboard(getTextbox(page, label));
  await page.keyboard.type(text);
}

test('a whole tasting is done by keyboard', async ({ page }) => {
  await page.goto('/');
  await activateByKeyboard(getButton(page, 'New tasting'));
  await activateByKeyboard(getButton(page, /^Speak your note/));
  await typeText(page, 'Tasting note', 'high acidity');
  await activateByKeyboard(getButton(page, 'Finish typing'));
  await activateByKeyboard(getStep(page, 'Colour intensity', 'pale'), 'Space');
  await activateByKeyboard(getStep(page, 'Colour', 'lemon'), 'Enter');
  await activateByKeyboard(getButton(page, 'Reveal'));
  await typeText(page, 'Grapes', 'Chardonnay');
  await typeText(page, 'Region', 'Chablis');
  await activateByKeyboard(getButton(page, 'Grade'));
  await activateByKeyboard(getButton(page, 'Allow AI marking'));

  for (const [name, call] of [
    ['Acidity', 'high'],
    ['Colour intensity', 'pale'],
    ['Colour', 'lemon'],
  ]) {
    await expect(page.getByRole('group', { name, exact: true })).toContainText(`You: ${call}`);
  }
  await activateByKeyboard(getButton(page, 'Done'));
  await focusByKeyboard(getButton(page, /^Chablis/));
});

test('Escape closes a sheet, and returns the focus to its button', async ({ page }) => {
  await openNewTasting(page);
  await getButton(page, 'Add aromas').press('Enter');
  await focusByKeyboard(page.getByRole('dialog').getByRole('radio', { name: 'Primary' }));

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Add aromas')).toBeFocused();
});

for (const key of ['Space', 'Enter']) {
  test(`${key} presses a tab, a checkbox and a radio`, async ({ page }) => {
    // In a narrower window the style guide's filters are a menu.
    await page.setViewportSize({ width: 600, height: 844 });
    await page.goto('/');
    await activateByKeyboard(page.getByRole('tab', { name: 'Practice' }), key);
    await activateByKeyboard(getButton(page, /^Style guide/), key);
    await activateByKeyboard(page.getByRole('checkbox'), key);
    await activateByKeyboard(page.getByRole('radio', { name: 'Red' }), key);

    await expect(page.getByRole('checkbox')).toBeChecked();
    await expect(page.getByRole('radio', { name: 'Red' })).toBeChecked();
  });
}

test('an arrow key moves around a scale without making a call', async ({ page }) => {
  await openNewTasting(page);

  await getStep(page, 'Colour intensity', 'pale').press('ArrowLeft');

  await expect(getStep(page, 'Colour intensity', 'deep')).toBeFocused();
  await expect(getSelectedStep(page, 'Colour intensity')).toHaveCount(0);
});
