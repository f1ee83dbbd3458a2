// What each record is found by. Stores search `searchText` too, so it holds nothing that they may not read.
import type { QuoteLine } from '@rqa/domain/schemas/quotations';
import { searchText, type SearchFields } from '@rqa/domain/search';
import { linesForUnit, type UnitLine } from '@rqa/domain/unit-view';
import type { Db } from '../db/connection.ts';
import { prepared, type Placeholders } from '../db/prepared.ts';
import type { OrderRow } from '../db/tables/orders.ts';
import { LINE_COLUMNS, toLine } from '../quotations/stored-lines.ts';
import type { ListedTable } from './selection.ts';

interface SearchedQuotation {
  ref: string;
  customerLabel: string;
  requirements: string;
  lines: readonly QuoteLine[];
}

const fieldsOf = (lines: readonly (QuoteLine | UnitLine)[]): SearchFields =>
  lines.flatMap(({ description, metal, stoneType }) => [description, metal, stoneType]);

export function quotationSearchText({ ref, customerLabel, requirements, lines }: SearchedQuotation): string {
  return searchText([ref, customerLabel, requirements, ...fieldsOf(lines)]);
}

export function orderSearchTexts(
  order: Pick<OrderRow, 'ref' | 'trackingRef'>,
  { ref, customerLabel, requirements, lines }: SearchedQuotation,
): Pick<OrderRow, 'searchText' | 'unitSearchText'> {
  return {
    searchText: searchText([
      order.ref,
      ref,
      customerLabel,
      order.trackingRef,
      requirements,
      ...fieldsOf(lines),
    ]),
    unitSearchText: searchText([order.ref, requirements, ...fieldsOf(linesForUnit(lines))]),
  };
}

const findLatestRevision = prepared((db, { id }: Placeholders<{ id: string }>) =>
  db
    .selectFrom('revisions')
    .innerJoin('quotations', 'quotations.id', 'quotationId')
    .select(['ref', 'customerLabel', 'requirements', 'number'])
    .where('quotationId', '=', id)
    .orderBy('number', 'desc')
    .limit(1),
);

const findLines = prepared((db, { id, number }: Placeholders<{ id: string; number: number }>) =>
  db
    .selectFrom('lineItems')
    .select(LINE_COLUMNS)
    .where('quotationId', '=', id)
    .where('revision', '=', number)
    .orderBy('position'),
);

// Most revisions change only numbers, and then the index need not be rewritten.
const saveQuotationText = prepared((db, { id, text }: Placeholders<{ id: string; text: string }>) =>
  db.updateTable('quotations').set({ searchText: text }).where('id', '=', id).where('searchText', '<>', text),
);

/** With its latest revision, which the quotation's own row may not name yet. */
async function readSearched(db: Db, id: string): Promise<SearchedQuotation> {
  const [latest] = (await findLatestRevision(db, { id })).rows;
  if (!latest) throw new Error('A quotation is stored without its revision');
  const { rows } = await findLines(db, { id, number: latest.number });
  return { ...latest, lines: rows.map(toLine) };
}

/** Call it in the transaction that makes a record or changes what it is found by. It leaves `updatedAt` alone. */
export async function refreshSearchText(db: Db, table: ListedTable, id: string): Promise<void> {
  if (table === 'quotations') {
    await saveQuotationText(db, { id, text: quotationSearchText(await readSearched(db, id)) });
    return;
  }
  const { quotationId, ...order } = await db
    .selectFrom(table)
    .select(['ref', 'trackingRef', 'quotationId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const texts = orderSearchTexts(order, await readSearched(db, quotationId));
  await db.updateTable(table).set(texts).where('id', '=', id).execute();
}
