import { agoText, dayAndTimeText, dayHeading, elapsedText } from './instants';

const march = (day: number, hour: number, minute = 0) => new Date(2027, 2, day, hour, minute).getTime();

test('an instant shows on the clock and calendar of the device', () => {
  expect(dayAndTimeText(march(31, 0, 5))).toBe('31 Mar 2027, 00:05');
});

test('day headings turn at midnight, not after 24 hours', () => {
  const now = march(3, 0, 10);
  expect(dayHeading(march(3, 0, 0), now)).toBe('Today');
  expect(dayHeading(march(2, 23, 59), now)).toBe('Yesterday');
  expect(dayHeading(march(1, 23, 59), now)).toBe('1 Mar 2027');
});

test.each([
  [-10, '<1 min', 'just now'],
  [59, '59 min', '59 min ago'],
  [60, '1 h', '1 h ago'],
  [24 * 60, '1 d', '1 d ago'],
  [7 * 24 * 60, '7 d', '2 Mar 2027'],
])('%i minutes later reads "%s" and "%s"', (minutes, elapsed, ago) => {
  const then = march(2, 12);
  expect(elapsedText(then, then + minutes * 60_000)).toBe(elapsed);
  expect(agoText(then, then + minutes * 60_000)).toBe(ago);
});
