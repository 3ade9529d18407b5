import type { Locator, Page } from '@playwright/test';
import { getButton } from './tasting';

export function getCardFront(page: Page) {
  return getButton(page, /Tap to see the answer/);
}

export function getGoalRing(page: Page) {
  return page.getByRole('progressbar', { name: 'Daily goal' });
}

function clickControl(control: Locator) {
  return control.click();
}

export async function answerQuestions(page: Page, count: number, activateControl = clickControl) {
  for (let index = 0; index < count; index += 1) {
    await activateControl(page.getByRole('radio').first());
    await activateControl(getButton(page, /Next question|See my score/));
  }
}

/** Goes from Home through all four steps, and back to Home. */
export async function completeDailyGoal(page: Page, activateControl = clickControl) {
  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await activateControl(getButton(page, name));
  }

  await pressButtons(/^Morning facts/, 'Next fact', 'Next fact', 'Continue');
  for (let index = 0; index < 5; index += 1) {
    await activateControl(getCardFront(page));
    await pressButtons('Knew');
  }
  await pressButtons('Continue');
  await answerQuestions(page, 5, activateControl);
  await pressButtons('Continue', 'Next fact', 'Next fact', 'Finish', 'Done');
}
