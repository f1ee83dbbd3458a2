// A closed quotation keeps its status in every answer, but is stored under `closed_<status>`. Every sort index and
// counter is split by the stored status, so filters and counts leave closed quotations out without reading them.
import { CLOSABLE_STATUSES } from '@rqa/domain/quotation-actions';
import type { QuoteStatus } from '@rqa/domain/quotation-flow';
import { sql } from 'kysely';

export type StoredStatus = QuoteStatus | `closed_${QuoteStatus}`;

export const closedStatus = (status: QuoteStatus): StoredStatus => `closed_${status}`;
export const CLOSED_STATUSES = CLOSABLE_STATUSES.map(closedStatus);

export const statusOf = (stored: StoredStatus): QuoteStatus => stored.replace('closed_', '') as QuoteStatus;

/** `statusOf` in SQL. Select this in place of the `status` column. */
export const STATUS_COLUMN = sql<QuoteStatus>`replace("quotations"."status", 'closed_', '')`.as('status');
