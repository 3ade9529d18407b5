import { ApiError } from '@coach/core/api';
import { expect, test, vi } from 'vitest';
import { createTestServices } from '../../test/services';
import { openDatabase } from '../store/database';
import { flags } from '../store/flags';
import { startFlagSender } from './flags';

test('a flag made offline reaches the server once, after reconnection', async () => {
  const request = { id: 'flag-1', kind: 'card', itemId: 'loire-c01', comment: 'Wrong grape.' };
  const receivedFlags = [];
  const services = createTestServices();
  const { isOnline$ } = services.connectivity;
  services.flags.sendFlag = async (flag) => {
    if (!isOnline$.value) throw new ApiError('service_unavailable');
    receivedFlags.push(flag);
  };
  const database = await openDatabase(services.databases, 'sample');
  isOnline$.next(false);
  const sender = startFlagSender(services, database);
  await flags.insertRecords(database, [
    { ...request, status: 'waiting', createdAt: '2027-01-08T10:00:00Z' },
  ]);

  isOnline$.next(true);

  await vi.waitFor(async () =>
    expect((await flags.findById(database, 'flag-1')).status).toBe('sent'),
  );
  expect(receivedFlags).toEqual([request]);
  sender.unsubscribe();
  await database.close();
});
