import type { Message } from '@rqa/domain/schemas/chat';

import { backoffMs } from '@/config/network';
import { postMessage } from '@/services/api/chat';
import { toFailure, type ApiFailure } from '@/services/api/failure';
import { postFile } from '@/services/api/files';
import { dropFile, keptContent, type KeptFile } from '@/services/keptFiles';
import { oneTabAtATime } from '@/services/otherTabs';
import { createSignal, type Unsubscribe } from '@/services/signal';
import { askSocket, onServerEvent } from '@/services/socket';
import { appStore } from '@/store/appStore';
import { messageLeftOutbox, queuedIn, queuedMessageChanged, type QueuedMessage } from '@/store/outbox';
import { uploadEnded, uploadMoved } from '@/store/uploads';

import { showMessage } from './messageCache';

/** After this many server errors in a row a message is set aside, so that it cannot hold up the rest. */
const SERVER_ERRORS_BORNE = 5;
const LOST_SIGN_IN = 401;
const TOO_FAST = 429;

export const messageRefused = createSignal<QueuedMessage>();

export function removeFromOutbox(clientId: string): void {
  const queued = appStore.getState().outbox[clientId];
  if (!queued) return;
  appStore.dispatch(messageLeftOutbox(clientId));
  // A file that cannot be deleted only takes up room.
  if (queued.file) dropFile(queued.file.id).catch(() => undefined);
}

function settle(stored: Message): void {
  showMessage(stored);
  removeFromOutbox(stored.clientId);
}

async function upload(clientId: string, file: KeptFile, session: AbortSignal): Promise<string | null> {
  const content = await keptContent(file);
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
  // Anything but a stored message is settled over HTTP, which renews an expired token. Repeating is safe.
  settle(answer && !('error' in answer) ? answer : await postMessage(outgoing));
}

function mayPass({ kind, status, code }: ApiFailure, serverErrors: number): boolean {
  if (kind === 'fault') return status !== null && serverErrors < SERVER_ERRORS_BORNE;
  return kind === 'offline' || status === LOST_SIGN_IN || status === TOO_FAST || code === 'disabled';
}

function nextToSend(threadId: string): QueuedMessage | undefined {
  const { outbox, connectivity } = appStore.getState();
  return connectivity.online ? queuedIn(outbox, threadId).find(({ refusal }) => refusal === null) : undefined;
}

/** Sends one thread's messages in order, until none is left or the server is out of reach. */
async function drain(threadId: string, session: AbortSignal): Promise<void> {
  let attempts = 0;
  let serverErrors = 0;
  for (let queued; !session.aborted && (queued = nextToSend(threadId));) {
    const failure = await deliver(queued, session).then(() => null, toFailure);
    if (failure?.kind === 'fault') serverErrors += 1;
    if (failure && mayPass(failure, serverErrors)) {
      if (nextToSend(threadId)) await new Promise((resume) => setTimeout(resume, backoffMs(attempts++)));
      continue;
    }
    attempts = serverErrors = 0;
    if (!failure || session.aborted) continue;
    const refusal = Object.values(failure.fields)[0] ?? failure.message;
    appStore.dispatch(queuedMessageChanged({ clientId: queued.clientId, refusal }));
    messageRefused.send({ ...queued, refusal });
  }
}

/** Works through the outbox, whatever is on screen. Threads go side by side, so an upload delays only its own. */
export function keepSending(): Unsubscribe {
  const session = new AbortController();
  const draining = new Set<string>();

  const sendWaiting = (): void => {
    for (const { threadId } of Object.values(appStore.getState().outbox)) {
      if (session.signal.aborted || draining.has(threadId) || !nextToSend(threadId)) continue;
      draining.add(threadId);
      void oneTabAtATime(`outbox/${threadId}`, () => drain(threadId, session.signal)).finally(() => {
        draining.delete(threadId);
        sendWaiting();
      });
    }
  };

  const stops = [appStore.subscribe(sendWaiting), onServerEvent('message:new', settle)];
  sendWaiting();
  return () => {
    session.abort();
    stops.forEach((stop) => stop());
  };
}
