import { join } from 'node:path';
import { expect, test } from 'vitest';
import { recoverFromRestore } from '../src/company/restore.ts';
import { DAY } from '../src/core/durations.ts';
import { Client } from './support/client.ts';
import { say } from './support/company-data.ts';
import { OWNER, runCommand, scratchFolder, startProcess } from './support/process.ts';
import { installRelease } from './support/releases.ts';
import { submission, submitted } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const numberOf = ({ ref }: { ref: string }) => Number(ref.split('-')[2]);

test('a restore reuses no reference, ends every sign-in, is audited, and asks for access to be confirmed', async () => {
  const [DATA_DIR, backup, restored] = [scratchFolder(), scratchFolder(), scratchFolder()];
  const before = await startProcess({ DATA_DIR });
  const { admin, store } = await before.foundCompany();
  const { threadId, storeId } = await submitted({ store });
  const leaver = await admin.post('/staff', { email: 'ravi@example.com', name: 'Ravi' });
  const leaverTokens = await before.program.signIn(leaver.email);
  expect((await store.send('GET', '/partner/quotations')).headers.get('last-restore')).toBeNull();
  await runCommand(['backup', backup], { DATA_DIR });

  const lost = await store.post('/partner/quotations', submission(), { 'idempotency-key': 'lost' });
  const sentAt = Date.now();
  await say(store, threadId, 'Lost');
  const [key] = await admin.all(`/stores/${storeId}/keys`);
  await admin.post(`/keys/${key.id}/revoke`);
  await admin.patch(`/staff/${leaver.id}`, { updatedAt: leaver.updatedAt, active: false });
  expect(await runCommand(['restore', backup], { DATA_DIR: restored })).toMatchObject({ status: 0 });
  const after = await startProcess({ DATA_DIR: restored });

  for (const token of [admin.token, leaverTokens.accessToken])
    expect((await new Client(after.url, token).send('GET', '/me')).status).toBe(401);
  expect(await after.anonymous.send('POST', '/auth/refresh', leaverTokens)).toMatchObject({
    status: 401,
    body: { code: 'restored' },
  });

  const [owner, partner] = [await after.signIn(), after.as(store)];
  const next = await partner.send('POST', '/partner/quotations', submission());
  expect(numberOf(next.body)).toBeGreaterThan(numberOf(lost) + 999);
  expect(
    await partner.post('/idempotency-keys/settle', { key: 'lost', ageMs: Date.now() - sentAt }),
  ).toMatchObject({ outcome: 'unknown' });
  expect(await partner.post('/idempotency-keys/settle', { key: 'new', ageMs: 0 })).toMatchObject({
    outcome: 'never',
  });

  const review = await owner.get('/company/access');
  expect(next.headers.get('last-restore')).toBe(String(review.restoredAt));
  expect(review).toMatchObject({
    keys: [{ id: key.id, label: 'Counter', partyName: 'Zaveri Bazaar' }],
    admins: [{ email: leaver.email }, { email: OWNER }],
  });
  expect(await owner.get('/me')).toMatchObject({ accessUnconfirmed: true });
  expect(await (await after.signIn(leaver.email)).get('/me')).toMatchObject({ accessUnconfirmed: false });

  const confirm = (restoredAt: number) => owner.send('POST', '/company/access/confirm', { restoredAt });
  expect((await confirm(review.restoredAt - 1)).status).toBe(409);
  await owner.post(`/keys/${key.id}/revoke`);
  await Promise.all([confirm(review.restoredAt), confirm(review.restoredAt)]);
  expect(await owner.get('/me')).toMatchObject({ accessUnconfirmed: false });

  // Starting again is no second restore.
  await after.end('SIGTERM');
  const events = await (await startProcess({ DATA_DIR: restored })).as(owner).all('/audit');
  expect(events.filter(({ subjectType }) => subjectType === 'company')).toMatchObject([
    { action: 'company.confirm_access', actorName: 'owner', note: '0 keys and 2 admins' },
    {
      action: 'company.restore',
      actorName: 'Server operator',
      note: expect.stringContaining('references skipped'),
    },
  ]);
});

test('a backup is recognised when the server is started on it, and when an older release made it', async () => {
  const [old, restored, backup] = [scratchFolder(), scratchFolder(), join(scratchFolder(), 'backup')];
  const { email } = await installRelease('0.1.0', { DATA_DIR: old });
  await runCommand(['restore', old], { DATA_DIR: restored });
  await runCommand(['backup', backup], { DATA_DIR: restored });
  const admin = await (await startProcess({ DATA_DIR: backup })).signIn(email);
  expect((await admin.all('/audit')).filter(({ action }) => action === 'company.restore')).toHaveLength(2);
});

const company = withCompany();

test('the older the backup, the further references jump, for orders too', async () => {
  const { server, store } = company;
  await submitted({ store });
  expect(await recoverFromRestore(server.context, { declared: false })).toBe(false);
  server.advanceClock(2 * DAY);
  await recoverFromRestore(server.context, { declared: true });
  expect(numberOf(await submitted({ store }))).toBeGreaterThan(1000 + 2 * 1440);
  const counters = server.context.db.selectFrom('referenceCounters').select('last');
  expect((await counters.where('prefix', 'like', 'O-%').executeTakeFirstOrThrow()).last).toBeGreaterThan(
    1000,
  );
});
