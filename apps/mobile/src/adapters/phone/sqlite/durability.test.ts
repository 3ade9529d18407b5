import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { build } from 'esbuild';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openNodeConnection } from '../../../../test/node-sqlite';

const KILL_COUNT = 100;
const BATCH_SIZE = 3;

const directory = mkdtempSync(path.join(tmpdir(), 'sqlite-durability-'));
const writerPath = path.join(directory, 'writer.cjs');
const databasePath = path.join(directory, 'coach.db');

/** Returns the batches that the writer acknowledged before it died. */
async function killWriterDuringWrites(runIndex) {
  const writer = spawn(process.execPath, [writerPath, databasePath, `run${runIndex}`], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const batchNames = [];
  for await (const batchName of createInterface(writer.stdout)) {
    batchNames.push(batchName);
    if (batchNames.length > runIndex % 10) writer.kill('SIGKILL');
  }
  return batchNames;
}

describe(`after ${KILL_COUNT} kills during writes`, () => {
  const acknowledgedBatches = [];
  let connection;
  let storedBatches;

  beforeAll(async () => {
    const sqlitePath = createRequire(import.meta.url).resolve('better-sqlite3');
    await build({
      entryPoints: [path.join(import.meta.dirname, 'test/endless-writer.ts')],
      outfile: writerPath,
      bundle: true,
      platform: 'node',
      alias: { 'better-sqlite3': sqlitePath },
      external: [sqlitePath],
    });
    for (let runIndex = 0; runIndex < KILL_COUNT; runIndex += 1) {
      acknowledgedBatches.push(...(await killWriterDuringWrites(runIndex)));
    }
    connection = openNodeConnection(databasePath);
    storedBatches = connection.getAllSync(
      `SELECT substr(id, 1, instr(id, '/') - 1) AS name, count(*) AS rowCount FROM "tastings-0" GROUP BY name`,
      [],
    );
  }, 180_000);

  afterAll(() => {
    connection.closeSync();
    rmSync(directory, { recursive: true });
  });

  test('no acknowledged write is lost', () => {
    const storedNames = new Set(storedBatches.map((batch) => batch.name));
    expect(acknowledgedBatches.length).toBeGreaterThanOrEqual(KILL_COUNT);
    expect(acknowledgedBatches.filter((name) => !storedNames.has(name))).toEqual([]);
  });

  test('no batch is stored in part', () => {
    expect(storedBatches.filter((batch) => batch.rowCount !== BATCH_SIZE)).toEqual([]);
  });

  test('the indexes agree with the table', () => {
    expect(connection.getAllSync('PRAGMA integrity_check', [])).toEqual([
      { integrity_check: 'ok' },
    ]);
  });
});
