import type { RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../db/connection.ts';
import { containsText, indexedMatches } from '../db/search-index.ts';
import { needleFor, rarestPartOf } from './search-text.ts';
import type { ListedTable } from './selection.ts';

export interface Search {
  /** Whether a row matches. */
  condition: RawBuilder<SqlBool>;
  /** Selects from the trigram index, as `key`, the serial of every row that may match. */
  candidates: RawBuilder<unknown>;
}

/** Undefined when nothing was typed. */
export function searchIn(db: Db, table: ListedTable, typed: string | undefined): Search | undefined {
  const needle = needleFor(typed);
  if (needle === null) return undefined;
  return { condition: containsText(db, needle), candidates: indexedMatches(db, table, rarestPartOf(needle)) };
}
