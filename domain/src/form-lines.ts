import { calculatePrice } from './arithmetic.ts';
import { type BasisKind, gramsOf, percentageOf, rateOf, sameKeys, type TotalsAbove } from './basis.ts';
import type { KeyedLine } from './comparison.ts';
import type { LineField } from './line-fields.ts';
import {
  type Checked,
  type FieldProblems,
  type PricedLine,
  type PricedLines,
  priceInOrder,
  priceLine,
  type QuoteTerms,
  recalculated,
  type TypedLine,
} from './lines.ts';

/** A line's fields as a form holds them. Those of a basis stand apart, so that a draft can hold just one. */
export interface LineText extends Record<LineField, string> {
  /** Empty for a plain line. With a basis, `unitPrice` is not read. */
  basis: BasisKind | '';
  grams: string;
  rate: string;
  percent: string;
  /** The keys of the lines that a percentage is of. */
  of: string[];
}

export type FormField = keyof LineText;

/** A removed line stays in the form, so that it can be restored and no other line changes its number. */
export interface FormLine extends LineText {
  key: string;
  removed: boolean;
}

const BLANK: LineText = {
  description: '',
  quantity: '1',
  unitPrice: '',
  metal: '',
  stoneType: '',
  caratWeight: '',
  basis: '',
  grams: '',
  rate: '',
  percent: '',
  of: [],
};

const FORM_FIELDS = Object.keys(BLANK) as FormField[];

export function blankLine(key: string): FormLine {
  return { key, removed: false, ...BLANK, of: [] };
}

export function toFormLine(line: KeyedLine): FormLine {
  const { basis } = line;
  return {
    key: line.key,
    removed: false,
    description: line.description,
    quantity: String(line.quantity),
    unitPrice: basis ? '' : line.unitPrice,
    metal: line.metal ?? '',
    stoneType: line.stoneType ?? '',
    caratWeight: line.caratWeight ?? '',
    basis: basis?.kind ?? '',
    grams: gramsOf(line) ?? '',
    rate: rateOf(line) ?? '',
    percent: percentageOf(line) ?? '',
    of: basis?.kind === 'percent' ? [...basis.of] : [],
  };
}

export function editedFields(line: LineText, original: LineText): FormField[] {
  return FORM_FIELDS.filter((field) =>
    field === 'of' ? !sameKeys(line.of, original.of) : line[field] !== original[field],
  );
}

/** `basis.rate` in a request is `rate` in a form. */
const toFormField = (path: string): string => path.replace('basis.', '');

/** Turns the paths of a refused request into the form's, which still shows the removed lines that were not sent. */
export function toFormPaths(fields: FieldProblems, { lines }: { lines: readonly FormLine[] }): FieldProblems {
  const places = lines.flatMap((line, index) => (line.removed ? [] : [index]));
  return Object.fromEntries(
    Object.entries(fields).map(([path, problem]) => [
      toFormField(path).replace(/^lines\.(\d+)/, (_, sent: string) => `lines.${places[Number(sent)]}`),
      problem,
    ]),
  );
}

/** The server's rules for a line, after working out any arithmetic in its price or rate. */
function priceFormLine(line: FormLine, terms: QuoteTerms, above: TotalsAbove): Checked<PricedLine> {
  const field = line.basis ? 'rate' : 'unitPrice';
  const amount =
    line.basis === 'percent'
      ? null
      : calculatePrice(line[field], terms.currency, line.basis ? 'rate' : 'price');
  const figure = amount?.ok ? amount.value : '';
  const typed: TypedLine = line.basis
    ? { ...line, unitPrice: null, basis: { ...line, kind: line.basis, rate: figure } }
    : { ...line, unitPrice: figure, basis: null };
  const priced = priceLine(typed, terms, above);
  if (priced.ok) return priced;
  const fields = Object.fromEntries(
    Object.entries(priced.fields).map(([path, problem]) => [toFormField(path), problem]),
  );
  return { ok: false, fields: amount && !amount.ok ? { ...fields, [field]: amount.message } : fields };
}

export interface PricedForm {
  /** The lines to send and their total, or the problems by path, as in `lines.0.rate`. */
  result: PricedLines<string>;
  /**
   * Each line that is not removed, by key, with problems by field. A percentage of a line with errors has neither
   * a price nor a problem. An entry stays the same object until something that bears on it changes.
   */
  byKey: ReadonlyMap<string, Checked<PricedLine>>;
}

interface CachedLine {
  line: FormLine;
  /** The totals that it is a percentage of. */
  inputs: string;
  priced: Checked<PricedLine>;
}

/** Makes the function that prices a form. It caches each line, so a key press prices only those that it affects. */
export function pricerFor(terms: QuoteTerms): (lines: readonly FormLine[]) => PricedForm {
  const cache = new Map<string, CachedLine>();
  return (lines) => {
    const removed = new Set(lines.flatMap((line) => (line.removed ? [line.key] : [])));
    const byKey = new Map<string, Checked<PricedLine>>();
    const remaining = lines.filter((line) => !line.removed);

    const result = priceInOrder(remaining, (typed, above) => {
      const of = typed.of.filter((key) => !removed.has(key));
      const line = of.length === typed.of.length ? typed : { ...typed, of };
      const inputs = of.map((key) => String(above.get(key))).join();
      let cached = cache.get(line.key);
      if (!cached || editedFields(line, cached.line).length > 0) {
        // A copy, since a form may edit its lines in place.
        cached = { line: { ...line, of }, inputs, priced: priceFormLine(line, terms, above) };
        cache.set(line.key, cached);
      } else if (cached.inputs !== inputs) {
        const value = cached.priced.ok && recalculated(cached.priced.value, above);
        cached.priced = value ? { ok: true, value } : priceFormLine(line, terms, above);
        cached.inputs = inputs;
      }
      byKey.set(line.key, cached.priced);
      return cached.priced;
    });
    return {
      result: result.ok ? result : { ok: false, fields: toFormPaths(result.fields, { lines }) },
      byKey,
    };
  };
}
