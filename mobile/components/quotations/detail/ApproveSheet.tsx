import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import { counted } from '@rqa/domain/text';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { Hairline } from '@/components/ui/Hairline';
import { Notice } from '@/components/ui/Notice';
import { useDecision } from '@/hooks/quotations/useQuotationReview';
import { useRevisionDraft } from '@/hooks/quotations/useRevisionDraft';
import { approveQuotation } from '@/services/api/quotations';

import { useDecisionSheet, type DecisionSheetProps } from './useDecisionSheet';

export function ApproveSheet(props: DecisionSheetProps): ReactElement {
  const { id, updatedAt, unreadCount } = props.quotation;
  const draft = useRevisionDraft(props.quotation);
  const approval = useDecision(id, approveQuotation, draft.discard);
  const { seen, ...action } = useDecisionSheet(props, approval);

  return (
    <ActionSheet
      title={`Approve ${seen.ref}?`}
      onClose={props.onClose}
      action={action}
      confirmLabel="Confirm approval"
      variant="approve"
      onConfirm={() => void approval.run({ updatedAt })}
    >
      <AppText tone="secondary" numberOfLines={3}>
        {seen.customerLabel} · {seen.storeName}
      </AppText>
      <FactRow
        label="Version"
        value={`Revision ${seen.currentRevision}, ${counted(seen.lines.length, 'line')}`}
      />
      <FactRow label="Requested date" value={showDate(seen.requestedDate)} />
      <Hairline />
      <FactRow label="Total" value={showMoney(seen.total, seen.currency)} total />
      {unreadCount > 0 && (
        <Notice
          kind="warning"
          icon="chatbubbles-outline"
          message={`${counted(unreadCount, 'unread message')} in the chat.`}
        />
      )}
      {draft.unsent && (
        <Notice kind="warning" message="Your unsent edits are not part of this, and will be discarded." />
      )}
    </ActionSheet>
  );
}
