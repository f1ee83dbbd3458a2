import type { Message } from '@rqa/domain/schemas/chat';

import { backoffMs } from '@/config/network';
import { postMessage } from '@/services/api/chat';
import { toFailure, type ApiFailure } from '@/services/api/failure';
import { postFile } from '@/services/api/files';
import { deleteLocalFile, readLocalFile, type LocalFile } from '@/services/storage/storedFiles';
import { oneTabAtATime } from '@/services/storage/otherTabs';
import { createSignal, type Unsubscribe } from '@/utils/signal';
import { askSocket, onServerEvent } from '@/services/realtime/socket';
import { appStore } from '@/store/appStore';
import { messageLeftOutbox, queuedIn, queuedMessageChanged, type QueuedMessage } from '@/store/outbox';
import { uploadEnded, uploadMoved } from '@/store/uploads';

import { showMessage } from './messageCache';

/** After this many server errors or cut uploads a message is marked as failed, so that the rest can go. */
const MAX_ATTEMPTS = 5;
const UNAUTHORIZED = 401;
const TOO_MANY_REQUESTS = 429;

const pause = (milliseconds: number): Promise<void> =>
  new Promise((resume) => setTimeout(resume, milliseconds));

export const messageRefused = createSignal<QueuedMessage>();

export function removeFromOutbox(clientId: string): void {
  const queued = appStore.getState().outbox[clientId];
  if (!queued) return;
  appStore.dispatch(messageLeftOutbox(clientId));
  // A file that cannot be deleted only takes up room.
  if (queued.file) deleteLocalFile(queued.file.id).catch(() => undefined);
}

function markSent(stored: Message): void {
  showMessage(stored);
  removeFromOutbox(stored.clientId);
}

async function upload(clientId: string, file: LocalFile, session: AbortSignal): Promise<string | null> {
  const content = await readLocalFile(file);
  if (!content) throw new Error(`${file.name} is no longer on this device. Attach it again.`);
  if (session.aborted) return null;
  const report = (percent: number): void => void appStore.dispatch(uploadMoved({ clientId, percent }));
  report(0);
  const { url } = await postFile(content, report).finally(() => appStore.dispatch(uploadEnded(clientId)));
  appStore.dispatch(queuedMessageChanged({ clientId, attachmentUrl: url }));
  return url;
}

/** Each step first checks the session, so that nothing goes out in the name of the next admin to sign in. */
async function deliver(queued: QueuedMessage, session: AbortSignal): Promise<void> {
  const { threadId, clientId, body, file } = queued;
  const attachmentUrl = queued.attachmentUrl ?? (file && (await upload(clientId, file, session)));
  if (session.aborted) return;
  const outgoing = { threadId, clientId, body, attachmentUrl };
  const answer = await askSocket('message:send', outgoing);
  if (session.aborted) return;
  // Anything but a stored message is sent again over HTTP, which renews an expired token. Repeating is safe.
  markSent(answer && !('error' in answer) ? answer : await postMessage(outgoing));
}

/** `wait` retries without limit, `retry` up to `MAX_ATTEMPTS` times, and `refused` not at all. */
function classify({ kind, status, code }: ApiFailure, uploading: boolean): 'wait' | 'retry' | 'refused' {
  if (kind === 'offline' || code === 'disk_full') return uploading ? 'retry' : 'wait';
  if (
    status === UNAUTHORIZED ||
    status === TOO_MANY_REQUESTS ||
    code === 'disabled' ||
    code === 'unavailable'
  )
    return 'wait';
  return kind === 'fault' && status !== null ? 'retry' : 'refused';
}

function nextToSend(threadId: string): QueuedMessage | undefined {
  const { outbox, connectivity } = appStore.getState();
  return connectivity.online ? queuedIn(outbox, threadId).find(({ refusal }) => refusal === null) : undefined;
}

/** Sends one thread's messages in order, until none is left or the server is out of reach. */
async function drain(
  threadId: string,
  session: AbortSignal,
  failedAttempts: Map<string, number>,
): Promise<void> {
  let attempts = 0;
  for (let queued; !session.aborted && (queued = nextToSend(threadId));) {
    const { clientId, file } = queued;
    const failure = await deliver(queued, session).then(() => null, toFailure);
    const uploading = Boolean(file) && !appStore.getState().outbox[clientId]?.attachmentUrl;
    const verdict = failure && classify(failure, uploading);
    const failed = (failedAttempts.get(clientId) ?? 0) + 1;
    if (verdict === 'retry' && failed < MAX_ATTEMPTS) {
      failedAttempts.set(clientId, failed);
      await pause(backoffMs(failed - 1));
      continue;
    }
    if (verdict === 'wait') {
      if (nextToSend(threadId)) await pause(backoffMs(attempts++));
      continue;
    }
    attempts = 0;
    failedAttempts.delete(clientId);
    if (!failure || session.aborted) continue;
    const cause = Object.values(failure.fields)[0] ?? failure.message;
    const refusal = failure.kind === 'offline' ? 'The upload keeps breaking off.' : cause;
    appStore.dispatch(queuedMessageChanged({ clientId, refusal }));
    messageRefused.send({ ...queued, refusal });
  }
}

/** Works through the outbox, whatever is on screen. Threads go side by side, so an upload delays only its own. */
export function startSending(): Unsubscribe {
  const session = new AbortController();
  const draining = new Set<string>();
  // By clientId. An outage does not reset them, since a cut upload looks like one.
  const failedAttempts = new Map<string, number>();

  const sendWaiting = (): void => {
    for (const { threadId } of Object.values(appStore.getState().outbox)) {
      if (session.signal.aborted || draining.has(threadId) || !nextToSend(threadId)) continue;
      draining.add(threadId);
      void oneTabAtATime(`outbox/${threadId}`, () => drain(threadId, session.signal, failedAttempts)).finally(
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
