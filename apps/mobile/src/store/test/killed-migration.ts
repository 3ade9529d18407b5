// Migrates the database in the directory argv[2], and kills its own process part of the way.
import { createFileDatabaseService } from '../../../test/databases';
import { openDatabase } from '../database';
import { buildMigrations } from './sample-migration';

const migrations = buildMigrations(() => process.kill(process.pid, 'SIGKILL'));
await openDatabase(createFileDatabaseService(process.argv[2]), 'sample', migrations);
