import type { GoodsType } from '@rqa/domain/quotation-flow';
import type { AuthorRole } from '@rqa/domain/roles';
import type { OfficeNote } from '@rqa/domain/schemas/office-notes';
import type { Generated, Selectable } from 'kysely';
import type { StoredStatus } from '../../quotations/stored-status.ts';
import type { Flag } from '../columns.ts';

/** The columns that the list machinery needs, which quotations and orders share. */
export interface ListedColumns<Status> {
  serial: Generated<number>;
  id: string;
  ref: string;
  storeId: string;
  customerLabel: string;
  type: GoodsType;
  status: Status;
  currency: string;
  total: string;
  totalHundredths: number;
  /** The thread with the store. */
  threadId: string;
  searchText: string;
  createdAt: number;
  updatedAt: number;
}

export interface QuotationTables {
  quotations: ListedColumns<StoredStatus> & {
    requestedDate: string;
    currentRevision: number;
    revisedAt: number;
    firstItem: string;
    lineCount: number;
    rejectReason: string | null;
    /** When it was approved or rejected. */
    decidedAt: number | null;
    closedAt: number | null;
    closeReason: string | null;
    restartedFromId: string | null;
    restartedAsId: string | null;
    reviewerId: string | null;
    /** The last admin to open it, and when. The review queue leaves it to them for a while. */
    openedBy: string | null;
    openedAt: number | null;
    resubmitted: Flag;
    tookNumbers: Flag | null;
    waitingSince: number;
    /** Orders the `waiting` sort. */
    queuePosition: number;
    /** Null once the quotation is decided or the reminder sent. */
    remindAt: number | null;
    orderId: string | null;
  };
  /** Maintained by triggers. */
  quotationCounts: { storeId: string; type: GoodsType; status: StoredStatus; count: number };
  revisions: {
    quotationId: string;
    number: number;
    id: string;
    authorId: string;
    authorName: string;
    authorRole: AuthorRole;
    note: string;
    requestedDate: string;
    requirements: string;
    total: string;
    createdAt: number;
  };
  /** Spelled out, so that a new line field does not compile until it has a column. */
  lineItems: {
    quotationId: string;
    revision: number;
    position: number;
    key: string;
    description: string;
    quantity: number;
    unitPrice: string;
    metal: string | null;
    stoneType: string | null;
    caratWeight: string | null;
    /** JSON. */
    basis: string | null;
    lineTotal: string;
  };
  /** Points at each approved line, once for each of its likenesses, for looking up past prices. */
  approvedLines: {
    likeness: string;
    approvedAt: number;
    quotationId: string;
    revision: number;
    position: number;
  };
  officeNotes: OfficeNote & { quotationId: string };
  referenceCounters: { prefix: string; last: number };
}

export type QuotationRow = Selectable<QuotationTables['quotations']>;
