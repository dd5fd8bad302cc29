import type { SheetFacts } from '@reagentry/domain';
import { joinCells, type TextPage } from '../sheet-text';
import { KIT_COVER_PHRASES } from '../vocabulary/document-kinds';
import { splitWords } from '../vocabulary/phrases';
import { findFields } from './fields';
import { parseLabel } from './labels';
import { findPartNumbers } from './part-numbers';
import { findProductNames } from './product-names';
import { findStrongestSignalWord } from './signal-word';

/** Compares whole words, because "is a kit" is also the start of "is a kitchen cleaner". */
function isKitCover(cover: TextPage): boolean {
  const padWords = (text: string): string => ` ${splitWords(text).join(' ')} `;
  const coverText = padWords(cover.map(joinCells).join(' '));
  return KIT_COVER_PHRASES.split(',').some((phrase) => coverText.includes(padWords(phrase)));
}

/** Returns the text above the first part number, where a cover without a name label has the name. */
function findTextAboveNumber(cover: TextPage): string[] {
  const numberIndex = cover.findIndex(
    ([cell]) => parseLabel(cell?.text ?? '')?.kind === 'partNumber',
  );
  const text = cover[numberIndex - 1]?.[0]?.text;
  return text && !text.includes(':') ? [text] : [];
}

/**
 * Returns the facts of a kit if `cover` introduces the sheets of its components, and otherwise
 * `facts`, which are those of the first sheet in `pages`.
 */
export function applyKitCover(facts: SheetFacts, cover: TextPage, pages: TextPage[]): SheetFacts {
  if (!isKitCover(cover)) return facts;
  const fields = findFields(cover);
  const { productName } = findProductNames(fields, findTextAboveNumber(cover));
  if (!productName) return facts;

  return {
    ...facts,
    productName,
    // The component's aliases lack its concentration, which the kit's name does not state either.
    otherNames: facts.productName ? [facts.productName] : [],
    synonyms: [],
    partNumbers: [
      ...new Set([...findPartNumbers(cover, fields, productName), ...facts.partNumbers]),
    ],
    signalWord: findStrongestSignalWord(pages.flat()) ?? facts.signalWord,
  };
}
