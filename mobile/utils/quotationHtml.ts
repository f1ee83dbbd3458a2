import { showDate } from '@rqa/domain/calendar';
import { basisText, lineDetailText } from '@rqa/domain/line-words';
import type { QuoteTerms } from '@rqa/domain/lines';
import { showMoney } from '@rqa/domain/money';
import { GOODS_LABELS } from '@rqa/domain/quotation-flow';
import type { QuotationDetail, QuoteLine } from '@rqa/domain/schemas/quotations';

import { dayAndTimeText } from './instants';
import { factList, markup, printedPage, type FactRow, type Markup } from './printedPage';
import { decisionOn, statusPillOf } from './quotationFacts';

export function quotationFactRows(quotation: QuotationDetail): FactRow[] {
  const decision = decisionOn(quotation);
  return [
    ['Status', statusPillOf(quotation).label],
    ['Revision', String(quotation.currentRevision)],
    ['Store', `${quotation.storeName} (${quotation.storeCode})`],
    ['Customer', quotation.customerLabel],
    ['Type', GOODS_LABELS[quotation.type]],
    ['Requested date', showDate(quotation.requestedDate)],
    ['Decided by', decision && `${decision.actorName}, ${dayAndTimeText(decision.at)}`],
    ['Reason', quotation.rejectReason ?? quotation.closeReason],
  ];
}

export function lineTable(
  { lines, total }: { lines: QuoteLine[]; total: string },
  terms: QuoteTerms,
): Markup {
  const { currency } = terms;
  const detailOf = (line: QuoteLine): string =>
    [lineDetailText(line, terms), basisText(line, lines, currency)].filter(Boolean).join('\n');
  const rows = lines.map(
    (line, index) => markup`<tr>
      <td>${index + 1}</td>
      <td class="words">${line.description}<br><small>${detailOf(line)}</small></td>
      <td class="figure">${line.quantity}</td>
      <td class="figure">${showMoney(line.unitPrice, currency)}</td>
      <td class="figure">${showMoney(line.lineTotal, currency)}</td>
    </tr>`,
  );
  return markup`<table>
    <thead><tr>
      <th>#</th><th>Description</th>
      <th class="figure">Qty</th><th class="figure">Unit price</th><th class="figure">Line total</th>
    </tr></thead>
    <tbody>
      ${rows}
      <tr class="total"><td colspan="3">Total</td><td colspan="2" class="figure">${showMoney(total, currency)}</td></tr>
    </tbody>
  </table>`;
}

/** The quotation as a customer may see it. */
export function quotationHtml(quotation: QuotationDetail): string {
  const { ref, requirements } = quotation;
  return printedPage(
    ref,
    markup`<h1>Quotation ${ref}</h1>
      ${factList(quotationFactRows(quotation))}
      ${requirements && markup`<h2>Requirements</h2><p>${requirements}</p>`}
      <h2>Lines</h2>
      ${lineTable(quotation, quotation)}`,
  );
}
