import { sumMarks } from '@coach/core/tasting';
import { buildGradedTasting } from '@coach/core/tasting/test';
import { tastings } from '../apps/mobile/src/store/tastings';
import { expect, test } from './support/fixtures';
import { endRecognitionRun, speakPhrase } from './support/recogniser';
import { storeRecords } from './support/stored-records';
import {
  fillReveal,
  getButton,
  getSelectedStep,
  getTextbox,
  getVisibleText,
  gradeWithConsent,
  openNewTasting,
  pasteNote,
  selectStep,
  startListening,
} from './support/tasting';

const CHABLIS_NOTE =
  'clear pale lemon on the nose medium intensity green apple and wet stones on the palate dry high acidity medium alcohol medium minus body I think this is a Chardonnay from Chablis';

test('a spoken tasting is graded, and is still there after a reload', async ({ page }) => {
  await openNewTasting(page);
  await startListening(page);
  await speakPhrase(page, CHABLIS_NOTE);
  await fillReveal(page);
  await gradeWithConsent(page);
  await expect(page.getByText('Answer key from a development stand-in')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('group', { name: 'Acidity' })).toContainText('2 / 2');
  await expect(page.getByRole('group', { name: 'Grape' })).toContainText('4 / 4');
  await expect(page.getByRole('group', { name: 'Finish' })).toContainText('not called');
});

test('acceptance 2: voice fills grid', async ({ page }) => {
  await openNewTasting(page);
  await startListening(page);

  await speakPhrase(page, 'pale lemon, medium plus acidity');

  await expect(getSelectedStep(page, 'Colour')).toHaveText('lemon');
  await expect(getSelectedStep(page, 'Acidity')).toHaveText('medium (+)');
  await expect(getSelectedStep(page, 'Clarity')).toHaveCount(0);
});

test('acceptance 3: manual lock', async ({ page }) => {
  await openNewTasting(page);
  await startListening(page);
  await speakPhrase(page, 'low acidity');

  await selectStep(page, 'Acidity', 'medium');
  await speakPhrase(page, 'high acidity');

  await expect(page.getByRole('group', { name: 'Transcript' })).toContainText('high acidity');
  await expect(getSelectedStep(page, 'Acidity')).toHaveText('medium');
});

test('acceptance 4: microphone denied', async ({ page, context }) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);

  await openNewTasting(page);

  await expect(page.getByRole('alert')).toContainText('Microphone or speech access is off');
  await selectStep(page, 'Body', 'full');
  await expect(getSelectedStep(page, 'Body')).toHaveText('full');
});

for (const { earned, percent, badge } of [
  { earned: 11, percent: '55.0%', badge: 'Pass' },
  { earned: 10, percent: '50.0%', badge: 'Not yet' },
]) {
  test(`acceptance 5: pass mark (${earned} of 20 is ${badge})`, async ({ page }) => {
    const tasting = buildGradedTasting();
    const lines = tasting.grade.lines
      .slice(0, 10)
      .map((line, index) => ({ ...line, earned: index < earned - 10 ? 2 : 1 }));
    const { earned: totalEarned, possible: totalPossible, ...result } = sumMarks(lines);
    await openNewTasting(page);
    await storeRecords(page, 'sample', tastings, [
      { ...tasting, grade: { ...tasting.grade, ...result, lines, totalEarned, totalPossible } },
    ]);

    await page.goto(`/tasting/${tasting.id}/result`);

    await expect(getVisibleText(page, `${earned} of 20 points`)).toBeVisible();
    await expect(getVisibleText(page, percent)).toBeVisible();
    await expect(getVisibleText(page, badge)).toBeVisible();
  });
}

test('a tasting made offline is graded on reconnection', async ({ page, context }) => {
  await openNewTasting(page);
  await fillReveal(page);
  await context.setOffline(true);
  await gradeWithConsent(page);
  await expect(getVisibleText(page, 'Waiting for connection')).toBeVisible();

  await context.setOffline(false);

  await expect(getVisibleText(page, 'Not yet')).toBeVisible();
});

test('the stand-in refuses a wine that it does not know', async ({ page }) => {
  await openNewTasting(page);
  await fillReveal(page, { grapes: 'Zorblat', region: 'Upper Nowhere', vintage: 'NV' });
  await getTextbox(page, 'Country').fill('Atlantis');

  await gradeWithConsent(page);

  await expect(page.getByText('Grading unavailable — saved as ungraded.')).toBeVisible();
});

test('a refusal from the recogniser shows the permission banner', async ({ page }) => {
  await openNewTasting(page);
  await startListening(page);

  await endRecognitionRun(page, 'not-allowed');

  await expect(page.getByRole('alert')).toContainText('Microphone or speech access is off');
});

test('a call that is split by a restart of the recogniser is understood', async ({ page }) => {
  await openNewTasting(page);
  await startListening(page);

  await speakPhrase(page, 'medium plus');
  await endRecognitionRun(page, 'no-speech');
  await speakPhrase(page, 'tannin');

  await expect(getSelectedStep(page, 'Tannin')).toHaveText('medium (+)');
});

test('the field that was just spoken comes into view and is announced', async ({ page }) => {
  await openNewTasting(page);
  await startListening(page);

  await speakPhrase(page, 'long finish');

  await expect(getSelectedStep(page, 'Finish')).toBeInViewport();
  await expect(page.getByRole('status')).toHaveText('Finish: long');
});

test('a pasted draft is resumed from Home after a reload', async ({ page }) => {
  await openNewTasting(page);
  await pasteNote(page, 'Deep ruby. High tannins.');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Unfinished tasting/)).toBeVisible();

  await page.reload();
  await getButton(page, /Unfinished tasting/).click();

  await expect(getSelectedStep(page, 'Tannin')).toHaveText('high');
});

test('Done on a new result leads to Home', async ({ page }) => {
  await openNewTasting(page);
  await fillReveal(page);
  await gradeWithConsent(page);

  await getButton(page, 'Done').click();

  await expect(getButton(page, /Chablis 2024/)).toBeVisible();
});
