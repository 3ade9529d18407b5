import type { User } from '../api';
import type { Moment } from '../calendar';
import { toCanonicalJson } from './canonical-json';
import { addToChecksum } from './checksum';
import {
  BACKUP_COLLECTION_NAMES,
  type BackupCollectionName,
  type StoredRecord,
} from './collections';
import { BACKUP_FORMAT_NAME } from './file-format';
import { FORMAT_VERSION } from './migrations';
import { createQuestionTable } from './question-table';

function formatArray(lines: string[]): string {
  return lines.length === 0 ? '[]' : `[\n${lines.join(',\n')}\n]`;
}

/** Builds a backup file batch by batch, with one record a line, and retains only its text. */
export function createBackupWriter(profile: User, savedAt: Moment) {
  const questionTable = createQuestionTable();
  const linesByCollection = new Map(BACKUP_COLLECTION_NAMES.map((name) => [name, [] as string[]]));
  let recordsChecksum = 0;

  function addRecords(name: BackupCollectionName, records: StoredRecord[]) {
    for (const record of records) {
      const json = toCanonicalJson(record, questionTable.replaceQuestion);
      linesByCollection.get(name)?.push(json);
      recordsChecksum = addToChecksum(recordsChecksum, json);
    }
  }

  function getText(): string {
    const header = toCanonicalJson({ savedAt, profile });
    const questions = questionTable.listQuestionJson();
    const checksum = [header, `[${questions.join(',')}]`].reduce(addToChecksum, recordsChecksum);
    const collections = [...linesByCollection].map(
      ([name, lines]) => `"${name}":${formatArray(lines)}`,
    );
    return [
      `{"format":"${BACKUP_FORMAT_NAME}","version":${FORMAT_VERSION},"checksum":${checksum}`,
      `"header":${header}`,
      `"questions":${formatArray(questions)}`,
      `"collections":{\n${collections.join(',\n')}}}`,
    ].join(',\n');
  }

  return { addRecords, getText };
}
