import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox, getVisibleText } from './support/tasting';

async function startMock(page: Page) {
  await page.getByRole('tab', { name: 'Practice' }).click();
  await getButton(page, /^Exam room/).click();
  await getButton(page, 'Sit a mock').click();
  await getButton(page, 'Start the clock').click();
  await expect(getVisibleText(page, /^Question 1 of/)).toBeVisible();
}

async function answerQuestions(page: Page, questionCount: number) {
  for (let index = 0; index < questionCount; index += 1) {
    await page.getByRole('radio').first().click();
    await getButton(page, /^(Next|Finish)$/).click();
  }
}

test('a whole Level 2 mock survives a reload in the middle', async ({ page }) => {
  await page.clock.install();
  await page.goto('/settings');
  await page.getByRole('radio', { name: /^Level 2/ }).click();
  await getButton(page, 'Back').click();
  await startMock(page);
  await page.getByRole('checkbox', { name: 'Flag for later' }).click();
  await answerQuestions(page, 25);
  await page.clock.fastForward('20:00');
  await expect(page.getByRole('timer')).toHaveAccessibleName('40 minutes left');

  await page.reload();
  await expect(getVisibleText(page, 'Question 26 of 50')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveAccessibleName('40 minutes left');
  await answerQuestions(page, 25);
  await expect(getVisibleText(page, '50 of 50 answered · 1 flagged')).toBeVisible();
  await getButton(page, 'Hand in').click();

  const marks = await getVisibleText(page, /^\d+ of 50 marks$/).textContent();
  await expect(getVisibleText(page, /^\d+ of 19$/)).toBeVisible();
  await getButton(page, 'Review the questions').click();
  await expect(page.getByLabel(/right answer$/)).toHaveCount(50);
  await expect(page.getByLabel(/your answer, right answer$/)).toHaveCount(parseInt(marks));
});

test('a Level 3 mock hands itself in when time is up', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await startMock(page);
  await answerQuestions(page, 2);
  await getButton(page, 'All questions').click();
  await getButton(page, 'Question 51, unanswered').click();
  await getTextbox(page, 'Your answer').fill('A cool climate slows ripening and keeps acidity.');
  await getButton(page, 'Next').click();

  await page.clock.fastForward('02:00:00');

  await expect(getVisibleText(page, /Time ran out$/)).toBeVisible();
  await expect(getButton(page, /Not answered/)).toHaveCount(3);
  await getButton(page, 'Mark with AI').click();
  await getButton(page, 'Allow AI marking').click();
  await expect(getVisibleText(page, 'Not yet')).toBeVisible();
});
