import { rmSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '../src/core/durations.ts';
import { pathOfFile } from '../src/files/disk.ts';
import { draft } from './support/chat.ts';
import { upload } from './support/files.ts';
import { submitted } from './support/quotations.ts';
import { startTestServer, withCompany } from './support/server.ts';

async function ownServer(environment?: Record<string, string>) {
  const server = await startTestServer(environment);
  onTestFinished(server.stop);
  return server;
}

describe('secrets', () => {
  const company = withCompany();

  test("one installation's tokens and links mean nothing to another", async () => {
    const other = await ownServer();
    const link = await company.store.get(`${(await upload(company.store)).url}/link`);
    expect(other.context.secret).not.toEqual(company.server.context.secret);
    expect((await other.client(company.admin.token).send('GET', '/me')).status).toBe(401);
    expect((await other.anonymous.send('GET', link.url)).body.code).toBe('bad_link');
  });

  test('no token, key or signed link is logged or stored, even when a request fails', async () => {
    const { server, admin, store } = company;
    const { url } = await upload(store);
    const link = await store.get(`${url}/link`);
    await server.anonymous.get(link.url);
    await store.connect();

    rmSync(pathOfFile(server.context, url.slice('/files/'.length)));
    for (const [caller, path] of [
      [server.anonymous, link.url],
      [admin, url],
      [store, url],
    ] as const) {
      expect((await caller.send('GET', path)).body.code).toBe('file_missing');
    }
    await admin.send('GET', link.url.replace('content', 'nowhere'));
    await admin.send('GET', link.url.replace('content', '%zz'));
    await admin.send('POST', '/auth/refresh', { refreshToken: [admin.refreshToken] });

    const log = server.output.join('\n');
    expect(log.match(/"level":50/g)).toHaveLength(3);
    const { db } = server.context;
    const tables = await db.introspection.getTables();
    const stored = JSON.stringify(
      await Promise.all(
        tables.map(({ name }) =>
          db
            .selectFrom(name as 'files')
            .selectAll()
            .execute(),
        ),
      ),
    );
    expect(stored).toContain(store.keyId);
    for (const secret of [admin.token!, admin.refreshToken, store.token!, link.url.split('signature=')[1]]) {
      expect([log.includes(secret), stored.includes(secret)]).toEqual([false, false]);
    }
  });
});

describe('rate limits', () => {
  const RATE_LIMIT = '10';
  type Server = Awaited<ReturnType<typeof ownServer>>;

  /** How many of eleven requests, spread over two routes, were let through. */
  async function admitted({ anonymous }: Server, forwardedFor: (call: number) => string) {
    let count = 0;
    for (let call = 0; call < 11; call++) {
      const headers = { 'x-forwarded-for': forwardedFor(call) };
      const { status } = await anonymous.send('GET', call % 2 ? '/health' : '/me', undefined, headers);
      if (status !== 429) count++;
    }
    return count;
  }

  test('behind a trusted proxy each client has its own, whatever it adds to the header', async () => {
    const server = await ownServer({ RATE_LIMIT, TRUST_PROXY: 'loopback' });
    expect(await admitted(server, () => '192.0.2.1')).toBe(10);
    expect(await admitted(server, (call) => `198.51.100.${call}, 192.0.2.2`)).toBe(10);
    expect(await admitted(server, (call) => `2001:db8::${call + 1}`)).toBe(10);
    expect(await admitted(server, (call) => `203.0.113.${call}`)).toBe(11);
  });

  test('the header counts for nothing from anywhere else', async () => {
    const server = await ownServer({ RATE_LIMIT, TRUST_PROXY: '10.0.0.0/8' });
    expect(await admitted(server, (call) => `203.0.113.${call}`)).toBe(10);
  });

  test("a caller's connections, joins and sends share one allowance, which returns after a minute", async () => {
    const server = await ownServer({ RATE_LIMIT });
    const admin = await server.addAdmin('super_admin');
    const store = await server.addStore(admin);
    const { threadId } = await submitted({ store });
    const [first, second] = [(await store.connect()).socket, (await store.connect()).socket];
    const send = () => second.emitWithAck('message:send', draft('Hello', { threadId }));
    for (let round = 1; round <= 4; round++) {
      await first.emitWithAck('thread:join', { threadId });
      expect(await send()).toMatchObject({ seq: round });
    }

    const tooFast = { code: 'rate_limited' };
    expect(await send()).toMatchObject({ error: tooFast });
    expect(await first.emitWithAck('thread:join', { threadId })).toMatchObject({ error: tooFast });
    await expect(store.connect()).rejects.toMatchObject({ data: tooFast });
    expect(await (await admin.connect()).socket.emitWithAck('thread:join', { threadId })).toMatchObject({
      lastSeq: 4,
    });
    server.advanceClock(MINUTE);
    expect(await send()).toMatchObject({ seq: 5 });
  });
});
