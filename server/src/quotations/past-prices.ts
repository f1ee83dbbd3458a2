import { closestTo, likenessesOf } from '@rqa/domain/likeness';
import type { LineContent } from '@rqa/domain/line-fields';
import type { QuoteTerms } from '@rqa/domain/lines';
import type { PastPrice, QuotationDetail } from '@rqa/domain/schemas/quotations';
import { sql } from 'kysely';
import type { Context } from '../core/context.ts';
import { notFound } from '../core/errors.ts';
import { sha256 } from '../core/ids.ts';
import type { Writing } from '../core/write.ts';
import { insertRows } from '../db/inserts.ts';
import { LINE_COLUMNS, toLine } from './stored-lines.ts';

const PRICES_SHOWN = 5;
/** How many recent lines are compared for each kind of match. It bounds the work, and leaves out old prices. */
const LATEST_COMPARED = 30;

const COLUMNS = LINE_COLUMNS.map((column) => `lineItems.${column}` as const);

/** Hashed, because a long description would not fit an index entry. */
export function likenessKeys(line: LineContent, { type, currency }: QuoteTerms): string[] {
  return likenessesOf(line, type).map((likeness) => sha256(`${currency} ${likeness}`).slice(0, 22));
}

export async function rememberPrices({ db, now }: Writing, approved: QuotationDetail): Promise<void> {
  const place = { approvedAt: now(), quotationId: approved.id, revision: approved.currentRevision };
  const rows = approved.lines.flatMap((line, position) =>
    likenessKeys(line, approved).map((likeness) => ({ position, likeness, ...place })),
  );
  await insertRows(db, 'approvedLines', rows);
}

/** The approved lines of other quotations that are closest to this one, which may be of any of its revisions. */
export async function pastPricesFor(
  { db }: Context,
  quotationId: string,
  lineKey: string,
): Promise<PastPrice[]> {
  const row = await db
    .selectFrom('quotations')
    .innerJoin('lineItems', 'lineItems.quotationId', 'quotations.id')
    .select(['type', 'currency', ...COLUMNS])
    .where('quotations.id', '=', quotationId)
    .where('key', '=', lineKey)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) throw notFound('quotation line');
  const line = toLine(row);

  const latest = likenessKeys(line, line)
    .map((likeness) =>
      db
        .selectFrom(
          db
            .selectFrom('approvedLines')
            .select(['approvedAt', 'quotationId', 'revision', 'position'])
            .where('likeness', '=', likeness)
            .where('quotationId', '<>', quotationId)
            .orderBy('approvedAt', 'desc')
            .orderBy('quotationId', 'desc')
            .orderBy('position', 'desc')
            .limit(sql.lit(LATEST_COMPARED))
            .as('alike'),
        )
        .selectAll(),
    )
    .reduce((all, next) => all.union(next));
  const candidates = await db
    .selectFrom(latest.as('latest'))
    .innerJoin('lineItems', (join) =>
      join
        .onRef('lineItems.quotationId', '=', 'latest.quotationId')
        .onRef('lineItems.revision', '=', 'latest.revision')
        .onRef('lineItems.position', '=', 'latest.position'),
    )
    .innerJoin('quotations', 'quotations.id', 'latest.quotationId')
    .innerJoin('stores', 'stores.id', 'quotations.storeId')
    .select([...COLUMNS, 'latest.quotationId', 'ref', 'stores.name as storeName', 'approvedAt'])
    .where('closedAt', 'is', null)
    .orderBy('approvedAt', 'desc')
    .orderBy('latest.quotationId', 'desc')
    .orderBy('latest.position')
    .execute();
  return closestTo(line, line.type, candidates.map(toLine)).slice(0, PRICES_SHOWN);
}
