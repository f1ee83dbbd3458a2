import { AUTHOR_ROLE_LABELS } from './roles.ts';
import type { Message, Thread } from './schemas/chat.ts';

/** A stored message, or one that has not reached the server and so has no `seq`. */
export type TranscriptEntry = Pick<
  Message,
  'authorName' | 'authorRole' | 'body' | 'attachment' | 'createdAt'
> & {
  seq: number | null;
};

export interface TranscriptClock {
  timeZone: string;
  show(at: number): string;
}

/** By number, which no device's clock can upset. Unsent messages come last, as they will be stored. */
function inThreadOrder(a: TranscriptEntry, b: TranscriptEntry): number {
  if (a.seq !== null && b.seq !== null) return a.seq - b.seq;
  if (a.seq === null && b.seq === null) return a.createdAt - b.createdAt;
  return a.seq === null ? 1 : -1;
}

function entryText(entry: TranscriptEntry, clock: TranscriptClock): string {
  const { authorName, authorRole, attachment, body, createdAt, seq } = entry;
  const notes = [seq === null && 'not sent', attachment && `attached ${attachment.name}`].filter(Boolean);
  const author = `${authorName} (${AUTHOR_ROLE_LABELS[authorRole]})`;
  return `[${clock.show(createdAt)}] ${[author, ...notes].join(', ')}:\n${body}`;
}

/** Each body stands exactly as written, under a line that says who wrote it and when. */
export function transcriptOf(
  { ref, partyName }: Pick<Thread, 'ref' | 'partyName'>,
  entries: readonly TranscriptEntry[],
  clock: TranscriptClock,
): string {
  const heading = `${ref}, chat with ${partyName} (times in ${clock.timeZone})`;
  return [heading, ...[...entries].sort(inThreadOrder).map((entry) => entryText(entry, clock))].join('\n\n');
}
