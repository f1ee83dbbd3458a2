import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PATIENTLY, runCommand, scratchFolder, startProcess } from '../support/process.ts';
import { submitted } from '../support/quotations.ts';
import { ownPostgres } from './own-postgres.ts';
import { relayTo } from './ports.ts';

const refusal = (cause: string) => ({ status: 1, output: expect.stringContaining(cause) });

test('a LATIN1 database is refused at start', async () => {
  const DATABASE_URL = (await ownPostgres()).createDatabase(
    'latin',
    "encoding 'LATIN1' locale 'C' template template0",
  );
  expect(await runCommand(['start'], { DATA_DIR: scratchFolder(), DATABASE_URL })).toMatchObject(
    refusal('encoding is LATIN1'),
  );
});

test('no new company starts in an empty PostgreSQL database, or in SQLite after a move', async () => {
  const postgres = await ownPostgres();
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url };
  const onSqlite = { ...settings, DATABASE_URL: undefined };
  await (await startProcess(onSqlite)).end('SIGTERM');
  expect(await runCommand(['start'], settings)).toMatchObject(refusal('run move-to-postgres'));

  expect(await runCommand(['move-to-postgres'], settings)).toMatchObject({ status: 0 });
  for (const command of [['start'], ['backup', scratchFolder()]])
    expect(await runCommand(command, onSqlite)).toMatchObject(refusal('DATABASE_URL is not set'));
  const elsewhere = { ...settings, DATABASE_URL: postgres.createDatabase('other') };
  expect(await runCommand(['start'], elsewhere)).toMatchObject(
    refusal('The database at DATABASE_URL is empty'),
  );
  await (await startProcess(settings)).signIn();
});

test.each([
  ['with after-restore', true],
  ['even if after-restore is forgotten', false],
])('pg_restore is made safe %s', async (_, remembered) => {
  const postgres = await ownPostgres();
  const [DATA_DIR, dump] = [scratchFolder(), join(scratchFolder(), 'dump')];
  const before = await startProcess({ DATA_DIR, DATABASE_URL: postgres.url });
  const { admin, store } = await before.foundCompany();
  await submitted({ store });
  execFileSync('pg_dump', ['--format=custom', '--file', dump, postgres.url]);
  await submitted({ store });
  await before.end('SIGTERM');

  const settings = { DATA_DIR, DATABASE_URL: postgres.createDatabase('restored') };
  execFileSync('pg_restore', ['--single-transaction', '--dbname', settings.DATABASE_URL, dump]);
  if (remembered) expect(await runCommand(['after-restore'], settings)).toMatchObject({ status: 0 });
  const [after] = await Promise.all([startProcess(settings), startProcess(settings)]);

  expect((await after.as(admin).send('GET', '/me')).status).toBe(401);
  expect((await submitted({ store: after.as(store) })).ref).toMatch(/-010\d\d$/);
  const owner = await after.signIn();
  expect(await owner.get('/me')).toMatchObject({ accessUnconfirmed: true });
  expect((await owner.all('/audit')).filter(({ action }) => action === 'company.restore')).toHaveLength(1);
});

test('when its connections go silent a server answers 503, then recovers, events included', async () => {
  const postgres = await ownPostgres();
  const [DATA_DIR, relay] = [scratchFolder(), await relayTo(postgres.url)];
  const [cutOff, other] = [
    await startProcess({ DATA_DIR, DATABASE_URL: relay.url }),
    await startProcess({ DATA_DIR, DATABASE_URL: postgres.url }),
  ];
  const { admin, store } = await cutOff.foundCompany();
  const { socket } = await admin.connect();

  const checkHealth = () =>
    Promise.all([1, 2, 3, 4].map(async () => (await cutOff.anonymous.send('GET', '/health')).status));
  // Leaves idle connections in the pool. New ones would work.
  await checkHealth();
  relay.silence();
  expect(await checkHealth()).toContain(503);
  // Events may have been lost, so its clients are made to catch up.
  await expect.poll(() => socket.connected, PATIENTLY).toBe(false);
  await expect.poll(checkHealth, PATIENTLY).toEqual([200, 200, 200, 200]);
  await submitted({ store });
  // A client connects again each time that it is made to catch up.
  await vi.waitFor(async () => {
    const listener = await admin.connect();
    onTestFinished(() => void listener.socket.close());
    await submitted({ store: other.as(store) });
    await vi.waitUntil(() => listener.received('status:changed').length, { timeout: 3000 });
  }, PATIENTLY);
});

test('a change of time zone reaches the other server', async () => {
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: (await ownPostgres()).url };
  const [one, two] = await Promise.all([startProcess(settings), startProcess(settings)]);
  const admin = await one.signIn();
  await admin.post('/company/time-zone', { timeZone: 'Asia/Dubai' });
  await expect
    .poll(() => two.as(admin).get('/company/time-zone'), { timeout: 20_000 })
    .toMatchObject({ timeZone: 'Asia/Dubai' });
});
