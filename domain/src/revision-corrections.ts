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
  const savedLines = new Map(valuesFor(saved).lines.map((line) => [line.key, line]));

  // In the form's order, since a percentage can only be of lines above it.
  const corrected = current.lines.map((line) => {
    const savedLine = savedLines.get(line.key);
    if (!savedLine) return line;
    const changed = Object.entries(line).filter(([name, value]) =>
      differs(value, sentLines.get(line.key)?.get(name)),
    );
    return { ...savedLine, ...Object.fromEntries(changed) };
  });
  const currentKeys = new Set(current.lines.map(({ key }) => key));
  const dropped = [...savedLines.values()].filter(({ key }) => !currentKeys.has(key));
  const values = {
    lines: [...corrected, ...dropped.map((line) => ({ ...line, removed: true }))],
    requestedDate: current.requestedDate,
    note: current.note === sent.note ? '' : current.note,
  };
  return editsIn(values, saved);
}
