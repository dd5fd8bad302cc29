import type { TextPage } from '../sheet-text';
import { parseHeading } from './sections';

const MIN_RIGHT_HEADING_COUNT = 2;
/** The share of lines that may cross the gap between two columns, as a title or a footer does. */
const MAX_CROSSING_SHARE = 0.1;
/** The second column starts in the middle of the page, as a share of the text's width. */
const SECOND_COLUMN_RANGE = { min: 0.4, max: 0.6 };

/** Puts the left column of a page whose sections stand side by side before the right one. */
export function orderColumns(page: TextPage): TextPage {
  const cells = page.flat();
  const width = cells.reduce((maxX, { endX }) => Math.max(maxX, endX), 0);
  const countCrossings = (splitX: number): number =>
    cells.filter(({ x, endX }) => x < splitX && endX > splitX).length;
  const [splitX] = [...new Set(cells.map(({ x }) => Math.floor(x)))]
    .filter((x) => x > width * SECOND_COLUMN_RANGE.min && x < width * SECOND_COLUMN_RANGE.max)
    .map((x) => ({ x, crossingCount: countCrossings(x) }))
    .filter(({ crossingCount }) => crossingCount <= page.length * MAX_CROSSING_SHARE)
    .sort((first, second) => first.crossingCount - second.crossingCount || second.x - first.x)
    .map(({ x }) => x);
  if (splitX === undefined) return page;

  const columns = [true, false].map((isLeft) =>
    page
      .map((line) => line.filter(({ x }) => x < splitX === isLeft))
      .filter((line) => line.length > 0),
  );
  const headingCounts = columns.map(
    (lines) => new Set(lines.flatMap((line) => parseHeading(line)?.topic ?? [])).size,
  );
  const [leftCount = 0, rightCount = 0] = headingCounts;
  return leftCount > 0 && rightCount >= MIN_RIGHT_HEADING_COUNT ? columns.flat() : page;
}
