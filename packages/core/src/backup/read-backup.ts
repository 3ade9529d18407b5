import { z } from 'zod';
import type { Moment } from '../calendar';
import { isPlainObject, toCanonicalJson } from './canonical-json';
import { addToChecksum } from './checksum';
import {
  BACKUP_COLLECTION_NAMES,
  BACKUP_COLLECTIONS,
  type BackupCollectionName,
  type StoredRecord,
} from './collections';
import {
  BACKUP_FORMAT_NAME,
  backupHeaderSchema,
  backupSettingsSchema,
  type BackupSettings,
} from './file-format';
import { migrateRecord, MIGRATIONS } from './migrations';
import { createQuestionReviver } from './question-table';

const RECORDS_PER_PROGRESS_REPORT = 50;
const FILE_PREFIX = `{"format":"${BACKUP_FORMAT_NAME}"`;
const FILE_SUFFIX = ']}}';

/** Enough characters to hold the prefix or the suffix, however it is indented. */
const EDGE_LENGTH = 200;

export type BackupProblem = 'empty' | 'notBackup' | 'truncated' | 'damaged' | 'newerFormat';

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, cause?: unknown) {
    super(`backup file refused: ${problem}`, { cause });
    this.problem = problem;
  }
}

export interface Backup {
  savedAt: Moment;
  /** Of the account that saved it. */
  email: string;
  settings: BackupSettings;
  collections: Record<BackupCollectionName, StoredRecord[]>;
}

const fileSchema = z.object({
  version: z.int().nonnegative(),
  checksum: z.int(),
  header: z.looseObject({}),
  questions: z.array(z.unknown()),
  collections: z.record(z.string(), z.array(z.unknown())),
});

function diagnoseInvalidJson(json: string): BackupProblem {
  if (json === '') return 'empty';
  const start = json.slice(0, EDGE_LENGTH).replace(/\s/g, '');
  const end = json.slice(-EDGE_LENGTH).replace(/\s/g, '');
  if (!start.includes(BACKUP_FORMAT_NAME) && !FILE_PREFIX.startsWith(start)) return 'notBackup';
  // The last collection's name tells the file's end from a record that ends in the same way.
  return end.endsWith(FILE_SUFFIX) && json.includes('"deletions"') ? 'damaged' : 'truncated';
}

function parseJson(text: string): unknown {
  // Trimming also removes a byte-order mark.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new BackupError(diagnoseInvalidJson(json), error);
  }
}

function parsePart<Part>(schema: z.ZodType<Part>, value: unknown): Part {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupError('damaged', result.error);
  return result.data;
}

function parseFile(text: string, maxVersion: number) {
  const file = parseJson(text);
  if (!isPlainObject(file) || file.format !== BACKUP_FORMAT_NAME)
    throw new BackupError('notBackup');
  if (typeof file.version === 'number' && file.version > maxVersion) {
    throw new BackupError('newerFormat');
  }
  return parsePart(fileSchema, file);
}

/** Ignores size limits: one stored text that is too long must not cost the student a whole backup. */
function validateRecord(name: BackupCollectionName, record: StoredRecord) {
  const { error } = BACKUP_COLLECTIONS[name].schema.safeParse(record);
  if (error?.issues.some(({ code }) => code !== 'too_big' && code !== 'too_small')) {
    throw new BackupError('damaged', error);
  }
}

/**
 * Checks the whole file and converts it to the current format, or rejects with a BackupError.
 * `reportProgress` receives a fraction and is awaited, so that the caller can yield to the UI.
 */
export async function readBackup(
  text: string,
  reportProgress?: (fraction: number) => Promise<void>,
  migrations = MIGRATIONS,
): Promise<Backup> {
  const file = parseFile(text, migrations.length);
  const { savedAt, profile } = parsePart(backupHeaderSchema, file.header);
  const pendingMigrations = migrations.slice(file.version);
  const reviveQuestion = createQuestionReviver(file.questions);
  const totalCount = Object.values(file.collections).flat().length;
  const collections = {} as Backup['collections'];
  let readCount = 0;
  let checksum = [file.header, file.questions]
    .map((part) => toCanonicalJson(part))
    .reduce(addToChecksum, 0);

  for (const name of BACKUP_COLLECTION_NAMES) {
    collections[name] = [];
    for (const entry of file.collections[name] ?? []) {
      const json = toCanonicalJson(entry);
      checksum = addToChecksum(checksum, json);
      const savedRecord = JSON.parse(json, reviveQuestion) as StoredRecord;
      const record = migrateRecord(name, savedRecord, pendingMigrations);
      validateRecord(name, record);
      collections[name].push(record);
      readCount += 1;
      if (readCount % RECORDS_PER_PROGRESS_REPORT === 0) {
        await reportProgress?.(readCount / totalCount);
      }
    }
  }
  if (checksum !== file.checksum) throw new BackupError('damaged');
  const settings = backupSettingsSchema.parse(profile);
  return { savedAt, email: profile.email, settings, collections };
}
