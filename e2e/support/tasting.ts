import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getScale(page: Page, field: string) {
  return page.getByRole('radiogroup', { name: field, exact: true });
}

export function getSelectedStep(page: Page, field: string) {
  return getScale(page, field).getByRole('radio', { checked: true });
}

export function selectStep(page: Page, field: string, step: string) {
  return getScale(page, field).getByRole('radio', { name: step, exact: true }).click();
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens lower in the stack stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openNewTasting(page: Page) {
  await page.goto('/');
  await getButton(page, 'New tasting').click();
}

export async function startListening(page: Page) {
  await getButton(page, 'Start listening').click();
  await getButton(page, 'Allow and listen').click();
}

export async function pasteNote(page: Page, text: string) {
  await getButton(page, /^Speak your /).click();
  await getTextbox(page, 'Tasting note').fill(text);
  await getButton(page, 'Finish typing').click();
}

export async function fillReveal(
  page: Page,
  wine = { grapes: 'Chardonnay', region: 'Chablis', vintage: '2024' },
) {
  await getButton(page, 'Reveal').click();
  await getTextbox(page, 'Grapes').fill(wine.grapes);
  await getTextbox(page, 'Region').fill(wine.region);
  await getTextbox(page, 'Vintage').fill(wine.vintage);
}

export async function gradeWithConsent(page: Page) {
  await getButton(page, 'Grade').click();
  await getButton(page, 'Allow AI marking').click();
}
