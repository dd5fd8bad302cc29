import { joinCells, type TextLine } from '../sheet-text';

const CAS_NUMBER = /(?<![\d-])0*(\d{2,7}-\d{2}-\d)(?![\d-])/g;
/** A percentage, or the upper end of a range such as "10 - 30". */
const SHARE = /\b(\d{1,3})(?:[.,]\d+)? ?%|\b\d{1,2} ?[-–] ?[<≤]? ?(\d{1,3})(?![\d-])/g;
const MIN_PURE_PERCENTAGE = 90;

/** Tests whether the composition section lists several substances, or one that is diluted. */
export function describesMixture(composition: TextLine[]): boolean {
  const text = composition.map(joinCells).join('\n');
  const casNumbers = new Set([...text.matchAll(CAS_NUMBER)].map(([, number]) => number));
  const percentages = [...text.replace(/\d+-\d+-[\dX-]+/g, '').matchAll(SHARE)].map(
    ([, percentage, rangeEnd]) => Number(percentage ?? rangeEnd),
  );
  return percentages.length > 0
    ? Math.max(...percentages) < MIN_PURE_PERCENTAGE || casNumbers.size > 1
    : casNumbers.size > 1;
}
