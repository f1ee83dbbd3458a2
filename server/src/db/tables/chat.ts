import type { AuthorRole } from '@rqa/domain/roles';
import type { Generated } from 'kysely';
import type { PartyKind } from './people.ts';

export interface ThreadRow {
  id: string;
  subjectType: 'quotation' | 'order';
  subjectId: string;
  /** The subject's reference. */
  ref: string;
  audience: PartyKind;
  /** The store or unit on the other side. */
  partyId: string;
  lastSeq: number;
  /** 0 until the first message. */
  lastMessageAt: number;
  createdAt: number;
}

export interface ChatTables {
  threads: Omit<ThreadRow, 'lastMessageAt'> & { lastMessageAt: Generated<number> };
  messages: {
    id: string;
    threadId: string;
    seq: number;
    authorId: string;
    authorName: string;
    authorRole: AuthorRole;
    body: string;
    /** Of the body and the attachment's name. */
    searchText: string;
    fileId: string | null;
    clientId: string;
    createdAt: number;
  };
  /** A row for each thread and admin, from a message that the admin has not read until all are read. */
  unreadThreads: { threadId: string; adminId: string; lastMessageAt: number };
  readMarks: { threadId: string; adminId: string; seq: number };
  files: {
    id: string;
    name: string;
    mime: string;
    sizeBytes: number;
    /** SHA-256, in base64url. Null for a file from before migration 014, until the server has read it. */
    checksum: string | null;
    uploaderId: string;
    /** The store or unit that uploaded it; null for an admin. */
    partyId: string | null;
    createdAt: number;
  };
}
