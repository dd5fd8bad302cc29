/** A run of text that a wide gap separates from its neighbors on the line. */
export interface TextCell {
  text: string;
  /** Distance of the cell's start from the page's left edge, in points. */
  x: number;
  endX: number;
}

/** The cells that share a baseline, from left to right. */
export type TextLine = TextCell[];

/** The lines of a page, from top to bottom. */
export type TextPage = TextLine[];

export const HEADER_LINE_COUNT = 8;
export const FOOTER_LINE_COUNT = 5;

export function joinCells(line: TextLine): string {
  return line.map((cell) => cell.text).join(' ');
}

/** Returns the cell of `line` that overlaps `cell` horizontally. */
export function findCellInColumn(line: TextLine | undefined, cell: TextCell): TextCell | undefined {
  return line?.find(({ x, endX }) => x < cell.endX && endX > cell.x);
}
