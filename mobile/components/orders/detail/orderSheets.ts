import type { OrderDetail } from '@rqa/domain/schemas/orders';

export type OrderSheetName = 'dates' | 'instruct' | 'advance' | 'dispatch' | 'complete' | 'cancel';

export interface OrderSheetProps {
  order: OrderDetail;
  onClose: () => void;
}

/** A part of the order's screen that offers actions. */
export interface OrderPartProps {
  order: OrderDetail;
  onAsk: (move: OrderSheetName | 'assign') => void;
}
