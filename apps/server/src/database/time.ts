/** Expiry uses the database's clock, on which every server process agrees. */
import { sql, type SQL } from 'drizzle-orm';
import { Duration, type DurationLikeObject } from 'luxon';

export const NOW = sql`now()`;

export function addToNow(duration: DurationLikeObject): SQL {
  return sql`now() + ${Duration.fromObject(duration).toISO()}::interval`;
}

export function subtractFromNow(duration: DurationLikeObject): SQL {
  return sql`now() - ${Duration.fromObject(duration).toISO()}::interval`;
}
