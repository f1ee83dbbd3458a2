import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { readSettings } from '../src/settings.ts';
import { submitted } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

describe('requests and the web build', () => {
  const WEB_DIR = mkdtempSync(join(tmpdir(), 'rqa-web-'));
  const script = `index-${'0a'.repeat(16)}.js`;
  writeFileSync(join(WEB_DIR, 'index.html'), '<p>The app</p>');
  writeFileSync(join(WEB_DIR, script), 'plain');
  writeFileSync(join(WEB_DIR, `${script}.br`), brotliCompressSync('compressed'));
  afterAll(() => rmSync(WEB_DIR, { recursive: true }));
  const company = withCompany({ WEB_DIR });

  test.each([
    ['broken JSON', 'application/json', '{"code":', 422],
    ['a body of another type', 'text/plain', 'code', 415],
    ['a body over 1 MB', 'application/json', JSON.stringify({ name: 'x'.repeat(1_048_576) }), 413],
  ])('%s is refused with a code and a message', async (_what, type, body, status) => {
    const headers = { authorization: `Bearer ${company.admin.token}`, 'content-type': type };
    const response = await fetch(`${company.server.url}/stores`, { method: 'POST', headers, body });
    expect([response.status, await response.json()]).toEqual([
      status,
      { code: expect.any(String), message: expect.any(String) },
    ]);
  });

  test('a long answer is compressed for a caller that accepts it, and only for such a one', async () => {
    const { id } = await submitted(company, { requirements: 'Antique finish. '.repeat(200) });
    const ask = (encoding: string) =>
      company.admin.send('GET', `/quotations/${id}`, undefined, { 'accept-encoding': encoding });
    const [packed, plain] = [await ask('gzip, br'), await ask('identity')];
    expect([packed, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
    expect(packed.body).toEqual(plain.body);
  });

  test('a compressed request body is refused, not inflated', async () => {
    const headers = {
      authorization: `Bearer ${company.admin.token}`,
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    };
    const body = gzipSync(JSON.stringify({ code: 'S09', name: 'Fort', city: 'Mumbai' }));
    expect((await fetch(`${company.server.url}/stores`, { method: 'POST', headers, body })).status).toBe(422);
  });

  test('a malformed id is not found, and an oversized page names the limit', async () => {
    expect((await company.admin.send('GET', '/quotations/42')).status).toBe(404);
    expect((await company.admin.send('GET', '/quotations?limit=101')).body.message).toContain('100');
  });

  test("a screen's address gets the page, under a policy that allows only its own scripts", async () => {
    const { anonymous } = company.server;
    expect((await anonymous.send('GET', '/')).headers.get('location')).toBe('/app/');
    const { body, headers } = await anonymous.send('GET', '/app/quotations/42');
    expect([body, headers.get('cache-control')]).toEqual(['<p>The app</p>', 'no-cache']);
    expect(headers.get('content-security-policy')).toContain("script-src 'self';");
    expect((await anonymous.send('GET', '/app/missing.js')).status).toBe(404);
  });

  test('a JSON answer, a refusal included, can be neither run nor framed', async () => {
    for (const path of ['/health', '/quotations']) {
      const { headers } = await company.server.anonymous.send('GET', path);
      expect(headers.get('content-security-policy')).toBe("default-src 'none'; frame-ancestors 'none'");
      expect(headers.get('x-content-type-options')).toBe('nosniff');
    }
  });

  test('a hashed file is sent precompressed and cached for good', async () => {
    const { body, headers } = await company.server.anonymous.send('GET', `/app/${script}`, undefined, {
      'accept-encoding': 'br',
    });
    expect([body, headers.get('cache-control')]).toEqual([
      'compressed',
      'public, max-age=31536000, immutable',
    ]);
  });
});

describe('RATE_LIMIT', () => {
  const company = withCompany({ RATE_LIMIT: '8' });

  test('counts each caller apart, and bad tokens by an address that a header cannot change', async () => {
    const statuses = [];
    for (let call = 0; call < 9; call++)
      statuses.push((await company.store.send('GET', '/partner/quotations')).status);
    expect(statuses).toEqual([...Array(8).fill(200), 429]);

    const guess = (call: number) =>
      company.server
        .client(`rqa_${call}`)
        .send('GET', '/me', undefined, { 'x-forwarded-for': `192.0.2.${call}` });
    for (let call = 1; call < 9; call++) await guess(call);
    expect(await guess(9)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect((await company.admin.send('GET', '/me')).status).toBe(200);
  });
});

test.each([
  [{ PORT: 'http' }, 'PORT: must be a whole number'],
  [{ TIME_ZONE: 'India' }, 'TIME_ZONE: must be a time zone'],
  [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM: must be set'],
  [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY: must list'],
])('the setting %j is refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
