import type { Page } from '@rqa/domain/schemas/common';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { readerOf } from '../chat/unread.ts';
import type { Call } from '../core/context.ts';
import { RawJson } from '../core/raw-json.ts';
import type { Db } from '../db/connection.ts';
import { asList } from '../db/expressions.ts';
import { jsonToSend } from '../db/json.ts';
import { mergeInOrder } from '../db/listed-table.ts';
import { perShape, prepared, type Bindable, type Placeholders } from '../db/prepared.ts';
import {
  pastPosition,
  readCursor,
  cursorAfter,
  type Ordering,
  type PageRequest,
  type Position,
} from './paging.ts';
import {
  byShortlist,
  bySortIndex,
  selectionOf,
  stretchesOf,
  type Kinds,
  type ListedTable,
  type Tests,
  type WantedRecords,
} from './selection.ts';
import { dateShortlist, searchShortlist } from './shortlists.ts';

export interface ListOrdering extends Ordering {
  column: string;
}

/** `column` must be one of the table's `sortColumns`. */
export function sortedBy(column: string, type: 'integer' | 'text', direction: 'asc' | 'desc'): ListOrdering {
  return { column, keys: { [column]: type, serial: 'integer' }, direction };
}

interface PageShape {
  kinds: Kinds;
  ordering: ListOrdering;
  limit: number;
}

type PageArgs = Tests & Position & { shortlist?: unknown; readerId?: string | undefined };

const orderOf = ({ direction }: Ordering): RawBuilder<unknown> =>
  sql.raw(`"key" ${direction}, "serial" ${direction}`);

/** Without a shortlist the sort's index is walked, one stretch for each status and type, and the stretches merged. */
function keysOnPage(
  db: Db,
  { kinds, ordering, limit }: PageShape,
  args: Placeholders<PageArgs>,
): RawBuilder<unknown> {
  const key = sql.ref(ordering.column);
  const inReach = pastPosition(args, ordering);
  const stretches = args.shortlist
    ? [sql`${byShortlist(db, { kinds, tests: args }, args.shortlist)} and ${inReach}`]
    : stretchesOf(kinds).map((one) => bySortIndex(db, { kinds: one, tests: args }, ordering.column, inReach));
  const selects = stretches.map((stretch) => sql`select ${key} as "key", "serial" ${stretch}`);
  // The extra row shows that there is another page.
  return mergeInOrder(db, selects, orderOf(ordering), limit + 1);
}

function rawPage<Row>(items: string | Buffer, nextCursor: string | null): RawJson<Page<Row>> {
  const [head, tail] = ['{"items":', `,"nextCursor":${JSON.stringify(nextCursor)}}`];
  if (typeof items === 'string') return new RawJson(Buffer.from(head + items + tail));
  return new RawJson(Buffer.concat([Buffer.from(head), items, Buffer.from(tail)]));
}

/** The list of a table made by `createListedTable`. `selectRows` selects exactly a row's fields, from all of it. */
export function recordList<Schema, Table extends keyof Schema, Row extends object>(
  table: ListedTable,
  selectRows: (db: Db, readerId: Bindable<string> | undefined) => SelectQueryBuilder<Schema, Table, Row>,
): (
  call: Call,
  wanted: WantedRecords,
  ordering: ListOrdering,
  page: PageRequest,
) => Promise<RawJson<Page<Row>>> {
  const queryFor = perShape((shape: PageShape) =>
    prepared((db, args: Placeholders<PageArgs>) => {
      const { ordering, limit } = shape;
      const inOrder = sql`from "page" order by ${orderOf(ordering)}`;
      const serial = sql.ref(`${table}.serial`);
      const rows = selectRows(db, args.readerId)
        .where(sql<boolean>`${serial} in (select "serial" ${inOrder} limit ${sql.lit(limit)})`)
        .orderBy(sql.ref(`${table}.${ordering.column}`), ordering.direction)
        .orderBy(serial, ordering.direction);
      const ofLastRow = (column: string): RawBuilder<unknown> =>
        sql`(select ${sql.ref(column)} ${inOrder} limit 1 offset ${sql.lit(limit - 1)})`;
      return sql<{ items: string | Buffer; found: number; key: unknown; serial: unknown }>`
        with "page" as materialized (${keysOnPage(db, shape, args)})
        select ${jsonToSend(db, rows)} as "items", (select count(*) from "page") as "found",
          ${ofLastRow('key')} as "key", ${ofLastRow('serial')} as "serial"`;
    }),
  );

  return async (call, wanted, ordering, { cursor, limit }) => {
    const { db } = call;
    const position = readCursor(cursor, ordering);
    const selection = selectionOf(call, table, wanted);
    const { kinds, tests } = selection;
    if (kinds.statuses.length === 0) return rawPage('[]', null);
    const serials =
      (await searchShortlist(db, selection)) ??
      (ordering.column === 'createdAt' ? null : await dateShortlist(db, selection));
    if (serials?.length === 0) return rawPage('[]', null);

    const shortlist = serials ? asList(db, serials) : undefined;
    const args = Object.assign(position, tests, { shortlist, readerId: readerOf(call.caller) });
    const [page] = (await queryFor({ kinds, ordering, limit })(db, args)).rows;
    const nextCursor = page && page.found > limit ? cursorAfter([page.key, page.serial], ordering) : null;
    return rawPage(page?.items ?? '[]', nextCursor);
  };
}
