import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { PDF } from '../support/files.ts';
import { act, withWorkshop } from '../support/orders.ts';
import { scratchFolder } from '../support/process.ts';

const company = withWorkshop();

const guide = readFileSync(new URL('../../../docs/partners.md', import.meta.url), 'utf8');
const sections = guide.split(/^## /m).flatMap((section) => {
  const commands = /```sh\n(.*?)```/s.exec(section)?.[1];
  return commands ? [{ heading: section.split('\n')[0], commands }] : [];
});

async function openLatest() {
  const [{ id }] = await company.admin.all('/quotations');
  return company.admin.post(`/quotations/${id}/open`);
}

/** What the head office does before each section of the guide. */
const ADMIN_STEPS = {
  'Answer a revision': async () => {
    const { id, updatedAt, lines } = await openLatest();
    const revision = { updatedAt, lines: [{ ...lines[0], unitPrice: '26000' }], note: 'Gold rose today.' };
    await company.admin.post(`/quotations/${id}/revise`, revision);
  },
  'Upload the documents': async () => {
    const { id, updatedAt } = await openLatest();
    await company.admin.post(`/quotations/${id}/approve`, { updatedAt });
  },
  'Report production, as a unit': async () => {
    const { admin, unit } = company;
    const { id, updatedAt, documents } = await openLatest();
    await admin.post(`/documents/${documents[0].id}/verify`, documents[0]);
    const order = await admin.post(`/quotations/${id}/confirm-order`, { updatedAt });
    await act(admin, order, 'assign', {
      unitId: unit.id,
      productionDue: '2030-03-20',
      instruction: 'Matt finish.',
    });
  },
};

test("the partner guide's commands print what the guide says", async () => {
  const { server, store, unit } = company;
  const cwd = scratchFolder();
  writeFileSync(join(cwd, 'receipt.pdf'), PDF);
  writeFileSync(join(cwd, 'session'), '');
  const env = { PATH: process.env.PATH, SERVER: server.url, STORE_KEY: store.token, UNIT_KEY: unit.token };

  for (const { heading, commands } of sections) {
    await ADMIN_STEPS[heading]?.();
    // Each shell hands its variables and functions on to the next.
    const script = `set -aeuo pipefail; source session\n${commands}\n{ export -p; declare -f; } > session`;
    const { stdout } = await promisify(execFile)('bash', ['-c', script], { cwd, env });
    const promised = [...commands.matchAll(/^# (.*\n)/gm)].map(([, line]) => line).join('');
    expect(stdout, heading).toBe(promised);
  }
  expect(await company.admin.all('/orders')).toMatchObject([{ status: 'in_production' }]);
});
