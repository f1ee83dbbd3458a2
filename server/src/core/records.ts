import type { Kysely, Selectable, Updateable } from 'kysely';
import type { Db } from '../db/connection.ts';
import { lockRows } from '../db/expressions.ts';
import { prepared, type Placeholders } from '../db/prepared.ts';
import type { Tables } from '../db/tables/index.ts';
import type { Context } from './context.ts';
import { notFound, staleWrite } from './errors.ts';
import type { Writing } from './write.ts';

const NOUNS = {
  quotations: 'quotation',
  orders: 'order',
  documents: 'document',
  stores: 'store',
  units: 'unit',
  admins: 'admin',
} as const;

type Editable = keyof typeof NOUNS;
export type RowOf<Table extends Editable> = Selectable<Tables[Table]>;

interface Versioned {
  id: string;
  updatedAt: number;
}

function queriesOn(table: Editable) {
  // Kysely cannot type a query whose table is not known, so these use the columns that all share.
  const versioned = (db: Db) => db as unknown as Kysely<Record<Editable, Versioned>>;
  return {
    lock: prepared((db, { id }: Placeholders<{ id: string }>) =>
      versioned(db).selectFrom(table).selectAll().where('id', '=', id).$call(lockRows(db)),
    ),
    save: prepared((db, { id, ...changed }: Placeholders<Versioned>) =>
      versioned(db).updateTable(table).set(changed).where('id', '=', id),
    ),
  };
}

const QUERIES = Object.fromEntries(
  Object.keys(NOUNS).map((table) => [table, queriesOn(table as Editable)]),
) as Record<Editable, ReturnType<typeof queriesOn>>;

/**
 * Reads a record and locks it until the commit, so that checks made on it stay true.
 * Answers 404 if it is missing or not `visible`, then 409 if `updatedAt` is given and no longer the record's.
 */
export async function lockRecord<Table extends Editable>(
  tx: Writing<Context>,
  table: Table,
  id: string,
  expected: { updatedAt?: number; visible?: (row: RowOf<Table>) => boolean } = {},
): Promise<RowOf<Table>> {
  const [row] = (await QUERIES[table].lock(tx.db, { id })).rows as (RowOf<Table> & Versioned)[];
  if (!row || expected.visible?.(row) === false) throw notFound(NOUNS[table]);
  if (expected.updatedAt !== undefined && expected.updatedAt !== row.updatedAt) throw staleWrite();
  return row;
}

/** Changes a locked record and raises its `updatedAt`, even if the clock has not. Undefined values are skipped. */
export async function saveRecord<Table extends Editable>(
  tx: Writing<Context>,
  table: Table,
  locked: RowOf<Table> & Versioned,
  changes: Updateable<Tables[Table]>,
): Promise<RowOf<Table>> {
  const changed = {
    id: locked.id,
    updatedAt: Math.max(tx.now(), locked.updatedAt + 1),
    ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)),
  };
  await QUERIES[table].save(tx.db, changed);
  return { ...locked, ...changed };
}
