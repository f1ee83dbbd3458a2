import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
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

  relay.silence();
  expect(await cutOff.anonymous.send('GET', '/health')).toMatchObject({ status: 503 });
  // Its clients are made to catch up once it listens for events again.
  await expect.poll(() => socket.connected, PATIENTLY).toBe(false);
  await expect.poll(async () => (await cutOff.anonymous.send('GET', '/health')).status, PATIENTLY).toBe(200);
  const listener = await admin.connect();
  await submitted({ store: other.as(store) });
  await submitted({ store });
  await expect.poll(() => listener.received('status:changed'), PATIENTLY).toHaveLength(2);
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
