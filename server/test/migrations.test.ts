import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { migrate } from '../src/db/migrate.ts';
import { databaseAt, onPostgres } from './support/database.ts';

const SQLITE_SCHEMA = sql`select "sql" as "definition" from sqlite_schema where "sql" is not null`;

const POSTGRES_SCHEMA = sql`
  select format('%s %s (%s)', relpersistence, relname, (
    select string_agg(concat_ws(' ', column_name, data_type, collation_name, column_default, identity_generation,
      case when is_nullable = 'NO' then 'not null' end), ', ' order by ordinal_position)
    from information_schema.columns where table_schema = 'public' and table_name = relname
  )) as "definition" from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select conname || ' ' || pg_get_constraintdef(oid) from pg_constraint where contype in ('c', 'f')
    and connamespace = 'public'::regnamespace
  union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
  union all select proname || ' ' || prosrc from pg_proc where prorettype = 'trigger'::regtype
    and pronamespace = 'public'::regnamespace`;

async function schemaOf(db): Promise<string> {
  const { rows } = await (onPostgres ? POSTGRES_SCHEMA : SQLITE_SCHEMA).execute(db);
  const lines = rows.map(({ definition }) => `${definition.replace(/\s+/g, ' ')}\n`);
  return lines.sort().join('');
}

test('migrations 001 to 007 give the schema that they were released with', async () => {
  const released = new URL(`schemas/007.${onPostgres ? 'postgres' : 'sqlite'}.txt`, import.meta.url);
  await expect(await schemaOf(await databaseAt('007-quick-reads'))).toMatchFileSnapshot(released.pathname);
});

test('an upgrade leaves no table, trigger or function of the due-date spans', async () => {
  const db = await databaseAt('007-quick-reads');
  expect(await schemaOf(db)).toContain('DueSpans');
  await migrate(db);
  expect(await schemaOf(db)).not.toContain('DueSpans');
});
