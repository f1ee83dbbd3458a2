import type { Message } from '@rqa/domain/schemas/chat';

import { backoffMs } from '@/config/network';
import { postMessage } from '@/services/api/chat';
import { toFailure, type ApiFailure } from '@/services/api/failure';
import { postFile } from '@/services/api/files';
import { readLocalFile, type LocalFile } from '@/services/storage/storedFiles';
import { oneTabAtATime } from '@/services/storage/otherTabs';
import { createSignal, type Unsubscribe } from '@/utils/signal';
import { askSocket, onServerEvent } from '@/services/realtime/socket';
import { appStore } from '@/store/appStore';
import { messageLeftOutbox, queuedIn, queuedMessageChanged, type QueuedMessage } from '@/store/outbox';
import { uploadEnded, uploadMoved } from '@/store/uploads';

import { deleteIfLocal } from './composerDrafts';
import { showMessage } from './messageCache';

/** A message on which the server itself fails this often, over about half a minute, is marked as failed. */
const MAX_SERVER_ERRORS = 8;
const PASSING_STATUSES = [401, 408, 429, 502, 503, 504];
const PASSING_CODES = ['disabled', 'disk_full'];

const pause = (milliseconds: number): Promise<void> =>
  new Promise((resume) => setTimeout(resume, milliseconds));

export const messageRefused = createSignal<QueuedMessage>();

export function removeFromOutbox(clientId: string): void {
  const queued = appStore.getState().outbox[clientId];
  if (!queued) return;
  appStore.dispatch(messageLeftOutbox(clientId));
  deleteIfLocal(queued.file);
}

function markSent(stored: Message): void {
  showMessage(stored);
  removeFromOutbox(stored.clientId);
}

const isQueued = (clientId: string): boolean => clientId in appStore.getState().outbox;

/** It stops when the message is withdrawn, or its author signs out. */
async function upload(clientId: string, file: LocalFile): Promise<string | null> {
  const content = await readLocalFile(file);
  if (!content) throw new Error(`${file.name} is no longer on this device. Attach it again.`);
  if (!isQueued(clientId)) return null;
  const withdrawal = new AbortController();
  const stopWatching = appStore.subscribe(() => isQueued(clientId) || withdrawal.abort());
  const report = (percent: number): void => void appStore.dispatch(uploadMoved({ clientId, percent }));
  report(0);
  const { url } = await postFile(content, report, withdrawal.signal).finally(() => {
    stopWatching();
    appStore.dispatch(uploadEnded(clientId));
  });
  appStore.dispatch(queuedMessageChanged({ clientId, attachmentUrl: url }));
  return url;
}

/** Each step checks first, so that nothing goes out once withdrawn, or in the name of the next admin to sign in. */
async function deliver(queued: QueuedMessage, session: AbortSignal): Promise<void> {
  const { threadId, clientId, body, file } = queued;
  const isWanted = (): boolean => !session.aborted && isQueued(clientId);
  const attachmentUrl = queued.attachmentUrl ?? (file && 'id' in file ? await upload(clientId, file) : null);
  if (!isWanted()) return;
  appStore.dispatch(queuedMessageChanged({ clientId, untried: false }));
  const outgoing = { threadId, clientId, body, attachmentUrl };
  const answer = await askSocket('message:send', outgoing);
  if (session.aborted) return;
  if (answer && !('error' in answer)) markSent(answer);
  // Anything but a stored message is sent again over HTTP, which renews an expired token. Repeating is safe.
  else if (isWanted()) markSent(await postMessage(outgoing));
}

/** `wait` retries without limit, `retry` up to `MAX_SERVER_ERRORS` times, and `refused` not at all. */
function classify({ kind, status, code }: ApiFailure): 'wait' | 'retry' | 'refused' {
  if (kind === 'offline' || PASSING_STATUSES.includes(status ?? 0) || PASSING_CODES.includes(code))
    return 'wait';
  return kind === 'fault' && status !== null ? 'retry' : 'refused';
}

function nextToSend(threadId: string): QueuedMessage | undefined {
  const { outbox, connectivity } = appStore.getState();
  return connectivity.online ? queuedIn(outbox, threadId).find(({ refusal }) => refusal === null) : undefined;
}

/** Sends one thread's messages in order, until none is left or the server is out of reach. */
async function drain(threadId: string, session: AbortSignal, attempts: Map<string, number>): Promise<void> {
  let serverErrors = 0;
  for (let queued; !session.aborted && (queued = nextToSend(threadId));) {
    const { clientId, file } = queued;
    const failure = await deliver(queued, session).then(() => null, toFailure);
    const verdict = failure && !session.aborted && isQueued(clientId) ? classify(failure) : null;
    if (verdict === 'wait' || (verdict === 'retry' && ++serverErrors < MAX_SERVER_ERRORS)) {
      const attempt = attempts.get(clientId) ?? 0;
      attempts.set(clientId, attempt + 1);
      // Text goes as soon as the server is back. An upload may fail while the server answers, so it always pauses.
      if (file || nextToSend(threadId)) await pause(backoffMs(attempt));
      continue;
    }
    serverErrors = 0;
    attempts.delete(clientId);
    if (!failure || !verdict) continue;
    const refusal = Object.values(failure.fields)[0] ?? failure.message;
    appStore.dispatch(queuedMessageChanged({ clientId, refusal }));
    messageRefused.send({ ...queued, refusal });
  }
}

/** Works through the outbox, whatever is on screen. Threads go side by side, so an upload delays only its own. */
export function startSending(): Unsubscribe {
  const session = new AbortController();
  const draining = new Set<string>();
  // By clientId. An outage does not reset them, since a cut upload looks like one.
  const attempts = new Map<string, number>();

  const sendWaiting = (): void => {
    for (const { threadId } of Object.values(appStore.getState().outbox)) {
      if (session.signal.aborted || draining.has(threadId) || !nextToSend(threadId)) continue;
      draining.add(threadId);
      void oneTabAtATime(`outbox/${threadId}`, () => drain(threadId, session.signal, attempts)).finally(
        () => {
          draining.delete(threadId);
          sendWaiting();
        },
      );
    }
  };

  const stops = [appStore.subscribe(sendWaiting), onServerEvent('message:new', markSent)];
  sendWaiting();
  return () => {
    session.abort();
    stops.forEach((stop) => stop());
  };
}
