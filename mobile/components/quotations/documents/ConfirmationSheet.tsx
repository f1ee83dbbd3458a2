import { zodResolver } from '@hookform/resolvers/zod';
import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import { confirmationForm } from '@rqa/domain/schemas/order-forms';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { FormDate } from '@/components/shared/records/FormDate';
import { RestoredNotice } from '@/components/shared/records/RestoredNotice';
import { usePastDateQuestion } from '@/components/shared/records/usePastDateQuestion';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { Notice } from '@/components/ui/Notice';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useOrderConfirmation } from '@/hooks/quotations/useDocumentReview';

interface ConfirmationSheetProps {
  quotation: QuotationDetail;
  onConfirmed: (orderId: string) => void;
  onClose: () => void;
}

const resolver = zodResolver(confirmationForm);

export function ConfirmationSheet({ quotation, onConfirmed, onClose }: ConfirmationSheetProps): ReactElement {
  const form = useDraftForm('confirmation', quotation.id, resolver, {
    promisedDate: quotation.requestedDate,
  });
  const action = useOrderConfirmation(quotation, { form, afterSaved: onConfirmed });
  const { seen } = action;
  const past = usePastDateQuestion(useWatch({ control: form.control, name: 'promisedDate' }));
  const confirm = form.handleSubmit((fields) =>
    action.submit({ ...fields, documentCount: seen.documents.length }),
  );
  const unchecked = seen.documents.filter(({ state }) => state === 'pending').map(({ name }) => name);
  return (
    <ActionSheet
      title={`Make ${seen.ref} an order?`}
      // Once a colleague has made the order, the screen beneath leads to it.
      action={{
        ...action,
        disabled: action.disabled || past.unanswered,
        reload: quotation.orderId ? onClose : action.reload,
      }}
      confirmLabel="Create order"
      onConfirm={() => void confirm()}
      onClose={onClose}
    >
      <AppText tone="secondary" numberOfLines={3}>
        {seen.customerLabel} · {seen.storeName}
      </AppText>
      <FactRow label="Total" value={showMoney(seen.total, seen.currency)} total />
      {unchecked.length > 0 && (
        <Notice
          kind="warning"
          title="Not checked yet"
          message={`${unchecked.join(', ')}. No document can be verified once the order is made.`}
          action={{ label: 'Check first', onPress: onClose }}
        />
      )}
      <RestoredNotice form={form} action={action} />
      <FormDate
        control={form.control}
        name="promisedDate"
        label="Promised date"
        hint={`The store asked for ${showDate(seen.requestedDate)}`}
      />
      {past.question}
    </ActionSheet>
  );
}
