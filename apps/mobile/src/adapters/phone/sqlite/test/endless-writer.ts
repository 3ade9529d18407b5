// Writes batches to the SQLite file in argv[2] until it is killed, and prints each acknowledged one.
import { writeSync } from 'node:fs';
import { createRxDatabase } from 'rxdb/plugins/core';
import { openNodeConnection } from '../../../../../test/node-sqlite';
import { createEnvelopeSchema } from '../../../../store/envelope';
import { createRepository } from '../../../../store/repository';
import { createSqliteStorage } from '../storage';

const MAX_BATCH_COUNT = 10_000;

// The app's own database module loads most of core, which is slow for a hundred launches.
const tastings = createRepository('tastings', ({ createdAt }) => ({ instant: createdAt }));

async function writeBatches(filePath, runName) {
  const storage = createSqliteStorage(() => openNodeConnection(filePath));
  const database = await createRxDatabase({ name: 'coach', storage, multiInstance: false });
  await database.addCollections({ tastings: { schema: createEnvelopeSchema(0) } });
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
