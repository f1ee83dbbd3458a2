import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { newId } from '@/utils/ids';
import { showToast } from '@/services/device/toasts';
import { appStore } from '@/store/appStore';
import {
  messageLeftOutbox,
  messageQueued,
  queuedIn,
  queuedMessageChanged,
  type OutgoingFile,
  type QueuedMessage,
} from '@/store/outbox';

import { addToComposer } from './composerDrafts';
import { startSending } from './outboxSender';
import { useAppSelector } from '@/hooks/device/useAppStore';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

export function queueMessage(threadId: string, body: string, file: OutgoingFile | null): void {
  appStore.dispatch(messageQueued({ clientId: newId(), threadId, body, file, queuedAt: Date.now() }));
}

export function retryMessage(clientId: string): void {
  appStore.dispatch(queuedMessageChanged({ clientId, refusal: null }));
}

/** Stops sending the message, and puts it back into the composer. */
export function withdrawMessage(clientId: string): void {
  const queued = appStore.getState().outbox[clientId];
  if (!queued) return;
  appStore.dispatch(messageLeftOutbox(clientId));
  addToComposer(queued.threadId, queued.body, queued.file);
  if (queued.untried) showToast('success', 'Withdrawn', { detail: 'It is back in the message box.' });
  else
    showToast('info', 'It will not be sent again', {
      detail: 'It may have arrived already. If so, it will show in the chat.',
    });
}

/** The chats that hold a message which failed, until it is retried or discarded. */
export function useFailedThreadIds(): string[] {
  return useAppSelector(
    ({ outbox }) => [
      ...new Set(
        Object.values(outbox).flatMap(({ threadId, refusal }) => (refusal === null ? [] : threadId)),
      ),
    ],
    shallowEqual,
  );
}

export function useQueuedMessages(threadId: string): QueuedMessage[] {
  return useAppSelector(({ outbox }) => queuedIn(outbox, threadId), shallowEqual);
}

export function useUnsentCount(): number {
  return useAppSelector(({ outbox }) => Object.keys(outbox).length);
}

export function useUploadPercent(clientId: string): number | undefined {
  return useAppSelector(({ uploads }) => uploads[clientId]);
}

/** Runs the outbox for as long as the sign-in lasts. */
export function useOutboxSender(): void {
  const adminId = useSignedInAdmin().id;
  useEffect(startSending, [adminId]);
}
