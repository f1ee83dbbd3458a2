import { zodResolver } from '@hookform/resolvers/zod';
import { datesForm, promiseOnlyForm } from '@rqa/domain/schemas/order-forms';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { FormDate } from '@/components/shared/records/FormDate';
import { RestoredNotice } from '@/components/shared/records/RestoredNotice';
import { usePastDateQuestion } from '@/components/shared/records/usePastDateQuestion';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useOrderAction } from '@/hooks/orders/useOrderAction';

import type { OrderSheetProps } from './orderSheets';
import { OrderStanding } from './OrderStanding';
import { useLateQuestion } from './useLateQuestion';

export function DatesSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const hasUnit = order.unitId !== null;
  const form = useDraftForm('dates', order.id, zodResolver(hasUnit ? datesForm : promiseOnlyForm), {
    productionDue: order.productionDue,
    promisedDate: order.promisedDate,
  });
  const { control } = form;
  const action = useOrderAction(order, 'dates', { form, afterSaved: onClose });
  const [productionDue, promisedDate] = useWatch({ control, name: ['productionDue', 'promisedDate'] });
  const changed = productionDue !== order.productionDue || promisedDate !== order.promisedDate;
  const late = useLateQuestion(productionDue, changed ? promisedDate : null);
  const pastDue = usePastDateQuestion(productionDue, order.productionDue);
  const pastPromise = usePastDateQuestion(promisedDate, order.promisedDate);
  const unanswered = late.unanswered || pastDue.unanswered || pastPromise.unanswered;

  const save = form.handleSubmit((dates) =>
    action.submit({ ...dates, productionDue: dates.productionDue ?? undefined, acceptLate: late.acceptLate }),
  );
  return (
    <ActionSheet
      title="Change dates"
      action={{ ...action, disabled: action.disabled || !changed || unanswered }}
      confirmLabel="Save dates"
      onConfirm={() => void save()}
      onClose={onClose}
    >
      <OrderStanding order={action.seen} />
      <RestoredNotice form={form} action={action} />
      {hasUnit && (
        <FormDate
          control={control}
          name="productionDue"
          label="Production due"
          hint="The unit is told of a change."
        />
      )}
      {pastDue.question}
      <FormDate
        control={control}
        name="promisedDate"
        label="Promised date"
        hint="The store is told of a change."
      />
      {pastPromise.question}
      {late.question}
    </ActionSheet>
  );
}
