import type { AuditAction } from '../audit.ts';
import type { Message, OutgoingMessage, Thread, ThreadSummary } from './chat.ts';
import type { ErrorAnswer } from './common.ts';
import type { OrderSummary } from './orders.ts';
import type { InboxEntry } from './overview.ts';
import type { QuotationSummary } from './quotations.ts';

interface ChangeOf<Type extends string, Row extends { status: string }> {
  subjectType: Type;
  subjectId: string;
  ref: string;
  action: AuditAction;
  /** Null for a new record. */
  from: Row['status'] | null;
  to: Row['status'];
  updatedAt: number;
  /** Admins get the list row too, so that they need not fetch it. Unread counts are personal, so left out. */
  row?: Omit<Row, 'unreadCount'>;
}

export type RecordChange = ChangeOf<'quotation', QuotationSummary> | ChangeOf<'order', OrderSummary>;

/** Tells every admin and the thread's store or unit of a new message, even outside the thread's room. */
export type ThreadActivity = Pick<Thread, 'subjectType' | 'subjectId'> &
  Pick<Message, 'threadId' | 'seq' | 'authorId' | 'authorRole'> & {
    /** Admins get the thread's list row too, without their personal read state. */
    row?: Omit<ThreadSummary, 'lastReadSeq' | 'unreadCount'>;
  };

export type Acknowledgement<Answer> = Answer | { error: ErrorAnswer };

export interface DirectoryChange {
  directory: 'stores' | 'units' | 'staff';
  id: string;
  added: boolean;
}

export interface ServerEvents {
  'status:changed': (change: RecordChange) => void;
  /** Anything but the status changed: a document, a date, an instruction. */
  'record:changed': (change: RecordChange) => void;
  'message:new': (message: Message) => void;
  'thread:activity': (activity: ThreadActivity) => void;
  /** To all of one admin's devices, when their read mark has moved. */
  'thread:read': (thread: Thread) => void;
  /** To admins: the time zone changed, or the keys and admins were confirmed. */
  'company:changed': () => void;
  /** To admins: a store, a unit or an admin was added or edited. */
  'directory:changed': (change: DirectoryChange) => void;
  'notification:new': (entry: InboxEntry) => void;
  /** This admin opened a record, which marked its notifications read. `count` are still unread. */
  'notification:read': (read: { subjectId: string; count: number }) => void;
  /** An admin opened a quotation that was already under review. */
  'quotation:viewed': (view: { subjectId: string; adminId: string }) => void;
}

export interface ClientEvents {
  'thread:join': (
    target: { threadId: string },
    acknowledge: (answer: Acknowledgement<{ threadId: string; lastSeq: number }>) => void,
  ) => void;
  'thread:leave': (
    target: { threadId: string },
    acknowledge: (answer: Acknowledgement<{ threadId: string }>) => void,
  ) => void;
  'message:send': (message: OutgoingMessage, acknowledge: (answer: Acknowledgement<Message>) => void) => void;
}
