// `searchText` columns have a trigram index: pg_trgm on PostgreSQL, and on SQLite an FTS5 table named
// `<table>Search`, whose `owners` column holds the last eight characters of a row's store, unit or thread id.
import type { SearchTerm } from '@rqa/domain/search';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isPostgres, type Db } from './connection.ts';
import { allOf, asList, isInList } from './expressions.ts';

/** The index is asked for no more terms than this, the longest first. Each row is then tested against them all. */
const MAX_INDEXED_TERMS = 4;
/** A needle in more names than this is too common to narrow a lookup. */
const MAX_INDEXED_OWNERS = 5;

export interface TextSearch {
  terms: SearchTerm[];
  /** The stores and units whose own names contain a needle, by the column that refers to them. */
  ownersWith?: (needle: string) => { column: string; ids: string[] }[];
  /** `searchText` unless given. The index covers only that, so this must hold a subset of its words. */
  column?: string;
}

/** Each way in which a term can match, as the needles that must then all occur. */
const alternativesOf = ({ whole, parts }: SearchTerm): string[][] =>
  parts.length > 0 ? [[whole], parts] : [[whole]];

const anyOf = (conditions: RawBuilder<unknown>[]): RawBuilder<SqlBool> =>
  sql`(${sql.join(conditions, sql` or `)})`;

/** Whether a row matches every term. */
export function matchesSearch(
  db: Db,
  { terms, ownersWith, column = 'searchText' }: TextSearch,
): RawBuilder<SqlBool> {
  const occurs = (needle: string): RawBuilder<SqlBool> =>
    anyOf([
      ...(ownersWith?.(needle) ?? []).map((owners) =>
        isInList(db, owners.column, asList(db, owners.ids), 'text'),
      ),
      isPostgres(db)
        ? sql`${sql.ref(column)} like ${`%${needle.replace(/[\\%_]/g, '\\$&')}%`}`
        : sql`instr(${sql.ref(column)}, ${needle}) > 0`,
    ]);
  return allOf(
    ...terms.map((term) => anyOf(alternativesOf(term).map((needles) => allOf(...needles.map(occurs))))),
  );
}

const ownerIdsWith = ({ ownersWith }: TextSearch, needle: string): string[] =>
  ownersWith?.(needle).flatMap(({ ids }) => ids) ?? [];

function indexedTermsOf(search: TextSearch): SearchTerm[] {
  const narrows = (needle: string): boolean => ownerIdsWith(search, needle).length <= MAX_INDEXED_OWNERS;
  return search.terms
    .filter((term) => alternativesOf(term).flat().every(narrows))
    .toSorted((first, second) => second.whole.length - first.whole.length)
    .slice(0, MAX_INDEXED_TERMS);
}

/** The start of a reference is in a whole year's rows, which slows a lookup, so only its number is looked up. */
const ftsText = (needle: string): string =>
  `searchText:"${needle.replace(/^[qo]?20\d\d(?=\d{5}$)/, '').replaceAll('"', '""')}"`;

export const ftsOwner = (id: string): string => `owners:"${id.slice(-8)}"`;

/** An FTS5 query that finds at least the rows that match. It is empty if no term would narrow it. */
export function ftsQuery(search: TextSearch): string {
  const group = (operator: string, queries: string[]): string => `(${queries.join(` ${operator} `)})`;
  const occurs = (needle: string): string =>
    group('OR', [ftsText(needle), ...ownerIdsWith(search, needle).map(ftsOwner)]);
  return indexedTermsOf(search)
    .map((term) =>
      group(
        'OR',
        alternativesOf(term).map((needles) => group('AND', needles.map(occurs))),
      ),
    )
    .join(' AND ');
}

/** Selects from the index, as `key`, the serial of every row that may match. Null if the index cannot help. */
export function selectCandidates(db: Db, table: string, search: TextSearch): RawBuilder<unknown> | null {
  const terms = indexedTermsOf(search);
  if (terms.length === 0) return null;
  const index = sql.id(`${table}Search`);
  return isPostgres(db)
    ? sql`select "serial" as "key" from ${sql.id(table)}
        where ${matchesSearch(db, { ...search, terms, column: 'searchText' })}`
    : sql`select rowid as "key" from ${index} where ${index} match ${ftsQuery(search)}`;
}
