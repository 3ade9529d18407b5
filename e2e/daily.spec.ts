import { answerQuestions, completeDailyGoal, getCardFront, getGoalRing } from './support/daily';
import { expect, test } from './support/fixtures';
import { activateByKeyboard } from './support/keyboard';
import { getButton, getVisibleText } from './support/tasting';

test('acceptance 8: daily goal', async ({ page }) => {
  await page.goto('/');
  await expect(getGoalRing(page)).toHaveText('0/4');

  await completeDailyGoal(page);

  await expect(getGoalRing(page)).toHaveText('4/4');
  await page.getByRole('tab', { name: 'Archive' }).click();
  await expect(page.getByRole('heading', { name: 'Archive' })).toBeVisible();
  await expect(getButton(page, /^Evening quiz.*\d \/ 5/)).toBeVisible();
});

test('a whole daily goal is done by keyboard with the network off', async ({ page, context }) => {
  // A browser fetches the bundled course as a separate file, which a phone already holds.
  const packLoad = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('/pack-'),
  );
  await page.goto('/');
  await packLoad;
  await context.setOffline(true);

  await completeDailyGoal(page, (control) => activateByKeyboard(control, 'Space'));

  await expect(getButton(page, 'New tasting')).toBeVisible();
  await expect(getVisibleText(page, '1-day streak')).toBeVisible();
});

test('a reload returns to the same card', async ({ page }) => {
  await page.goto('/daily?step=cards');
  await getCardFront(page).click();
  await getButton(page, 'Knew').click();
  const secondCard = await getCardFront(page).textContent();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Flash cards, 1 of 5')).toBeVisible();

  await page.goto('/daily?step=cards');

  await expect(getCardFront(page)).toHaveText(secondCard);
});

test('a double tap on Next fact skips none', async ({ page }) => {
  await page.goto('/daily');

  await getButton(page, 'Next fact').dblclick();

  await expect(getVisibleText(page, 'Fact 2 of 3')).toBeVisible();
});

test('Knew appears below every point at which the card can be flipped', async ({ page }) => {
  await page.goto('/cards');
  const cardBox = await getCardFront(page).boundingBox();

  await getCardFront(page).click();

  const buttonBox = await getButton(page, 'Knew').boundingBox();
  expect(buttonBox.y).toBeGreaterThan(cardBox.y + cardBox.height);
});

for (const { hourCount, start, day, nextDay } of [
  { hourCount: 23, start: '2027-03-28T00:00Z', day: 'Sunday 28 March', nextDay: 'Monday 29 March' },
  {
    hourCount: 25,
    start: '2027-10-30T23:00Z',
    day: 'Sunday 31 October',
    nextDay: 'Monday 1 November',
  },
]) {
  test(`an open Home turns over at the end of a ${hourCount}-hour day`, async ({ page }) => {
    await page.clock.install({ time: start });
    await page.goto('/');
    await expect(getGoalRing(page)).toBeVisible();
    await page.clock.fastForward(`${hourCount - 1}:55:00`);
    await expect(getVisibleText(page, day)).toBeVisible();

    await page.clock.fastForward('05:00');

    await expect(getVisibleText(page, nextDay)).toBeVisible();
  });
}

test('a quiz begun at 23:58 is resumed after midnight, and counts for its own day', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-01-08T23:58Z' });
  await page.goto('/daily?step=quiz');
  await answerQuestions(page, 1);
  await getButton(page, 'Back').click();
  await page.clock.fastForward('05:00');

  await getButton(page, 'Evening quiz, 0 of 5').click();
  await answerQuestions(page, 4);
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Evening quiz 8 Jan 2027/)).toBeVisible();
  await expect(getGoalRing(page)).toHaveText('0/4');
});

test.describe('with a zone that can change', () => {
  // Chromium takes one override of the zone at a time, so Playwright must not set its own.
  test.use({ timezoneId: '' });

  test('a flight east starts a new goal, and a flight back west restores the old one', async ({
    page,
    context,
  }) => {
    const session = await context.newCDPSession(page);
    async function changeZone(timezoneId: string) {
      await session.send('Emulation.setTimezoneOverride', { timezoneId });
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    }
    await page.clock.install({ time: '2027-01-08T20:00Z' });
    await changeZone('Europe/London');
    await page.goto('/daily');
    await getButton(page, 'Next fact').click();
    await getButton(page, 'Back').click();

    await changeZone('Asia/Tokyo');
    await expect(getButton(page, 'Morning facts, 0 of 3')).toBeVisible();

    await changeZone('America/Los_Angeles');
    await expect(getButton(page, 'Morning facts, 1 of 3')).toBeVisible();
  });
});
