import { quotationSummary, type QuotationSummary } from '@rqa/domain/schemas/quotations';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { unreadCountIn } from '../chat/unread.ts';
import type { Db } from '../db/connection.ts';
import { jsonBoolean, jsonObject } from '../db/json.ts';
import type { Bindable } from '../db/prepared.ts';
import type { Tables } from '../db/tables/index.ts';
import { STATUS_COLUMN } from './stored-status.ts';

const OWN_COLUMNS = [
  'quotations.id',
  'quotations.createdAt',
  'quotations.updatedAt',
  'ref',
  'storeId',
  'customerLabel',
  'type',
  'requestedDate',
  'currency',
  'total',
  'currentRevision',
  'waitingSince',
  'threadId',
  'firstItem',
  'lineCount',
  'revisedAt',
  'decidedAt',
  'closedAt',
  'closeReason',
] as const;

/** Selects list rows. Some columns are JSON values, so the rows must be read as JSON. */
export function selectSummaries(
  db: Db,
  readerId: Bindable<string> | undefined,
): SelectQueryBuilder<Tables, 'quotations' | 'stores', QuotationSummary> {
  return db
    .selectFrom('quotations')
    .innerJoin('stores', 'stores.id', 'quotations.storeId')
    .select(OWN_COLUMNS)
    .select((row) => [
      STATUS_COLUMN,
      'stores.name as storeName',
      'stores.code as storeCode',
      jsonObject(db, row.selectFrom('admins').select(['id', 'name']).whereRef('id', '=', 'reviewerId')).as(
        'reviewer',
      ),
      jsonBoolean(db, row.ref('resubmitted')).as('resubmitted'),
      row
        .case()
        .when('tookNumbers', 'is not', null)
        .then(jsonBoolean(db, row.ref('tookNumbers').$notNull()))
        .end()
        .as('tookNumbers'),
      row
        .case()
        .when('quotations.status', '=', 'approved')
        .then(
          row
            .selectFrom('documents')
            .select(({ fn }) => fn.countAll<number>().as('count'))
            .whereRef('quotationId', '=', 'quotations.id')
            .where('state', '=', 'pending')
            .$asScalar(),
        )
        .else(row.lit(0))
        .end()
        .as('documentsToCheck'),
      unreadCountIn('quotations.threadId', readerId).as('unreadCount'),
    ]);
}

const sharedRow = z.compile(quotationSummary.omit({ unreadCount: true }));

/** The list row that every admin is sent when the quotation changes. */
export function listRowOf(quotation: QuotationSummary): Omit<QuotationSummary, 'unreadCount'> {
  return sharedRow.parse(quotation);
}
