import { expect, test } from 'vitest';

import { namedIn } from '../src/mentions.ts';

const people = ['Arjun Nair', 'Arjun Rao', 'Will D’Souza', 'meera', 'किरण शाह'].map((name) => ({ name }));

test.each([
  ['@Arjun Nair please check', ['Arjun Nair']],
  ['ask arjun  NAIR.', ['Arjun Nair']],
  ['@arjun?', ['Arjun Nair', 'Arjun Rao']],
  ['Will, is the rate right?', ['Will D’Souza']],
  ["will d'souza knows", ['Will D’Souza']],
  ['Checked by Arjun Das', []],
  ['The store will call', []],
  ['Meera and @Arjun Rao', ['Arjun Rao', 'meera']],
  ['किरण, देखिए', ['किरण शाह']],
  ['Arjuna wedding; Meeras', []],
  ['Mail Arjun@example.com or Meera.shah@example.com or x@meera.in', []],
])('%s names %j', (text, names) => {
  expect(namedIn(text, people, { name: 'Arjun Das' }).map(({ name }) => name)).toEqual(names);
});
