import { searchTerms, searchText } from '@rqa/domain/search';
import type { RawBuilder, SqlBool } from 'kysely';
import { LruMap } from 'toad-cache';
import type { Call } from '../core/context.ts';
import type { Db } from '../db/connection.ts';
import { matchesSearch, selectCandidates, type TextSearch } from '../db/search-index.ts';
import type { ListedTable } from './selection.ts';

export interface Search {
  /** Whether a row matches. */
  condition: RawBuilder<SqlBool>;
  /** Selects from the trigram index, as `key`, the serial of every row that may match. */
  candidates: RawBuilder<unknown> | null;
}

/** The search text of each name and code, which every search would otherwise work out again. */
const ownerTexts = new LruMap<string>(5000);

function ownerText(name: string, code: string): string {
  const key = `${code} ${name}`;
  const text = ownerTexts.get(key) ?? searchText([name, code]);
  ownerTexts.set(key, text);
  return text;
}

/** Records do not store these names, so that renaming a store or unit writes one row and shows at once. */
async function ownersByName(
  db: Db,
  kinds: ('store' | 'unit')[],
): Promise<NonNullable<TextSearch['ownersWith']>> {
  const directories: { column: string; entries: { id: string; text: string }[] }[] = [];
  for (const kind of kinds) {
    const rows = await db.selectFrom(`${kind}s`).select(['id', 'name', 'code']).execute();
    const entries = rows.map(({ id, name, code }) => ({ id, text: ownerText(name, code) }));
    directories.push({ column: `${kind}Id`, entries });
  }
  return (needle) =>
    directories.flatMap(({ column, entries }) => {
      const ids = entries.filter(({ text }) => text.includes(needle)).map(({ id }) => id);
      return ids.length > 0 ? [{ column, ids }] : [];
    });
}

/** Searches only what the caller may read: a store never sees the unit, and a unit sees little. */
export async function searchIn(
  { db, caller }: Call,
  table: ListedTable,
  typed: string | undefined,
): Promise<Search | undefined> {
  const terms = searchTerms(typed);
  if (terms.length === 0) return undefined;
  const seesUnit = caller.kind === 'admin' && table === 'orders';
  const search: TextSearch =
    caller.kind === 'unit'
      ? { terms, column: 'unitSearchText' }
      : { terms, ownersWith: await ownersByName(db, seesUnit ? ['store', 'unit'] : ['store']) };
  return { condition: matchesSearch(db, search), candidates: selectCandidates(db, table, search) };
}
