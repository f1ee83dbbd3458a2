import { zodResolver } from '@hookform/resolvers/zod';
import { editsIn, valuesFor, type RevisionEdits, type RevisionValues } from '@rqa/domain/revision-edits';
import { previewerFor, type Preview } from '@rqa/domain/revision-preview';
import { revisionFormOf } from '@rqa/domain/schemas/revision-form';
import type { QuotationDetail, QuoteRevision } from '@rqa/domain/schemas/quotations';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useDraftHandle } from '@/hooks/actions/useDraft';
import { revisionOf } from '@/utils/quotationFacts';

export interface RevisionForm {
  form: UseFormReturn<RevisionValues>;
  /** The revision being changed. */
  base: QuoteRevision;
  previewOf(values: RevisionValues): Preview;
}

/** The form over one revision. It starts from the draft, and saves every change to it. */
export function useRevisionForm(seen: QuotationDetail): RevisionForm {
  const draft = useDraftHandle<RevisionEdits>('revision', seen.id);
  const [{ base, previewOf, options }] = useState(() => {
    const revision = revisionOf(seen);
    const previewer = previewerFor(revision, seen);
    const resolver = zodResolver(revisionFormOf(previewer));
    return {
      base: revision,
      previewOf: previewer,
      options: { resolver, defaultValues: valuesFor(revision, draft.read()) },
    };
  });
  const form = useForm<RevisionValues>(options);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const edits = editsIn(values, base);
          if (edits) draft.save(edits);
          else draft.discard();
        },
      }),
    [form, base, draft],
  );

  return { form, base, previewOf };
}
