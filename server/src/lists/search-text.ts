import { countCodePoints, foldText } from '@rqa/domain/text';
import { sql } from 'kysely';
import type { Context } from '../core/context.ts';
import type { Writing } from '../core/write.ts';

/**
 * A trigram index cannot find fewer than three characters, so the text also holds the first two characters of
 * each word behind this mark. Folded text has no capitals, so nothing typed can match it by chance.
 */
const WORD_START = 'ZQ';
const FIRST_TWO = /(?<![\p{L}\p{M}\p{N}])[\p{L}\p{N}]\S?|(?<!\S)\S\S?/gu;

/** The searchable form of some fields. A match cannot run from one field into the next. */
export function searchableText(...fields: string[]): string {
  const folded = fields.map(foldText).join('\n');
  const starts = new Set(folded.match(FIRST_TWO));
  return `${folded}\n${[...starts].map((start) => WORD_START + start).join(' ')}\n`;
}

/** What to look for in searchable text, or null when nothing was typed. */
export function needleFor(typed: string | undefined): string | null {
  const folded = foldText(typed ?? '');
  if (folded === '') return null;
  return countCodePoints(folded) < 3 ? WORD_START + folded : folded;
}

/** A number that could be a year is left out, since every reference of that year holds it. */
const REFERENCE_NUMBER = /(?<=^[qo]-\d{4}-)(?!20\d\d$)\d{4,}$/;

/** What to look up in the index. A reference's prefix is in most rows and slows the lookup, so its number is used. */
export function rarestPartOf(needle: string): string {
  return REFERENCE_NUMBER.exec(needle)?.[0] ?? needle;
}

interface StoreNames {
  name: string;
  code: string;
}

/** The `searchText` of a quotation or order. The store comes first, so that a rename can replace it. */
export function listedSearchText(store: StoreNames, refs: string[], customerLabel: string): string {
  return searchableText(store.name, store.code) + searchableText(...refs, customerLabel);
}

export async function renameStoreInSearch(
  { db }: Writing<Context>,
  before: StoreNames & { id: string },
  after: StoreNames,
): Promise<void> {
  const [oldText, newText] = [
    searchableText(before.name, before.code),
    searchableText(after.name, after.code),
  ];
  if (oldText === newText) return;
  for (const table of ['quotations', 'orders'] as const) {
    await db
      .updateTable(table)
      .set({ searchText: sql`${newText} || substr("searchText", ${sql.lit(countCodePoints(oldText) + 1)})` })
      .where('storeId', '=', before.id)
      .execute();
  }
}
