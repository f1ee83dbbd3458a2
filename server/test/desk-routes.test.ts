import { expect, test } from 'vitest';
import { upload } from './support/files.ts';
import { submission, submitted } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();

test('a key can ask whose it is', async () => {
  const store = await company.server.addStore(company.admin, { name: 'Johari Bazaar', active: false });
  expect(await store.get('/partner/me')).toEqual({
    kind: 'store',
    name: expect.any(String),
    partyId: store.id,
    partyName: 'Johari Bazaar',
    active: false,
    timeZone: (await company.admin.get('/me')).timeZone,
  });
});

test('a submission and its sketch are stored together or not at all', async () => {
  const { admin, server } = company;
  const [store, other] = [await server.addStore(admin), await server.addStore(admin)];
  const documents = [{ kind: 'design_sheet', fileUrl: (await upload(store)).url }];

  const quotation = await submitted({ store }, { documents });
  expect(quotation.documents).toMatchObject(documents);
  expect(await store.get(`/partner/quotations/${quotation.id}`)).toEqual(quotation);

  expect((await other.send('POST', '/partner/quotations', submission({ documents }))).status).toBe(404);
  expect((await other.get('/partner/quotations')).items).toEqual([]);
});
