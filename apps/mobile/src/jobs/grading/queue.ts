import type { Moment } from '@coach/core/calendar';
import type { UngradedReason, WaitingReason } from '@coach/core/tasting';
import { combineLatest, interval, merge, Subscription } from 'rxjs';
import { getNow } from '../../services/clock';
import type { DeviceServices } from '../../services/context';
import type { Database } from '../../store/database';
import type { Repository } from '../../store/repository';
import { observeGroup } from '../observe-group';
import { callGradingService, type GradingServices, type ServiceCall } from './call-service';
import { classifyFailure, type GradingFailure } from './failure';

export const RESEND_INTERVAL_MS = 20_000;
const MAX_CONCURRENT_REQUESTS = 3;

interface QueueItem {
  id: string;
  userId: string;
  updatedAt: string;
  status: string;
  waitingReason?: WaitingReason;
}

/** One kind of item that waits for the grading service. Its repository groups it by status. */
export interface QueueDefinition<Item extends QueueItem, Reply> {
  repository: Pick<Repository<Item>, 'observeNewest' | 'updateRecord'>;
  createCall: (item: Item) => ServiceCall<Reply>;
  applyReply: (item: Item, reply: Reply, now: Moment) => Item;
  markUngraded: (item: Item, reason: UngradedReason, now: Moment) => Item;
  /** Shown when an item that had to wait has been marked. */
  markedMessage: string;
}

export type QueueServices = GradingServices & Pick<DeviceServices, 'connectivity'>;

/** An edit or a Retry changes `updatedAt`, and so makes a new request. */
function getRequestKey(item: QueueItem): string {
  return `${item.id} ${item.updatedAt}`;
}

/**
 * Sends every item whose status is `waiting`: when it is written, at launch, on reconnection,
 * after a sign-in, on return to the foreground and at an interval.
 */
export function startQueue<Item extends QueueItem, Reply>(
  { repository, createCall, applyReply, markUngraded, markedMessage }: QueueDefinition<Item, Reply>,
  services: QueueServices,
  database: Database,
  notifyStudent: (message: string) => void,
): Subscription {
  const subscription = new Subscription();
  const inFlightKeys = new Set<string>();
  /** The requests that are not sent again until the next resend trigger. */
  const attemptedKeys = new Set<string>();
  const attemptCountsById = new Map<string, number>();
  /** Kept for the next trigger, so that a full disk does not have an item marked again. */
  const unstoredReplies = new Map<string, Reply>();
  let waitingItems: Item[] = [];
  let isOnline = false;

  /** Resolves to false, dropping the outcome, if the item was edited or deleted since it was read. */
  async function storeOutcome(item: Item, getNext: (current: Item) => Item) {
    try {
      return await repository.updateRecord(database, item.id, (current) =>
        current.status === 'waiting' && getRequestKey(current) === getRequestKey(item)
          ? getNext(current)
          : current,
      );
    } catch (error) {
      // The item is still waiting, so the next resend trigger tries it again.
      if (!subscription.closed) console.warn(`could not store the outcome of ${item.id}`, error);
      return false;
    }
  }

  function storeFailure(item: Item, failure: GradingFailure) {
    return storeOutcome(item, (current) => {
      if (failure.status === 'ungraded') return markUngraded(current, failure.reason, getNow());
      if (current.waitingReason === failure.reason) return current;
      return { ...current, waitingReason: failure.reason };
    });
  }

  function countAttempts({ id }: Item): number {
    return attemptCountsById.get(id) ?? 0;
  }

  async function sendItem(item: Item) {
    const key = getRequestKey(item);
    inFlightKeys.add(key);
    attemptedKeys.add(key);
    attemptCountsById.set(item.id, countAttempts(item) + 1);
    try {
      const reply =
        unstoredReplies.get(key) ??
        (await callGradingService(services, item.userId, createCall(item)));
      const isStored = await storeOutcome(item, (current) => applyReply(current, reply, getNow()));
      if (isStored) unstoredReplies.delete(key);
      else unstoredReplies.set(key, reply);
      if (isStored && item.waitingReason) notifyStudent(markedMessage);
    } catch (error) {
      await storeFailure(item, classifyFailure(error));
    }
    inFlightKeys.delete(key);
    processItems();
  }

  function canSend(item: Item): boolean {
    const key = getRequestKey(item);
    const hasCapacity = inFlightKeys.size < MAX_CONCURRENT_REQUESTS;
    return hasCapacity && !inFlightKeys.has(key) && !attemptedKeys.has(key);
  }

  function processItems() {
    if (subscription.closed) return;
    const user = services.auth.getSession()?.user;
    // The least tried go first, so that items that always fail cannot take every slot.
    const items = waitingItems
      .filter(({ userId }) => userId === user?.id)
      .sort((a, b) => countAttempts(a) - countAttempts(b));
    for (const item of items) {
      if (!user?.aiConsent) void storeFailure(item, { status: 'ungraded', reason: 'noConsent' });
      else if (!isOnline) void storeFailure(item, { status: 'waiting', reason: 'connection' });
      else if (canSend(item)) void sendItem(item);
    }
  }

  const { isOnline$, foreground$ } = services.connectivity;
  const waitingItems$ = observeGroup(repository, database, 'waiting');
  subscription.add(
    combineLatest([waitingItems$, isOnline$]).subscribe(([items, isNowOnline]) => {
      if (isNowOnline !== isOnline) attemptedKeys.clear();
      waitingItems = items;
      isOnline = isNowOnline;
      processItems();
    }),
  );
  subscription.add(
    merge(services.auth.session$, foreground$, interval(RESEND_INTERVAL_MS)).subscribe(() => {
      attemptedKeys.clear();
      processItems();
    }),
  );
  return subscription;
}
