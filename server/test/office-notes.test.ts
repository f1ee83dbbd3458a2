import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { Client } from './support/client.ts';
import { closed, underReview } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();

const note = (id: string, text: string) => company.admin.post(`/quotations/${id}/notes`, { text });
const unread = async (admin: Client) => (await admin.get('/notifications/unread-count')).count;

test('a note is kept in order, leaves updatedAt alone and cannot be changed', async () => {
  const { id, updatedAt } = await underReview(company);
  await note(id, 'Margin is thin');
  expect(await note(id, ' Second\nthought ')).toMatchObject({
    updatedAt,
    notes: [{ text: 'Margin is thin', authorName: company.admin.name }, { text: 'Second\nthought' }],
  });
  await company.admin.post(`/quotations/${id}/approve`, { updatedAt });
  await expect(sql`delete from "officeNotes"`.execute(company.server.context.db)).rejects.toThrow();
});

test('a closed quotation takes a note, and no quotation takes a blank one', async () => {
  const { id } = await closed(company);
  expect((await note(id, 'May come back in June')).notes).toHaveLength(1);
  const reply = await company.admin.send('POST', `/quotations/${id}/notes`, { text: ' ' });
  expect(reply).toMatchObject({ status: 422, body: { fields: { text: 'Write a note' } } });
});

test('the store neither reads, finds nor hears of a note', async () => {
  const { admin, store } = company;
  const { id, updatedAt } = await underReview(company);
  const { received } = await store.connect();
  await note(id, 'Xylophone pays late');
  await admin.post(`/quotations/${id}/approve`, { updatedAt });

  await expect.poll(() => received('status:changed')).toHaveLength(1);
  expect(received('record:changed')).toEqual([]);
  expect(JSON.stringify(await store.get(`/partner/quotations/${id}`))).not.toMatch(/xylophone|"notes"/i);
  expect((await store.get('/partner/quotations?q=xylophone')).items).toEqual([]);
});

test('only a named colleague is notified, until they open the quotation', async () => {
  const { admin, server } = company;
  const { id, ref } = await closed(company);
  const [named, other] = [await server.addAdmin(), await server.addAdmin()];
  expect((await admin.get('/colleagues')).items).toEqual(
    [named, other].map(({ id, name }) => ({ id, name })).sort((a, b) => (a.name < b.name ? -1 : 1)),
  );

  const text = `@${named.name} and ${admin.name}: is this rate right?`;
  expect((await note(id, text)).notes).toMatchObject([{ notifiedNames: named.name }]);
  expect((await named.get('/notifications')).items).toMatchObject([
    { category: 'pending_approval', ref, text: `${admin.name} named you in a note: ${text}` },
  ]);
  expect(await unread(other)).toBe(0);

  await admin.post(`/quotations/${id}/open`);
  expect(await unread(named)).toBe(1);
  const { received } = await named.connect();
  await named.post(`/quotations/${id}/open`);
  expect(await unread(named)).toBe(0);
  await expect.poll(() => received('notification:read')).toEqual([{ subjectId: id, count: 0 }]);
});
