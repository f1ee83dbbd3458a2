import { LINE_FIELDS, type LineContent, type LineField } from './line-fields.ts';
import { foldText } from './text.ts';

type Matchable = Partial<LineContent> & { key?: string | undefined };

/** From the closest match to the loosest. A basis is left out, since a store's tool may not know of it. */
const MATCH_ON: readonly (readonly LineField[])[] = [
  LINE_FIELDS.filter((field) => field !== 'basis'),
  ['description', 'metal', 'stoneType', 'caratWeight', 'quantity'],
  ['description', 'metal', 'stoneType'],
  ['description'],
];

/**
 * A line sent without a key takes that of the earlier line most like it, so a store that never sends keys still
 * gets a line-by-line comparison. `earlier` lists the newest revision's lines first, and those win a tie.
 */
export function withKeys<Line extends Matchable>(
  lines: readonly Line[],
  earlier: readonly (Matchable & { key: string })[],
  newKey: () => string,
): (Line & { key: string })[] {
  const keys = lines.map((line) => line.key);
  const taken = new Set(keys);
  for (const fields of MATCH_ON) {
    if (!keys.includes(undefined)) break;
    const signature = (line: Matchable): string =>
      JSON.stringify(fields.map((field) => foldText(String(line[field] ?? ''))));
    const candidates = new Map<string, Set<string>>();
    for (const line of earlier) {
      const alike = signature(line);
      candidates.set(alike, (candidates.get(alike) ?? new Set<string>()).add(line.key));
    }
    lines.forEach((line, index) => {
      keys[index] ??= [...(candidates.get(signature(line)) ?? [])].find((key) => !taken.has(key));
      taken.add(keys[index]);
    });
  }
  return lines.map((line, index) => ({ ...line, key: keys[index] ?? newKey() }));
}
