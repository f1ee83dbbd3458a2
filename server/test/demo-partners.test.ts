import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedDemo } from '../src/demo/demo.ts';
import { REPLY_AFTER, simulateReplies } from '../src/demo/live-chat.ts';
import { simulateStores, STORE_REACTS_AFTER } from '../src/demo/live-stores.ts';
import { simulateUnits, UNIT_REPORTS_EVERY } from '../src/demo/live-units.ts';
import { say } from './support/chat.ts';
import { download } from './support/files.ts';
import { startTestServer, type TestAdmin, type TestServer } from './support/server.ts';

const PATIENTLY = { timeout: 15_000 };
let server: TestServer;
let admin: TestAdmin;
let simulations: (() => Promise<void>)[];

beforeAll(async () => {
  server = await startTestServer();
  const company = await seedDemo(server.context);
  admin = await server.signIn(company.superAdmin.email);
  simulations = [simulateStores, simulateUnits, simulateReplies].map((start) =>
    start(server.context, company),
  );
});
afterAll(async () => {
  for (const stop of simulations) await stop();
  await server.stop();
});

async function openSample(customer: string) {
  const { items } = await admin.get(`/quotations?q=${customer}`);
  return admin.post(`/quotations/${items[0].id}/open`);
}

test('a sample has unread messages and a design sheet that opens', async () => {
  const { unreadCount, documents } = await openSample('priya');
  expect(unreadCount).toBe(2);
  expect(documents).toMatchObject([{ kind: 'design_sheet', mime: 'image/png' }]);
  expect((await download(admin, documents[0].fileUrl)).content).toHaveLength(documents[0].sizeBytes);
});

test("a store answers an admin's messages once", async () => {
  const { threadId } = await openSample('nisha');
  await say(admin, threadId, 'Which day is the ceremony?');
  await say(admin, threadId, 'And what size?');
  server.advanceClock(REPLY_AFTER);
  const roles = async () =>
    (await admin.all(`/threads/${threadId}/messages?afterSeq=0`)).map((m) => m.authorRole);
  await expect.poll(roles, PATIENTLY).toEqual(['admin', 'admin', 'store']);
});

test('the store that a person plays is left to them', async () => {
  const [played, simulated] = [await openSample('isha kulkarni'), await openSample('karthik')];
  for (const { threadId } of [played, simulated]) await say(admin, threadId, 'Any news?');
  server.advanceClock(REPLY_AFTER);
  const lastAuthor = async ({ threadId }) => (await admin.get(`/threads/${threadId}`)).lastMessage.authorRole;
  await expect.poll(() => lastAuthor(simulated), PATIENTLY).toBe('store');
  expect([played.storeCode, await lastAuthor(played)]).toEqual(['MUM01', 'admin']);
});

test('stores accept one revision and bargain over the next', async () => {
  const totals = [];
  for (const customer of ['karthik', 'rituparna']) {
    const { id, updatedAt } = await openSample(customer);
    const lines = [{ description: 'Ring', quantity: 1, unitPrice: '1000' }];
    await admin.post(`/quotations/${id}/revise`, { updatedAt, lines });
    server.advanceClock(STORE_REACTS_AFTER);
    await expect.poll(() => admin.get(`/quotations/${id}`), PATIENTLY).toMatchObject({ status: 'submitted' });
    totals.push((await admin.get(`/quotations/${id}`)).total);
  }
  expect(totals).toEqual(['1000.00', '980.00']);
});

test('a store uploads every required document after an approval', async () => {
  const { id, updatedAt } = await openSample('navkar');
  await admin.post(`/quotations/${id}/approve`, { updatedAt });
  server.advanceClock(STORE_REACTS_AFTER);
  await expect
    .poll(async () => (await admin.get(`/quotations/${id}`)).documents, PATIENTLY)
    .toMatchObject([
      { kind: 'sales_receipt', mime: 'application/pdf', state: 'pending' },
      { kind: 'id_proof', mime: 'image/png', state: 'pending' },
    ]);
});

test('a unit takes a newly assigned order through to ready', async () => {
  const [{ id, updatedAt, promisedDate }] = await admin.all('/orders?status=confirmed');
  const [unit] = await admin.all(`/orders/${id}/eligible-units`);
  await admin.post(`/orders/${id}/assign`, { updatedAt, unitId: unit.id, productionDue: promisedDate });
  for (const status of ['in_production', 'in_production', 'qc', 'ready']) {
    const { updates } = await admin.get(`/orders/${id}`);
    server.advanceClock(UNIT_REPORTS_EVERY);
    await expect
      .poll(() => admin.get(`/orders/${id}`), PATIENTLY)
      .toMatchObject({ status, updates: [...updates, { stage: status }] });
  }
});
