import type { TextCell, TextPage } from '../sheet-text';
import type { SectionTopic } from '../vocabulary/section-headings';
import { parseHeading } from './sections';

const MIN_RIGHT_HEADING_COUNT = 2;
/** The share of lines that may cross the gap between two columns, as a title or a footer does. */
const MAX_CROSSING_SHARE = 0.1;
/** The second column starts in the middle of the page, as a share of the text's width. */
const SECOND_COLUMN_RANGE = { min: 0.4, max: 0.6 };

/** Returns the x near the middle of `page` at which a cell starts and the fewest cells cross. */
function findColumnBoundary(page: TextPage): number | undefined {
  const cells = page.flat();
  const width = cells.reduce((maxX, { endX }) => Math.max(maxX, endX), 0);
  const countCrossings = (splitX: number): number =>
    cells.filter(({ x, endX }) => x < splitX && endX > splitX).length;
  const boundaries = [...new Set(cells.map(({ x }) => Math.floor(x)))]
    .filter((x) => x > width * SECOND_COLUMN_RANGE.min && x < width * SECOND_COLUMN_RANGE.max)
    .map((x) => ({ x, crossingCount: countCrossings(x) }))
    .filter(({ crossingCount }) => crossingCount <= page.length * MAX_CROSSING_SHARE)
    .sort((first, second) => first.crossingCount - second.crossingCount || second.x - first.x);
  return boundaries[0]?.x;
}

function selectCells(page: TextPage, isSelected: (cell: TextCell) => boolean): TextPage {
  return page.map((line) => line.filter(isSelected)).filter((line) => line.length > 0);
}

function listTopics(column: TextPage): SectionTopic[] {
  return [...new Set(column.flatMap((line) => parseHeading(line)?.topic ?? []))];
}

/** Puts the left column of a page whose sections stand side by side before the right one. */
export function orderColumns(page: TextPage): TextPage {
  const splitX = findColumnBoundary(page);
  if (splitX === undefined) return page;

  const leftColumn = selectCells(page, ({ x }) => x < splitX);
  const rightColumn = selectCells(page, ({ x }) => x >= splitX);
  const rightTopics = listTopics(rightColumn);
  // Section 1 starts in the right half only if the headings are centered.
  const hasTwoColumns =
    rightTopics.length >= MIN_RIGHT_HEADING_COUNT &&
    rightTopics[0] !== 'identification' &&
    listTopics(leftColumn).length > 0;
  return hasTwoColumns ? [...leftColumn, ...rightColumn] : page;
}
