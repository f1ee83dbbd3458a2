import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredFile } from '@rqa/domain/schemas/files';

import type { LocalFile } from '@/services/storage/storedFiles';

/** A file on this device, or a forwarded one that the server already has. */
export type OutgoingFile = LocalFile | StoredFile;

export interface QueuedMessage {
  clientId: string;
  threadId: string;
  body: string;
  /** Rises with each message even if the clock is set back, so it is also their order. */
  queuedAt: number;
  file: OutgoingFile | null;
  /** Set once the file is on the server, so that a retry does not upload it again. */
  attachmentUrl: string | null;
  /** Why it will not be tried again until the admin says so. */
  refusal: string | null;
  /** True until it is first handed to the connection. After that the server may have it, answered or not. */
  untried?: boolean;
}

type Outbox = Record<string, QueuedMessage>;
type NewMessage = Omit<QueuedMessage, 'attachmentUrl' | 'refusal' | 'untried'>;
type Change = Pick<QueuedMessage, 'clientId'> &
  Partial<Pick<QueuedMessage, 'attachmentUrl' | 'refusal' | 'untried'>>;

/** Messages that the server has not acknowledged, by `clientId`. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {} as Outbox,
  reducers: {
    messageQueued(outbox, { payload }: PayloadAction<NewMessage>) {
      const queuedAt = Math.max(
        payload.queuedAt,
        ...Object.values(outbox).map((earlier) => earlier.queuedAt + 1),
      );
      const attachmentUrl = payload.file && 'url' in payload.file ? payload.file.url : null;
      outbox[payload.clientId] = { ...payload, queuedAt, attachmentUrl, refusal: null, untried: true };
    },
    queuedMessageChanged(outbox, { payload }: PayloadAction<Change>) {
      const queued = outbox[payload.clientId];
      if (queued) Object.assign(queued, payload);
    },
    /** The server was restored from a backup, which may lack them. Files on this device are uploaded again. */
    uploadsLost(outbox) {
      for (const queued of Object.values(outbox))
        if (queued.file && 'id' in queued.file) queued.attachmentUrl = null;
    },
    messageLeftOutbox(outbox, { payload: clientId }: PayloadAction<string>) {
      delete outbox[clientId];
    },
  },
});

export const { messageQueued, queuedMessageChanged, uploadsLost, messageLeftOutbox } = outboxSlice.actions;

export function queuedIn(outbox: Outbox, threadId: string): QueuedMessage[] {
  return Object.values(outbox)
    .filter((queued) => queued.threadId === threadId)
    .sort((a, b) => a.queuedAt - b.queuedAt);
}
