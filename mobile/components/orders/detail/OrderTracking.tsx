import { useNavigation } from '@react-navigation/native';
import { nextProductionStage, ORDER_STAGE_LABELS, type OrderStage } from '@rqa/domain/order-flow';
import type { OrderDetail } from '@rqa/domain/schemas/orders';
import { useDeferredValue, useState, type ComponentType, type ReactElement } from 'react';

import { AuditTimeline } from '@/components/shared/records/AuditTimeline';
import { StackHeader } from '@/components/shared/frames/StackHeader';
import { FullRecordButton } from '@/components/shared/records/FullRecordButton';
import { PendingNotice } from '@/components/shared/records/PendingNotice';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { usePendingWrite } from '@/hooks/actions/usePendingWrite';
import { useOrderDetail } from '@/hooks/orders/orderQueries';

import { AdvanceSheet } from './AdvanceSheet';
import { CancellationSheet } from './CancellationSheet';
import { CompletionSheet } from './CompletionSheet';
import { DatesSheet } from './DatesSheet';
import { DispatchSheet, ShipmentSheet } from './DispatchSheet';
import { InstructionSheet } from './InstructionSheet';
import { MoveButton } from './MoveButton';
import { OrderChats } from './OrderChats';
import { OrderedGoods } from './OrderedGoods';
import { OrderOverview } from './OrderOverview';
import type { OrderSheetName, OrderSheetProps } from './orderSheets';
import { ProductionPlan } from './ProductionPlan';
import { ReworkSheet } from './ReworkSheet';
import { SharedFiles } from './SharedFiles';
import { StageTimeline } from './StageTimeline';
import { WorkLog } from './WorkLog';

type Move = OrderSheetName | 'assign';

const SHEETS: Record<OrderSheetName, ComponentType<OrderSheetProps>> = {
  dates: DatesSheet,
  instruct: InstructionSheet,
  advance: AdvanceSheet,
  rework: ReworkSheet,
  dispatch: DispatchSheet,
  shipment: ShipmentSheet,
  complete: CompletionSheet,
  cancel: CancellationSheet,
};

function nextStep(status: OrderStage): { move: Move; label: string } | null {
  if (status === 'confirmed') return { move: 'assign', label: 'Assign unit' };
  if (status === 'ready') return { move: 'dispatch', label: 'Mark dispatched' };
  if (status === 'dispatched') return { move: 'complete', label: 'Mark completed' };
  const stage = nextProductionStage(status);
  return stage && { move: 'advance', label: `Advance to ${ORDER_STAGE_LABELS[stage]}` };
}

/** An order's screen. The move to its next status is at the foot; the others are beside what they change. */
export function OrderTracking({ order }: { order: OrderDetail }): ReactElement {
  const navigation = useNavigation();
  const { refetch, error } = useOrderDetail(order.id);
  const [sheet, setSheet] = useState<OrderSheetName | null>(null);
  const pastFirstPaint = useDeferredValue(true, false);
  const part = {
    order,
    onAsk: (move: Move) =>
      move === 'assign' ? navigation.navigate('AssignUnit', { id: order.id }) : setSheet(move),
  };
  const pending = usePendingWrite(order.id);
  const step = nextStep(order.status);
  const OpenSheet = sheet && SHEETS[sheet];

  return (
    <>
      <ScrollScreen
        onRefresh={refetch}
        header={<StackHeader title="Order details" offlineDetail="Actions need a connection" />}
        footer={
          (step || pending) && (
            <>
              {!sheet && <PendingNotice id={order.id} />}
              {step && <MoveButton {...part} {...step} />}
            </>
          )
        }
      >
        {error && error.kind !== 'offline' && (
          <Notice
            kind="warning"
            title="Could not refresh"
            message={error.message}
            action={{ label: 'Retry', onPress: () => void refetch() }}
          />
        )}
        <OrderOverview {...part} />
        <OrderChats order={order} />
        <ProductionPlan {...part} />
        <StageTimeline order={order} />
        {pastFirstPaint && (
          <>
            <WorkLog {...part} />
            <SharedFiles order={order} />
            <OrderedGoods order={order} />
            <SectionHeading title="History" />
            <AuditTimeline events={order.timeline} />
            <FullRecordButton quotationId={order.quotationId} />
            <MoveButton
              {...part}
              move="cancel"
              label="Cancel order"
              icon="close-circle-outline"
              variant="plainDanger"
            />
          </>
        )}
      </ScrollScreen>
      {OpenSheet && <OpenSheet order={order} onClose={() => setSheet(null)} />}
    </>
  );
}
