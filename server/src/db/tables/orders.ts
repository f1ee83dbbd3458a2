import type { DocumentKind, DocumentState } from '@rqa/domain/documents';
import type { OrderStage } from '@rqa/domain/order-flow';
import type { Instruction, ProductionUpdate } from '@rqa/domain/schemas/orders';
import type { Selectable } from 'kysely';
import type { Flag } from '../columns.ts';
import type { ListedColumns } from './quotations.ts';

export interface OrderTables {
  documents: {
    id: string;
    quotationId: string;
    kind: DocumentKind;
    fileId: string;
    state: DocumentState;
    rejectReason: string | null;
    uploadedAt: number;
    updatedAt: number;
  };
  orders: ListedColumns<OrderStage> & {
    quotationId: string;
    unitId: string | null;
    unitThreadId: string | null;
    promisedDate: string;
    productionDue: string | null;
    carrier: string | null;
    trackingRef: string | null;
    cancelReason: string | null;
    confirmedBy: string;
    /** The part of `searchText` that the unit may read. */
    unitSearchText: string;
  };
  /** Maintained by triggers. `unitId` is '' for orders with no unit. */
  orderCounts: { status: OrderStage; unitId: string; storeId: string; count: number };
  instructions: Instruction;
  productionUpdates: Omit<ProductionUpdate, 'rework'> & { rework: Flag };
  /** The documents that the order's present unit may open. */
  sharedDocuments: { orderId: string; documentId: string };
}

export type OrderRow = Selectable<OrderTables['orders']>;
