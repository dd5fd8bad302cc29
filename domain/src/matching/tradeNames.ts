import { isKnownChemicalWord } from './chemicalTerms';
import { isNumber } from './productName';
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

/** Tests for a number that identifies one product: "Velox 2" or "K67", but not "Gear oil 220". */
export function hasModelNumber(tokens: string[], sheet: SheetFacts): boolean {
  if (tokens.some(isKnownChemicalWord)) return false;
  if (hasTradeWord(tokens, sheet)) {
    // Neither "10%" nor "3 in 1" is a model.
    return tokens.some(
      (token, index) => isNumber(token) && tokens[index + 1] !== '%' && !tokens.includes('in'),
    );
  }
  const isGradeOrQuantity = tokens.some(
    (token) => getCategory(token) === 'lubricant' || UNITS.includes(token),
  );
  return !isGradeOrQuantity && tokens.some((token) => /\d\d/.test(token));
}
