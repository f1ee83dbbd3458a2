import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Json } from './support/client.ts';
import { submitted } from './support/quotations.ts';
import { withCompany } from './support/server.ts';

const company = withCompany();

// The rules are restated here, and money is reckoned in integers, so that the test shares no code with the server.
const NEXT_STATUS: Record<string, Record<string, string>> = {
  submitted: { open: 'under_review' },
  under_review: { approve: 'approved', revise: 'revision_requested', reject: 'rejected' },
  revision_requested: { resubmit: 'submitted', revise: 'revision_requested' },
};

const decimal = (units: bigint, places: number) => {
  const digits = String(units).padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
};

const anyLines = fc
  .array(fc.record({ quantity: fc.integer({ min: 1, max: 999 }), price: fc.bigInt(0n, 10n ** 11n) }), {
    minLength: 1,
    maxLength: 4,
  })
  .map((lines) => ({
    typed: lines.map(({ quantity, price }) => ({
      description: 'Ring',
      quantity,
      unitPrice: decimal(price, 4),
    })),
    total: decimal(
      lines.reduce((sum, { quantity, price }) => sum + (price * BigInt(quantity) + 50n) / 100n, 0n),
      2,
    ),
  }));

const anyStep = fc.record({
  action: fc.constantFrom(
    'open',
    'open',
    'revise',
    'revise',
    'revise',
    'resubmit',
    'resubmit',
    'approve',
    'reject',
  ),
  stale: fc.constantFrom(false, false, false, false, true),
  lines: anyLines,
});

test('no sequence of actions reaches a forbidden status or a wrong total', async () => {
  const { admin, store } = company;
  const endings: Record<string, number> = {};
  let mostRevisions = 0;

  await fc.assert(
    fc.asyncProperty(
      anyLines,
      fc.array(anyStep, { minLength: 6, maxLength: 16 }),
      async (firstLines, steps) => {
        let known = await submitted(company, { lines: firstLines.typed });
        const statuses = ['submitted'];
        const totals = [firstLines.total];

        for (const { action, stale, lines } of steps) {
          const body = {
            updatedAt: known.updatedAt - Number(stale),
            lines: lines.typed,
            note: 'n',
            reason: 'r',
          };
          const [caller, base] =
            action === 'resubmit' ? [store, '/partner/quotations'] : [admin, '/quotations'];
          const reply = await caller.send('POST', `${base}/${known.id}/${action}`, body);

          const next = NEXT_STATUS[statuses.at(-1)!]?.[action];
          const expected = action === 'open' ? 200 : stale ? 409 : next ? 200 : 422;
          expect(reply.status).toBe(expected);
          if (expected !== 200 || !next) continue;
          expect(reply.body.updatedAt).toBeGreaterThan(known.updatedAt);
          known = reply.body;
          statuses.push(next);
          if (action === 'revise' || action === 'resubmit') totals.push(lines.total);
        }

        const stored = await admin.get(`/quotations/${known.id}`);
        expect(stored).toMatchObject({
          status: statuses.at(-1),
          total: totals.at(-1),
          currentRevision: totals.length,
        });
        expect(stored.revisions.map((revision: Json) => revision.total)).toEqual(totals);
        expect(stored.timeline.map((event: Json) => event.to)).toEqual(statuses);
        endings[stored.status] = (endings[stored.status] ?? 0) + 1;
        mostRevisions = Math.max(mostRevisions, totals.length);
      },
    ),
    { seed: 20270331, numRuns: 40 },
  );

  expect(Object.keys(endings)).toHaveLength(5);
  expect(mostRevisions).toBeGreaterThanOrEqual(4);
  expect((await admin.get('/quotations/counts')).counts).toEqual({ ...endings, converted: 0 });
});
