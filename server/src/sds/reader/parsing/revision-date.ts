import { joinCells, type TextPage } from '../sheet-text';
import type { DateRole } from '../vocabulary/date-words';
import { SDS_TITLES } from '../vocabulary/document-kinds';
import { compactText, compileSearchPattern } from '../vocabulary/phrases';
import type { SheetDate } from './date-roles';
import type { DateOrder } from './dates';
import { findAllDates } from './irregular-dates';
import type { Outline } from './sections';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
const CHRONOLOGICAL_ROLES: DateRole[] = ['creation', 'superseded', 'revision', 'print'];
const MAX_DATE_FIELD_LENGTH = 50;
const SDS_TITLE = compileSearchPattern(SDS_TITLES);

/** What the holder of a sheet adds after checking it. A maker's label has "on", "date" or a colon. */
const HOLDER_STAMP = /(?:^review|\breviewed) (?!on\b|date\b)[^:]*$/i;
const DATE_WORD = /\b(?:dated?|datum|fecha)\b/i;
const TIME_OF_DAY = /\d:\d{2}/;
/** A fertilizer's grade or a version, such as 10-10-10 or 1.2.10. */
const DATE_LIKE_CODE = /\b\d{1,2}[.-]\d{1,2}[.-]\d{2}\b/;
/** Authoring tools put the print date beside the locale: "EN (English US)", "en - US". */
const LOCALE = /^(?:[A-Z]{2} ?\([\p{L} ]+\)|[a-z]{2} ?- ?[A-Z]{2})$/u;
const DOCUMENT_ADDRESS = /file:\/\/|https?:\/\/[^/ ]+\/\S|\.(?:html?|aspx?|php)\b/i;
const EUROPEAN_REGULATION = /1907\/2006|2020\/878|2015\/830|453\/2010|91\/155/;
const US_REFERENCE = /\b[A-Z]{2},? +\d{5}\b|\bU\.?S\.?A\b|United States|OSHA|1910\.1200|HazCom/;
const NORTH_AMERICAN_PHONE = /\(\d{3}\) ?\d{3}-\d{4}|\b\d{3}[-.]\d{3}[-.]\d{4}\b/;

function isChronological(dates: SheetDate[], order: DateOrder): boolean {
  const readings = CHRONOLOGICAL_ROLES.flatMap(
    (role) => dates.find((date) => date.role === role)?.readings[order] ?? [],
  );
  return readings.every((reading, index) => reading >= (readings[index - 1] ?? ''));
}

function getRegionalOrder(outline: Outline, language: string | null): DateOrder {
  const text = outline.identification.map(joinCells).join('\n');
  if (EUROPEAN_REGULATION.test(text)) return 'dayFirst';
  const isAmerican =
    US_REFERENCE.test(text) || (language === 'en' && NORTH_AMERICAN_PHONE.test(text));
  return isAmerican ? 'monthFirst' : 'dayFirst';
}

/** Settles day and month by the first test that exactly one order passes. */
function resolveDate(date: SheetDate, dates: SheetDate[], regionalOrder: DateOrder): string | null {
  const sameFormatDates = dates.filter(({ separator }) => separator === date.separator);
  const tests: ((order: DateOrder) => boolean)[] = [
    (order) => date.readings[order] !== null,
    (order) =>
      sameFormatDates.every(({ role, readings }) => role === 'unlabelled' || readings[order]),
    (order) => date.separator === '.' && order === 'dayFirst',
    (order) => isChronological(dates, order),
    (order) => sameFormatDates.every(({ readings }) => readings[order]),
  ];
  const passingOrders = tests.map((test) => DATE_ORDERS.filter(test));
  return date.readings[passingOrders.find((orders) => orders.length === 1)?.[0] ?? regionalOrder];
}

function getAnyReading({ readings }: SheetDate): string | null {
  return readings.dayFirst ?? readings.monthFirst;
}

/** Returns the revision date among `dates`, else the issue date, else the creation date. */
function selectVersionDate(
  dates: SheetDate[],
  outline: Outline,
  regionalOrder: DateOrder,
): string | null {
  const resolveRole = (role: DateRole): string | null => {
    const candidates = dates.filter((date) => date.role === role);
    const headerDate = candidates.find(({ line }) => outline.identification.includes(line));
    // Elsewhere the dates may form a revision history, in either order.
    const readings = (headerDate ? [headerDate] : candidates).flatMap(
      (date) => resolveDate(date, dates, regionalOrder) ?? [],
    );
    return readings.sort().at(-1) ?? null;
  };
  const [revisionDate, issueDate] = [resolveRole('revision'), resolveRole('issue')];
  // A revision in section 16 that is not called a date may be an earlier one, or the template's.
  const hasOnlyHistory = dates
    .filter(({ role }) => role === 'revision')
    .every(({ line }) => outline.closing.includes(line) && !DATE_WORD.test(joinCells(line)));
  if (hasOnlyHistory && (issueDate ?? '') > (revisionDate ?? '')) return issueDate;
  return revisionDate ?? issueDate ?? resolveRole('creation');
}

/** Tests whether a page starts or ends with the address of a document, as a browser prints it. */
function isBrowserPrint(pages: TextPage[]): boolean {
  return pages
    .flatMap((page) => [page[0] ?? [], page.at(-1) ?? []])
    .some((line) => DOCUMENT_ADDRESS.test(joinCells(line)));
}

function isPrintStamp({ cell, line }: SheetDate): boolean {
  return TIME_OF_DAY.test(cell.text) || line.some(({ text }) => LOCALE.test(text));
}

/**
 * Returns an unlabelled date that follows the title or the word "date", else the only date of the
 * sheet, unless that may be a print stamp.
 */
function findDateline(dates: SheetDate[], pages: TextPage[]): SheetDate | undefined {
  const candidates = dates.filter(
    (date) =>
      date.role === 'unlabelled' && !isPrintStamp(date) && !DATE_LIKE_CODE.test(date.cell.text),
  );
  const hasBrowserStamp = isBrowserPrint(pages);
  const introducedDate = candidates.find(({ cell, line }) => {
    const text = joinCells(line.filter(({ x }) => x <= cell.x));
    return DATE_WORD.test(text) || (SDS_TITLE.test(compactText(text)) && !hasBrowserStamp);
  });
  const isOnlyDate = new Set(candidates.map(getAnyReading)).size === 1;
  const isPrintDate = dates.some(({ role }) => role === 'print') || hasBrowserStamp;
  return introducedDate ?? (isOnlyDate && !isPrintDate ? candidates[0] : undefined);
}

/** Returns the date of this version of the sheet. */
export function findRevisionDate(
  pages: TextPage[],
  outline: Outline,
  language: string | null,
): string | null {
  const dates = findAllDates(pages).filter(
    ({ role, cell }) => role !== 'unrelated' && !HOLDER_STAMP.test(cell.text),
  );
  const metadataLines = new Set([...outline.identification, ...outline.closing]);
  const marginReadings = dates.filter(({ isInPageMargin }) => isInPageMargin).map(getAnyReading);
  const isInRunningLine = (date: SheetDate): boolean =>
    date.isInPageMargin &&
    marginReadings.indexOf(getAnyReading(date)) !== marginReadings.lastIndexOf(getAnyReading(date));
  const metadataDates = dates.filter(
    (date) => metadataLines.has(date.line) || isInRunningLine(date),
  );
  // Elsewhere, a date inside a sentence belongs to a regulation or a study.
  const fieldDates = dates.filter(
    ({ cell }) => cell.text.replace(/\.{3,}/g, '').length <= MAX_DATE_FIELD_LENGTH,
  );

  const regionalOrder = getRegionalOrder(outline, language);
  const metadataDate = selectVersionDate(metadataDates, outline, regionalOrder);
  if (metadataDates.some(({ role }) => role === 'revision')) return metadataDate;
  // `metadataDate` is at most an issue date, which a revision must follow.
  const fieldDate = selectVersionDate(fieldDates, outline, regionalOrder);
  const labelledDate = (fieldDate ?? '') > (metadataDate ?? '') ? fieldDate : metadataDate;
  if (labelledDate) return labelledDate;

  const dateline = findDateline(
    fieldDates.filter(({ isInPageMargin, line }) => isInPageMargin || metadataLines.has(line)),
    pages,
  );
  return dateline ? resolveDate(dateline, dates, regionalOrder) : null;
}
