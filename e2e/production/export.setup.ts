import { test as setup } from '@playwright/test';
import { exportProductionApp } from '../../scripts/expo';

const EXPORT_TIMEOUT_MS = 300_000;

setup('export the production app', async () => {
  setup.setTimeout(EXPORT_TIMEOUT_MS);
  if (!process.env.REUSE_BUILD) await exportProductionApp(['--platform', 'web']);
});
