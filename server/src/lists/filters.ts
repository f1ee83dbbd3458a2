import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { allOf } from '../db/expressions.ts';

/** The SQL of each filter. `value` may be a prepared query's placeholder, so it is only ever bound. */
const CONDITIONS = {
  storeId: (value) => sql`"storeId" = ${value}`,
  unitId: (value) => sql`"unitId" = ${value}`,
  createdFrom: (value) => sql`"createdAt" >= ${value}`,
  createdBefore: (value) => sql`"createdAt" < ${value}`,
  decidedFrom: (value) => sql`"decidedAt" >= ${value}`,
  decidedBefore: (value) => sql`"decidedAt" < ${value}`,
  dueBefore: (value) => sql`"productionDue" < ${value}`,
  toCheck: () =>
    sql`exists (select 1 from "documents" where "quotationId" = "quotations"."id" and "state" = 'pending')`,
} satisfies Record<string, (value: unknown) => RawBuilder<unknown>>;

export type Filters = Partial<Record<keyof typeof CONDITIONS, unknown>>;

/** A filter that is undefined or false is off. Properties that name no filter are ignored. */
export function matchesFilters(filters: Filters): RawBuilder<SqlBool> {
  return allOf(
    ...Object.entries(CONDITIONS).map(([name, condition]) => {
      const value = filters[name as keyof Filters];
      return value !== undefined && value !== false && condition(value);
    }),
  );
}
