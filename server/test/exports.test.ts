import { LIMITS } from '@rqa/domain/limits';
import { readSheet } from 'read-excel-file/node';
import { expect, onTestFinished, test } from 'vitest';
import { DAY } from '../src/core/durations.ts';
import type { Client } from './support/client.ts';
import { download } from './support/files.ts';
import { orderAt } from './support/orders.ts';
import { approved, closed, submitted, underReview } from './support/quotations.ts';
import { startTestServer, withCompany } from './support/server.ts';

const company = withCompany({ TIME_ZONE: 'Asia/Kolkata' });
const inKolkata = (at: number) => at + 5.5 * 3_600_000;

async function exported(admin: Client, path: string): Promise<Record<string, any>[]> {
  const { status, content } = await download(admin, path);
  expect(status).toBe(200);
  const [titles, ...rows] = await readSheet(content, { trim: false });
  return rows.map((row) => Object.fromEntries(titles!.map((title, index) => [title, row[index]])));
}

test('an export has real numbers and dates, text as text, and who decided when', async () => {
  const { admin, server } = company;
  const parties = { admin, store: await server.addStore(admin) };
  const labels = ['=SUM(A1:A9)', '00123', '<b> & "રસીદ" 💍', 'bell \u0007 rings'];
  for (const customerLabel of labels) await submitted(parties, { customerLabel });
  const lines = [{ description: 'Necklace', quantity: 1, unitPrice: '9999999999999.99' }];
  const decided = await approved(parties, { lines });

  const [first, ...rest] = await exported(admin, `/quotations/export?storeId=${parties.store.id}`);
  expect(first).toMatchObject({
    Reference: decided.ref,
    Status: 'Approved',
    Total: 9999999999999.99,
    'Requested date': new Date('2027-03-31'),
    'Decided by': decided.timeline.at(-1).actorName,
  });
  expect(Math.abs(first!.Decided - inKolkata(decided.decidedAt))).toBeLessThan(1000);
  // A sheet cannot hold a control character.
  expect(rest.map((row) => row.Customer).reverse()).toEqual([...labels.slice(0, 3), 'bell  rings']);
  expect(rest[0]).toMatchObject({ 'Decided by': null, Decided: null });
});

test('an export lists what the list does, in its order', async () => {
  const { admin, store } = company;
  for (const unitPrice of ['30', '5', '700']) {
    await underReview(company, { lines: [{ description: 'Opal pin', quantity: 1, unitPrice }] });
  }
  await closed(company);
  for (const query of [
    'sort=total',
    'q=opal&sort=due',
    'closed=true',
    `storeId=${store.id}&status=rejected`,
  ]) {
    const rows = await exported(admin, `/quotations/export?${query}`);
    expect(rows.map((row) => row.Reference)).toEqual(
      (await admin.all(`/quotations?${query}`)).map(({ ref }) => ref),
    );
  }
});

test('a closed quotation is not exported as approved, so a deal that started again is counted once', async () => {
  const { admin, server } = company;
  const store = await server.addStore(admin);
  const { id, updatedAt } = await approved({ admin, store });
  await admin.post(`/quotations/${id}/restart`, { updatedAt, reason: 'The gold rate moved' });
  expect(await exported(admin, `/quotations/export?storeId=${store.id}`)).toMatchObject([
    { Status: 'Submitted', Closed: null },
    { Status: 'Closed', Decided: expect.any(Date), Closed: expect.any(Date) },
  ]);
});

test('an order is exported with its approval, confirmation and shipment', async () => {
  const { admin, server } = company;
  const order = await orderAt('dispatched', { ...company, unit: await server.addUnit(admin) });
  const { name } = await admin.get('/me');
  expect(await exported(admin, '/orders/export?status=dispatched')).toMatchObject([
    {
      Reference: order.ref,
      Quotation: order.quotationRef,
      Total: Number(order.total),
      'Approved by': name,
      'Confirmed by': name,
      Unit: order.unitName,
      'Promised date': new Date(order.promisedDate),
      Dispatched: expect.any(Date),
      Carrier: order.carrier,
    },
  ]);
});

test('an export past the row limit is refused, and one at the limit is made', async () => {
  const limit = LIMITS.exportRows;
  onTestFinished(() => void Object.assign(LIMITS, { exportRows: limit }));
  const { length } = await company.admin.all('/quotations');
  Object.assign(LIMITS, { exportRows: length });
  expect(await exported(company.admin, '/quotations/export')).toHaveLength(length);
  await submitted(company);
  expect(await company.admin.send('GET', '/quotations/export')).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining(`at most ${length} rows`) },
  });
});

test("quotations are filtered by the day of their decision, in the company's time zone", async () => {
  const server = await startTestServer({ TIME_ZONE: 'Asia/Kolkata' });
  onTestFinished(server.stop);
  const { email } = await server.addAdmin('super_admin');
  const signInAt = async (time: string) => {
    server.advanceClock(Date.parse(time) - server.context.now());
    return server.signIn(email);
  };
  const year = new Date(Date.now() + 400 * DAY).getFullYear();
  let admin = await signInAt(`${year}-01-20T10:00+05:30`);
  const store = await server.addStore(admin);
  const slow = await underReview({ admin, store });
  admin = await signInAt(`${year}-01-31T23:50+05:30`);
  const january = await approved({ admin, store });
  admin = await signInAt(`${year}-02-01T00:10+05:30`);
  await admin.post(`/quotations/${slow.id}/reject`, { updatedAt: slow.updatedAt, reason: 'Too dear' });
  await underReview({ admin, store });
  const february = await closed({ admin, store });

  const refs = async (query: string) => (await admin.all(`/quotations?${query}`)).map(({ ref }) => ref);
  expect(await refs(`decidedFrom=${year}-01-01&decidedTo=${year}-01-31`)).toEqual([january.ref]);
  expect(await refs(`decidedFrom=${year}-02-01`)).toEqual([february.ref, slow.ref]);
  expect(await refs(`decidedFrom=${year}-02-01&from=${year}-01-21&sort=total`)).toEqual([february.ref]);
  expect(await refs(`decidedTo=${year}-01-30`)).toEqual([]);
  expect(await admin.get(`/quotations/counts?decidedFrom=${year}-02-01`)).toMatchObject({
    counts: { rejected: 1, approved: 0, under_review: 0 },
    closed: 1,
  });
});
