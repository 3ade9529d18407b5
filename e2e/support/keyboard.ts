import { expect, type Locator } from '@playwright/test';

const MAX_TAB_COUNT = 150;

/** Reaches `control` with Tab alone, and presses `key`. Fails if the focus is lost or invisible. */
export async function activateByKeyboard(control: Locator, key = 'Enter') {
  await focusByKeyboard(control);
  await control.page().keyboard.press(key);
}

export async function focusByKeyboard(control: Locator) {
  const page = control.page();
  await expect(control).toBeEnabled();
  await expect(page.locator(':focus'), 'The previous step lost the focus').toBeVisible();
  const element = await control.elementHandle();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await element?.evaluate((node) => node === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline', /none| 0px/);
}
