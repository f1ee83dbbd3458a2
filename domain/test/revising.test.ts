import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankLine } from '../src/form-lines.ts';
import { priceLines } from '../src/lines.ts';
import { withPercentChange } from '../src/repricing.ts';
import { correctionsTo } from '../src/revision-corrections.ts';
import { editsIn, orphanedLines, valuesFor } from '../src/revision-edits.ts';
import { alreadySent, previewerFor, sumUp } from '../src/revision-preview.ts';
import { secondLooksAt } from '../src/second-looks.ts';

const TERMS = { type: 'jewellery', currency: 'INR' };

function revision(number, lines, rest = {}) {
  const typed = lines.map((line) => ({ description: 'Ring', quantity: 1, unitPrice: '100', ...line }));
  return {
    number,
    ...priceLines(typed, TERMS).value,
    requestedDate: '2027-03-31',
    requirements: '',
    ...rest,
  };
}

const FIRST = revision(1, [{ key: 'a', caratWeight: '2.5' }, { key: 'b' }, { key: 'c' }]);

function edited(change) {
  const values = valuesFor(FIRST);
  change(values);
  return values;
}

test('an untouched form has no edits', () => {
  expect(editsIn(valuesFor(FIRST), FIRST)).toBeNull();
});

test('a draft brings back the form exactly as it was typed', () => {
  const retyping = fc.record(
    { unitPrice: fc.string(), quantity: fc.string(), removed: fc.boolean() },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.array(retyping, { minLength: 3, maxLength: 3 }), fc.string(), (typed, note) => {
      const values = edited((form) => {
        form.lines = [...form.lines.map((line, index) => ({ ...line, ...typed[index] })), blankLine('new')];
        form.note = note;
      });
      expect(valuesFor(FIRST, JSON.parse(JSON.stringify(editsIn(values, FIRST))))).toEqual(values);
    }),
    { seed: 3 },
  );
});

test('edits carry over to a later revision field by field, and the rest are named', () => {
  const edits = editsIn(
    edited(({ lines }) => lines.slice(0, 2).forEach((line) => (line.unitPrice = '90'))),
    FIRST,
  );
  const later = revision(
    3,
    [
      { key: 'a', quantity: 5 },
      { key: 'c', unitPrice: '70' },
    ],
    { requestedDate: '2027-05-01' },
  );
  expect(valuesFor(later, edits)).toMatchObject({
    lines: [
      { key: 'a', quantity: '5', unitPrice: '90' },
      { key: 'c', unitPrice: '70.00' },
    ],
    requestedDate: '2027-05-01',
  });
  expect(orphanedLines(edits, FIRST, later)).toMatchObject([{ key: 'b' }]);
});

test('a problem is placed by the form’s numbering, which counts removed lines', () => {
  const values = edited(({ lines }) => {
    Object.assign(lines[0], { removed: true, unitPrice: 'junk' });
    lines[2].quantity = '0';
  });
  expect(previewerFor(FIRST, TERMS)(values).fields).toEqual({
    'lines.2.quantity': 'Quantity must be at least 1',
  });
});

test('the preview follows a form that is edited in place', () => {
  const preview = previewerFor(FIRST, TERMS);
  const values = valuesFor(FIRST);
  expect(preview(values).value.total).toBe('300.00');
  values.lines[1].quantity = '3';
  expect(preview(values).value.total).toBe('500.00');
  const lines = values.lines.map((line) => withPercentChange(line, '-10', 'INR'));
  expect(preview({ ...values, lines }).value.total).toBe('450.00');
  expect(sumUp(preview(values).value.difference)).toBe('1 line changed');
});

test.each([
  [{ unitPrice: '1000' }, ['tenfold_price']],
  [{ unitPrice: '10' }, ['tenfold_price']],
  [{ unitPrice: '999.99' }, ['tenfold_price']],
  [{ unitPrice: '900' }, []],
  [{ caratWeight: '25' }, ['tenfold_weight', 'weight_without_price']],
  [{ unitPrice: '0' }, ['zero_price']],
  [{ quantity: '10' }, ['tenfold_quantity', 'quantity_without_weight']],
])('%j asks for a second look: %j', (typed, kinds) => {
  const previewed = previewerFor(FIRST, TERMS)(edited(({ lines }) => Object.assign(lines[0], typed))).value;
  expect(secondLooksAt(FIRST, previewed, TERMS, '2027-01-10').map(({ kind }) => kind)).toEqual(kinds);
});

test('a draft counts as sent only when the next revision is this admin’s and the same', () => {
  const edits = editsIn(
    edited(({ lines }) => (lines[0].unitPrice = '₹90')),
    FIRST,
  );
  const after = (unitPrice, authorId) => ({
    ...TERMS,
    revisions: [
      FIRST,
      revision(2, [{ key: 'a', unitPrice, caratWeight: '2.5' }, { key: 'b' }, { key: 'c' }], {
        authorId,
        note: '',
      }),
    ],
  });
  expect(alreadySent(edits, after('90', 'me'), 'me')).toBe(true);
  expect(alreadySent(edits, after('91', 'me'), 'me')).toBe(false);
  expect(alreadySent(edits, after('90', 'other'), 'me')).toBe(false);
  expect(alreadySent(edits, { ...TERMS, revisions: [FIRST] }, 'me')).toBe(false);
});

test('what is edited after sending becomes a draft over the revision that was sent', () => {
  const sent = edited(({ lines }) => {
    lines[0].unitPrice = '90';
    lines[1].removed = true;
    lines.push({ ...blankLine('d'), description: 'Box', unitPrice: '45' });
  });
  const saved = { ...previewerFor(FIRST, TERMS)(sent).value, number: 2 };
  expect(correctionsTo(saved, sent, structuredClone(sent))).toBeNull();

  // Every edit is taken back.
  expect(correctionsTo(saved, sent, valuesFor(FIRST))).toMatchObject({
    base: 2,
    changed: [{ key: 'a', text: { unitPrice: '100.00' } }],
    added: [{ key: 'b' }],
    removed: ['d'],
  });
});

test('a line added after sending stays above the percentage that covers it', () => {
  const first = revision(1, [
    { key: 'ring' },
    { key: 'gst', unitPrice: null, basis: { kind: 'percent', percent: '3', of: ['ring'] } },
  ]);
  const sent = { ...valuesFor(first), note: 'Please check' };
  const saved = { ...first, number: 2 };
  const [ring, gst] = sent.lines;
  const box = { ...blankLine('box'), description: 'Box', unitPrice: '50' };
  const edits = correctionsTo(saved, sent, { ...sent, lines: [ring, box, { ...gst, of: ['ring', 'box'] }] });
  expect(previewerFor(saved, TERMS)(valuesFor(saved, edits))).toMatchObject({ value: { total: '154.50' } });
});
