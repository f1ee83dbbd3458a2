import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { ReasonSheet } from '@/components/shared/records/ReasonSheet';
import { AppText } from '@/components/ui/AppText';
import { useDraftHandle } from '@/hooks/actions/useDraft';
import { useRejection } from '@/hooks/quotations/useDecisions';

const COMMON_REASONS = [
  'Price is below cost',
  'Cannot meet the date',
  'Stone not available',
  'Design not feasible',
  'Duplicate quotation',
  'Customer withdrew',
];

export function RejectSheet({
  quotation,
  onClose,
}: {
  quotation: QuotationDetail;
  onClose: () => void;
}): ReactElement {
  const draft = useDraftHandle<string>('rejection', quotation.id);
  const rejection = useRejection(quotation, { form: draft, afterSaved: onClose });

  return (
    <ReasonSheet
      title={`Reject ${quotation.ref}?`}
      onClose={onClose}
      suggestions={COMMON_REASONS}
      action={{ ...rejection, reload: onClose }}
      draft={draft}
      confirmLabel="Confirm rejection"
      onConfirm={(reason) => void rejection.submit({ reason })}
    >
      <AppText tone="secondary">A rejection is final, and the store sees what you write.</AppText>
    </ReasonSheet>
  );
}
