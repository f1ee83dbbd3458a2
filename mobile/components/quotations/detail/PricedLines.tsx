import { showMoney } from '@rqa/domain/money';
import type { QuotationDetail, QuoteLine } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { FoldedList } from '@/components/ui/FoldedList';
import { Hairline } from '@/components/ui/Hairline';
import { SectionHeading } from '@/components/ui/SectionHeading';

import { LineCard } from '@/components/shared/records/LineCard';
import { PastPricesSheet } from './PastPricesSheet';

const LINES_ON_A_SCREEN = 3;

interface PricedLinesProps {
  quotation: QuotationDetail;
  /** Draws only what fits on the screen. */
  firstPaint: boolean;
}

export function PricedLines({ quotation, firstPaint }: PricedLinesProps): ReactElement {
  const { lines, currency } = quotation;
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
      <FoldedList items={firstPaint ? lines.slice(0, LINES_ON_A_SCREEN) : lines} noun="lines">
        {(line, index) => (
          <LineCard
            key={line.key}
            line={line}
            number={index + 1}
            terms={quotation}
            onPress={() => setAsked(line)}
          />
        )}
      </FoldedList>
      {!firstPaint && (
        <>
          <SectionHeading title="Pricing" />
          <Card>
            <FactRow label="Lines" value={lines.length} />
            <FactRow label="Pieces" value={lines.reduce((pieces, line) => pieces + line.quantity, 0)} />
            <Hairline />
            <FactRow label="Total" value={showMoney(quotation.total, currency)} total />
          </Card>
        </>
      )}
      {asked && <PastPricesSheet quotation={quotation} line={asked} onClose={() => setAsked(null)} />}
    </>
  );
}
