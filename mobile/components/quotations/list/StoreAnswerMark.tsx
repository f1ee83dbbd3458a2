import { awaitsDecision } from '@rqa/domain/quotation-flow';
import type { QuotationSummary } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { IconText } from '@/components/ui/IconText';

/** How the store answered the last revision, while that answer waits for a decision. */
export function StoreAnswerMark({ quotation }: { quotation: QuotationSummary }): ReactElement | null {
  const { status, resubmitted, tookNumbers } = quotation;
  if (!resubmitted || !awaitsDecision(status)) return null;
  if (tookNumbers === null) return <IconText icon="return-down-back">Resubmitted</IconText>;
  return tookNumbers ? (
    <IconText icon="checkmark-done" tone="approve">
      Took the numbers
    </IconText>
  ) : (
    <IconText icon="swap-horizontal" tone="revise">
      Countered
    </IconText>
  );
}
