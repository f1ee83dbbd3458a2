import type { QuotationDetail, QuoteRevision } from './schemas/quotations.ts';

/** The value of the `Prefer` header that asks for a quotation's short form. */
export const SHORT_FORM = 'short-form';

/** Enough for a usual history. The revision before the current one is always whole: a resubmission is set against it. */
const LINES_IN_SHORT_FORM = 100;

/**
 * Lists every revision, but leaves out the current one's lines, which the quotation itself has, and the lines and
 * requirements of the older ones of a long history.
 */
export function toShortForm(quotation: QuotationDetail): QuotationDetail {
  let lineCount = 0;
  const newestFirst = [...quotation.revisions].reverse().map((revision, age) => {
    lineCount += revision.lines.length;
    if (age === 0) return { ...revision, lines: [] };
    if (age === 1 || lineCount <= LINES_IN_SHORT_FORM) return revision;
    // The timeline has the notes too, except the first, which says why a quotation was started again.
    return { ...revision, lines: [], requirements: '', note: revision.number === 1 ? revision.note : '' };
  });
  return { ...quotation, revisions: newestFirst.reverse() };
}

/** A revision with its lines, from either form, or undefined if the short form left it out. */
export function wholeRevision(quotation: QuotationDetail, number: number): QuoteRevision | undefined {
  const revision = quotation.revisions[number - 1];
  if (revision && number === quotation.currentRevision) return { ...revision, lines: quotation.lines };
  return revision?.lines.length ? revision : undefined;
}
