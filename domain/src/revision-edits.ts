import type { KeyedLine, RevisionContent } from './comparison.ts';
import { blankLine, editedFields, type FormLine, type LineText, toFormLine } from './form-lines.ts';

export interface RevisionValues {
  lines: FormLine[];
  requestedDate: string;
  note: string;
}

export type BaseRevision = RevisionContent & { number: number };

/** The draft that a device stores. It holds only what was changed, so it can be applied to a later revision too. */
export interface RevisionEdits {
  base: number;
  changed: { key: string; text: Partial<LineText> }[];
  removed: string[];
  /** `above` is the key of the stored line that follows it, if any. Release 0.1.0 saved no basis fields. */
  added: (Partial<FormLine> & { key: string; above?: string })[];
  requestedDate: string | null;
  note: string;
}

/** Cached, since every key press compares the whole form with its base revision. */
const formLines = new WeakMap<BaseRevision, Map<string, FormLine>>();

function formLinesOf(base: BaseRevision): Map<string, FormLine> {
  const lines = formLines.get(base) ?? new Map(base.lines.map((line) => [line.key, toFormLine(line)]));
  formLines.set(base, lines);
  return lines;
}

const BASIS_FIELDS: readonly string[] = ['grams', 'rate', 'percent', 'of'];

function editedText(line: FormLine, original: FormLine): Partial<LineText> | null {
  const fields = editedFields(line, original);
  if (fields.length === 0) return null;
  // A new rate must still count on a later revision that has dropped the basis.
  if (line.basis && fields.some((field) => BASIS_FIELDS.includes(field))) fields.push('basis');
  return Object.fromEntries(fields.map((field) => [field, field === 'of' ? [...line.of] : line[field]]));
}

/** Null when nothing was edited. */
export function editsIn(values: RevisionValues, base: BaseRevision): RevisionEdits | null {
  const originals = formLinesOf(base);
  const edits: RevisionEdits = {
    base: base.number,
    changed: [],
    removed: [],
    added: [],
    requestedDate: values.requestedDate === base.requestedDate ? null : values.requestedDate,
    note: values.note,
  };
  let unplaced: RevisionEdits['added'] = [];
  for (const line of values.lines) {
    const original = originals.get(line.key);
    if (!original) {
      if (!line.removed) unplaced.push({ ...line, of: [...line.of] });
      continue;
    }
    edits.added.push(...unplaced.map((added) => ({ ...added, above: line.key })));
    unplaced = [];
    if (line.removed) edits.removed.push(line.key);
    const text = editedText(line, original);
    if (text) edits.changed.push({ key: line.key, text });
  }
  edits.added.push(...unplaced);
  const lineEdits = edits.changed.length + edits.removed.length + edits.added.length;
  return lineEdits > 0 || edits.requestedDate !== null || edits.note !== '' ? edits : null;
}

/** The form for this revision, with a draft's edits applied field by field. */
export function valuesFor(base: BaseRevision, edits?: RevisionEdits | null): RevisionValues {
  const edited = new Map(edits?.changed.map(({ key, text }) => [key, text]));
  // An added line is in the revision already when the draft was sent, and then edited further.
  for (const { key, above, ...text } of edits?.added ?? []) edited.set(key, text);
  const removed = new Set(edits?.removed);
  const keys = new Set(base.lines.map((line) => line.key));
  const added = (edits?.added ?? []).filter((line) => !keys.has(line.key));
  const addedAbove = (key: string | undefined): FormLine[] =>
    added.flatMap(({ above = '', ...line }) =>
      (keys.has(above) ? above : undefined) === key ? [{ ...blankLine(line.key), ...line }] : [],
    );
  const stored = (line: KeyedLine): FormLine => {
    const text = edited.get(line.key);
    // A typed price stands, also where this revision has given the line a basis.
    const plain = text?.unitPrice ? { basis: '' as const } : null;
    return { ...toFormLine(line), ...plain, ...text, removed: removed.has(line.key) };
  };

  const lines = [
    ...base.lines.flatMap((line) => [...addedAbove(line.key), stored(line)]),
    ...addedAbove(undefined),
  ];
  const present = new Set(lines.map(({ key }) => key));
  return {
    lines: lines.map((line) => ({ ...line, of: line.of.filter((key) => present.has(key)) })),
    requestedDate: edits?.requestedDate ?? base.requestedDate,
    note: edits?.note ?? '',
  };
}

/** The edited lines of `earlier` that `later` no longer has. */
export function orphanedLines(edits: RevisionEdits, earlier: BaseRevision, later: BaseRevision): KeyedLine[] {
  const edited = new Set(edits.changed.map(({ key }) => key));
  const surviving = new Set(later.lines.map(({ key }) => key));
  return earlier.lines.filter(({ key }) => edited.has(key) && !surviving.has(key));
}
