import type { KeyedLine } from '@rqa/domain/comparison';
import { lineDetailText, pricingText } from '@rqa/domain/line-words';
import type { QuoteTerms } from '@rqa/domain/lines';
import { showMoney } from '@rqa/domain/money';
import type { ReactElement } from 'react';

import { LineTable } from '../ui/LineTable.tsx';

export function PricedLines({
  of,
}: {
  of: QuoteTerms & { lines: KeyedLine[]; total: string };
}): ReactElement {
  const { lines, currency, total } = of;
  const shown = lines.map((line) => ({
    key: line.key,
    description: line.description,
    details: [pricingText(line, lines, currency), lineDetailText(line, of)],
    total: showMoney(line.lineTotal, currency),
  }));
  return (
    <LineTable lines={shown}>
      <p className="row total">
        Total <strong className="amount">{showMoney(total, currency)}</strong>
      </p>
    </LineTable>
  );
}
