import { useIsFocused } from '@react-navigation/native';
import { LIMITS } from '@rqa/domain/limits';
import type { Thread } from '@rqa/domain/schemas/chat';
import { useEffect, useState } from 'react';

import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { useAppActive } from '@/hooks/device/useAppActive';
import { useOnline } from '@/hooks/device/useOnline';
import { postReadMark } from '@/services/api/chat';
import { isSocketConnected } from '@/services/realtime/socket';

import { showReadState } from './chatCache';
import type { Messages } from './messageCache';

/** The first and the last message on screen. */
export interface Sight {
  first: number;
  last: number;
}

export interface Reading {
  /** The first message by someone else that has not been on screen, or null. */
  firstUnseen: number | null;
  /** Up to the count cap. */
  unreadCount: number;
  /** Messages by others that came after the chat was opened, and lie below all that has been on screen. */
  newCount: number;
  markAllRead(): void;
}

/** By thread, the mark to send. */
const wantedMarks = new Map<string, number>();

/** One request at a time for each thread, so that a long scroll costs few. It finishes after the chat is closed. */
async function markRead(threadId: string, seq: number): Promise<void> {
  const sending = wantedMarks.has(threadId);
  wantedMarks.set(threadId, Math.max(seq, wantedMarks.get(threadId) ?? 0));
  if (sending) return;
  for (let sent = 0, next; (next = wantedMarks.get(threadId) ?? 0) > sent; sent = next) {
    // A mark that fails is sent again on reconnecting, or with the next one.
    const thread = await postReadMark(threadId, next).catch(() => null);
    if (!thread) break;
    // The socket's event says the same, and unlike this answer it comes in order with new messages.
    if (!isSocketConnected()) showReadState(thread);
  }
  wantedMarks.delete(threadId);
}

/**
 * Counts a message as read once it has been on screen. The server stores one mark for each thread, so the mark
 * stops before the first message that was skipped.
 */
export function useReading(thread: Thread | undefined, latest: Messages, sight: Sight | null): Reading {
  const adminId = useSignedInAdmin().id;
  const focused = useIsFocused();
  const active = useAppActive();
  const online = useOnline();
  const [seen, setSeen] = useState<ReadonlySet<number>>(new Set());
  const [furthest, setFurthest] = useState(0);

  if (sight && focused && active) {
    const onScreen = Array.from({ length: sight.last - sight.first + 1 }, (_, index) => sight.first + index);
    if (onScreen.some((seq) => !seen.has(seq))) setSeen(new Set([...seen, ...onScreen]));
    if (sight.last > furthest) setFurthest(sight.last);
  }

  const own = new Set(latest.filter(({ authorId }) => authorId === adminId).map(({ seq }) => seq));
  const newest = Math.max(thread?.lastSeq ?? 0, latest.at(-1)?.seq ?? 0);
  // Numbers have no gaps, so this is right even when the device lacks some of the messages.
  const countAfter = (last: number): number => newest - last - [...own].filter((seq) => seq > last).length;

  const [lastAtOpening, setLastAtOpening] = useState<number>();
  if (thread && lastAtOpening === undefined) setLastAtOpening(thread.lastSeq);

  let next = thread ? (thread.firstUnreadSeq ?? thread.lastSeq + 1) : Infinity;
  let mark = 0;
  for (; seen.has(next) || own.has(next); next++) if (!own.has(next)) mark = next;

  const threadId = online && mark > 0 ? thread?.id : undefined;
  useEffect(() => {
    if (threadId) void markRead(threadId, mark);
  }, [threadId, mark]);

  return {
    firstUnseen: next <= newest ? next : null,
    unreadCount: thread ? Math.min(LIMITS.countCap, thread.unreadCount + countAfter(thread.lastSeq)) : 0,
    newCount: countAfter(Math.max(furthest, lastAtOpening ?? newest)),
    markAllRead: () => void (thread && markRead(thread.id, newest)),
  };
}
