import type { KeyedLine, RevisionContent } from './comparison.ts';
import { LINE_FIELDS, type LineField } from './line-fields.ts';
import { applyPercent } from './money.ts';
import { readPrice } from './typed-numbers.ts';

export type LineText = Record<LineField, string>;

/** A removed line stays in the form, so that it can be restored and no other line changes its number. */
export interface FormLine extends LineText {
  key: string;
  removed: boolean;
}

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
  added: FormLine[];
  requestedDate: string | null;
  note: string;
}

export function toFormLine(line: KeyedLine): FormLine {
  return {
    key: line.key,
    removed: false,
    description: line.description,
    quantity: String(line.quantity),
    unitPrice: line.unitPrice,
    metal: line.metal ?? '',
    stoneType: line.stoneType ?? '',
    caratWeight: line.caratWeight ?? '',
  };
}

export function blankLine(key: string): FormLine {
  const text = { description: '', quantity: '1', unitPrice: '', metal: '', stoneType: '', caratWeight: '' };
  return { key, removed: false, ...text };
}

export function editedFields(line: LineText, original: LineText): LineField[] {
  return LINE_FIELDS.filter((field) => line[field] !== original[field]);
}

/** Cached, since every key press compares the whole form with its base revision. */
const formLines = new WeakMap<BaseRevision, Map<string, FormLine>>();

function formLinesOf(base: BaseRevision): Map<string, FormLine> {
  const lines = formLines.get(base) ?? new Map(base.lines.map((line) => [line.key, toFormLine(line)]));
  formLines.set(base, lines);
  return lines;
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
  for (const line of values.lines) {
    const original = originals.get(line.key);
    if (!original) {
      if (!line.removed) edits.added.push({ ...line });
      continue;
    }
    if (line.removed) edits.removed.push(line.key);
    const text = editedFields(line, original).map((field) => [field, line[field]]);
    if (text.length > 0) edits.changed.push({ key: line.key, text: Object.fromEntries(text) });
  }
  const lineEdits = edits.changed.length + edits.removed.length + edits.added.length;
  return lineEdits > 0 || edits.requestedDate !== null || edits.note !== '' ? edits : null;
}

/** The form for this revision, with a draft's edits applied field by field. */
export function valuesFor(base: BaseRevision, edits?: RevisionEdits | null): RevisionValues {
  const edited = new Map(edits?.changed.map(({ key, text }) => [key, text]));
  const removed = new Set(edits?.removed);
  const keys = new Set(base.lines.map((line) => line.key));
  return {
    lines: [
      ...base.lines.map((line) => ({
        ...toFormLine(line),
        ...edited.get(line.key),
        removed: removed.has(line.key),
      })),
      ...(edits?.added ?? []).filter((line) => !keys.has(line.key)).map((line) => ({ ...line })),
    ],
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

/** A price that cannot be read is left as typed. */
export function withPercent(values: RevisionValues, percent: string, currency: string): RevisionValues {
  const lines = values.lines.map((line) => {
    const price = readPrice(line.unitPrice, currency);
    return price.ok && !line.removed ? { ...line, unitPrice: applyPercent(price.value, percent) } : line;
  });
  return { ...values, lines };
}
