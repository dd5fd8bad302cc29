import { joinCells, type TextLine } from '../sheet-text';
import {
  CITATION_WORDS,
  GUIDE_PHRASES,
  LOOK_ALIKE_TITLES,
  SDS_SUBJECTS,
  SDS_TITLES,
} from '../vocabulary/document-kinds';
import {
  compactText,
  compilePrefixPattern,
  compileSearchPattern,
  parsePhrases,
} from '../vocabulary/phrases';
import { isCompanyName, isContactDetail } from './companies';
import { stripLabel } from './labels';
import { parseHeading, type Heading, type Outline } from './sections';

export interface DocumentEvidence {
  text: string;
  outline: Outline;
  hasLabelledProduct: boolean;
  hasManufacturer: boolean;
}

const TITLE_LINE_COUNT = 16;
const MAX_TITLE_LETTERS = 70;
const MAX_GUIDE_PHRASE_COUNT = 3;
const MIN_LETTERS_PER_PAGE = 10;
const MIN_GARBLED_LENGTH = 1000;
const MIN_WORD_SHARE = 0.1;
const MAX_VOWELLESS_SHARE = 0.2;

/** How many of the sixteen topics a document must cover, by the strength of the other evidence. */
const MIN_TOPIC_COUNTS = { form: 3, titled: 6, numbered: 8, untitled: 12 };
/** How many of `SDS_SUBJECTS` a document with fewer readable headings must mention. */
const MIN_SUBJECT_COUNTS = { titled: 14, untitled: 20 };

const SDS_TITLE = compilePrefixPattern(SDS_TITLES);
const SDS_TITLE_AFTER_NAME = compileSearchPattern(SDS_TITLES);
const LOOK_ALIKE_TITLE = compileSearchPattern(LOOK_ALIKE_TITLES);
/** A value that only a filled-in sheet has: a measured property, a CAS number or a stated absence. */
const FIELD_VALUE =
  /(?:flash ?point|boiling point|specific gravity|density)[^\n]{0,30}\d{2}|\b\d{2,7}-\d{2}-\d\b|(?:^|: )(?:not applicable|not available|none|n\/?a)\.?$/im;
const SUBJECT_PATTERNS = SDS_SUBJECTS.map(compileSearchPattern);
const GUIDE_PHRASE = new RegExp(compileSearchPattern(GUIDE_PHRASES), 'g');
const citationWords = parsePhrases(CITATION_WORDS);

/** A font without a character map yields symbols, or letters that form no words. */
function isGarbled(text: string): boolean {
  if (text.length < MIN_GARBLED_LENGTH) return false;
  const words = text.match(/[a-z]{4,}/gi) ?? [];
  const vowellessWords = words.filter((word) => !/[aeiouy]/i.test(word));
  return (
    words.join('').length < MIN_WORD_SHARE * text.length ||
    vowellessWords.length > MAX_VOWELLESS_SHARE * words.length
  );
}

export function hasText(text: string, pageCount: number): boolean {
  return text.replace(/\P{L}/gu, '').length >= MIN_LETTERS_PER_PAGE * pageCount;
}

function isCitation(text: string): boolean {
  return text.split(' ').some((word) => citationWords.includes(compactText(word)));
}

function hasShortTitle(texts: string[], pattern: RegExp): boolean {
  return texts
    .map(compactText)
    .some((text) => text.length <= MAX_TITLE_LETTERS && pattern.test(text));
}

/**
 * Classifies the first title above the first numbered section. One that follows a product's name
 * counts only if there is no other.
 */
function classifyTitle(lines: TextLine[]): 'sds' | 'lookAlike' | null {
  let hasTitleAfterName = false;
  for (const line of lines.slice(0, TITLE_LINE_COUNT)) {
    const heading = parseHeading(line);
    if (heading?.isNumbered && heading.hasKnownTitle) break;
    const texts = [joinCells(line), ...line.flatMap(({ text }) => text.split(/ [-–—|] /))];
    const titles = texts.filter((text) => !isCitation(text));
    if (titles.some((title) => SDS_TITLE.test(compactText(title)))) return 'sds';
    if (hasShortTitle(texts, LOOK_ALIKE_TITLE)) return 'lookAlike';
    hasTitleAfterName ||= hasShortTitle(titles, SDS_TITLE_AFTER_NAME);
  }
  return hasTitleAfterName ? 'sds' : null;
}

function countTopics(headings: Heading[]): number {
  return new Set(headings.filter(({ hasKnownTitle }) => hasKnownTitle).map(({ topic }) => topic))
    .size;
}

/** Tests for a company or its address inside section 1, which a poster about sheets lacks. */
function hasSupplierContact(identification: TextLine[]): boolean {
  const headingIndex = identification.findIndex((line) => parseHeading(line));
  const sectionCells = headingIndex === -1 ? [] : identification.slice(headingIndex).flat();
  return sectionCells.some(({ text }) => isContactDetail(text) || isCompanyName(stripLabel(text)));
}

function hasAddressOrCasNumber(identification: TextLine[]): boolean {
  return identification
    .flat()
    .some(({ text }) => isContactDetail(text) || /^CAS\b.{0,12}\d-\d{2}-\d$/.test(text));
}

/** Decides by structure. Some sheets have no title, and some other documents use it. */
function hasSdsStructure(evidence: DocumentEvidence): boolean {
  const { text, outline, hasLabelledProduct, hasManufacturer } = evidence;
  const title = classifyTitle(outline.identification) ?? classifyTitle(outline.runningLines);
  const compactedText = compactText(text);
  const guidePhraseCount = compactedText.match(GUIDE_PHRASE)?.length ?? 0;
  if (title === 'lookAlike' || guidePhraseCount > MAX_GUIDE_PHRASE_COUNT) return false;

  const topicCount = countTopics(outline.headings);
  const numberedTopicCount = countTopics(outline.headings.filter(({ isNumbered }) => isNumbered));
  const isIdentified =
    hasLabelledProduct ||
    hasSupplierContact(outline.identification) ||
    (title === 'sds' && hasAddressOrCasNumber(outline.identification) && FIELD_VALUE.test(text));
  const hasSubjects = (minCount: number): boolean =>
    SUBJECT_PATTERNS.filter((pattern) => pattern.test(compactedText)).length >= minCount &&
    FIELD_VALUE.test(text);
  const isNumberedForm =
    hasLabelledProduct && hasManufacturer && numberedTopicCount >= MIN_TOPIC_COUNTS.form;
  if (title === null) {
    const hasTopics =
      numberedTopicCount >= MIN_TOPIC_COUNTS.numbered || topicCount >= MIN_TOPIC_COUNTS.untitled;
    return hasTopics ? isIdentified : isNumberedForm && hasSubjects(MIN_SUBJECT_COUNTS.untitled);
  }
  const hasContent =
    topicCount >= MIN_TOPIC_COUNTS.titled || hasSubjects(MIN_SUBJECT_COUNTS.titled);
  return hasContent ? isIdentified : isNumberedForm;
}

/** Returns whether the document is an SDS, or null if its text is too garbled to tell. */
export function classifyDocument(evidence: DocumentEvidence): boolean | null {
  if (hasSdsStructure(evidence)) return true;
  return isGarbled(evidence.text) ? null : false;
}
