import { auditSentence } from './audit-sentence.ts';
import { AUTHOR_ROLE_LABELS } from './roles.ts';
import type { AuditEvent } from './schemas/audit.ts';
import type { Message } from './schemas/chat.ts';
import type { OrderDetail } from './schemas/orders.ts';
import type { QuotationDetail, QuoteRevision } from './schemas/quotations.ts';

/** Everything stored about one deal. The quotation is whole, not in its short form. */
export interface WholeDeal {
  quotation: QuotationDetail;
  order: OrderDetail | null;
  /** Each chat's messages, oldest first. */
  chats: { name: string; messages: Message[] }[];
}

export interface RecordEntry {
  at: number;
  title: string;
  /** The record or chat that it belongs to, and its author's role. */
  context: string;
  text: string | null;
  /** The revision that this event made. */
  revision?: QuoteRevision | undefined;
}

function eventEntries(
  events: readonly AuditEvent[],
  revisions: readonly QuoteRevision[] = [],
): RecordEntry[] {
  // Each event names the revision in force, so the first to name one is the event that made it.
  const unshown = new Map(revisions.map((revision) => [revision.number, revision]));
  return events.map((event) => {
    const revision = unshown.get(event.revision ?? 0);
    unshown.delete(event.revision ?? 0);
    const context = `${event.subjectRef} · ${AUTHOR_ROLE_LABELS[event.actorRole]}`;
    return { at: event.at, title: auditSentence(event), context, text: event.note, revision };
  });
}

function messageEntry(
  { authorName, authorRole, attachment, body, createdAt }: Message,
  chat: string,
): RecordEntry {
  return {
    at: createdAt,
    title: attachment ? `${authorName} wrote, and attached ${attachment.name}` : `${authorName} wrote`,
    context: `${chat} · ${AUTHOR_ROLE_LABELS[authorRole]}`,
    text: body,
  };
}

/** Merges by time. Each list keeps its own order, even where a server's clock stepped back. */
function inTimeOrder(lists: RecordEntry[][]): RecordEntry[] {
  return lists
    .flatMap((list) => {
      let latest = 0;
      return list.map((entry) => ({ entry, place: (latest = Math.max(latest, entry.at)) }));
    })
    .sort((a, b) => a.place - b.place)
    .map(({ entry }) => entry);
}

/** Without `withNotes`, nothing shows that an office note was ever written. */
export function fullRecordOf({ quotation, order, chats }: WholeDeal, withNotes: boolean): RecordEntry[] {
  const events = quotation.timeline.filter(({ action }) => action !== 'quotation.note');
  const notes = quotation.notes.map(({ authorName, text, createdAt }) => ({
    at: createdAt,
    title: `${authorName} added an office note`,
    context: `${quotation.ref} · Head office only`,
    text,
  }));
  return inTimeOrder([
    eventEntries(events, quotation.revisions),
    eventEntries(order?.timeline ?? []),
    withNotes ? notes : [],
    ...chats.map(({ name, messages }) => messages.map((message) => messageEntry(message, name))),
  ]);
}
