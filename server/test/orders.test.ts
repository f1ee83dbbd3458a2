import { describe, expect, test } from 'vitest';
import { say } from './support/chat.ts';
import { act, orderAt, tryTo, withWorkshop } from './support/orders.ts';

const company = withWorkshop();
const bodiesIn = async (threadId: string) =>
  (await company.admin.all(`/threads/${threadId}/messages?afterSeq=0`)).map(({ body }) => body);

describe('assigning', () => {
  test('only active, capable units are offered or accepted, each with its open load', async () => {
    const { server, admin } = company;
    const busy = await server.addUnit(admin);
    const stonesOnly = await server.addUnit(admin, { name: 'Cutters', capabilities: ['raw_stone'] });
    const closed = await server.addUnit(admin, { name: 'Old works', active: false });
    for (const stage of ['assigned', 'ready', 'dispatched'] as const)
      await orderAt(stage, { ...company, unit: busy });

    const order = await orderAt('confirmed', company);
    expect((await admin.get(`/orders/${order.id}/eligible-units`)).items).toMatchObject([
      { id: company.unit.id, openLoad: 0 },
      { id: busy.id, openLoad: 2 },
    ]);
    const refusalFor = async (unitId: string) =>
      (await tryTo(admin, order, 'assign', { unitId, productionDue: '2099-01-01' })).body.fields;
    expect(await refusalFor(stonesOnly.id)).toEqual({ unitId: 'Cutters does not take jewellery orders' });
    expect(await refusalFor(closed.id)).toEqual({ unitId: 'Old works is deactivated' });
    expect(await refusalFor(order.id)).toEqual({ unitId: 'No such unit' });
  });

  test('production after the promised date must be accepted, and that is audited', async () => {
    const order = await orderAt('confirmed', company);
    const late = { unitId: company.unit.id, productionDue: '2100-01-01', instruction: 'Matt finish' };
    expect((await tryTo(company.admin, order, 'assign', late)).body).toMatchObject({
      message: '1 Jan 2100 is after the promised date, 31 Dec 2099',
      fields: { acceptLate: expect.any(String) },
    });
    expect(await act(company.admin, order, 'assign', { ...late, acceptLate: true })).toMatchObject({
      status: 'assigned',
      instructions: [{ text: 'Matt finish', authorName: company.admin.name }],
      timeline: [
        { action: 'order.confirm' },
        { action: 'order.assign', from: 'confirmed', to: 'assigned' },
        { action: 'order.accept_late' },
        { action: 'order.instruct' },
      ],
    });
  });

  test('a change of unit keeps the stage and tells both units; a returning unit gets its old thread', async () => {
    const { server, admin, unit } = company;
    const other = await server.addUnit(admin);
    const first = await orderAt('qc', company);
    const to = (unitId: string) => ({ unitId, productionDue: '2099-11-05' });
    expect((await tryTo(admin, first, 'assign', to(unit.id))).status).toBe(422);

    const moved = await act(admin, first, 'assign', to(other.id));
    expect(moved).toMatchObject({ status: 'qc', unitId: other.id, productionDue: '2099-11-05' });
    expect(moved.timeline.at(-2)).toMatchObject({ action: 'order.change_unit', from: unit.id, to: other.id });
    expect((await bodiesIn(first.unitThreadId)).at(-1)).toContain('moved to another unit');
    expect(await bodiesIn(moved.unitThreadId)).toEqual([
      `${first.ref} is assigned to you, production due 5 Nov 2099.`,
    ]);

    const back = await act(admin, moved, 'assign', to(unit.id));
    expect(back.unitThreadId).toBe(first.unitThreadId);
    expect(back.threads.map(({ audience }) => audience)).toEqual(['store', 'unit', 'unit']);
  });
});

test('dates change until dispatch, and the audit trail says from what to what', async () => {
  const { admin } = company;
  const order = await orderAt('ready', company);
  expect((await tryTo(admin, order, 'dates', { promisedDate: order.promisedDate })).status).toBe(422);
  expect((await tryTo(admin, order, 'dates', { promisedDate: '2099-11-30' })).status).toBe(422);
  const changed = await act(admin, order, 'dates', { promisedDate: '2099-12-01' });
  expect(changed.timeline.at(-1).note).toBe('Promised: 31 Dec 2099 → 1 Dec 2099');
  expect((await tryTo(admin, order, 'dates', { promisedDate: '2099-12-09' })).status).toBe(409);
});

test('dispatching needs a carrier and notifies; cancelling needs a reason', async () => {
  const { admin } = company;
  const order = await orderAt('ready', company);
  expect((await tryTo(admin, order, 'cancel')).body.fields).toEqual({ reason: 'Reason required' });
  expect((await tryTo(admin, order, 'dispatch', { carrier: ' ' })).body.fields).toEqual({
    carrier: 'Carrier required',
  });
  const shipment = { carrier: 'Sequel', trackingRef: 'AWB 4471' };
  expect(await act(admin, order, 'dispatch', shipment)).toMatchObject({ status: 'dispatched', ...shipment });
  expect((await admin.get('/notifications')).items[0]).toMatchObject({
    category: 'dispatch',
    subjectId: order.id,
  });
});

test("an order's unread count covers all of its threads", async () => {
  const order = await orderAt('assigned', company);
  await say(company.store, order.threadId, 'Any news?');
  await say(company.unit, order.unitThreadId, 'Which clasp?');
  await say(company.unit, order.unitThreadId, 'Lobster?');
  expect(await company.admin.get(`/orders/${order.id}`)).toMatchObject({
    unreadCount: 3,
    threads: [{ unreadCount: 1 }, { unreadCount: 2 }],
  });
});

test('the list filters, searches and sorts, across pages', async () => {
  const { server, admin } = company;
  const parties = { admin, store: await server.addStore(admin), unit: await server.addUnit(admin) };
  const make = (stage, customerLabel: string, unitPrice: string, requestedDate: string) =>
    orderAt(stage, parties, {
      customerLabel,
      requestedDate,
      lines: [{ description: 'Ring', quantity: 1, unitPrice }],
    });
  await make('confirmed', 'Bose', '900', '2099-12-20');
  await make('qc', 'Ahuja', '10000', '2099-12-25');
  await make('completed', 'शर्मा', '50', '2099-12-10');

  const customers = async (query: string) =>
    (await admin.all(`/orders?limit=2&storeId=${parties.store.id}&${query}`)).map(
      (order) => order.customerLabel,
    );
  expect(await customers('')).toEqual(['शर्मा', 'Ahuja', 'Bose']);
  expect(await customers('sort=due')).toEqual(['शर्मा', 'Bose', 'Ahuja']);
  expect(await customers('sort=total')).toEqual(['Ahuja', 'Bose', 'शर्मा']);
  expect(await customers('status=confirmed,qc')).toEqual(['Ahuja', 'Bose']);
  expect(await customers(`unitId=${parties.unit.id}`)).toEqual(['शर्मा', 'Ahuja']);
  expect(await customers('q=HUJ')).toEqual(['Ahuja']);
  expect(await customers('type=raw_stone')).toEqual([]);
  expect(await customers('overdue=true&status=completed')).toEqual([]);
});
