import { showMoney } from '@rqa/domain/money';
import type { QuotationDetail, QuoteLine } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';

import { LineTable } from '@/components/shared/records/LineTable';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { SectionHeading } from '@/components/ui/SectionHeading';

import { PastPricesSheet } from './PastPricesSheet';

const LINES_ON_A_SCREEN = 7;

interface PricedLinesProps {
  quotation: QuotationDetail;
  /** Draws only what fits on the screen. */
  firstPaint: boolean;
}

export function PricedLines({ quotation, firstPaint }: PricedLinesProps): ReactElement {
  const { lines, total, currency } = quotation;
  const [asked, setAsked] = useState<QuoteLine | null>(null);
  return (
    <>
      <SectionHeading
        title="Lines"
        action={
          <AppText variant="meta" tone="muted">
            Tap one for past prices
          </AppText>
        }
      />
      <LineTable
        lines={lines}
        terms={quotation}
        limit={firstPaint ? LINES_ON_A_SCREEN : undefined}
        onPress={setAsked}
      >
        <FactRow label="Total" value={showMoney(total, currency)} total />
      </LineTable>
      {asked && <PastPricesSheet quotation={quotation} line={asked} onClose={() => setAsked(null)} />}
    </>
  );
}
