import { LINE_FIELDS, type LineField } from './line-fields.ts';
import type { PricedLine } from './lines.ts';
import { type AmountChange, changeBetween } from './money.ts';

export type KeyedLine = PricedLine & { key: string };

export interface RevisionContent {
  lines: readonly KeyedLine[];
  requestedDate: string;
  requirements: string;
  total: string;
}

interface BeforeAndAfter<T> {
  before: T;
  after: T;
}

export interface RevisionDifference {
  added: KeyedLine[];
  removed: KeyedLine[];
  changed: (BeforeAndAfter<KeyedLine> & { fields: LineField[] })[];
  requestedDate: BeforeAndAfter<string> | null;
  requirements: BeforeAndAfter<string> | null;
  total: AmountChange;
}

function ifChanged(before: string, after: string): BeforeAndAfter<string> | null {
  return before === after ? null : { before, after };
}

/** Matches lines by key. Pricing normalises amounts, so they can be compared as strings. */
export function compareRevisions(earlier: RevisionContent, later: RevisionContent): RevisionDifference {
  const earlierLines = new Map(earlier.lines.map((line) => [line.key, line]));
  const laterKeys = new Set(later.lines.map((line) => line.key));
  return {
    added: later.lines.filter((line) => !earlierLines.has(line.key)),
    removed: earlier.lines.filter((line) => !laterKeys.has(line.key)),
    changed: later.lines.flatMap((after) => {
      const before = earlierLines.get(after.key);
      if (!before) return [];
      const fields = LINE_FIELDS.filter((field) => before[field] !== after[field]);
      return fields.length > 0 ? [{ before, after, fields }] : [];
    }),
    requestedDate: ifChanged(earlier.requestedDate, later.requestedDate),
    requirements: ifChanged(earlier.requirements, later.requirements),
    total: changeBetween(earlier.total, later.total),
  };
}

export function isUnchanged(difference: RevisionDifference): boolean {
  const { added, removed, changed, requestedDate, requirements } = difference;
  return added.length + removed.length + changed.length === 0 && !requestedDate && !requirements;
}

/** A revision needs a change or a note. */
export function emptyRevisionProblem(difference: RevisionDifference, note: string): string | null {
  return isUnchanged(difference) && note.trim() === '' ? 'Change something or write a note' : null;
}

/** Whether the store's revision has the same quantities, prices and weights as the admin's. */
export function tookTheNumbers({ added, removed, changed }: RevisionDifference): boolean {
  const numbers: readonly LineField[] = ['quantity', 'unitPrice', 'caratWeight'];
  return (
    added.length + removed.length === 0 &&
    changed.every(({ fields }) => !fields.some((field) => numbers.includes(field)))
  );
}
