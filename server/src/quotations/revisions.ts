import type { RevisionContent } from '@rqa/domain/comparison';
import { priceLines, withKeys, type QuoteTerms, type TypedLine } from '@rqa/domain/lines';
import { toHundredths } from '@rqa/domain/money';
import type { QuoteLine, QuoteRevision } from '@rqa/domain/schemas/quotations';
import type { Context } from '../core/context.ts';
import { invalidFields } from '../core/errors.ts';
import { newId } from '../core/ids.ts';
import type { Writing } from '../core/write.ts';
import { reusable } from '../db/reusable.ts';
import type { QuotationRow } from '../db/tables/quotations.ts';

interface Span {
  quotationId: string;
  from: number;
  to: number;
}

const findRevisions = reusable((db, { quotationId, from, to }: Span) =>
  db
    .selectFrom('revisions')
    .selectAll()
    .where('quotationId', '=', quotationId)
    .where('number', '>=', from)
    .where('number', '<=', to)
    .orderBy('number'),
);

const findLines = reusable((db, { quotationId, from, to }: Span) =>
  db
    .selectFrom('lineItems')
    .select(['revision', 'key', 'description', 'quantity', 'unitPrice'])
    .select(['metal', 'stoneType', 'caratWeight', 'lineTotal'])
    .where('quotationId', '=', quotationId)
    .where('revision', '>=', from)
    .where('revision', '<=', to)
    .orderBy('revision')
    .orderBy('position'),
);

/** Oldest first, with their lines. */
export async function revisionsOf(
  { db }: Context,
  quotationId: string,
  { from, to }: Omit<Span, 'quotationId'>,
): Promise<QuoteRevision[]> {
  const { rows: stored } = await findRevisions(db, { quotationId, from, to });
  const { rows: lines } = await findLines(db, { quotationId, from, to });

  const revisions = stored.map((revision) => Object.assign(revision, { lines: [] as QuoteLine[] }));
  for (const line of lines) revisions[line.revision - from]?.lines.push(line);
  return revisions;
}

export function latestOf(revisions: QuoteRevision[]): QuoteRevision {
  const latest = revisions.at(-1);
  if (!latest) throw new Error('A quotation is stored without its revision');
  return latest;
}

export async function currentRevisionOf(
  context: Context,
  { id, currentRevision }: Pick<QuotationRow, 'id' | 'currentRevision'>,
): Promise<QuoteRevision> {
  return latestOf(await revisionsOf(context, id, { from: currentRevision, to: currentRevision }));
}

/** Checks and prices what was typed. Lines keep the keys they had in `earlierLines`. */
export function draftRevision(
  typed: { lines: readonly TypedLine[]; requestedDate: string; requirements: string },
  terms: QuoteTerms,
  earlierLines: readonly QuoteLine[] = [],
): RevisionContent {
  const priced = priceLines(typed.lines, terms);
  if (!priced.ok) throw invalidFields(priced.fields);
  const { lines, total } = priced.value;
  const { requestedDate, requirements } = typed;
  return { lines: withKeys(lines, earlierLines, newId), total, requestedDate, requirements };
}

/** What the quotation's own row repeats of its current revision, for lists. */
export function revisionColumns(
  number: number,
  { requestedDate, total }: RevisionContent,
): Pick<QuotationRow, 'currentRevision' | 'requestedDate' | 'total' | 'totalHundredths'> {
  return { currentRevision: number, requestedDate, total, totalHundredths: toHundredths(total) };
}

export async function appendRevision(
  { db, caller, now }: Writing,
  place: { quotationId: string; number: number },
  { lines, ...content }: RevisionContent,
  note: string,
): Promise<void> {
  const author = { authorId: caller.id, authorName: caller.name, authorRole: caller.kind };
  await db
    .insertInto('revisions')
    .values({ ...place, ...content, ...author, id: newId(), note, createdAt: now() })
    .execute();
  const { quotationId, number: revision } = place;
  await db
    .insertInto('lineItems')
    .values(lines.map((line, position) => ({ ...line, quotationId, revision, position })))
    .execute();
}
