import { sql, type RawBuilder } from 'kysely';
import { allOf, isOneOf, type Condition } from '../db/expressions.ts';

/** How many records have one of these statuses, by the counts that triggers keep. */
export function keptCount(
  table: 'quotationCounts' | 'orderCounts',
  statuses: readonly string[],
  wanted: Condition,
): RawBuilder<number> {
  return sql`(select cast(coalesce(sum("count"), 0) as bigint) from ${sql.id(table)}
    where ${allOf(isOneOf('status', statuses), wanted)})`;
}
