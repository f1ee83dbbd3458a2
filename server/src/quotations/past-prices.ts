import { likenessOf, type QuoteTerms } from '@rqa/domain/lines';
import type { PastPrice, QuotationDetail, QuoteLine } from '@rqa/domain/schemas/quotations';
import { sql } from 'kysely';
import type { Context } from '../core/context.ts';
import { notFound } from '../core/errors.ts';
import { sha256 } from '../core/ids.ts';
import type { Writing } from '../core/write.ts';
import { insertRows } from '../db/inserts.ts';

const PRICES_SHOWN = 5;

/** Hashed, because a long description would not fit an index entry. */
export function likenessKey(line: Pick<QuoteLine, 'description' | 'stoneType'>, terms: QuoteTerms): string {
  return sha256(`${terms.currency} ${likenessOf(line, terms.type)}`).slice(0, 22);
}

export async function rememberPrices({ db, now }: Writing, approved: QuotationDetail): Promise<void> {
  const place = { approvedAt: now(), quotationId: approved.id, revision: approved.currentRevision };
  const rows = approved.lines.map((line, position) => ({
    position,
    likeness: likenessKey(line, approved),
    ...place,
  }));
  await insertRows(db, 'approvedLines', rows);
}

/** The latest approved lines of other quotations that are like this one, in any of its revisions. */
export async function pastPricesFor(
  { db }: Context,
  quotationId: string,
  lineKey: string,
): Promise<PastPrice[]> {
  const line = await db
    .selectFrom('quotations')
    .innerJoin('lineItems', 'lineItems.quotationId', 'quotations.id')
    .select(['type', 'currency', 'description', 'stoneType'])
    .where('quotations.id', '=', quotationId)
    .where('key', '=', lineKey)
    .orderBy('revision', 'desc')
    .executeTakeFirst();
  if (!line) throw notFound('quotation line');

  const latest = db
    .selectFrom('approvedLines')
    .selectAll()
    .where('likeness', '=', likenessKey(line, line))
    .where('quotationId', '<>', quotationId)
    .orderBy('approvedAt', 'desc')
    .orderBy('quotationId', 'desc')
    .orderBy('position', 'desc')
    .limit(sql.lit(PRICES_SHOWN));
  return db
    .selectFrom(latest.as('latest'))
    .innerJoin('lineItems', (join) =>
      join
        .onRef('lineItems.quotationId', '=', 'latest.quotationId')
        .onRef('lineItems.revision', '=', 'latest.revision')
        .onRef('lineItems.position', '=', 'latest.position'),
    )
    .innerJoin('quotations', 'quotations.id', 'latest.quotationId')
    .innerJoin('stores', 'stores.id', 'quotations.storeId')
    .select(['description', 'quantity', 'unitPrice', 'metal', 'stoneType', 'caratWeight', 'lineTotal'])
    .select(['latest.quotationId', 'ref', 'stores.name as storeName', 'approvedAt'])
    .orderBy('approvedAt', 'desc')
    .orderBy('latest.quotationId', 'desc')
    .orderBy('latest.position')
    .execute();
}
