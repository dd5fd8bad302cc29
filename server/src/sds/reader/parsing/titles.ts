import {
  findCellInColumn,
  HEADER_LINE_COUNT,
  joinCells,
  type TextCell,
  type TextLine,
} from '../sheet-text';
import { SDS_TITLES } from '../vocabulary/document-kinds';
import { isFormText } from '../vocabulary/form-words';
import { compactText, compileSearchPattern } from '../vocabulary/phrases';
import { isCompanyName, isContactDetail } from './companies';
import { findDates } from './dates';
import { NAME_ENDING } from './field-values';
import { isEmptyValue } from './fields';
import { isKnownLabel, startsWithLabel } from './labels';
import { parseHeading, type Outline } from './sections';

const MAX_TITLE_LENGTH = 100;
const LINES_BELOW_HEADING = 3;
const SDS_TITLE = compileSearchPattern(SDS_TITLES);
/** What surrounds the name in "Safety Data Sheet for: Velox" and "Velox MSDS". */
const TITLE_AFFIX =
  /^(?:(?:material )?safety data sheet|M?SDS)(?: ?[-–:]| for\b ?[-–:]?) ?|^for ?[-–:] ?|(?: [-–])? (?:(?:material )?safety data sheet|M?SDS)$/i;
/** The start of a legal note, a page number or a row of a hazard rating. */
const BOILERPLATE_START =
  /^\(?(?:acc\b|according|in accordance|conform|compli|prepared|per |this |may be|consulted|standard must|gemäß|selon|según|de acuerdo|page|seite|página|copyright|©|united states|english|continu|fortsetzung|suite|health$|fire$)/i;
const SENTENCE_FRAGMENT =
  /(?:(?:^|,? )\p{Ll}+){6}|(?: \p{Ll}+){3}\.(?: |$)|^(?:\S+ ){5}.*\.$|^\p{Ll}+ .*\.$|^(?:and|der|die|et) /u;
const RATING_OR_REGULATION =
  /\b(?:rating|flammability|reactivity|classifications?|NFPA|HMIS|OSHA|WHMIS|GHS|REACH|CFR|regulation|M?SDS)\b|1907\/2006|2020\/878|^[0-4] ?[-=] ?\p{L}+$|^OMB|\.(?:docx?|pdf|txt)$/iu;
const TOWN_AND_POSTAL_CODE = /^[\p{L} .]+, [\p{L} .,]+ (?:\d{5}|[A-Z]\d[A-Z] \d[A-Z]\d)\b/u;
const ADDRESS_LABEL = /\b(?:street|city|state|country|postal|contact)\b/i;
/** On a sheet whose first headings are unreadable, the ingredients follow the header directly. */
const INGREDIENT_TABLE = /\bCAS\b|hazardous (?:components|ingredients)/i;

function isPlausibleName(text: string): boolean {
  return (
    /\p{L}{3}/u.test(text) &&
    text.length <= MAX_TITLE_LENGTH &&
    !BOILERPLATE_START.test(text) &&
    !SENTENCE_FRAGMENT.test(text) &&
    !TOWN_AND_POSTAL_CODE.test(text) &&
    !RATING_OR_REGULATION.test(text) &&
    !SDS_TITLE.test(compactText(text)) &&
    findDates(text.toLowerCase()).length === 0 &&
    ![isEmptyValue, isFormText, startsWithLabel, isCompanyName, isContactDetail].some((predicate) =>
      predicate(text),
    )
  );
}

/** Returns the text of `cell`, and that text with the cell below it, onto which a title may wrap. */
function readTitle(cell: TextCell, nextLine: TextLine | undefined): string[] {
  const text = cell.text.replace(TITLE_AFFIX, '');
  if (!isPlausibleName(text)) return [];
  const nextText = findCellInColumn(nextLine, cell)?.text ?? '';
  if (NAME_ENDING.test(nextText)) return [`${text} ${nextText}`];
  return isPlausibleName(nextText) ? [text, `${text} ${nextText}`] : [text];
}

/** Returns the texts of `lines` that could be a name and are not the value of a label. */
function findFreeTexts(lines: TextLine[]): string[] {
  const textLines = lines.map((line) => (parseHeading(line) ? [] : line));
  return textLines.flatMap((line, lineIndex) =>
    line
      .filter(
        (cell, index) =>
          !cell.text.startsWith(':') &&
          !line[index - 1]?.text.endsWith(':') &&
          !line[index + 1]?.text.startsWith(':'),
      )
      .flatMap((cell) => readTitle(cell, textLines[lineIndex + 1])),
  );
}

/** Returns the value of a label that the vocabulary lacks. A name may itself hold a colon. */
function readUnknownField(line: TextLine): string[] {
  const text = line.map((cell) => cell.text).join(':');
  const [label = '', value = ''] = text.split(/ ?:[ :.]*/);
  if (isKnownLabel(label) || ADDRESS_LABEL.test(label) || !isPlausibleName(value)) return [];
  const isOneName = line[0]?.text.includes(':') && !isFormText(label);
  return isOneName ? [value, `${label} ${value}`].filter(isPlausibleName) : [value];
}

/**
 * Returns the unlabelled texts that may name the product, most likely first: under the heading of
 * section 1, then in the running header or footer, then at the top of the first page.
 */
export function findTitles(
  { identification, runningLines }: Outline,
  manufacturer: string | null,
): string[] {
  const headingIndex = identification.findIndex((line) => parseHeading(line));
  const linesBelow = identification.slice(headingIndex + 1, headingIndex + 1 + LINES_BELOW_HEADING);
  const headerLines = identification.slice(
    0,
    headingIndex === -1 ? HEADER_LINE_COUNT : headingIndex,
  );
  const tableIndex = headerLines.findIndex((line) => INGREDIENT_TABLE.test(joinCells(line)));
  const linesAbove = tableIndex === -1 ? headerLines : headerLines.slice(0, tableIndex);
  const titles = [
    ...findFreeTexts(linesBelow.map((line) => line.slice(0, 1))),
    ...[runningLines, linesAbove].flatMap(findFreeTexts),
    ...linesBelow.flatMap(readUnknownField),
  ];
  return titles.filter((title) => title !== manufacturer);
}
