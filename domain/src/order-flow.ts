import type { GoodsType } from './quotation-flow.ts';

/** The path of an order that is not cancelled, in order. */
export const ORDER_PATH = [
  'confirmed',
  'assigned',
  'in_production',
  'qc',
  'ready',
  'dispatched',
  'completed',
] as const;
export const ORDER_STAGES = [...ORDER_PATH, 'cancelled'] as const;
export type OrderStage = (typeof ORDER_STAGES)[number];

export const ORDER_STAGE_LABELS: Record<OrderStage, string> = {
  confirmed: 'Confirmed',
  assigned: 'Assigned',
  in_production: 'In production',
  qc: 'Quality check',
  ready: 'Ready',
  dispatched: 'Dispatched',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** The stages that a unit's update or an admin's Advance can reach. */
export const PRODUCTION_STAGES = ['in_production', 'qc', 'ready'] as const;
export type ProductionStage = (typeof PRODUCTION_STAGES)[number];

/** Counted as "In production" on the dashboard, and as a unit's open load. */
export const WITH_UNIT_STAGES: readonly OrderStage[] = ['assigned', ...PRODUCTION_STAGES];
export const BEFORE_READY_STAGES: readonly OrderStage[] = ['confirmed', 'assigned', 'in_production', 'qc'];
const BEFORE_DISPATCH_STAGES: readonly OrderStage[] = [...BEFORE_READY_STAGES, 'ready'];

const ORDER_MOVES = {
  assign: { verb: 'assign a unit to', from: BEFORE_READY_STAGES },
  dates: { verb: 'change the dates of', from: BEFORE_DISPATCH_STAGES },
  instruct: { verb: 'add an instruction to', from: BEFORE_DISPATCH_STAGES },
  report: { verb: 'report progress on', from: WITH_UNIT_STAGES },
  advance: { verb: 'advance', from: ['assigned', 'in_production', 'qc'] },
  rework: { verb: 'record rework on', from: ['qc'] },
  dispatch: { verb: 'dispatch', from: ['ready'] },
  shipment: { verb: 'correct the shipment of', from: ['dispatched', 'completed'] },
  complete: { verb: 'complete', from: ['dispatched'] },
  cancel: { verb: 'cancel', from: BEFORE_DISPATCH_STAGES },
} satisfies Record<string, { verb: string; from: readonly OrderStage[] }>;
export type OrderMove = keyof typeof ORDER_MOVES;

/** Why the move is not allowed, or null when it is. */
export function orderMoveProblem(status: OrderStage, move: OrderMove): string | null {
  const { verb, from }: { verb: string; from: readonly OrderStage[] } = ORDER_MOVES[move];
  return from.includes(status)
    ? null
    : `Cannot ${verb} this order: its status is ${ORDER_STAGE_LABELS[status]}`;
}

export function nextProductionStage(status: OrderStage): ProductionStage | null {
  const next = ORDER_STAGES[ORDER_STAGES.indexOf(status) + 1];
  return PRODUCTION_STAGES.find((stage) => stage === next) ?? null;
}

export function isOverdue(
  order: { status: OrderStage; productionDue: string | null },
  today: string,
): boolean {
  return (
    order.productionDue !== null && today > order.productionDue && BEFORE_READY_STAGES.includes(order.status)
  );
}

/** The day promised to the store has gone by, and the goods have not left. */
export function isPastPromise(order: { status: OrderStage; promisedDate: string }, today: string): boolean {
  return today > order.promisedDate && BEFORE_DISPATCH_STAGES.includes(order.status);
}

/** The order is still with a unit that has been deactivated. */
export function isWithInactiveUnit(order: { status: OrderStage; unitActive: boolean | null }): boolean {
  return order.unitActive === false && WITH_UNIT_STAGES.includes(order.status);
}

/** True when the admin has to accept that production ends after the promised date. */
export function breaksPromise(productionDue: string | null, promisedDate: string): boolean {
  return productionDue !== null && productionDue > promisedDate;
}

export function canTakeOrder(
  unit: { active: boolean; capabilities: readonly GoodsType[] },
  type: GoodsType,
): boolean {
  return unit.active && unit.capabilities.includes(type);
}

export const ORDER_SORTS = ['newest', 'due', 'total'] as const;
export type OrderSort = (typeof ORDER_SORTS)[number];
