import type { SheetFacts } from '@reagentry/domain';
import { READER_VERSION } from '../reader-version';
import { joinCells, type TextPage } from '../sheet-text';
import { classifyDocument, hasText } from './classify-document';
import { findCompanies } from './companies';
import { findSheetDates } from './date-roles';
import { findFields } from './fields';
import { computeFingerprint } from './fingerprint';
import { detectLanguage } from './language';
import { findDocumentNumbers, findPartNumbers } from './part-numbers';
import { findProductNames, findUnlabelledName } from './product-names';
import { findRevisionDate } from './revision-date';
import { buildOutline } from './sections';
import { findSignalWord } from './signal-word';

function createEmptyFacts(pageCount: number): SheetFacts {
  return {
    readerVersion: READER_VERSION,
    isSds: null,
    manufacturer: null,
    productName: null,
    partNumbers: [],
    revisionDate: null,
    language: null,
    signalWord: null,
    pageCount,
    textFingerprint: null,
    brand: null,
    otherManufacturers: [],
    otherNames: [],
    synonyms: [],
    documentNumbers: [],
  };
}

/** Derives the facts of a document from its positioned text. */
export function parseSheet(pages: TextPage[]): SheetFacts {
  const text = pages.flat().map(joinCells).join('\n');
  const emptyFacts = createEmptyFacts(pages.length);
  if (!hasText(text, pages.length)) return emptyFacts;

  const outline = buildOutline(pages);
  const { identification } = outline;
  const fields = findFields(identification);
  const names = findProductNames(fields);
  const partNumbers = findPartNumbers(identification, fields, names.productName);
  const companies = findCompanies(identification, pages, fields, names.productName);
  const isSds = classifyDocument({
    text,
    outline,
    hasLabelledProduct: names.productName !== null || partNumbers.length > 0,
    hasManufacturer: companies.manufacturer !== null,
  });
  if (isSds === null) return emptyFacts;

  const language = detectLanguage(text);
  const dates = findSheetDates(pages);
  const textFingerprint = computeFingerprint(pages, dates);
  const documentFacts = { ...emptyFacts, isSds, language, textFingerprint };
  if (!isSds) return documentFacts;

  return {
    ...documentFacts,
    ...companies,
    ...names,
    productName: names.productName ?? findUnlabelledName(identification, companies.manufacturer),
    partNumbers,
    documentNumbers: findDocumentNumbers(fields),
    revisionDate: findRevisionDate(dates, outline, language),
    signalWord: findSignalWord(outline.summary),
  };
}
