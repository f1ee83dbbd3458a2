import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import { ORDER_STAGE_LABELS, ORDER_STAGES, WITH_UNIT_STAGES, type OrderStage } from '@rqa/domain/order-flow';
import { GOODS_LABELS } from '@rqa/domain/quotation-flow';
import type { PartnerOrderSummary } from '@rqa/domain/schemas/partner-orders';
import type { ReactElement } from 'react';

import { usePages } from '../api/queries.ts';
import { useUnreadThreads } from '../chat/useUnread.ts';
import { Loaded, MoreButton } from '../ui/Loaded.tsx';
import { Section, StatusPill } from '../ui/Parts.tsx';
import { RecordRow } from '../ui/RecordRow.tsx';

const OPEN_STAGES: readonly OrderStage[] = ['confirmed', ...WITH_UNIT_STAGES];
const LATER_STAGES = ORDER_STAGES.filter((stage) => !OPEN_STAGES.includes(stage));

function OrderRow({ order, unread }: { order: PartnerOrderSummary; unread: Set<string> }): ReactElement {
  const shown =
    order.audience === 'store'
      ? {
          unread: unread.has(order.threadId),
          title: order.customerLabel,
          detail: `Promised for ${showDate(order.promisedDate)}`,
          amount: showMoney(order.total, order.currency),
        }
      : {
          unread: unread.has(order.unitThreadId ?? ''),
          title: GOODS_LABELS[order.type],
          detail: order.productionDue ? `Due ${showDate(order.productionDue)}` : '',
        };
  const pill = <StatusPill status={order.status} label={ORDER_STAGE_LABELS[order.status]} />;
  return <RecordRow href={`/orders/${order.id}`} reference={order.ref} pill={pill} {...shown} />;
}

function Group({ title, stages }: { title: string; stages: readonly OrderStage[] }): ReactElement {
  const query = usePages<PartnerOrderSummary>('/partner/orders', { status: stages.join() });
  const unread = useUnreadThreads();
  return (
    <Section title={title}>
      <Loaded query={query}>
        {(orders) => (
          <div className="records">
            {orders.length === 0 && <p className="empty">None.</p>}
            {orders.map((order) => (
              <OrderRow key={order.id} order={order} unread={unread} />
            ))}
          </div>
        )}
      </Loaded>
      <MoreButton query={query} />
    </Section>
  );
}

export function OrderList(): ReactElement {
  return (
    <>
      <h1>Orders</h1>
      <Group title="In hand" stages={OPEN_STAGES} />
      <Group title="Dispatched or ended" stages={LATER_STAGES} />
    </>
  );
}
