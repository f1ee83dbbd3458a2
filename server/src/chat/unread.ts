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

function unreadMessagesIn(threadColumn: string, adminId: Bindable<string>): RawBuilder<unknown> {
  return sql`select "messages"."seq" from "messages"
    where "messages"."threadId" = ${sql.ref(threadColumn)} and "messages"."authorId" <> ${adminId}
      and "messages"."seq" > ${lastReadIn(threadColumn, adminId)}`;
}

/** How many of other people's messages lie past that mark, up to the count cap. With no admin it is 0. */
export function unreadCountIn(
  threadColumn: string,
  adminId: Bindable<string> | undefined,
): RawBuilder<number> {
  if (!adminId) return sql`0`;
  return sql`(select count(*) from (
    ${unreadMessagesIn(threadColumn, adminId)} limit ${sql.lit(LIMITS.countCap)}
  ) as "unread")`;
}

/** The number of the first of those messages, or null. */
export function firstUnreadIn(
  threadColumn: string,
  adminId: Bindable<string> | undefined,
): RawBuilder<number | null> {
  if (!adminId) return sql`null`;
  return sql`(${unreadMessagesIn(threadColumn, adminId)} order by "messages"."seq" limit 1)`;
}
