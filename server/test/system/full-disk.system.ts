import { rmSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { pdfForm } from '../support/company-data.ts';
import { FROM_SOURCE, scratchFolder, startProcess } from '../support/process.ts';
import { submission, submitted } from '../support/quotations.ts';

test('a full disk gives a clear error, reading goes on, and writing resumes once there is room', async () => {
  const DATA_DIR = scratchFolder();
  // The server alone sees a small disk of its own on its data folder.
  const onSmallDisk = [
    'unshare',
    '--map-root-user',
    '--mount',
    'sh',
    '-c',
    'mount -t tmpfs -o size=16m disk "$DATA_DIR" && exec "$@"',
    '-',
  ];
  const server = await startProcess({ DATA_DIR }, [...onSmallDisk, ...FROM_SOURCE, 'start']);
  const { admin, store } = await server.foundCompany();
  await submitted({ store });

  const filler = `/proc/${server.pid}/root${DATA_DIR}/filler`;
  expect(() => writeFileSync(filler, Buffer.alloc(17 << 20))).toThrow('ENOSPC');
  const full = { status: 507, body: { message: expect.stringContaining('disk is full') } };
  expect(await store.send('POST', '/partner/quotations', submission())).toMatchObject(full);
  expect(await store.send('POST', '/files', pdfForm('x'.repeat(100_000)))).toMatchObject(full);
  expect(await admin.all('/quotations')).toHaveLength(1);

  rmSync(filler);
  expect((await submitted({ store })).ref).toMatch(/00002$/);
  expect((await store.send('POST', '/files', pdfForm('fits'))).status).toBe(200);
});
