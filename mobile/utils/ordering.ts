/** For names. One collator, since on a phone `localeCompare` builds a new one for each comparison. */
export const compareNames: (a: string, b: string) => number = new Intl.Collator().compare;

/** For references, calendar dates and currency codes, which sort by their characters. */
export function compareCodes(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
