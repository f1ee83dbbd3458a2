import { sameBasis } from './basis.ts';
import { LINE_FIELDS, type LineField } from './line-fields.ts';
import { materialKey } from './likeness.ts';
import type { PricedLine } from './lines.ts';
import { type AmountChange, changeBetween } from './money.ts';
import { foldText } from './text.ts';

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

export interface LineChange extends BeforeAndAfter<KeyedLine> {
  fields: LineField[];
}

export interface RevisionDifference {
  added: KeyedLine[];
  removed: KeyedLine[];
  changed: LineChange[];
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
      const fields = LINE_FIELDS.filter((field) =>
        field === 'basis' ? !sameBasis(before.basis, after.basis) : before[field] !== after[field],
      );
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

/** What a store did with the admin's revision: took it, kept its figures for other goods, or changed figures. */
export type StoreAnswer = 'took' | 'other_goods' | 'other_numbers';

/** "Ring" may become "Gold ring", but no word may go and no figure may come: "22K ring" is not "14K ring". */
function describesTheSame(before: string, after: string): boolean {
  const [old, now] = [new Set(materialKey(before).split(' ')), materialKey(after).split(' ')];
  return (
    [...old].every((word) => now.includes(word)) && now.every((word) => old.has(word) || !/\d/.test(word))
  );
}

const ANSWER_BY_FIELD: Record<LineField, (before: KeyedLine, after: KeyedLine) => StoreAnswer> = {
  description: (before, after) =>
    describesTheSame(before.description, after.description) ? 'took' : 'other_goods',
  quantity: () => 'other_numbers',
  unitPrice: () => 'other_numbers',
  metal: (before, after) =>
    materialKey(before.metal ?? '') === materialKey(after.metal ?? '') ? 'took' : 'other_goods',
  stoneType: (before, after) =>
    foldText(before.stoneType ?? '') === foldText(after.stoneType ?? '') ? 'took' : 'other_goods',
  caratWeight: () => 'other_numbers',
  basis(before, after) {
    if (before.basis && after.basis) return 'other_numbers';
    // Grams go with their basis, which is dropped when fewer are sent at the same price. Any other leaves the figures.
    return before.basis?.kind === 'weight' ? 'other_goods' : 'took';
  },
};

/** Takes the difference from the admin's revision to the store's. */
export function storeAnswerIn({ added, removed, changed }: RevisionDifference): StoreAnswer {
  const answers = changed.flatMap(({ before, after, fields }) =>
    fields.map((field) => ANSWER_BY_FIELD[field](before, after)),
  );
  if (added.length + removed.length > 0 || answers.includes('other_numbers')) return 'other_numbers';
  return answers.includes('other_goods') ? 'other_goods' : 'took';
}

/** Whether the store's revision has the admin's quantities, prices, weights and rates, for the same goods. */
export function tookTheNumbers(difference: RevisionDifference): boolean {
  return storeAnswerIn(difference) === 'took';
}
