import type { Profile } from '@rqa/domain/schemas/auth';
import type { Message } from '@rqa/domain/schemas/chat';
import type { TranscriptEntry } from '@rqa/domain/transcript';

import type { Messages } from '@/hooks/chat/messageCache';
import type { UnreadSpan } from '@/hooks/chat/useThread';
import type { QueuedMessage } from '@/store/outbox';
import { dayHeading } from '@/utils/instants';

/** A stored or a queued message. Its `clientId` is the same before and after sending. */
export interface ChatEntry extends TranscriptEntry, Pick<Message, 'clientId' | 'authorId' | 'attachmentUrl'> {
  refusal?: string | null;
}

export interface Divider {
  divides: 'day' | 'unread';
  key: string;
  label: string;
}

export type ChatRow = ChatEntry | Divider;

export function isDivider(row: ChatRow): row is Divider {
  return 'divides' in row;
}

/** The queued messages that the server has not stored yet. */
export function unsentEntries(queued: QueuedMessage[], stored: Messages, admin: Profile): ChatEntry[] {
  return queued
    .filter(({ clientId }) => !stored.some((message) => message.clientId === clientId))
    .map(({ clientId, body, file, queuedAt, refusal }) => ({
      clientId,
      body,
      refusal,
      seq: null,
      authorId: admin.id,
      authorName: admin.name,
      authorRole: 'admin',
      attachment: file,
      attachmentUrl: file && 'url' in file ? file.url : null,
      createdAt: queuedAt,
    }));
}

export function unreadLabel({ unreadCount }: Pick<UnreadSpan, 'unreadCount'>): string {
  return `${unreadCount > 99 ? '99+' : unreadCount} unread`;
}

const dayOf = ({ createdAt }: Message): string => new Date(createdAt).toDateString();

export function withDividers(messages: Messages, unread: UnreadSpan | undefined): ChatRow[] {
  return messages.flatMap((message, index) => {
    const rows: ChatRow[] = [];
    const previous = messages[index - 1];
    // No divider above the first loaded message: it would move when older ones load, and shift the scroll.
    if (previous ? dayOf(previous) !== dayOf(message) : message.seq === 1) {
      rows.push({ divides: 'day', key: `day-${message.seq}`, label: dayHeading(message.createdAt) });
    }
    if (message.seq === unread?.firstUnreadSeq)
      rows.push({ divides: 'unread', key: 'unread', label: unreadLabel(unread) });
    return [...rows, message];
  });
}
