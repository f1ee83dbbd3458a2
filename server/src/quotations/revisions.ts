import type { RevisionContent } from '@rqa/domain/comparison';
import { withKeys } from '@rqa/domain/line-matching';
import { priceLines, type QuoteTerms, type TypedLine } from '@rqa/domain/lines';
import { toHundredths } from '@rqa/domain/money';
import { quoteRevision, type QuoteLine, type QuoteRevision } from '@rqa/domain/schemas/quotations';
import { sql, type Expression } from 'kysely';
import type { Context } from '../core/context.ts';
import { invalidFields } from '../core/errors.ts';
import { newId } from '../core/ids.ts';
import type { Writing } from '../core/write.ts';
import type { Db } from '../db/connection.ts';
import { allOf } from '../db/expressions.ts';
import { insertRows } from '../db/inserts.ts';
import type { Select } from '../db/json.ts';
import type { Placeholders } from '../db/prepared.ts';
import type { QuotationRow } from '../db/tables/quotations.ts';
import { preparedSelects, type RowsOf } from '../db/prepared-selects.ts';
import { refreshSearchText } from '../lists/search-text.ts';
import { LINE_COLUMNS, toLine, toStoredLine, type StoredLine } from './stored-lines.ts';

const REVISION_COLUMNS = quoteRevision.omit({ lines: true }).keyof().options;

type RevisionSelects = {
  revisions: Select<Omit<QuoteRevision, 'lines'>>;
  lines: Select<StoredLine & { revision: number }>;
};

/** For `preparedSelects`: a quotation's revisions, or the one with this number, and their lines. */
export const selectRevisions = (
  db: Db,
  quotationId: string | Expression<string>,
  number?: number | Expression<number>,
): RevisionSelects => ({
  revisions: db
    .selectFrom('revisions')
    .select(REVISION_COLUMNS)
    .where('quotationId', '=', quotationId)
    .where(allOf(number !== undefined && sql`"number" = ${number}`))
    .orderBy('number'),
  lines: db
    .selectFrom('lineItems')
    .select(['revision', ...LINE_COLUMNS])
    .where('quotationId', '=', quotationId)
    .where(allOf(number !== undefined && sql`"revision" = ${number}`))
    .orderBy('revision')
    .orderBy('position'),
});

/** Oldest first, each with its lines. */
export function toRevisions(found: RowsOf<RevisionSelects>): QuoteRevision[] {
  const revisions = found.revisions.map((revision) => Object.assign(revision, { lines: [] as QuoteLine[] }));
  const first = revisions[0]?.number ?? 1;
  for (const line of found.lines) revisions[line.revision - first]?.lines.push(toLine(line));
  return revisions;
}

export function latestOf(revisions: QuoteRevision[]): QuoteRevision {
  const latest = revisions.at(-1);
  if (!latest) throw new Error('A quotation is stored without its revision');
  return latest;
}

export const findRevision = preparedSelects(
  (db, { id, number }: Placeholders<{ id: string; number?: number }>) => selectRevisions(db, id, number),
);

export async function currentRevisionOf(
  { db }: Context,
  { id, currentRevision }: Pick<QuotationRow, 'id' | 'currentRevision'>,
): Promise<QuoteRevision> {
  return latestOf(toRevisions(await findRevision(db, { id, number: currentRevision })));
}

interface TypedRevision {
  lines: readonly TypedLine[];
  requestedDate: string;
  requirements: string;
}

/** Checks and prices what was typed. Lines without a key take those of the `earlierLines` that they match. */
export function priceRevision(
  typed: TypedRevision,
  terms: QuoteTerms,
  earlierLines: readonly QuoteLine[] = [],
): RevisionContent {
  const priced = priceLines(typed.lines, terms);
  if (!priced.ok) throw invalidFields(priced.fields);
  const { lines, total } = priced.value;
  const { requestedDate, requirements } = typed;
  return { lines: withKeys(lines, earlierLines, newId), total, requestedDate, requirements };
}

/**
 * Prices the revision that follows `current`. A line that is sent with no `basis` field, as by a tool that knows of
 * none, keeps the basis it had for as long as that gives its price.
 */
export async function priceNextRevision(
  { db }: Context,
  quotation: QuoteTerms & { id: string },
  current: QuoteRevision,
  typed: TypedRevision,
): Promise<RevisionContent> {
  // A line without a key may be one that an earlier revision removed.
  const needsHistory = current.number > 1 && typed.lines.some(({ key }) => key === undefined);
  const revisions = needsHistory ? toRevisions(await findRevision(db, { id: quotation.id })) : [current];
  const earlierLines = revisions.reverse().flatMap(({ lines }) => lines);
  const keyed = priceRevision(typed, quotation, earlierLines);

  const lines = keyed.lines.map((line, index) => {
    const sent = typed.lines[index]?.basis;
    return {
      ...line,
      basis: sent === undefined ? earlierLines.find(({ key }) => key === line.key)?.basis : sent,
    };
  });
  return priceRevision({ ...typed, lines }, quotation);
}

type RevisionColumns = Pick<
  QuotationRow,
  'currentRevision' | 'revisedAt' | 'requestedDate' | 'total' | 'totalHundredths' | 'firstItem' | 'lineCount'
>;

/** The columns that the quotation's row copies from its current revision, so that lists need no join. */
export function revisionColumns(
  number: number,
  { requestedDate, total, lines }: RevisionContent,
  revisedAt: number,
): RevisionColumns {
  return {
    currentRevision: number,
    revisedAt,
    requestedDate,
    total,
    totalHundredths: toHundredths(total),
    firstItem: lines[0]?.description ?? '',
    lineCount: lines.length,
  };
}

export async function appendRevision(
  { db, caller, now }: Writing,
  place: { quotationId: string; number: number },
  { lines, ...content }: RevisionContent,
  note: string,
): Promise<void> {
  const { quotationId, number } = place;
  await insertRows(db, 'revisions', [
    {
      quotationId,
      number,
      id: newId(),
      authorId: caller.id,
      authorName: caller.name,
      authorRole: caller.kind,
      note,
      createdAt: now(),
      ...content,
    },
  ]);
  await insertRows(
    db,
    'lineItems',
    lines.map((line, position) => ({ ...toStoredLine(line), quotationId, revision: number, position })),
  );
  await refreshSearchText(db, 'quotations', quotationId);
}
