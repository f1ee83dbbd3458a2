import { showMoney } from '@rqa/domain/money';
import { ORDER_STAGE_LABELS } from '@rqa/domain/order-flow';
import { GOODS_LABELS } from '@rqa/domain/quotation-flow';
import type { ReactElement } from 'react';

import { OrderMarks } from '@/components/orders/list/OrderMarks';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Hairline } from '@/components/ui/Hairline';
import { IconText } from '@/components/ui/IconText';
import { Note } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { ORDER_STAGE_HUES } from '@/constants/orderStageHues';
import { useToday } from '@/hooks/device/useClock';

import { MoveButton } from './MoveButton';
import type { OrderPartProps } from './orderSheets';

export function OrderOverview(props: OrderPartProps): ReactElement {
  const { order } = props;
  const { status, percent, carrier, cancelReason } = order;
  const rework = status === 'qc' && order.updates.filter((update) => update.rework).at(-1);
  const button = { ...props, variant: 'outline', compact: true } as const;
  const today = useToday();
  return (
    <Card testID="order-overview">
      <Row spread>
        <AppText variant="reference" selectable>
          {order.ref}
        </AppText>
        <Pill label={ORDER_STAGE_LABELS[status]} hue={ORDER_STAGE_HUES[status]} />
      </Row>
      <IconText icon="person-outline" variant="strong" tone="text">
        {order.customerLabel}
      </IconText>
      <IconText icon="storefront-outline" variant="body" tone="secondary">
        {order.storeCode} · {order.storeName}
      </IconText>
      <Hairline />
      <Row spread>
        <AppText variant="reference" tone="accent" figures selectable>
          {showMoney(order.total, order.currency)}
        </AppText>
        <Row>
          <Pill label={GOODS_LABELS[order.type]} />
          <OrderMarks order={order} today={today} />
        </Row>
      </Row>
      {percent !== null && <ProgressBar label={ORDER_STAGE_LABELS[status]} percent={percent} />}
      {rework && (
        <Note label={`Rework, recorded by ${rework.authorName}`} hue="amber">
          {rework.note}
        </Note>
      )}
      <MoveButton {...button} move="rework" label="Record rework" icon="refresh" />
      {carrier !== null && (
        <>
          <Hairline />
          <FactRow label="Carrier" value={carrier} />
          <FactRow label="Tracking reference" value={order.trackingRef || 'None given'} />
          <MoveButton {...button} move="shipment" label="Correct the shipment" icon="create-outline" />
        </>
      )}
      {cancelReason !== null && (
        <Note label="Why it was cancelled" hue="red">
          {cancelReason}
        </Note>
      )}
    </Card>
  );
}
