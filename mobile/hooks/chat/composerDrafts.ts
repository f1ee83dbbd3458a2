import { isBlank } from '@rqa/domain/text';

import { draftHandle, type DraftHandle } from '@/hooks/actions/useDraft';
import { deleteLocalFile } from '@/services/storage/storedFiles';
import type { OutgoingFile } from '@/store/outbox';

/** A message holds one file. `replaced` names the one that this took the place of, so that the composer can say so. */
export type AttachmentDraft = OutgoingFile & { replaced?: string };

export function deleteIfLocal(file: OutgoingFile | null | undefined): void {
  // A file that cannot be deleted only takes up room.
  if (file && 'id' in file) deleteLocalFile(file.id).catch(() => undefined);
}

export function attachToDraft(threadId: string, file: OutgoingFile): void {
  const draft: DraftHandle<AttachmentDraft> = draftHandle('attachment', threadId);
  const earlier = draft.read();
  deleteIfLocal(earlier);
  draft.save(earlier ? { ...file, replaced: earlier.name } : file);
}

/** Puts a message into a chat's composer, after whatever has been typed there. */
export function addToComposer(threadId: string, body: string, file: OutgoingFile | null): void {
  if (file) attachToDraft(threadId, file);
  // A file that was sent alone has its name for a body.
  if (body === file?.name) return;
  const draft: DraftHandle<string> = draftHandle('message', threadId);
  const typed = draft.read() ?? '';
  draft.save(isBlank(typed) ? body : `${typed}\n\n${body}`);
}
