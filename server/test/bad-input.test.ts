import { readdir } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { outgoingMessage, threadTarget } from '@rqa/domain/schemas/chat';
import fc from 'fast-check';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { INCOMING_FOLDER } from '../src/files/disk.ts';
import { ACCESS_TABLE, targetOf, type AccessRow, type GoodRequest } from './support/access-table.ts';
import { draft } from './support/chat.ts';
import type { Json, Listener } from './support/client.ts';
import { PDF } from './support/files.ts';
import { anyValue, editsOf, withEdit } from './support/odd-values.ts';
import { submitted } from './support/quotations.ts';
import { withWorld } from './support/world.ts';

const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 4);
const seed = Number(process.env.FUZZ_SEED ?? 6);
const EVENT_SCHEMAS: Json = {
  'thread:join': threadTarget,
  'thread:leave': threadTarget,
  'message:send': outgoingMessage,
};
const REFUSAL = { code: expect.not.stringMatching(/internal|unavailable/), message: expect.any(String) };

const world = withWorld();
let openApi: Json;
beforeAll(async () => void (openApi = await world.nobody.get('/openapi.json')));
afterEach(() => {
  expect(world.server.output.splice(0).filter((line) => line.includes('"level":50'))).toEqual([]);
});

/** Edits to every input that the route's or event's schema names, and to some that it does not. */
function editsFor(row: AccessRow) {
  const [method, path] = targetOf(row, '{id}');
  if (method === 'EMIT') return editsOf(z.toJSONSchema(EVENT_SCHEMAS[path], { io: 'input' }), ['body']);
  const { parameters = [], requestBody } = openApi.paths[path]?.[method.toLowerCase()] ?? {};
  return [
    ...editsOf({ type: 'string' }, ['query', 'unknown']),
    ...parameters.flatMap(({ in: place, name, schema }: Json) =>
      editsOf(schema, place === 'path' ? ['id'] : ['query', name]),
    ),
    ...(method === 'GET' ? [] : editsOf(requestBody?.content['application/json'].schema ?? {}, ['body'])),
  ];
}

/** Half a surrogate pair becomes bytes that are not UTF-8. */
const inUrl = (value: unknown) =>
  (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''))
    .slice(0, 600)
    .replace(/[^]/gu, (character) =>
      /\p{Cs}/u.test(character) ? '%ED%A0%BD' : encodeURIComponent(character),
    );

function urlOf(row: AccessRow, { id, query = {} }: GoodRequest) {
  // A list becomes a repeated parameter.
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((one) => `${name}=${inUrl(one)}`),
  );
  return `${targetOf(row, inUrl(id))[1]}?${pairs.join('&')}`;
}

const ROWS = [...new Map([...ACCESS_TABLE].reverse().map((row) => [row.name, row]))];

test.each(ROWS)('%s answers or refuses whatever is put in its fields', { timeout: 0 }, async (name, row) => {
  // Long runs outlast an access token.
  for (const who of ['admin', 'superAdmin'] as const) {
    const { accessToken, refreshToken } = await world.nobody.post('/auth/refresh', {
      refreshToken: world[who].refreshToken,
    });
    Object.assign(world[who], { token: accessToken, refreshToken });
  }
  const client = world[row.allowed[0]!];
  const [method, event] = targetOf(row);
  const listener = method === 'EMIT' ? await client.connect() : null;
  let good = await row.prepare(world);

  const edits = editsFor(row);
  for (const [index, edit] of edits.entries()) {
    const property = fc.asyncProperty(
      edit,
      fc.option(fc.oneof(...edits), { freq: 2 }),
      async (first, second) => {
        const request: GoodRequest = (second ? [second, first] : [first]).reduce(withEdit, good);
        if (listener) {
          const { error } = await listener.socket.emitWithAck(event, request.body);
          if (error) expect(error).toMatchObject(REFUSAL);
          else good = await row.prepare(world);
          return;
        }
        const { status, body } = await client.send(
          method,
          urlOf(row, request),
          method === 'GET' ? undefined : request.body,
        );
        expect(status).toBeLessThan(500);
        if (status >= 400 && !name.startsWith('OPTIONS')) expect(body).toMatchObject(REFUSAL);
        else if (method !== 'GET') good = await row.prepare(world);
      },
    );
    await fc.assert(property, { seed: seed + index, numRuns: RUNS_PER_FIELD, endOnFailure: true });
  }
});

describe('requests that no schema describes', () => {
  async function post(path: string, type: string, body: string | Buffer) {
    const headers = {
      authorization: `Bearer ${world.admin.token}`,
      'content-type': type,
      'idempotency-key': 'key',
    };
    const response = await fetch(world.server.url + path, {
      method: 'POST',
      headers,
      body: Buffer.from(body),
    });
    return { status: response.status, body: await response.json() };
  }

  test.each([
    ['nested 19,000 deep', `{"a":${'['.repeat(19_000)}${']'.repeat(19_000)}}`],
    ['with a __proto__ key', '{"__proto__":{"role":"super_admin"}}'],
    ['that is not UTF-8', Buffer.from('{"name":"caf\xe9"}', 'latin1')],
    ['that is empty', ''],
  ])('a JSON body %s is no fault', async (_what, body) => {
    expect((await post('/stores', 'application/json', body)).status).toBe(422);
    expect((await post('/notifications/read-all', 'application/json', body)).status).toBeLessThan(500);
  });

  test.each([
    '%00.js',
    '..%2f..%2fsecret.txt',
    '%2e%2e%5cx.js',
    '%ff.js',
    `${'a'.repeat(300)}.js`,
    'index.html/x.js',
  ])('the web build has no file %s', async (path) => {
    expect(await world.nobody.send('GET', `/app/${path}`)).toMatchObject({ body: REFUSAL });
  });

  const FORM = Buffer.concat([
    Buffer.from('--edge\r\ncontent-disposition: form-data; name="note"\r\n\r\nHello\r\n'),
    Buffer.from('--edge\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'),
    PDF.subarray(0, 40),
    Buffer.from('\r\n--edge--\r\n'),
  ]);
  const FORM_TYPE = 'multipart/form-data; boundary=edge';

  test('a form cut short or damaged anywhere is refused, or its file is stored', { timeout: 0 }, async () => {
    expect((await post('/files', FORM_TYPE, FORM)).body.sizeBytes).toBe(40);
    expect((await post('/files', 'multipart/form-data', FORM)).status).toBe(422);
    const place = fc.nat(FORM.length);
    const damage = fc.oneof(
      fc.constantFrom('', '\r\n', '\r\n--edge\r\n', '"', "*=utf-8''%", '\0'),
      fc.string({ unit: 'binary' }),
    );
    const property = fc.asyncProperty(
      place,
      fc.constantFrom(0, 1, 10, 1000),
      damage,
      async (start, lost, inserted) => {
        const form = Buffer.concat([
          FORM.subarray(0, start),
          Buffer.from(inserted),
          FORM.subarray(start + lost),
        ]);
        expect([200, 415, 422]).toContain((await post('/files', FORM_TYPE, form)).status);
      },
    );
    await fc.assert(property, {
      seed,
      numRuns: RUNS_PER_FIELD * 30,
      unbiased: true,
      timeout: 20_000,
      endOnFailure: true,
    });
  });

  test('an upload whose connection drops leaves nothing', async () => {
    const { url, context } = world.server;
    const incoming = () => readdir(join(context.filesDir, INCOMING_FOLDER));
    const socket = connect(Number(new URL(url).port), '127.0.0.1');
    const head = [
      'POST /files HTTP/1.1',
      'host: localhost',
      `authorization: Bearer ${world.admin.token}`,
      `content-type: ${FORM_TYPE}`,
      'content-length: 100000',
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${FORM.subarray(0, -20).toString()}`);
    await expect.poll(incoming, { timeout: 10_000 }).toHaveLength(1);
    socket.destroy();
    await expect.poll(incoming, { timeout: 10_000 }).toEqual([]);
  });

  test('a socket survives events with no payload, no acknowledgement, binary data or no handler', async () => {
    const { threadId } = await submitted(world);
    const { socket }: Listener = await world.store.connect();
    for (const event of [...Object.keys(EVENT_SCHEMAS), 'error', 'unknown']) {
      socket
        .emit(event)
        .emit(event, Buffer.from('x'))
        .emit(event, { threadId, body: Buffer.from('x') }, 1, 2);
    }
    expect(await socket.emitWithAck('message:send', draft('Still here', { threadId }))).toMatchObject({
      seq: 1,
    });
  });

  test('any other token is refused', async () => {
    const token = fc.oneof(
      anyValue,
      fc.string({ unit: 'binary' }).map((text) => `rqa_${text}`),
    );
    const property = fc.asyncProperty(token, async (value) => {
      await expect(world.server.client(value as string).connect()).rejects.toMatchObject({
        data: { code: 'unauthenticated' },
      });
      expect((await world.server.client(inUrl(value)).send('GET', '/me')).status).toBe(401);
    });
    await fc.assert(property, { seed, numRuns: RUNS_PER_FIELD * 5, endOnFailure: true });
  });
});
