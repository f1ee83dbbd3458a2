// What a unit reads of an order. The server answers with it, and the app shows it before a unit is assigned.
import { gramsOf } from './basis.ts';
import { matchedLines } from './named-figures.ts';
import type { QuoteDocument } from './schemas/files.ts';
import type { QuoteLine } from './schemas/quotations.ts';

export type UnitLine = Omit<QuoteLine, 'unitPrice' | 'lineTotal' | 'basis'> & { grams: string | null };

/**
 * A percentage line is a charge and nothing to make, and so is a plain "GST 3%" that is exactly that much of lines
 * above. A line with a metal, a stone or carats is goods, whatever it matches.
 */
function isCharge(
  { key, basis, metal, stoneType, caratWeight }: QuoteLine,
  lines: readonly QuoteLine[],
): boolean {
  if (basis) return basis.kind === 'percent';
  return !metal && !stoneType && !caratWeight && matchedLines(key, lines) !== null;
}

/** A unit gets the weights to work to, and never a price. */
export function linesForUnit(lines: readonly QuoteLine[]): UnitLine[] {
  const goods = lines.filter((line) => !isCharge(line, lines));
  return goods.map((line) => {
    const { key, description, quantity, metal, stoneType, caratWeight } = line;
    return { key, description, quantity, metal, stoneType, caratWeight, grams: gramsOf(line) };
  });
}

/** "22K gold · 19.37 g · Ruby · 2.5 ct". */
export function unitLineDetails({ metal, grams, stoneType, caratWeight }: UnitLine): string {
  return [metal, grams && `${grams} g`, stoneType, caratWeight && `${caratWeight} ct`]
    .filter(Boolean)
    .join(' · ');
}

/** The files that start ticked: design sheets, and other files that the present unit has. Never a receipt or an ID. */
export function suggestedDocumentIds(
  documents: readonly Pick<QuoteDocument, 'id' | 'kind' | 'state'>[],
  sharedIds: readonly string[],
): string[] {
  return documents
    .filter(({ id, kind }) => kind === 'design_sheet' || (kind === 'other' && sharedIds.includes(id)))
    .filter(({ state }) => state !== 'rejected')
    .map(({ id }) => id);
}
