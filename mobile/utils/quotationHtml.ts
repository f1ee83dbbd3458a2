import { showDate } from '@rqa/domain/calendar';
import { basisText, lineDetailText } from '@rqa/domain/line-words';
import { showMoney } from '@rqa/domain/money';
import { GOODS_LABELS, QUOTE_STATUS_LABELS } from '@rqa/domain/quotation-flow';
import type { QuotationDetail, QuoteLine } from '@rqa/domain/schemas/quotations';

import { color } from '@/constants/theme';

import { dayAndTimeText } from './instants';
import { decisionOn } from './quotationFacts';

interface Markup {
  markup: string;
}
type Part = string | number | Markup | Markup[];

function toMarkup(part: Part): string {
  if (Array.isArray(part)) return part.map(toMarkup).join('');
  if (typeof part === 'object') return part.markup;
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Everything put into this template is escaped, unless it came from this template too. */
function page(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return { markup: String.raw({ raw: strings }, ...parts.map(toMarkup)) };
}

const STYLE = page`
  @page { size: A4; margin: 16mm; }
  body { margin: 0; color: ${color.text}; font: 11pt/1.45 system-ui, Roboto, 'Noto Sans', sans-serif; }
  h1 { margin: 0 0 12pt; color: ${color.accent}; font-size: 20pt; }
  h2 { margin: 16pt 0 6pt; font-size: 10pt; letter-spacing: 0.06em; text-transform: uppercase; }
  dl { display: grid; grid-template-columns: max-content 1fr; gap: 3pt 14pt; margin: 0; }
  dt, small { color: ${color.muted}; }
  dd, p { margin: 0; }
  dd, p, .words { white-space: pre-wrap; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 6pt; border-bottom: 1px solid ${color.hairline}; text-align: left; vertical-align: top; }
  th { border-bottom: 2px solid ${color.accent}; color: ${color.accent}; font-size: 9pt; }
  .figure { text-align: right; white-space: nowrap; }
  .total td { border: 0; color: ${color.accent}; font-size: 13pt; font-weight: 800; }`;

/** The page that is printed, or shared as a PDF. */
export function quotationHtml(quotation: QuotationDetail): string {
  const { ref, currency } = quotation;
  const decision = decisionOn(quotation);
  const facts = [
    ['Status', QUOTE_STATUS_LABELS[quotation.status]],
    ['Revision', String(quotation.currentRevision)],
    ['Store', `${quotation.storeName} (${quotation.storeCode})`],
    ['Customer', quotation.customerLabel],
    ['Type', GOODS_LABELS[quotation.type]],
    ['Requested date', showDate(quotation.requestedDate)],
    ['Decided by', decision && `${decision.actorName}, ${dayAndTimeText(decision.at)}`],
    ['Reason', quotation.rejectReason],
  ] as const;
  const detailOf = (line: QuoteLine): string =>
    [lineDetailText(line, quotation), basisText(line, quotation.lines, currency)].filter(Boolean).join('\n');
  const rows = quotation.lines.map(
    (line, index) => page`<tr>
      <td>${index + 1}</td>
      <td class="words">${line.description}<br><small>${detailOf(line)}</small></td>
      <td class="figure">${line.quantity}</td>
      <td class="figure">${showMoney(line.unitPrice, currency)}</td>
      <td class="figure">${showMoney(line.lineTotal, currency)}</td>
    </tr>`,
  );
  return page`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${ref}</title><style>${STYLE}</style></head>
<body>
  <h1>Quotation ${ref}</h1>
  <dl>${facts.flatMap(([label, value]) => (value ? [page`<dt>${label}</dt><dd>${value}</dd>`] : []))}</dl>
  ${quotation.requirements && page`<h2>Requirements</h2><p>${quotation.requirements}</p>`}
  <h2>Lines</h2>
  <table>
    <thead><tr>
      <th>#</th><th>Description</th>
      <th class="figure">Qty</th><th class="figure">Unit price</th><th class="figure">Line total</th>
    </tr></thead>
    <tbody>
      ${rows}
      <tr class="total"><td colspan="3">Total</td><td colspan="2" class="figure">${showMoney(quotation.total, currency)}</td></tr>
    </tbody>
  </table>
</body>
</html>`.markup;
}
