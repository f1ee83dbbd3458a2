import { showDate } from '@rqa/domain/calendar';
import { fullRecordOf, type RecordEntry, type WholeDeal } from '@rqa/domain/full-record';
import type { QuoteTerms } from '@rqa/domain/lines';
import { showMoney } from '@rqa/domain/money';
import { ORDER_STAGE_LABELS } from '@rqa/domain/order-flow';

import { dayAndTimeText } from './instants';
import { factList, markup, printedPage, type Markup } from './printedPage';
import { lineTable, quotationFactRows } from './quotationHtml';

function entryMarkup({ at, title, context, text, revision }: RecordEntry, terms: QuoteTerms): Markup {
  const content = revision
    ? markup`<h2>Revision ${revision.number}</h2>
      ${factList([
        ['Requested date', showDate(revision.requestedDate)],
        ['Requirements', revision.requirements],
      ])}
      ${lineTable(revision, terms)}`
    : '';
  return markup`<section>
    <h3><small>${dayAndTimeText(at)} · ${context}</small><br>${title}</h3>
    <p>${text ?? ''}</p>
    ${content}
  </section>`;
}

export function fullRecordHtml(deal: WholeDeal, withNotes: boolean): string {
  const { quotation, order } = deal;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const facts = factList([
    ...quotationFactRows(quotation),
    ['Total', showMoney(quotation.total, quotation.currency)],
    ['Started from', quotation.restartedFromRef],
    ['Started again as', quotation.restartedAsRef],
    ['Order', order && `${order.ref}, ${ORDER_STAGE_LABELS[order.status]}`],
    ['Office notes', withNotes ? 'Included' : 'Not included'],
    ['Printed', `${dayAndTimeText(Date.now())}. Times are in ${timeZone}.`],
  ]);
  const entries = fullRecordOf(deal, withNotes).map((entry) => entryMarkup(entry, quotation));
  return printedPage(
    `${quotation.ref} full record`,
    markup`<h1>Full record of ${quotation.ref}</h1>${facts}<h2>In time order</h2>${entries}`,
  );
}
