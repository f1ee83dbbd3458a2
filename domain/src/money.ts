import Big from 'big.js';

const SYMBOLS: Record<string, string> = { INR: '₹', USD: '$', EUR: '€', GBP: '£' };

export function lineTotalOf(quantity: number, unitPrice: string): string {
  const price = new Big(unitPrice);
  return (quantity === 1 ? price : price.times(quantity)).toFixed(2, Big.roundHalfUp);
}

/** Spreads a whole line's amount over its pieces: rounded to two decimals, then divided to four. */
export function unitPriceOf(amount: Big, quantity: number): string {
  if (quantity === 1) return amount.toFixed(2, Big.roundHalfUp);
  return padDecimals(amount.round(2, Big.roundHalfUp).div(quantity).toFixed(4, Big.roundHalfUp));
}

export function sumOf(amounts: readonly string[]): string {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed(2);
}

/** At least two decimals, and any further ones that are not zero. */
export function padDecimals(amount: string): string {
  const [whole, fraction = ''] = amount.split('.');
  return `${whole}.${fraction.replace(/0+$/, '').padEnd(2, '0')}`;
}

/** A total in hundredths, for sorting. The amount limit keeps it an exact integer. */
export function toHundredths(total: string): number {
  return new Big(total).times(100).toNumber();
}

export function pricePerCarat(line: { lineTotal: string; caratWeight: string | null }): string | null {
  return line.caratWeight === null
    ? null
    : new Big(line.lineTotal).div(line.caratWeight).toFixed(2, Big.roundHalfUp);
}

/** Rounds to two decimals, or to four when the price already had more than two. */
export function applyPercent(unitPrice: string, percent: string): string {
  const price = new Big(unitPrice);
  const decimals = price.round(2).eq(price) ? 2 : 4;
  return padDecimals(price.times(new Big(100).plus(percent)).div(100).toFixed(decimals, Big.roundHalfUp));
}

export interface AmountChange {
  /** Signed. */
  amount: string;
  /** Signed, one decimal; null when the earlier amount was zero. */
  percent: string | null;
  direction: 'up' | 'down' | 'same';
}

export function changeBetween(before: string, after: string): AmountChange {
  const difference = new Big(after).minus(before);
  return {
    amount: padDecimals(difference.toFixed()),
    percent: new Big(before).eq(0) ? null : difference.times(100).div(before).toFixed(1, Big.roundHalfUp),
    direction: difference.eq(0) ? 'same' : difference.gt(0) ? 'up' : 'down',
  };
}

/** Rupees group by lakhs, other currencies by thousands. Never rounds. */
export function showMoney(amount: string, currency: string): string {
  const [whole = '', fraction] = padDecimals(amount.replace('-', '')).split('.');
  const groups = currency === 'INR' ? /\B(?=(?:\d\d)*\d{3}$)/g : /\B(?=(?:\d{3})+$)/g;
  const symbol = SYMBOLS[currency] ?? `${currency}\u00a0`;
  return `${amount.startsWith('-') ? '−' : ''}${symbol}${whole.replace(groups, ',')}.${fraction}`;
}

/** Like `showMoney`, but a whole rate has no decimals: "₹5,250". */
export function showRate(rate: string, currency: string): string {
  return showMoney(rate, currency).replace(/\.00$/, '');
}

/** "+₹500.00 (+2.5%)". */
export function showChange({ amount, percent, direction }: AmountChange, currency: string): string {
  if (direction === 'same') return 'No change';
  const sign = direction === 'up' ? '+' : '−';
  const money = sign + showMoney(amount.replace('-', ''), currency);
  if (percent === null) return money;
  return `${money} (${Number(percent) === 0 ? '<0.1' : sign + percent.replace('-', '')}%)`;
}
