import { isExists } from 'date-fns/isExists';
import { MONTH_NAMES } from '../vocabulary/date-words';
import { parsePhrases } from '../vocabulary/phrases';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface DateMatch {
  startIndex: number;
  /** The end of the date, and of a time of day that follows it. */
  endIndex: number;
  /** The ISO 8601 date under each order, or null where that order gives no valid date. */
  readings: Record<DateOrder, string | null>;
  /** The separator of a numeric date that ends in its year. Other dates have one reading. */
  separator?: string;
}

/** Two-digit years from this one on are in the twentieth century. */
const CENTURY_PIVOT = 70;

const monthsByName = new Map(
  MONTH_NAMES.flatMap((names, index) => parsePhrases(names).map((name) => [name, index + 1])),
);

const MONTH = `(?<![a-z])(?<month>${[...monthsByName.keys()].join('|')})(?![a-z])`;
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th|er|o)?';
const FULL_YEAR = '(?<year>(?:19|20)\\d{2})';
const YEAR = '(?<year>(?:19|20)?\\d{2})';
const GAP = '(?:[ ,./-]{0,3}| de | del | of )';
const WEEKDAY = '(?:[a-z]{3,6}day,? )?';
const TIME = '(?:[ ,t]{1,2}(?:at )?\\d{1,2}:\\d{2}(?::\\d{2})?(?: ?[ap]m)?)?';
const DATE_PATTERNS = [
  `${FULL_YEAR} ?[./-] ?(?<month>\\d{1,2}) ?[./-] ?${DAY}`,
  `${DAY} ?(?<separator>[./-]) ?(?<month>\\d{1,2}) ?\\k<separator> ?${YEAR}`,
  `${MONTH}${GAP}${DAY}[ ,./-]{1,3}${FULL_YEAR}`,
  `${DAY}${GAP}${MONTH}${GAP}${YEAR}`,
  `${FULL_YEAR}${GAP}${MONTH}${GAP}${DAY}`,
].map((source) => new RegExp(`${WEEKDAY}(?<!\\d[./-]?)${source}(?![./-]?\\d)${TIME}`, 'g'));

function formatIsoDate(year: number, month: number, day: number): string | null {
  const century = year >= CENTURY_PIVOT ? 1900 : 2000;
  const fullYear = year < 100 ? century + year : year;
  if (!isExists(fullYear, month - 1, day)) return null;
  return [fullYear, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function toDateMatch(match: RegExpExecArray): DateMatch {
  const { year, month = '', day, separator } = match.groups ?? {};
  const monthNumber = monthsByName.get(month) ?? Number(month);
  const dayFirst = formatIsoDate(Number(year), monthNumber, Number(day));
  const monthFirst = separator ? formatIsoDate(Number(year), Number(day), monthNumber) : dayFirst;
  return {
    startIndex: match.index,
    endIndex: match.index + match[0].length,
    readings: { dayFirst, monthFirst },
    separator,
  };
}

/** Returns the complete dates in `foldedText`, from left to right. */
export function findDates(foldedText: string): DateMatch[] {
  if (!/\d{2}/.test(foldedText)) return [];
  const dates: DateMatch[] = [];
  for (const match of DATE_PATTERNS.flatMap((pattern) => [...foldedText.matchAll(pattern)])) {
    const date = toDateMatch(match);
    const overlapsEarlierMatch = dates.some(
      ({ startIndex, endIndex }) => startIndex < date.endIndex && endIndex > date.startIndex,
    );
    if (!overlapsEarlierMatch && Object.values(date.readings).some(Boolean)) dates.push(date);
  }
  return dates.sort((first, second) => first.startIndex - second.startIndex);
}
