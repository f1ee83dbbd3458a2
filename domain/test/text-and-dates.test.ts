import { expect, test } from 'vitest';

import { dateIn, daysBetween, monthOf, shiftDate, showDate } from '../src/calendar.ts';
import { verifyBody } from '../src/schemas/auth.ts';
import { calendarDate } from '../src/schemas/common.ts';
import { foldText, textProblem } from '../src/text.ts';

test.each([
  ['  JOSÉ   D’Souza ', "jose d'souza"],
  ['STRAẞE', 'strasse'],
  ['ΟΔΟΣ', 'οδος'],
  ['İpek', 'ipek'],
  ['Q–२०२७', 'q-2027'],
  ['क्\u200dष', 'क्ष'],
])('%j is found by %j', (stored, typed) => {
  expect(foldText(stored)).toBe(foldText(typed));
});

test('folding keeps Indic vowel signs, which tell words apart', () => {
  expect(foldText('मीना')).not.toBe(foldText('मोना'));
});

test('text limits count code points, and broken text is refused', () => {
  expect(textProblem('💍'.repeat(4000), 4000)).toBeNull();
  expect(textProblem('a'.repeat(4001), 4000)).toContain('4,000');
  expect(textProblem('a\0', 10)).toContain('NUL');
  expect(textProblem('a\ud83d', 10)).toContain('surrogate');
});

test('a pasted e-mail and code are tidied, and the leading zero stays', () => {
  expect(verifyBody.parse({ email: ' Asha@Example.COM ', code: ' 042 917' })).toEqual({
    email: 'asha@example.com',
    code: '042917',
  });
});

test('calendar dates never pass through a time zone', () => {
  expect(showDate('2027-03-31')).toBe('31 Mar 2027');
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
  expect(shiftDate('2028-02-28', 1)).toBe('2028-02-29');
  expect(calendarDate.safeParse('2027-02-29').success).toBe(false);
});

test('today depends on the company’s time zone', () => {
  const instant = Date.parse('2026-12-31T19:00:00Z');
  expect(dateIn('Asia/Kolkata', instant)).toBe('2027-01-01');
  expect(dateIn('America/Los_Angeles', instant)).toBe('2026-12-31');
});

test.each([
  ['2027-01-31', '2027-01-01', '2027-01-31'],
  ['2028-02-01', '2028-02-01', '2028-02-29'],
  ['2027-12-15', '2027-12-01', '2027-12-31'],
])('the month of %s runs from %s to %s', (date, from, to) => {
  expect(monthOf(date)).toEqual({ from, to });
});
