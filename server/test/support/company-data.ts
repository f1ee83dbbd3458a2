import { createHash, randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { dataFolder } from '../../src/data-folder.ts';
import { dataTablesOf } from '../../src/db/sqlite-to-postgres.ts';
import { seedDemo } from '../../src/demo/demo.ts';
import { openContext } from '../../src/server.ts';
import { readSettings } from '../../src/settings.ts';
import type { Client } from './client.ts';

export function pdfForm(text: string) {
  const form = new FormData();
  form.set('file', new Blob([`%PDF-1.4\n${text}\n%%EOF\n`]), 'receipt.pdf');
  return form;
}

export const say = (caller: Client, threadId: string, body: string) =>
  caller.post(`/threads/${threadId}/messages`, { body, clientId: randomUUID() });

/** Puts the sample company into a SQLite data folder, and resolves to its super admin's e-mail. */
export async function fillWithSamples(DATA_DIR: string): Promise<string> {
  const context = await openContext(readSettings({ DATA_DIR }), { print: () => {} });
  const company = await seedDemo(context);
  await context.db.destroy();
  return company.superAdmin.email;
}

/** The rows of a SQLite data folder, by table, whatever tables its migrations have made. */
export function rowsOfEveryTable(DATA_DIR: string): Record<string, object[]> {
  const file = new Sqlite(dataFolder(DATA_DIR).database);
  const tables = dataTablesOf(file).map((name) => [name, file.prepare(`select * from "${name}"`).all()]);
  file.close();
  return Object.fromEntries(tables);
}

async function digestOf(admin: Client, url: string) {
  const response = await fetch(admin.url + url, { headers: { authorization: `Bearer ${admin.token}` } });
  if (!response.ok) throw new Error(`${url}: ${response.status}`);
  return createHash('sha256')
    .update(await response.bytes())
    .digest('hex');
}

/** All that the company has stored, as a super admin reads it. */
export async function everythingSeenBy(admin: Client) {
  const inFull = async (path: string) =>
    Promise.all((await admin.all(path)).map(({ id }) => admin.get(`${path}/${id}`)));
  const quotations = await inFull('/quotations');
  const orders = await inFull('/orders');
  const threadIds = [
    ...quotations.map(({ threadId }) => threadId),
    ...orders.flatMap(({ threads }) => threads.map(({ id }) => id)),
  ];
  const messages = (await Promise.all(threadIds.map((id) => admin.all(`/threads/${id}/messages`)))).flat();
  const fileUrls = [
    ...quotations.flatMap(({ documents }) => documents.map(({ fileUrl }) => fileUrl)),
    ...messages.flatMap(({ attachmentUrl }) => attachmentUrl ?? []),
  ];
  return {
    quotations,
    orders,
    messages,
    files: await Promise.all(fileUrls.map((url) => digestOf(admin, url))),
    counts: await admin.get('/quotations/counts'),
    found: (await admin.all('/quotations?q=0001')).map(({ ref }) => ref),
    stores: await admin.all('/stores'),
    units: await admin.all('/units'),
    staff: await admin.all('/staff'),
    audit: await admin.all('/audit'),
  };
}
