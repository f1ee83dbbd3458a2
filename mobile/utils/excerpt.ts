import { matchRanges } from '@rqa/domain/search';

const WORDS_BEFORE = 5;
const MOST_CHARACTERS = 300;

/** The text on one line, from a few words before the first match. Null if nothing matches. */
export function excerptAround(text: string, search: string): string | null {
  const line = text.replace(/\s+/g, ' ').trim();
  const [match] = matchRanges(line, search);
  if (!match) return null;
  // The last of these is the start of the matching word itself.
  const before = line.slice(0, match.start).split(' ');
  const lead = before.length > WORDS_BEFORE + 1 ? ['…', ...before.slice(-WORDS_BEFORE - 1)] : before;
  return lead.join(' ') + [...line.slice(match.start)].slice(0, MOST_CHARACTERS).join('');
}
