import type { SheetFacts } from '@reagentry/domain';
import { joinCells, type TextPage } from '../sheet-text';
import { KIT_COVER_PHRASES } from '../vocabulary/document-kinds';
import { compactText, compileSearchPattern } from '../vocabulary/phrases';
import { findFields } from './fields';
import { parseLabel } from './labels';
import { findPartNumbers } from './part-numbers';
import { findProductNames } from './product-names';
import { findLabelledSignalWord } from './signal-word';

const KIT_COVER_PHRASE = compileSearchPattern(KIT_COVER_PHRASES);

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
  if (!KIT_COVER_PHRASE.test(compactText(cover.map(joinCells).join()))) return facts;
  const fields = findFields(cover);
  const { productName } = findProductNames(fields, findTextAboveNumber(cover));
  if (!productName) return facts;

  const signalWords = pages.map(findLabelledSignalWord);
  return {
    ...facts,
    productName,
    otherNames: [facts.productName ?? [], facts.otherNames].flat(),
    partNumbers: [
      ...new Set([...findPartNumbers(cover, fields, productName), ...facts.partNumbers]),
    ],
    signalWord: signalWords.includes('Danger') ? 'Danger' : (signalWords.find(Boolean) ?? null),
  };
}
