import type { TextCell, TextLine, TextPage } from '../sheet-text';

/** A string as the PDF draws it. Lengths are in points, from the page's top left corner. */
export interface TextRun {
  text: string;
  x: number;
  baselineY: number;
  width: number;
  fontSize: number;
}

// Thresholds, as multiples of the font size.
const BASELINE_TOLERANCE = 0.5;
const WORD_GAP = 0.12;
const CELL_GAP = 1.0;
const OVERPRINT_OFFSET = 0.1;

function groupByBaseline(runs: TextRun[]): TextRun[][] {
  const groups: TextRun[][] = [];
  for (const run of runs.toSorted((first, second) => first.baselineY - second.baselineY)) {
    const group = groups.at(-1);
    const anchor = group?.[0];
    const tolerance = BASELINE_TOLERANCE * Math.min(run.fontSize, 2 * (anchor?.fontSize ?? 0));
    if (anchor && run.baselineY - anchor.baselineY <= tolerance) group.push(run);
    else groups.push([run]);
  }
  return groups;
}

/** Some generators simulate bold type by drawing a string twice, slightly offset. */
function isOverprint(run: TextRun, previous: TextRun): boolean {
  return run.text === previous.text && run.x - previous.x < OVERPRINT_OFFSET * run.fontSize;
}

function mergeIntoCells(runs: TextRun[]): TextLine {
  const cells: TextCell[] = [];
  let previous: TextRun | undefined;
  for (const run of runs.toSorted((first, second) => first.x - second.x)) {
    if (previous && isOverprint(run, previous)) continue;
    const cell = cells.at(-1);
    const gap = cell ? (run.x - cell.endX) / run.fontSize : Infinity;
    const endX = run.x + run.width;
    if (cell && gap < CELL_GAP) {
      cell.text += gap > WORD_GAP ? ` ${run.text}` : run.text;
      cell.endX = Math.max(cell.endX, endX);
    } else {
      cells.push({ text: run.text, x: run.x, endX });
    }
    previous = run;
  }
  return cells.map((cell) => ({ ...cell, text: cell.text.replace(/\s+/g, ' ').trim() }));
}

/** Orders runs by position. A PDF's drawing order often separates a label from its value. */
export function layoutPage(runs: TextRun[]): TextPage {
  // PostgreSQL stores neither NUL nor a lone surrogate, and fonts without a character map yield both.
  const printableRuns = runs
    .map((run) => ({ ...run, text: run.text.replace(/[\p{Cc}\p{Cs}\p{Co}]/gu, ' ') }))
    .filter((run) => run.text.trim() !== '');
  return groupByBaseline(printableRuns).map(mergeIntoCells);
}
