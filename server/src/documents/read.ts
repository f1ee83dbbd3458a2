import type { QuoteDocument } from '@rqa/domain/schemas/files';
import type { Context } from '../core/context.ts';
import { reusable } from '../db/reusable.ts';
import { urlOfFile } from '../files/access.ts';

const findDocuments = reusable((db, { quotationId }: { quotationId: string }) =>
  db
    .selectFrom('documents')
    .innerJoin('files', 'files.id', 'documents.fileId')
    .selectAll('documents')
    .select(['name', 'mime', 'sizeBytes'])
    .where('quotationId', '=', quotationId)
    .orderBy('uploadedAt')
    .orderBy('documents.id'),
);

/** Oldest first. */
export async function documentsOf({ db }: Context, quotationId: string): Promise<QuoteDocument[]> {
  const { rows } = await findDocuments(db, { quotationId });
  return rows.map(({ fileId, ...document }) => ({ ...document, fileUrl: urlOfFile(fileId) }));
}
