import Big from 'big.js';

import { calculatePrice } from './arithmetic.ts';
import { type BasisKind, percentageOf } from './basis.ts';
import type { KeyedLine } from './comparison.ts';
import type { FormLine } from './form-lines.ts';
import { materialKey } from './likeness.ts';
import type { PricedLine } from './lines.ts';
import { applyPercent } from './money.ts';
import { matchedLines, namedGrams, namedPercentage, withNamedPercentage } from './named-figures.ts';
import { readCaratWeight, readGrams, readPercentage, type Reading } from './typed-numbers.ts';

// The steps of a form that change more than one field.

/** What "± %" moves: a line's rate or its plain price. A percentage line follows by itself. */
export function movableFigure(line: FormLine, currency: string): Reading<string> | null {
  if (line.removed || line.basis === 'percent') return null;
  return line.basis ? calculatePrice(line.rate, currency, 'rate') : calculatePrice(line.unitPrice, currency);
}

/** A figure that cannot be read is left as typed. */
export function withPercentChange(line: FormLine, percent: string, currency: string): FormLine {
  const figure = movableFigure(line, currency);
  if (!figure?.ok) return line;
  return { ...line, [line.basis ? 'rate' : 'unitPrice']: applyPercent(figure.value, percent) };
}

export interface MetalLines {
  /** As the first of them spells it. */
  name: string;
  byWeight: FormLine[];
  /** Plain lines of the same metal, which a new rate cannot reach. */
  plain: FormLine[];
}

/** The metals that are priced by weight. A line that names no metal goes by its description. */
export function metalsIn(lines: readonly FormLine[]): MetalLines[] {
  const metals = new Map<string, MetalLines>();
  for (const line of lines) {
    if (line.removed || (line.basis !== 'weight' && line.basis !== '')) continue;
    const name = line.metal.trim() || line.description.trim();
    const metal = metals.get(materialKey(name)) ?? { name, byWeight: [], plain: [] };
    metal[line.basis ? 'byWeight' : 'plain'].push(line);
    metals.set(materialKey(name), metal);
  }
  return [...metals.values()].filter(({ byWeight }) => byWeight.length > 0);
}

/** The rate with the fewest decimals that gives this total, or else the nearest. */
function rateGiving(total: string, weight: string): string {
  const exact = new Big(total).div(weight);
  const rates = [0, 1, 2, 3].map((decimals) => exact.round(decimals));
  return (rates.find((rate) => rate.times(weight).round(2).eq(total)) ?? exact.round(4)).toFixed();
}

interface Surroundings {
  /** The line as it is priced now, if it can be. */
  priced: PricedLine | undefined;
  /** The keys of the lines above it in the form. */
  above: readonly string[];
  /** The stored revision that the form began from, if any. */
  stored: readonly KeyedLine[];
}

/** Changes how a line is priced, and fills in the figures that keep its total where it is. */
export function withBasis(
  line: FormLine,
  basis: BasisKind | '',
  { priced, above, stored }: Surroundings,
): FormLine {
  if (basis === line.basis) return line;
  // A choice that was left unfinished gives no price, so the stored one stands in.
  const known = priced ?? stored.find(({ key }) => key === line.key);
  if (!basis) return { ...line, basis, unitPrice: known?.unitPrice ?? '' };
  const changed = { ...line, basis, unitPrice: '' };
  if (basis === 'percent') {
    const percent = line.percent || (namedPercentage(line.description) ?? '');
    const of = line.of.length > 0 ? line.of : (matchedLines(line.key, stored) ?? [...above]);
    return { ...changed, percent, of };
  }
  // With several pieces, a weight in the description may be that of one.
  const grams = line.grams || (known?.quantity === 1 && namedGrams(line.description)) || '';
  const weight = basis === 'weight' ? readGrams(grams) : readCaratWeight(line.caratWeight);
  const rate = known && weight.ok ? rateGiving(known.lineTotal, weight.value) : '';
  return basis === 'weight' ? { ...changed, grams, rate } : { ...changed, rate };
}

/** Sets a line's percentage. "Making 12%" becomes "Making 11%" with it, unless the description was rewritten. */
export function withPercentage(line: FormLine, percent: string, stored: KeyedLine | undefined): FormLine {
  const reading = readPercentage(percent);
  const named = stored && namedPercentage(stored.description);
  const follows =
    named &&
    named === (percentageOf(stored) ?? named) &&
    withNamedPercentage(line.description, '') === withNamedPercentage(stored.description, '');
  if (!reading.ok || !follows) return { ...line, percent };
  const description =
    reading.value === named ? stored.description : withNamedPercentage(line.description, reading.value);
  return { ...line, percent, description };
}

/** Moves one line to stand just above another. */
export function withLineAbove(lines: readonly FormLine[], key: string, otherKey: string): FormLine[] {
  if (key === otherKey) return [...lines];
  const moved = lines.filter((line) => line.key === key);
  return lines.flatMap((line) => (line.key === key ? [] : line.key === otherKey ? [...moved, line] : [line]));
}
