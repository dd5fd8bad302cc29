import { isKnownChemicalWord } from './chemicalTerms';
import { getCategory, isOfKind } from './productWords';
import type { SheetFacts } from './sheetFacts';

const UNITS = ['%', 'm', 'mm', 'n', 'ppm', 'w'];

/** In the name of a mixture, a word that only ends like a chemical is a trade word too. */
export function hasTradeWord(tokens: string[], { isMixture }: SheetFacts): boolean {
  return tokens.some(
    (token) =>
      isOfKind(token, 'other') ||
      (isMixture && isOfKind(token, 'chemical') && !isKnownChemicalWord(token)),
  );
}

/** Tests for two or more digits that are no percentage and no part of a viscosity such as 10W-30. */
function isModelNumber(token: string, index: number, tokens: string[]): boolean {
  return (
    /\d\d/.test(token) && !['%', 'w'].includes(tokens[index + 1] ?? '') && tokens[index - 1] !== 'w'
  );
}

/**
 * Tests for a number that identifies one product: "Velox 20" or "K67". That of "Gear oil 220" is a
 * grade, and a single digit, as in "Velox 1" or "2-cycle oil", is shared by a product line.
 */
export function hasModelNumber(tokens: string[], sheet: SheetFacts): boolean {
  if (tokens.some(isKnownChemicalWord) || !tokens.some(isModelNumber)) return false;
  const isGradeOrQuantity = tokens.some(
    (token) => getCategory(token) === 'lubricant' || UNITS.includes(token),
  );
  return hasTradeWord(tokens, sheet) || !isGradeOrQuantity;
}
