import Big from 'big.js';

import {
  compareRevisions,
  isUnchanged,
  type KeyedLine,
  type RevisionContent,
  type RevisionDifference,
} from './comparison.ts';
import { LINE_FIELDS } from './line-fields.ts';
import {
  type Checked,
  type FieldProblems,
  type PricedLine,
  priceLine,
  priceLines,
  type QuoteTerms,
  type TypedLine,
} from './lines.ts';
import { type BaseRevision, type RevisionEdits, type RevisionValues, valuesFor } from './revision-edits.ts';
import { counted } from './text.ts';

export type PreviewedRevision = RevisionContent & { difference: RevisionDifference };
export type Preview = Checked<PreviewedRevision>;

/** Renumbers problem paths for the form, which still shows the removed lines that are not sent. */
export function toFormPaths(fields: FieldProblems, values: RevisionValues): FieldProblems {
  const places = values.lines.flatMap((line, index) => (line.removed ? [] : [index]));
  return Object.fromEntries(
    Object.entries(fields).map(([path, problem]) => [
      path.replace(/^lines\.(\d+)/, (_, sent: string) => `lines.${places[Number(sent)]}`),
      problem,
    ]),
  );
}

/** Makes the function that prices a form. It caches each line, so a key press prices only one. */
export function previewerFor(base: RevisionContent, terms: QuoteTerms): (values: RevisionValues) => Preview {
  const cache = new Map<string | undefined, { typed: TypedLine; priced: Checked<PricedLine> }>();
  const priceCached = (typed: TypedLine): Checked<PricedLine> => {
    const last = cache.get(typed.key);
    if (last && LINE_FIELDS.every((field) => last.typed[field] === typed[field])) return last.priced;
    const priced = priceLine(typed, terms);
    cache.set(typed.key, { typed: { ...typed }, priced });
    return priced;
  };

  return (values) => {
    const remaining = values.lines.filter((line) => !line.removed);
    const priced = priceLines(remaining, terms, priceCached);
    if (!priced.ok) return { ok: false, fields: toFormPaths(priced.fields, values) };
    const content = {
      // Every form line has a key.
      lines: priced.value.lines as KeyedLine[],
      total: priced.value.total,
      requestedDate: values.requestedDate,
      requirements: base.requirements,
    };
    return { ok: true, value: { ...content, difference: compareRevisions(base, content) } };
  };
}

/** True when these edits are already the next revision, as after a reply that never arrived. */
export function alreadySent(
  edits: RevisionEdits,
  quotation: QuoteTerms & { revisions: readonly (BaseRevision & { authorId: string; note: string })[] },
  adminId: string,
): boolean {
  const [base, next] = quotation.revisions.slice(edits.base - 1);
  if (!base || next?.authorId !== adminId || next.note !== edits.note) return false;
  const preview = previewerFor(next, quotation)(valuesFor(base, edits));
  return preview.ok && isUnchanged(preview.value.difference);
}

export interface SecondLook {
  line: KeyedLine;
  kind: 'zero_price' | 'tenfold_price' | 'tenfold_quantity' | 'tenfold_weight';
}

/** Ninefold is enough, since a slipped digit is rarely an exact ten: 125000.50 becomes 1250000.50. */
function isTenfold(before: string | number | null, after: string | number | null): boolean {
  if (before === null || after === null) return false;
  const [low, high] = new Big(before).lt(after) ? [before, after] : [after, before];
  return new Big(low).gt(0) && new Big(low).times(9).lt(high);
}

/** The changes that look like typing mistakes. */
export function secondLooksIn({ added, changed }: RevisionDifference): SecondLook[] {
  const pairs = [...changed, ...added.map((after) => ({ before: null, after }))];
  return pairs.flatMap(({ before, after }) => {
    const kinds: (SecondLook['kind'] | false | null)[] = [
      new Big(after.unitPrice).eq(0) && before?.unitPrice !== after.unitPrice && 'zero_price',
      before && isTenfold(before.unitPrice, after.unitPrice) && 'tenfold_price',
      before && isTenfold(before.quantity, after.quantity) && 'tenfold_quantity',
      before && isTenfold(before.caratWeight, after.caratWeight) && 'tenfold_weight',
    ];
    return kinds.flatMap((kind) => (kind ? [{ line: after, kind }] : []));
  });
}

/** "2 lines changed, 1 line added, date changed". */
export function sumUp({ added, removed, changed, requestedDate, requirements }: RevisionDifference): string {
  const parts = [
    changed.length > 0 && `${counted(changed.length, 'line')} changed`,
    added.length > 0 && `${counted(added.length, 'line')} added`,
    removed.length > 0 && `${counted(removed.length, 'line')} removed`,
    requestedDate && 'date changed',
    requirements && 'requirements changed',
  ];
  return parts.filter(Boolean).join(', ') || 'nothing changed';
}
