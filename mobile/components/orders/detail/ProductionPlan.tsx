import { daysBetween, showDate } from '@rqa/domain/calendar';
import { isOverdue, isPastPromise, isWithInactiveUnit, orderMoveProblem } from '@rqa/domain/order-flow';
import { counted } from '@rqa/domain/text';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SideBySide } from '@/components/ui/SideBySide';
import { useToday } from '@/hooks/device/useClock';

import { MoveButton } from './MoveButton';
import type { OrderPartProps } from './orderSheets';

function marginText(days: number): string {
  if (days === 0) return 'Production is due on the promised date itself.';
  return `Production is due ${counted(Math.abs(days), 'day')} ${days > 0 ? 'before' : 'after'} the promised date.`;
}

/** Who makes the order, and its production date against the promised one. */
export function ProductionPlan(props: OrderPartProps): ReactElement {
  const { status, unitName, productionDue, promisedDate } = props.order;
  const today = useToday();
  const overdue = isOverdue(props.order, today);
  const margin = productionDue === null ? null : daysBetween(productionDue, promisedDate);
  const button = { ...props, variant: 'outline', compact: true } as const;
  return (
    <>
      <SectionHeading title="Production" />
      <Card testID="production-plan">
        <FactRow
          label="Unit"
          value={unitName ?? 'None'}
          tone={isWithInactiveUnit(props.order) ? 'reject' : undefined}
        />
        <FactRow
          label="Production due"
          value={productionDue ? showDate(productionDue) : 'Not set'}
          tone={overdue ? 'reject' : undefined}
        />
        <FactRow
          label="Promised date"
          value={showDate(promisedDate)}
          tone={isPastPromise(props.order, today) ? 'reject' : undefined}
        />
        {orderMoveProblem(status, 'dates') === null && (
          <>
            {margin !== null && (
              <AppText variant="meta" tone={margin < 0 ? 'revise' : 'muted'}>
                {marginText(margin)}
              </AppText>
            )}
            <SideBySide>
              {unitName !== null && orderMoveProblem(status, 'assign') === null && (
                <MoveButton {...button} move="assign" label="Change unit" icon="swap-horizontal" />
              )}
              <MoveButton {...button} move="dates" label="Change dates" icon="calendar-outline" />
            </SideBySide>
          </>
        )}
      </Card>
    </>
  );
}
