import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Client, Json } from './support/client.ts';
import { attach, confirmable } from './support/orders.ts';
import { approved, closed, RING, submitted, underReview } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();

const act = (admin: Client, { id, updatedAt }: Json, action: string, fields: object = {}) =>
  admin.send('POST', `/quotations/${id}/${action}`, { updatedAt, reason: 'A slip', ...fields });
const done = async (quotation: Json, action: string, fields?: object) => {
  const reply = await act(company.admin, quotation, action, fields);
  expect(reply.status, reply.body.message).toBe(200);
  return reply.body;
};
const pricedAt = (unitPrice: string) => ({ lines: [{ ...RING, unitPrice }] });
const revised = async (parties = company) => done(await underReview(parties), 'revise', pricedAt('260000'));
const withNewStore = async () => ({ ...company, store: await company.server.addStore(company.admin) });
const actionsOf = ({ timeline }: Json) => timeline.map(({ action }: Json) => action.split('.')[1]);

describe('amending', () => {
  test('adds a revision, keeps the status and tells the store', async () => {
    const { received } = await company.store.connect();
    const first = await revised();
    const amended = await done(first, 'revise', { ...pricedAt('26000'), note: 'One zero too many' });

    expect(amended).toMatchObject({ status: 'revision_requested', currentRevision: 3, total: '26000.00' });
    expect(amended.revisedAt).toBe(amended.revisions[2].createdAt);
    expect(actionsOf(amended)).toEqual(['submit', 'open', 'revise', 'amend']);
    await expect
      .poll(() => received('record:changed'))
      .toMatchObject([{ action: 'quotation.amend', updatedAt: amended.updatedAt }]);
  });

  test('keeps the store from accepting the slip', async () => {
    const first = await revised();
    const { updatedAt, lines } = await done(first, 'revise', pricedAt('26000'));
    const path = `/partner/quotations/${first.id}/resubmit`;
    const stale = { updatedAt: first.updatedAt, lines: first.lines };
    expect((await company.store.send('POST', path, stale)).status).toBe(409);
    expect(await company.store.post(path, { updatedAt, lines })).toMatchObject({ tookNumbers: true });
  });

  test('a row says when the store did not take the numbers, until the next revision', async () => {
    const { id, updatedAt } = await revised();
    await company.store.post(`/partner/quotations/${id}/resubmit`, { updatedAt, ...pricedAt('1') });
    const [row] = (await company.admin.get('/quotations')).items;
    expect(row).toMatchObject({ id, tookNumbers: false, firstItem: 'Gold ring', lineCount: 1 });
    expect((await done(await done(row, 'open'), 'revise', pricedAt('2'))).tookNumbers).toBeNull();
  });
});

describe('closing', () => {
  test('leaves the counts and status filters, and reopening puts it back', async () => {
    const parties = await withNewStore();
    const { admin, store } = parties;
    const live = await approved(parties);
    const shut = await closed(parties);
    const shutRevision = await done(await revised(parties), 'close');
    const idsOf = async (query: string) =>
      (await admin.all(`/quotations?storeId=${store.id}&${query}`)).map(({ id }) => id);

    expect(shut).toMatchObject({ status: 'approved', closeReason: 'Customer withdrew' });
    expect(await idsOf('status=approved,revision_requested')).toEqual([live.id]);
    expect(await idsOf('closed=true')).toEqual([shutRevision.id, shut.id]);
    expect(await idsOf('closed=true&status=approved')).toEqual([shut.id]);
    expect(await idsOf('closed=false')).toEqual([live.id]);
    expect(await idsOf('q=asha')).toEqual([shutRevision.id, shut.id, live.id]);
    for (const search of ['', '&q=asha']) {
      expect(await admin.get(`/quotations/counts?storeId=${store.id}${search}`)).toMatchObject({
        counts: { approved: 1, revision_requested: 0 },
        closed: 2,
      });
    }
    expect((await admin.get(`/dashboard?storeId=${store.id}`)).counts.awaitingDocuments).toBe(1);
    expect((await store.get('/partner/quotations?closed=true')).items).toMatchObject([
      { status: 'revision_requested', closeReason: 'A slip' },
      { status: 'approved', closedAt: shut.closedAt },
    ]);

    expect(await done(shut, 'reopen')).toMatchObject({
      status: 'approved',
      closedAt: null,
      closeReason: null,
    });
    expect(await idsOf('status=approved')).toEqual([shut.id, live.id]);
    expect((await admin.get(`/dashboard?storeId=${store.id}`)).counts.awaitingDocuments).toBe(2);
  });

  test('takes no order, document or verdict, while its chat goes on', async () => {
    const { admin, store } = company;
    const { received } = await store.connect();
    const shut = await done(await confirmable(company), 'close');
    const [{ id, updatedAt, fileUrl }] = shut.documents;

    const replies = [
      await act(admin, shut, 'confirm-order'),
      await admin.send('POST', `/documents/${id}/reject`, { updatedAt, reason: 'Blurred' }),
      await store.send('POST', `/partner/quotations/${shut.id}/documents`, { kind: 'other', fileUrl }),
    ];
    for (const reply of replies) expect(reply).toMatchObject({ status: 422, body: { message: /closed/i } });
    await store.post(`/threads/${shut.threadId}/messages`, { body: 'Why?', clientId: crypto.randomUUID() });
    await expect.poll(() => received('record:changed').at(-1)?.action).toBe('quotation.close');
  });

  test('is no past price until it is reopened', async () => {
    const lines = [{ ...RING, description: 'Rhodium brooch', metal: 'Rhodium' }];
    const shut = await closed(company, { lines });
    const asking = await submitted(company, { lines });
    const path = `/quotations/${asking.id}/past-prices?lineKey=${asking.lines[0].key}`;
    expect((await company.admin.get(path)).items).toEqual([]);
    await done(shut, 'reopen');
    expect((await company.admin.get(path)).items).toMatchObject([{ quotationId: shut.id }]);
  });

  test.each(['close', 'restart'])('%s needs a reason', async (action) => {
    const reply = await act(company.admin, await approved(company), action, { reason: ' ' });
    expect(reply).toMatchObject({ status: 422, body: { fields: { reason: 'Reason required' } } });
  });
});

describe('starting again', () => {
  test('copies the current revision and the documents, and closes an approved original', async () => {
    const { admin, store } = company;
    const { received } = await store.connect();
    const original = await admin.get(`/quotations/${(await confirmable(company)).id}`);
    const copy = await done(original, 'restart');

    const { customerLabel, lines, total, requirements, requestedDate } = original;
    expect(copy).toMatchObject({ customerLabel, lines, total, requirements, requestedDate });
    expect(copy).toMatchObject({
      status: 'submitted',
      restartedFromId: original.id,
      restartedFromRef: original.ref,
      revisions: [{ number: 1, authorId: admin.id, authorRole: 'admin', note: 'A slip' }],
      documents: [{ state: 'pending', fileUrl: original.documents[0].fileUrl }],
    });
    expect(copy.ref).not.toBe(original.ref);
    expect(copy.threadId).not.toBe(original.threadId);
    expect(await store.get(`/partner/quotations/${original.id}`)).toMatchObject({
      status: 'approved',
      closeReason: 'A slip',
      restartedAsId: copy.id,
      restartedAsRef: copy.ref,
      documents: [{ state: 'verified' }],
    });
    expect(actionsOf(await admin.get(`/quotations/${original.id}`)).slice(-2)).toEqual(['close', 'restart']);
    expect((await admin.get(`/quotations?q=${copy.ref}`)).items).toMatchObject([{ id: copy.id }]);
    await expect.poll(() => received('status:changed').at(-1)?.subjectId).toBe(copy.id);
  });

  test('from a closed revision, copies the latest lines and cannot be undone', async () => {
    const shut = await done(await revised(), 'close');
    expect(await done(shut, 'restart')).toMatchObject({ currentRevision: 1, lines: shut.lines });
    const original = await company.admin.get(`/quotations/${shut.id}`);
    for (const action of ['reopen', 'restart']) {
      expect((await act(company.admin, original, action)).body.message).toMatch(/already been started again/);
    }
  });

  test('a repeat after a lost reply answers with the same new quotation', async () => {
    const { id, updatedAt } = await done(await underReview(company), 'reject');
    const headers = { 'idempotency-key': crypto.randomUUID() };
    const restart = () =>
      company.admin.post(`/quotations/${id}/restart`, { updatedAt, reason: 'r' }, headers);
    const first = await restart();
    expect(await restart()).toMatchObject({ id: first.id, restartedFromId: id });
    expect(await company.admin.get(`/quotations/${id}`)).toMatchObject({
      status: 'rejected',
      closedAt: null,
    });
  });

  test('is refused for a deactivated store, and changes nothing', async () => {
    const parties = await withNewStore();
    const { admin, store } = parties;
    const original = await approved(parties);
    const { updatedAt } = (await admin.all('/stores')).find(({ id }) => id === store.id);
    await admin.patch(`/stores/${store.id}`, { updatedAt, active: false });
    expect(await act(admin, original, 'restart')).toMatchObject({
      status: 422,
      body: { message: /deactivated/ },
    });
    expect(await admin.get(`/quotations/${original.id}`)).toEqual(original);
  });
});

// The rules are restated here, so that the test shares no code with the server.
const ALLOWED: Record<string, string[]> = {
  submitted: [],
  under_review: ['approve', 'revise', 'reject'],
  revision_requested: ['revise', 'resubmit', 'close'],
  approved: ['confirm-order', 'close', 'restart'],
  rejected: ['restart'],
  converted: [],
};
const allowedOn = ({ status, closedAt, restartedAsId }: Json): string[] =>
  restartedAsId ? [] : closedAt ? ['reopen', 'restart'] : ALLOWED[status]!;
const ACTIONS = [...new Set(Object.values(ALLOWED).flat()), 'reopen'];

test('no sequence of actions, two at a time, makes two live quotations or orders from one', async () => {
  const { admin, server } = company;
  const succeeded = new Set<string>();
  const anyTry = fc.record({ pick: fc.nat(), wild: fc.constantFrom(false, false, false, true) });
  const anyStep = fc.record({ back: fc.constantFrom(0, 0, 0, 1, 2), tries: fc.tuple(anyTry, anyTry) });

  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 8, maxLength: 14 }), async (steps) => {
      const store = await server.addStore(admin, { requiredDocuments: { jewellery: [], raw_stone: [] } });
      await attach(store, (await submitted({ store })).id);
      const listed = (path: string) => admin.all(`${path}?storeId=${store.id}`);

      for (const { back, tries } of steps) {
        const family = await listed('/quotations');
        const target = await admin.post(`/quotations/${family[back % family.length].id}/open`);
        const allowed = allowedOn(target);
        const actions = tries.map(({ pick, wild }) => {
          const choices = wild || allowed.length === 0 ? ACTIONS : allowed;
          return choices[pick % choices.length]!;
        });
        const body = { updatedAt: target.updatedAt, lines: target.lines, note: 'n', reason: 'r' };
        const replies = await Promise.all(
          actions.map((action) =>
            action === 'resubmit'
              ? store.send('POST', `/partner/quotations/${target.id}/resubmit`, body)
              : act(admin, target, action, body),
          ),
        );

        const won = actions.filter((_, index) => replies[index]!.status === 200);
        expect(won).toHaveLength(actions.some((action) => allowed.includes(action)) ? 1 : 0);
        expect(allowed).toEqual(expect.arrayContaining(won));
        expect([200, 409, 422]).toEqual(expect.arrayContaining(replies.map(({ status }) => status)));
        won.forEach((action) => succeeded.add(action));

        const live = (await listed('/quotations')).filter(
          (row) => !row.closedAt && row.status !== 'rejected',
        );
        expect(live.length).toBeLessThanOrEqual(1);
        expect(await listed('/orders')).toHaveLength(live[0]?.status === 'converted' ? 1 : 0);
      }

      const rows = await listed('/quotations');
      const { counts, closed: closedCount } = await admin.get(`/quotations/counts?storeId=${store.id}`);
      expect(closedCount).toBe(rows.filter((row) => row.closedAt).length);
      for (const [status, count] of Object.entries(counts)) {
        expect(rows.filter((row) => !row.closedAt && row.status === status)).toHaveLength(count as number);
      }
    }),
    { seed: 20270401, numRuns: 15 },
  );
  expect([...succeeded].sort()).toEqual([...ACTIONS].sort());
}, 60_000);
