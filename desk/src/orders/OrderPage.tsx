import { showDate } from '@rqa/domain/calendar';
import { ORDER_STAGE_LABELS, orderMoveProblem } from '@rqa/domain/order-flow';
import type { PartnerOrder } from '@rqa/domain/schemas/partner-orders';
import { unitLineDetails } from '@rqa/domain/unit-view';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'wouter';

import { useRecord } from '../api/queries.ts';
import { ChatLink } from '../chat/ChatLink.tsx';
import { PricedLines } from '../quotations/PricedLines.tsx';
import { FileLink } from '../ui/FileLink.tsx';
import { LineTable } from '../ui/LineTable.tsx';
import { Loaded } from '../ui/Loaded.tsx';
import { Facts, momentText, Quoted, Section, StatusPill } from '../ui/Parts.tsx';
import { ProgressForm } from './ProgressForm.tsx';
import { ReworkForm } from './ReworkForm.tsx';

type OrderFor<Audience> = Extract<PartnerOrder, { audience: Audience }>;

function Summary({ order, children }: { order: PartnerOrder; children: ReactNode }): ReactElement {
  return (
    <div className="card">
      <div className="row">
        <h1 className="reference">{order.ref}</h1>
        <StatusPill status={order.status} label={ORDER_STAGE_LABELS[order.status]} />
      </div>
      <Facts facts={{ Progress: order.percent === null ? null : `${order.percent}%` }} />
      {children}
    </div>
  );
}

function Progress({ order }: { order: PartnerOrder }): ReactElement {
  return (
    <Section title="Progress">
      <div className="card">
        {order.updates.length === 0 && <p className="meta">Nothing reported yet.</p>}
        {[...order.updates].reverse().map((update) => (
          <div key={update.id}>
            <p className="row">
              <strong>
                {'rework' in update && update.rework
                  ? 'Rework'
                  : `${ORDER_STAGE_LABELS[update.stage]}, ${update.percent}%`}
              </strong>
              <span className="meta">{momentText(update.createdAt)}</span>
            </p>
            {'note' in update && <Quoted label={update.authorName} text={update.note} />}
          </div>
        ))}
      </div>
    </Section>
  );
}

function StoreOrder({ order }: { order: OrderFor<'store'> }): ReactElement {
  return (
    <>
      <Summary order={order}>
        <Facts
          facts={{
            Customer: order.customerLabel,
            'Promised for': showDate(order.promisedDate),
            Carrier: order.carrier,
            Tracking: order.trackingRef,
          }}
        />
        <Quoted label="Why it was cancelled" text={order.cancelReason} />
        <div className="buttons">
          <ChatLink threadId={order.threadId} />
          <Link className="button outline" href={`/quotations/${order.quotationId}`}>
            {order.quotationRef}
          </Link>
        </div>
      </Summary>
      <Progress order={order} />
      <Section title="Ordered">
        <PricedLines of={order} />
      </Section>
    </>
  );
}

function UnitOrder({ order }: { order: OrderFor<'unit'> }): ReactElement {
  const lines = order.lines.map((line) => ({
    ...line,
    details: [unitLineDetails(line)],
    total: `× ${line.quantity}`,
  }));
  const checking = orderMoveProblem(order.status, 'rework') === null;
  const rework = checking && order.updates.filter((update) => update.rework).at(-1);
  return (
    <>
      <Summary order={order}>
        <Facts facts={{ Due: order.productionDue && showDate(order.productionDue) }} />
        {rework && <Quoted label={`Rework, recorded by ${rework.authorName}`} text={rework.note} />}
        <Quoted label="Requirements" text={order.requirements} />
        {order.instructions.map(({ id, authorName, createdAt, text }) => (
          <Quoted key={id} label={`Instruction from ${authorName}, ${momentText(createdAt)}`} text={text} />
        ))}
        <div className="buttons">{order.unitThreadId && <ChatLink threadId={order.unitThreadId} />}</div>
      </Summary>
      <Section title="To make">
        <LineTable lines={lines} />
      </Section>
      {order.documents.length > 0 && (
        <Section title="Files">
          <div className="card">
            {order.documents.map((document) => (
              <FileLink key={document.id} file={{ ...document, url: document.fileUrl }} />
            ))}
          </div>
        </Section>
      )}
      <ProgressForm order={order} />
      {checking && <ReworkForm orderId={order.id} />}
      <Progress order={order} />
    </>
  );
}

export function OrderPage({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useRecord<PartnerOrder>(`/partner/orders/${id}`)}>
      {(order) => (order.audience === 'store' ? <StoreOrder order={order} /> : <UnitOrder order={order} />)}
    </Loaded>
  );
}
