import type { RevisionEdits } from '@rqa/domain/revision-edits';
import { alreadySent } from '@rqa/domain/revision-preview';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useEffect } from 'react';

import { useDraftHandle, useHasDraft } from '@/hooks/actions/useDraft';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

/** Whether there are unsent edits. A draft that the server already has, its reply lost, is dropped. */
export function useRevisionDraft(quotation: QuotationDetail): { unsent: boolean; discard: () => void } {
  const { discard } = useDraftHandle('revision', quotation.id);
  const admin = useSignedInAdmin();
  const edited = useHasDraft('revision', quotation.id);
  const sent = useHasDraft<RevisionEdits>('revision', quotation.id, (edits) =>
    alreadySent(edits, quotation, admin.id),
  );
  useEffect(() => {
    if (sent) discard();
  }, [sent, discard]);
  return { unsent: edited && !sent, discard };
}
