import type { LineField } from '@rqa/domain/line-fields';
import type { PricedLine, QuoteTerms } from '@rqa/domain/lines';
import { pricePerCarat, showMoney } from '@rqa/domain/money';

/** "₹42,000.00/ct", or null for a line with no weight. */
export function perCaratText(line: PricedLine, currency: string): string | null {
  const price = pricePerCarat(line);
  return price && `${showMoney(price, currency)}/ct`;
}

/** "22K gold · Ruby · 2.5 ct", with the price per carat for raw stones. */
export function lineDetailText(line: PricedLine, { type, currency }: QuoteTerms): string {
  const weight = line.caratWeight && `${line.caratWeight} ct`;
  const perCarat = type === 'raw_stone' && perCaratText(line, currency);
  return [line.metal, line.stoneType, weight, perCarat].filter(Boolean).join(' · ');
}

/** "2 × ₹150.00". */
export function quantityTimesPrice(line: PricedLine, currency: string): string {
  return `${line.quantity} × ${showMoney(line.unitPrice, currency)}`;
}

export function lineFieldText(line: PricedLine, field: LineField, currency: string): string {
  if (field === 'unitPrice') return showMoney(line.unitPrice, currency);
  if (line[field] === null) return 'none';
  return field === 'caratWeight' ? `${line.caratWeight} ct` : String(line[field]);
}
