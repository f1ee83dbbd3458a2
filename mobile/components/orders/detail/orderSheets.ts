import type { OrderDetail } from '@rqa/domain/schemas/orders';

export type OrderSheetName =
  'dates' | 'instruct' | 'advance' | 'rework' | 'dispatch' | 'shipment' | 'complete' | 'cancel';

export interface OrderSheetProps {
  order: OrderDetail;
  onClose: () => void;
}

/** The props of a section of the order screen that has action buttons. */
export interface OrderPartProps {
  order: OrderDetail;
  onAsk: (move: OrderSheetName | 'assign') => void;
}
