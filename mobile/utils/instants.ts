import { showDate } from '@rqa/domain/calendar';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { calendarDayOf } from './pickerDate';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** "14:05", in the device's time zone like everything here. */
export function timeText(at: number): string {
  return lightFormat(at, 'HH:mm');
}

/** "31 Mar 2027". */
export function dayText(at: number): string {
  return showDate(calendarDayOf(new Date(at)));
}

/** "31 Mar 2027, 14:05". */
export function dayAndTimeText(at: number): string {
  return `${dayText(at)}, ${timeText(at)}`;
}

/** "Today", "Yesterday" or the day, for dividers. */
export function dayHeading(at: number, now = Date.now()): string {
  const daysAgo = differenceInCalendarDays(now, at);
  return ['Today', 'Yesterday'][daysAgo] ?? dayText(at);
}

/** "5 min", "3 h" or "12 d". A moment ahead of a slow clock counts as under a minute. */
export function elapsedText(since: number, now = Date.now()): string {
  const elapsed = now - since;
  if (elapsed < MINUTE) return '<1 min';
  if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)} min`;
  if (elapsed < DAY) return `${Math.floor(elapsed / HOUR)} h`;
  return `${Math.floor(elapsed / DAY)} d`;
}

/** "just now", "3 h ago", or the day once a week has passed. */
export function agoText(at: number, now = Date.now()): string {
  if (now - at < MINUTE) return 'just now';
  return now - at < 7 * DAY ? `${elapsedText(at, now)} ago` : dayText(at);
}
