import { ORDER_STAGES } from '@rqa/domain/order-flow';
import { QUOTE_STATUSES } from '@rqa/domain/quotation-flow';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedDemo } from '../src/demo/demo.ts';
import { startTestServer, type TestAdmin, type TestServer } from './support/server.ts';

let server: TestServer;
let admin: TestAdmin;

beforeAll(async () => {
  server = await startTestServer();
  const company = await seedDemo(server.context);
  admin = await server.signIn(company.superAdmin.email);
});
afterAll(() => server.stop());

test.each(QUOTE_STATUSES)('the sample company has %s quotations', async (status) => {
  const { counts } = await admin.get('/quotations/counts');
  expect(counts[status]).toBeGreaterThan(0);
  expect(await admin.all(`/quotations?status=${status}&limit=2`)).toHaveLength(counts[status]);
});

test('the sample company has orders in every status, and one is overdue', async () => {
  const orders = await admin.all('/orders');
  expect(new Set(orders.map((order) => order.status))).toEqual(new Set(ORDER_STAGES));
  expect((await admin.get('/dashboard')).overdue.count).toBe(1);
});

test('a resubmitted sample has its revisions and past prices', async () => {
  const { items } = await admin.get('/quotations?q=priya');
  const quotation = await admin.post(`/quotations/${items[0].id}/open`);
  expect(quotation).toMatchObject({ resubmitted: true, currentRevision: 3, status: 'under_review' });
  const prices = await admin.get(`/quotations/${quotation.id}/past-prices?lineKey=${quotation.lines[0].key}`);
  expect(prices.items.length).toBeGreaterThan(1);
});

test('the sample company has had second thoughts, and a note names its super admin', async () => {
  const actions = (await admin.all('/audit?limit=100')).map(({ action }) => action);
  for (const action of ['amend', 'close', 'reopen', 'restart'])
    expect(actions).toContain(`quotation.${action}`);
  const unread = (await admin.all('/notifications')).filter(({ read }) => !read);
  expect(unread.map(({ text }) => text).join()).toContain('Arjun Nair named you in a note');
});

test('the API describes itself', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  expect(paths['/quotations/{id}/approve'].post.requestBody).toBeDefined();
});
