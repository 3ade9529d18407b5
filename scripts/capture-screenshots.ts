// Writes docs/screenshots from the offline entry's sample account.
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { installRecogniser } from '../e2e/support/recogniser';
import { openScreen, SCREEN_GROUPS } from '../e2e/support/screens';
import { getButton } from '../e2e/support/tasting';
import { getChromiumLaunchOptions } from './chromium';
import { OFFLINE_APP_DIRECTORY, ROOT_DIRECTORY, runExpo } from './expo';
import { serveDirectory } from './serve-directory';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/screenshots');
const SETTLE_DELAY_MS = 1500;
/** Sets a white screen apart from a white page. */
const BORDER = { top: 2, right: 2, bottom: 2, left: 2, background: '#B5ABAE' };

interface Screenshot {
  fileName: string;
  colorScheme: 'light' | 'dark';
}

const SCREENSHOTS_BY_SCREEN: Record<string, Screenshot> = {
  Home: { fileName: 'home.png', colorScheme: 'light' },
  'Tasting, spoken': { fileName: 'tasting.png', colorScheme: 'dark' },
  Result: { fileName: 'result.png', colorScheme: 'light' },
  Chapter: { fileName: 'chapter.png', colorScheme: 'dark' },
  Analytics: { fileName: 'analytics.png', colorScheme: 'light' },
};

async function writeScreenshot(page: Page, { fileName, colorScheme }: Screenshot) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await sharp(await page.screenshot())
    .extend(BORDER)
    .png({ palette: true, dither: 0 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

await runExpo(OFFLINE_APP_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
const app = await serveDirectory(path.join(OFFLINE_APP_DIRECTORY, 'dist'));
const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  const page = await browser.newPage({
    baseURL: app.url,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
  });
  await installRecogniser(page.context());
  await page.goto('/');
  await getButton(page, 'Not now').click();
  for (const screen of [...SCREEN_GROUPS.tabs, ...SCREEN_GROUPS.tasting, ...SCREEN_GROUPS.theory]) {
    await openScreen(page, screen);
    const screenshot = SCREENSHOTS_BY_SCREEN[screen.name];
    if (screenshot) await writeScreenshot(page, screenshot);
  }
} finally {
  await browser.close();
  app.close();
}
