import { LinkifyIt } from 'linkify-it';

import type { TextRange } from './search.ts';
import { toAsciiDigits } from './text.ts';

export interface WebLink extends TextRange {
  url: string;
}

/** A part of a message that can be copied alone. Its text is exactly as written. */
export interface Piece {
  kind: 'link' | 'email' | 'phone' | 'word';
  text: string;
}

const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

/**
 * Letters and digits, with the marks that belong inside a number or a code. A comma or a colon belongs only between
 * digits, so "AWB:4471" gives the number alone and "1,20,000" stays whole. An @ belongs to a UPI id such as "shop1@ybl".
 */
const WORD =
  /(?:\+|\p{Sc}[-−]?)?[\p{L}\p{M}\p{N}](?:[\p{L}\p{M}\p{N}]|[-./_](?=[\p{L}\p{N}])|@(?=\p{L})|(?<=\p{Nd})[,:](?=\p{Nd}))*%?/gu;
/** A mark that parts two numbers, as in "9820012345,9820054321". No amount has five digits after a comma. */
const LIST_MARK = /,(?=\p{Nd}{5})|(?<=\p{Nd}{10})\/(?=\p{Nd}{10})/gu;
/** A sign or a bare decimal point changes the number, so it is copied too. */
const LEADING_MARK = /(?:^|[\s(:=])([-−.])$/;
const DIGIT_GROUP = /^\+?\d+(?:-\d+)*$/;
const BETWEEN_GROUPS = /^\)?[ \u00a0\u202f]\(?$|^\)$/;
const NATIONAL_DIGITS = 10;
const FEWEST_PHONE_DIGITS = 9;

function addressesIn(text: string): (WebLink & { kind: 'link' | 'email' })[] {
  return (
    (linkify.match(text) ?? [])
      // Without a scheme, "www." or a path, a missed space as in "ready.in 2 days" would be a link.
      .filter(({ schema, raw }) => schema !== '' || /^www\.|\/\w/i.test(raw))
      .map(({ schema, index, lastIndex, url }) => ({
        kind: schema === 'mailto:' ? 'email' : 'link',
        start: index,
        end: lastIndex,
        url,
      }))
  );
}

/** The http and https links in a message. */
export function webLinksIn(text: string): WebLink[] {
  return addressesIn(text).filter(({ kind }) => kind === 'link');
}

function wordsWithDigits(text: string): TextRange[] {
  return [...text.replace(LIST_MARK, ' ').matchAll(WORD)]
    .filter(([word]) => /\p{N}/u.test(word))
    .map(({ 0: word, index }) => {
      const marked = !/^\p{L}/u.test(word) && LEADING_MARK.test(text.slice(Math.max(0, index - 2), index));
      return { start: marked ? index - 1 : index, end: index + word.length };
    });
}

/**
 * How many words from `first` on make one phone or account number, or 0. Groups join until there are ten digits
 * besides a country code, and further only in fours, of which the last may be short.
 */
function groupsInNumber(text: string, words: TextRange[], first: number): number {
  let groups = 0;
  let digits = 0;
  let inFours = true;
  let countryCode = false;
  for (let word; (word = words[first + groups]); groups++) {
    const group = toAsciiDigits(text.slice(word.start, word.end));
    const length = group.replace(/\D/g, '').length;
    const adjoins =
      groups === 0 || BETWEEN_GROUPS.test(text.slice(words[first + groups - 1]?.end, word.start));
    if (!adjoins || !DIGIT_GROUP.test(group)) break;
    if (inFours && digits >= NATIONAL_DIGITS && length < 4) return groups + 1;
    inFours &&= length === 4;
    if (digits >= NATIONAL_DIGITS && !inFours) break;
    if (groups === 0 && /^\+\d{1,3}$/.test(group)) countryCode = true;
    // Short numbers side by side are sizes or counts, unless a country code leads them.
    else if (length < (countryCode ? 2 : 3) || (groups > 0 && group.startsWith('+'))) break;
    else digits += length;
  }
  return digits >= FEWEST_PHONE_DIGITS ? groups : 0;
}

/** Each link, e-mail address, phone number, amount and other word with digits, in order and without repeats. */
export function piecesOf(body: string): Piece[] {
  const addresses = addressesIn(body);
  const found: (TextRange & Pick<Piece, 'kind'>)[] = [...addresses];
  const words = wordsWithDigits(body).filter(
    (word) => !addresses.some(({ start, end }) => word.start < end && word.end > start),
  );

  for (let index = 0, word; (word = words[index]);) {
    const groups = groupsInNumber(body, words, index);
    index += Math.max(1, groups);
    const end = words[index - 1]?.end ?? word.end;
    const bracketed = groups > 1 && body[word.start - 1] === '(' && body[word.end] === ')';
    found.push({ kind: groups > 0 ? 'phone' : 'word', start: word.start - (bracketed ? 1 : 0), end });
  }

  const pieces = found
    .sort((a, b) => a.start - b.start)
    .map(({ kind, start, end }) => ({ kind, text: body.slice(start, end) }));
  return [...new Map(pieces.map((piece) => [piece.text, piece])).values()];
}
