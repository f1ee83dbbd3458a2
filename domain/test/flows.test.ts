import { expect, test } from 'vitest';

import { missingDocumentsProblem } from '../src/documents.ts';
import { isOverdue, nextProductionStage, ORDER_STAGES, orderMoveProblem } from '../src/order-flow.ts';
import { QUOTE_MOVES, QUOTE_STATUSES, quoteMoveProblem } from '../src/quotation-flow.ts';

test('each quotation status allows exactly its moves', () => {
  const allowed = (status) => Object.keys(QUOTE_MOVES).filter((move) => !quoteMoveProblem(status, move));
  expect(Object.fromEntries(QUOTE_STATUSES.map((status) => [status, allowed(status)]))).toEqual({
    submitted: ['open'],
    under_review: ['approve', 'revise', 'reject'],
    revision_requested: ['resubmit'],
    approved: ['convert'],
    rejected: [],
    converted: [],
  });
});

test('production moves one stage at a time and stops at ready', () => {
  expect(ORDER_STAGES.map(nextProductionStage)).toEqual([
    null,
    'in_production',
    'qc',
    'ready',
    null,
    null,
    null,
    null,
  ]);
});

test('an order can be cancelled only before dispatch', () => {
  expect(ORDER_STAGES.filter((stage) => orderMoveProblem(stage, 'cancel'))).toEqual([
    'dispatched',
    'completed',
    'cancelled',
  ]);
});

test('overdue means past the production date and not yet ready', () => {
  const overdueOn = (today) =>
    ORDER_STAGES.filter((status) => isOverdue({ status, productionDue: '2027-03-31' }, today));
  expect(overdueOn('2027-03-31')).toEqual([]);
  expect(overdueOn('2027-04-01')).toEqual(['confirmed', 'assigned', 'in_production', 'qc']);
});

test('only a verified upload satisfies a required kind', () => {
  const uploads = [
    { kind: 'sales_receipt', state: 'pending' },
    { kind: 'id_proof', state: 'rejected' },
  ];
  expect(missingDocumentsProblem(['id_proof', 'sales_receipt'], uploads)).toBe(
    'Missing: sales_receipt, id_proof',
  );
  expect(
    missingDocumentsProblem(['id_proof'], [...uploads, { kind: 'id_proof', state: 'verified' }]),
  ).toBeNull();
});
