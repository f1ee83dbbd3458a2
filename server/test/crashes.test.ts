import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import type { Client } from './support/client.ts';
import { pdfForm, say } from './support/company-data.ts';
import { freshDatabase } from './support/database.ts';
import { PATIENTLY, scratchFolder, startProcess } from './support/process.ts';
import { RING, submission, underReview } from './support/quotations.ts';

const KILLS = Number(process.env.KILLS ?? 4);
const DECISIONS = {
  approve: {},
  reject: { reason: 'No' },
  revise: { lines: [{ ...RING, quantity: 2 }, RING] },
};

async function newInstallation() {
  const database = await freshDatabase();
  onTestFinished(database.drop);
  return { DATA_DIR: scratchFolder(), DATABASE_URL: database.url };
}

test(
  `${KILLS} kills lose no acknowledged write, and leave none half done`,
  { timeout: 60_000 + KILLS * 15_000 },
  async () => {
    const settings = await newInstallation();
    let server = await startProcess(settings);
    const company = await server.foundCompany();
    const decided = new Map<string, string>();
    const messages: { id: string; threadId: string }[] = [];
    const uploads = new Map<string, string>();

    async function work(move: keyof typeof DECISIONS, admin: Client, store: Client) {
      for (;;) {
        const { id, updatedAt, threadId } = await underReview({ admin, store });
        decided.set(
          id,
          (await admin.post(`/quotations/${id}/${move}`, { updatedAt, ...DECISIONS[move] })).status,
        );
        messages.push(await say(store, threadId, id));
        uploads.set((await store.post('/files', pdfForm(id.repeat(2000)))).url, id.repeat(2000));
      }
    }

    for (const delay of fc.sample(fc.integer({ min: 0, max: 200 }), { seed: 6, numRuns: KILLS })) {
      const uploadsBefore = uploads.size;
      const workers = Promise.allSettled(
        (['approve', 'reject', 'revise', 'approve'] as const).map((move) =>
          work(move, server.as(company.admin), server.as(company.store)),
        ),
      );
      await vi.waitUntil(() => uploads.size > uploadsBefore, PATIENTLY);
      await pause(delay);
      await server.end('SIGKILL');
      // Each worker must have been stopped by the kill, which fetch reports as a TypeError, and not by a refusal.
      for (const outcome of await workers) expect(outcome).toMatchObject({ reason: { name: 'TypeError' } });
      server = await startProcess(settings);
    }

    const admin = await server.signIn();
    const rows = await admin.all('/quotations');
    for (const { id } of rows) {
      const { status, timeline, revisions, currentRevision, total } = await admin.get(`/quotations/${id}`);
      expect(status).toBe(decided.get(id) ?? status);
      expect([...timeline.map(({ from }) => from), status]).toEqual([null, ...timeline.map(({ to }) => to)]);
      expect(revisions.map(({ lines }) => lines.length)).toEqual(
        status === 'revision_requested' ? [1, 2] : [1],
      );
      expect(revisions.at(-1)).toMatchObject({ number: currentRevision, total });
    }
    expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining([...decided.keys()]));
    const { counts } = await admin.get('/quotations/counts');
    expect(counts.approved).toBe(rows.filter(({ status }) => status === 'approved').length);
    expect(await admin.all('/notifications')).toHaveLength(rows.length);
    for (const message of messages)
      expect(await admin.all(`/threads/${message.threadId}/messages`)).toEqual([message]);
    for (const [url, text] of uploads) expect(await admin.get(url)).toContain(text);
    console.log(
      `${KILLS} kills: ${decided.size} decisions, ${messages.length} messages and ${uploads.size} files kept`,
    );
  },
);

test('SIGTERM finishes the request in hand, and does not wait for its keep-alive connection', async () => {
  const server = await startProcess(await newInstallation());
  const { admin, store } = await server.foundCompany();
  const { socket } = await admin.connect();
  const headers = {
    authorization: `Bearer ${store.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/partner/quotations`, {
    method: 'POST',
    headers,
    agent: new Agent({ keepAlive: true }),
  });
  await once(slow, 'continue');

  const ended = server.end('SIGTERM');
  await vi.waitUntil(() => socket.disconnected, PATIENTLY);
  slow.end(JSON.stringify(submission()));
  const [answer] = await once(slow, 'response');
  expect(answer.resume().statusCode).toBe(200);
  expect(await ended).toMatchObject({ status: 0 });
});

describe('SIGTERM ends the server in good order despite', () => {
  const opening = (...lines: string[]) => [...lines, 'Host: test', '', ''].join('\r\n');
  const SENT = {
    'a connection that sends nothing': () => '',
    'a WebSocket that never answers': () =>
      opening(
        'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1',
        'Connection: Upgrade',
        'Upgrade: websocket',
        'Sec-WebSocket-Version: 13',
        `Sec-WebSocket-Key: ${btoa('sixteen letters.')}`,
      ),
    'a half-sent upload': (token?: string) =>
      opening(
        'POST /files HTTP/1.1',
        `Authorization: Bearer ${token}`,
        'Content-Type: multipart/form-data; boundary=x',
        'Content-Length: 100000',
      ) + '--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4',
  };

  // The program gives up with status 1 after nine seconds, so status 0 also shows that it was in time.
  test.each(Object.entries(SENT))('%s', async (_, bytesFor) => {
    const server = await startProcess(await newInstallation());
    const { store } = await server.foundCompany();
    const client = connect({
      host: '127.0.0.1',
      port: Number(new URL(server.url).port),
      allowHalfOpen: true,
    });
    onTestFinished(() => void client.destroy());
    await once(
      client.on('error', () => {}),
      'connect',
    );
    client.write(bytesFor(store.token));
    await store.get('/partner/quotations');
    expect(await server.end('SIGTERM')).toMatchObject({ status: 0 });
  });
});
