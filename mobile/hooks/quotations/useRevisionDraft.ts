import { takesRevision } from '@rqa/domain/quotation-actions';
import type { RevisionEdits } from '@rqa/domain/revision-edits';
import { alreadySent } from '@rqa/domain/revision-preview';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { wholeRevision } from '@rqa/domain/short-form';
import { useEffect } from 'react';

import { useDraftHandle, useHasDraft } from '@/hooks/actions/useDraft';
import { useIsHeld } from '@/hooks/actions/usePendingWrite';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

/** Whether there are edits known to be unsent, which can still be sent. A draft that the server has is dropped. */
export function useRevisionDraft(quotation: QuotationDetail): { unsent: boolean } {
  const { discard } = useDraftHandle('revision', quotation.id);
  const admin = useSignedInAdmin();
  const edited = useHasDraft('revision', quotation.id);
  const revisions = quotation.revisions.map(
    (revision) => wholeRevision(quotation, revision.number) ?? revision,
  );
  const sent = useHasDraft<RevisionEdits>('revision', quotation.id, (edits) =>
    alreadySent(edits, { ...quotation, revisions }, admin.id),
  );
  useEffect(() => {
    if (sent) discard();
  }, [sent, discard]);
  const held = useIsHeld(quotation.id);
  return { unsent: edited && !sent && !held && takesRevision(quotation) };
}
