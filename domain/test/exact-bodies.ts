/** Bodies that software tends to tidy. Each must be stored, shown and copied exactly as it stands. */
export const EXACT_BODIES = [
  'first\n\n\nlast',
  '<2ct & VS1 "eye clean"',
  '  indented\ttabbed, trailing  ',
  '*not bold* _nor_ `code` :ring:',
  '\u0915\u094d\u200d\u0937 \u0930\u0938\u0940\u0926 \ud83d\udc69\ud83c\udffd\u200d\ud83d\udd27',
  'https://example.com/a?b=1&c=%20#d',
  '=SUM(A1:A9)',
  '0',
  'cafe\u0301\r\ncaf\u00e9',
  '\ufeffmarked',
];
