import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import { GOODS_LABELS } from '@rqa/domain/quotation-flow';
import type { PartnerQuotation } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';
import { Link } from 'wouter';

import { useRecord } from '../api/queries.ts';
import { ChatLink } from '../chat/ChatLink.tsx';
import { Loaded } from '../ui/Loaded.tsx';
import { Facts, momentText, Quoted, Section } from '../ui/Parts.tsx';
import { Documents } from './Documents.tsx';
import { PricedLines } from './PricedLines.tsx';
import { QuotationPill } from './QuotationPill.tsx';
import { RevisionAnswer } from './RevisionAnswer.tsx';

function Summary({ quotation }: { quotation: PartnerQuotation }): ReactElement {
  const { orderId, restartedAsId, restartedAsRef } = quotation;
  return (
    <div className="card">
      <div className="row">
        <h1 className="reference">{quotation.ref}</h1>
        <QuotationPill quotation={quotation} />
      </div>
      <Facts
        facts={{
          Customer: quotation.customerLabel,
          Type: GOODS_LABELS[quotation.type],
          'Wanted by': showDate(quotation.requestedDate),
        }}
      />
      <Quoted label="Requirements" text={quotation.requirements} />
      <Quoted label="Why it was rejected" text={quotation.rejectReason} />
      <Quoted label="Why it was closed" text={quotation.closeReason} />
      <div className="buttons">
        <ChatLink threadId={quotation.threadId} />
        {orderId && (
          <Link className="button" href={`/orders/${orderId}`}>
            Follow the order
          </Link>
        )}
        {restartedAsId && (
          <Link className="button" href={`/quotations/${restartedAsId}`}>
            Started again as {restartedAsRef}
          </Link>
        )}
      </div>
    </div>
  );
}

export function QuotationPage({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useRecord<PartnerQuotation>(`/partner/quotations/${id}`)}>
      {(quotation) => (
        <>
          <Summary quotation={quotation} />
          <RevisionAnswer quotation={quotation} />
          <Section title={`Revision ${quotation.currentRevision}`}>
            <PricedLines of={quotation} />
          </Section>
          <Documents quotation={quotation} />
          <Section title="History">
            <div className="card">
              {quotation.revisions.map((revision) => (
                <div key={revision.id}>
                  <p className="row">
                    <span>
                      {revision.number}. {revision.authorName}{' '}
                      <span className="meta">{momentText(revision.createdAt)}</span>
                    </span>
                    <strong>{showMoney(revision.total, quotation.currency)}</strong>
                  </p>
                  <Quoted label="Note" text={revision.note} />
                </div>
              ))}
            </div>
          </Section>
        </>
      )}
    </Loaded>
  );
}
