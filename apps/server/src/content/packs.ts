import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { contentPackSchema } from '@coach/core/content';
import { desc, gt, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../database/connection';
import { contentPacks } from '../database/schema';
import { computeSha256 } from '../secrets';

/** Returns the newest pack, if its version is above `afterVersion`. */
export async function findNewestPack(database: Queryable, afterVersion = 0) {
  const [pack] = await database
    .select()
    .from(contentPacks)
    .where(gt(contentPacks.version, afterVersion))
    .orderBy(desc(contentPacks.version))
    .limit(1);
  return pack;
}

/** Validates and stores a pack, and returns its version. Publishing it again changes nothing. */
export async function publishPack(database: Queryable, input: unknown): Promise<number> {
  const { data: pack, error } = contentPackSchema.safeParse(input);
  if (error) throw new Error(`Invalid content pack:\n${z.prettifyError(error)}`);

  const { version } = pack;
  const json = JSON.stringify(pack);
  const sha256 = computeSha256(json);
  const publishedPack = await findNewestPack(database);
  if (publishedPack?.sha256 === sha256) return version;
  if (publishedPack && publishedPack.version >= version) {
    throw new Error(
      `Pack version ${version} must be greater than the published version ${publishedPack.version}`,
    );
  }

  const gzippedJson = await promisify(gzip)(json, { level: constants.Z_BEST_COMPRESSION });
  await database.insert(contentPacks).values({ version, sha256, gzippedJson });
  await database.delete(contentPacks).where(lt(contentPacks.version, version));
  return version;
}
