import { TZDate } from '@date-fns/tz';
import { shiftDate } from '@rqa/domain/calendar';
import { GOODS_TYPES } from '@rqa/domain/quotation-flow';
import type { ListFilters } from '@rqa/domain/schemas/quotations';
import type { Call } from '../core/context.ts';
import type { Filters } from './filters.ts';
import { searchIn, type Search } from './search.ts';

export type ListedTable = 'quotations' | 'orders';

/** What a route asks for: the query string's filters, and any from filters.ts. */
export interface SelectionRequest extends ListFilters {
  statuses: readonly string[];
  filters?: Filters;
}

/** Which rows a list or a count covers. */
export interface Selection {
  table: ListedTable;
  statuses: readonly string[];
  types: readonly string[];
  filters: Filters;
  search?: Search | undefined;
}

export function startOfDay(date: string, timeZone: string): number {
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  return new TZDate(year, month - 1, day, timeZone).getTime();
}

function tighter(pick: typeof Math.max, ...bounds: unknown[]): number | undefined {
  const given = bounds.filter((bound) => typeof bound === 'number');
  return given.length > 0 ? pick(...given) : undefined;
}

export async function selectionOf(
  call: Call,
  table: ListedTable,
  { statuses, type, storeId, from, to, q, filters }: SelectionRequest,
): Promise<Selection> {
  const { timeZone } = call;
  return {
    table,
    statuses: [...statuses].sort(),
    types: type ? [type] : GOODS_TYPES,
    filters: {
      storeId,
      ...filters,
      createdFrom: tighter(Math.max, from && startOfDay(from, timeZone), filters?.createdFrom),
      createdBefore: tighter(Math.min, to && startOfDay(shiftDate(to, 1), timeZone), filters?.createdBefore),
    },
    search: await searchIn(call, table, q),
  };
}
