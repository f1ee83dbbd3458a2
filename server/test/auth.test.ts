import { decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';
import { provisionAdmin } from '../src/auth/admins.ts';
import { DAY, HOUR, MINUTE } from '../src/core/durations.ts';
import { CHORES } from '../src/features.ts';
import { withCompany } from './support/server.ts';

const company = withCompany({ TRUST_PROXY: 'loopback' });
let people = 0;

const from = (address: string) => ({ 'x-forwarded-for': address });
const requestCode = (email: string, address = '192.0.2.1') =>
  company.server.anonymous.send('POST', '/auth/request-code', { email }, from(address));
const verify = (email: string, code: string, address = '192.0.2.1') =>
  company.server.anonymous.send('POST', '/auth/verify', { email, code }, from(address));
const refresh = (refreshToken: string) =>
  company.server.anonymous.send('POST', '/auth/refresh', { refreshToken });
const meStatus = async (token?: string) => (await company.server.client(token).send('GET', '/me')).status;
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function newEmail(active: 0 | 1 = 1) {
  const email = `person${++people}@example.com`;
  await provisionAdmin(company.server.context, { email, role: 'admin', active });
  return email;
}

async function newCode(email: string, address?: string) {
  expect((await requestCode(email, address)).status).toBe(200);
  return company.server.lastCode(email);
}

describe('codes', () => {
  test('an unknown e-mail and a deactivated admin are told so', async () => {
    expect(await requestCode('nobody@example.com')).toMatchObject({
      status: 404,
      body: { code: 'unknown', message: 'Not an authorised admin' },
    });
    expect(await requestCode(await newEmail(0))).toMatchObject({
      status: 403,
      body: { code: 'disabled', message: 'Access disabled' },
    });
  });

  test('a code works once, however it and the e-mail are typed, and is not stored', async () => {
    const email = await newEmail();
    await requestCode(`  ${email.toUpperCase()} `);
    const code = company.server.lastCode(email);
    const stored = await company.server.context.db.selectFrom('signInCodes').select('hash').execute();
    expect(JSON.stringify(stored)).not.toContain(code);

    const tries = await Promise.all(
      [1, 2, 3].map(() => verify(email, ` ${code.slice(0, 3)} ${code.slice(3)}`)),
    );
    expect(tries.map((reply) => reply.status).sort()).toEqual([200, 422, 422]);
    const claims = decodeJwt(tries.find((reply) => reply.status === 200)!.body.accessToken);
    expect(claims).toMatchObject({ role: 'admin', exp: claims.iat! + 600 });
  });

  test('a newer code cancels the older', async () => {
    const email = await newEmail();
    const older = await newCode(email);
    let newer = older;
    while (newer === older) newer = await newCode(email);
    expect((await verify(email, older)).body.fields).toEqual({ code: 'That code is not right' });
    expect((await verify(email, newer)).status).toBe(200);
  });

  test.each([
    [9 * MINUTE, 200],
    [10 * MINUTE, 422],
  ])('after %i ms a code answers %i', async (wait, status) => {
    const email = await newEmail();
    const code = await newCode(email);
    company.server.advanceClock(wait);
    expect((await verify(email, code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i simultaneous wrong guesses the right code answers %i', async (guesses, status) => {
    const email = await newEmail();
    const code = await newCode(email);
    await Promise.all(Array.from({ length: guesses }, () => verify(email, otherThan(code))));
    expect((await verify(email, code)).status).toBe(status);
  });

  test('an e-mail gets 10 codes an hour from one address, and 50 in all', async () => {
    const email = await newEmail();
    for (let address = 1; address <= 5; address++) {
      const replies = await Promise.all(
        Array.from({ length: 11 }, () => requestCode(email, `192.0.2.${address}`)),
      );
      expect(replies.filter((reply) => reply.status === 429)).toHaveLength(1);
    }
    expect((await requestCode(email, '192.0.2.6')).status).toBe(429);
    company.server.advanceClock(HOUR);
    expect((await requestCode(email)).status).toBe(200);
  });

  test('20 wrong guesses shut out that address for a day, and no other', async () => {
    const email = await newEmail();
    for (let round = 0; round < 4; round++) {
      const wrong = otherThan(await newCode(email));
      for (let guess = 0; guess < 5; guess++) expect((await verify(email, wrong)).status).toBe(422);
    }
    const code = await newCode(email);
    expect((await verify(email, code)).status).toBe(429);
    expect((await verify(email, code, '192.0.2.2')).status).toBe(200);
    company.server.advanceClock(DAY);
    expect((await verify(email, await newCode(email))).status).toBe(200);
  });
});

describe('tokens', () => {
  test('a missing, altered or expired access token answers 401', async () => {
    const { token, refreshToken } = await company.server.addAdmin();
    const [header, , signature] = token!.split('.');
    const promoted = Buffer.from(JSON.stringify({ ...decodeJwt(token!), role: 'super_admin' })).toString(
      'base64url',
    );
    expect(await meStatus()).toBe(401);
    expect(await meStatus(`${header}.${promoted}.${signature}`)).toBe(401);
    expect(await meStatus(refreshToken)).toBe(401);
    expect(await meStatus(token)).toBe(200);
    company.server.advanceClock(10 * MINUTE);
    expect(await meStatus(token)).toBe(401);
    expect(await meStatus((await refresh(refreshToken)).body.accessToken)).toBe(200);
  });

  test('a refresh token is good until its successor is used, and reuse after that ends the sign-in', async () => {
    const admin = await company.server.addAdmin();
    const otherDevice = await company.server.signIn(admin.email);
    await refresh(admin.refreshToken); // Its reply is lost.
    const second = (await refresh(admin.refreshToken)).body;
    const third = (await refresh(second.refreshToken)).body;
    expect(await meStatus(third.accessToken)).toBe(200);

    expect((await refresh(admin.refreshToken)).status).toBe(401);
    expect((await refresh(third.refreshToken)).status).toBe(401);
    expect(await meStatus(third.accessToken)).toBe(401);
    expect(await meStatus(otherDevice.token)).toBe(200);
  });

  test('a refresh token ends after 30 days, and is then cleared away', async () => {
    const { server } = company;
    const [used, idle] = [await server.addAdmin(), await server.addAdmin()];
    server.advanceClock(29 * DAY);
    const { refreshToken } = (await refresh(used.refreshToken)).body;
    server.advanceClock(DAY);
    expect((await refresh(idle.refreshToken)).status).toBe(401);

    for (const chore of CHORES) await chore(server.context);
    expect(await server.context.db.selectFrom('signIns').select('adminId').execute()).toEqual([
      { adminId: used.id },
    ]);
    expect((await refresh(refreshToken)).status).toBe(200);
  });

  test("signing out ends the device's tokens and socket", async () => {
    const admin = await company.server.addAdmin();
    const { socket } = await admin.connect();
    await company.server.anonymous.post('/auth/sign-out', { refreshToken: admin.refreshToken });
    expect(await meStatus(admin.token)).toBe(401);
    expect((await refresh(admin.refreshToken)).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('a change of role or a deactivation holds from the next call', async () => {
    const admin = await company.server.addAdmin('super_admin');
    const row = company.server.context.db.updateTable('admins').where('id', '=', admin.id);
    await admin.get(`/stores/${company.store.id}/keys`);
    await row.set({ role: 'admin' }).execute();
    expect((await admin.send('GET', `/stores/${company.store.id}/keys`)).status).toBe(403);

    await row.set({ active: 0 }).execute();
    const disabled = { status: 403, body: { code: 'disabled' } };
    expect(await admin.send('GET', '/quotations')).toMatchObject(disabled);
    expect(await refresh(admin.refreshToken)).toMatchObject(disabled);
    await expect(admin.connect()).rejects.toMatchObject({ data: { code: 'disabled' } });
  });
});
