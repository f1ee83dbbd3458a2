import { zodResolver } from '@hookform/resolvers/zod';
import type { FormLine } from '@rqa/domain/form-lines';
import { editsIn, valuesFor, type RevisionEdits, type RevisionValues } from '@rqa/domain/revision-edits';
import { previewerFor, type Preview } from '@rqa/domain/revision-preview';
import { revisionFormOf } from '@rqa/domain/schemas/revision-form';
import type { QuotationDetail, QuoteRevision } from '@rqa/domain/schemas/quotations';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useDraftHandle } from '@/hooks/actions/useDraft';
import { observable, type Observable } from '@/utils/observable';
import { revisionOf } from '@/utils/quotationFacts';

export interface RevisionForm {
  form: UseFormReturn<RevisionValues>;
  /** The revision being changed, and its quotation. */
  base: QuoteRevision;
  quotation: QuotationDetail;
  previewOf(values: RevisionValues): Preview;
  /** The form as it is priced now. */
  preview: Observable<Preview>;
  /** The lines' keys in their order, removed lines included. */
  order: Observable<{ key: string }[]>;
  /** Types an operator into the focused field, while that is one that does arithmetic. */
  typeOperator: Observable<((operator: string) => void) | null>;
  /** For a step that changes several lines, or their order. */
  changeLines(change: (lines: FormLine[]) => FormLine[]): void;
}

const orderOf = ({ lines }: RevisionValues): { key: string }[] => lines.map(({ key }) => ({ key }));

/** The form over one revision. It starts from the draft, and saves every change to it. */
export function useRevisionForm(seen: QuotationDetail): RevisionForm {
  const draft = useDraftHandle<RevisionEdits>('revision', seen.id);
  const [{ options, ...parts }] = useState(() => {
    const base = revisionOf(seen);
    const previewOf = previewerFor(base, seen);
    const defaultValues = valuesFor(base, draft.read());
    return {
      options: { resolver: zodResolver(revisionFormOf(previewOf)), defaultValues },
      base,
      quotation: seen,
      previewOf,
      preview: observable(previewOf(defaultValues)),
      order: observable(orderOf(defaultValues)),
      typeOperator: observable<((operator: string) => void) | null>(null),
    };
  });
  const form = useForm<RevisionValues>(options);
  const [editor] = useState<RevisionForm>(() => ({
    ...parts,
    form,
    changeLines: (change) => form.reset({ ...form.getValues(), lines: change(form.getValues('lines')) }),
  }));

  useEffect(() => {
    const { base, previewOf, preview, order } = editor;
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        preview.set(previewOf(values));
        if (values.lines.some(({ key }, index) => key !== order.get()[index]?.key))
          order.set(orderOf(values));
        const edits = editsIn(values, base);
        if (edits) draft.save(edits);
        else draft.discard();
      },
    });
  }, [form, editor, draft]);

  return editor;
}

export function usePreview({ preview }: RevisionForm): Preview {
  return useSyncExternalStore(preview.subscribe, preview.get);
}

export function useLineOrder({ order }: RevisionForm): { key: string }[] {
  return useSyncExternalStore(order.subscribe, order.get);
}
