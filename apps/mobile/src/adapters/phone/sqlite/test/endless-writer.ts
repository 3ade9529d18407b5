// Writes batches to the SQLite file in argv[2] until it is killed, and prints each acknowledged one.
import { writeSync } from 'node:fs';
import { of } from 'rxjs';
import { openNodeConnection } from '../../../../../test/node-sqlite';
import { openDatabase } from '../../../../store/database';
import { tastings } from '../../../../store/tastings';
import { createSqliteStorage } from '../storage';

const MAX_BATCH_COUNT = 10_000;

async function writeBatches(filePath, runName) {
  const storage = createSqliteStorage(() => openNodeConnection(filePath));
  const service = { options: { storage, multiInstance: false }, acquireLock: () => of(undefined) };
  const database = await openDatabase(service, 'user');
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex += 1) {
    const batchName = `${runName}-${batchIndex}`;
    const records = ['a', 'b', 'c'].map((suffix) => ({
      id: `${batchName}/${suffix}`,
      createdAt: new Date().toISOString(),
      transcript: 'pale lemon '.repeat(100),
    }));
    await tastings.insertRecords(database, records);
    writeSync(1, `${batchName}\n`);
  }
}

void writeBatches(process.argv[2], process.argv[3]);
