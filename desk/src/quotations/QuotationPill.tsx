import { QUOTE_STATUS_LABELS } from '@rqa/domain/quotation-flow';
import type { PartnerQuotationSummary } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { StatusPill } from '../ui/Parts.tsx';

export function QuotationPill({ quotation }: { quotation: PartnerQuotationSummary }): ReactElement {
  const { status, closedAt } = quotation;
  return closedAt === null ? (
    <StatusPill status={status} label={QUOTE_STATUS_LABELS[status]} />
  ) : (
    <StatusPill status="closed" label="Closed" />
  );
}
