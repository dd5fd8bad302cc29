import { foldText } from '@reagentry/domain';
import {
  FOOTER_LINE_COUNT,
  HEADER_LINE_COUNT,
  joinCells,
  type TextCell,
  type TextLine,
  type TextPage,
} from '../sheet-text';
import { compactText, compilePrefixPattern, parsePhrases } from '../vocabulary/phrases';
import {
  FULL_IDENTIFICATION_HEADINGS,
  SECTION_HEADINGS,
  SECTION_NUMBER_WORDS,
  SECTION_WORDS,
  type SectionTopic,
} from '../vocabulary/section-headings';

export interface Heading {
  topic: SectionTopic;
  isNumbered: boolean;
  /** False if the section's number alone gives its topic. */
  hasKnownTitle: boolean;
}

export interface Outline {
  headings: Heading[];
  /** The first page, if the sheet starts on a later one. */
  cover: TextPage;
  /** The identification section, with the page header above it. */
  identification: TextLine[];
  composition: TextLine[];
  /** The section on physical and chemical properties. */
  properties: TextLine[];
  /** The lines in the margins of the first pages that repeat, as a running header or footer does. */
  runningLines: TextLine[];
  /** Everything before the first-aid section, which is where label elements are printed. */
  summary: TextLine[];
  /** The "other information" section. */
  closing: TextLine[];
}

const MAX_HEADING_LETTERS = 110;
const MIN_WRAPPED_HEADING_LENGTH = 50;
const MAX_IDENTIFICATION_LINES = 100;
const MAX_SECTION_LINES = 40;
const MIN_CONTENTS_LENGTH = 5;
const MAX_SUMMARY_LINES = 250;
const TOPICS_AFTER_IDENTIFICATION: SectionTopic[] = ['hazards', 'composition', 'firstAid'];

const SPACED_SECTION_WORDS = parsePhrases(SECTION_WORDS).map((word) => [...word].join(' ?'));
const NUMBER_WORDS = parsePhrases(SECTION_NUMBER_WORDS);
const SECTION_NUMBER = new RegExp(
  `^[^a-z0-9]*(?:(?:\\d{1,2}\\. ?)?(?:${SPACED_SECTION_WORDS.join('|')})[^a-z0-9]*)?` +
    `(?:\\d ?\\d?(?:\\.0)?(?! ?\\.? ?\\d)|(?:[ivx]{1,4}|${NUMBER_WORDS.join('|')})\\b|[a-p]\\. )`,
);
/** Whatever their titles, section 1 identifies the product and section 2 follows it. */
const NUMBER_PATTERNS: { topic: SectionTopic; pattern: RegExp }[] = [
  { topic: 'identification', pattern: /^(?:section|rubrique|abschnitt|seccion)(?:0?1|i|one)$/ },
  { topic: 'hazards', pattern: /^(?:section|rubrique|abschnitt|seccion)(?:0?2|ii|two)$/ },
];
/** What follows the number where a sentence cites a section. */
const CROSS_REFERENCE = /^\p{Ll}|[\dI][.,)]* \p{Ll}|[.,)]$/u;
const HAZARD_RATING_ROW = /^[0-4] (?:health|fire) hazard(?: rating| \d)?$/;
const TOPIC_PATTERNS = Object.entries(SECTION_HEADINGS).map(([topic, phrases]) => ({
  topic: topic as SectionTopic,
  pattern: compilePrefixPattern(phrases),
}));
const identificationHeadings = parsePhrases(FULL_IDENTIFICATION_HEADINGS);

export function parseHeading(line: TextLine): Heading | null {
  // Some generators print the number twice, as in "2. SECTION 2".
  const text = foldText(joinCells(line)).replace(/^\d+\.? (?=[a-z]+ \d)/, '');
  const title = text.replace(SECTION_NUMBER, '');
  const compactTitle = compactText(title);
  if (compactTitle.length > MAX_HEADING_LETTERS || HAZARD_RATING_ROW.test(text)) return null;
  const topic = TOPIC_PATTERNS.find(({ pattern }) => pattern.test(compactTitle))?.topic;
  if (topic) return { topic, isNumbered: title !== text, hasKnownTitle: true };
  if (title === text) return null;

  const number = text.slice(0, text.length - title.length).replace(/[^a-z\d]/g, '');
  const numberTopic = NUMBER_PATTERNS.find(({ pattern }) => pattern.test(number))?.topic;
  return numberTopic && !CROSS_REFERENCE.test(joinCells(line))
    ? { topic: numberTopic, isNumbered: true, hasKnownTitle: false }
    : null;
}

function findSecondColumnHeadings(lines: TextLine[]): Heading[] {
  return lines
    .flatMap((line) => line.slice(1))
    .flatMap((cell) => parseHeading([cell]) ?? [])
    .filter(({ isNumbered }) => isNumbered);
}

/** Tests whether `line` is the end of section 1's long heading, such as "COMPANY/UNDERTAKING". */
function isWrappedHeading(line: TextLine, headingLine: TextLine): boolean {
  const text = joinCells(line);
  return (
    joinCells(headingLine).length >= MIN_WRAPPED_HEADING_LENGTH &&
    !text.includes(':') &&
    identificationHeadings.some((heading) => heading.endsWith(compactText(text)))
  );
}

function getMarginLines(page: TextPage): TextLine[] {
  return [...page.slice(0, HEADER_LINE_COUNT), ...page.slice(-FOOTER_LINE_COUNT)];
}

/** Returns the cells in the margins of the second page that most other pages repeat. */
function findRunningLines(pages: TextPage[]): TextLine[] {
  const marginTexts = pages.map((page) =>
    getMarginLines(page)
      .flat()
      .map(({ text }) => text),
  );
  const minPageCount = Math.max(2, Math.ceil(pages.length * 0.6));
  const isRepeated = ({ text }: TextCell): boolean =>
    marginTexts.filter((texts) => texts.includes(text)).length >= minPageCount;
  return getMarginLines(pages[1] ?? [])
    .map((line) => line.filter(isRepeated))
    .filter((line) => line.length > 0);
}

/** Drops the first `headings` if they follow one another line by line, and are then repeated. */
function skipContentsList<Located extends Heading & { lineIndex: number }>(
  headings: Located[],
): Located[] {
  const repeatIndex = headings.findIndex(
    ({ topic }, index) => index > 0 && topic === headings[0]?.topic,
  );
  const listLineCount = (headings[repeatIndex - 1]?.lineIndex ?? 0) - (headings[0]?.lineIndex ?? 0);
  const isContentsList = repeatIndex >= MIN_CONTENTS_LENGTH && listLineCount < 2 * repeatIndex;
  return isContentsList ? headings.slice(repeatIndex) : headings;
}

/** Finds the section headings, and the parts of the document that fields are read from. */
export function buildOutline(pages: TextPage[]): Outline {
  const lines = pages.flat();
  const headings = lines.flatMap((line, lineIndex) => {
    const heading = parseHeading(line);
    return heading ? [{ ...heading, line, lineIndex }] : [];
  });
  // Where sections are numbered, an unnumbered match is a subheading or a field's label.
  const numberedHeadings = headings.filter(({ isNumbered }) => isNumbered);
  const sections = skipContentsList(numberedHeadings.length >= 3 ? numberedHeadings : headings);

  // A cover letter may precede the page on which the sheet starts.
  const opening =
    sections[0]?.topic === 'identification' && sections[0].hasKnownTitle ? sections[0] : undefined;
  const openingPageIndex = opening ? pages.findIndex((page) => page.includes(opening.line)) : 0;
  const startIndex = pages.slice(0, openingPageIndex).flat().length;
  const sliceUntil = (topics: SectionTopic[], maxLineCount: number): TextLine[] => {
    const endIndex = sections.find(({ topic }) => topics.includes(topic))?.lineIndex;
    return lines.slice(startIndex, endIndex).slice(0, maxLineCount);
  };
  const identification = sliceUntil(TOPICS_AFTER_IDENTIFICATION, MAX_IDENTIFICATION_LINES).filter(
    (line) =>
      !(opening && line === lines[opening.lineIndex + 1] && isWrappedHeading(line, opening.line)),
  );
  const sliceSection = (topic: SectionTopic): TextLine[] => {
    const headingIndex =
      sections.find((section) => section.topic === topic)?.lineIndex ?? lines.length;
    const endIndex = sections.find(
      (section) => section.lineIndex > headingIndex && section.topic !== topic,
    )?.lineIndex;
    return lines.slice(headingIndex + 1, endIndex).slice(0, MAX_SECTION_LINES);
  };
  const closingIndex = sections.findLast(({ topic }) => topic === 'other')?.lineIndex;

  return {
    headings: [...headings, ...findSecondColumnHeadings(lines)],
    cover: pages.slice(0, openingPageIndex)[0] ?? [],
    identification,
    composition: sliceSection('composition'),
    properties: sliceSection('properties'),
    runningLines: findRunningLines(pages.slice(openingPageIndex)),
    summary: sliceUntil(['firstAid'], MAX_SUMMARY_LINES),
    closing: closingIndex === undefined ? (pages.at(-1) ?? []) : lines.slice(closingIndex),
  };
}
