// A calendar date is a YYYY-MM-DD string. Arithmetic runs in UTC, so no time zone can shift it.

const DAY_MS = 86_400_000;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** "31 Mar 2027". */
export function showDate(date: string): string {
  const [year, month, day] = date.split('-');
  return `${Number(day)} ${MONTHS[Number(month) - 1]} ${year}`;
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function shiftDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The first and last day of the month that holds this date. */
export function monthOf(date: string): { from: string; to: string } {
  const firstOf = (day: string): string => `${day.slice(0, 8)}01`;
  return { from: firstOf(date), to: shiftDate(firstOf(shiftDate(firstOf(date), 31)), -1) };
}

/** The date on the wall in that time zone at that instant. */
export function dateIn(timeZone: string, instant: number): string {
  let format = dayFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dayFormats.set(timeZone, format);
  }
  const [month, day, year] = format.format(instant).split('/');
  return `${year}-${month}-${day}`;
}
