import type { RevisionEdits } from '@rqa/domain/revision-edits';
import { alreadySent } from '@rqa/domain/revision-preview';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useEffect } from 'react';

import { useDraft, type DraftHandle } from './useDraft';
import { useSignedInAdmin } from './useSession';

type RevisionDraft = DraftHandle<RevisionEdits> & {
  value: RevisionEdits | undefined;
};

/** The unsent edits. A draft that the server already has, its reply lost, is dropped. */
export function useRevisionDraft(quotation: QuotationDetail): RevisionDraft {
  const draft = useDraft<RevisionEdits>('revision', quotation.id);
  const admin = useSignedInAdmin();
  const sent = draft.value !== undefined && alreadySent(draft.value, quotation, admin.id);
  const { discard } = draft;
  useEffect(() => {
    if (sent) discard();
  }, [sent, discard]);
  return { ...draft, value: sent ? undefined : draft.value };
}
