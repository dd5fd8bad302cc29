import type { TextLine } from '../sheet-text';
import { attachColons, isWrappedLabel, parseLabel, splitAtLabels, startsWithLabel } from './labels';

/** In points. Cells whose starts differ by less are in one column. */
export const ALIGNMENT_TOLERANCE = 12;
/** In points. Text beyond a wider gap belongs to another column. */
export const MAX_WORD_GAP = 30;
const HAZARD_RATING =
  /^(?:health|fire|flammability|reactivity|special|hazard rating)[ :=-]*\d?$|^[0-4] ?[-=] ?(?:least|minimal|insignificant|slight|moderate|high|serious|severe|extreme)$/i;
/** A raised symbol is extracted as a line of its own. */
const TRADEMARK_SYMBOL = /^(?:[®™]|TM)$/;

/** Joins each label that wraps in a table's first column, such as "Other means of identification". */
function joinWrappedLabels(section: TextLine[]): TextLine[] {
  const lines = section.map((line) => [...line]);
  lines.forEach((line, lineIndex) => {
    const nextLine = lines[lineIndex + 1] ?? [];
    const [upper, lower] = [line[0], nextLine[0]];
    if (!upper || !lower || Math.abs(upper.x - lower.x) >= ALIGNMENT_TOLERANCE) return;

    // The value may follow the label's last word in the same cell.
    const [lowerWord = ''] = lower.text.split(' ');
    const isWrapped =
      isWrappedLabel(upper.text, lower.text) ||
      (isWrappedLabel(upper.text, lowerWord) && !startsWithLabel(lower.text));
    // A label that is alone on its line is a subheading.
    if (isWrapped && !(line.length === 1 && parseLabel(upper.text))) {
      line[0] = { ...upper, text: `${upper.text} ${lower.text}` };
      nextLine.shift();
    }
  });
  return lines;
}

/** Joins each label whose two words are so far apart that they are extracted as two cells. */
function joinSpacedLabels(line: TextLine): TextLine {
  const cells: TextLine = [];
  for (const cell of line) {
    const previous = cells.at(-1);
    const isNear = previous && cell.x - previous.endX < MAX_WORD_GAP;
    if (isNear && isWrappedLabel(previous.text, cell.text.replace(/:.*/, ''))) {
      cells.splice(-1, 1, { ...cell, x: previous.x, text: `${previous.text} ${cell.text}` });
    } else {
      cells.push(cell);
    }
  }
  return cells;
}

/** Returns `line` without the row of an NFPA or HMIS rating that stands to the right of its fields. */
function dropHazardRating(line: TextLine): TextLine {
  const ratingIndex = line.findIndex(({ text }) => HAZARD_RATING.test(text));
  return ratingIndex === -1 ? line : line.slice(0, ratingIndex);
}

/** Returns the lines of `section` with each label at the start of one cell. */
export function normalizeFieldLines(section: TextLine[]): TextLine[] {
  const textLines = section.filter(
    (line) => !line.every(({ text }) => TRADEMARK_SYMBOL.test(text)),
  );
  return joinWrappedLabels(textLines).map((line) =>
    attachColons(joinSpacedLabels(dropHazardRating(line))).flatMap(splitAtLabels),
  );
}
