import { QUOTE_SORTS, QUOTE_STATUSES } from '@rqa/domain/quotation-flow';
import { orderSummary } from '@rqa/domain/schemas/orders';
import { quotationSummary } from '@rqa/domain/schemas/quotations';
import { searchText } from '@rqa/domain/search';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../src/core/durations.ts';
import { newId } from '../src/core/ids.ts';
import { MAX_CANDIDATES } from '../src/lists/page-keys.ts';
import { orderAt, withWorkshop } from './support/orders.ts';
import { approved, submitted, underReview } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

describe('search', () => {
  const company = withCompany();
  const LABELS = ['Asha Rao', 'ÉMILIE Größe', 'ΟΔΟΣ Иванов', 'પટેલ પરિવાર', '100% "pure" gold_bar', "D'Souza"];
  beforeAll(async () => {
    for (const customerLabel of LABELS) await submitted(company, { customerLabel });
  });

  test.each([
    ['  SHA   rao ', [0]],
    ['emilie grösse', [1]],
    ['ИВАН', [2]],
    ['οδος', [2]],
    ['રિવા', [3]],
    ['પ', [3]],
    ['ra', [0]],
    ['ao', []],
    ['gr', [1]],
    ['b', [4]],
    ['so', [5]],
    ['d’souza', [5]],
    ['% "pu', [4]],
    ['a_h', []],
    ['%%%', []],
    ['zqa', []],
    ['-००००२', [1]],
    ['store 2', [5, 4, 3, 2, 1, 0]],
    ['s2', [5, 4, 3, 2, 1, 0]],
  ])('%j finds %j', async (q, expected) => {
    const items = await company.admin.all(`/quotations?q=${encodeURIComponent(q)}`);
    expect(items.map((item) => LABELS.indexOf(item.customerLabel))).toEqual(expected);
  });

  test('a reference finds its own quotation, and not the same number of another year', async () => {
    const [{ ref }] = await company.admin.all('/quotations?q=00003');
    const found = async (q: string) =>
      (await company.admin.all(`/quotations?q=${q}`)).map((item) => item.ref);
    expect(await found(ref)).toEqual([ref]);
    expect(await found(ref.slice(0, -1))).toHaveLength(LABELS.length);
    expect(await found('Q-1999-00003')).toEqual([]);
    expect((await company.admin.get('/quotations/counts?q=Q-1999-00003')).counts.submitted).toBe(0);
  });

  test('a broken cursor, or one from another sort, is refused', async () => {
    const { nextCursor } = await company.admin.get('/quotations?limit=1');
    for (const query of [
      'cursor=%00',
      `cursor=${nextCursor.slice(0, 9)}`,
      `cursor=${nextCursor}&sort=total`,
    ]) {
      const { status, body } = await company.admin.send('GET', `/quotations?${query}`);
      expect([status, body.fields]).toEqual([422, { cursor: 'Not a cursor from this list' }]);
    }
  });
});

describe('a page that the database writes', () => {
  const company = withWorkshop();

  test.each([
    ['/quotations', quotationSummary],
    ['/orders', orderSummary],
  ])('of %s holds exactly the fields of its schema, as the record has them', async (path, schema) => {
    await orderAt('assigned', company);
    await submitted(company, { customerLabel: '{"id": 1} \\ પટેલ 🙏' });
    const { headers, body } = await company.admin.send('GET', path);
    expect(headers.get('content-type')).toBe('application/json; charset=utf-8');
    expect(body.items).not.toEqual([]);
    for (const item of body.items) {
      expect(item).toEqual(schema.parse(await company.admin.get(`${path}/${item.id}`)));
    }
  });
});

describe('the queue', () => {
  const company = withCompany();

  test('has undecided quotations first, by how long since the store last sent them', async () => {
    const { admin, store, server } = company;
    const [decided, returned, opened] = [
      await approved(company),
      await underReview(company),
      await underReview(company),
    ];
    const revised = await admin.post(`/quotations/${returned.id}/revise`, { ...returned, note: 'Check' });
    server.advanceClock(1000);
    await store.post(`/partner/quotations/${revised.id}/resubmit`, revised);
    const queue = await admin.all('/quotations?sort=waiting&limit=1');
    expect(queue.map(({ id }) => id)).toEqual([opened.id, returned.id, decided.id]);
  });
});

describe('with too many rows to read them all as candidates', () => {
  const company = withCompany();
  const KOLKATA_NEW_YEAR = Date.parse('2026-01-01T00:00:00+05:30');
  const dateOf = (day: number) => new Date(Date.parse('2026-01-01') + day * DAY).toISOString().slice(0, 10);
  const storeIds: string[] = [];

  const shapes = fc.sample(
    fc.noBias(
      fc.record({
        store: fc.constantFrom(0, 0, 0, 1),
        status: fc.constantFrom(...QUOTE_STATUSES),
        type: fc.constantFrom('jewellery' as const, 'raw_stone' as const),
        customerLabel: fc.constantFrom(...Array<string>(8).fill('Asha Rao'), 'Vijay Rao', 'Neha Kapoor'),
        rank: fc.nat(40),
        // A revision may move the date far from those of the quotations made beside it.
        moved: fc.constantFrom(...Array<number>(98).fill(0), -90, 90),
      }),
    ),
    { seed: 1, numRuns: MAX_CANDIDATES * 1.5 },
  );
  // Two rows at each time, on the hour, so there are ties and rows at midnight exactly.
  const rows = shapes.map((shape, index) => ({
    ...shape,
    id: newId(),
    index,
    day: Math.floor(index / 48),
    due: Math.floor(index / 48) + shape.rank + shape.moved,
    createdAt: KOLKATA_NEW_YEAR + Math.floor(index / 2) * HOUR,
  }));
  type Row = (typeof rows)[number];
  const ORDERS: Record<string, (a: Row, b: Row) => number> = {
    newest: (a, b) => b.index - a.index,
    waiting: (a, b) => b.rank - a.rank || a.index - b.index,
    due: (a, b) => a.due - b.due || a.index - b.index,
    total: (a, b) => b.rank - a.rank || b.index - a.index,
  };

  const LONG_RANGES = QUOTE_SORTS.flatMap((sort) =>
    [{ from: 8 }, { to: 22 }, { from: 6, to: 28 }].map((range) => [{ sort, statuses: [], ...range }]),
  );

  beforeAll(async () => {
    storeIds.push(company.store.id, (await company.server.addStore(company.admin)).id);
    const stored = rows.map(({ id, index, store, status, type, customerLabel, rank, day, createdAt }) => ({
      ...{ id, status, type, customerLabel, createdAt, updatedAt: createdAt, waitingSince: createdAt },
      ...{
        ref: `R${index}`,
        storeId: storeIds[store]!,
        threadId: id,
        currentRevision: 1,
        resubmitted: 0 as const,
      },
      ...{ currency: 'INR', total: `${rank}.00`, totalHundredths: rank * 100 },
      ...{ requestedDate: dateOf(day + rank), queuePosition: 100 - rank },
      searchText: searchText([customerLabel]),
    }));
    const { db } = company.server.context;
    await db.insertInto('quotations').values(stored).execute();
    for (const { id, due } of rows.filter(({ moved }) => moved)) {
      await db
        .updateTable('quotations')
        .set({ requestedDate: dateOf(due) })
        .where('id', '=', id)
        .execute();
    }
  });

  test('a word that most rows hold gives the right short pages under every sort', async () => {
    const matching = rows.filter(({ customerLabel }) => customerLabel.endsWith('Rao'));
    expect(matching.length).toBeGreaterThan(MAX_CANDIDATES);
    for (const sort of QUOTE_SORTS) {
      const path = `/quotations?q=rao&sort=${sort}&limit=7`;
      const first = await company.admin.get(path);
      const second = await company.admin.get(`${path}&cursor=${first.nextCursor}`);
      const expected = matching.toSorted(ORDERS[sort]).slice(0, 14);
      expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
    }
  });

  test('every mix of filters, sort and page gives what filtering and sorting all rows gives', async () => {
    const maybe = <Value>(...values: Value[]) => fc.constantFrom(undefined, undefined, ...values);
    const anyQuery = fc.record({
      sort: fc.constantFrom(...QUOTE_SORTS),
      statuses: fc.oneof(fc.constant([]), fc.subarray([...QUOTE_STATUSES])),
      store: maybe(0, 1),
      type: maybe('raw_stone'),
      from: maybe(1, 25),
      to: maybe(3, 29),
      q: maybe('rao', 'as', 'kapoor', 'v', 'nobody', 'rao vijay'),
    });

    await fc.assert(
      fc.asyncProperty(fc.noBias(anyQuery), async ({ sort, statuses, store, type, from, to, q }) => {
        const filters = new URLSearchParams({
          storeId: store === undefined ? '' : storeIds[store]!,
          type: type ?? '',
          from: from ? dateOf(from) : '',
          to: to ? dateOf(to) : '',
          q: q ?? '',
        });
        const matching = rows
          .filter((row) => row.store === (store ?? row.store) && row.type === (type ?? row.type))
          .filter((row) => row.day >= (from ?? 0) && row.day <= (to ?? Infinity))
          .filter((row) =>
            (q ?? '').split(' ').every((word) => row.customerLabel.toLowerCase().includes(word)),
          );
        const expected = matching
          .filter((row) => statuses.length === 0 || statuses.includes(row.status))
          .sort(ORDERS[sort]);

        const listed = await company.admin.all(
          `/quotations?${filters}&status=${statuses}&sort=${sort}&limit=100`,
        );
        expect(listed.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));

        const { counts, cap } = await company.admin.get(`/quotations/counts?${filters}`);
        expect(cap).toBe(q || from || to ? 100 : null);
        for (const status of QUOTE_STATUSES) {
          expect(counts[status]).toBe(
            Math.min(matching.filter((row) => row.status === status).length, cap ?? Infinity),
          );
        }
      }),
      { seed: 7, numRuns: 80, examples: LONG_RANGES },
    );
  });
});
