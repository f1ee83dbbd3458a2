let collator: Intl.Collator | undefined;

/** For names. One collator, since on a phone `localeCompare` builds a new one for each comparison. */
export function compareNames(a: string, b: string): number {
  // Made on first use, since it loads locale data that the first screen does not need.
  return (collator ??= new Intl.Collator()).compare(a, b);
}

/** For references, calendar dates and currency codes, which sort by their characters. */
export function compareCodes(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
