import { endOfMonth, formatISO, parse } from 'date-fns';

export type ExpiryParseResult =
  | { kind: 'date'; isoDate: string }
  | { kind: 'ambiguous'; isoDates: string[] }
  | { kind: 'invalid' };

const MIN_YEAR = 1950;
const MAX_YEAR = 2100;

/** date-fns patterns, with single spaces for separators. `MMMM` also accepts an abbreviation. */
const COMMON_PATTERNS = [
  'yyyy M d',
  'yyyy MMMM d',
  'yyyy M',
  'yyyy MMMM',
  'd M yyyy',
  'd M yy',
  'd MMMM yyyy',
  'd MMMM yy',
  'MMMM d yyyy',
  'MMMM d yy',
  'MMMM yyyy',
  'MMMM yy',
  'M yyyy',
  'M yy',
];

function getPatterns(text: string): string[] {
  // Dotted dates never put the month first, and only hyphenated ones put a two-digit year first.
  const monthFirstPatterns = /\d\.\s*\d/.test(text) ? [] : ['M d yyyy', 'M d yy'];
  const yearFirstPatterns = /\b\d\d-\d\d-\d\d$/.test(text) ? ['yy M d'] : [];
  return [...COMMON_PATTERNS, ...monthFirstPatterns, ...yearFirstPatterns];
}

function normalizeDateText(text: string): string {
  const dateText = text
    .replace(/^exp[a-z]*/i, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/i, '$1')
    .replace(/sept(?![a-z])/i, 'sep')
    .replace(/\b((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/, '$1 $2 $3');
  return (dateText.match(/\d+|[a-z]+/gi) ?? []).join(' ');
}

/**
 * Parses an expiry date as people copy it from a label. A date without a day is the last day of
 * its month.
 *
 * @param today Sets the century of a two-digit year.
 */
export function parseExpiry(text: string, today: Date): ExpiryParseResult {
  const trimmedText = text.trim();
  const dateText = normalizeDateText(trimmedText);
  // date-fns would read a single digit as a year.
  const endsWithTwoDigits = /\d\d$/.test(dateText);

  const isoDates = new Set<string>();
  for (const pattern of getPatterns(trimmedText)) {
    if (pattern.endsWith(' yy') && !endsWithTwoDigits) continue;
    const date = parse(dateText, pattern, today);
    if (date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR) {
      const expiry = pattern.includes('d') ? date : endOfMonth(date);
      isoDates.add(formatISO(expiry, { representation: 'date' }));
    }
  }

  const [isoDate] = isoDates;
  if (!isoDate) return { kind: 'invalid' };
  return isoDates.size === 1
    ? { kind: 'date', isoDate }
    : { kind: 'ambiguous', isoDates: [...isoDates].sort() };
}
