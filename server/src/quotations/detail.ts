import { officeNote } from '@rqa/domain/schemas/office-notes';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { sql, type RawBuilder } from 'kysely';
import { selectTimeline } from '../audit/audit-log.ts';
import { readerOf } from '../chat/unread.ts';
import type { Caller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { notFound } from '../core/errors.ts';
import { preparedSelects } from '../db/prepared-selects.ts';
import type { Placeholders } from '../db/prepared.ts';
import { selectDocuments, toDocument } from '../documents/read.ts';
import { requiredDocumentsOf } from '../stores/stores.ts';
import { latestOf, selectRevisions, toRevisions } from './revisions.ts';
import { selectSummaries } from './summaries.ts';

export function maySeeQuotation(caller: Caller, quotation: { storeId: string }): boolean {
  return caller.kind === 'admin' || caller.partyId === quotation.storeId;
}

const refOf = (idColumn: string): RawBuilder<string | null> =>
  sql`(select "ref" from "quotations" as "other" where "other"."id" = ${sql.ref(`quotations.${idColumn}`)})`;

const findQuotation = preparedSelects(
  (db, { id, readerId }: Placeholders<{ id: string; readerId: string | undefined }>) => ({
    summaries: selectSummaries(db, readerId)
      .select(['rejectReason', 'orderId', 'requiredDocuments', 'restartedFromId', 'restartedAsId'])
      .select([refOf('restartedFromId').as('restartedFromRef'), refOf('restartedAsId').as('restartedAsRef')])
      .where('quotations.id', '=', id),
    ...selectRevisions(db, id),
    documents: selectDocuments(db, id),
    timeline: selectTimeline(db, id),
    notes: db
      .selectFrom('officeNotes')
      .select(officeNote.keyof().options)
      .where('quotationId', '=', id)
      .orderBy('createdAt')
      .orderBy('id'),
  }),
);

/** Answers 404 for another store's quotation. */
export async function readQuotation({ db, caller }: Call, id: string): Promise<QuotationDetail> {
  const found = await findQuotation(db, { id, readerId: readerOf(caller) });
  const [row] = found.summaries;
  if (!row || !maySeeQuotation(caller, row)) throw notFound('quotation');
  const revisions = toRevisions(found);
  const { lines, requirements } = latestOf(revisions);
  return Object.assign(row, {
    requirements,
    lines,
    revisions,
    documents: found.documents.map(toDocument),
    requiredKinds: requiredDocumentsOf(row)[row.type],
    timeline: found.timeline,
    notes: caller.kind === 'admin' ? found.notes : [],
  });
}
