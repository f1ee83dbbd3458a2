import { orderMoveProblem } from '@rqa/domain/order-flow';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useCanWrite } from '@/hooks/actions/usePendingWrite';

import type { OrderPartProps } from './orderSheets';

type MoveButtonProps = OrderPartProps &
  Omit<ButtonProps, 'onPress'> & { move: Parameters<OrderPartProps['onAsk']>[0] };

/** Shown only while the order's status allows the move, and disabled offline or while another is not confirmed. */
export function MoveButton({ order, move, onAsk, ...button }: MoveButtonProps): ReactElement | null {
  const canWrite = useCanWrite(order.id);
  if (orderMoveProblem(order.status, move) !== null) return null;
  return <Button {...button} disabled={!canWrite} onPress={() => onAsk(move)} />;
}
