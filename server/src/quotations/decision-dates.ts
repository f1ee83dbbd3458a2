import { shiftDate } from '@rqa/domain/calendar';
import type { QuotationFilters } from '@rqa/domain/schemas/quotations';
import type { Call } from '../core/context.ts';
import { matchesFilters, type Filters } from '../lists/filters.ts';
import { startOfDay } from '../lists/selection.ts';

/**
 * The filters for a range of decision dates. No sort index holds that date, but each holds the submission's, so
 * they also give the span in which those quotations were submitted. A scan then skips the rest of history.
 */
export async function decisionFilters(
  { db, timeZone }: Call,
  { decidedFrom, decidedTo }: QuotationFilters,
): Promise<Filters> {
  if (!decidedFrom && !decidedTo) return {};
  const decided = {
    decidedFrom: decidedFrom ? startOfDay(decidedFrom, timeZone) : 0,
    decidedBefore: decidedTo && startOfDay(shiftDate(decidedTo, 1), timeZone),
  };
  const { first, last } = await db
    .selectFrom('quotations')
    .select(({ fn }) => [
      fn.min<number | null>('createdAt').as('first'),
      fn.max<number | null>('createdAt').as('last'),
    ])
    .where(matchesFilters(decided))
    .executeTakeFirstOrThrow();
  return { ...decided, createdFrom: first ?? 0, createdBefore: last === null ? 0 : last + 1 };
}
