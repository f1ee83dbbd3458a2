// Reads a page of quotations or orders. README.md has an overview and a sample query.
import type { Page } from '@rqa/domain/schemas/common';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { readerOf } from '../chat/unread.ts';
import type { Call } from '../core/context.ts';
import { RawJson } from '../core/raw-json.ts';
import type { Db } from '../db/connection.ts';
import { jsonToSend } from '../db/json.ts';
import { perShape, prepared, type Bindable, type Placeholders } from '../db/prepared.ts';
import type { Filters } from './filters.ts';
import { narrow, orderOf, selectKeys, type KeysQuery, type Narrowing } from './page-keys.ts';
import { cursorAfter, readCursor, type Ordering, type PageRequest, type Position } from './paging.ts';
import { selectionOf, type ListedTable, type Selection, type SelectionRequest } from './selection.ts';

/** The table needs a sort index on these columns. Ties go by serial. */
export function sortedBy(columns: Ordering['keys'], direction: Ordering['direction']): Ordering {
  return { keys: { ...columns, serial: 'integer' }, direction };
}

interface PageQuery extends KeysQuery {
  readerId: Bindable<string> | undefined;
}

type PageShape = Pick<PageQuery, 'ordering' | 'limit'> & Pick<Selection, 'statuses' | 'types'>;

interface PageRow {
  items: string | Buffer;
  found: number;
  /** The sort keys of the page's last row, joined as in a cursor. */
  lastKeys: string;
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
  function selectPage(db: Db, query: PageQuery, narrowing?: Narrowing): RawBuilder<PageRow> {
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
    return sql`with "page" as materialized (${selectKeys(db, query, narrowing)})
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
    const readerId = readerOf(call.caller);
    const query = { selection, ordering, limit, position, readerId };
    const narrowing = await narrow(db, query);
    if (narrowing.candidates?.length === 0) return rawPage('[]', null);

    let { rows } =
      search || narrowing.candidates
        ? await selectPage(db, query, narrowing).execute(db)
        : await preparedPage({ statuses, types, ordering, limit })(db, { ...filters, ...position, readerId });
    // A write in between can move rows out of the page, which must then reach past the end that was found.
    if (narrowing.end && rows[0]?.found !== limit + 1) ({ rows } = await selectPage(db, query).execute(db));
    const { items, found, lastKeys } = rows[0] as PageRow;
    return rawPage(items, found > limit ? cursorAfter([lastKeys], ordering) : null);
  };
}
