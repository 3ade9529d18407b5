import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox, getVisibleText } from './support/tasting';

const QUIZ_LENGTH = 10;
const ANSWER =
  'Chablis has a cool northern climate, which gives high acidity with green apple and lemon fruit. Meursault is fermented and matured in barrel, and this adds a clear note of toast to the finished wines.';

async function openTheory(page: Page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Theory' }).click();
  await expect(getTextbox(page, 'Search the course')).toBeVisible();
}

test('acceptance 10: written marking', async ({ page }) => {
  await openTheory(page);
  await getButton(page, /^Burgundy/).click();
  await getButton(page, 'Written question').click();
  await getButton(page, /^Describe Chablis and Meursault/).click();
  await getTextbox(page, 'Your answer').fill(ANSWER);
  await expect(getVisibleText(page, '200 of 1,500 characters')).toBeVisible();

  await getButton(page, 'Mark').click();
  await getButton(page, 'Allow AI marking').click();

  await expect(getVisibleText(page, '4 / 10')).toBeVisible();
  await expect(page.getByRole('list', { name: 'What you missed' })).toContainText(
    'Time on the lees',
  );
  await page.goto('/archive');
  await expect(getButton(page, /^Burgundy.*4 \/ 10/)).toBeVisible();
});

test('a chapter and its quiz work with the network off', async ({ page, context }) => {
  await openTheory(page);
  await context.setOffline(true);

  await getButton(page, /^How to taste/).click();
  await expect(page.getByRole('heading', { name: 'Common mistakes' })).toBeVisible();
  await getButton(page, 'MCQ quiz').click();
  for (let index = 0; index < QUIZ_LENGTH; index += 1) {
    await page.getByRole('radio').first().click();
    await getButton(page, /Next question|See my score/).click();
  }

  await expect(getVisibleText(page, /^\d+ of 10 right$/)).toBeVisible();
  await expect(page.getByRole('group', { name: /right answer$/ })).toHaveCount(QUIZ_LENGTH);
});

test('a search result opens its section, even a collapsed one', async ({ page }) => {
  await openTheory(page);

  await getTextbox(page, 'Search the course').fill('burgundy SCARCITY');
  await getButton(page, /Scarcity and change/).click();

  await expect(
    page.getByRole('button', { name: /Scarcity and change/, expanded: true }),
  ).toBeInViewport();
});
