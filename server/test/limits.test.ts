import { readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { describe, expect, test } from 'vitest';
import { draft } from './support/chat.ts';
import type { Client, Json, Reply } from './support/client.ts';
import { download, fileForm, PDF, upload } from './support/files.ts';
import { attach, orderAt, tryTo, withWorkshop } from './support/orders.ts';
import { scratchFolder, startProcess } from './support/process.ts';
import { RING, submission, submitted, underReview } from './support/quotations.ts';

// The figures are written out, so that a slip in the program's own table of limits fails here.
const MB = 1_048_576;
const pdfOf = (bytes: number) => Buffer.concat([PDF], bytes);
const copies = (count: number, item: unknown) => Array(count).fill(item);

/** With no content-length, so that only counting can find the size. */
async function uploadInChunks({ url, token }: Client, content: Buffer) {
  const { body, headers } = new Response(fileForm(content));
  headers.set('authorization', `Bearer ${token}`);
  const response = await fetch(`${url}/files`, {
    method: 'POST',
    headers,
    body,
    duplex: 'half',
  } as RequestInit);
  return { status: response.status, body: await response.json() };
}

function expectRefusal(reply: Omit<Reply, 'headers'>, status: number, limit: string) {
  expect(reply).toMatchObject({ status, body: { message: expect.stringContaining(limit) } });
}

describe('at a limit and one past it', () => {
  const company = withWorkshop();
  const submit = (fields: object) => company.store.send('POST', '/partner/quotations', submission(fields));
  const submitLine = (fields: object) => submit({ lines: [{ ...RING, ...fields }] });
  const onRecord = async (path: string, record: Promise<Json>, fields: object) => {
    const { id, updatedAt } = await record;
    return company.admin.send('POST', path.replace(':id', id), { updatedAt, ...fields });
  };
  const onOrder = async (stage: Parameters<typeof orderAt>[0], action: string, fields: object) =>
    tryTo(company.admin, await orderAt(stage, company), action, fields);

  const TEXTS: [string, number, (text: string) => Promise<Reply>][] = [
    ['requirements', 10_000, (requirements) => submit({ requirements })],
    ['a customer label', 500, (customerLabel) => submit({ customerLabel })],
    ['a description', 500, (description) => submitLine({ description })],
    ['a metal', 500, (metal) => submitLine({ metal })],
    ['a stone type', 500, (stoneType) => submitLine({ stoneType })],
    [
      "a revision's note",
      4000,
      (note) => onRecord('/quotations/:id/revise', underReview(company), { lines: [RING], note }),
    ],
    [
      "a rejection's reason",
      4000,
      (reason) => onRecord('/quotations/:id/reject', underReview(company), { reason }),
    ],
    [
      "a document's reason",
      4000,
      async (reason) =>
        onRecord('/documents/:id/reject', attach(company.store, (await submitted(company)).id), { reason }),
    ],
    ["a cancellation's reason", 4000, (reason) => onOrder('confirmed', 'cancel', { reason })],
    ['an instruction', 4000, (text) => onOrder('assigned', 'instructions', { text })],
    ['a carrier', 500, (carrier) => onOrder('ready', 'dispatch', { carrier })],
    [
      'a tracking reference',
      500,
      (trackingRef) => onOrder('ready', 'dispatch', { carrier: 'Sequel', trackingRef }),
    ],
    [
      "an update's note",
      4000,
      async (note) =>
        company.unit.send('POST', `/partner/orders/${(await orderAt('assigned', company)).id}/updates`, {
          stage: 'in_production',
          percent: 1,
          note,
        }),
    ],
    [
      'a message',
      4000,
      async (body) =>
        company.store.send('POST', `/threads/${(await submitted(company)).threadId}/messages`, draft(body)),
    ],
    [
      "a store's name",
      500,
      (name) => company.admin.send('POST', '/stores', { code: 'LONG', name, city: 'Pune' }),
    ],
    [
      "a key's label",
      500,
      (label) => company.admin.send('POST', `/stores/${company.store.id}/keys`, { label }),
    ],
  ];

  test.each(TEXTS)('%s: %d characters, and no NUL or half pair', async (_what, limit, send) => {
    const longest = '💍'.repeat(limit);
    const accepted = await send(longest);
    expect([accepted.status, JSON.stringify(accepted.body).includes(longest)]).toEqual([200, true]);
    expectRefusal(await send('x'.repeat(limit + 1)), 422, limit.toLocaleString('en-US'));
    expectRefusal(await send('a\0b'), 422, 'NUL');
    expectRefusal(await send('a\ud83d'), 422, 'surrogate');
  });

  const AMOUNT = '10,000,000,000,000';
  const priced = (...prices: string[]) =>
    submit({ lines: prices.map((unitPrice) => ({ ...RING, unitPrice })) });
  const jsonOf = (bytes: number) =>
    submit({ padding: 'x'.repeat(bytes - JSON.stringify(submission({ padding: '' })).length) });

  test.each<[string, (past: number) => Promise<Omit<Reply, 'headers'>>, number, string]>([
    ['lines', (past) => submit({ lines: copies(200 + past, RING) }), 422, '200 lines'],
    ['a quantity', (past) => submitLine({ quantity: 100_000 + past }), 422, '100,000'],
    ['a unit price', (past) => priced(past ? '10000000000000' : '9999999999999.99'), 422, AMOUNT],
    [
      'a line total',
      (past) => submitLine({ quantity: 2, unitPrice: past ? '5000000000000' : '4999999999999.995' }),
      422,
      AMOUNT,
    ],
    ['a total', (past) => priced('9999999999999.98', past ? '0.02' : '0.01'), 422, AMOUNT],
    ['a page', (past) => company.admin.send('GET', `/quotations?limit=${100 + past}`), 422, '100'],
    [
      'the values in a JSON body',
      (past) => company.admin.send('POST', '/notifications/read-all', copies(25_000 + past, '\\",[')),
      422,
      '25,000',
    ],
    ['a JSON body', (past) => jsonOf(MB + past), 413, '1 MB'],
    ['a file', (past) => company.store.send('POST', '/files', fileForm(pdfOf(15 * MB + past))), 413, '15 MB'],
    [
      'a file of unstated length',
      (past) => uploadInChunks(company.store, pdfOf(15 * MB + past)),
      413,
      '15 MB',
    ],
    [
      "a file's name",
      (past) => company.store.send('POST', '/files', fileForm(PDF, 'ર'.repeat(500 + past))),
      422,
      '500',
    ],
  ])('%s', async (_what, send, status, limit) => {
    expect((await send(0)).status).toBe(200);
    expectRefusal(await send(1), status, limit);
  });

  test('a socket message: 4,000 characters; an event over 128 KB closes the socket', async () => {
    const { threadId } = await submitted(company);
    const { socket } = await company.store.connect();
    const send = (length: number) =>
      socket.emitWithAck('message:send', draft('x'.repeat(length), { threadId }));
    expect(await send(4000)).toMatchObject({ seq: 1 });
    expect((await send(4001)).error.message).toContain('4,000');
    expect((await send(130_000)).error.message).toContain('4,000');
    await expect(send(131_072)).rejects.toThrow('disconnected');
  });
});

/** As it ships, since running from source would count the TypeScript loader's memory too. */
async function bundledProgram() {
  const [root, folder] = [join(import.meta.dirname, '../..'), scratchFolder()];
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  symlinkSync(join(root, 'node_modules'), join(folder, 'node_modules'));
  const outfile = join(folder, 'main.mjs');
  const entryPoints = [join(root, 'server/src/main.ts')];
  await build({
    entryPoints,
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies),
  });
  return outfile;
}

test.runIf(process.platform === 'linux')(
  'the largest requests, several at once, keep the server under 300 MB',
  async ({ annotate }) => {
    const server = await startProcess({ DATA_DIR: scratchFolder() }, [
      process.execPath,
      await bundledProgram(),
      'start',
    ]);
    const { store } = await server.foundCompany();
    const { threadId } = await submitted({ store });
    const together = (count: number, send: () => Promise<unknown>) =>
      Promise.all(copies(count, null).map(send));

    const [largest, oversize] = [pdfOf(15 * MB), pdfOf(60 * MB)];
    await together(8, async () => {
      const { content } = await download(store, (await upload(store, largest)).url);
      expect(content.equals(largest)).toBe(true);
    });
    expectRefusal(await store.send('POST', '/files', fileForm(oversize)), 413, '15 MB');
    expectRefusal(await uploadInChunks(store, oversize), 413, '15 MB');

    const text = 'ર'.repeat(500);
    const fullest = { lines: copies(200, { ...RING, description: text, metal: text, stoneType: text }) };
    await together(4, () => submitted({ store }, fullest));
    for (const [count, limit] of [
      [9000, '200 lines'],
      [340_000, '25,000 values'],
    ] as const) {
      const overlong = submission({ lines: copies(count, {}) });
      await together(16, async () =>
        expectRefusal(await store.send('POST', '/partner/quotations', overlong), 422, limit),
      );
    }

    const { socket } = await store.connect();
    const padded = { threadId, padding: copies(43_000, {}) };
    await together(200, () => socket.emitWithAck('message:send', draft('Hello', padded)));
    socket.close();

    const peakKilobytes = Number(
      /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))![1],
    );
    await annotate(`Peak resident memory: ${Math.round(peakKilobytes / 1024)} MB`);
    expect(peakKilobytes / 1024).toBeLessThan(300);
  },
);
