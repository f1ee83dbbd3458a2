import { foldText } from '@rqa/domain/text';

const WORDS_BEFORE = 5;
const WORDS_AFTER = 30;

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

/** The words that hold the search text, with a few around them. Whole words, since folding changes lengths. */
export function excerptAround(text: string, search: string): Excerpt | null {
  const words = text.split(/\s+/).filter((word) => foldText(word) !== '');
  const folded = words.map(foldText).join(' ');
  const needle = foldText(search);
  const at = folded.indexOf(needle);
  if (at < 0) return null;

  const first = folded.slice(0, at).split(' ').length - 1;
  const end = first + needle.split(' ').length;
  const lead =
    first > WORDS_BEFORE ? ['…', ...words.slice(first - WORDS_BEFORE, first)] : words.slice(0, first);
  return {
    before: [...lead, ''].join(' '),
    match: words.slice(first, end).join(' '),
    after: ['', ...words.slice(end, end + WORDS_AFTER)].join(' '),
  };
}
