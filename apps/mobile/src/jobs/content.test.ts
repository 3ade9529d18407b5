import bundledPack from '@coach/content/pack.json';
import { lastValueFrom, map, toArray } from 'rxjs';
import { expect, test } from 'vitest';
import { createTestServices } from '../../test/services';
import { observePack } from './content';

const { version } = bundledPack;
const newerPack = { ...bundledPack, version: version + 1 };

function listVersions(services, downloadPack = async () => null) {
  const pack$ = observePack({ ...services, content: { downloadPack } });
  return lastValueFrom(
    pack$.pipe(
      map((pack) => pack.version),
      toArray(),
    ),
  );
}

test('the bundled pack comes first, then a newer download', async () => {
  expect(await listVersions(createTestServices(), async () => newerPack)).toEqual([
    version,
    version + 1,
  ]);
});

test('a downloaded pack is used at the next launch', async () => {
  const services = createTestServices();
  await listVersions(services, async () => newerPack);
  expect(await listVersions(services)).toEqual([version + 1]);
});

test.each([
  ['a failed download', () => Promise.reject(new Error('connection reset'))],
  ['an invalid pack', async () => ({ version: version + 2, chapters: [] })],
])('%s leaves the cached pack in place', async (_name, downloadPack) => {
  const services = createTestServices();
  await listVersions(services, async () => newerPack);
  await listVersions(services, downloadPack);
  expect(await listVersions(services)).toEqual([version + 1]);
});

test.each([
  ['an older', JSON.stringify({ version: version - 1 })],
  ['a damaged', '{"version": 99'],
])('the bundled pack wins over %s cached one', async (_name, json) => {
  const services = createTestServices();
  await services.packCache.writePack(json);
  expect(await listVersions(services)).toEqual([version]);
});
