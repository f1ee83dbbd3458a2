// Reads a page of quotations or orders. README.md has an overview and a sample query.
import type { Page } from '@rqa/domain/schemas/common';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { readerOf } from '../chat/unread.ts';
import type { Call } from '../core/context.ts';
import { RawJson } from '../core/raw-json.ts';
import type { Db } from '../db/connection.ts';
import { keysIfFew, mergeInOrder } from '../db/index-scans.ts';
import { jsonToSend } from '../db/json.ts';
import { perShape, prepared, type Bindable, type Placeholders } from '../db/prepared.ts';
import type { Filters } from './filters.ts';
import {
  cursorAfter,
  pastPosition,
  readCursor,
  type Ordering,
  type PageRequest,
  type Position,
} from './paging.ts';
import { partitionsOf, scanCandidates, scanSortIndex } from './scans.ts';
import { selectionOf, type ListedTable, type Selection, type SelectionRequest } from './selection.ts';

/** Sorting this many rows costs about as much as scanning for something that is slightly more common. */
export const MAX_CANDIDATES = 1000;

/** The table needs a sort index on these columns. Ties go by serial. */
export function sortedBy(columns: Ordering['keys'], direction: Ordering['direction']): Ordering {
  return { keys: { ...columns, serial: 'integer' }, direction };
}

interface PageQuery {
  selection: Selection;
  ordering: Ordering;
  limit: number;
  position: Position<Bindable<string | number>>;
  readerId: Bindable<string> | undefined;
  candidates?: number[] | null;
}

type PageShape = Pick<PageQuery, 'ordering' | 'limit'> & Pick<Selection, 'statuses' | 'types'>;

interface PageRow {
  items: string | Buffer;
  found: number;
  /** The sort keys of the page's last row, joined as in a cursor. */
  lastKeys: string;
}

/** The serials of the few rows that the search or the date range allows, or null if neither narrows it enough. */
async function findCandidates(db: Db, selection: Selection, ordering: Ordering): Promise<number[] | null> {
  const matches =
    selection.search?.candidates && (await keysIfFew(db, selection.search.candidates, MAX_CANDIDATES));
  const { storeId, unitId, createdFrom, createdBefore } = selection.filters;
  if (matches || 'createdAt' in ordering.keys || (createdFrom ?? createdBefore) === undefined)
    return matches ?? null;
  const range = { ...selection, filters: { storeId, unitId, createdFrom, createdBefore }, search: undefined };
  return keysIfFew(
    db,
    sql`select "serial" as "key" ${scanSortIndex(db, range, ['createdAt'])}`,
    MAX_CANDIDATES,
  );
}

const orderOf = ({ keys, direction }: Ordering): RawBuilder<unknown> =>
  sql.join(Object.keys(keys).map((key) => sql`${sql.ref(key)} ${sql.raw(direction)}`));

/** Selects the sort keys of the page's rows, and of one more row, which shows that another page follows. */
function selectKeys(
  db: Db,
  { selection, ordering, limit, position, candidates }: PageQuery,
): RawBuilder<unknown> {
  const keys = Object.keys(ordering.keys);
  const start = pastPosition(position, ordering);
  const scans = candidates
    ? [sql`${scanCandidates(db, selection, candidates)} and ${start}`]
    : partitionsOf(selection).map((partition) => scanSortIndex(db, partition, keys, start));
  const selects = scans.map((scan) => sql`select ${sql.join(keys.map((key) => sql.ref(key)))} ${scan}`);
  return mergeInOrder(db, selects, orderOf(ordering), limit + 1);
}

function rawPage<Row>(items: string | Buffer, nextCursor: string | null): RawJson<Page<Row>> {
  const [head, tail] = ['{"items":', `,"nextCursor":${JSON.stringify(nextCursor)}}`];
  if (typeof items === 'string') return new RawJson(Buffer.from(head + items + tail));
  return new RawJson(Buffer.concat([Buffer.from(head), items, Buffer.from(tail)]));
}

/** Makes the function that reads a table's pages. `selectRows` selects exactly a list row's fields, with no `where`. */
export function recordList<Schema, Table extends keyof Schema, Row extends object>(
  table: ListedTable,
  selectRows: (db: Db, readerId: Bindable<string> | undefined) => SelectQueryBuilder<Schema, Table, Row>,
): (
  call: Call,
  request: SelectionRequest,
  ordering: Ordering,
  page: PageRequest,
) => Promise<RawJson<Page<Row>>> {
  function selectPage(db: Db, query: PageQuery): RawBuilder<PageRow> {
    const { ordering, limit, readerId } = query;
    const keys = Object.keys(ordering.keys);
    const inOrder = sql`from "page" order by ${orderOf(ordering)}`;
    const rows = keys
      .reduce(
        (sorted, key) => sorted.orderBy(sql.ref(`${table}.${key}`), ordering.direction),
        selectRows(db, readerId),
      )
      .where(
        sql<boolean>`${sql.ref(`${table}.serial`)} in (select "serial" ${inOrder} limit ${sql.lit(limit)})`,
      );
    const lastKeys = sql`concat_ws('|', ${sql.join(keys.map((key) => sql.ref(key)))})`;
    return sql`with "page" as materialized (${selectKeys(db, query)})
      select ${jsonToSend(db, rows)} as "items", (select count(*) from "page") as "found",
        (select ${lastKeys} ${inOrder} limit 1 offset ${sql.lit(limit - 1)}) as "lastKeys"`;
  }

  const preparedPage = perShape(({ statuses, types, ordering, limit }: PageShape) =>
    prepared((db, args: Placeholders<Filters & Position & { readerId: string | undefined }>) => {
      const selection = { table, statuses, types, filters: args };
      return selectPage(db, { selection, ordering, limit, position: args, readerId: args.readerId });
    }),
  );

  return async (call, request, ordering, { cursor, limit }) => {
    const { db } = call;
    const position = readCursor(cursor, ordering);
    const selection = await selectionOf(call, table, request);
    const { statuses, types, filters, search } = selection;
    const candidates = statuses.length === 0 ? [] : await findCandidates(db, selection, ordering);
    if (candidates?.length === 0) return rawPage('[]', null);

    const readerId = readerOf(call.caller);
    const { rows } =
      search || candidates
        ? await selectPage(db, { selection, ordering, limit, position, readerId, candidates }).execute(db)
        : await preparedPage({ statuses, types, ordering, limit })(db, { ...filters, ...position, readerId });
    const { items, found, lastKeys } = rows[0] as PageRow;
    return rawPage(items, found > limit ? cursorAfter([lastKeys], ordering) : null);
  };
}
