import { expect, test } from 'vitest';
import { attach, confirmable } from './support/orders.ts';
import { approved, underReview } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();

const confirm = ({ id, updatedAt }, fields = {}, admin = company.admin, headers = {}) =>
  admin.send('POST', `/quotations/${id}/confirm-order`, { updatedAt, ...fields }, headers);
const judge = ({ id, updatedAt }, verdict: string, fields = {}) =>
  company.admin.send('POST', `/documents/${id}/${verdict}`, { updatedAt, ...fields });

test('an order needs a verified upload of every required kind', async () => {
  const { server, admin } = company;
  const requiredDocuments = { jewellery: ['id_proof', 'sales_receipt'], raw_stone: [] };
  const store = await server.addStore(admin, { requiredDocuments });
  const quotation = await approved({ admin, store });
  const refusal = async () => (await confirm(quotation)).body.message;

  const receipt = await attach(store, quotation.id);
  expect(await refusal()).toBe('Missing: sales_receipt, id_proof');
  await judge(receipt, 'verify');
  await judge(await attach(store, quotation.id, 'id_proof'), 'reject', { reason: 'Blurred' });
  expect(await refusal()).toBe('Missing: id_proof');
  await judge(await attach(store, quotation.id, 'id_proof'), 'verify');

  expect((await confirm(quotation)).status).toBe(200);
  expect((await store.get(`/partner/quotations/${quotation.id}`)).documents).toMatchObject([
    { state: 'verified' },
    { state: 'rejected', rejectReason: 'Blurred' },
    { state: 'verified' },
  ]);
});

test('a verdict needs a reason to reject, is audited, and can be reversed until the order exists', async () => {
  const quotation = await approved(company);
  const pending = await attach(company.store, quotation.id);
  expect((await judge(pending, 'reject', { reason: ' ' })).body.fields).toEqual({
    reason: 'Reason required',
  });

  const { body: rejected } = await judge(pending, 'reject', { reason: 'Wrong amount' });
  expect((await judge(pending, 'verify')).status).toBe(409);
  const { body: verified } = await judge(rejected, 'verify');
  expect(verified).toMatchObject({ state: 'verified', rejectReason: null, name: 'receipt.pdf' });
  expect((await judge(verified, 'verify')).body.message).toBe('This document is already verified');

  await confirm(quotation);
  expect((await judge(verified, 'reject', { reason: 'Too late' })).status).toBe(422);
  expect((await company.admin.get(`/quotations/${quotation.id}`)).timeline.slice(-3)).toMatchObject([
    { action: 'document.reject', from: 'pending', to: 'rejected', note: 'Sales receipt: Wrong amount' },
    { action: 'document.verify', from: 'rejected', to: 'verified' },
    { action: 'quotation.convert', from: 'approved', to: 'converted' },
  ]);
});

test("the order carries the quotation's terms, and is announced", async () => {
  const listener = await company.admin.connect();
  const quotation = await confirmable(company);
  const { body: order } = await confirm(quotation);
  expect(order).toMatchObject({
    ref: expect.stringMatching(/^O-\d{4}-\d{5}$/),
    status: 'confirmed',
    quotationRef: quotation.ref,
    total: quotation.total,
    lines: quotation.lines,
    promisedDate: quotation.requestedDate,
    confirmedBy: company.admin.id,
    unitId: null,
    threads: [{ id: order.threadId, audience: 'store' }],
  });
  expect(await company.admin.get(`/quotations/${quotation.id}`)).toMatchObject({
    status: 'converted',
    orderId: order.id,
  });
  await expect
    .poll(() => listener.received('notification:new').at(-1))
    .toMatchObject({ category: 'order_confirmed', subjectId: order.id });
  expect(listener.received('status:changed').at(-1)).toMatchObject({
    from: null,
    to: 'confirmed',
    row: { id: order.id },
  });
});

test('only an approved quotation becomes an order, on the date promised', async () => {
  expect((await confirm(await underReview(company))).status).toBe(422);
  const { body } = await confirm(await confirmable(company), { promisedDate: '2027-04-15' });
  expect(body.promisedDate).toBe('2027-04-15');
});

test('admins who confirm at once make one order', async () => {
  const admins = [company.admin, await company.server.addAdmin(), await company.server.addAdmin()];
  const quotation = await confirmable(company);
  const replies = await Promise.all(admins.map((admin) => confirm(quotation, {}, admin)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(await company.admin.all(`/orders?q=${quotation.ref}`)).toHaveLength(1);
});

test('a confirmation whose answer was lost can be repeated', async () => {
  const quotation = await confirmable(company);
  const attempt = () => confirm(quotation, {}, company.admin, { 'idempotency-key': 'once' });
  const first = await attempt();
  expect(await attempt()).toMatchObject({ status: 200, body: first.body });
});

test('a rejection that races a confirmation never leaves an order on a rejected document', async () => {
  for (let round = 0; round < 5; round++) {
    const quotation = await confirmable(company);
    const [receipt] = (await company.admin.get(`/quotations/${quotation.id}`)).documents;
    const replies = await Promise.all([confirm(quotation), judge(receipt, 'reject', { reason: 'Forged' })]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  }
});
