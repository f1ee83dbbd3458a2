import type { PartnerThread, Thread } from '@rqa/domain/schemas/chat';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { queryClient } from '@/config/queryClient';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { useServerEvent } from '@/hooks/cache/useServerEvent';
import { useAppActive } from '@/hooks/device/useAppActive';
import { useAppSelector } from '@/hooks/device/useAppStore';
import { raiseAlertIfAllowed } from '@/services/realtime/pushGateway';
import { onSocketConnect } from '@/services/realtime/socket';
import type { QueuedMessage } from '@/store/outbox';

import { messageRefused } from './outboxSender';
import { chatMissedInOutage } from './useChats';
import { useIsChatOpen } from './useOpenChat';

const SHOWN_MS = 6_000;

export interface ChatBanner {
  kind: 'arrived' | 'failed';
  threadId: string;
  title: string;
  text: string;
}

export const chatName = ({ partyName, ref }: Pick<Thread, 'partyName' | 'ref'>): string =>
  `${partyName} · ${ref}`;

/** Tells of a new or a failed message in any chat but the one on screen: by a banner, and a new one by a device alert. */
export function useChatAlerts(): { banner: ChatBanner | null; dismiss(): void } {
  const adminId = useSignedInAdmin().id;
  const navigation = useNavigation();
  const active = useAppActive();
  const silenced = useAppSelector((state) => state.silenced.message);
  const isChatOpen = useIsChatOpen();
  const [banner, setBanner] = useState<ChatBanner | null>(null);

  const lastTold = useRef<string>(null);

  const tell = (thread: PartnerThread): void => {
    const { id: threadId, lastSeq, lastMessage } = thread;
    const id = `${threadId}/${lastSeq}`;
    // Around a reconnect, both the event and the catch-up can bring the same message.
    if (!lastMessage || lastTold.current === id) return;
    lastTold.current = id;
    const [title, text] = [chatName(thread), `${lastMessage.authorName}: ${lastMessage.preview}`];
    const open = isChatOpen(threadId);
    if (!open) setBanner({ kind: 'arrived', threadId, title, text });
    if (!silenced && !(open && active)) raiseAlertIfAllowed({ id, adminId, threadId, title, text });
  };
  useServerEvent('thread:activity', ({ authorId, row }) => authorId !== adminId && row && tell(row));

  const tellMissed = useEffectEvent(async () => {
    const thread = await chatMissedInOutage();
    if (thread) tell(thread);
  });
  // If the link fails again, the badge still catches up.
  useEffect(() => onSocketConnect(() => void tellMissed().catch(() => undefined)), []);

  const onRefused = useEffectEvent(({ threadId, body }: QueuedMessage) => {
    const thread = queryClient.getQueryData<Thread>(cacheKeys.threads.detail(threadId));
    const title = thread ? `Not sent to ${chatName(thread)}` : 'A message was not sent';
    if (!isChatOpen(threadId)) setBanner({ kind: 'failed', threadId, title, text: body });
  });
  useEffect(() => messageRefused.listen((queued) => onRefused(queued)), []);

  const onNavigated = useEffectEvent(() => banner && isChatOpen(banner.threadId) && setBanner(null));
  useEffect(() => {
    // Its time runs only while the app is in front.
    if (!banner || !active) return;
    const timer = setTimeout(() => setBanner(null), SHOWN_MS);
    const stopListening = navigation.addListener('state', () => onNavigated());
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [banner, active, navigation]);

  return { banner, dismiss: () => setBanner(null) };
}
