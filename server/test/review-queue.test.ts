import { expect, test } from 'vitest';
import type { Client, Json } from './support/client.ts';
import { approved, submitted, underReview } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();

/** A store of its own, so that each test has its own queue. */
async function newQueue() {
  const parties = { admin: company.admin, store: await company.server.addStore(company.admin) };
  const ask = (query = '', admin: Client = parties.admin) =>
    admin.get(`/quotations/queue?storeId=${parties.store.id}&${query}`);
  return {
    ...parties,
    ask,
    nextId: async (...args: Parameters<typeof ask>) => (await ask(...args)).next?.id,
  };
}

async function resubmitted(parties: { admin: Client; store: Client }) {
  const { id, updatedAt, lines } = await underReview(parties);
  const revised = await parties.admin.post(`/quotations/${id}/revise`, { updatedAt, lines, note: 'Confirm' });
  return parties.store.post(`/partner/quotations/${id}/resubmit`, { updatedAt: revised.updatedAt, lines });
}

test('resubmissions, then the longest wait, then what a colleague opened, then what was skipped', async () => {
  const queue = await newQueue();
  const colleague = await company.server.addAdmin();
  await approved(queue);
  const skippedLast = await submitted(queue);
  const skippedFirst = await resubmitted(queue);
  const taken = await underReview({ ...queue, admin: colleague });
  const mine = await underReview(queue);
  const newest = await submitted(queue);
  const answered = await resubmitted(queue);

  const order: string[] = [];
  const skipped = `skipped=${skippedFirst.id},${skippedLast.id}`;
  expect(await queue.ask(skipped)).toMatchObject({ waiting: 6, waitingSince: skippedLast.waitingSince });
  for (let id; (id = await queue.nextId(skipped)); order.push(id)) {
    const { updatedAt } = await queue.admin.post(`/quotations/${id}/open`);
    await queue.admin.post(`/quotations/${id}/approve`, { updatedAt });
  }
  expect(order).toEqual([answered, mine, newest, taken, skippedFirst, skippedLast].map(({ id }: Json) => id));
  expect(await queue.ask()).toEqual({ next: null, waiting: 0, waitingSince: null });
});

test('the quotation on screen is neither next nor counted, and filters narrow the queue', async () => {
  const queue = await newQueue();
  const first = await submitted(queue);
  const second = await submitted(queue);
  const third = await submitted(queue, { customerLabel: 'Zubin Irani' });
  expect(await queue.ask(`except=${first.id}`)).toMatchObject({ next: { id: second.id }, waiting: 2 });
  expect(await queue.ask('q=zubin')).toMatchObject({ next: { ref: third.ref }, waiting: 1 });
  expect(await queue.ask('type=raw_stone')).toMatchObject({ next: null, waiting: 0 });
  expect((await queue.admin.send('GET', '/quotations/queue?skipped=nonsense')).status).toBe(422);
});

test('a colleague who opens one that is already under review has it for ten minutes', async () => {
  const { server } = company;
  const queue = await newQueue();
  const first = await underReview(queue);
  const second = await submitted(queue);
  const { received } = await queue.admin.connect();
  const colleague = await server.addAdmin();

  expect((await colleague.post(`/quotations/${first.id}/open`)).updatedAt).toBe(first.updatedAt);
  await expect
    .poll(() => received('quotation:viewed'))
    .toEqual([{ subjectId: first.id, adminId: colleague.id }]);
  expect(await queue.nextId()).toBe(second.id);
  expect(await queue.nextId('', colleague)).toBe(first.id);

  server.advanceClock(10 * 60_000 + 1);
  expect(await queue.nextId('', await server.signIn(company.admin.email))).toBe(first.id);
});
