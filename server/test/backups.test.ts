import { readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { everythingSeenBy, fillWithSamples, pdfForm, rowsOfEveryTable } from './support/company-data.ts';
import { OWNER, runCommand, scratchFolder, startProcess } from './support/process.ts';
import { submitted } from './support/quotations.ts';

test('a restored backup reads exactly as the original did', async () => {
  const [DATA_DIR, backup, restored] = [
    scratchFolder(),
    join(scratchFolder(), 'new folder'),
    scratchFolder(),
  ];
  const email = await fillWithSamples(DATA_DIR);
  const admin = await (await startProcess({ DATA_DIR })).signIn(email);
  const original = await everythingSeenBy(admin);
  expect(original.files).not.toEqual([]);

  for (const [command, settings] of [
    ['backup', { DATA_DIR }],
    ['restore', { DATA_DIR: restored }],
  ] as const) {
    expect(await runCommand([command, backup], settings)).toMatchObject({
      status: 0,
      output: expect.stringMatching(/Database: 100%[^]*Files: 100%/),
    });
  }
  expect(statSync(join(backup, 'database.sqlite')).mode & 0o077).toBe(0);
  expect(rowsOfEveryTable(backup)).toEqual(rowsOfEveryTable(DATA_DIR));
  const { audit, ...rest } = await everythingSeenBy(
    await (await startProcess({ DATA_DIR: restored })).signIn(email),
  );
  expect({ ...rest, audit: audit.slice(1) }).toEqual(original);
});

test('a backup taken during writes holds all that came before it, each document with its file', async () => {
  const [DATA_DIR, backup] = [scratchFolder(), scratchFolder()];
  const { store } = await (await startProcess({ DATA_DIR })).foundCompany();
  const submitWithDocument = async () => {
    const { id } = await submitted({ store });
    const { url } = await store.post('/files', pdfForm(id));
    await store.post(`/partner/quotations/${id}/documents`, { kind: 'sales_receipt', fileUrl: url });
    return id;
  };
  const first = await submitWithDocument();
  let result;
  void runCommand(['backup', backup], { DATA_DIR }).then((ended) => (result = ended));
  while (!result) await submitWithDocument();
  expect(result).toMatchObject({ status: 0 });

  const { quotations, files } = await everythingSeenBy(
    await (await startProcess({ DATA_DIR: backup })).signIn(),
  );
  expect(quotations.at(-1).id).toBe(first);
  expect(files.length).toBeGreaterThanOrEqual(quotations.length - 1);
});

test('nothing is overwritten, and damage is named', async () => {
  const [DATA_DIR, backup, junk] = [scratchFolder(), scratchFolder(), scratchFolder()];
  const refusal = (cause) => ({ status: 1, output: expect.stringContaining(cause) });
  await fillWithSamples(DATA_DIR);
  const lost = readdirSync(join(DATA_DIR, 'files')).find((name) => name !== 'incoming')!;
  rmSync(join(DATA_DIR, 'files', lost));
  writeFileSync(join(junk, 'database.sqlite'), 'not a database, but long enough to be read as one');

  expect(await runCommand(['backup', backup], { DATA_DIR })).toMatchObject(refusal(lost));
  expect(await runCommand(['restore', backup], { DATA_DIR })).toMatchObject(refusal('never overwritten'));
  expect(await runCommand(['restore', junk], { DATA_DIR: scratchFolder() })).toMatchObject(
    refusal('not a database'),
  );
  expect(await runCommand(['backup', scratchFolder()], { DATA_DIR: scratchFolder() })).toMatchObject(
    refusal('There is no database'),
  );
  expect(
    await runCommand(['backup', scratchFolder()], { DATA_DIR, DATABASE_URL: 'postgres://unused' }),
  ).toMatchObject(refusal('pg_dump'));
});

test('restore-access lets a locked-out or a new super admin in, on the record', async () => {
  const DATA_DIR = scratchFolder();
  const server = await startProcess({ DATA_DIR });
  const askForCode = () => server.anonymous.send('POST', '/auth/request-code', { email: OWNER });
  for (let asked = 0; asked < 10; asked++) await askForCode();
  expect((await askForCode()).status).toBe(429);

  for (const email of [' Owner@Example.com', 'heir@example.com']) {
    expect(await runCommand(['restore-access', email], { DATA_DIR })).toMatchObject({ status: 0 });
  }
  expect((await askForCode()).status).toBe(200);
  const heir = await server.signIn('heir@example.com');
  expect(await heir.get('/me')).toMatchObject({ role: 'super_admin' });
  expect(await heir.all('/audit')).toMatchObject([
    { actorName: 'Server operator', subjectRef: 'heir@example.com' },
    { actorName: 'Server operator', subjectRef: OWNER },
  ]);
});
