import Big from 'big.js';

import { LIMITS } from './limits.ts';
import type { LineContent } from './line-fields.ts';
import { lineTotalOf, padDecimals, sumOf } from './money.ts';
import type { GoodsType } from './quotation-flow.ts';
import { foldText, isBlank, textProblem } from './text.ts';
import { AMOUNT_LIMIT_MESSAGE, readCaratWeight, readPrice, readQuantity } from './typed-numbers.ts';

/** A line as a person typed it or a store sent it. */
export interface TypedLine extends Partial<Omit<LineContent, 'quantity'>> {
  key?: string | undefined;
  description: string;
  quantity: number | string;
  unitPrice: string;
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

/** The rules for one line, shared by the revision form and the server. */
export function priceLine(line: TypedLine, terms: QuoteTerms): Checked<PricedLine> {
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
  const price = readPrice(line.unitPrice, terms.currency);
  if (!quantity.ok) fields.quantity = quantity.message;
  if (!price.ok) fields.unitPrice = price.message;
  if (!quantity.ok || !price.ok) return { ok: false, fields };

  const lineTotal = lineTotalOf(quantity.value, price.value);
  if (new Big(lineTotal).gte(LIMITS.amount)) fields.unitPrice = `The line total ${AMOUNT_LIMIT_MESSAGE}`;
  if (Object.keys(fields).length > 0) return { ok: false, fields };

  return {
    ok: true,
    value: {
      description: line.description.trim(),
      quantity: quantity.value,
      unitPrice: padDecimals(price.value),
      metal: optional(line.metal),
      stoneType: optional(line.stoneType),
      caratWeight: weight?.ok ? weight.value : null,
      lineTotal,
    },
  };
}

/** Prices a whole revision. Problems are keyed by path, as in `lines.0.quantity`. */
export function priceLines(
  typed: readonly TypedLine[],
  terms: QuoteTerms,
  price: typeof priceLine = priceLine,
): Checked<{ lines: (PricedLine & { key: string | undefined })[]; total: string }> {
  if (typed.length === 0) return { ok: false, fields: { lines: 'Add at least one line' } };
  if (typed.length > LIMITS.lines)
    return { ok: false, fields: { lines: `Use at most ${LIMITS.lines} lines` } };

  const fields: FieldProblems = {};
  const keys = new Set<string>();
  const lines = typed.flatMap((line, index) => {
    if (line.key !== undefined) {
      if (keys.has(line.key)) fields[`lines.${index}.key`] = 'Two lines have this key';
      keys.add(line.key);
    }
    const priced = price(line, terms);
    if (priced.ok) return [{ key: line.key, ...priced.value }];
    for (const [name, problem] of Object.entries(priced.fields)) fields[`lines.${index}.${name}`] = problem;
    return [];
  });

  const total = sumOf(lines.map((line) => line.lineTotal));
  if (new Big(total).gte(LIMITS.amount)) fields.lines = `The total ${AMOUNT_LIMIT_MESSAGE}`;
  return Object.keys(fields).length > 0 ? { ok: false, fields } : { ok: true, value: { lines, total } };
}

/**
 * A line sent without a key takes that of an unclaimed earlier line with the same description, so a
 * store that never sends keys still gets a line-by-line comparison.
 */
export function withKeys<T extends { key: string | undefined; description: string }>(
  lines: readonly T[],
  earlier: readonly { key: string; description: string }[],
  newKey: () => string,
): (T & { key: string })[] {
  const claimed = new Set(lines.map((line) => line.key));
  const spare = new Map<string, string[]>();
  for (const { key, description } of earlier) {
    if (claimed.has(key)) continue;
    const folded = foldText(description);
    spare.set(folded, [...(spare.get(folded) ?? []), key]);
  }
  return lines.map((line) => ({
    ...line,
    key: line.key ?? spare.get(foldText(line.description))?.shift() ?? newKey(),
  }));
}

/** Past prices are looked up among the lines with the same likeness. */
export function likenessOf(line: Pick<PricedLine, 'description' | 'stoneType'>, type: GoodsType): string {
  return type === 'raw_stone' && line.stoneType
    ? `stone:${foldText(line.stoneType)}`
    : `item:${foldText(line.description)}`;
}
