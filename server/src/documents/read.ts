import type { QuoteDocument } from '@rqa/domain/schemas/files';
import type { Expression, SelectQueryBuilder } from 'kysely';
import type { Context } from '../core/context.ts';
import type { Db } from '../db/connection.ts';
import type { Bindable } from '../db/prepared.ts';
import type { Tables } from '../db/tables/index.ts';
import { urlOfFile } from '../files/access.ts';

type StoredDocument = Omit<QuoteDocument, 'fileUrl'> & { fileId: string };

/** Oldest first. */
export function selectDocuments(
  db: Db,
  quotationId: Bindable<string> | Expression<string>,
): SelectQueryBuilder<Tables, 'documents' | 'files', StoredDocument> {
  return db
    .selectFrom('documents')
    .innerJoin('files', 'files.id', 'documents.fileId')
    .select(['documents.id', 'quotationId', 'kind', 'state', 'rejectReason', 'uploadedAt', 'updatedAt'])
    .select(['fileId', 'name', 'mime', 'sizeBytes'])
    .where('quotationId', '=', quotationId)
    .orderBy('uploadedAt')
    .orderBy('documents.id');
}

export async function readDocument({ db }: Context, id: string): Promise<QuoteDocument> {
  const { quotationId } = await db
    .selectFrom('documents')
    .select('quotationId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return toDocument(
    await selectDocuments(db, quotationId).where('documents.id', '=', id).executeTakeFirstOrThrow(),
  );
}

export function toDocument(row: StoredDocument): QuoteDocument {
  return Object.assign(row, { fileUrl: urlOfFile(row.fileId) });
}
