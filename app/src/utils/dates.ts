import { format } from 'date-fns/format';
import { formatRelative } from 'date-fns/formatRelative';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

/** "Jun 15, 2030". A date without a time is read as local, so it never shifts by a day. */
export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'PP');
}

/** "Jun 15, 2030, 2:05 PM", in the phone's time zone. */
export function formatDateTime(isoTimestamp: string): string {
  return format(parseISO(isoTimestamp), 'PPp');
}

/** "today at 2:05 PM", "yesterday at 9:30 AM", or the date alone for any other day. */
export function formatRecentTime(isoTimestamp: string): string {
  const time = parseISO(isoTimestamp);
  const isRecent = isToday(time) || isYesterday(time);
  return isRecent ? formatRelative(time, new Date()) : formatDate(isoTimestamp);
}
