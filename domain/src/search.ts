// The one matching rule, for lists and chat, on the server and on devices.
//
// Text is split into words, and each word into its parts: "D'Souza" is one word of two parts, and so are "R. K." and
// "98200 12345". A word is searched as its parts joined. The server stores `searchText`, so a change to the rule
// needs a migration that rebuilds it.
import { countCodePoints, foldText } from './text.ts';

/** A run of letters and digits, or one emoji. */
const PART = /[\p{L}\p{M}\p{N}]+|\p{Extended_Pictographic}/gu;
/** Marks that writers often leave out: Indic nuktas, Arabic vowel signs and emoji variation selectors. */
const OPTIONAL_MARKS = /[\u093c\u09bc\u0a3c\u0abc\u0b3c\u0cbc\u064b-\u0652\ufe00-\ufe0f]/g;
/** Put before the first two characters of each part. Folded text has no capitals, so nothing typed can match it. */
const START_MARK = 'ZQ';

export interface TextRange {
  start: number;
  end: number;
}

interface Part extends TextRange {
  folded: string;
  afterSpace: boolean;
}

/** One typed word. Search text matches it if it contains `whole`, or else all of its `parts`, when it has any. */
export interface SearchTerm {
  whole: string;
  parts: string[];
}

export type SearchFields = readonly (string | null | undefined)[];

function fold(text: string): string {
  return /^\w+$/.test(text)
    ? text.toLowerCase()
    : foldText(text.normalize('NFD').replace(OPTIONAL_MARKS, ''));
}

const isInitial = ({ folded }: Part): boolean => /^\D$/.test(folded);
const areDigitGroups = (left: string, right: string): boolean => /\d\d/.test(left.slice(-1) + right[0]);
const joined = (parts: Part[]): string => parts.map(({ folded }) => folded).join('');

function wordsIn(text: string): Part[][] {
  const words: Part[][] = [];
  let previous: Part | undefined;
  for (const { 0: found, index: start } of text.matchAll(PART)) {
    const folded = fold(found);
    if (!folded) continue;
    const afterSpace = /\s/.test(text.slice(previous?.end, start));
    const part = { folded, start, end: start + found.length, afterSpace };
    const continues =
      previous &&
      (!afterSpace || (isInitial(previous) && isInitial(part)) || areDigitGroups(previous.folded, folded));
    if (continues) words[words.length - 1]?.push(part);
    else words.push([part]);
    previous = part;
  }
  return words;
}

/** The word, and for a reference such as Q-2027-00042 also its shorter spellings, down to Q-2027-42. */
function spellingsOf(word: Part[]): Part[][] {
  const spellings = [word];
  word.forEach((part, index) => {
    if (
      !/^0\d{4}$/.test(part.folded) ||
      !/^[qo]\d{4}$/.test(joined(word.slice(Math.max(index - 2, 0), index)))
    )
      return;
    for (let number = part.folded; /^0\d/.test(number);) {
      number = number.slice(1);
      spellings.push([...word.slice(index - 2, index), { ...part, folded: number }]);
    }
  });
  return spellings;
}

/** The form in which fields are stored and searched: each word once, and the marked start of each part. */
export function searchText(fields: SearchFields): string {
  const entries = new Set<string>();
  for (const word of fields.flatMap((field) => wordsIn(field ?? '').flatMap(spellingsOf))) {
    const whole = joined(word);
    entries.add(whole);
    let offset = 0;
    for (const { folded } of word) {
      entries.add(START_MARK + [...whole.slice(offset, offset + 4)].slice(0, 2).join(''));
      offset += folded.length;
    }
  }
  return [...entries].join(' ');
}

/** One or two characters match only the start of a part. That also makes them long enough for a trigram index. */
const toNeedle = (folded: string): string => (countCodePoints(folded) < 3 ? START_MARK + folded : folded);

/** A typed number such as 1,20,000 stays in one piece, since its groups alone would match almost anything. */
function typedParts(word: Part[]): string[] {
  const parts: string[] = [];
  for (const { folded, afterSpace } of word) {
    const last = parts[parts.length - 1];
    parts.push(last && !afterSpace && areDigitGroups(last, folded) ? parts.pop() + folded : folded);
  }
  return parts;
}

/** The terms that must all match. Blank text has none, and punctuation alone has one that matches nothing. */
export function searchTerms(typed: string | undefined): SearchTerm[] {
  const words = wordsIn(typed ?? '');
  if (words.length === 0) return foldText(typed ?? '') ? [{ whole: `${START_MARK}-`, parts: [] }] : [];
  return words.map((word) => {
    const parts = typedParts(word);
    return { whole: toNeedle(joined(word)), parts: parts.length > 1 ? parts.map(toNeedle) : [] };
  });
}

/** Makes a test of whether every typed word occurs somewhere in a record's fields. Blank text matches everything. */
export function searchMatcher(typed: string): (fields: SearchFields) => boolean {
  const terms = searchTerms(typed);
  return (fields) => {
    if (terms.length === 0) return true;
    const text = searchText(fields);
    const occurs = (needle: string): boolean => text.includes(needle);
    return terms.every(({ whole, parts }) => occurs(whole) || (parts.length > 0 && parts.every(occurs)));
  };
}

function rangesInWord(word: Part[], needle: string): TextRange[] {
  const atStartOnly = needle.startsWith(START_MARK);
  const wanted = atStartOnly ? needle.slice(START_MARK.length) : needle;
  const whole = joined(word);
  if (!whole.includes(wanted)) return [];

  // Where each folded character lies in the text. If folding changed a part's length, that is the whole part.
  const places = word.flatMap(({ folded, start, end }) =>
    Array.from({ length: folded.length }, (_, index) => ({
      isFirst: index === 0,
      ...(folded.length === end - start ? { start: start + index, end: start + index + 1 } : { start, end }),
    })),
  );
  return places.flatMap(({ isFirst, start }, index) => {
    const last = places[index + wanted.length - 1];
    return last && (isFirst || !atStartOnly) && whole.startsWith(wanted, index)
      ? [{ start, end: last.end }]
      : [];
  });
}

/** Where the typed words occur in a text, for highlighting: ranges for `slice`, in order and never touching. */
export function matchRanges(text: string, typed: string): TextRange[] {
  const words = wordsIn(text).flatMap(spellingsOf);
  const rangesOf = (needle: string): TextRange[] => words.flatMap((word) => rangesInWord(word, needle));
  const found = searchTerms(typed).flatMap(({ whole, parts }) => {
    const ranges = rangesOf(whole);
    return ranges.length > 0 ? ranges : parts.flatMap(rangesOf);
  });

  const merged: TextRange[] = [];
  for (const range of found.sort((first, second) => first.start - second.start)) {
    const last = merged[merged.length - 1];
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else merged.push(range);
  }
  return merged;
}
