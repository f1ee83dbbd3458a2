import { zodResolver } from '@hookform/resolvers/zod';
import { showDate } from '@rqa/domain/calendar';
import { assignmentForm } from '@rqa/domain/schemas/order-forms';
import type { OrderDetail } from '@rqa/domain/schemas/orders';
import { suggestedDocumentIds } from '@rqa/domain/unit-view';
import { useRef, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ActionNotice } from '@/components/shared/records/ActionNotice';
import { FormDate } from '@/components/shared/records/FormDate';
import { FormText } from '@/components/shared/records/FormText';
import { StackHeader } from '@/components/shared/frames/StackHeader';
import { RestoredNotice } from '@/components/shared/records/RestoredNotice';
import { usePastDateQuestion } from '@/components/shared/records/usePastDateQuestion';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { ScrollHandle } from '@/components/ui/ScrollArea';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useEligibleUnits } from '@/hooks/orders/orderQueries';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useOrderAction } from '@/hooks/orders/useOrderAction';

import { FileChoice } from './FileChoice';
import { OrderStanding } from './OrderStanding';
import { UnitChoice } from './UnitChoice';
import { UnitPreview } from './UnitPreview';
import { useLateQuestion } from './useLateQuestion';

const resolver = zodResolver(assignmentForm);

/** Assigns or reassigns an order to a unit. */
export function AssignmentForm({
  order,
  onAssigned,
}: {
  order: OrderDetail;
  onAssigned: () => void;
}): ReactElement {
  const form = useDraftForm('assignment', order.id, resolver, {
    unitId: '',
    productionDue: order.productionDue,
    instruction: '',
    documentIds: suggestedDocumentIds(order.documents, order.sharedDocumentIds),
  });
  const { control } = form;
  const action = useOrderAction(order, 'assign', { form, afterSaved: onAssigned });
  const { seen } = action;
  const units = useEligibleUnits(order.id);
  const unit = useController({ control, name: 'unitId' });
  const files = useController({ control, name: 'documentIds' });
  const documentIds = files.field.value ?? [];
  const productionDue = useWatch({ control, name: 'productionDue' });
  const late = useLateQuestion(productionDue, seen.promisedDate);
  const past = usePastDateQuestion(productionDue, order.productionDue);
  const scroller = useRef<ScrollHandle>(null);
  const title = seen.unitId ? 'Change unit' : 'Assign unit';

  const assign = async (): Promise<void> => {
    await form.handleSubmit((fields) => action.submit({ ...fields, acceptLate: late.acceptLate }))();
    const isInvalid = (name: 'unitId' | 'productionDue'): boolean => form.getFieldState(name).invalid;
    if (isInvalid('unitId') || isInvalid('productionDue')) scroller.current?.scrollTo({ y: 0 });
    // The unit may have been deactivated meanwhile.
    if (isInvalid('unitId')) void units.refetch();
  };

  return (
    <ScrollScreen
      scrollRef={scroller}
      header={<StackHeader title={title} />}
      footer={
        <>
          <ActionNotice action={action} />
          <Button
            label="Send to the unit"
            busy={action.busy}
            disabled={action.disabled || late.unanswered || past.unanswered}
            onPress={() => void assign()}
          />
        </>
      }
    >
      <RestoredNotice form={form} action={action} />
      <Card>
        <OrderStanding order={seen} />
        <FormDate
          control={control}
          name="productionDue"
          label="Production due"
          hint={`Promised to the store for ${showDate(seen.promisedDate)}`}
        />
        {seen.status === 'qc' && <AppText>A new unit starts the quality check again, at 0%.</AppText>}
        {past.question}
        {late.question}
      </Card>
      <SectionHeading title="Unit" />
      <UnitChoice
        order={seen}
        units={units}
        value={unit.field.value}
        onChange={unit.field.onChange}
        error={unit.fieldState.error?.message}
      />
      <Card>
        <FormText
          control={control}
          name="instruction"
          label="Instruction"
          hint="Optional. The unit sees it."
          multiline
        />
      </Card>
      <SectionHeading title="Files to share" />
      <FileChoice documents={order.documents} value={documentIds} onChange={files.field.onChange} />
      <SectionHeading title="What the unit will see" />
      <UnitPreview order={order} documentIds={documentIds} />
    </ScrollScreen>
  );
}
