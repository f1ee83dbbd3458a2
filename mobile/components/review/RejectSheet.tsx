import type { ReactElement } from 'react';

import { ReasonSheet } from '@/components/records/ReasonSheet';
import { AppText } from '@/components/ui/AppText';
import { useDraftHandle } from '@/hooks/useDraft';
import { useDecision } from '@/hooks/useQuotationReview';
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
  const rejection = useDecision(id, rejectQuotation, draft.discard);
  const { seen, problem, confirm } = useDecisionSheet(props, rejection);

  return (
    <ReasonSheet
      visible
      title={`Reject ${seen.ref}?`}
      onClose={props.onClose}
      suggestions={COMMON_REASONS}
      initialReason={draft.read()}
      onReasonChange={(reason) => (reason ? draft.save(reason) : draft.discard())}
      problem={problem}
      confirmLabel="Confirm rejection"
      onConfirm={(reason) => void rejection.run({ updatedAt, reason })}
      {...confirm}
    >
      <AppText tone="secondary">A rejection is final, and the store sees what you write.</AppText>
    </ReasonSheet>
  );
}
