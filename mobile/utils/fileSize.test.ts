import { fileSizeText } from './fileSize';

test.each([
  [812, '812 B'],
  [240 * 1024, '240 KB'],
  [1024 * 1024 - 1, '1 MB'],
  [15 * 1024 * 1024, '15 MB'],
  [15 * 1024 * 1024 + 1, '15.1 MB'],
])('%i bytes read "%s"', (bytes, text) => {
  expect(fileSizeText(bytes)).toBe(text);
});
