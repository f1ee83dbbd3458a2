import { describe, expect, test } from 'vitest';
import type { Json } from './support/client.ts';
import { approved, RING, submission, submitted, underReview } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();
const act = (quotation: Json, action: string, body: object = {}, admin = company.admin) =>
  admin.send('POST', `/quotations/${quotation.id}/${action}`, { updatedAt: quotation.updatedAt, ...body });
const resubmit = (quotation: Json, body: object = {}) =>
  company.store.post(`/partner/quotations/${quotation.id}/resubmit`, { ...quotation, ...body });
const read = (quotation: Json) => company.admin.get(`/quotations/${quotation.id}`);

describe('submitting', () => {
  test('the server prices the lines and ignores totals it is sent', async () => {
    const line = { ...RING, unitPrice: '1.005', lineTotal: '9' };
    const quotation = await submitted(company, { lines: [line, line], total: '9' });
    expect(quotation).toMatchObject({ status: 'submitted', total: '2.02', currentRevision: 1 });
    expect(quotation.lines.map((priced: Json) => priced.lineTotal)).toEqual(['1.01', '1.01']);
    expect(quotation.ref).toMatch(/^Q-\d{4}-\d{5}$/);
  });

  test('twenty at once get twenty references in a row', async () => {
    const all = await Promise.all(Array.from({ length: 20 }, () => submitted(company)));
    const numbers = all.map(({ ref }) => Number(ref.slice(-5))).sort((a, b) => a - b);
    expect(numbers).toEqual(numbers.map((_, index) => numbers[0]! + index));
  });

  test.each([
    [{ lines: [] }, 'lines'],
    [{ lines: Array(201).fill(RING) }, 'lines'],
    [{ lines: [RING, { ...RING, quantity: 0 }] }, 'lines.1.quantity'],
    [{ lines: [{ ...RING, unitPrice: '-1' }] }, 'lines.0.unitPrice'],
    [{ type: 'raw_stone' }, 'lines.0.caratWeight'],
    [{ requestedDate: '2027-02-30' }, 'requestedDate'],
    [{ customerLabel: 'a\0b' }, 'customerLabel'],
  ])('case %# is refused at its field', async (fields, path) => {
    const { status, body } = await company.store.send('POST', '/partner/quotations', submission(fields));
    expect([status, Object.keys(body.fields)]).toEqual([422, [path]]);
  });

  test('200 lines keep their order, and the largest total its digits', async () => {
    const lines = Array.from({ length: 200 }, (_, index) => ({ ...RING, description: `Ring ${index}` }));
    expect((await approved(company, { lines })).lines).toMatchObject(lines);
    const largest = await submitted(company, { lines: [{ ...RING, unitPrice: '9999999999999.99' }] });
    expect((await company.admin.get('/quotations?sort=total')).items[0]).toMatchObject({
      id: largest.id,
      total: '9999999999999.99',
    });
  });

  test("another store's quotation does not exist, even to a stale write", async () => {
    const other = await company.server.addStore(company.admin);
    const { id, lines } = await submitted(company);
    expect((await other.send('GET', `/partner/quotations/${id}`)).status).toBe(404);
    expect(
      (await other.send('POST', `/partner/quotations/${id}/resubmit`, { updatedAt: 1, lines })).status,
    ).toBe(404);
    expect(await other.all(`/partner/quotations?storeId=${company.store.id}`)).toEqual([]);
    expect(await company.store.get(`/partner/quotations/${id}`)).not.toHaveProperty('timeline');
  });
});

describe('deciding', () => {
  test('reading changes nothing; opening starts the review once, and never conflicts with approving', async () => {
    const quotation = await submitted(company);
    expect((await read(quotation)).status).toBe('submitted');
    expect((await act(quotation, 'approve')).status).toBe(422);

    const opens = await Promise.all([1, 2, 3].map(() => act(quotation, 'open')));
    expect(new Set(opens.map(({ body }) => body.updatedAt)).size).toBe(1);
    expect(opens[0]!.body).toMatchObject({ status: 'under_review', reviewer: { id: company.admin.id } });
    expect((await act(opens[0]!.body, 'approve')).body.status).toBe('approved');
    expect(await company.admin.all(`/audit?subjectId=${quotation.id}&limit=2`)).toMatchObject([
      {
        action: 'quotation.approve',
        from: 'under_review',
        to: 'approved',
        actorId: company.admin.id,
        revision: 1,
      },
      { action: 'quotation.open', from: 'submitted', to: 'under_review' },
      { action: 'quotation.submit', from: null, to: 'submitted', actorRole: 'store', actorName: 'Counter' },
    ]);
  });

  test('a rejection needs a reason and is final', async () => {
    const quotation = await underReview(company);
    for (const reason of [undefined, '', ' \n']) {
      expect(await act(quotation, 'reject', { reason })).toMatchObject({
        status: 422,
        body: { message: 'Reason required', fields: { reason: 'Reason required' } },
      });
    }
    const rejected = (await act(quotation, 'reject', { reason: 'Too low' })).body;
    expect(rejected).toMatchObject({ status: 'rejected', rejectReason: 'Too low' });
    expect((await act(rejected, 'approve')).status).toBe(422);
    expect((await act(rejected, 'open')).body).toEqual(rejected);
  });

  test('revising and resubmitting keep the reference, the line keys and every revision', async () => {
    const first = await underReview(company);
    expect((await act(first, 'revise', { lines: first.lines })).body.message).toBe(
      'Change something or write a note',
    );

    const lines = [{ ...first.lines[0], quantity: 2, unitPrice: '150.00' }];
    const second = (await act(first, 'revise', { lines, note: 'Two, please' })).body;
    expect(second).toMatchObject({ status: 'revision_requested', total: '300.00', currentRevision: 2 });

    await resubmit(second, { lines: [{ ...RING, unitPrice: '200' }], requirements: 'Size 14' });
    const third = await read(first);
    expect(third).toMatchObject({ ref: first.ref, status: 'submitted', resubmitted: true, reviewer: null });
    const { key } = first.lines[0];
    expect(third.revisions).toMatchObject([
      { number: 1, total: '25000.00', authorRole: 'store', requirements: 'Size 12', lines: [{ key }] },
      { number: 2, total: '300.00', authorRole: 'admin', note: 'Two, please', lines: [{ key }] },
      { number: 3, total: '200.00', authorRole: 'store', requirements: 'Size 14', lines: [{ key }] },
    ]);
    expect(third.revisions.map((revision: Json) => revision.requestedDate)).toEqual(
      Array(3).fill('2027-03-31'),
    );
  });

  test('a revision loaded before an approval is refused, and the total stands', async () => {
    const quotation = await underReview(company);
    await act(quotation, 'approve', {}, await company.server.addAdmin());
    expect(await act(quotation, 'revise', { lines: [{ ...RING, quantity: 9 }] })).toMatchObject({
      status: 409,
      body: { message: 'Changed by someone else — reload' },
    });
    expect(await read(quotation)).toMatchObject({
      status: 'approved',
      total: '25000.00',
      currentRevision: 1,
    });
  });

  test('of simultaneous decisions on each of many quotations, exactly one stands', async () => {
    const quotations = await Promise.all(Array.from({ length: 10 }, () => underReview(company)));
    const body = { reason: 'No', lines: [RING], note: 'Again' };
    await Promise.all(
      quotations.map(async (quotation) => {
        const replies = await Promise.all(
          ['approve', 'reject', 'revise'].map((action) => act(quotation, action, body)),
        );
        expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
        expect(await read(quotation)).toEqual(replies.find(({ status }) => status === 200)!.body);
      }),
    );
  });

  test('admins are sent the row and a notification; only its own store hears of a quotation', async () => {
    const other = await company.server.addStore(company.admin);
    const [admin, owner, stranger] = await Promise.all(
      [company.admin, company.store, other].map((who) => who.connect()),
    );
    const { id } = await approved(company);
    const strangers = await submitted({ store: other });

    await expect
      .poll(() => stranger!.received('status:changed'))
      .toMatchObject([{ subjectId: strangers.id }]);
    await expect
      .poll(() => owner!.received('status:changed').map(({ to }) => to))
      .toEqual(['submitted', 'under_review', 'approved']);
    await expect
      .poll(() => admin!.received('notification:new'))
      .toMatchObject([{ category: 'new_quote', subjectId: id }, {}]);
    expect(owner!.received('status:changed')[2]).not.toHaveProperty('row');
    const { unreadCount, ...listed } = (await company.admin.get('/quotations?status=approved')).items[0];
    expect([admin!.received('status:changed')[2].row, unreadCount]).toEqual([listed, 0]);
  });
});

describe('past prices', () => {
  const pricesFor = async ({ id, lines }: Json) =>
    (await company.admin.get(`/quotations/${id}/past-prices?lineKey=${lines[0].key}`)).items;

  test('are the last five approved lines of other quotations with that description and currency', async () => {
    const anklet = (unitPrice: string, description = 'Silver anklet') => ({
      lines: [{ ...RING, description, unitPrice }],
    });
    for (const price of ['1', '2', '3', '4', '5']) await approved(company, anklet(price));
    await approved(company, anklet('6', ' SILVER  anklet'));
    await approved(company, { ...anklet('7'), currency: 'USD' });
    await approved(company, anklet('8', 'Silver chain'));
    await underReview(company, anklet('9'));

    const prices = await pricesFor(await approved(company, anklet('10')));
    expect(prices.map((price: Json) => price.unitPrice)).toEqual(['6.00', '5.00', '4.00', '3.00', '2.00']);
  });

  test('match raw stones by stone type, at the price that was approved', async () => {
    const stone = (description: string, unitPrice: string) => ({
      type: 'raw_stone',
      lines: [{ description, unitPrice, quantity: 1, stoneType: 'Emerald', caratWeight: '2.5' }],
    });
    const revised = (
      await act(await underReview(company, stone('Lot A', '100')), 'revise', stone('Lot A', '120'))
    ).body;
    await act((await act(await resubmit(revised), 'open')).body, 'approve');

    expect(await pricesFor(await submitted(company, stone('Lot B', '90')))).toMatchObject([
      { ref: revised.ref, unitPrice: '120.00', caratWeight: '2.5', storeName: revised.storeName },
    ]);
  });
});
