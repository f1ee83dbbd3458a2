import { expect, test } from 'vitest';
import { withCompany } from './support/server.ts';

const company = withCompany();
const add = (fields: object) =>
  company.admin.send('POST', '/units', { name: 'Works', capabilities: ['raw_stone'], ...fields });

test('a new unit is active, and its code is unique whatever its case', async () => {
  const { body } = await add({ code: ' u-one ' });
  expect(body).toMatchObject({ code: 'U-ONE', active: true, capabilities: ['raw_stone'] });
  expect(await company.admin.all('/units')).toEqual([body]);
  expect((await add({ code: 'U-one' })).body.fields).toEqual({ code: 'Another unit has this code' });
  expect((await add({ code: 'U2', capabilities: [] })).body.fields).toHaveProperty('capabilities');
});

test('an edit changes only what it names, is audited, and is refused when stale', async () => {
  const { id, updatedAt } = (await add({ code: 'U3', city: 'Surat' })).body;
  const edit = (changes: object) => company.admin.send('PATCH', `/units/${id}`, { updatedAt, ...changes });
  const changes = { active: false, capabilities: ['jewellery'] };
  expect((await edit(changes)).body).toMatchObject({ ...changes, code: 'U3', city: 'Surat' });
  expect((await edit({ name: 'Late' })).status).toBe(409);
  expect(await company.admin.all(`/audit?subjectId=${id}`)).toMatchObject([
    { action: 'unit.update', from: 'active', to: 'inactive' },
    { action: 'unit.create' },
  ]);
});
