import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import pg from 'pg';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connect } from '../../src/db/connection.ts';
import {
  everythingSeenBy,
  fillWithSamples,
  pdfForm,
  rowsOfEveryTable,
  say,
} from '../support/company-data.ts';
import { PATIENTLY, runCommand, scratchFolder, startProcess } from '../support/process.ts';
import { submission, submitted } from '../support/quotations.ts';
import { ownPostgres } from './own-postgres.ts';

async function twoServers() {
  const postgres = await ownPostgres();
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url };
  // Started together, so that they also race to migrate.
  const [one, two] = await Promise.all([startProcess(settings), startProcess(settings)]);
  return { postgres, settings, one, two, ...(await one.foundCompany()) };
}

/** Follows a thread as the app does: it joins on every connect, and fetches what it missed by seq. */
function follow(threadId: string, caller, servers) {
  const bodies = new Map<number, string>();
  const sockets = servers.map(({ url }) =>
    io(url, {
      transports: ['websocket'],
      auth: { token: caller.token },
      autoConnect: false,
      reconnection: false,
    }),
  );
  let turn = 0;
  let connects = 0;
  const timer = setInterval(
    () => sockets.some((socket) => socket.connected) || sockets[turn++ % sockets.length].connect(),
    300,
  );
  sockets.forEach((socket, index) => {
    socket.on('message:new', ({ seq, body }) => bodies.set(seq, body));
    socket.on('connect', async () => {
      try {
        await socket.emitWithAck('thread:join', { threadId });
        for (const { seq, body } of await servers[index].as(caller).all(`/threads/${threadId}/messages`))
          bodies.set(seq, body);
        connects++;
      } catch {
        socket.close();
      }
    });
  });
  onTestFinished(() => {
    clearInterval(timer);
    sockets.forEach((socket) => socket.close());
  });
  return {
    connects: () => connects,
    seen: () => [...bodies].sort(([a], [b]) => a - b).map(([, body]) => body),
  };
}

test('events and files cross between two servers, and references stay unique', async () => {
  const { one, two, admin, store } = await twoServers();
  const listener = await two.as(admin).connect();
  const made = await Promise.all(
    Array.from({ length: 20 }, (_, index) => submitted({ store: (index % 2 ? one : two).as(store) })),
  );
  expect(new Set(made.map(({ ref }) => ref)).size).toBe(20);
  await expect.poll(() => listener.received('status:changed').length, PATIENTLY).toBe(20);

  const [{ threadId }] = made;
  await listener.socket.emitWithAck('thread:join', { threadId });
  // Sizes on both sides of PostgreSQL's limit for a notification.
  const bodies = [1700, 1800, 1850, 1900, 4000].map((length) => '💍'.repeat(length));
  for (const body of bodies) await say(store, threadId, body);
  await expect
    .poll(
      () =>
        listener
          .received('message:new')
          .map(({ body }) => body)
          .sort(),
      PATIENTLY,
    )
    .toEqual(bodies);

  const { url } = await store.post('/files', pdfForm('shared folder'));
  expect(await two.as(admin).get(url)).toContain('shared folder');

  const storeListener = await two.as(store).connect();
  const [key] = await admin.all(`/stores/${made[0].storeId}/keys`);
  await admin.post(`/keys/${key.id}/revoke`);
  await expect.poll(() => storeListener.socket.connected, PATIENTLY).toBe(false);
});

test('two servers send a reminder once', async () => {
  const { postgres, settings, admin, store } = await twoServers();
  await submitted({ store });
  const database = new pg.Client(postgres.url);
  await database.connect();
  await database.query('update quotations set "remindAt" = 1').finally(() => database.end());

  // A server does its periodic work as it starts, and finishes it before it stops.
  await Promise.all([1, 2].map(async () => (await startProcess(settings)).end('SIGTERM')));
  expect((await admin.all('/notifications')).map(({ category }) => category)).toEqual([
    'pending_approval',
    'new_quote',
  ]);
});

test('when one server is killed, its clients move to the other and miss nothing', async () => {
  const { one, two, admin, store } = await twoServers();
  const { threadId } = await submitted({ store });
  const [moved, stayed] = [follow(threadId, admin, [one, two]), follow(threadId, admin, [two])];
  await vi.waitUntil(() => moved.connects() && stayed.connects(), PATIENTLY);

  const bodies = Array.from({ length: 60 }, (_, index) => `Message ${index}`);
  for (const [index, body] of bodies.entries()) {
    const message = { body, clientId: randomUUID() };
    const send = (server) => server.as(store).post(`/threads/${threadId}/messages`, message);
    if (index === 30) setTimeout(() => void one.end('SIGKILL'), 3);
    await send(one).catch(() => send(two));
  }
  await expect.poll(moved.seen, PATIENTLY).toEqual(bodies);
  await expect.poll(stayed.seen, PATIENTLY).toEqual(bodies);
});

test('a PostgreSQL restart gives a clear error, then both servers recover with nothing missed', async () => {
  const { postgres, one, two, admin, store } = await twoServers();
  const { threadId } = await submitted({ store });
  const follower = follow(threadId, admin, [two]);
  await vi.waitUntil(follower.connects, PATIENTLY);

  await postgres.stop();
  expect(await store.send('POST', '/partner/quotations', submission())).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('database is not answering') },
  });
  await postgres.start();
  await say(store, threadId, 'Sent before the servers listen again');
  await expect.poll(follower.seen, PATIENTLY).toHaveLength(1);
  await say(store, threadId, 'Sent after');
  await expect.poll(follower.seen, PATIENTLY).toHaveLength(2);
  for (const server of [one, two]) expect(await server.end('SIGTERM')).toMatchObject({ status: 0 });
});

async function countsOfEveryTable(postgresUrl: string) {
  const { db } = connect({ postgresUrl });
  const counts = {};
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'socket_io_attachments') continue;
    counts[name] = (await sql`select count(*) from ${sql.id(name)}`.execute(db)).rows[0].count;
  }
  await db.destroy();
  return counts;
}

test('move-to-postgres carries everything over, once, and only with the server stopped', async () => {
  const DATA_DIR = scratchFolder();
  const email = await fillWithSamples(DATA_DIR);
  const settings = { DATA_DIR, DATABASE_URL: (await ownPostgres()).url };
  const onSqlite = await startProcess({ DATA_DIR });
  const admin = await onSqlite.signIn(email);
  const before = await everythingSeenBy(admin);

  expect(await runCommand(['move-to-postgres'], settings)).toMatchObject({
    status: 1,
    output: expect.stringContaining('Stop the server'),
  });
  await onSqlite.end('SIGTERM');
  const rowsBefore = rowsOfEveryTable(DATA_DIR);
  expect(await runCommand(['move-to-postgres'], settings)).toMatchObject({
    status: 0,
    output: expect.stringContaining('quotations: 100%'),
  });
  expect(existsSync(join(DATA_DIR, 'database.sqlite'))).toBe(false);
  expect(await countsOfEveryTable(settings.DATABASE_URL)).toEqual(
    Object.fromEntries(Object.entries(rowsBefore).map(([table, rows]) => [table, rows.length])),
  );

  const moved = await startProcess(settings);
  expect(await everythingSeenBy(moved.as(admin))).toEqual(before);
  const { key } = await moved
    .as(admin)
    .post(`/stores/${before.stores.find(({ active }) => active).id}/keys`, { label: 'New' });
  await submitted({ store: moved.as({ token: key }) });
  expect((await moved.as(admin).get('/quotations/counts')).counts.submitted).toBe(
    before.counts.counts.submitted + 1,
  );

  const other = scratchFolder();
  await fillWithSamples(other);
  expect(await runCommand(['move-to-postgres'], { ...settings, DATA_DIR: other })).toMatchObject({
    status: 1,
    output: expect.stringContaining('already holds'),
  });
});
