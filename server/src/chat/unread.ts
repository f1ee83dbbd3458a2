import { LIMITS } from '@rqa/domain/limits';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../core/caller.ts';
import type { Bindable } from '../db/prepared.ts';

/** Partners have no read marks. */
export const readerOf = (caller: Caller): string | undefined =>
  caller.kind === 'admin' ? caller.id : undefined;

/** The admin's mark in the thread that `threadColumn` names, with its table, such as `quotations.threadId`. */
export function lastReadIn(threadColumn: string, adminId: Bindable<string> | undefined): RawBuilder<number> {
  if (!adminId) return sql`0`;
  return sql`coalesce((
    select "readMarks"."seq" from "readMarks"
    where "readMarks"."threadId" = ${sql.ref(threadColumn)} and "readMarks"."adminId" = ${adminId}
  ), 0)`;
}

/** How many of other people's messages lie past that mark, up to the count cap. With no admin it is 0. */
export function unreadCountIn(
  threadColumn: string,
  adminId: Bindable<string> | undefined,
): RawBuilder<number> {
  if (!adminId) return sql`0`;
  return sql`(select count(*) from (
    select 1 from "messages"
    where "messages"."threadId" = ${sql.ref(threadColumn)} and "messages"."authorId" <> ${adminId}
      and "messages"."seq" > ${lastReadIn(threadColumn, adminId)}
    limit ${sql.lit(LIMITS.countCap)}
  ) as "unread")`;
}
