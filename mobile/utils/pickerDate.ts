import { lightFormat } from 'date-fns/lightFormat';

/** The Date that a picker shows as this YYYY-MM-DD day. Noon keeps it clear of clock changes at midnight. */
export function noonOf(day: string): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
}

/** The YYYY-MM-DD day that this Date falls on, on the device's own calendar. */
export function calendarDayOf(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
