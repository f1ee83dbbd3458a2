import { LIMITS } from '@rqa/domain/limits';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../core/caller.ts';

/** Partners have no read marks. */
export const readerOf = (caller: Caller): string | undefined =>
  caller.kind === 'admin' ? caller.id : undefined;

/**
 * How many of other people's messages the admin has not read in the thread that `threadColumn` (with its table,
 * such as `quotations.threadId`) names, up to the count cap. With no admin it is 0.
 */
export function unreadCountIn(threadColumn: string, adminId: string | undefined): RawBuilder<number> {
  if (!adminId) return sql`0`;
  const threadId = sql.ref(threadColumn);
  return sql`(select count(*) from (
    select 1 from "messages"
    where "messages"."threadId" = ${threadId} and "messages"."authorId" <> ${adminId}
      and "messages"."seq" > coalesce((
        select "readMarks"."seq" from "readMarks"
        where "readMarks"."threadId" = ${threadId} and "readMarks"."adminId" = ${adminId}
      ), 0)
    limit ${sql.lit(LIMITS.countCap)}
  ) as "unread")`;
}
