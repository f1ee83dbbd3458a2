import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { counted } from '@rqa/domain/text';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { Hairline } from '@/components/ui/Hairline';
import { Notice } from '@/components/ui/Notice';
import { useApproval } from '@/hooks/quotations/useDecisions';
import { useRevisionDraft } from '@/hooks/quotations/useRevisionDraft';

export function ApproveSheet({
  quotation,
  onClose,
}: {
  quotation: QuotationDetail;
  onClose: () => void;
}): ReactElement {
  const { unreadCount } = quotation;
  const draft = useRevisionDraft(quotation);
  const approval = useApproval(quotation, { afterSaved: onClose });
  const { seen } = approval;

  return (
    <ActionSheet
      title={`Approve ${seen.ref}?`}
      onClose={onClose}
      // Reload closes the sheet, so that the new version is read before it is approved.
      action={{ ...approval, reload: onClose }}
      confirmLabel="Confirm approval"
      variant="approve"
      onConfirm={() => void approval.submit({})}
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
