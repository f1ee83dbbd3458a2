import { excerptAround } from './excerpt';

test('an excerpt shows the match as written, however it was typed', () => {
  expect(excerptAround('Ask José\nabout AWB ४४७१.', 'awb  447')).toBe('Ask José about AWB ४४७१.');
  expect(excerptAround('Ask José', 'ring')).toBeNull();
});

test('a match deep in a long message is brought to the front', () => {
  expect(excerptAround(`${'a '.repeat(500)}hallmark done`, 'MARK')).toBe('… a a a a a hallmark done');
});
