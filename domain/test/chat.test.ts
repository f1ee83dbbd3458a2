import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { mergeRuns, runsMeet, unbrokenUpTo } from '../src/message-runs.ts';
import { transcriptOf, type TranscriptEntry } from '../src/transcript.ts';
import { EXACT_BODIES } from './exact-bodies.ts';

const run = (...seqs: number[]) => seqs.map((seq) => ({ seq }));

describe('runs of messages', () => {
  test('batches in any order, with repeats, end as each message once and in order', () => {
    const batches = fc.array(fc.array(fc.integer({ min: 1, max: 40 })));
    fc.assert(
      fc.property(batches, (arrivals) => {
        const merged = arrivals.reduce<readonly { seq: number }[]>(
          (known, seqs) => mergeRuns(known, run(...seqs)),
          [],
        );
        expect(merged).toEqual(run(...[...new Set(arrivals.flat())].sort((a, b) => a - b)));
      }),
      { seed: 4 },
    );
  });

  test('catching up starts before the first gap', () => {
    expect([run(), run(7, 8, 9), run(7, 8, 10, 11)].map(unbrokenUpTo)).toEqual([0, 9, 8]);
  });

  test('two runs meet when they touch or overlap', () => {
    const later = [run(5, 6), run(4, 5), run(6, 7), run()];
    expect(later.map((other) => runsMeet(run(3, 4), other))).toEqual([true, true, false, false]);
  });
});

describe('a transcript', () => {
  const thread = { ref: 'Q-2027-00042', partyName: 'Zaveri Bazaar' };
  const clock = { timeZone: 'Asia/Kolkata', show: (at: number) => `t${at}` };
  const entry = (fields: Partial<TranscriptEntry>): TranscriptEntry => ({
    seq: 1,
    authorName: 'Asha',
    authorRole: 'admin',
    body: '',
    attachment: null,
    createdAt: 50,
    ...fields,
  });

  test('follows the thread and not the clocks, and marks attachments and unsent messages', () => {
    const attachment = { name: 'rates.pdf', mime: 'application/pdf', sizeBytes: 9 };
    const entries = [
      entry({ seq: null, createdAt: 2, body: 'Later still' }),
      entry({ seq: null, createdAt: 1, body: 'From a slow phone' }),
      entry({ seq: 10, body: 'Here', attachment }),
      entry({ seq: 9, body: 'Rates?', authorName: 'Counter', authorRole: 'store' }),
    ];
    expect(transcriptOf(thread, entries, clock).split('\n\n')).toEqual([
      'Q-2027-00042, chat with Zaveri Bazaar (times in Asia/Kolkata)',
      '[t50] Counter (Store):\nRates?',
      '[t50] Asha (Admin), attached rates.pdf:\nHere',
      '[t1] Asha (Admin), not sent:\nFrom a slow phone',
      '[t2] Asha (Admin), not sent:\nLater still',
    ]);
  });

  test.each(EXACT_BODIES)('holds %j as it stands', (body) => {
    expect(transcriptOf(thread, [entry({ body })], clock).split('(Admin):\n')[1]).toBe(body);
  });
});
