import { chmodSync, existsSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { pdfForm } from './support/company-data.ts';
import { runCommand, scratchFolder, startProcess } from './support/process.ts';
import { installRelease } from './support/releases.ts';

const refusal = (cause: string) => ({ status: 1, output: expect.stringContaining(cause) });

const openToOthers = (folder: string) =>
  readdirSync(folder).filter((name) => statSync(join(folder, name)).mode & 0o077);

test('what the data folder holds is private, whatever its own mode, and is made so if it was not', async () => {
  const DATA_DIR = scratchFolder();
  chmodSync(DATA_DIR, 0o755);
  const server = await startProcess({ DATA_DIR });
  await (await server.foundCompany()).store.post('/files', pdfForm('private'));
  expect(readdirSync(DATA_DIR)).toContain('database.sqlite-wal');
  expect(openToOthers(DATA_DIR)).toEqual([]);

  await server.end('SIGKILL');
  for (const name of ['database.sqlite', 'database.sqlite-wal', 'database.sqlite-shm', 'files'])
    chmodSync(join(DATA_DIR, name), 0o755);
  await startProcess({ DATA_DIR });
  expect(openToOthers(DATA_DIR)).toEqual([]);
});

test('a second server on one SQLite folder is refused, and a killed one leaves no lock', async () => {
  const DATA_DIR = scratchFolder();
  const first = await startProcess({ DATA_DIR });
  expect(await runCommand(['start'], { DATA_DIR })).toMatchObject(refusal('already running'));
  await first.end('SIGKILL');
  expect(await (await startProcess({ DATA_DIR })).anonymous.get('/health')).toEqual({ status: 'ok' });
});

test('no new company starts, or is backed up, over an emptied or a missing database', async () => {
  const DATA_DIR = scratchFolder();
  const database = join(DATA_DIR, 'database.sqlite');
  await (await startProcess({ DATA_DIR })).end('SIGKILL');
  const log = statSync(`${database}-wal`).size;

  writeFileSync(database, '');
  for (const command of [['start'], ['backup', scratchFolder()]])
    expect(await runCommand(command, { DATA_DIR })).toMatchObject(refusal('has been emptied'));
  expect(statSync(`${database}-wal`).size).toBe(log);

  rmSync(database);
  expect(await runCommand(['start'], { DATA_DIR })).toMatchObject(refusal('is missing'));
  expect(existsSync(database)).toBe(false);
});

test('a folder that an older release left is known by its moved database, or by its files', async () => {
  const DATA_DIR = scratchFolder();
  const database = join(DATA_DIR, 'database.sqlite');
  await installRelease('0.1.0', { DATA_DIR });
  renameSync(database, `${database}.moved`);
  expect(await runCommand(['start'], { DATA_DIR })).toMatchObject(refusal('DATABASE_URL is not set'));
  rmSync(`${database}.moved`);
  expect(await runCommand(['start'], { DATA_DIR })).toMatchObject(refusal('is missing'));
});

test('a first start that had no ADMIN_EMAIL can be repeated, and is no company to back up', async () => {
  const DATA_DIR = scratchFolder();
  expect(await runCommand(['start'], { DATA_DIR, ADMIN_EMAIL: '' })).toMatchObject(
    refusal('Set ADMIN_EMAIL'),
  );
  expect(await runCommand(['backup', scratchFolder()], { DATA_DIR })).toMatchObject(refusal('no company'));
  await (await startProcess({ DATA_DIR })).signIn();
});
