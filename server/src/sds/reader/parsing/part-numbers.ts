import type { TextLine } from '../sheet-text';
import { isContactDetail } from './companies';
import { isEmptyValue, selectFields, type Field } from './fields';

const MAX_NUMBER_COUNT = 500;
const MIN_MODEL_LIST_LENGTH = 3;
/** Punctuation, a conjunction, or a slash between two long numbers. "4410 - LV" is one number. */
const LIST_SEPARATOR =
  /[,;|•*()]|\s[/&]\s|\s[–-]\s(?![A-Z]{1,4}$)|\s(?:and|AND|et|und|y|or)\s|(?<=\w{4})\/(?=\w*\d{4})/;
/** A pack size or a concentration: 500 ml, 4 x 1 gal, 37%. */
const QUANTITY =
  /(?<![\w.-])(?:\d+ ?x ?)?\d{1,3}(?:\.\d+)? ?(?:ml|l|k?g|(?:fl\.? ?|wt\.? ?)?oz|lbs?|gal\w*|%)(?![\w-])|\b(?:case|box|pack) of \d+/gi;
/** A labelled number from a register, such as "CAS No. 67-64-1". */
const FOREIGN_IDENTIFIER = /\b(?:CAS|UN|EC|EPA|UFI|EINECS)\b[\s#:.-]*(?:No\.?)?\s*[\w-]+/g;
/** A CAS, EC, UN, food additive or refrigerant number, or a molecular formula. */
const CHEMICAL_IDENTIFIER =
  /(?:^|\s)(?:\d+-\d{2}-\d|\d{3}-\d{3}-\d|UN ?\d{4}|[ER][ -]?\d{3}[a-z]?|(?:[A-Z][a-z]?\d{0,2}){2,12})(?:$|[,;])/;
const PHONE_NUMBER =
  /(?:\(\d{3}\) ?|\b1-\d{3}-|\b8(?:00|66|77|88)-)\d{3}-\d{4}\b|(?<!\w)\+\d[\d ()-]{8,20}/g;
const SECTION_REFERENCE = /\b(?:section|rubrique|Abschnitt|sección) \d{1,2}\b/gi;
const TYPOGRAPHIC_HYPHEN = / ?[\u2010\u2011\u2212](?=\w)|[\u2010\u2011]|\b[\u00ad\u2013]\b/g;
/** The words after a number, unless another number follows them. */
const TRAILING_DESCRIPTION = /(?<=\d{4}) (?=.{0,30}\p{L}{5})(?!.*\d{3}).*/u;
const CODE = /^[A-Z\d][\w./+-]{1,39}$/i;
/** A part number without digits, such as Triple-D. */
const WORD_CODE = /^[A-Z][A-Za-z]*[A-Z-][A-Za-z-]+$/;
/** The letters that may stand apart from a number, as in "HI 7007". */
const LETTER_CODE = /^[A-Z]{1,4}(?:-[A-Za-z]{1,4})?$/;
/** Marks a cell whose numbers, and those of the next cell, are dates, laws or telephone numbers. */
const UNRELATED_NUMBER_LABEL =
  /\b(?:date|datum|fecha|CFR|HazCom|OSHA|WHMIS|REACH|CAS|box|suite)\b|revis|regulat|verordnung|règlement|reglamento|phone|emergency|chemtrec|\d\/20\d\d\b/i;
/** Three digits in a row, or three characters of which one is a letter. */
const DISTINCT_CODE = /\d{3}|^(?=.{3})(?=.*[a-z])/i;
const CAS_NUMBER_OR_DATE = /^\d+-\d{2}-(?:\d|\d{2}|20\d{2})$/;
const DATE = /^\d{1,2}([./])\d{1,2}\1\d{2,4}$/;

function normalizeHyphens(text: string): string {
  return text.replace(TYPOGRAPHIC_HYPHEN, '-');
}

function isCode(word: string): boolean {
  return CODE.test(word) && /\d/.test(word) && !/[a-z]{4}/.test(word) && !DATE.test(word);
}

/** Parses one item of a list. A space separates two numbers, or the groups of one ("0893 140"). */
function parseListItem(item: string): string[] {
  const words = item
    .replace(TRAILING_DESCRIPTION, '')
    .split(' ')
    .map((word) => word.replace(/^(?:part|item|cat)?#|[.:*]+$/gi, ''))
    .filter((word) => isCode(word) || /^\d$/.test(word) || LETTER_CODE.test(word));
  const areSeparateNumbers = words.every((word) => word.length >= 4);
  return areSeparateNumbers ? words : [words.join(' ')];
}

function parseNumberList(text: string): string[] {
  if (isEmptyValue(text)) return [];
  if (isCode(text) && !LIST_SEPARATOR.test(text))
    return parseListItem(text.replace(PHONE_NUMBER, ''));
  return text
    .replace(FOREIGN_IDENTIFIER, ',')
    .replace(PHONE_NUMBER, ',')
    .replace(SECTION_REFERENCE, ',')
    .replace(QUANTITY, ',')
    .split(LIST_SEPARATOR)
    .flatMap(parseListItem);
}

/** Tests whether `text` consists of part numbers only. */
export function isNumberList(text: string): boolean {
  const words = normalizeHyphens(text)
    .split(/[\s,;/&]+/)
    .filter(Boolean);
  return words.some(isCode) && words.every((word) => isCode(word) || LETTER_CODE.test(word));
}

function readNumbers({ rows }: Field): string[] {
  const endIndex = rows.findIndex((row, index) => index > 0 && !isNumberList(row[0]?.text ?? ''));
  const texts = (endIndex === -1 ? rows : rows.slice(0, endIndex))
    .flat()
    .map(({ text }) => normalizeHyphens(text))
    .filter((text, index) => index === 0 || isNumberList(text));
  if (rows.length === 1 && WORD_CODE.test(texts.join()) && !isEmptyValue(texts.join()))
    return texts;
  // A number may wrap at one of its hyphens.
  const numbers = texts.join('\n').replace(/\b-\n/g, '-').split('\n').flatMap(parseNumberList);
  return numbers.some((number) => number.length > 1 && /\d/.test(number)) ? numbers : [];
}

/** Tests whether a name field starts with a list of model numbers, such as "TX-10, TX-20, TX-30". */
function isModelList({ rows }: Field): boolean {
  const items = (rows[0]?.[0]?.text ?? '').split(/[,; ]+/).slice(0, MIN_MODEL_LIST_LENGTH);
  const models = items.filter((item) => /^[A-Z]+-?\d{2}/.test(item) && isCode(item));
  return models.length === MIN_MODEL_LIST_LENGTH;
}

/** Returns the part numbers that the identification section prints. */
export function findPartNumbers(
  lines: TextLine[],
  fields: Field[],
  productName: string | null,
): string[] {
  const numericFields = selectFields(fields, ['identifier', 'material', 'synonyms']).filter(
    ({ rows }) => {
      const text = rows[0]?.[0]?.text ?? '';
      return (
        text !== productName &&
        isNumberList(text) &&
        !CHEMICAL_IDENTIFIER.test(normalizeHyphens(text))
      );
    },
  );
  const modelLists = selectFields(fields, ['productName', 'tradeName']).filter(isModelList);
  const labelledNumbers = [
    ...selectFields(fields, ['partNumber']),
    ...numericFields,
    ...modelLists,
  ].flatMap(readNumbers);
  const numbers =
    labelledNumbers.length > 0
      ? labelledNumbers
      : lines.flat().flatMap(({ text }) => /^# ?([A-Z]*\d{3,}[A-Z]*)$/.exec(text)?.[1] ?? []);
  return [...new Set(numbers)].slice(0, MAX_NUMBER_COUNT);
}

/** Returns the codes among the words of `text`, alone and with adjacent letters, as in "HI 7007". */
function findCodes(text: string): string[] {
  const words = text.split(' ').map((word) => word.replace(/\.$/, ''));
  return words.flatMap((word, index) => {
    if (!isCode(word) || !DISTINCT_CODE.test(word) || CAS_NUMBER_OR_DATE.test(word)) return [];
    const [previousWord = '', nextWord = ''] = [words[index - 1], words[index + 1]];
    return [
      word,
      ...(LETTER_CODE.test(previousWord) ? [`${previousWord} ${word}`] : []),
      ...(LETTER_CODE.test(nextWord) ? [`${word} ${nextWord}`] : []),
    ];
  });
}

/** Returns the codes in `lines` that are not `partNumbers`, or evidently something else. */
export function findOtherNumbers(lines: TextLine[], partNumbers: string[]): string[] {
  const codes = lines
    .flatMap((line) =>
      line.filter((_, index) => !UNRELATED_NUMBER_LABEL.test(line[index - 1]?.text ?? '')),
    )
    .map(({ text }) => normalizeHyphens(text))
    .filter((text) => !isContactDetail(text) && !UNRELATED_NUMBER_LABEL.test(text))
    .flatMap((text) =>
      text
        .replace(FOREIGN_IDENTIFIER, ',')
        .replace(QUANTITY, ',')
        .split(/[,;:#*|()]|\/(?=[\p{L}\d]{3})/u),
    )
    .flatMap(findCodes);
  return [...new Set(codes)]
    .filter((code) => !partNumbers.includes(code))
    .slice(0, MAX_NUMBER_COUNT);
}
