import { dateIn, shiftDate } from '@rqa/domain/calendar';
import { ORDER_STAGES } from '@rqa/domain/order-flow';
import { beforeAll, expect, test } from 'vitest';
import { act, orderAt, withWorkshop } from './support/orders.ts';
import { approved, submitted, underReview } from './support/quotations.ts';

const company = withWorkshop();
const daysAgo = (days: number) => shiftDate(dateIn('Asia/Kolkata', company.server.context.now()), -days);
let second, emptyDashboard, overdue;

beforeAll(async () => {
  const { server, admin } = company;
  // At noon, so that the company's date cannot turn during the tests.
  server.advanceClock(Date.parse(`${daysAgo(1)}T12:00+05:30`) - Date.now());
  emptyDashboard = await admin.get('/dashboard');
  second = { admin, store: await server.addStore(admin), unit: await server.addUnit(admin) };

  for (const stage of ORDER_STAGES) await orderAt(stage, company);
  for (const parties of [company, second, second]) {
    for (const make of [submitted, underReview, approved]) await make(parties);
  }
  overdue = [
    await orderAt('assigned', { ...company, unit: second.unit }, { productionDue: daysAgo(9) }),
    await orderAt('in_production', second, { productionDue: daysAgo(1) }),
  ];
  await orderAt('qc', second, { productionDue: daysAgo(0) });
  await orderAt('ready', second, { productionDue: daysAgo(3) });
  await act(admin, await orderAt('qc', second, { productionDue: daysAgo(3) }), 'cancel', {
    reason: 'Withdrawn',
  });
});

test('a new company has nothing to show', () => {
  expect(emptyDashboard).toEqual({
    counts: { submitted: 0, underReview: 0, awaitingDocuments: 0, inProduction: 0, dispatched: 0 },
    overdue: { count: 0, items: [] },
    activity: [],
  });
});

test('overdue means past the production date and not yet ready, longest first', async () => {
  expect((await company.admin.get('/dashboard')).overdue).toMatchObject({
    count: 2,
    items: overdue.map(({ id }) => ({ id })),
  });
});

test('under every filter, each count equals the list that it opens', async () => {
  const { admin } = company;
  for (const store of ['', `storeId=${company.store.id}`, `storeId=${second.store.id}`]) {
    for (const unit of ['', `unitId=${company.unit.id}`, `unitId=${second.unit.id}`]) {
      const quotations = async (status: string) =>
        (await admin.all(`/quotations?${store}&status=${status}`)).length;
      const orders = async (query: string) => (await admin.all(`/orders?${store}&${unit}&${query}`)).length;
      expect(await admin.get(`/dashboard?${store}&${unit}`)).toMatchObject({
        counts: {
          submitted: await quotations('submitted'),
          underReview: await quotations('under_review'),
          awaitingDocuments: await quotations('approved'),
          inProduction: await orders('status=assigned,in_production,qc,ready'),
          dispatched: await orders('status=dispatched'),
        },
        overdue: { count: await orders('overdue=true') },
      });
    }
  }
});

test('activity is newest first and honours the filters', async () => {
  const activity = async (query: string) => (await company.admin.get(`/dashboard?${query}`)).activity;
  expect((await activity(''))[0].action).toBe('order.cancel');
  expect((await activity(`storeId=${company.store.id}`))[0].subjectId).toBe(overdue[0].id);
  expect(await activity(`storeId=${company.store.id}&unitId=${second.unit.id}`)).toMatchObject([
    { action: 'order.assign', subjectId: overdue[0].id },
  ]);
  expect(await activity(`storeId=${second.store.id}&unitId=${company.unit.id}`)).toEqual([]);
});
