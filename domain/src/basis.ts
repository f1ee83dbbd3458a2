import Big from 'big.js';

import { readGrams, readPercentage, readPrice, type Reading } from './typed-numbers.ts';
import type { Checked, FieldProblems, QuoteTerms } from './lines.ts';
import type { GoodsType } from './quotation-flow.ts';

/** What a line's unit price is calculated from. Grams, like carats, are the whole line's. */
export type Basis =
  | { kind: 'weight'; grams: string; rate: string }
  | { kind: 'carat'; rate: string }
  | { kind: 'percent'; percent: string; of: string[] };

export type BasisKind = Basis['kind'];

/** A basis as a person typed it or a store sent it. */
export interface TypedBasis {
  kind: string;
  grams?: string | undefined;
  rate?: string | undefined;
  percent?: string | undefined;
  of?: string[] | undefined;
}

/** The line totals of the lines above, by key. A line with errors has null. */
export type TotalsAbove = ReadonlyMap<string, string | null>;

/** Every raw-stone line has carats, so it can be neither a weight of metal nor a charge. */
export const BASIS_KINDS: Record<GoodsType, readonly BasisKind[]> = {
  jewellery: ['weight', 'carat', 'percent'],
  raw_stone: ['carat'],
};

function readLinesAbove(keys: readonly string[], above: TotalsAbove): Reading<string[]> {
  if (keys.length === 0) return { ok: false, message: 'Choose at least one line above this one' };
  return keys.every((key) => above.has(key))
    ? { ok: true, value: [...new Set(keys)] }
    : { ok: false, message: 'A percentage can only be of lines above this one' };
}

/** Problems are keyed by path within the line, as in `basis.rate`. */
export function readBasis(typed: TypedBasis, terms: QuoteTerms, above: TotalsAbove): Checked<Basis> {
  const kind = BASIS_KINDS[terms.type].find((allowed) => allowed === typed.kind);
  if (!kind) {
    const problem =
      terms.type === 'raw_stone'
        ? 'Raw stones take only the carat basis'
        : 'The kind of a basis is weight, carat or percent';
    return { ok: false, fields: { basis: problem } };
  }

  const rate = (): Reading<string> => readPrice(typed.rate ?? '', terms.currency, 'rate');
  const readings: Record<string, Reading<unknown>> = kind === 'percent'
    ? { percent: readPercentage(typed.percent ?? ''), of: readLinesAbove(typed.of ?? [], above) }
    : kind === 'weight'
      ? { grams: readGrams(typed.grams ?? ''), rate: rate() }
      : { rate: rate() };

  const basis: Record<string, unknown> = { kind };
  const fields: FieldProblems = {};
  for (const [name, reading] of Object.entries(readings)) {
    if (reading.ok) basis[name] = reading.value;
    else fields[`basis.${name}`] = reading.message;
  }
  return Object.keys(fields).length > 0 ? { ok: false, fields } : { ok: true, value: basis as Basis };
}

const [ZERO, HUNDREDTH] = [new Big(0), new Big('0.01')];

export function percentOf(percent: string, amounts: readonly string[]): Big {
  return amounts
    .reduce((sum, amount) => sum.plus(amount), ZERO)
    .times(percent)
    .times(HUNDREDTH);
}

/** The whole line's amount, unrounded. Null when the weight or a line that it needs is missing. */
export function amountFrom(basis: Basis, caratWeight: string | null, above: TotalsAbove): Big | null {
  if (basis.kind === 'percent') {
    const totals = basis.of.map((key) => above.get(key));
    return totals.every((total) => typeof total === 'string') ? percentOf(basis.percent, totals) : null;
  }
  const weight = basis.kind === 'weight' ? basis.grams : caratWeight;
  return weight === null ? null : new Big(weight).times(basis.rate);
}

export function gramsOf({ basis }: { basis: Basis | null }): string | null {
  return basis?.kind === 'weight' ? basis.grams : null;
}

export function rateOf({ basis }: { basis: Basis | null }): string | null {
  return basis && basis.kind !== 'percent' ? basis.rate : null;
}

export function percentageOf({ basis }: { basis: Basis | null }): string | null {
  return basis?.kind === 'percent' ? basis.percent : null;
}

export function sameKeys(one: readonly string[], other: readonly string[]): boolean {
  if (one.length !== other.length) return false;
  if (one.every((key, index) => key === other[index])) return true;
  const keys = new Set(one);
  return other.every((key) => keys.has(key));
}

export function sameBasis(one: Basis | null, other: Basis | null): boolean {
  if (one?.kind === 'percent' && other?.kind === 'percent') {
    return one.percent === other.percent && sameKeys(one.of, other.of);
  }
  const [a, b] = [{ basis: one }, { basis: other }];
  return one?.kind === other?.kind && gramsOf(a) === gramsOf(b) && rateOf(a) === rateOf(b);
}
