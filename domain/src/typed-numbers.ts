import Big from 'big.js';

import { LIMITS } from './limits.ts';
import { toAsciiDigits, withoutInvisibles } from './text.ts';

export type Reading<T> = { ok: true; value: T } | { ok: false; message: string };

const LONGEST_NUMBER = 64;
const CURRENCY_SIGNS: Record<string, string> = {
  INR: '₹|₨|rs\\.?|रु\\.?|રૂ\\.?',
  USD: 'us\\$|\\$',
  EUR: '€',
  GBP: '£',
};
// Thousands groups, or lakh groups ending in a thousand; "_" stands for the separator.
const GROUPED = /^(?:[1-9]\d{0,2}(?:_\d{3})+|[1-9]\d?(?:_\d{2})+_\d{3})$/;

// Not toLocaleString, whose first call loads locale data and would delay the app's start.
export const AMOUNT_LIMIT_MESSAGE = `must be below ${LIMITS.amount.replace(/\B(?=(\d{3})+$)/g, ',')}`;

function refuse(message: string): Reading<never> {
  return { ok: false, message };
}

function tidy(typed: string): string {
  return toAsciiDigits(withoutInvisibles(typed))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
    .trim();
}

function ungroup(whole: string): string | null {
  if (/^\d*$/.test(whole)) return whole;
  const separators = new Set(whole.replace(/\s/g, ' ').match(/\D/g));
  return separators.size === 1 && GROUPED.test(whole.replace(/\D/g, '_')) ? whole.replace(/\D/g, '') : null;
}

/** Finds which mark is the decimal one, and returns plain digits with a point. */
function toPlainDecimal(text: string): string | null {
  const [, whole = '', mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const lastMarkIsDecimal =
    mark !== undefined &&
    !whole.includes(mark) &&
    (mark === '.' || fraction.length <= 2 || /^0?$|\D/.test(whole));
  const digits = ungroup(lastMarkIsDecimal ? whole : text);
  if (digits === null) return null;
  return `${digits || '0'}.${(lastMarkIsDecimal && fraction) || '0'}`;
}

function readDecimal(text: string, noun: string, decimals: number): Reading<Big> {
  if (text === '') return refuse(`Enter the ${noun}`);
  if (text.length > LONGEST_NUMBER) return refuse(`The ${noun} has too many digits`);
  if (/^[-−–]/.test(text)) return refuse(`The ${noun} cannot be negative`);
  if (!/^[\d.,'\s]+$/.test(text) || !/\d/.test(text)) return refuse(`Write the ${noun} in digits only`);
  const plain = toPlainDecimal(text);
  if (plain === null) return refuse(`The commas, points or spaces in this ${noun} are unclear`);
  const value = new Big(plain);
  if (!value.round(decimals).eq(value)) {
    return refuse(decimals ? `Use at most ${decimals} decimals` : `The ${noun} must be a whole number`);
  }
  return value.lt(LIMITS.amount) ? { ok: true, value } : refuse(`The ${noun} ${AMOUNT_LIMIT_MESSAGE}`);
}

/** Reads a price as typed or pasted. Only the quotation's own currency may be named beside it. */
export function readPrice(typed: string, currency: string, noun = 'price'): Reading<string> {
  const signs = CURRENCY_SIGNS[currency];
  const marks = signs ? `${currency}|${signs}` : currency;
  const text = tidy(typed)
    .replace(/\/-$/, '')
    .trim()
    .replace(new RegExp(`^(?:${marks})|(?:${marks})$`, 'i'), '')
    .trim();
  if (/[₹$€£¥]|^[a-z]{3}\s*\d/i.test(text)) return refuse(`Write the ${noun} in ${currency}`);
  const reading = readDecimal(text, noun, 4);
  return reading.ok ? { ok: true, value: reading.value.toFixed() } : reading;
}

export function readQuantity(typed: string): Reading<number> {
  const text = tidy(typed);
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) return refuse('Write the quantity without a point');
  const reading = readDecimal(text, 'quantity', 0);
  if (!reading.ok) return reading;
  if (reading.value.lt(1)) return refuse('Quantity must be at least 1');
  if (reading.value.gt(LIMITS.quantity)) {
    return refuse(`Quantity can be at most ${LIMITS.quantity.toLocaleString('en-US')}`);
  }
  return { ok: true, value: reading.value.toNumber() };
}

function readWeight(typed: string, noun: string, unit: RegExp): Reading<string> {
  const text = tidy(typed).replace(unit, '').trim();
  // Weights have three decimals, so this comma could be either kind.
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) {
    return refuse(`Write ${text.replace(',', '.')} or ${text.replace(',', '')}`);
  }
  const reading = readDecimal(text, noun.toLowerCase(), 3);
  if (!reading.ok) return reading;
  return reading.value.gt(0)
    ? { ok: true, value: reading.value.toFixed() }
    : refuse(`${noun} must be greater than 0`);
}

export function readCaratWeight(typed: string): Reading<string> {
  return readWeight(typed, 'Carat weight', /(?:cts?|carats?)\.?$/i);
}

export function readGrams(typed: string): Reading<string> {
  return readWeight(typed, 'Weight', /(?:g|gms?|grams?)\.?$/i);
}

/** Reads the percentage of a charge, such as "12" or "0.125%". */
export function readPercentage(typed: string): Reading<string> {
  const text = tidy(typed).replace(/%$/, '').trim();
  // No charge runs to a thousand percent, so a comma is a decimal mark.
  const reading = readDecimal(text.replace(/^(\d*),(\d*)$/, '$1.$2'), 'percentage', 4);
  return reading.ok ? { ok: true, value: reading.value.toFixed() } : reading;
}

/** Reads a signed change such as "-5", "+2.5 %" or "10". */
export function readPercentChange(typed: string): Reading<string> {
  const text = tidy(typed).replace(/%$/, '');
  const reading = readDecimal(text.replace(/^[-−–+]/, '').trim(), 'percentage', 2);
  if (!reading.ok) return reading;
  const percent = /^[-−–]/.test(text) ? reading.value.neg() : reading.value;
  return percent.lt(-100)
    ? refuse('Prices cannot fall by more than 100%')
    : { ok: true, value: percent.toFixed() };
}
