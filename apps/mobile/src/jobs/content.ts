import manifest from '@coach/content/manifest.json';
import { contentPackSchema, type ContentPack } from '@coach/core/content';
import { catchError, defer, EMPTY, filter, mergeMap, startWith, type Observable } from 'rxjs';
import type { Services } from '../services/context';

type ContentServices = Pick<Services, 'content' | 'packCache'>;

async function readCachedPack({ packCache }: ContentServices): Promise<ContentPack | null> {
  return JSON.parse((await packCache.readPack()) ?? 'null') as ContentPack | null;
}

/** The newer of the cached and the bundled pack. Both were validated before they were stored. */
async function loadLocalPack(services: ContentServices): Promise<ContentPack> {
  const cachedPack = await readCachedPack(services).catch(() => null);
  if (cachedPack && cachedPack.version > manifest.version) return cachedPack;
  // Imported on demand, so that launch does not evaluate the whole course.
  return (await import('@coach/content/pack.json')).default as ContentPack;
}

async function downloadNewerPack({ content, packCache }: ContentServices, currentVersion: number) {
  const pack = contentPackSchema.nullable().parse(await content.downloadPack(currentVersion));
  if (!pack || pack.version <= currentVersion) return null;
  await packCache.writePack(JSON.stringify(pack));
  return pack;
}

/** Emits the local pack, then a newer one from the server if it downloads whole and is valid. */
export function observePack(services: ContentServices): Observable<ContentPack> {
  return defer(() => loadLocalPack(services)).pipe(
    mergeMap((localPack) =>
      defer(() => downloadNewerPack(services, localPack.version)).pipe(
        catchError(() => EMPTY),
        filter((pack) => pack !== null),
        startWith(localPack),
      ),
    ),
  );
}
