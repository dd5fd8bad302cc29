import { findCellInColumn, joinCells, type TextCell, type TextLine } from '../sheet-text';
import { EMPTY_VALUES, type FieldKind } from '../vocabulary/field-labels';
import { isFormText } from '../vocabulary/form-words';
import { compactText, parsePhrases } from '../vocabulary/phrases';
import { ALIGNMENT_TOLERANCE, MAX_WORD_GAP, normalizeFieldLines } from './field-lines';
import { isKnownLabel, parseLabel, startsWithLabel } from './labels';
import { parseHeading } from './sections';

export interface Field {
  kind: FieldKind;
  label: TextCell;
  /** The text beside and below the label, up to the next label. The value may end earlier. */
  rows: TextLine[];
  /** Where the next column starts, or infinity. */
  columnEndX: number;
}

/** The rows of the note beside the name on OSHA Form 174, which a long name runs into. */
const OSHA_FORM_NOTE =
  / (?:(?:or )?(?:no )?information is available|(?:the space must be )?marked to indicate).*/;
const MAX_VALUE_INDENT = 220;
const BARE_NAME_LABEL = /^(?:name|nom|nombre) ?(?::|$)/i;
export const SUPPLIER_KINDS: FieldKind[] = ['manufacturer', 'supplierHeading'];
const NAME_KINDS: FieldKind[] = ['productName', 'tradeName', 'identifier', 'manufacturer'];
const PLACEHOLDER = /^[[<][^\]>]*[\]>]$|^(?:see|refer to) .*\b(?:section|above|below|product)\b/i;

const emptyValues = new Set(parsePhrases(EMPTY_VALUES));

export function isEmptyValue(text: string): boolean {
  if (PLACEHOLDER.test(text)) return true;
  return !/\d/.test(text) && (!/\p{L}/u.test(text) || emptyValues.has(compactText(text)));
}

export function readRow(row: TextLine): string {
  const gapIndex = row.findIndex(({ x }, index) => x - (row[index - 1]?.endX ?? x) > MAX_WORD_GAP);
  return joinCells(gapIndex === -1 ? row : row.slice(0, gapIndex)).replace(OSHA_FORM_NOTE, '');
}

/** Returns the leading cells of `cells` that are not labels. */
function takeValueCells(cells: TextCell[]): TextLine {
  const labelIndex = cells.findIndex(({ text }) => startsWithLabel(text));
  return labelIndex === -1 ? cells : cells.slice(0, labelIndex);
}

/** Tests whether the cell beside `label` only resembles a label: "Velox: Base", "Emergency Eyewash". */
function isLabelLikeName(
  label: TextCell,
  [cell, nextCell]: TextCell[],
  nextLine: TextLine | undefined,
): boolean {
  if (!cell || !startsWithLabel(cell.text)) return false;
  if (isKnownLabel(cell.text) && (cell.text.includes(':') || isFormText(cell.text))) return false;
  const otherValues = [nextCell, findCellInColumn(nextLine, label)];
  return otherValues.every((other) => !other || startsWithLabel(other.text));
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

/** Returns the rows above a label that is centered vertically beside its value. */
function takeRowsAbove(
  label: TextCell,
  value: TextCell | undefined,
  linesAbove: TextLine[],
): TextLine[] {
  const isInValueColumn = ({ x }: TextCell): boolean =>
    x > label.endX && Math.abs(x - (value?.x ?? 0)) < 1;
  const labelIndex = linesAbove.findLastIndex(
    ([cell]) => !cell || !isInValueColumn(cell) || startsWithLabel(cell.text),
  );
  // After a field, such rows continue that field.
  const followsHeading = parseHeading(linesAbove[labelIndex] ?? [])?.isNumbered;
  return followsHeading ? linesAbove.slice(labelIndex + 1).map((line) => line.slice(0, 1)) : [];
}

function readField(label: TextCell, lines: TextLine[], lineIndex: number): Field | null {
  const parsedLabel = parseLabel(label.text);
  if (!parsedLabel) return null;
  const { kind, inlineValue } = parsedLabel;

  const [line = [], ...linesBelow] = lines.slice(lineIndex);
  const cellsBeside = line.filter(({ x }) => x > label.x);
  const hasLabelLikeName =
    !inlineValue && NAME_KINDS.includes(kind) && isLabelLikeName(label, cellsBeside, linesBelow[0]);
  const valuesBeside = hasLabelLikeName ? cellsBeside.slice(0, 1) : takeValueCells(cellsBeside);
  const firstRow = inlineValue ? [{ ...label, text: inlineValue }, ...valuesBeside] : valuesBeside;
  const nextLabelX = cellsBeside[valuesBeside.length]?.x ?? Infinity;
  const columnEndX = nextLabelX - ALIGNMENT_TOLERANCE;
  const rowsBelow = takeRowsBelow(label, columnEndX, linesBelow);

  // In a table, text under the label is the next label, even if the vocabulary lacks it.
  const isTable = !inlineValue && firstRow.length > 0 && kind !== 'manufacturer';
  const maxRowX = (firstRow[0] ?? label).x + MAX_VALUE_INDENT;
  const endIndex = rowsBelow.findIndex(
    (row) => (isTable && findCellInColumn(row, label)) || row.every(({ x }) => x > maxRowX),
  );
  const rowsAbove = takeRowsAbove(
    label,
    firstRow[0] ?? rowsBelow[0]?.[0],
    lines.slice(0, lineIndex),
  );
  const rows = [
    ...rowsAbove,
    firstRow,
    ...(endIndex === -1 ? rowsBelow : rowsBelow.slice(0, endIndex)),
  ];
  return { kind, label, rows: rows.filter((row) => row.length > 0), columnEndX };
}

/** Returns the labelled fields of `section`, in reading order. */
export function findFields(section: TextLine[]): Field[] {
  const lines = normalizeFieldLines(section);
  return lines.flatMap((line, lineIndex) => {
    // A heading may stand in a column of its own, beside the section's first field.
    const cells = parseHeading(line)?.isNumbered
      ? line.slice(1).filter(({ text }) => /: ?\S/.test(text))
      : line;
    return cells.flatMap((cell) => readField(cell, lines, lineIndex) ?? []);
  });
}

/** After the supplier's label, a bare "Name" is that of the company, and later that of a contact. */
function resolveBareNames(fields: Field[]): Field[] {
  const supplierIndex = fields.findIndex(({ kind }) => SUPPLIER_KINDS.includes(kind));
  return fields.flatMap((field, index): Field[] => {
    if (!BARE_NAME_LABEL.test(field.label.text)) return [field];
    const previous = fields[index - 1];
    if (previous && SUPPLIER_KINDS.includes(previous.kind) && previous.rows.length === 0)
      return [{ ...field, kind: 'manufacturer' }];
    return supplierIndex > 0 && index > supplierIndex ? [] : [field];
  });
}

/** Returns the fields of section 1, then those of the page header, whose layout is less regular. */
export function findIdentificationFields(identification: TextLine[]): Field[] {
  const headingIndex = Math.max(
    identification.findIndex((line) => parseHeading(line)?.isNumbered),
    0,
  );
  return [identification.slice(headingIndex), identification.slice(0, headingIndex)]
    .map(findFields)
    .flatMap(resolveBareNames);
}

/** Returns the fields of the given `kinds`, ordered by kind and then by position. */
export function selectFields(fields: Field[], kinds: FieldKind[]): Field[] {
  return kinds.flatMap((kind) => fields.filter((field) => field.kind === kind));
}
