import { spawnSync } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { BACKUP_COLLECTION_NAMES, MIGRATIONS } from '@coach/core/backup';
import { buildCollections } from '@coach/core/backup/test';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createFileDatabaseService,
  readCollections,
  runWithDatabase,
  storeCollections,
} from '../../test/databases';
import { createTemporaryDirectory } from '../../test/temporary-directory';
import { COLLECTION_NAMES } from './database';
import { tastings } from './tastings';
import { buildMigrations, buildTastings, throwStrategyError } from './test/sample-migration';

let directory;
let service;
let original;
let migrated;

function launchApp(migrations) {
  return runWithDatabase(service, readCollections, migrations);
}

function getFilePath() {
  return path.join(directory, 'coach-sample.db');
}

/** Runs `writeCount` writes, then refuses all the others, as if the process had been killed. */
function createFailingService(databaseDirectory, writeCount) {
  let remainingCount = writeCount;
  function countWrite() {
    if (remainingCount-- <= 0) throw new Error('SQLITE_IOERR');
  }
  return createFileDatabaseService(databaseDirectory, (connection) => ({
    ...connection,
    execSync(source) {
      if (source.startsWith('DROP')) countWrite();
      connection.execSync(source);
    },
    withTransactionSync(task) {
      countWrite();
      connection.withTransactionSync(task);
    },
  }));
}

beforeEach(async () => {
  directory = createTemporaryDirectory();
  service = createFileDatabaseService(directory);
  const collections = { ...buildCollections(), tastings: buildTastings() };
  await runWithDatabase(service, (database) => storeCollections(database, collections));
  original = { ...(await launchApp()), tastings: buildTastings() };
  migrated = { ...original, tastings: buildTastings('!') };
});

test('backups and migrations cover every collection but the caches', () => {
  expect([...BACKUP_COLLECTION_NAMES, 'summaryCaches'].sort()).toEqual(
    [...COLLECTION_NAMES].sort(),
  );
});

describe('a migration of 1,000 documents', () => {
  test('converts each once, however often the app is launched', async () => {
    await launchApp(buildMigrations());
    expect(await launchApp(buildMigrations())).toEqual(migrated);
  });

  test('recomputes the index keys', async () => {
    const migration = { tastings: (tasting) => ({ ...tasting, status: 'revealed' }) };
    const findRevealed = (database) => tastings.findNewest(database, { group: 'revealed' });
    const records = await runWithDatabase(service, findRevealed, [...MIGRATIONS, migration]);
    expect(records).toHaveLength(1000);
  });

  test('leaves no copy in the old format', async () => {
    const hasOldCopy = () => readFileSync(getFilePath()).includes('"transcript":"0500"');
    expect(hasOldCopy()).toBe(true);
    await launchApp(buildMigrations());
    expect(hasOldCopy()).toBe(false);
  });

  test('that throws leaves all of them to the previous app', async () => {
    await expect(launchApp(buildMigrations(throwStrategyError))).rejects.toThrow('strategy failed');
    expect(await launchApp()).toEqual(original);
  });

  test('that throws at three launches ends with all of them once it is fixed', async () => {
    for (let launchCount = 0; launchCount < 3; launchCount += 1) {
      await expect(launchApp(buildMigrations(throwStrategyError))).rejects.toThrow();
    }
    expect(await launchApp(buildMigrations())).toEqual(migrated);
  });

  test('that is killed ends with all of them at the next launch', async () => {
    const scriptPath = path.join(import.meta.dirname, 'test/killed-migration.ts');
    const { signal } = spawnSync(process.execPath, ['--import', 'tsx', scriptPath, directory]);
    expect(signal).toBe('SIGKILL');
    expect(await launchApp(buildMigrations())).toEqual(migrated);
  });

  test('that would merge two documents is refused', async () => {
    const migration = {
      tastings: (tasting) => ({ ...tasting, id: tasting.id.replace('0999', '0000') }),
    };
    await expect(launchApp([...MIGRATIONS, migration])).rejects.toThrow('999 of 1000');
  });
});

test('a migration that stops after any of its writes is completed by the next launch', async () => {
  const sourceDirectory = createTemporaryDirectory();
  await runWithDatabase(createFileDatabaseService(sourceDirectory), (database) =>
    tastings.insertRecords(database, buildTastings().slice(0, 3)),
  );
  let hasStopped = true;
  for (let writeCount = 1; hasStopped; writeCount += 1) {
    const copyDirectory = createTemporaryDirectory();
    cpSync(sourceDirectory, copyDirectory, { recursive: true });
    const failingService = createFailingService(copyDirectory, writeCount);
    hasStopped = await runWithDatabase(failingService, () => false, buildMigrations()).catch(
      () => true,
    );
    service = createFileDatabaseService(copyDirectory);
    expect((await launchApp(buildMigrations())).tastings).toEqual(migrated.tastings.slice(0, 3));
  }
});

describe('a database that cannot be opened', () => {
  test('in a newer format is refused, and stays whole', async () => {
    await launchApp(buildMigrations());
    await expect(launchApp()).rejects.toThrow('newer');
    expect(await launchApp(buildMigrations())).toEqual(migrated);
  });

  test.each([
    ['header', 0],
    ['table list', 100],
  ])('with a corrupt %s is refused, and its file is unchanged', async (_, offset) => {
    const corruptBytes = readFileSync(getFilePath()).fill(0xff, offset, offset + 50);
    writeFileSync(getFilePath(), corruptBytes);
    await expect(launchApp()).rejects.toThrow();
    expect(readFileSync(getFilePath()).equals(corruptBytes)).toBe(true);
  });

  test('opens whole once its fault has cleared', async () => {
    const intactBytes = readFileSync(getFilePath());
    writeFileSync(getFilePath(), 'not a database '.repeat(100));
    await expect(launchApp()).rejects.toThrow();
    writeFileSync(getFilePath(), intactBytes);
    expect(await launchApp()).toEqual(original);
  });
});
