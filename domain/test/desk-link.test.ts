import { expect, test } from 'vitest';

import { deskLink, keyInLink } from '../src/desk-link.ts';

test('a link carries its key in the fragment alone, and survives the full stop of a message', () => {
  const link = new URL(`${deskLink('https://quotes.example.com', 'rqa_a-B_9')}.`);
  expect([link.pathname, link.search]).toEqual(['/desk/', '']);
  expect(keyInLink(link.hash)).toBe('rqa_a-B_9');
  expect(keyInLink('#key=')).toBeNull();
  expect(keyInLink('')).toBeNull();
});
