import { findCellInColumn, type TextCell, type TextLine } from '../sheet-text';
import { EMPTY_VALUES, type FieldKind } from '../vocabulary/field-labels';
import { compactText, parsePhrases } from '../vocabulary/phrases';
import { attachColons, isWrappedLabel, parseLabel, splitAtLabels, startsWithLabel } from './labels';
import { parseHeading } from './sections';

export interface Field {
  kind: FieldKind;
  label: TextCell;
  /** The text beside and below the label, up to the next label. The value may end earlier. */
  rows: TextLine[];
}

/** In points. Cells whose starts differ by less are in one column. */
export const ALIGNMENT_TOLERANCE = 12;
const MAX_VALUE_INDENT = 220;
const HAZARD_RATING = /^(?:health|fire|flammability|reactivity|special|hazard rating)[ :=-]*\d?$/i;
const PLACEHOLDER = /^[[<][^\]>]*[\]>]$/;

const emptyValues = new Set(parsePhrases(EMPTY_VALUES));

export function isEmptyValue(text: string): boolean {
  if (PLACEHOLDER.test(text)) return true;
  return !/\d/.test(text) && (!/\p{L}/u.test(text) || emptyValues.has(compactText(text)));
}

/** Returns the leading cells of `cells` that are not labels. */
function takeValueCells(cells: TextCell[]): TextLine {
  const labelIndex = cells.findIndex(({ text }) => startsWithLabel(text));
  return labelIndex === -1 ? cells : cells.slice(0, labelIndex);
}

/** Returns the rows under `label` that start left of `columnEndX`, up to the next label. */
function takeRowsBelow(label: TextCell, columnEndX: number, linesBelow: TextLine[]): TextLine[] {
  const rows: TextLine[] = [];
  for (const line of linesBelow) {
    if (parseHeading(line)?.isNumbered) break;
    const cells = line.filter(({ x, endX }) => endX > label.x && x < columnEndX);
    if (cells.length === 0) continue;
    const isValueOfAnotherLabel = line.findLast(({ endX }) => endX <= label.x)?.text.endsWith(':');
    if (isValueOfAnotherLabel) break;
    const row = takeValueCells(cells);
    if (row.length === 0) break;
    rows.push(row);
  }
  return rows;
}

function readField(line: TextLine, label: TextCell, linesBelow: TextLine[]): Field | null {
  const parsedLabel = parseLabel(label.text);
  if (!parsedLabel) return null;
  const { kind, inlineValue } = parsedLabel;

  const cellsBeside = line.filter(({ x }) => x > label.x);
  const valuesBeside = takeValueCells(cellsBeside);
  const firstRow = inlineValue ? [{ ...label, text: inlineValue }, ...valuesBeside] : valuesBeside;
  const nextLabelX = cellsBeside.find(({ text }) => startsWithLabel(text))?.x ?? Infinity;
  const rowsBelow = takeRowsBelow(label, nextLabelX - ALIGNMENT_TOLERANCE, linesBelow);

  // In a table, text under the label is the next label, even if the vocabulary lacks it.
  const isTable = !inlineValue && firstRow.length > 0 && kind !== 'manufacturer';
  const maxRowX = (firstRow[0] ?? label).x + MAX_VALUE_INDENT;
  const endIndex = rowsBelow.findIndex(
    (row) => (isTable && findCellInColumn(row, label)) || row.every(({ x }) => x > maxRowX),
  );
  const rows = [firstRow, ...(endIndex === -1 ? rowsBelow : rowsBelow.slice(0, endIndex))];
  return { kind, label, rows: rows.filter((row) => row.length > 0) };
}

/** Joins each label that wraps in a table's first column, such as "Other means of identification". */
function joinWrappedLabels(section: TextLine[]): TextLine[] {
  const lines = section.map((line) => [...line]);
  lines.forEach((line, lineIndex) => {
    const nextLine = lines[lineIndex + 1] ?? [];
    const [upper, lower] = [line[0], nextLine[0]];
    if (!upper || !lower || line.length === 1) return;

    if (
      Math.abs(upper.x - lower.x) < ALIGNMENT_TOLERANCE &&
      isWrappedLabel(upper.text, lower.text)
    ) {
      line[0] = { ...upper, text: `${upper.text} ${lower.text}` };
      nextLine.shift();
    }
  });
  return lines;
}

/** Returns `line` without the row of an NFPA or HMIS rating that stands to the right of its fields. */
function dropHazardRating(line: TextLine): TextLine {
  const ratingIndex = line.findIndex(({ text }) => HAZARD_RATING.test(text));
  return ratingIndex === -1 ? line : line.slice(0, ratingIndex);
}

/** Returns the labelled fields of `section`, in reading order. */
export function findFields(section: TextLine[]): Field[] {
  const lines = joinWrappedLabels(section).map((line) =>
    attachColons(dropHazardRating(line)).flatMap(splitAtLabels),
  );
  return lines.flatMap((line, lineIndex) => {
    // A heading may stand in a column of its own, beside the section's first field.
    const cells = parseHeading(line)?.isNumbered
      ? line.slice(1).filter(({ text }) => /: ?\S/.test(text))
      : line;
    return cells.flatMap((cell) => readField(line, cell, lines.slice(lineIndex + 1)) ?? []);
  });
}

/** Returns the fields of section 1, then those of the page header, whose layout is less regular. */
export function findIdentificationFields(identification: TextLine[]): Field[] {
  const headingIndex = Math.max(
    identification.findIndex((line) => parseHeading(line)?.isNumbered),
    0,
  );
  return [identification.slice(headingIndex), identification.slice(0, headingIndex)].flatMap(
    findFields,
  );
}

/** Returns the fields of the given `kinds`, ordered by kind and then by position. */
export function selectFields(fields: Field[], kinds: FieldKind[]): Field[] {
  return kinds.flatMap((kind) => fields.filter((field) => field.kind === kind));
}
