import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { migrate } from '../src/db/migrate.ts';
import { say } from './support/chat.ts';
import type { Client, Json } from './support/client.ts';
import { databaseAt } from './support/database.ts';
import { download, upload } from './support/files.ts';
import { act, orderAt, withWorkshop } from './support/orders.ts';
import { submitted } from './support/quotations.ts';

const company = withWorkshop();
const idsOf = (threads: Json[]) => threads.map(({ id }) => id);

/** A millisecond after the last, so that the order is certain. */
function sayNext(author: Client, threadId: string, body = 'Hello') {
  company.server.advanceClock(1);
  return say(author, threadId, body);
}

test('threads with messages are listed by their latest, to admins and to their partner', async () => {
  const { server, admin } = company;
  const store = await server.addStore(admin);
  const [first, second, silent] = [
    await submitted({ store }),
    await submitted({ store }),
    await submitted({ store }),
  ];
  await sayNext(store, first.threadId);
  await sayNext(admin, second.threadId);
  const { createdAt } = await sayNext(store, first.threadId, `\n The customer\n\nwants ${'💍'.repeat(200)}`);

  const listed = await admin.all('/threads?limit=1');
  expect(idsOf(listed)).not.toContain(silent.threadId);
  expect(listed.slice(0, 2)).toMatchObject([
    {
      id: first.threadId,
      ref: first.ref,
      partyName: first.storeName,
      customerLabel: first.customerLabel,
      unreadCount: 2,
      lastMessage: { authorRole: 'store', createdAt, preview: `The customer wants ${'💍'.repeat(101)}…` },
    },
    { id: second.threadId, unreadCount: 0 },
  ]);
  expect(await store.all('/partner/threads?sort=latest&limit=1')).toMatchObject([
    { id: first.threadId, lastSeq: 2, lastMessage: { authorRole: 'store' } },
    { id: second.threadId, lastSeq: 1, lastMessage: { authorRole: 'admin' } },
  ]);
});

test('after any messages, marks and invitations, the unread list is the full list without what is read', async () => {
  const step = fc.record({
    action: fc.constantFrom('store', 'store', 'admin', 'read', 'read', 'invite'),
    thread: fc.nat(2),
    who: fc.nat(),
    seq: fc.nat(6),
  });
  const { server, store } = company;
  const admins = [await server.addAdmin()];
  const threadIds: string[] = [];
  for (let count = 0; count < 3; count++) threadIds.push((await submitted(company)).threadId);

  for (const { action, thread, who, seq } of fc.sample(step, { seed: 3, numRuns: 40 })) {
    const [admin, threadId] = [admins[who % admins.length]!, threadIds[thread]!];
    if (action === 'invite') admins.push(await server.addAdmin());
    else if (action === 'read') await admin.post(`/threads/${threadId}/read`, { seq: seq * 3 });
    else await sayNext(action === 'store' ? store : admin, threadId);

    const expected = (await admin.all('/threads')).filter(({ unreadCount }) => unreadCount > 0);
    expect(await admin.all('/threads?unread=true&limit=2')).toEqual(expected);
    expect(await admin.get('/threads/unread')).toEqual({ threadIds: idsOf(expected) });
  }
});

test("a mark reaches the admin's other devices, and nobody else's", async () => {
  const { server, admin, store } = company;
  const { threadId } = await submitted(company);
  for (const author of [admin, store, store]) await say(author, threadId, 'Hello');
  const [own, other] = [await admin.connect(), await (await server.addAdmin()).connect()];
  expect(await admin.get(`/threads/${threadId}`)).toMatchObject({ firstUnreadSeq: 2 });

  const marked = await admin.post(`/threads/${threadId}/read`, { seq: 2 });
  expect(marked).toMatchObject({ firstUnreadSeq: 3, unreadCount: 1 });
  for (const { socket } of [own, other]) await socket.emitWithAck('thread:leave', { threadId });
  expect([own.received('thread:read'), other.received('thread:read')]).toEqual([[marked], []]);
});

test("an order counts its quotation's unread messages, and only admins see a thread's deal", async () => {
  const { admin, store, unit } = company;
  const order = await orderAt('assigned', company);
  await say(store, order.quotationThreadId, 'The customer wants to cancel');
  await say(unit, order.unitThreadId, 'Casting is done');
  expect(await admin.get(`/orders/${order.id}`)).toMatchObject({ unreadCount: 2, quotationUnreadCount: 1 });

  const { deal } = await admin.get(`/threads/${order.unitThreadId}`);
  expect(deal).toMatchObject({
    quotation: { status: 'converted' },
    order: { id: order.id, total: order.total },
  });
  expect(idsOf(deal.threads)).toEqual([order.quotationThreadId, order.threadId, order.unitThreadId]);
  expect((await admin.get(`/threads/${order.quotationThreadId}`)).deal).toEqual(deal);
  const forUnit = JSON.stringify([
    await unit.get(`/threads/${order.unitThreadId}`),
    await unit.get('/partner/threads'),
  ]);
  for (const secret of [order.customerLabel, order.total]) expect(forUnit).not.toContain(secret);
});

test("a store's sketch opens for a unit once an admin has forwarded it, and for no other unit", async () => {
  const { server, admin, store, unit } = company;
  const order = await orderAt('assigned', company);
  const { url } = await upload(store);
  await say(store, order.threadId, 'The sketch', { attachmentUrl: url });
  expect((await download(unit, url)).status).toBe(404);

  await say(admin, order.unitThreadId, 'The sketch', { attachmentUrl: url });
  const successor = await server.addUnit(admin);
  await act(admin, order, 'assign', { unitId: successor.id, productionDue: '2099-12-01' });
  expect([(await download(unit, url)).status, (await download(successor, url)).status]).toEqual([200, 404]);
});

test('an upgrade finds the time of each last message, and what each admin has not read', async () => {
  const db = await databaseAt('007-quick-reads');
  await sql`insert into "admins" ("id", "email", "name", "role", "active", "createdAt", "updatedAt")
    values ('a', 'a@example.com', 'A', 'admin', 1, 1, 1), ('b', 'b@example.com', 'B', 'admin', 1, 1, 1)`.execute(
    db,
  );
  for (const [id, authorId, createdAt] of [
    ['fromStore', 'key', 5],
    ['fromA', 'a', 7],
  ] as const) {
    await sql`insert into "threads" values (${id}, 'quotation', ${id}, 'Q', 'store', 's', 1, 2)`.execute(db);
    await sql`insert into "messages" values (${id}, ${id}, 1, ${authorId}, 'N', 'store', 'Hi', 'hi', null, 'c', ${createdAt})`.execute(
      db,
    );
  }
  await sql`insert into "readMarks" values ('fromStore', 'b', 1)`.execute(db);

  await migrate(db);

  expect(await db.selectFrom('unreadThreads').selectAll().orderBy('adminId').execute()).toEqual([
    { threadId: 'fromStore', adminId: 'a', lastMessageAt: 5 },
    { threadId: 'fromA', adminId: 'b', lastMessageAt: 7 },
  ]);
});
