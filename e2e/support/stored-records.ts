import type { Page } from '@playwright/test';
import type { Repository } from '../../apps/mobile/src/store/repository';

/**
 * Writes records straight into the IndexedDB store of RxDB's Dexie storage. The app must have
 * opened the account's database once, and sees the records after its next load.
 */
export async function storeRecords<Record extends { id: string }>(
  page: Page,
  userId: string,
  repository: Repository<Record>,
  records: Record[],
) {
  const databaseName = `rxdb-dexie-coach-${userId}--0--${repository.name}`;
  const envelopesJson = JSON.stringify(records.map(repository.wrapRecord));
  await page.evaluate(
    async ([name, json]) => {
      const request = indexedDB.open(name);
      await new Promise((resolve) => request.addEventListener('success', resolve));
      const transaction = request.result.transaction('docs', 'readwrite');
      const metadata = { _deleted: '0', _attachments: {}, _meta: { lwt: 1 }, _rev: '1-seed' };
      for (const envelope of JSON.parse(json)) {
        transaction.objectStore('docs').put({ ...envelope, ...metadata });
      }
      await new Promise((resolve) => transaction.addEventListener('complete', resolve));
      request.result.close();
    },
    [databaseName, envelopesJson] as const,
  );
}
