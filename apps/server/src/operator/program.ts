import { readFile } from 'node:fs/promises';
import { normaliseCode } from '@coach/core/api';
import { LEVELS, levelSchema, type Level } from '@coach/core/grid';
import { Command, InvalidArgumentError } from 'commander';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import {
  generateActivationCode,
  insertActivationCodes,
  listActivationCodes,
  revokeActivationCodes,
} from '../accounts/activation-codes';
import { getEarliestCurrentDate } from '../clock';
import { databaseConfigSchema, parseConfig, type Environment } from '../config';
import { publishPack } from '../content/packs';
import { closeDatabase, openDatabase, type Database } from '../database/connection';
import { listFlags } from '../flags/flags';
import { dropAnswerKey } from '../grading/answer-key-rows';
import { migrateDatabase } from '../migrate';

const CODE_COLUMNS = ['code', 'level', 'schoolLabel', 'uses', 'maxUses', 'expiresAt', 'revokedAt'];
const FLAG_COLUMNS = ['createdAt', 'kind', 'itemId', 'feedback', 'comment'];

interface CreateCodesOptions {
  school: string;
  level: Level;
  expires: string;
  count: number;
  uses: number;
}

function createOptionParser<Value>(schema: z.ZodType<Value>) {
  return (text: string): Value => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(result.error.issues.map((issue) => issue.message).join('; '));
  };
}

const parseSchool = createOptionParser(z.string().trim().min(1).max(120));
const parseLevel = createOptionParser(z.string().toUpperCase().pipe(levelSchema));
const parseCount = createOptionParser(z.coerce.number().int().min(1).max(5000));
const parseDate = createOptionParser(z.iso.date('Expected YYYY-MM-DD'));

export function createProgram(
  environment: Environment,
  writeOutput: (text: string) => void,
): Command {
  const program = new Command('operator')
    .description('Administer the database at DATABASE_URL')
    .option('--bom', 'start CSV with a byte-order mark, which Excel needs to read accents');

  async function runWithDatabase<Result>(callback: (database: Database) => Promise<Result>) {
    const config = parseConfig(databaseConfigSchema, environment);
    await migrateDatabase(config.DATABASE_URL);
    const database = openDatabase(config);
    try {
      return await callback(database);
    } finally {
      await closeDatabase(database);
    }
  }

  function writeCsv(rows: object[], columns: string[]) {
    writeOutput(
      stringify(rows, {
        columns,
        header: true,
        bom: program.opts<{ bom?: boolean }>().bom,
        escape_formulas: true,
        cast: {
          date: (date) => date.toISOString(),
          // A terminal would act on control characters in a student's comment.
          string: (text) => text.replace(/(?!\n)\p{Cc}/gu, ' '),
        },
      }),
    );
  }

  const codesCommand = program.command('codes').description('manage activation codes');

  codesCommand
    .command('create')
    .description('create a batch of codes and print it as CSV')
    .requiredOption('--school <label>', "the school's name, which its students see", parseSchool)
    .requiredOption('--level <level>', LEVELS.join(', '), parseLevel)
    .requiredOption('--expires <date>', 'the last valid day, as YYYY-MM-DD', parseDate)
    .option('--count <number>', 'the number of codes', parseCount, 1)
    .option('--uses <number>', 'the number of sign-ups that each code allows', parseCount, 1)
    .action(async ({ school, level, expires, count, uses }: CreateCodesOptions) => {
      if (expires < getEarliestCurrentDate())
        throw new Error(`--expires ${expires} is in the past`);
      const codes = Array.from({ length: count }, generateActivationCode);
      const terms = { schoolLabel: school, level, expiresAt: expires, maxUses: uses };
      const rows = await runWithDatabase((database) =>
        insertActivationCodes(database, codes, terms),
      );
      writeCsv(rows, CODE_COLUMNS);
    });

  codesCommand
    .command('list')
    .description('print codes and their uses as CSV')
    .option('--school <label>', "only this school's codes", parseSchool)
    .action(async ({ school }: { school?: string }) => {
      const rows = await runWithDatabase((database) => listActivationCodes(database, school));
      writeCsv(rows, CODE_COLUMNS);
    });

  codesCommand
    .command('revoke <codes...>')
    .description('refuse further sign-ups with these codes')
    .action(async (typedCodes: string[]) => {
      const codes = typedCodes.map(normaliseCode);
      const revokedCodes = await runWithDatabase((database) =>
        revokeActivationCodes(database, codes),
      );
      for (const code of revokedCodes) writeOutput(`Revoked ${code}\n`);
      const unknownCodes = codes.filter((code) => !revokedCodes.includes(code));
      if (unknownCodes.length > 0) throw new Error(`Unknown codes: ${unknownCodes.join(', ')}`);
    });

  program
    .command('content')
    .description('manage the content pack')
    .command('publish <path>')
    .description('validate a pack and serve it to the apps')
    .action(async (path: string) => {
      const pack: unknown = JSON.parse(await readFile(path, 'utf8'));
      const version = await runWithDatabase((database) => publishPack(database, pack));
      writeOutput(`Published content pack version ${version}\n`);
    });

  program
    .command('flags')
    .description('read what students flagged as wrong')
    .command('list')
    .description('print flags as CSV, newest first')
    .option('--since <date>', 'only flags from this UTC day onwards, as YYYY-MM-DD', parseDate)
    .action(async ({ since }: { since?: string }) => {
      const sinceDate = since ? new Date(since) : undefined;
      writeCsv(await runWithDatabase((database) => listFlags(database, sinceDate)), FLAG_COLUMNS);
    });

  program
    .command('keys')
    .description('manage cached answer keys')
    .command('drop <keyId>')
    .description("drop a key, named by its flag's itemId, so that the model is asked again")
    .action(async (keyId: string) => {
      const isDropped = await runWithDatabase((database) => dropAnswerKey(database, keyId));
      if (!isDropped) throw new Error(`No cached answer key has keyId ${keyId}`);
      writeOutput(`Dropped answer key ${keyId}\n`);
    });

  return program;
}
