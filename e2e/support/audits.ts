import type { Page } from '@playwright/test';
import axe from 'axe-core';

export function installAxe(page: Page) {
  return page.addInitScript(axe.source);
}

/** Runs all of axe's default rules. Needs `installAxe`. */
export function findAxeViolations(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], selectors: false });
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  });
}

/** The visible texts that are wider than their element, or that run off the side of the window. */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]:not(input, textarea, [role=status])')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isClipped =
          element.scrollWidth > element.clientWidth + 1 || left < -1 || right > innerWidth + 1;
        return isClipped && element.checkVisibility({ opacityProperty: true });
      })
      .map(({ textContent }) => `clipped: ${textContent}`),
  );
}
