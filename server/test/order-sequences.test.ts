import fc from 'fast-check';
import { expect, test } from 'vitest';
import { orderAt, tryTo, withWorkshop } from './support/orders.ts';

const company = withWorkshop();

// Written out from the product's rules, and not from the table that the server uses.
const PATH = ['confirmed', 'assigned', 'in_production', 'qc', 'ready', 'dispatched', 'completed'] as const;
const upTo = (last: string, status: string) =>
  PATH.slice(0, PATH.findIndex((stage) => stage === last) + 1).some((stage) => stage === status);
const after = (status: string) =>
  status === 'cancelled' ? null : PATH[PATH.findIndex((stage) => stage === status) + 1];

/** The status after the move, or null when it must be refused. */
function expectedAfter(status: string, move: string, stage: string): string | null {
  const next = after(status);
  if (move === 'assign') return status === 'confirmed' ? 'assigned' : upTo('qc', status) ? status : null;
  if (move === 'dates' || move === 'instructions') return upTo('ready', status) ? status : null;
  if (move === 'advance') return stage === next ? stage : null;
  if (move === 'updates') return stage === next || stage === status ? stage : null;
  if (move === 'dispatch') return status === 'ready' ? 'dispatched' : null;
  if (move === 'rework') return status === 'qc' ? status : null;
  if (move === 'shipment') return status === 'dispatched' || status === 'completed' ? status : null;
  if (move === 'complete') return status === 'dispatched' ? 'completed' : null;
  return upTo('ready', status) ? 'cancelled' : null;
}

const step = fc.record({
  move: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('advance', 'updates') },
    { weight: 6, arbitrary: fc.constantFrom('assign', 'dates', 'instructions', 'dispatch', 'complete') },
    { weight: 2, arbitrary: fc.constantFrom('rework', 'shipment') },
    { weight: 1, arbitrary: fc.constant('cancel') },
  ),
  stage: fc.constantFrom('in_production', 'qc', 'ready'),
});

test('no sequence of actions skips a stage, reopens an order, or changes a status unaudited', async () => {
  const { server, admin } = company;
  const units = [company.unit, await server.addUnit(admin)];
  const reached = new Set<string>();

  const property = fc.asyncProperty(
    fc.constantFrom(...PATH),
    fc.array(step, { minLength: 8, maxLength: 16 }),
    async (start, steps) => {
      let order = await orderAt(start, company);
      for (const [index, { move, stage }] of steps.entries()) {
        const [holder, other] = order.unitId === units[0].id ? units : units.toReversed();
        const fields = {
          status: stage,
          unitId: other.id,
          productionDue: `2099-01-${10 + index}`,
          text: 'Polish',
          carrier: `Carrier ${index}`,
          reason: 'Withdrawn',
        };
        const reply = await (move === 'updates'
          ? holder.send('POST', `/partner/orders/${order.id}/updates`, { stage, percent: index })
          : tryTo(admin, order, move, fields));
        const [before, expected] = [order, expectedAfter(order.status, move, stage)];
        order = await admin.get(`/orders/${order.id}`);

        if (expected === null) {
          expect(reply.status).toBe(move === 'updates' && !before.unitId ? 404 : 422);
          expect(order).toEqual(before);
          continue;
        }
        expect([reply.status, order.status]).toEqual([200, expected]);
        const alsoRework = move === 'assign' && before.status === 'qc';
        expect(order.timeline).toHaveLength(before.timeline.length + (alsoRework ? 2 : 1));
        if (expected !== before.status) {
          expect(order.timeline.at(-1)).toMatchObject({ from: before.status, to: expected });
          expect(order.updatedAt).toBeGreaterThan(before.updatedAt);
          reached.add(expected);
        }
      }
    },
  );
  // Few random runs take the first step or the last.
  const firstAssignment = ['confirmed', [{ move: 'assign', stage: 'qc' }]];
  const completion = ['dispatched', [{ move: 'complete', stage: 'qc' }]];
  await fc.assert(property, { seed: 5, numRuns: 25, examples: [firstAssignment, completion] });

  expect(reached).toEqual(new Set([...PATH.slice(1), 'cancelled']));
  for (const unit of units) {
    const open = await admin.all(`/orders?unitId=${unit.id}&status=assigned,in_production,qc,ready`);
    expect((await admin.get(`/dashboard?unitId=${unit.id}`)).counts.inProduction).toBe(open.length);
  }
}, 120_000);
