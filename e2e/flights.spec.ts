import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { speakPhrase } from './support/recogniser';
import {
  getButton,
  getScale,
  getTextbox,
  getVisibleText,
  gradeWithConsent,
  startListening,
} from './support/tasting';

const CHABLIS_NOTE =
  'pale lemon on the nose medium intensity green apple lemon and wet stones youthful on the palate dry high acidity medium alcohol flavours of lemon green apple and chalk good quality';
const PAUILLAC_NOTE =
  'deep ruby on the nose pronounced blackcurrant black cherry graphite cedar and vanilla on the palate dry high tannin full body long finish';

async function revealGlass(
  page: Page,
  number: number,
  grapes: string,
  region: string,
  age: number,
) {
  await getButton(page, `Reveal wine ${number}`).click();
  await getTextbox(page, 'Grapes').fill(grapes);
  await getTextbox(page, 'Region').fill(region);
  await getTextbox(page, 'Vintage').fill(String(new Date().getFullYear() - age));
}

test('a two-wine blank-page flight is spoken, survives a reload, and gets an exam-style mark', async ({
  page,
}) => {
  const transcript = page.getByRole('group', { name: 'Transcript' });
  await page.goto('/flight/new');
  await page.getByRole('switch', { name: 'Blank page' }).click();
  await getButton(page, 'Start the clock').click();

  await startListening(page);
  await speakPhrase(page, CHABLIS_NOTE);
  await expect(transcript).toHaveText(CHABLIS_NOTE);
  await expect(getScale(page, 'Acidity')).toHaveCount(0);
  await expect(transcript.getByText('green apple', { exact: true })).toHaveCount(0);
  await expect(page.getByRole('status')).toHaveText('');

  await getButton(page, 'Next wine').click();
  await expect(getButton(page, 'Hand in')).toBeVisible();
  await expect(getButton(page, 'Stop listening')).toBeVisible();
  await speakPhrase(page, PAUILLAC_NOTE);
  await page.getByRole('radio', { name: 'Wine 1' }).click();
  await expect(transcript).toHaveText(CHABLIS_NOTE);
  await page.reload();
  await expect(transcript).toHaveText(PAUILLAC_NOTE);

  await getButton(page, 'Hand in').click();
  await getButton(page, 'Hand in and reveal').click();
  await revealGlass(page, 1, 'Chardonnay', 'Chablis', 2);
  await gradeWithConsent(page);
  await revealGlass(page, 2, 'Cabernet Sauvignon', 'Pauillac', 12);
  await getButton(page, 'Grade').click();

  await expect(getVisibleText(page, /^\d\d of 41 exam-style marks$/)).toBeVisible();
  await expect(getButton(page, /^Exam-style mark/)).toContainText([
    'no secondary aroma',
    'no tertiary aroma',
  ]);
  await getButton(page, /^Chablis/).click();
  await expect(page.getByRole('group', { name: 'Acidity' })).toContainText('2 / 2');
  await expect(page.getByRole('group', { name: 'Grape' })).toHaveCount(0);
});
