/** The Date that a picker shows as this YYYY-MM-DD day. Noon keeps it clear of clock changes at midnight. */
export function noonOf(day: string): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
}

/** The YYYY-MM-DD day that this Date falls on, on the device's own calendar. */
export function calendarDayOf(date: Date): string {
  const pad = (part: number): string => String(part).padStart(2, '0');
  return `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}
