import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { SEARCH_CASES } from '../../domain/test/search-cases.ts';
import { newId } from '../src/core/ids.ts';
import { insertRows } from '../src/db/inserts.ts';
import { MAX_COUNTED } from '../src/lists/record-counts.ts';
import { say } from './support/chat.ts';
import type { Client } from './support/client.ts';
import { upload } from './support/files.ts';
import { act, orderAt, withWorkshop } from './support/orders.ts';
import { RING, submitted, underReview } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const search = (client: Client, path: string, q: string) =>
  client.all(`${path}?limit=2&q=${encodeURIComponent(q)}`);

/** Those of the typed texts that find the record. */
async function finding(client: Client, path: string, { id }: { id: string }, typed: string[]) {
  const found = await Promise.all(typed.map((q) => search(client, path, q)));
  return typed.filter((_, index) => found[index].some((item) => item.id === id));
}

describe('the matching rule', () => {
  const company = withCompany();

  test.each(SEARCH_CASES)('is the same on the server for $fields', async ({ fields, finds, misses = [] }) => {
    const { admin } = company;
    const lines = fields.map((description) => ({ ...RING, description }));
    const quotation = await submitted(company, { customerLabel: 'X', requirements: 'X', lines });
    const message = await say(admin, quotation.threadId, fields.join(' and '));
    const typed = [...finds, ...misses];
    expect(await finding(admin, '/quotations', quotation, typed)).toEqual(finds);
    expect(await finding(admin, '/messages', message, typed)).toEqual(finds);
    expect(await finding(admin, `/threads/${message.threadId}/messages`, message, typed)).toEqual(finds);
  });

  test('takes the longest text allowed, and the operators of the index as plain words', async () => {
    const words = Array.from({ length: 125 }, (_, index) => `${index.toString(36)}-x`)
      .join(' ')
      .slice(0, 500);
    const typed = [words, 'NEAR(not, "or") AND * ^owners:'];
    const quotation = await submitted(company, { requirements: typed.join(' ') });
    expect(await finding(company.admin, '/quotations', quotation, typed)).toEqual(typed);
  });
});

describe('a quotation', () => {
  const company = withCompany();

  test('is found by words from its reference, customer, store, requirements and current lines', async () => {
    const { admin, store } = company;
    const lines = [{ ...RING, description: 'Drop earrings', metal: '22K', stoneType: 'Emerald' }];
    const opened = await underReview(company, { requirements: 'For Diwali', lines });
    const { id, updatedAt, ref, storeCode } = opened;
    await admin.post(`/quotations/${id}/notes`, { text: 'Slow payer' });
    const steady = [`rao ${storeCode}`, `${storeCode}/asha`, ref.replace(/-0+/, '-'), '#1'];
    const typed = [...steady, 'diwali', 'emerald 22k', 'jhumka', 'holi', 'goldsmith', 'payer'];
    expect(await finding(admin, '/quotations', opened, typed)).toEqual([...steady, 'diwali', 'emerald 22k']);

    const revision = { updatedAt, lines: [{ ...RING, description: 'Jhumka' }], note: 'Ask the goldsmith' };
    const revised = await admin.post(`/quotations/${id}/revise`, revision);
    expect(await finding(admin, '/quotations', opened, typed)).toEqual([...steady, 'diwali', 'jhumka']);

    await store.post(`/partner/quotations/${id}/resubmit`, { ...revised, requirements: 'For Holi' });
    expect(await finding(store, '/partner/quotations', opened, typed)).toEqual([...steady, 'jhumka', 'holi']);
    expect(await search(await company.server.addStore(admin), '/partner/quotations', 'jhumka')).toEqual([]);
  });
});

describe('counts under a very common word', () => {
  const company = withCompany();

  test('include the old matches of a status that has few', async () => {
    const { db } = company.server.context;
    await submitted(company);
    const { serial, ...first } = await db.selectFrom('quotations').selectAll().executeTakeFirstOrThrow();
    const statuses = [...Array(MAX_COUNTED + 5).fill('rejected'), 'submitted'];
    await insertRows(
      db,
      'quotations',
      statuses.map((status, index) => ({ ...first, id: newId(), ref: `R${index}`, status })),
    );

    const { counts, cap } = await company.admin.get('/quotations/counts?q=asha');
    expect(counts).toMatchObject({ submitted: 2, rejected: cap, approved: 0 });
  });
});

describe('an order', () => {
  const company = withWorkshop();
  const rename = async (path: string, id: string, name: string) => {
    const { updatedAt } = (await company.admin.all(path)).find((each) => each.id === id);
    await company.admin.patch(`${path}/${id}`, { updatedAt, name });
  };

  test('is found by each side only by what that side may read', async () => {
    const { admin, store, unit } = company;
    await rename('/stores', store.id, 'Zaveri Bazaar');
    await rename('/units', unit.id, 'Karigar Works');
    const charge = {
      description: 'Making',
      quantity: 1,
      basis: { kind: 'percent', percent: '12', of: ['ring'] },
    };
    const lines = [{ ...RING, key: 'ring' }, charge];
    const ready = await orderAt('ready', company, {
      customerLabel: 'Mrs Secret',
      requirements: 'Matt finish',
      lines,
    });
    const order = await act(admin, ready, 'dispatch', { carrier: 'Sequel', trackingRef: 'AWB 9988-7766' });

    const forAll = [order.ref, 'matt ring'];
    const forStore = [...forAll, order.quotationRef, 'secret', 'zaveri', '99887766', 'making'];
    const typed = [...forStore, 'karigar', 'secret karigar zaveri'];
    expect(await finding(admin, '/orders', order, typed)).toEqual(typed);
    expect(await finding(store, '/partner/orders', order, typed)).toEqual(forStore);
    expect(await finding(unit, '/partner/orders', order, typed)).toEqual(forAll);
  });

  test('follows a change of unit', async () => {
    const { admin, server } = company;
    const first = await orderAt('assigned', company);
    const second = await server.addUnit(admin);
    await rename('/units', second.id, 'Meenakari House');
    await act(admin, first, 'assign', { unitId: second.id, productionDue: first.productionDue });
    expect(await finding(admin, '/orders', first, [first.unitName, 'meenakari'])).toEqual(['meenakari']);
  });

  test('is found by the new name of its store or unit at once, with no record rewritten', async () => {
    const { admin, store, unit, server } = company;
    const order = await orderAt('assigned', company);
    const stored = () =>
      Promise.all(
        ['quotations', 'orders'].map((table) =>
          server.context.db.selectFrom(table).selectAll().orderBy('id').execute(),
        ),
      );
    const before = await stored();
    await rename('/stores', store.id, 'Johari Chowk');
    await rename('/units', unit.id, 'Polki Studio');

    const typed = ['johari', 'polki', order.storeName, order.unitName];
    expect(await finding(admin, '/orders', order, typed)).toEqual(['johari', 'polki']);
    expect(await stored()).toEqual(before);
  });
});

describe('a search of every chat', () => {
  const company = withWorkshop();
  let order, sent;
  beforeAll(async () => {
    const { admin, store, unit } = company;
    order = await orderAt('assigned', company, { customerLabel: 'Neha Kapoor' });
    const { threadId } = await submitted(company);
    const attachmentUrl = (await upload(admin, undefined, 'AWB 55.pdf')).url;
    sent = [
      await say(store, threadId, 'Sent by AWB 11'),
      await say(unit, order.unitThreadId, 'awb 22 was sent'),
      await say(admin, order.threadId, 'Sent again', { attachmentUrl }),
      await say(admin, threadId, 'Sent: AWB 44'),
    ];
    await say(admin, threadId, 'No AWB yet');
  });

  test('pages through the hits newest first, each with what names its thread', async () => {
    const hits = await search(company.admin, '/messages', 'sent awb');
    expect(hits).toMatchObject(sent.toReversed());
    expect(hits[0]).toMatchObject({
      subjectType: 'quotation',
      customerLabel: 'Asha Rao',
      partyName: order.storeName,
    });
    expect(hits[2]).toEqual({
      ...sent[1],
      ...{ ref: order.ref, subjectType: 'order', subjectId: order.id, customerLabel: 'Neha Kapoor' },
      ...{ audience: 'unit', partyName: order.unitName },
    });
  });

  test("finds the same after an operator's vacuum", async () => {
    await sql`vacuum`.execute(company.server.context.db);
    expect(await search(company.admin, '/messages', 'sent awb')).toMatchObject(sent.toReversed());
  });

  test('finds nothing when nothing is typed', async () => {
    expect(await search(company.admin, '/messages', ' ')).toEqual([]);
  });
});

describe('the sort by total', () => {
  const company = withWorkshop();

  test.each(['/quotations', '/orders'])('keeps each currency of %s together, across pages', async (path) => {
    const amounts = ['USD 5000.00', 'USD 40.00', 'INR 90000.00', 'INR 10000.00', 'INR 300.00'];
    const customerLabel = `Sorted${path}`;
    for (const index of [3, 0, 4, 1, 2]) {
      const [currency, unitPrice] = amounts[index].split(' ');
      await orderAt('confirmed', company, { customerLabel, currency, lines: [{ ...RING, unitPrice }] });
    }
    for (const query of ['', '&q=sorted']) {
      const rows = await company.admin.all(`${path}?sort=total&limit=1${query}`);
      const own = rows.filter((row) => row.customerLabel === customerLabel);
      expect(own.map(({ currency, total }) => `${currency} ${total}`)).toEqual(amounts);
    }
  });
});
