import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import type { QuoteStatus } from '@rqa/domain/quotation-flow';
import type { PartnerQuotationSummary } from '@rqa/domain/schemas/quotations';
import { useEffect, useState, type ReactElement } from 'react';
import { useLocation } from 'wouter';

import { usePages } from '../api/queries.ts';
import { useUnreadThreads } from '../chat/useUnread.ts';
import { Input } from '../ui/Field.tsx';
import { Loaded, MoreButton } from '../ui/Loaded.tsx';
import { Section } from '../ui/Parts.tsx';
import { RecordRow } from '../ui/RecordRow.tsx';
import { QuotationPill } from './QuotationPill.tsx';

const FIRST_GROUPS: [QuoteStatus, string][] = [
  ['revision_requested', 'Needs your answer'],
  ['approved', 'Approved, awaiting documents'],
];
const TYPING_PAUSE_MS = 250;

const isInFirstGroups = ({ status, closedAt }: PartnerQuotationSummary): boolean =>
  closedAt === null && FIRST_GROUPS.some(([first]) => first === status);

/** With no status, those that no other group shows. */
function Group({
  title,
  status,
  q,
}: {
  title: string;
  status?: QuoteStatus;
  q: string;
}): ReactElement | null {
  const query = usePages<PartnerQuotationSummary>('/partner/quotations', { status: status ?? '', q });
  const unread = useUnreadThreads();
  if (status && !query.data?.length && !query.error) return null;

  return (
    <Loaded query={query}>
      {(all) => {
        const rows = status ? all : all.filter((quotation) => !isInFirstGroups(quotation));
        if (all.length === 0)
          return <p className="empty">{q ? 'No quotation matches.' : 'No quotations yet.'}</p>;
        if (rows.length === 0 && !query.hasNextPage) return null;
        return (
          <Section title={title}>
            <div className="records">
              {rows.map((row) => (
                <RecordRow
                  key={row.id}
                  href={`/quotations/${row.id}`}
                  reference={row.ref}
                  pill={<QuotationPill quotation={row} />}
                  unread={unread.has(row.threadId)}
                  title={row.customerLabel}
                  detail={`Wanted by ${showDate(row.requestedDate)}`}
                  amount={showMoney(row.total, row.currency)}
                />
              ))}
            </div>
            <MoreButton query={query} />
          </Section>
        );
      }}
    </Loaded>
  );
}

export function QuotationList(): ReactElement {
  const [, navigate] = useLocation();
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <>
      <div className="row">
        <h1>Quotations</h1>
        <button onClick={() => navigate('/quotations/new')}>New quotation</button>
      </div>
      <Input label="Search by customer, reference or item" type="search" value={typed} onChange={setTyped} />
      {FIRST_GROUPS.map(([status, title]) => (
        <Group key={status} title={title} status={status} q={q} />
      ))}
      <Group title="Latest" q={q} />
    </>
  );
}
