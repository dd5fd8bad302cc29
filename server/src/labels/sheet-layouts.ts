import { LABELS_PER_SHEET, type LabelTemplate } from '@reagentry/domain';

const INCH = 72;
const MILLIMETER = INCH / 25.4;

/** In points, from the page's top left corner. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface SheetLayout {
  displayName: string;
  paperSize: 'LETTER' | 'A4';
  columnCount: number;
  /** The distance between the left edges of neighboring labels. Rows have no gap. */
  columnPitch: number;
  firstLabel: Rectangle;
}

export const SHEET_LAYOUTS: Record<LabelTemplate, SheetLayout> = {
  avery5160: {
    displayName: 'Avery 5160 (Letter)',
    paperSize: 'LETTER',
    columnCount: 3,
    columnPitch: 2.75 * INCH,
    firstLabel: { x: 0.1875 * INCH, y: 0.5 * INCH, width: 2.625 * INCH, height: INCH },
  },
  averyL7160: {
    displayName: 'Avery L7160 (A4)',
    paperSize: 'A4',
    columnCount: 3,
    columnPitch: 66 * MILLIMETER,
    firstLabel: {
      x: 7.25 * MILLIMETER,
      y: 15.15 * MILLIMETER,
      width: 63.5 * MILLIMETER,
      height: 38.1 * MILLIMETER,
    },
  },
};

/** Returns the bounds, on its own page, of the label at `labelIndex`, counted across pages. */
export function getLabelBounds(template: LabelTemplate, labelIndex: number): Rectangle {
  const { columnCount, columnPitch, firstLabel } = SHEET_LAYOUTS[template];
  const indexOnPage = labelIndex % LABELS_PER_SHEET[template];
  return {
    ...firstLabel,
    x: firstLabel.x + (indexOnPage % columnCount) * columnPitch,
    y: firstLabel.y + Math.floor(indexOnPage / columnCount) * firstLabel.height,
  };
}
