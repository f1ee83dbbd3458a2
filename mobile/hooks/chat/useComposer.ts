import { LIMITS } from '@rqa/domain/limits';
import { isBlank, textProblem } from '@rqa/domain/text';
import { useMutation } from '@tanstack/react-query';

import { prepareAttachment, type PickedFile } from '@/services/device/pickers';
import type { OutgoingFile } from '@/store/outbox';

import { useDraft } from '@/hooks/actions/useDraft';
import { attachToDraft, deleteIfLocal, type AttachmentDraft } from './composerDrafts';
import { queueMessage } from './useOutbox';

export interface ComposerState {
  text: string;
  setText(text: string): void;
  /** Why the text cannot be sent as it stands. */
  problem: string | null;
  file: AttachmentDraft | undefined;
  attach(pick: () => Promise<PickedFile | null>): void;
  preparing: boolean;
  attachFailure: string | undefined;
  detach(): void;
  canSend: boolean;
  /** Whether a message was queued. */
  send(): boolean;
}

const withoutNotice = ({ replaced, ...file }: AttachmentDraft): OutgoingFile => file;

/** The message being written. Its text and its attachment are both drafts, so they survive a restart. */
export function useComposer(threadId: string): ComposerState {
  const textDraft = useDraft<string>('message', threadId);
  const fileDraft = useDraft<AttachmentDraft>('attachment', threadId);
  const text = textDraft.value ?? '';
  const problem = textProblem(text, LIMITS.message);

  const preparation = useMutation({
    mutationFn: prepareAttachment,
    onSuccess: (file) => attachToDraft(threadId, file),
  });
  // Separate from the preparation, since a browser does not always say that its picker was closed.
  const picking = useMutation({
    mutationFn: (pick: () => Promise<PickedFile | null>) => pick(),
    onMutate: () => preparation.reset(),
    onSuccess: (picked) => void (picked && preparation.mutate(picked)),
  });
  const forgetFailure = (): void => [picking, preparation].forEach((step) => step.reset());
  const canSend = !problem && !preparation.isPending && (!isBlank(text) || fileDraft.value !== undefined);

  return {
    text,
    setText: (typed) => (typed === '' ? textDraft.discard() : textDraft.save(typed)),
    problem,
    file: fileDraft.value,
    attach: picking.mutate,
    preparing: preparation.isPending,
    attachFailure: (picking.error ?? preparation.error)?.message,
    detach() {
      forgetFailure();
      deleteIfLocal(fileDraft.read());
      fileDraft.discard();
    },
    canSend,
    send() {
      // Read afresh, so that the second tap of a double tap finds nothing to send.
      const [typed = '', file = null] = [textDraft.read(), fileDraft.read()];
      const body = isBlank(typed) ? file?.name : typed;
      if (!canSend || body === undefined) return false;
      queueMessage(threadId, body, file && withoutNotice(file));
      textDraft.discard();
      fileDraft.discard();
      forgetFailure();
      return true;
    },
  };
}
