import { expect, test } from 'vitest';
import { draft } from './support/chat.ts';
import { act, orderAt, withWorkshop } from './support/orders.ts';

const company = withWorkshop();

const report = (unit, { id }, stage: string, percent = 50, note?: string) =>
  unit.send('POST', `/partner/orders/${id}/updates`, { stage, percent, note });

/** All that a partner can read of its orders, as text. */
const seenBy = async (partner, { id }) =>
  JSON.stringify([
    await partner.get(`/partner/orders/${id}`),
    await partner.all('/partner/orders'),
    await partner.all('/partner/threads'),
  ]);

test('a unit is shown what to make, but no price, customer or store thread', async () => {
  const lines = [{ description: 'Kada', quantity: 2, unitPrice: '77123.45' }];
  const assigned = await orderAt('assigned', company, { customerLabel: 'Mrs Secret', lines });
  const order = await act(company.admin, assigned, 'instructions', { text: 'Matt finish' });

  const seen =
    (await seenBy(company.unit, order)) +
    JSON.stringify((await report(company.unit, order, 'in_production')).body);
  for (const shown of ['Kada', 'Matt finish', 'Size 12', order.productionDue, order.unitThreadId])
    expect(seen).toContain(shown);
  for (const hidden of [
    '77123.45',
    order.total,
    'Secret',
    order.threadId,
    order.storeName,
    order.quotationId,
  ])
    expect(seen).not.toContain(hidden);
  expect((await company.unit.send('GET', `/threads/${order.threadId}/messages`)).status).toBe(404);
  expect(await company.unit.all('/partner/orders?q=secret')).toEqual([]);
});

test('a store follows progress, but sees no instruction, unit note or unit thread', async () => {
  const order = await act(company.admin, await orderAt('assigned', company), 'instructions', {
    text: 'Use old stock',
  });
  await report(company.unit, order, 'in_production', 35, 'Recast once');

  expect(await company.store.get(`/partner/orders/${order.id}`)).toMatchObject({
    status: 'in_production',
    total: order.total,
    updates: [{ stage: 'in_production', percent: 35 }],
  });
  const seen = await seenBy(company.store, order);
  for (const hidden of ['old stock', 'Recast', order.unitThreadId, order.unitId])
    expect(seen).not.toContain(hidden);
  expect((await company.store.send('GET', `/threads/${order.unitThreadId}/messages`)).status).toBe(404);
  expect((await report(company.store, order, 'qc')).status).toBe(403);
});

test("another store's or unit's order does not exist", async () => {
  const { server, admin } = company;
  const order = await orderAt('assigned', company);
  const otherUnit = await server.addUnit(admin);
  for (const stranger of [await server.addStore(admin), otherUnit]) {
    expect((await stranger.send('GET', `/partner/orders/${order.id}`)).status).toBe(404);
    expect(await stranger.all(`/partner/orders?storeId=${order.storeId}&unitId=${order.unitId}`)).toEqual([]);
  }
  expect((await report(otherUnit, order, 'in_production')).status).toBe(404);
});

test('a replaced unit can read its own thread, and nothing else of the order', async () => {
  const { server, admin } = company;
  const replaced = await server.addUnit(admin);
  const before = await orderAt('in_production', { ...company, unit: replaced });
  const [former, current] = [await replaced.connect(), await company.unit.connect()];
  const order = await act(admin, before, 'assign', { unitId: company.unit.id, productionDue: '2099-01-01' });
  await act(admin, order, 'advance', { status: 'qc' });

  expect(await replaced.all('/partner/orders')).toEqual([]);
  expect((await replaced.send('GET', `/partner/orders/${order.id}`)).status).toBe(404);
  expect((await report(replaced, order, 'qc')).status).toBe(404);
  expect((await replaced.send('GET', `/threads/${order.unitThreadId}/messages`)).status).toBe(404);
  expect(await replaced.all('/partner/threads')).toMatchObject([{ id: before.unitThreadId }]);
  expect(await replaced.all(`/threads/${before.unitThreadId}/messages`)).toHaveLength(2);
  expect(
    (await replaced.send('POST', `/threads/${before.unitThreadId}/messages`, draft('Why?'))).status,
  ).not.toBe(200);

  await expect.poll(() => current.received('status:changed')).toMatchObject([{ to: 'qc' }]);
  expect(current.received('status:changed')[0]).not.toHaveProperty('row');
  expect([...former.received('status:changed'), ...former.received('record:changed')]).toEqual([]);
});

test("an update within a stage alerts the admins and spoils no admin's edit", async () => {
  const order = await orderAt('in_production', company);
  expect((await report(company.unit, order, 'in_production', 101)).body.fields).toHaveProperty('percent');
  expect((await report(company.unit, order, 'ready')).body.fields).toHaveProperty('stage');
  await report(company.unit, order, 'in_production', 60, 'Stones set');

  expect((await company.admin.get('/notifications')).items[0]).toMatchObject({
    category: 'production',
    subjectId: order.id,
  });
  expect((await act(company.admin, order, 'instructions', { text: 'Polish twice' })).updates).toMatchObject([
    { stage: 'in_production', percent: 60, note: 'Stones set', authorName: 'Workshop', authorRole: 'unit' },
  ]);
});

test("neither the store nor a later unit learns of the office's and an earlier unit's doings", async () => {
  const { server, admin, store, unit } = company;
  const earlier = await server.addUnit(admin);
  const started = await orderAt('in_production', { ...company, unit: earlier });
  await report(earlier, started, 'in_production', 40, 'Our polisher is ill');
  const listeners = [await store.connect(), await unit.connect()];
  const moved = await act(admin, started, 'assign', {
    unitId: unit.id,
    productionDue: '2999-01-01',
    acceptLate: true,
    instruction: 'Hurry',
  });
  await report(unit, moved, 'qc', 90, 'Taken over');

  expect(
    (await unit.get(`/partner/orders/${moved.id}`)).updates.map(({ note }) => note).filter(Boolean),
  ).toEqual(['Taken over']);
  for (const { received } of listeners) await expect.poll(() => received('status:changed')).toHaveLength(1);
  const [toStore, toUnit] = listeners.map(({ received }) =>
    received('record:changed').map(({ action }) => action),
  );
  expect(toStore).toEqual([]);
  expect(toUnit).toContain('order.change_unit');
  expect(toUnit).not.toContain('order.accept_late');
});
