import Big from 'big.js';

import { amountFrom, type Basis, readBasis, type TotalsAbove, type TypedBasis } from './basis.ts';
import { LIMITS } from './limits.ts';
import type { LineContent } from './line-fields.ts';
import { lineTotalOf, padDecimals, sumOf, unitPriceOf } from './money.ts';
import type { GoodsType } from './quotation-flow.ts';
import { isBlank, textProblem } from './text.ts';
import { AMOUNT_LIMIT_MESSAGE, readCaratWeight, readPrice, readQuantity } from './typed-numbers.ts';

/** A line as a person typed it or a store sent it. */
export interface TypedLine extends Partial<Omit<LineContent, 'quantity' | 'unitPrice' | 'basis'>> {
  key?: string | undefined;
  description: string;
  quantity: number | string;
  /** May be left out where there is a basis. */
  unitPrice?: string | null | undefined;
  basis?: TypedBasis | null | undefined;
}

export interface PricedLine extends LineContent {
  lineTotal: string;
}

export interface QuoteTerms {
  type: GoodsType;
  currency: string;
}

export type FieldProblems = Record<string, string>;
export type Checked<T> = { ok: true; value: T } | { ok: false; fields: FieldProblems };

function optional(text: string | null | undefined): string | null {
  return text && !isBlank(text) ? text.trim() : null;
}

const AMOUNT_LIMIT = new Big(LIMITS.amount);
const NO_LINES: TotalsAbove = new Map();

interface Price {
  unitPrice: string;
  basis: Basis | null;
}

/** Fails with no problem of its own while the quantity, or a line that it is a percentage of, has one. */
function priceFromBasis(
  typed: TypedBasis,
  { quantity, caratWeight }: { quantity: number | null; caratWeight: string | null },
  terms: QuoteTerms,
  above: TotalsAbove,
): Checked<Price> {
  const basis = readBasis(typed, terms, above);
  if (!basis.ok) return basis;
  if (basis.value.kind === 'carat' && caratWeight === null) {
    return { ok: false, fields: { caratWeight: 'A rate per carat needs a carat weight' } };
  }
  const amount = amountFrom(basis.value, caratWeight, above);
  if (!amount || quantity === null) return { ok: false, fields: {} };
  return { ok: true, value: { unitPrice: unitPriceOf(amount, quantity), basis: basis.value } };
}

/** A unit price that is sent always stands. It keeps its basis only if that gives the same price. */
function settlePrice(
  typed: string | null,
  calculated: Checked<Price> | null,
  currency: string,
): Checked<Price> {
  if (typed === null && calculated) return calculated;
  const price = readPrice(typed ?? '', currency);
  if (!price.ok) return { ok: false, fields: { unitPrice: price.message } };
  const unitPrice = padDecimals(price.value);
  return calculated?.ok && calculated.value.unitPrice === unitPrice
    ? calculated
    : { ok: true, value: { unitPrice, basis: null } };
}

/** The rules for one line, shared by the forms and the server. */
export function priceLine(line: TypedLine, terms: QuoteTerms, above = NO_LINES): Checked<PricedLine> {
  const fields: FieldProblems = {};
  for (const name of ['description', 'metal', 'stoneType'] as const) {
    const problem = textProblem(line[name] ?? '', LIMITS.label);
    if (problem) fields[name] = problem;
  }
  if (isBlank(line.description)) fields.description = 'Description required';

  const typedWeight = optional(line.caratWeight);
  const weight = typedWeight === null ? null : readCaratWeight(typedWeight);
  if (weight && !weight.ok) fields.caratWeight = weight.message;
  if (!weight && terms.type === 'raw_stone') fields.caratWeight = 'Carat weight is required for raw stones';

  const quantity = readQuantity(String(line.quantity));
  if (!quantity.ok) fields.quantity = quantity.message;

  const sizes = {
    quantity: quantity.ok ? quantity.value : null,
    caratWeight: weight?.ok ? weight.value : null,
  };
  const calculated = line.basis ? priceFromBasis(line.basis, sizes, terms, above) : null;
  const price = settlePrice(optional(line.unitPrice), calculated, terms.currency);
  if (!price.ok) return { ok: false, fields: { ...price.fields, ...fields } };
  if (!quantity.ok) return { ok: false, fields };

  const { unitPrice, basis } = price.value;
  const lineTotal = lineTotalOf(quantity.value, unitPrice);
  if (AMOUNT_LIMIT.lte(lineTotal)) fields.unitPrice = `The line total ${AMOUNT_LIMIT_MESSAGE}`;
  if (Object.keys(fields).length > 0) return { ok: false, fields };

  return {
    ok: true,
    value: {
      description: line.description.trim(),
      quantity: quantity.value,
      unitPrice,
      metal: optional(line.metal),
      stoneType: optional(line.stoneType),
      caratWeight: sizes.caratWeight,
      basis,
      lineTotal,
    },
  };
}

/** Works a priced line out again from new totals above it. Null when that needs the full checks of `priceLine`. */
export function recalculated(line: PricedLine, above: TotalsAbove): PricedLine | null {
  const amount = line.basis && amountFrom(line.basis, line.caratWeight, above);
  if (!amount) return null;
  const unitPrice = unitPriceOf(amount, line.quantity);
  const lineTotal = lineTotalOf(line.quantity, unitPrice);
  return AMOUNT_LIMIT.gt(lineTotal) ? { ...line, unitPrice, lineTotal } : null;
}

export type PricedLines<Key> = Checked<{ lines: (PricedLine & { key: Key })[]; total: string }>;

/** Prices lines from the top down, each by `price`. Problems are keyed by path, as in `lines.0.quantity`. */
export function priceInOrder<Line extends { key?: string | undefined }>(
  typed: readonly Line[],
  price: (line: Line, above: TotalsAbove) => Checked<PricedLine>,
): PricedLines<Line['key']> {
  if (typed.length === 0) return { ok: false, fields: { lines: 'Add at least one line' } };
  if (typed.length > LIMITS.lines)
    return { ok: false, fields: { lines: `Use at most ${LIMITS.lines} lines` } };

  const fields: FieldProblems = {};
  const above = new Map<string, string | null>();
  const lines = typed.flatMap((line, index) => {
    const priced = price(line, above);
    if (line.key !== undefined) {
      if (above.has(line.key)) fields[`lines.${index}.key`] = 'Two lines have this key';
      above.set(line.key, priced.ok ? priced.value.lineTotal : null);
    }
    if (priced.ok) return [{ key: line.key, ...priced.value }];
    for (const [name, problem] of Object.entries(priced.fields)) fields[`lines.${index}.${name}`] = problem;
    return [];
  });

  const total = sumOf(lines.map((line) => line.lineTotal));
  if (AMOUNT_LIMIT.lte(total)) fields.lines = `The total ${AMOUNT_LIMIT_MESSAGE}`;
  return Object.keys(fields).length > 0 ? { ok: false, fields } : { ok: true, value: { lines, total } };
}

export function priceLines<Line extends TypedLine>(
  typed: readonly Line[],
  terms: QuoteTerms,
): PricedLines<Line['key']> {
  return priceInOrder(typed, (line, above) => priceLine(line, terms, above));
}
