import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/tasting';

const DECK = 'Front;Back\r\nCôte-Rôtie;13,5\r\nCava;"brut\r\nFino;dry\r\n';

async function chooseDeck(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'deck.csv', mimeType: 'text/csv', buffer });
}

test('a deck in a legacy encoding is refused, and imports once saved as UTF-8', async ({
  page,
}) => {
  await page.goto('/my-cards/import');
  await chooseDeck(page, Buffer.from(DECK, 'latin1'));
  await expect(getVisibleText(page, /isn't UTF-8 text/)).toBeVisible();

  await chooseDeck(page, Buffer.from(DECK));
  await page.getByRole('radio', { name: 'Unusable (1)' }).click();
  await expect(getVisibleText(page, 'Line 3')).toBeVisible();
  await getButton(page, 'Add 2 cards').click();
  await expect(getButton(page, /^Côte-Rôtie/)).toContainText('13,5');
});
