import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { newId } from '@/utils/ids';
import type { LocalFile } from '@/services/storage/storedFiles';
import { showToast } from '@/services/device/toasts';
import { appStore } from '@/store/appStore';
import { messageQueued, queuedIn, queuedMessageChanged, type QueuedMessage } from '@/store/outbox';

import { startSending, messageRefused } from './outboxSender';
import { useAppSelector } from '@/hooks/device/useAppStore';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

export function queueMessage(threadId: string, body: string, file: LocalFile | null): void {
  appStore.dispatch(messageQueued({ clientId: newId(), threadId, body, file, queuedAt: Date.now() }));
}

export function retryMessage(clientId: string): void {
  appStore.dispatch(queuedMessageChanged({ clientId, refusal: null }));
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

/** Runs the outbox for as long as the sign-in lasts. A refusal shows a toast, since its chat may be closed. */
export function useOutboxSender(): void {
  const adminId = useSignedInAdmin().id;
  const navigation = useNavigation();
  useEffect(startSending, [adminId]);
  useEffect(
    () =>
      messageRefused.listen(({ threadId }) =>
        showToast('error', 'A message was not sent', {
          detail: 'It is kept in its chat, with the reason.',
          onPress: () => navigation.navigate('Chat', { id: threadId }),
        }),
      ),
    [navigation],
  );
}
