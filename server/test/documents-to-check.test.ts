import { expect, test } from 'vitest';
import { attach, confirmable } from './support/orders.ts';
import { approved, underReview } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();

test('an upload to an approved quotation is notified, marked and listed until it has a verdict', async () => {
  const { admin, store } = company;
  const [quotation, undecided, closed] = [
    await approved(company),
    await underReview(company),
    await approved(company),
  ];
  await confirmable(company);
  await attach(store, closed.id);
  await admin.post(`/quotations/${closed.id}/close`, { updatedAt: closed.updatedAt, reason: 'Lost' });
  const receipt = await attach(store, quotation.id);
  await attach(store, undecided.id);

  expect((await admin.get('/notifications')).items[0]).toMatchObject({
    category: 'pending_approval',
    subjectId: quotation.id,
    text: expect.stringContaining('Sales receipt'),
  });
  const marked = [{ id: quotation.id, documentsToCheck: 1, updatedAt: quotation.updatedAt }];
  expect((await admin.all('/quotations')).filter((row) => row.documentsToCheck)).toMatchObject(marked);
  for (const query of ['', '&sort=total', `&q=${quotation.ref}`, '&status=approved,rejected']) {
    expect(await admin.all(`/quotations?toCheck=true${query}`)).toMatchObject(marked);
  }
  expect(await admin.all('/quotations?toCheck=true&status=under_review')).toEqual([]);
  for (const query of ['', `&q=${quotation.ref}`]) {
    const { counts, closed: closedCount } = await admin.get(`/quotations/counts?toCheck=true${query}`);
    expect([counts.approved, counts.under_review, closedCount]).toEqual([1, 0, 0]);
  }

  await admin.post(`/documents/${receipt.id}/reject`, { updatedAt: receipt.updatedAt, reason: 'Blurred' });
  expect(await admin.all('/quotations?toCheck=true')).toEqual([]);
});

test('an order is not confirmed past an upload that the admin has not seen', async () => {
  const { id, updatedAt } = await confirmable(company);
  await attach(company.store, id);
  const confirm = (documentCount: number) =>
    company.admin.send('POST', `/quotations/${id}/confirm-order`, { updatedAt, documentCount });
  expect((await confirm(1)).status).toBe(409);
  expect((await confirm(2)).body.documents).toHaveLength(2);
});
