import { quotationSummary, type QuotationSummary } from '@rqa/domain/schemas/quotations';
import { unreadCountIn } from '../chat/unread.ts';
import type { Call } from '../core/context.ts';
import { reusable } from '../db/reusable.ts';
import type { QuotationRow } from '../db/tables/quotations.ts';
import { isWanted, loaderArgs, type LoaderArgs, type WantedRows } from '../lists/wanted-rows.ts';

/** A list row, with the few stored values that the detail and the paging need besides. */
export type LoadedSummary = QuotationSummary &
  Pick<QuotationRow, 'serial' | 'rejectReason' | 'orderId'> & { requiredDocuments: string };

const OWN_COLUMNS = [
  'quotations.id',
  'quotations.createdAt',
  'quotations.updatedAt',
  'serial',
  'ref',
  'storeId',
  'customerLabel',
  'type',
  'requestedDate',
  'currency',
  'total',
  'status',
  'currentRevision',
  'reviewerId',
  'resubmitted',
  'waitingSince',
  'threadId',
  'rejectReason',
  'orderId',
] as const;

const findSummaries = reusable((db, args: LoaderArgs) =>
  db
    .selectFrom('quotations')
    .innerJoin('stores', 'stores.id', 'quotations.storeId')
    .leftJoin('admins', 'admins.id', 'quotations.reviewerId')
    .select(OWN_COLUMNS)
    .select(['stores.name as storeName', 'stores.code as storeCode', 'requiredDocuments'])
    .select([
      'admins.name as reviewerName',
      unreadCountIn('quotations.threadId', args.readerId).as('unreadCount'),
    ])
    .where(isWanted(db, 'quotations', args)),
);

export async function loadSummaries(call: Call, wanted: WantedRows): Promise<LoadedSummary[]> {
  const { rows } = await findSummaries(call.db, loaderArgs(call, wanted));
  // In place, since spreading into a row with more fields costs as much as the query.
  return rows.map((row) =>
    Object.assign(row as Omit<typeof row, 'resubmitted'>, {
      resubmitted: row.resubmitted === 1,
      reviewer: row.reviewerId && row.reviewerName ? { id: row.reviewerId, name: row.reviewerName } : null,
    }),
  );
}

const sharedRow = quotationSummary.omit({ unreadCount: true });

/** The list row that every admin is sent when the quotation changes. */
export function listRowOf(quotation: QuotationSummary): Omit<QuotationSummary, 'unreadCount'> {
  return sharedRow.parse(quotation);
}
