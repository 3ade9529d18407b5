import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import { buildTastings } from '../apps/mobile/src/store/test/sample-migration';
import { expect, test } from './support/fixtures';
import {
  fillReveal,
  getButton,
  getVisibleText,
  gradeWithConsent,
  openNewTasting,
  pasteNote,
} from './support/tasting';

async function pickBackupFile(page: Page, filePath: string) {
  await page.goto('/backup');
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Restore from a file').click();
  await (await chooserPromise).setFiles(filePath);
}

test('a downloaded backup brings a tasting to another browser', async ({ page, browser }) => {
  await openNewTasting(page);
  await pasteNote(page, 'Pale lemon, high acidity');
  await fillReveal(page);
  await gradeWithConsent(page);
  await getVisibleText(page, 'Not yet').waitFor();
  await page.goto('/backup');
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Save a backup').click();

  const otherPage = await browser.newPage();
  await pickBackupFile(otherPage, await (await downloadPromise).path());
  await getButton(otherPage, 'Restore').click();
  await getButton(otherPage, 'Done').click();

  await expect(getVisibleText(otherPage, 'Chablis 2024')).toBeVisible();
  await otherPage.close();
});

test('a 200 MB file is refused, with the limit named', async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('large.json');
  writeFileSync(filePath, '');
  truncateSync(filePath, 200_000_000);
  await pickBackupFile(page, filePath);
  await expect(page.getByText('is 200 MB, and the limit for a backup is 100 MB')).toBeVisible();
});

test.describe('a migration of 1,000 documents in IndexedDB', () => {
  const expected = buildTastings('!').map(({ transcript }) => transcript);
  let script: string;

  async function launchApp(page: Page, launcherName: string) {
    await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/blank');
    await page.addScriptTag({ content: script });
    return page.evaluate((name) => globalThis.launchers[name](), launcherName);
  }

  test.beforeAll(async () => {
    const entryPoints = [path.join(import.meta.dirname, 'support/migration-page.ts')];
    script = (await build({ entryPoints, bundle: true, write: false })).outputFiles[0].text;
  });

  test.beforeEach(({ page }) => launchApp(page, 'seeding'));

  test('that throws ends with all of them', async ({ page }) => {
    await expect(launchApp(page, 'throwing')).rejects.toThrow('strategy failed');
    expect(await launchApp(page, 'working')).toEqual(expected);
  });

  test('whose tab is closed ends with all of them', async ({ page, context }) => {
    page.on('dialog', () => page.close());
    await expect(launchApp(page, 'blocking')).rejects.toThrow('closed');
    expect(await launchApp(await context.newPage(), 'working')).toEqual(expected);
  });

  test('does not start while another tab runs the previous app', async ({ page, context }) => {
    const previousApp = await context.newPage();
    await previousApp.goto('/backup');
    await getButton(previousApp, 'Save a backup').waitFor();
    await expect(launchApp(page, 'working')).rejects.toThrow('Timeout');
  });
});
