import type { TextLine } from '../sheet-text';
import { SDS_TITLES } from '../vocabulary/document-kinds';
import { compactText, compileSearchPattern } from '../vocabulary/phrases';
import { isCompanyName, isContactDetail } from './companies';
import { findDates } from './dates';
import { isEmptyValue } from './fields';
import { startsWithLabel } from './labels';
import { parseHeading, type Outline } from './sections';

const MAX_TITLE_LENGTH = 100;
const LINES_BELOW_HEADING = 3;
const SDS_TITLE = compileSearchPattern(SDS_TITLES);
const HEADER_BOILERPLATE =
  /^\(?(?:acc\b|according|in accordance|conform|compli|prepared|per |this |may be|gemäß|selon|según|de acuerdo|page|seite|página|copyright|©|united states|english|continu|fortsetzung|suite|health$|fire$)|\b(?:rating|flammability|reactivity|classifications?|NFPA|HMIS|OSHA|WHMIS|GHS|REACH|CFR|M?SDS)\b|1907\/2006/i;

function isPlausibleName(text: string): boolean {
  return (
    /\p{L}{3}/u.test(text) &&
    text.length <= MAX_TITLE_LENGTH &&
    !HEADER_BOILERPLATE.test(text) &&
    !SDS_TITLE.test(compactText(text)) &&
    findDates(text.toLowerCase()).length === 0 &&
    ![isEmptyValue, startsWithLabel, isCompanyName, isContactDetail].some((predicate) =>
      predicate(text),
    )
  );
}

/** Returns the texts of `lines` that could be a name and are not the value of a label. */
function findFreeTexts(lines: TextLine[]): string[] {
  return lines
    .filter((line) => !parseHeading(line))
    .flatMap((line) =>
      line.filter(
        (cell, index) => !cell.text.startsWith(':') && !line[index - 1]?.text.endsWith(':'),
      ),
    )
    .map(({ text }) => text)
    .filter(isPlausibleName);
}

/**
 * Returns the unlabelled texts that may name the product, most likely first: under the
 * heading of section 1, then in the running header or footer, then at the top of the first page.
 */
export function findTitles(
  { identification, runningLines }: Outline,
  manufacturer: string | null,
): string[] {
  const headingIndex = identification.findIndex((line) => parseHeading(line));
  const linesBelow = identification
    .slice(headingIndex + 1, headingIndex + 1 + LINES_BELOW_HEADING)
    .map((line) => line.slice(0, 1));
  const titles = [
    ...findFreeTexts(linesBelow).slice(0, 1),
    ...findFreeTexts(runningLines),
    ...findFreeTexts(identification.slice(0, headingIndex + 1)).slice(0, 2),
  ];
  return titles.filter((title) => title !== manufacturer);
}
