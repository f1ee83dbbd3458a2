import Big from 'big.js';

import { readPrice, type Reading } from './typed-numbers.ts';

/** The signs that a form offers as keys, since a phone's number pad has none. */
export const OPERATORS = ['+', '−', '×', '÷', '%'] as const;

const LONGEST_SUM = 500;
// An x inside a word belongs to a currency code such as MXN.
const TIMES = /[*×✕]|(?<![a-z])x(?![a-z])/gi;
// The "/-" that closes a rupee amount is no division.
const CLOSING_MARK = /\/-(?!\s*[\d.])/g;

interface Value {
  amount: Big;
  /** Still a bare percentage, which needs something to be a percentage of. */
  isPercent: boolean;
}

class Unreadable extends Error {}

/** Reads "a * b / c". */
function product(text: string, readOperand: (text: string) => Big): Value {
  let result: Value = { amount: new Big(1), isPercent: true };
  for (const [, sign, typed = ''] of `*${text}`.matchAll(/([*/])([^*/]*)/g)) {
    const isPercent = typed.trim().endsWith('%');
    const operand = readOperand(typed.trim().replace(/%$/, '')).times(isPercent ? '0.01' : 1);
    if (sign === '/' && operand.eq(0)) throw new Unreadable('Cannot divide by zero');
    result = {
      amount: sign === '/' ? result.amount.div(operand) : result.amount.times(operand),
      isPercent: result.isPercent && isPercent,
    };
  }
  return result;
}

/** Reads "a + b - c". As on a calculator, "+ 3%" adds 3% of all that stands before it. */
function sum(text: string, readOperand: (text: string) => Big): Big {
  let total: Big | null = null;
  for (const [, sign, typed = ''] of `+${text}`.matchAll(/([+-])([^+-]*)/g)) {
    const { amount, isPercent } = product(typed, readOperand);
    if (isPercent && !total) throw new Unreadable('Say what this is a percentage of, as in 2000 × 11%');
    const before: Big = total ?? new Big(0);
    const term = isPercent ? before.times(amount) : amount;
    total = sign === '-' ? before.minus(term) : before.plus(term);
  }
  return total ?? new Big(0);
}

/** Reads a price or a calculation, such as "19.37 × ₹12,800 + 45", whose result is rounded to two decimals. */
export function calculatePrice(typed: string, currency: string, noun = 'price'): Reading<string> {
  const plain = readPrice(typed, currency, noun);
  if (plain.ok) return plain;
  if (typed.length > LONGEST_SUM) return { ok: false, message: `Use at most ${LONGEST_SUM} characters` };
  const text = typed.replace(CLOSING_MARK, '').replace(TIMES, '*').replace(/÷/g, '/').replace(/[−–]/g, '-');
  if (!/^\s*[^\s+*/-].*[+*/%-]/s.test(text)) return plain;

  try {
    const result = sum(text, (operand) => {
      if (operand.trim() === '') throw new Unreadable('The calculation is unfinished');
      const reading = readPrice(operand, currency, noun);
      if (!reading.ok) throw new Unreadable(reading.message);
      return new Big(reading.value);
    });
    if (result.lt(0)) return { ok: false, message: 'The result is below zero' };
    return readPrice(result.toFixed(2, Big.roundHalfUp), currency, noun);
  } catch (error) {
    if (error instanceof Unreadable) return { ok: false, message: error.message };
    throw error;
  }
}
