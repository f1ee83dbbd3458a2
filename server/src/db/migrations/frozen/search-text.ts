// The search text as migration 013 stores it. It is a copy of the rule in domain/src/search.ts, which may change.

const PART = /[\p{L}\p{M}\p{N}]+|\p{Extended_Pictographic}/gu;
const OPTIONAL_MARKS = /[\u093c\u09bc\u0a3c\u0abc\u0b3c\u0cbc\u064b-\u0652\ufe00-\ufe0f]/g;
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50];

function toAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = ZEROS.find((each) => code >= each && code < each + 10);
  return zero ? String(code - zero) : digit;
}

function fold(part: string): string {
  if (/^\w+$/.test(part)) return part.toLowerCase();
  const plain = part
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .replace(/\p{Nd}/gu, toAsciiDigit);
  const lower = plain.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase();
  return lower
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ς', 'σ')
    .normalize('NFC')
    .trim();
}

function wordsIn(text: string): string[][] {
  const words: string[][] = [];
  let [previous, end] = ['', 0];
  for (const { 0: found, index } of text.matchAll(PART)) {
    const part = fold(found);
    if (!part) continue;
    const initials = /^\D$/.test(previous) && /^\D$/.test(part);
    const digitGroups = /\d$/.test(previous) && /^\d/.test(part);
    if (previous && (initials || digitGroups || !/\s/.test(text.slice(end, index)))) words.at(-1)?.push(part);
    else words.push([part]);
    [previous, end] = [part, index + found.length];
  }
  return words;
}

/** Q-2027-0042, Q-2027-042 and Q-2027-42, for a word that holds Q-2027-00042. */
function shortReferencesIn(word: string[]): string[][] {
  return word.flatMap((number, index) => {
    const prefix = word.slice(Math.max(index - 2, 0), index);
    if (!/^\d{5}$/.test(number) || !/^[qo]\d{4}$/.test(prefix.join(''))) return [];
    const zeros = 5 - String(Number(number)).length;
    return Array.from({ length: zeros }, (_, dropped) => [...prefix, number.slice(dropped + 1)]);
  });
}

export function searchText(fields: (string | null)[]): string {
  const words = fields.flatMap((field) => wordsIn(field ?? ''));
  const entries = words
    .flatMap((word) => [word, ...shortReferencesIn(word)])
    .flatMap((word) => {
      const starts = word.map((part, index) => [...(part + (word[index + 1] ?? ''))].slice(0, 2).join(''));
      return [word.join(''), ...starts.map((start) => `ZQ${start}`)];
    });
  return [...new Set(entries)].join(' ');
}
