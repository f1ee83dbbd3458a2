import {
  editsIn,
  valuesFor,
  type BaseRevision,
  type RevisionEdits,
  type RevisionValues,
} from './revision-edits.ts';

const differs = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

/**
 * What was edited after a revision was sent, as a draft over that revision. `sent` and `current` are the form then
 * and now, and `saved` is the revision that `sent` makes. Null when the form is still as it was sent.
 */
export function correctionsTo(
  saved: BaseRevision,
  sent: RevisionValues,
  current: RevisionValues,
): RevisionEdits | null {
  const sentLines = new Map(sent.lines.map((line) => [line.key, new Map(Object.entries(line))]));
  const currentLines = new Map(current.lines.map((line) => [line.key, line]));
  const savedKeys = new Set(saved.lines.map(({ key }) => key));

  const corrected = valuesFor(saved).lines.map((line) => {
    const fields = Object.entries(currentLines.get(line.key) ?? { removed: true });
    const changed = fields.filter(([name, value]) => differs(value, sentLines.get(line.key)?.get(name)));
    return { ...line, ...Object.fromEntries(changed) };
  });
  const values = {
    lines: [...corrected, ...current.lines.filter(({ key }) => !savedKeys.has(key))],
    requestedDate: current.requestedDate,
    note: current.note === sent.note ? '' : current.note,
  };
  return editsIn(values, saved);
}
