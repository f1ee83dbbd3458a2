import { expect, test } from 'vitest';

import { deskLink, isLoopback, keyInLink } from '../src/desk-link.ts';

test('a link carries its key in the fragment alone, and survives the full stop of a message', () => {
  const link = new URL(`${deskLink('https://quotes.example.com', 'rqa_a-B_9')}.`);
  expect([link.pathname, link.search]).toEqual(['/desk/', '']);
  expect(keyInLink(link.hash)).toBe('rqa_a-B_9');
  expect(keyInLink('#key=')).toBeNull();
  expect(keyInLink('')).toBeNull();
});

test.each([
  ['http://127.0.0.1:4000', true],
  ['http://localhost', true],
  ['http://[::1]:4000', true],
  ['http://0.0.0.0:4000', true],
  ['http://192.168.1.20:4000', false],
  ['https://localhost.example.com', false],
])('%s is loopback: %s', (address, expected) => expect(isLoopback(address)).toBe(expected));
