import { expect, test } from 'vitest';
import { submission, submitted } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();
const add = (code: string) => company.admin.send('POST', '/stores', { code, name: 'Fort', city: 'Mumbai' });

test('a new store is active and requires a sales receipt; its code is unique in any case', async () => {
  const replies = await Promise.all([add(' mum01 '), add('MUM01')]);
  expect(replies.sort((a, b) => a.status - b.status)).toMatchObject([
    {
      status: 200,
      body: { code: 'MUM01', active: true, requiredDocuments: { raw_stone: ['sales_receipt'] } },
    },
    { status: 422, body: { fields: { code: 'Another store has this code' } } },
  ]);
  expect((await company.admin.all('/stores?limit=1')).map(({ code }) => code)).toEqual(['MUM01', 'S2']);
});

test('an edit is checked for staleness, audited, and reaches search and required documents', async () => {
  const { server, admin } = company;
  const { id, updatedAt } = (await add('JAI01')).body;
  const quotation = await submitted({ store: await server.addKey(admin, 'store', id) });
  const requiredDocuments = { jewellery: ['id_proof'], raw_stone: [] };
  await admin.patch(`/stores/${id}`, { updatedAt, name: 'जौहरी 💎 Bazaar', requiredDocuments });
  expect((await admin.send('PATCH', `/stores/${id}`, { updatedAt, city: 'Agra' })).status).toBe(409);

  const found = async (q: string) => (await admin.all(`/quotations?q=${encodeURIComponent(q)}`)).length;
  expect(await Promise.all(['fort', 'fo', 'जौहरी', 'ba', quotation.ref].map(found))).toEqual([0, 0, 1, 1, 1]);
  expect((await admin.get(`/quotations/${quotation.id}`)).requiredKinds).toEqual(['id_proof']);
  expect((await admin.get(`/audit?subjectId=${id}`)).items[0].note).toContain('name: Fort → जौहरी');
});

test('a deactivated store cannot submit, and its records stay visible', async () => {
  const { id, updatedAt } = (await add('KOL01')).body;
  const store = await company.server.addKey(company.admin, 'store', id);
  const quotation = await submitted({ store });
  await company.admin.patch(`/stores/${id}`, { updatedAt, active: false });
  expect((await store.send('POST', '/partner/quotations', submission())).status).toBe(403);
  expect(await store.all('/partner/quotations')).toMatchObject([{ id: quotation.id }]);
});

test('a key is shown once, and revoking it ends its calls and sockets but not those of other keys', async () => {
  const { server, admin, store } = company;
  const till = await server.addKey(admin, 'store', store.id, 'Till');
  const [cut, kept] = [await till.connect(), await store.connect()];
  expect(JSON.stringify(await admin.all(`/stores/${store.id}/keys`))).not.toContain(till.token);

  const revoked = await admin.post(`/keys/${till.keyId}/revoke`);
  expect(await admin.post(`/keys/${till.keyId}/revoke`)).toEqual(revoked);
  expect((await till.send('GET', '/partner/quotations')).status).toBe(401);
  await expect.poll(() => cut.socket.connected).toBe(false);
  expect(kept.socket.connected).toBe(true);
  expect((await admin.send('POST', `/units/${store.id}/keys`, { label: 'Bench' })).status).toBe(404);
});
