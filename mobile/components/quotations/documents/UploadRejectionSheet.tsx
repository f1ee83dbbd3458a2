import { DOCUMENT_KIND_LABELS } from '@rqa/domain/documents';
import type { QuoteDocument } from '@rqa/domain/schemas/files';
import type { ReactElement } from 'react';

import { ReasonSheet } from '@/components/shared/records/ReasonSheet';
import { AppText } from '@/components/ui/AppText';
import { useDocumentRejection } from '@/hooks/quotations/useDocumentReview';
import { useDraftHandle } from '@/hooks/actions/useDraft';

export function UploadRejectionSheet({
  document,
  quotationRef,
  onClose,
}: {
  document: QuoteDocument;
  quotationRef: string;
  onClose: () => void;
}): ReactElement {
  const draft = useDraftHandle<string>('rejection', document.id);
  const action = useDocumentRejection(document, quotationRef, { form: draft, afterSaved: onClose });
  return (
    <ReasonSheet
      title="Reject this document?"
      action={action}
      draft={draft}
      confirmLabel="Confirm rejection"
      onConfirm={(reason) => void action.submit({ reason })}
      onClose={onClose}
    >
      <AppText tone="secondary">
        {DOCUMENT_KIND_LABELS[document.kind]} · {document.name}
      </AppText>
      <AppText>The store sees what you write, and can upload another.</AppText>
    </ReasonSheet>
  );
}
