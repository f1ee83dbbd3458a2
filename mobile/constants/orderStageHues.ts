import type { OrderStage } from '@rqa/domain/order-flow';

import type { Hue } from './theme';

export const ORDER_STAGE_HUES: Record<OrderStage, Hue> = {
  confirmed: 'blue',
  assigned: 'sky',
  in_production: 'amber',
  qc: 'violet',
  ready: 'green',
  dispatched: 'accent',
  completed: 'grey',
  cancelled: 'red',
};
