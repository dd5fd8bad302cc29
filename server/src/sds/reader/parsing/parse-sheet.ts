import { createEmptyFacts, type SheetFacts } from '@reagentry/domain';
import { READER_VERSION } from '../reader-version';
import { joinCells, type TextPage } from '../sheet-text';
import { classifyDocument, hasText } from './classify-document';
import { orderColumns } from './columns';
import { findCompanies } from './companies';
import { describesMixture } from './composition';
import { readValues } from './field-values';
import { findFields, findIdentificationFields } from './fields';
import { computeFingerprint } from './fingerprint';
import { findKeywords } from './keywords';
import { applyKitCover } from './kit-cover';
import { detectLanguage } from './language';
import { findMentions } from './mentions';
import { findOtherNumbers, findPartNumbers } from './part-numbers';
import { findProductNames } from './product-names';
import { findRevisionDate } from './revision-date';
import { buildOutline } from './sections';
import { findSignalWord } from './signal-word';
import { findTitles } from './titles';

/** Sheets typed on East Asian keyboards end their labels with a full-width colon. */
function normalizeColons(page: TextPage): TextPage {
  return page.map((line) =>
    line.map((cell) => ({ ...cell, text: cell.text.replaceAll('：', ':') })),
  );
}

/** Derives the facts of a document from its positioned text. */
export function parseSheet(printedPages: TextPage[]): SheetFacts {
  const pages = printedPages.map(normalizeColons).map(orderColumns);
  const text = pages.flat().map(joinCells).join('\n');
  const emptyFacts = createEmptyFacts({ readerVersion: READER_VERSION, pageCount: pages.length });
  if (!hasText(text, pages.length)) return emptyFacts;

  const outline = buildOutline(pages);
  const { identification } = outline;
  const fields = findIdentificationFields(identification);
  const labelledName = findProductNames(fields, []).productName;
  const partNumbers = findPartNumbers(identification, fields, labelledName);
  const companies = findCompanies(outline, pages, fields, labelledName);
  const isSds = classifyDocument({
    text,
    outline,
    hasLabelledProduct: labelledName !== null || partNumbers.length > 0,
    hasManufacturer: companies.manufacturer !== null,
  });
  if (isSds === null) return emptyFacts;

  const language = detectLanguage(text);
  const textFingerprint = computeFingerprint(printedPages);
  const documentFacts = { ...emptyFacts, isSds, language, textFingerprint };
  if (!isSds) return documentFacts;

  const appearances = readValues([...fields, ...findFields(outline.properties)], ['appearance']);
  const facts: SheetFacts = {
    ...documentFacts,
    ...companies,
    mentions: findMentions(outline, fields),
    ...findProductNames(fields, findTitles(outline, companies.manufacturer)),
    partNumbers,
    otherNumbers: findOtherNumbers([...identification, ...outline.runningLines], partNumbers),
    uses: readValues(fields, ['use', 'description']),
    appearance: appearances.join('; '),
    keywords: findKeywords(outline),
    isMixture: describesMixture(outline.composition),
    revisionDate: findRevisionDate(pages, outline, language),
    signalWord: findSignalWord(outline.summary),
  };
  return applyKitCover(facts, outline.cover, pages);
}
