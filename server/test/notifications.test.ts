import { ALERT_CATEGORIES } from '@rqa/domain/alerts';
import { expect, test } from 'vitest';
import { orderAt, withWorkshop } from './support/orders.ts';
import { RING, submitted, underReview } from './support/quotations.ts';

const company = withWorkshop();

test('every category reaches the inbox and the socket', async () => {
  const reader = await company.server.addAdmin();
  const listener = await reader.connect();
  const { id, updatedAt } = await underReview(company);
  const revised = await company.admin.post(`/quotations/${id}/revise`, {
    updatedAt,
    lines: [RING],
    note: 'Check',
  });
  await company.store.post(`/partner/quotations/${id}/resubmit`, {
    updatedAt: revised.updatedAt,
    lines: [RING],
  });
  await orderAt('dispatched', company);

  const inbox = await reader.all('/notifications?limit=3');
  expect(new Set(inbox.map(({ category }) => category))).toEqual(new Set(ALERT_CATEGORIES));
  await expect.poll(() => listener.received('notification:new')).toEqual(inbox.toReversed());
});

test("reading marks only the caller's own", async () => {
  const [mine, theirs] = [await company.server.addAdmin(), await company.server.addAdmin()];
  for (let count = 0; count < 3; count++) await submitted(company);
  const [newest] = await mine.all('/notifications');

  expect((await theirs.send('POST', `/notifications/${newest.id}/read`, {})).status).toBe(404);
  expect(await mine.post(`/notifications/${newest.id}/read`)).toEqual({ count: 2 });
  expect(await mine.post(`/notifications/${newest.id}/read`)).toEqual({ count: 2 });
  expect((await mine.all('/notifications')).map(({ read }) => read)).toEqual([true, false, false]);
  expect(await mine.post('/notifications/read-all')).toEqual({ count: 0 });
  expect(await theirs.get('/notifications/unread-count')).toEqual({ count: 3 });
});
