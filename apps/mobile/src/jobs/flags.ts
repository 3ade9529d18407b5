import { flagRequestSchema } from '@coach/core/api';
import type { Flag } from '@coach/core/flags';
import { concatMap, filter, merge, type Subscription } from 'rxjs';
import type { Services } from '../services/context';
import type { Database } from '../store/database';
import { flags } from '../store/flags';
import { observeGroup } from './observe-group';

/** Sends waiting flags. One that fails stays waiting until the next trigger. */
export function startFlagSender(services: Services, database: Database): Subscription {
  async function sendFlag(flag: Flag) {
    await services.flags.sendFlag(flagRequestSchema.parse(flag));
    await flags.updateRecord(database, flag.id, (current) => ({ ...current, status: 'sent' }));
  }

  async function sendWaitingFlags() {
    const waitingFlags = await flags.findNewest(database, { group: 'waiting' }).catch(() => []);
    await Promise.allSettled(waitingFlags.map(sendFlag));
  }

  return merge(
    observeGroup(flags, database, 'waiting'),
    services.auth.session$.pipe(filter(Boolean)),
    services.connectivity.isOnline$.pipe(filter(Boolean)),
    services.connectivity.foreground$,
  )
    .pipe(concatMap(sendWaitingFlags))
    .subscribe();
}
