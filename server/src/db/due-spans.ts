import { sql, type RawBuilder } from 'kysely';
import { createTable, type Unmigrated } from './columns.ts';
import { allOf } from './expressions.ts';
import { createTrigger } from './triggers.ts';

// Old records are due first, so a walk by due date would pass all of history before it reached a recent date range.
// Triggers therefore note, for each week of creation, the earliest and latest date that its records were ever due.

/** Stored data relies on it. */
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const spansOf = (table: string): string => `${table}DueSpans`;
const endOfWeek = (time: string): string => `${time} - ${time} % ${WEEK_MS} + ${WEEK_MS}`;

export async function keepDueSpans(db: Unmigrated, table: string, dueColumn: string): Promise<void> {
  const spans = spansOf(table);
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

/** Selects one row, `earliest` and `latest`, between which every record created in this time is due. */
export function selectDueSpan(
  table: string,
  { createdFrom, createdBefore }: Record<'createdFrom' | 'createdBefore', number | undefined>,
): RawBuilder<unknown> {
  const overlaps = allOf(
    createdFrom !== undefined && sql`"weekEnd" > ${createdFrom}`,
    createdBefore !== undefined && sql`"weekEnd" - ${sql.lit(WEEK_MS)} < ${createdBefore}`,
  );
  return sql`select min("earliest") as "earliest", max("latest") as "latest"
    from ${sql.id(spansOf(table))} where ${overlaps}`;
}
