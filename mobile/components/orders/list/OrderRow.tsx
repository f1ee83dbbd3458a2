import { useNavigation } from '@react-navigation/native';
import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import { isOverdue, isPastPromise, ORDER_STAGE_LABELS } from '@rqa/domain/order-flow';
import { GOODS_LABELS } from '@rqa/domain/quotation-flow';
import type { OrderSummary } from '@rqa/domain/schemas/orders';
import { memo, type ReactElement } from 'react';

import { UnsentPill } from '@/components/chat/UnsentMarks';
import { UnreadPill } from '@/components/shared/lists/UnreadPill';
import { PendingPill } from '@/components/shared/records/PendingNotice';
import { IconText } from '@/components/ui/IconText';
import { Pill } from '@/components/ui/Pill';
import { RecordCard } from '@/components/ui/RecordCard';
import { ORDER_STAGE_HUES } from '@/constants/orderStageHues';

import { OrderMarks } from './OrderMarks';

export const OrderRow = memo(function OrderRow({
  order,
  today,
}: {
  order: OrderSummary;
  today: string;
}): ReactElement {
  const navigation = useNavigation();
  const { id, status, percent, unitName } = order;
  const missedDate = isOverdue(order, today) ? order.productionDue : null;
  return (
    <RecordCard
      testID="order-row"
      reference={order.ref}
      status={{ label: ORDER_STAGE_LABELS[status], hue: ORDER_STAGE_HUES[status] }}
      customer={order.customerLabel}
      store={order.storeName}
      date={
        missedDate ? `Production was due ${showDate(missedDate)}` : `Promised ${showDate(order.promisedDate)}`
      }
      overdue={missedDate !== null || isPastPromise(order, today)}
      amount={showMoney(order.total, order.currency)}
      onPress={() => navigation.navigate('Order', { id })}
    >
      <PendingPill id={id} />
      <Pill label={GOODS_LABELS[order.type]} />
      {percent !== null && <Pill label={`${percent}% done`} hue="blue" />}
      <OrderMarks order={order} today={today} />
      {unitName !== null && (
        <IconText icon="construct-outline" numberOfLines={1}>
          {unitName}
        </IconText>
      )}
      <UnsentPill threadIds={[order.threadId, order.unitThreadId]} />
      <UnreadPill count={order.unreadCount} />
    </RecordCard>
  );
});
