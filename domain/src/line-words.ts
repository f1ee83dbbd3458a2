import { type Basis, gramsOf, percentageOf, rateOf, sameKeys } from './basis.ts';
import type { LineChange } from './comparison.ts';
import type { FormField } from './form-lines.ts';
import { LINE_FIELD_LABELS, type LineField } from './line-fields.ts';
import type { PricedLine, QuoteTerms } from './lines.ts';
import { pricePerCarat, showMoney, showRate } from './money.ts';

/** A revision's lines in order, which a percentage refers to. */
type Lines = readonly { key: string; description: string }[];

const PER = { weight: 'a gram', carat: 'a carat' } as const;

/** "line 2", "lines 1–3, 5". */
export function lineNumbersText(keys: readonly string[], lines: readonly { key: string }[]): string {
  const chosen = new Set(keys);
  const runs: [first: number, last: number][] = [];
  lines.forEach(({ key }, index) => {
    if (!chosen.has(key)) return;
    const run = runs.at(-1);
    if (run?.[1] === index) run[1] = index + 1;
    else runs.push([index + 1, index + 1]);
  });
  const numbers = runs.map(([first, last]) => (first === last ? first : `${first}–${last}`)).join(', ');
  return `${chosen.size === 1 ? 'line' : 'lines'} ${numbers}`;
}

/** "19.37 g × ₹12,800 a gram", "12% of line 1", or null for a plain line. Without `lines`, just "12%". */
export function basisText({ basis, caratWeight }: PricedLine, lines: Lines, currency: string): string | null {
  if (!basis) return null;
  if (basis.kind === 'percent') {
    return lines.length > 0
      ? `${basis.percent}% of ${lineNumbersText(basis.of, lines)}`
      : `${basis.percent}%`;
  }
  const weight = basis.kind === 'weight' ? `${basis.grams} g` : `${caratWeight} ct`;
  return `${weight} × ${showRate(basis.rate, currency)} ${PER[basis.kind]}`;
}

/** "2 × ₹150.00". */
export function quantityTimesPrice(line: PricedLine, currency: string): string {
  return `${line.quantity} × ${showMoney(line.unitPrice, currency)}`;
}

/** How the line comes to its total: "2 × ₹150.00", or "7 pieces · 49.93 ct × ₹5,250 a carat". */
export function pricingText(line: PricedLine, lines: Lines, currency: string): string {
  const basis = basisText(line, lines, currency);
  if (!basis) return quantityTimesPrice(line, currency);
  return line.quantity > 1 ? `${line.quantity} pieces · ${basis}` : basis;
}

/** "22K gold · Ruby · 2.5 ct", with the price per carat of a plain raw-stone line. It repeats nothing of the basis. */
export function lineDetailText(line: PricedLine, { type, currency }: QuoteTerms): string {
  const weight = line.basis?.kind !== 'carat' && line.caratWeight && `${line.caratWeight} ct`;
  const perCarat = type === 'raw_stone' && !line.basis && pricePerCarat(line);
  return [line.metal, line.stoneType, weight, perCarat && `${showMoney(perCarat, currency)}/ct`]
    .filter(Boolean)
    .join(' · ');
}

function lineFieldText(line: PricedLine, field: LineField, currency: string): string {
  if (field === 'unitPrice') return showMoney(line.unitPrice, currency);
  if (field === 'basis') return basisText(line, [], currency) ?? 'a plain price';
  if (line[field] === null) return 'none';
  return field === 'caratWeight' ? `${line.caratWeight} ct` : String(line[field]);
}

/** What a form's field held in a stored line, for "was ₹150.00". Undefined for a field of a basis that it lacks. */
export function formFieldText(
  line: PricedLine,
  field: Exclude<FormField, 'of'>,
  currency: string,
): string | undefined {
  const [grams, rate, percent] = [gramsOf(line), rateOf(line), percentageOf(line)];
  if (field === 'grams') return grams ? `${grams} g` : undefined;
  if (field === 'rate') return rate ? showRate(rate, currency) : undefined;
  if (field === 'percent') return percent ? `${percent}%` : undefined;
  return lineFieldText(line, field, currency);
}

export interface FieldChange {
  label: string;
  before: string;
  after: string;
}

function descriptionsOf(basis: Basis | null, lines: Lines): string {
  const keys = new Set(basis?.kind === 'percent' ? basis.of : []);
  return lines.flatMap(({ key, description }) => (keys.has(key) ? [description] : [])).join(', ');
}

function basisChanges({ before, after }: LineChange, revisions: Revisions, currency: string): FieldChange[] {
  const [old, now] = [before.basis, after.basis];
  const row = (label: string, textOf: (line: PricedLine) => string, unit = ''): FieldChange[] =>
    textOf(before) === textOf(after) ? [] : [{ label, before: textOf(before), after: textOf(after) + unit }];

  if (!old || old.kind !== now?.kind) {
    return row(now ? LINE_FIELD_LABELS.basis : 'Basis dropped', (line) =>
      lineFieldText(line, 'basis', currency),
    );
  }
  if (old.kind !== 'percent') {
    return [
      ...row('Weight', (line) => `${gramsOf(line)} g`),
      ...row('Rate', (line) => showRate(rateOf(line) ?? '0', currency), ` ${PER[old.kind]}`),
    ];
  }
  const changes = row('Percentage', (line) => `${percentageOf(line)}%`);
  if (now.kind === 'percent' && !sameKeys(old.of, now.of)) {
    const [earlier, later] = [descriptionsOf(old, revisions.earlier), descriptionsOf(now, revisions.later)];
    changes.push({ label: 'Percentage of', before: earlier, after: later });
  }
  return changes;
}

interface Revisions {
  earlier: Lines;
  later: Lines;
}

/** What changed on a line, such as Rate: "₹5,250" to "₹5,350 a carat". */
export function fieldChanges(change: LineChange, revisions: Revisions, terms: QuoteTerms): FieldChange[] {
  const { before, after, fields } = change;
  const { type, currency } = terms;
  // With a basis, the unit price is only a step on the way to the line total.
  const calculated = Boolean(before.basis && after.basis);
  const changes = fields.flatMap((field) => {
    if (field === 'basis') return basisChanges(change, revisions, currency);
    if (field === 'unitPrice' && calculated) return [];
    const [old, now] = [lineFieldText(before, field, currency), lineFieldText(after, field, currency)];
    return [{ label: LINE_FIELD_LABELS[field], before: old, after: now }];
  });

  const [oldRate, newRate] = [pricePerCarat(before), pricePerCarat(after)];
  if (type === 'raw_stone' && !calculated && oldRate && newRate && oldRate !== newRate) {
    const [old, now] = [showRate(oldRate, currency), `${showRate(newRate, currency)} ${PER.carat}`];
    changes.push({ label: 'Rate', before: old, after: now });
  }
  if (calculated && before.lineTotal !== after.lineTotal) {
    const [old, now] = [showMoney(before.lineTotal, currency), showMoney(after.lineTotal, currency)];
    changes.push({ label: 'Line total', before: old, after: now });
  }
  return changes;
}
