import {
  compareRevisions,
  isUnchanged,
  type RevisionContent,
  type RevisionDifference,
} from './comparison.ts';
import { pricerFor, type PricedForm } from './form-lines.ts';
import type { Checked, QuoteTerms } from './lines.ts';
import { type BaseRevision, type RevisionEdits, type RevisionValues, valuesFor } from './revision-edits.ts';
import { counted } from './text.ts';

export type PreviewedRevision = RevisionContent & { difference: RevisionDifference };
export type Preview = Checked<PreviewedRevision> & Pick<PricedForm, 'byKey'>;

/** Makes the function that prices a revision form and compares it with the revision it began from. */
export function previewerFor(base: RevisionContent, terms: QuoteTerms): (values: RevisionValues) => Preview {
  const price = pricerFor(terms);
  return ({ lines, requestedDate }) => {
    const { result, byKey } = price(lines);
    if (!result.ok) return { ...result, byKey };
    const content = { ...result.value, requestedDate, requirements: base.requirements };
    return { ok: true, value: { ...content, difference: compareRevisions(base, content) }, byKey };
  };
}

/** True when these edits are already the next revision, as after a reply that never arrived. */
export function alreadySent(
  edits: RevisionEdits,
  quotation: QuoteTerms & { revisions: readonly (BaseRevision & { authorId: string; note: string })[] },
  adminId: string,
): boolean {
  const [base, next] = quotation.revisions.slice(edits.base - 1);
  if (!base || next?.authorId !== adminId || next.note !== edits.note) return false;
  const preview = previewerFor(next, quotation)(valuesFor(base, edits));
  return preview.ok && isUnchanged(preview.value.difference);
}

/** "2 lines changed, 1 line added, date changed". */
export function sumUp({ added, removed, changed, requestedDate, requirements }: RevisionDifference): string {
  const parts = [
    changed.length > 0 && `${counted(changed.length, 'line')} changed`,
    added.length > 0 && `${counted(added.length, 'line')} added`,
    removed.length > 0 && `${counted(removed.length, 'line')} removed`,
    requestedDate && 'date changed',
    requirements && 'requirements changed',
  ];
  return parts.filter(Boolean).join(', ') || 'nothing changed';
}
