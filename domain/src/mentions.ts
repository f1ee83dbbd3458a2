interface Named {
  name: string;
}

/** A word, with the "@" before it if there is one. An e-mail address counts as one word. */
const WORD = /@?[\p{L}\p{M}\p{N}]+(?:(?:\.[\p{L}\p{N}]+)*@[\p{L}\p{N}.]+)?/gu;

const wordsOf = (text: string): string[] => text.normalize('NFC').match(WORD) ?? [];
const fold = (word: string): string => word.replace(/^@/, '').toLowerCase();

/**
 * The people whom a note names: by full name, or by first name. A first name needs its capital or an "@", since
 * it may also be an ordinary word ("Will", "will"). It names everybody who has it. The author's own full name names nobody.
 */
export function namedIn<Person extends Named>(
  text: string,
  people: readonly Person[],
  author: Named,
): Person[] {
  const words = wordsOf(text);
  const folded = words.map(fold);
  const names = [...people, author].map((person) => ({ person, parts: wordsOf(person.name).map(fold) }));
  const named = new Set<Named>();

  words.forEach((word, at) => {
    const namesakes = names.filter(({ parts }) => parts[0] === folded[at]);
    const inFull = namesakes.filter(
      ({ parts }) => parts.length > 1 && parts.every((part, offset) => part === folded[at + offset]),
    );
    const byFirstName = /^\p{Ll}/u.test(word) ? [] : namesakes;
    for (const { person } of inFull.length > 0 ? inFull : byFirstName) named.add(person);
  });
  return people.filter((person) => named.has(person));
}
