import { sql } from 'kysely';
import { createTable, type Unmigrated } from './tables.ts';
import { createTrigger } from './triggers.ts';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const endOfWeek = (time: string): string => `${time} - ${time} % ${WEEK_MS} + ${WEEK_MS}`;

/** Keeps the earliest and latest due date of the records created in each week. Migration 008 removes them. */
export async function keepDueSpans(db: Unmigrated, table: string, dueColumn: string): Promise<void> {
  const spans = `${table}DueSpans`;
  await createTable(db, spans, { weekEnd: 'integer', earliest: 'text', latest: 'text' }, ['weekEnd']);
  await sql
    .raw(
      `insert into "${spans}" select ${endOfWeek('"createdAt"')}, min("${dueColumn}"), max("${dueColumn}")
       from "${table}" group by 1`,
    )
    .execute(db);

  const [week, due] = [endOfWeek('new."createdAt"'), `new."${dueColumn}"`];
  const widened = (end: string, beyond: '<' | '>'): string =>
    `"${end}" = case when ${due} ${beyond} "${spans}"."${end}" then ${due} else "${spans}"."${end}" end`;
  // Looking first spares most writers the lock on their week's row.
  const widen = `insert into "${spans}" select ${week}, ${due}, ${due}
    where not exists (select 1 from "${spans}" where "weekEnd" = ${week} and ${due} between "earliest" and "latest")
    on conflict ("weekEnd") do update set ${widened('earliest', '<')}, ${widened('latest', '>')}`;
  await createTrigger(db, { name: `${spans}_insert`, table, timing: 'after insert', statements: [widen] });
  await createTrigger(db, {
    name: `${spans}_update`,
    table,
    timing: `after update of "${dueColumn}"`,
    when: `old."${dueColumn}" <> ${due}`,
    statements: [widen],
  });
}
