import type { ReactElement } from 'react';

import { RevisionChanges } from '@/components/quotations/compare/RevisionChanges';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FoldedList } from '@/components/ui/FoldedList';
import { Notice } from '@/components/ui/Notice';

import { usePreview, type RevisionForm } from './useRevisionForm';
import { useSecondLooks } from './useSecondLooks';

interface ChangesSheetProps {
  editor: RevisionForm;
  disabled: boolean;
  onSend: () => void;
  onClose: () => void;
}

/** The changes in full. It opens by itself, before sending, when one of them looks like a mistake. */
export function ChangesSheet({ editor, disabled, onSend, onClose }: ChangesSheetProps): ReactElement | null {
  const { base, quotation } = editor;
  const preview = usePreview(editor);
  const secondLooksAt = useSecondLooks(editor);
  if (!preview.ok) return null;
  const secondLooks = secondLooksAt(preview.value);
  return (
    <ConfirmSheet
      visible
      title={secondLooks.length > 0 ? 'Take a second look' : 'Your changes'}
      cancelLabel="Keep editing"
      confirmLabel={secondLooks.length > 0 ? 'Send anyway' : 'Send these changes'}
      variant="revise"
      disabled={disabled}
      onConfirm={onSend}
      onClose={onClose}
    >
      <FoldedList items={secondLooks} noun="warnings">
        {({ line, kind, message, fix }) => (
          <Notice
            key={`${kind} ${line?.key}`}
            kind="warning"
            title={line?.description ?? 'Requested date'}
            message={message}
            action={fix && { label: fix.label, onPress: () => editor.changeLines(fix.apply) }}
          />
        )}
      </FoldedList>
      <RevisionChanges earlier={base} later={preview.value} terms={quotation} />
    </ConfirmSheet>
  );
}
