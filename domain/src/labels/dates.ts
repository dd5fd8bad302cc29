import { formatISO, getDaysInMonth, isExists } from 'date-fns';

const CENTURY = 2000;

function toIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Parses YYMMDD or YYYYMMDD to an ISO date, or null. Day 00 is the last day of the month. */
export function parseCalendarDate(digits: string): string | null {
  if (!/^(?:\d{6}|\d{8})$/.test(digits)) return null;
  const year = Number(digits.slice(0, -4)) + (digits.length === 6 ? CENTURY : 0);
  const monthIndex = Number(digits.slice(-4, -2)) - 1;
  const day = Number(digits.slice(-2)) || getDaysInMonth(new Date(year, monthIndex));
  return isExists(year, monthIndex, day) ? toIsoDate(new Date(year, monthIndex, day)) : null;
}

/** Parses YYJJJ, where JJJ is the day of the year, to an ISO date, or null. */
export function parseOrdinalDate(digits: string): string | null {
  if (!/^\d{5}$/.test(digits)) return null;
  const year = CENTURY + Number(digits.slice(0, 2));
  const date = new Date(year, 0, Number(digits.slice(2)));
  return date.getFullYear() === year ? toIsoDate(date) : null;
}
