import type { QuotationDetail, QuoteRevision } from './schemas/quotations.ts';

/** The value of the `Prefer` header that asks for a quotation's short form. */
export const SHORT_FORM = 'short-form';

/** A resubmission is shown against the revision before it. */
const REVISIONS_ALWAYS_WHOLE = 2;
/** Enough for the whole history of a usual quotation. */
const LINES_IN_SHORT_FORM = 100;

/** Lists every revision, but leaves out the lines and requirements of the older ones of a long history. */
export function toShortForm(quotation: QuotationDetail): QuotationDetail {
  let lineCount = 0;
  const newestFirst = [...quotation.revisions].reverse().map((revision, age) => {
    lineCount += revision.lines.length;
    const whole = age < REVISIONS_ALWAYS_WHOLE || lineCount <= LINES_IN_SHORT_FORM;
    return whole ? revision : { ...revision, lines: [], requirements: '' };
  });
  return { ...quotation, revisions: newestFirst.reverse() };
}

/** Every revision has a line, so one without lines has been shortened. */
export function isWhole(revision: QuoteRevision): boolean {
  return revision.lines.length > 0;
}
