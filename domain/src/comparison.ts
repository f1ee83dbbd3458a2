import type { PricedLine } from './lines.ts';
import { type AmountChange, changeBetween } from './money.ts';

export type KeyedLine = PricedLine & { key: string };

export const LINE_FIELDS = [
  'description',
  'quantity',
  'unitPrice',
  'metal',
  'stoneType',
  'caratWeight',
] as const;
export type LineField = (typeof LINE_FIELDS)[number];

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

/** Matches lines by key. Priced lines hold amounts in one spelling, so equal values are equal strings. */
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

/** Why a revision that says nothing new is refused, or null when it does say something. */
export function emptyRevisionProblem(difference: RevisionDifference, note: string): string | null {
  return isUnchanged(difference) && note.trim() === '' ? 'Change something or write a note' : null;
}

/** Given the step from the admin's revision to the store's: are all quantities, prices and weights kept? */
export function keptTheNumbers({ added, removed, changed }: RevisionDifference): boolean {
  const numbers: readonly LineField[] = ['quantity', 'unitPrice', 'caratWeight'];
  return (
    added.length + removed.length === 0 &&
    changed.every(({ fields }) => !fields.some((field) => numbers.includes(field)))
  );
}
