import { expect, test } from 'vitest';
import { download } from './support/files.ts';
import { act, attach, confirmable, orderAt, tryTo, withWorkshop } from './support/orders.ts';

const company = withWorkshop();

const lastSaid = async (partner, threadId: string) =>
  (await partner.all(`/threads/${threadId}/messages?afterSeq=0`)).map(({ body }) => body).at(-1);
const report = (unit, { id }, stage: string, percent: number) =>
  unit.post(`/partner/orders/${id}/updates`, { stage, percent });
const rowOf = async ({ ref }) => (await company.admin.get(`/orders?q=${ref}`)).items[0];
const found = async (caller, path: string) => (await caller.all(path)).map(({ id }) => id);

test('the unit is told of a new production date, and the store of a new promise, each of its own only', async () => {
  const { admin, store, unit } = company;
  let order = await act(admin, await orderAt('assigned', company), 'dates', { productionDue: '2099-11-20' });
  const toUnit = `Production of ${order.ref} is now due 20 Nov 2099.`;
  expect(await lastSaid(unit, order.unitThreadId)).toBe(toUnit);
  expect(await lastSaid(store, order.threadId)).toBeUndefined();

  order = await act(admin, order, 'dates', { productionDue: '2099-11-20', promisedDate: '2099-12-05' });
  expect(await lastSaid(store, order.threadId)).toBe(`${order.ref} is now promised for 5 Dec 2099.`);
  expect((await tryTo(admin, order, 'dates', { productionDue: '2099-12-06' })).status).toBe(422);
  expect(await lastSaid(unit, order.unitThreadId)).toBe(toUnit);
});

test('the unit is told of a cancellation, and only the store reads why', async () => {
  const { admin, store, unit } = company;
  const order = await act(admin, await orderAt('qc', company), 'cancel', { reason: 'Cheque bounced' });
  expect(await lastSaid(unit, order.unitThreadId)).toBe(`${order.ref} is cancelled. Please stop work on it.`);
  expect(JSON.stringify(await unit.get(`/partner/orders/${order.id}`))).not.toContain('Cheque');
  expect(await store.get(`/partner/orders/${order.id}`)).toMatchObject({ cancelReason: 'Cheque bounced' });
});

test('a shipment is corrected on the record, and is then found by the new reference only', async () => {
  const { admin, store } = company;
  const ready = await orderAt('ready', company);
  expect((await tryTo(admin, ready, 'shipment', { carrier: 'DTDC' })).status).toBe(422);
  const typo = await act(admin, ready, 'dispatch', { carrier: 'Sequle', trackingRef: 'SQ-771204' });
  const listener = await store.connect();
  const order = await act(admin, typo, 'shipment', { carrier: ' Sequel ', trackingRef: 'SQ-771 402' });

  expect(order.timeline.at(-1)).toMatchObject({
    action: 'order.shipment',
    to: 'dispatched',
    note: 'Carrier: Sequle → Sequel; Tracking reference: SQ-771204 → SQ-771 402',
  });
  await expect.poll(() => listener.received('record:changed')).toMatchObject([{ action: 'order.shipment' }]);
  expect(await found(admin, '/orders?q=sq771402')).toEqual([order.id]);
  expect(await found(store, '/partner/orders?q=771402')).toEqual([order.id]);
  expect(await found(admin, '/orders?q=771204')).toEqual([]);
  expect((await tryTo(admin, typo, 'shipment', { carrier: 'DTDC' })).status).toBe(409);
  expect((await tryTo(admin, order, 'shipment', { carrier: 'Sequel' })).status).toBe(422);
  expect((await tryTo(admin, order, 'shipment', { carrier: ' ' })).body.fields).toHaveProperty('carrier');

  const kept = await act(admin, await act(admin, order, 'complete'), 'shipment', { carrier: 'BVC' });
  expect(kept).toMatchObject({ status: 'completed', carrier: 'BVC', trackingRef: 'SQ-771 402' });
  expect((await act(admin, kept, 'shipment', { carrier: 'BVC', trackingRef: '' })).trackingRef).toBeNull();
  expect(await found(admin, '/orders?q=771402')).toEqual([]);
});

test('a unit opens only the files that were ticked for it, and only while it holds the order', async () => {
  const { server, admin, store, unit } = company;
  const quotation = await confirmable(company, { requestedDate: '2099-12-31' });
  const sketch = await attach(store, quotation.id, 'design_sheet');
  const confirmed = await admin.post(`/quotations/${quotation.id}/confirm-order`, quotation);
  const [receipt] = confirmed.documents;
  const assign = (order, { id }, documentIds?: string[]) =>
    tryTo(admin, order, 'assign', { unitId: id, productionDue: '2099-12-01', documentIds });
  const opens = async (partner, { fileUrl }) => (await download(partner, fileUrl)).status === 200;

  const [foreign] = (await orderAt('confirmed', company)).documents;
  expect((await assign(confirmed, unit, [foreign.id])).body.fields).toHaveProperty('documentIds');

  const { body: order } = await assign(confirmed, unit, [sketch.id, sketch.id]);
  const { id, kind, fileUrl, name, mime, sizeBytes } = sketch;
  expect((await unit.get(`/partner/orders/${order.id}`)).documents).toEqual([
    { id, kind, fileUrl, name, mime, sizeBytes },
  ]);
  expect([await opens(unit, sketch), await opens(unit, receipt)]).toEqual([true, false]);
  expect(order.timeline.at(-1)).toMatchObject({ action: 'order.share', note: name });

  const next = await server.addUnit(admin);
  expect((await assign(order, next)).body.sharedDocumentIds).toEqual([]);
  expect([await opens(unit, sketch), await opens(next, sketch)]).toEqual([false, false]);
});

test("a unit's rework restarts the percentage, alerts the office, and keeps its reason from the store", async () => {
  const { admin, store, unit } = company;
  const started = await orderAt('in_production', company);
  const path = `/partner/orders/${started.id}`;
  await report(unit, started, 'in_production', 70);
  expect((await unit.send('POST', `${path}/rework`, { reason: 'Too early' })).status).toBe(422);
  await report(unit, started, 'qc', 95);
  const loaded = await admin.get(`/orders/${started.id}`);
  expect((await unit.send('POST', `${path}/rework`, { reason: ' ' })).body.fields).toHaveProperty('reason');

  const listener = await store.connect();
  const send = () =>
    unit.post(`${path}/rework`, { reason: 'Prong cracked' }, { 'idempotency-key': started.id });
  const answer = await send();
  expect(answer).toMatchObject({ audience: 'unit', status: 'qc', percent: 0 });
  expect(answer.updates.at(-1)).toMatchObject({ rework: true, note: 'Prong cracked' });
  expect(await send()).toEqual(answer);
  expect((await admin.get('/notifications')).items[0].text).toContain('recorded rework');
  expect((await tryTo(admin, loaded, 'advance', { status: 'ready' })).status).toBe(409);

  await expect.poll(() => listener.received('record:changed')).toHaveLength(1);
  const forStore = await store.get(path);
  expect(forStore.percent).toBe(0);
  expect(forStore.updates.map(({ percent }) => percent)).toEqual([70, 0]);
  const threads = await store.all('/partner/threads');
  expect(JSON.stringify([forStore, threads, listener.received('record:changed')])).not.toContain('Prong');

  expect(await report(unit, started, 'qc', 30)).toMatchObject({ status: 'qc', percent: 30 });
});

test("an admin's rework reaches the unit, and a change of unit in qc is rework too", async () => {
  const { server, admin, store, unit } = company;
  const order = await act(admin, await orderAt('qc', company), 'rework', { reason: 'Wrong size' });
  const path = `/partner/orders/${order.id}`;
  expect(order.timeline.at(-1)).toMatchObject({ action: 'order.rework', from: 'qc', to: 'qc' });
  expect(await lastSaid(unit, order.unitThreadId)).toContain('needs rework');
  expect((await unit.get(path)).updates).toMatchObject([{ rework: true, note: 'Wrong size' }]);

  await report(unit, order, 'qc', 95);
  const next = await server.addUnit(admin);
  await act(admin, order, 'assign', { unitId: next.id, productionDue: '2099-12-01' });
  expect(await store.get(path)).toMatchObject({ status: 'qc', percent: 0, updates: [{ percent: 0 }] });
  expect(await report(next, order, 'qc', 10)).toMatchObject({ percent: 10 });
});

test("a row has the present stage's latest percentage, and says whether its unit is active", async () => {
  const { server, admin } = company;
  const unit = await server.addUnit(admin);
  const order = await orderAt('in_production', { ...company, unit });
  expect(await rowOf(order)).toMatchObject({ percent: null, unitActive: true });
  for (const percent of [60, 45]) await report(unit, order, 'in_production', percent);
  expect((await rowOf(order)).percent).toBe(45);

  await act(admin, order, 'advance', { status: 'qc' });
  const { updatedAt } = (await admin.all('/units')).find(({ id }) => id === unit.id);
  await admin.patch(`/units/${unit.id}`, { updatedAt, active: false, name: 'Zephyr Casting' });
  expect(await rowOf(order)).toMatchObject({ percent: null, unitActive: false });
  expect(await found(admin, '/orders?q=zephyr')).toEqual([order.id]);
  expect((await rowOf(await orderAt('confirmed', company))).unitActive).toBeNull();
});
