import { correctionsTo } from '@rqa/domain/revision-corrections';
import { valuesFor, type RevisionEdits } from '@rqa/domain/revision-edits';
import { useEffect } from 'react';

import { useSentDraft } from '@/hooks/actions/usePendingWrite';

import type { RevisionForm } from './useRevisionForm';

/** While a revision is not confirmed, works out what of the draft would still be unsent if it turns out saved. */
export function useCorrections({ form, base, previewOf, quotation }: RevisionForm): void {
  const { sent, setRemainder } = useSentDraft<RevisionEdits>('revision', quotation.id);
  useEffect(() => {
    if (!sent) return;
    const sentValues = valuesFor(base, sent);
    const preview = previewOf(sentValues);
    const saved = preview.ok && sent.base === base.number && { ...preview.value, number: base.number + 1 };
    return form.subscribe({
      formState: { values: true },
      // A form opened on a later revision already saves its draft over that one.
      callback: ({ values }) => setRemainder(saved ? correctionsTo(saved, sentValues, values) : undefined),
    });
  }, [form, base, previewOf, sent, setRemainder]);
}
