import fc from 'fast-check';
import { expect, test } from 'vitest';

import { piecesOf, webLinksIn } from '../src/message-pieces.ts';

test.each([
  ['Can you do 1,20,000?', ['1,20,000']],
  ['₹1,25,000.50, or $1,500.', ['₹1,25,000.50', '$1,500']],
  ['Rs. 45,000/- with 3% GST', ['45,000', '3%']],
  ['Less -2,500 for the .75ct stone', ['-2,500', '.75ct']],
  ['Call +91 98200 12345 22 carat is fine', ['+91 98200 12345', '22']],
  ['\u202a+91\u00a098200\u00a012345\u202c', ['+91\u00a098200\u00a012345']],
  ['(022) 2345 6789 or 98200-12345', ['(022) 2345 6789', '98200-12345']],
  ['+1 (212) 555-0147', ['+1 (212) 555-0147']],
  ['9820012345 9820054321', ['9820012345', '9820054321']],
  ['९८२०० १२३४५ पर', ['९८२०० १२३४५']],
  ['A/c 1234 5678 9012 3456, IFSC:HDFC0001234', ['1234 5678 9012 3456', 'HDFC0001234']],
  ['A/c 5010 0123 4567 89', ['5010 0123 4567 89']],
  ['9820012345,9820054321/9820011111', ['9820012345', '9820054321', '9820011111']],
  ['98200 12345,98200 54321', ['98200 12345', '98200 54321']],
  ['Pay 9820012345@ybl or shop1@okaxis, 2@1500', ['9820012345@ybl', 'shop1@okaxis', '2', '1500']],
  ['Balance ₹-500', ['₹-500']],
  ['Track at bit.ly/aBc?n=1.', ['bit.ly/aBc?n=1']],
  ['Sizes 12 14 16 18 20', ['12', '14', '16', '18', '20']],
  [
    'AWB#99887766 (EE123456789IN) by 10:30 on 12/03/2027.',
    ['99887766', 'EE123456789IN', '10:30', '12/03/2027'],
  ],
  ['Q-2027-00042: 22K, 18.5g, 22K', ['Q-2027-00042', '22K', '18.5g']],
  [
    'See https://example.com/a?b=1&c=%20#d, or www.example.in.',
    ['https://example.com/a?b=1&c=%20#d', 'www.example.in'],
  ],
  ['Write to shop1@example.com', ['shop1@example.com']],
  ['It is ready.in a day', []],
])('%j offers %j', (body, expected) => {
  expect(piecesOf(body).map(({ text }) => text)).toEqual(expected);
});

test('only http and https addresses are links', () => {
  const body =
    'javascript:alert(1) ftp://example.com //example.com tel:123 a@example.com HTTPS://example.com/x www.example.in';
  expect(webLinksIn(body).map(({ url }) => url)).toEqual(['HTTPS://example.com/x', 'http://www.example.in']);
});

test('every piece is in the message as written, and every digit is in a piece', () => {
  const part = fc.constantFrom(...'+-.,:/()₹% \nAx५'.split(''), '91', '4471', '98200', 'https://a.in/');
  fc.assert(
    fc.property(fc.string({ unit: part, maxLength: 30 }), (body) => {
      const texts = piecesOf(body).map(({ text }) => text);
      for (const text of texts) expect(body).toContain(text);
      for (const digits of body.match(/\d+/g) ?? []) expect(texts.join(' ')).toContain(digits);
    }),
    { seed: 1 },
  );
});
