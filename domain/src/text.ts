// The zero of each digit block: Arabic, Persian, the Indic scripts, Thai and full-width.
const DIGIT_ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xff10,
];
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\u0e59\uff10-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = DIGIT_ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

/** Drops the joiners and direction marks that ride along with pasted text. */
export function withoutInvisibles(text: string): string {
  return text.replace(INVISIBLE, '');
}

export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIR, '.').length;
}

export function isBlank(text: string): boolean {
  return withoutInvisibles(text).trim() === '';
}

/** Why this text cannot be stored as it stands, or null when it can. */
export function textProblem(text: string, maxCodePoints: number): string | null {
  if (text.length > maxCodePoints && countCodePoints(text) > maxCodePoints) {
    return `Use at most ${maxCodePoints.toLocaleString('en-US')} characters`;
  }
  if (text.includes('\0')) return 'Text cannot hold a NUL character';
  if (/[\ud800-\udfff]/.test(text.replace(SURROGATE_PAIR, ''))) {
    return 'Text holds a broken character (half a surrogate pair)';
  }
  return null;
}

/** The form in which text is searched and compared: no case, accents, digit script or extra spaces. */
export function foldText(text: string): string {
  return toAsciiDigits(withoutInvisibles(text))
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ς/g, 'σ')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u2010-\u2015]/g, '-')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** "1 line", "3 lines". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
