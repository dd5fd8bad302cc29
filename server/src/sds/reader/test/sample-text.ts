import type { TextPage } from '../sheet-text';

export const CHARACTER_WIDTH = 4.8;

/** Lays out monospaced text as a page. Two or more spaces separate cells. */
export function toPage(text: string): TextPage {
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) =>
      [...line.matchAll(/\S+(?: \S+)*/g)].map((match) => ({
        text: match[0],
        x: match.index * CHARACTER_WIDTH,
        endX: (match.index + match[0].length) * CHARACTER_WIDTH,
      })),
    );
}

export const IDENTIFICATION = `
    Product name: Bench Cleaner
    Company: Northfield Inc.`;

export const LATER_SECTIONS = `
    3. Composition/information on ingredients
    4. First-aid measures
    Rinse the skin with water, and call a doctor if it is sore.
    5. Fire-fighting measures
    6. Accidental release measures
    7. Handling and storage
    8. Exposure controls/personal protection
    9. Physical and chemical properties
    10. Stability and reactivity
    11. Toxicological information
    12. Ecological information
    13. Disposal considerations
    14. Transport information
    15. Regulatory information
    16. Other information`;

/** Builds the text of an English sheet around the given parts. */
export function buildSheetText({
  header = '',
  identification = IDENTIFICATION,
  hazards = '',
  closing = '',
} = {}) {
  return `
    SAFETY DATA SHEET
    ${header}
    1. Identification
    ${identification}
    2. Hazards identification
    ${hazards}
    ${LATER_SECTIONS}
    ${closing}`;
}
