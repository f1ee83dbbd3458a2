import type { FormLine } from '@rqa/domain/form-lines';
import { showMoney } from '@rqa/domain/money';
import { useState, type ReactElement, type ReactNode } from 'react';

import { OldAndNew } from '@/components/quotations/compare/OldAndNew';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

import { usePreview, type RevisionForm } from './useRevisionForm';

interface RepricingSheetProps {
  title: string;
  editor: RevisionForm;
  /** What Apply does to each line; null while there is nothing to apply. */
  change: ((line: FormLine) => FormLine) | null;
  onClose: () => void;
  children: ReactNode;
  /** Follows the total. */
  below?: ReactNode;
}

/** The frame of a step that reprices many lines. It shows the total that Apply would give. */
export function RepricingSheet({
  title,
  editor,
  change,
  onClose,
  children,
  below,
}: RepricingSheetProps): ReactElement {
  const [values] = useState(() => editor.form.getValues());
  const before = usePreview(editor);
  const after = change && editor.previewOf({ ...values, lines: values.lines.map(change) });
  const { currency } = editor.quotation;
  return (
    <ConfirmSheet
      visible
      title={title}
      confirmLabel="Apply"
      disabled={!change}
      onClose={onClose}
      onConfirm={() => {
        if (change) editor.changeLines((lines) => lines.map(change));
        onClose();
      }}
    >
      {children}
      {before.ok && after?.ok && (
        <OldAndNew
          label="Total"
          before={showMoney(before.value.total, currency)}
          after={showMoney(after.value.total, currency)}
        />
      )}
      {below}
    </ConfirmSheet>
  );
}
