import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { draftDiscarded } from './drafts';

/** The record that a write changes. A record that does not exist yet has an id such as `new-stores`. */
export interface WriteSubject {
  type: 'quotation' | 'order' | 'stores' | 'units' | 'staff' | 'company';
  id: string;
  /** What the admin calls it, such as its reference. */
  name: string;
  /** Writes to different parts, such as two documents of a quotation, do not hold each other back. */
  part?: string;
}

export interface SentDraft {
  /** The draft when the write was sent. */
  sent: unknown;
  /** For a draft that was edited since: what it becomes if the write was done. Null leaves none. */
  remainder?: unknown;
}

export interface PendingWrite {
  /** Its idempotency key. */
  key: string;
  subject: WriteSubject;
  /** A noun, such as "Approval". */
  label: string;
  sentAt: number;
  /** The last two are final, and stay until the admin has seen them. */
  state: 'sending' | 'unconfirmed' | 'notSent' | 'unknown';
  /** What the server said, if it refused or failed. */
  cause?: string;
  /** The drafts that the write uses up, by name. */
  drafts: Record<string, SentDraft>;
  /** The server stores no key for this route, so cannot settle it. */
  unsettleable?: boolean;
}

type PendingWrites = Record<string, PendingWrite>;

/** The writes that are not known to be saved, by key. */
export const pendingWritesSlice = createSlice({
  name: 'pendingWrites',
  initialState: {} as PendingWrites,
  reducers: {
    writeStarted(writes, { payload }: PayloadAction<PendingWrite>) {
      for (const { key } of writesTo(writes, payload.subject)) delete writes[key];
      writes[payload.key] = payload;
    },
    writeChanged(writes, { payload }: PayloadAction<Pick<PendingWrite, 'key'> & Partial<PendingWrite>>) {
      const write = writes[payload.key];
      if (write) Object.assign(write, payload);
    },
    remainderChanged(writes, { payload }: PayloadAction<{ key: string; name: string; remainder: unknown }>) {
      const draft = writes[payload.key]?.drafts[payload.name];
      if (draft) draft.remainder = payload.remainder;
    },
    writeRemoved(writes, { payload: key }: PayloadAction<string>) {
      delete writes[key];
    },
  },
  // "Not sent" goes once the admin has discarded what was not sent.
  extraReducers: (builder) =>
    builder.addCase(draftDiscarded, (writes, { payload: name }) => {
      for (const write of Object.values(writes)) {
        if (!isUnsettled(write) && name in write.drafts) delete writes[write.key];
      }
    }),
});

export const { writeStarted, writeChanged, remainderChanged, writeRemoved } = pendingWritesSlice.actions;

export const isUnsettled = ({ state }: PendingWrite): boolean =>
  state === 'sending' || state === 'unconfirmed';

type Target = Pick<WriteSubject, 'id' | 'part'>;

function writesTo(writes: PendingWrites, { id, part }: Target): PendingWrite[] {
  return Object.values(writes).filter(
    ({ subject }) => subject.id === id && (!part || !subject.part || subject.part === part),
  );
}

/** The write to show on this record: an unsettled one before any other. */
export function writeTo(writes: PendingWrites, target: Target): PendingWrite | undefined {
  const found = writesTo(writes, target);
  return found.find(isUnsettled) ?? found[0];
}
