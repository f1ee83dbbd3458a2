import Big from 'big.js';

import type { KeyedLine } from './comparison.ts';
import { toHundredths } from './money.ts';
import { toAsciiDigits } from './text.ts';
import { readGrams, readPercentage, type Reading } from './typed-numbers.ts';

// A plain line often tells in its description how it was priced: "GST 3%", "Gold, 19.37 g".

const PERCENTAGE = /(?<![\d.,])\d+(?:[.,]\d+)?(?= ?%)/g;
const GRAMS = /(?<![\d.,])\d+(?:[.,]\d+)?(?= ?(?:g|gms?|grams?)\b)/gi;
const MOST_LINES_FOR_ANY_CHOICE = 8;

function onlyFigure(
  description: string,
  pattern: RegExp,
  read: (text: string) => Reading<string>,
): string | null {
  const [figure, another] = toAsciiDigits(description).match(pattern) ?? [];
  const reading = figure && !another ? read(figure) : null;
  return reading?.ok ? reading.value : null;
}

export const namedPercentage = (description: string): string | null =>
  onlyFigure(description, PERCENTAGE, readPercentage);

export const namedGrams = (description: string): string | null => onlyFigure(description, GRAMS, readGrams);

export function withNamedPercentage(description: string, percent: string): string {
  return toAsciiDigits(description).replace(PERCENTAGE, percent);
}

/** The indexes of the amounts that add up to within the range: neighbours first, and of those the nearest. */
function choiceAddingUp(amounts: readonly number[], least: number, below: number): number[] | null {
  for (let last = amounts.length - 1; last >= 0; last--) {
    let [sum, found] = [0, -1];
    for (let first = last; first >= 0 && sum < below; first--) {
      sum += amounts[first] ?? 0;
      if (sum >= least && sum < below) found = first;
    }
    if (found >= 0) return Array.from({ length: last - found + 1 }, (_, step) => found + step);
  }
  // Among more lines, some choice would match by chance.
  if (amounts.length > MOST_LINES_FOR_ANY_CHOICE) return null;
  for (let bits = 2 ** amounts.length - 1; bits > 0; bits--) {
    const chosen = [...amounts.keys()].filter((index) => bits & (1 << index));
    const sum = chosen.reduce((total, index) => total + (amounts[index] ?? 0), 0);
    if (sum >= least && sum < below) return chosen;
  }
  return null;
}

/** Cached, since every line of a revision may ask for those above it. */
const hundredths = new WeakMap<readonly KeyedLine[], number[]>();

/** The keys of the lines above of which a plain line is, to the paisa, the percentage that it names. */
export function matchedLines(key: string, lines: readonly KeyedLine[]): string[] | null {
  const index = lines.findIndex((line) => line.key === key);
  const line = lines[index];
  const percent = line && !line.basis && namedPercentage(line.description);
  if (!percent || Number(percent) === 0 || Number(line.lineTotal) === 0) return null;

  // The sums, in hundredths, whose percentage rounds to this line's total.
  const bound = (half: string): number =>
    new Big(line.lineTotal).plus(half).times(10_000).div(percent).round(0, Big.roundUp).toNumber();
  const above = lines.slice(0, index);
  const totals = hundredths.get(lines) ?? lines.map(({ lineTotal }) => toHundredths(lineTotal));
  hundredths.set(lines, totals);
  const chosen = choiceAddingUp(totals.slice(0, index), bound('-0.005'), bound('0.005'));
  return chosen && above.flatMap((other, place) => (chosen.includes(place) ? [other.key] : []));
}
