import { LIMITS } from '@rqa/domain/limits';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../core/caller.ts';

/**
 * How many of other people's messages the admin has not read in the thread that `threadColumn` (with its table,
 * such as `quotations.threadId`) names, up to the count cap. Partners have no read marks, and get 0.
 */
export function unreadCountIn(threadColumn: string, caller: Caller): RawBuilder<number> {
  if (caller.kind !== 'admin') return sql`0`;
  const threadId = sql.ref(threadColumn);
  return sql`(select count(*) from (
    select 1 from "messages"
    where "messages"."threadId" = ${threadId} and "messages"."authorId" <> ${caller.id}
      and "messages"."seq" > coalesce((
        select "readMarks"."seq" from "readMarks"
        where "readMarks"."threadId" = ${threadId} and "readMarks"."adminId" = ${caller.id}
      ), 0)
    limit ${sql.lit(LIMITS.countCap)}
  ) as "unread")`;
}
