import { describe, expect, onTestFinished, test } from 'vitest';
import { provisionAdmin } from '../src/auth/admins.ts';
import { freshDatabase } from './support/database.ts';
import { scratchFolder, startProcess } from './support/process.ts';
import { submitted } from './support/quotations.ts';
import { installRelease } from './support/releases.ts';
import { withCompany } from './support/server.ts';

describe('a new company with no TIME_ZONE', () => {
  const company = withCompany({ TIME_ZONE: undefined });
  const zone = async () => (await company.admin.get('/me')).timeZone;

  async function signInFrom(timeZone: string, role: 'admin' | 'super_admin') {
    const { context, anonymous, lastCode } = company.server;
    const { email } = await provisionAdmin(context, { email: `${role}@example.com`, role });
    await anonymous.post('/auth/request-code', { email });
    await anonymous.post('/auth/verify', { email, code: lastCode(email), timeZone });
  }

  test("takes the zone of the first super admin's device that names one", async () => {
    await signInFrom('Asia/Dubai', 'admin');
    await signInFrom('Etc/Unknown', 'super_admin');
    await signInFrom('Asia/Calcutta', 'super_admin');
    await signInFrom('Europe/London', 'super_admin');
    expect(await zone()).toBe('Asia/Kolkata');
  });

  test('lets a super admin change it, on the record, and tells the admins', async () => {
    const { admin } = company;
    const listener = await admin.connect();
    expect(await admin.send('POST', '/company/time-zone', { timeZone: 'India' })).toMatchObject({
      status: 422,
      body: { fields: { timeZone: expect.stringContaining('Asia/Kolkata') } },
    });
    await admin.post('/company/time-zone', { timeZone: ' asia/dubai ' });
    expect(await zone()).toBe('Asia/Dubai');
    expect((await admin.all('/audit'))[0]).toMatchObject({
      action: 'company.time_zone',
      from: 'Asia/Kolkata',
      to: 'Asia/Dubai',
    });
    await expect.poll(() => listener.received('company:changed')).toHaveLength(1);
  });

  test("counts a reference's year in it, with no restart", async () => {
    const { server, admin } = company;
    await admin.post('/company/time-zone', { timeZone: 'Asia/Kolkata' });
    server.advanceClock(Date.parse('2040-12-31T19:00Z') - Date.now());
    expect((await submitted(company)).ref).toBe('Q-2041-00001');
  });
});

test('an existing company keeps the zone that it ran in, and TIME_ZONE overrides it while it is set', async () => {
  const database = await freshDatabase();
  onTestFinished(database.drop);
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: database.url };
  const { email } = await installRelease('0.1.0-6b1fc55', settings);
  const upgraded = await startProcess({ ...settings, TZ: 'Asia/Dubai' });
  const { accessToken } = await upgraded.program.signIn(email, 'Asia/Kolkata');
  await upgraded.end('SIGTERM');

  const overridden = await startProcess({ ...settings, TIME_ZONE: 'Europe/London' });
  const admin = overridden.as({ token: accessToken });
  expect(await admin.get('/company/time-zone')).toMatchObject({ timeZone: 'Europe/London', fixed: true });
  expect((await admin.send('POST', '/company/time-zone', { timeZone: 'UTC' })).body.message).toContain(
    'TIME_ZONE',
  );
  expect((await overridden.end('SIGTERM')).output).toContain(
    'The time zone is Europe/London, from TIME_ZONE',
  );

  const onUtcHost = await startProcess({ ...settings, TZ: 'UTC' });
  expect(onUtcHost.program.output).toContain('The time zone is Asia/Dubai');
});
