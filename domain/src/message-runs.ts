/** Part of a thread, in order of `seq`. Since a thread's numbers have no gaps, a gap is a missed message. */
type Run<Item> = readonly Item[];

interface Numbered {
  seq: number;
}

/** Messages never change, so duplicates are ignored. With nothing new it returns the same array. */
export function mergeRuns<Item extends Numbered>(known: Run<Item>, arrived: readonly Item[]): Run<Item> {
  const seen = new Set(known.map(({ seq }) => seq));
  const fresh = arrived.filter(({ seq }) => !seen.has(seq) && seen.add(seq));
  return fresh.length === 0 ? known : [...known, ...fresh].sort((a, b) => a.seq - b.seq);
}

/** The last number before the first gap, from which to catch up; 0 for an empty run. */
export function unbrokenUpTo(run: Run<Numbered>): number {
  return run.find(({ seq }, index) => run[index + 1]?.seq !== seq + 1)?.seq ?? 0;
}

/** Whether an earlier run reaches a later one, so that the two can be shown as one. */
export function runsMeet(earlier: Run<Numbered>, later: Run<Numbered>): boolean {
  return later[0] !== undefined && unbrokenUpTo(earlier) + 1 >= later[0].seq;
}
