import type { ReactElement } from 'react';

import { DraftReasonSheet } from '@/components/shared/records/DraftReasonSheet';
import { AppText } from '@/components/ui/AppText';
import { useDraftHandle } from '@/hooks/actions/useDraft';
import { useDecision } from '@/hooks/quotations/useQuotationReview';
import { rejectQuotation } from '@/services/api/quotations';

import { useDecisionSheet, type DecisionSheetProps } from './useDecisionSheet';

const COMMON_REASONS = [
  'Price is below cost',
  'Cannot meet the date',
  'Stone not available',
  'Design not feasible',
  'Duplicate quotation',
  'Customer withdrew',
];

export function RejectSheet(props: DecisionSheetProps): ReactElement {
  const { id, updatedAt } = props.quotation;
  const draft = useDraftHandle<string>('rejection', id);
  const edits = useDraftHandle('revision', id);
  const rejection = useDecision(id, rejectQuotation, () => {
    draft.discard();
    edits.discard();
  });
  const { seen, ...action } = useDecisionSheet(props, rejection);

  return (
    <DraftReasonSheet
      title={`Reject ${seen.ref}?`}
      onClose={props.onClose}
      suggestions={COMMON_REASONS}
      action={action}
      draft={draft}
      confirmLabel="Confirm rejection"
      onConfirm={(reason) => void rejection.run({ updatedAt, reason })}
    >
      <AppText tone="secondary">A rejection is final, and the store sees what you write.</AppText>
    </DraftReasonSheet>
  );
}
