import { buildDraftTasting } from '@coach/core/tasting/test';
import { expect, test, vi } from 'vitest';
import { SAMPLE_PASSWORD, SAMPLE_USER } from '../../../../dev/app/sample-accounts';
import { createTestServices } from '../../test/services';
import { openDatabase } from '../store/database';
import { tastings } from '../store/tastings';
import { eraseAccount, resumeErasures } from './erase-account';

async function createServicesWithTasting(userId = 'sample') {
  const services = createTestServices();
  const database = await openDatabase(services.databases, userId);
  await tastings.insertRecords(database, [buildDraftTasting()]);
  await database.close();
  return services;
}

async function countTastings(services, userId = 'sample') {
  await new Promise(setImmediate);
  const database = await openDatabase(services.databases, userId);
  const records = await tastings.findNewest(database);
  await database.close();
  return records.length;
}

async function interruptErasure(services) {
  vi.spyOn(services.databases, 'deleteDatabase').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await expect(eraseAccount(services, 'sample')).rejects.toThrow('SQLITE_BUSY');
}

test("erasing removes the account's records", async () => {
  const services = await createServicesWithTasting();
  await eraseAccount(services, 'sample');
  expect(await countTastings(services)).toBe(0);
});

test("erasing keeps another account's records", async () => {
  const services = await createServicesWithTasting('other');
  await eraseAccount(services, 'sample');
  expect(await countTastings(services, 'other')).toBe(1);
});

test("erasing removes only the account's own preferences", async () => {
  const services = createTestServices();
  services.preferences.setItem('reminders.sample', 'off');
  services.preferences.setItem('reminders.other', 'off');

  await eraseAccount(services, 'sample');

  const accountKeys = services.preferences.getKeys().filter((key) => key.includes('.'));
  expect(accountKeys).toEqual(['reminders.other']);
});

test('full storage does not prevent an erasure', async () => {
  const services = await createServicesWithTasting();
  services.preferences.setItem = () => {
    throw new Error('SQLITE_FULL');
  };

  await eraseAccount(services, 'sample');

  expect(await countTastings(services)).toBe(0);
});

test('the next launch finishes an interrupted erasure', async () => {
  const services = await createServicesWithTasting();
  await interruptErasure(services);

  resumeErasures(services);

  expect(await countTastings(services)).toBe(0);
});

test('signing in again cancels an interrupted erasure', async () => {
  const services = await createServicesWithTasting();
  await interruptErasure(services);
  await services.auth.signIn({ email: SAMPLE_USER.email, password: SAMPLE_PASSWORD });

  resumeErasures(services);

  expect(await countTastings(services)).toBe(1);
});
