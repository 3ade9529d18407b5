import { test as baseTest, expect } from '@playwright/test';
import { SAMPLE_PREPARED_KEY } from '../../dev/app/sample-accounts';
import { installRecogniser } from './recogniser';

/** Runs against the offline dev entry, and fails on any uncaught exception or console error. */
export const test = baseTest.extend({
  baseURL: process.env.OFFLINE_APP_URL,
  hasSampleHistory: [false, { option: true }],
  context: async ({ context, hasSampleHistory }, runTest) => {
    const errors = [];
    context.on('weberror', (webError) => errors.push(webError.error().message));
    context.on('console', (message) => {
      // Chromium itself logs every failed request, including the ones that a test causes.
      const isNetworkLog = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
    });
    await installRecogniser(context);
    if (!hasSampleHistory) {
      await context.addInitScript((key) => {
        if (location.protocol === 'http:') localStorage.setItem(key, 'true');
      }, SAMPLE_PREPARED_KEY);
    }
    await runTest(context);
    expect(errors).toEqual([]);
  },
});

export { expect };
