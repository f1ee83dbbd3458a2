import Big from 'big.js';

import { BASIS_KINDS, gramsOf, percentageOf, percentOf, rateOf } from './basis.ts';
import { showDate } from './calendar.ts';
import type { KeyedLine, LineChange, RevisionContent } from './comparison.ts';
import type { FormLine, LineText } from './form-lines.ts';
import type { QuoteTerms } from './lines.ts';
import { lineTotalOf, showMoney, unitPriceOf } from './money.ts';
import { matchedLines, namedGrams, namedPercentage } from './named-figures.ts';
import { withLineAbove } from './repricing.ts';
import type { PreviewedRevision } from './revision-preview.ts';

/** A change that is allowed but is probably a mistake. */
export interface SecondLook {
  /** Null for the requested date. */
  line: KeyedLine | null;
  kind:
    | 'past_date'
    | 'zero_price'
    | `tenfold_${keyof typeof FIGURES}`
    | 'weight_without_price'
    | 'quantity_without_weight'
    | 'stale_percentage'
    | 'outside_percentage';
  message: string;
  /** The likely correction. */
  fix?: { label: string; apply: (lines: readonly FormLine[]) => FormLine[] };
}

// A calculated price is left out, so that one slip in a rate is not reported on every line that follows it.
const FIGURES = {
  price: (line: KeyedLine) => (line.basis ? null : line.unitPrice),
  quantity: (line: KeyedLine) => line.quantity,
  weight: (line: KeyedLine) => gramsOf(line) ?? line.caratWeight,
  rate: rateOf,
  percentage: percentageOf,
};

const setting =
  (key: string, text: Partial<LineText>) =>
  (lines: readonly FormLine[]): FormLine[] =>
    lines.map((line) => (line.key === key ? { ...line, ...text } : line));

/** Ninefold is enough, since a slipped digit is rarely an exact ten: 125000.50 becomes 1250000.50. */
function isTenfold(before: string | number | null, after: string | number | null): boolean {
  if (before === null || after === null) return false;
  const [low, high] = new Big(before).lt(after) ? [before, after] : [after, before];
  return new Big(low).gt(0) && new Big(low).times(9).lt(high);
}

function tenfoldChanges({ before, after }: LineChange): SecondLook[] {
  const names: (keyof typeof FIGURES)[] =
    before.basis?.kind === after.basis?.kind
      ? (Object.keys(FIGURES) as (keyof typeof FIGURES)[]).filter((name) =>
          isTenfold(FIGURES[name](before), FIGURES[name](after)),
        )
      : isTenfold(before.unitPrice, after.unitPrice)
        ? ['price']
        : [];
  return names.map((name) => ({
    line: after,
    kind: `tenfold_${name}`,
    message: `The ${name} changes about tenfold, or more.`,
  }));
}

function scaledWeight(weight: string, before: KeyedLine, after: KeyedLine): string {
  return new Big(weight).times(after.quantity).div(before.quantity).round(3, Big.roundHalfUp).toFixed();
}

function weightWithoutPrice({ before, after }: LineChange, currency: string): SecondLook[] {
  if (after.basis || before.unitPrice !== after.unitPrice) return [];
  const inCarats = before.caratWeight !== after.caratWeight;
  const [old, now] = [before, after].map((line) =>
    inCarats ? line.caratWeight : namedGrams(line.description),
  );
  if (!old || !now || old === now) return [];

  // Carats are the whole line's, while a description tells of one piece.
  const amount = inCarats ? before.lineTotal : lineTotalOf(after.quantity, before.unitPrice);
  const unitPrice = unitPriceOf(new Big(amount).times(now).div(old), after.quantity);
  // A weight that follows the quantity is rounded, which alone is no change of rate.
  const followsQuantity = inCarats && scaledWeight(old, before, after) === now;
  if (unitPrice === after.unitPrice || followsQuantity) return [];
  const total = showMoney(lineTotalOf(after.quantity, unitPrice), currency);
  const message = `The weight goes from ${old} to ${now} ${inCarats ? 'ct' : 'g'}, but the price stays. At the same rate the line comes to ${total}.`;
  const fix = { label: `Use ${total}`, apply: setting(after.key, { unitPrice }) };
  return [{ line: after, kind: 'weight_without_price', message, fix }];
}

/** Of a line that has both weights, the carats are asked about once the grams are right. */
function quantityWithoutWeight({ before, after }: LineChange): SecondLook[] {
  const inGrams = gramsOf(after) !== null && gramsOf(after) === gramsOf(before);
  const [old, now] = [before, after].map((line) => (inGrams ? gramsOf(line) : line.caratWeight));
  if (before.quantity === after.quantity || !now || old !== now) return [];

  const unit = inGrams ? 'g' : 'ct';
  const scaled = scaledWeight(now, before, after);
  const message = `The quantity goes from ${before.quantity} to ${after.quantity}, but the whole line still weighs ${now} ${unit}.`;
  const apply = setting(after.key, inGrams ? { grams: scaled } : { caratWeight: scaled });
  return [
    { line: after, kind: 'quantity_without_weight', message, fix: { label: `Use ${scaled} ${unit}`, apply } },
  ];
}

/** The keys of the lines that a stored line is a percentage of, by its basis or by its description. */
function linesCoveredBy({ key, basis }: KeyedLine, lines: readonly KeyedLine[]): string[] | null {
  return basis?.kind === 'percent' ? basis.of : matchedLines(key, lines);
}

/** A plain line that was exactly the percentage it names, and no longer is. */
function stalePercentage(
  line: KeyedLine,
  matched: string[],
  lines: readonly KeyedLine[],
  terms: QuoteTerms,
): SecondLook[] {
  const percent = namedPercentage(line.description);
  if (!percent) return [];
  const covered = lines.filter(({ key }) => matched.includes(key));
  const amount = percentOf(
    percent,
    covered.map(({ lineTotal }) => lineTotal),
  );
  const unitPrice = unitPriceOf(amount, line.quantity);
  if (unitPrice === line.unitPrice) return [];

  const total = showMoney(lineTotalOf(line.quantity, unitPrice), terms.currency);
  const of = covered.map(({ key }) => key);
  // With a basis it also follows the next correction, as tax does that of a making charge.
  const text: Partial<LineText> =
    of.length > 0 && BASIS_KINDS[terms.type].includes('percent')
      ? { basis: 'percent', percent, of, unitPrice: '' }
      : { unitPrice };
  const message = `It stands at ${showMoney(line.lineTotal, terms.currency)}, but ${percent}% now comes to ${total}.`;
  return [
    {
      line,
      kind: 'stale_percentage',
      message,
      fix: { label: `Use ${total}`, apply: setting(line.key, text) },
    },
  ];
}

/** New lines that are left out of a closing percentage, such as tax, which covered all the other lines. */
function outsidePercentage(
  base: RevisionContent,
  revision: PreviewedRevision,
  terms: QuoteTerms,
): SecondLook[] {
  const closing = base.lines.at(-1);
  const line = revision.lines.find(({ key }) => key === closing?.key);
  if (!closing || !line || !BASIS_KINDS[terms.type].includes('percent')) return [];
  const covered = linesCoveredBy(closing, base.lines);
  const of = line.basis?.kind === 'percent' ? line.basis.of : covered;
  const percent = percentageOf(line) ?? namedPercentage(line.description);
  if (!of || !percent || covered?.length !== base.lines.length - 1) return [];

  const outside = revision.difference.added.filter(
    ({ key, basis }) => !of.includes(key) && basis?.kind !== 'percent',
  );
  return outside.map((added) => {
    const include = setting(line.key, { basis: 'percent', percent, of: [...of, added.key], unitPrice: '' });
    return {
      line: added,
      kind: 'outside_percentage',
      message: `“${line.description}” does not cover this new line.`,
      fix: { label: 'Include it', apply: (lines) => include(withLineAbove(lines, added.key, line.key)) },
    };
  });
}

/** In the order of the lines, since correcting one can change those below it. */
export function secondLooksAt(
  base: RevisionContent,
  revision: PreviewedRevision,
  terms: QuoteTerms,
  today: string,
): SecondLook[] {
  const { added, changed, requestedDate } = revision.difference;
  const repriced = [
    ...changed.flatMap(({ after, fields }) => (fields.includes('unitPrice') ? [after] : [])),
    ...added,
  ];
  const looks: SecondLook[] = [
    ...repriced
      .filter((line) => Number(percentageOf(line) ?? line.unitPrice) === 0)
      .map((line) => ({ line, kind: 'zero_price' as const, message: 'The price is zero.' })),
    ...changed.flatMap((change) => [
      ...tenfoldChanges(change),
      ...weightWithoutPrice(change, terms.currency),
      ...quantityWithoutWeight(change),
    ]),
    ...revision.lines.flatMap((line) => {
      const stored = !line.basis && base.lines.find(({ key }) => key === line.key);
      const covered = stored && linesCoveredBy(stored, base.lines);
      return covered ? stalePercentage(line, covered, revision.lines, terms) : [];
    }),
    ...outsidePercentage(base, revision, terms),
  ];
  if (requestedDate && requestedDate.after < today) {
    looks.push({
      line: null,
      kind: 'past_date',
      message: `${showDate(requestedDate.after)} has already passed.`,
    });
  }
  const placeOf = ({ line }: SecondLook): number => (line ? revision.lines.indexOf(line) : -1);
  return looks.sort((one, other) => placeOf(one) - placeOf(other));
}
