import type { Settlement } from '@rqa/domain/schemas/idempotency';

import { REQUEST_TIMEOUT_MS } from '@/config/network';
import { queryClient } from '@/config/queryClient';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { showSavedRecord } from '@/hooks/cache/recordCache';
import { offlineFailure, toFailure, type ApiFailure } from '@/services/api/failure';
import { settleKey } from '@/services/api/idempotency';
import { fetchOrder } from '@/services/api/orders';
import { fetchQuotation } from '@/services/api/quotations';
import { isServerReachable, onReachabilityChange } from '@/services/realtime/connectivity';
import { onServerEvent } from '@/services/realtime/socket';
import { appStore } from '@/store/appStore';
import {
  isUnsettled,
  writeChanged,
  writeStarted,
  type PendingWrite,
  type WriteSubject,
} from '@/store/pendingWrites';
import { changesWritten } from '@/store/persistence';
import type { Unsubscribe } from '@/utils/signal';

import { finishWrite } from './writeOutcome';

// A write is sent once. With no clear reply the app never resends it: it asks the server to settle the key.

/** After this long with no reply the write shows as not confirmed, though the reply is still awaited. */
const SLOW_REPLY_MS = 5_000;
const RETRY_MS = 3_000;
const DISK_FULL = 507;
const UNKNOWN: Settlement = { outcome: 'unknown', recordId: null };

/** The keys whose request, or whose settling, is under way in this copy of the app. */
const underWay = new Set<string>();
/** The keys sent from this copy of the app or left by the last run. Any other is another tab's. */
const ownKeys = new Set<string>();

/** A fault may come after the commit, so it proves nothing. A full disk does. */
const provesUnsaved = ({ kind, status }: ApiFailure): boolean =>
  kind === 'conflict' || kind === 'refused' || status === DISK_FULL;

/** Rejects as offline once waiting is pointless: the link is down, or the record has changed with no reply. */
function awaitReply<Answer>({ key, subject }: PendingWrite, request: Promise<Answer>): Promise<Answer> {
  const stops: Unsubscribe[] = [];
  return new Promise<Answer>((resolve, reject) => {
    let changed = false;
    const timer = setTimeout(() => {
      appStore.dispatch(writeChanged({ key, state: 'unconfirmed' }));
      if (changed) reject(offlineFailure());
    }, SLOW_REPLY_MS);
    stops.push(
      () => clearTimeout(timer),
      onReachabilityChange((reachable) => reachable || reject(offlineFailure())),
      onServerEvent('status:changed', ({ subjectId, action }) => {
        changed ||= subjectId === subject.id && action !== 'quotation.open';
      }),
    );
    request.then(resolve, reject);
  }).finally(() => stops.forEach((stop) => stop()));
}

/** Resolves once the reply, or the lack of one, has been dealt with. `onAnswer` updates the cache. */
export async function sendWrite<Answer extends { id: string }>(
  write: PendingWrite,
  send: (key: string) => Promise<Answer>,
  onAnswer: (answer: Answer) => void,
): Promise<void> {
  const { key } = write;
  ownKeys.add(key);
  underWay.add(key);
  appStore.dispatch(writeStarted(write));
  // On disk first, so that an app killed from here on still knows to ask.
  await changesWritten();
  if (!isServerReachable()) {
    underWay.delete(key);
    return finishWrite(key, { kind: 'notSent' });
  }
  const reply = await awaitReply(write, send(key)).then(
    (answer) => ({ answer }),
    (error: unknown) => ({ failure: toFailure(error) }),
  );
  underWay.delete(key);

  if ('answer' in reply) {
    onAnswer(reply.answer);
    finishWrite(key, { kind: 'saved', recordId: reply.answer.id });
  } else if (reply.failure.code === 'settled') {
    // A tab that was opened meanwhile has cancelled the key.
    finishWrite(key, { kind: 'notSent' });
  } else if (provesUnsaved(reply.failure)) {
    finishWrite(key, { kind: 'refused', failure: reply.failure });
  } else {
    const cause = reply.failure.kind === 'fault' ? reply.failure.message : undefined;
    appStore.dispatch(writeChanged({ key, state: 'unconfirmed', cause }));
    void settle(key);
  }
}

async function reloadSubject({ type, id }: WriteSubject): Promise<void> {
  if (type === 'quotation') showSavedRecord(type, await fetchQuotation(id));
  else if (type === 'order') showSavedRecord(type, await fetchOrder(id));
  else await queryClient.invalidateQueries({ queryKey: cacheKeys[type].all }, { throwOnError: true });
}

/** Turns a refusal that asking again would not change, such as a 404, into `fallback`. */
const unlessFinal =
  <Fallback>(fallback: Fallback) =>
  (error: unknown): Fallback => {
    const { kind, status } = toFailure(error);
    if (kind !== 'refused' || status === 401 || status === 429) throw error;
    return fallback;
  };

/** Asks once. If that fails, the write stays unconfirmed for the next round. */
async function settle(key: string): Promise<void> {
  const write = appStore.getState().pendingWrites[key];
  if (!write || underWay.has(key)) return;
  underWay.add(key);
  try {
    const ageMs = Date.now() - write.sentAt;
    // If the clock was set back, the age is not known, and only "done" can be trusted.
    const { outcome, recordId } = write.unsettleable
      ? UNKNOWN
      : await settleKey({ key, ageMs: ageMs < 0 ? Number.MAX_SAFE_INTEGER : ageMs }).catch(
          unlessFinal(UNKNOWN),
        );
    if (outcome === 'never') return finishWrite(key, { kind: 'notSent', cause: write.cause });
    // The notice stays until the screen can show what came of the write.
    await reloadSubject(write.subject).catch(unlessFinal(undefined));
    finishWrite(key, outcome === 'done' ? { kind: 'saved', recordId: recordId ?? '' } : { kind: 'unknown' });
  } catch {
    // The request has already reported the outage.
  } finally {
    underWay.delete(key);
  }
}

/** Settles the signed-in admin's unconfirmed writes: now, whenever the link returns, and at intervals. */
export function startSettling(): Unsubscribe {
  for (const key of Object.keys(appStore.getState().pendingWrites)) ownKeys.add(key);
  const settleAll = (): void => {
    for (const write of Object.values(appStore.getState().pendingWrites)) {
      const { key, state, sentAt } = write;
      if (!isUnsettled(write) || underWay.has(key)) continue;
      // Its own tab may still be waiting for a slow reply, and settling would cancel the write.
      if (!ownKeys.has(key) && Date.now() - sentAt < REQUEST_TIMEOUT_MS) continue;
      if (state === 'sending') appStore.dispatch(writeChanged({ key, state: 'unconfirmed' }));
      if (isServerReachable()) void settle(key);
    }
  };
  settleAll();
  const timer = setInterval(settleAll, RETRY_MS);
  const stopWatching = onReachabilityChange(settleAll);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
