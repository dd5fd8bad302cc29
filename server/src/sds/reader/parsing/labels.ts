import { foldText } from '@reagentry/domain';
import type { TextCell, TextLine } from '../sheet-text';
import {
  FIELD_LABELS,
  LABEL_PATTERNS,
  OTHER_LABELS,
  type FieldKind,
} from '../vocabulary/field-labels';
import {
  compactText,
  compilePrefixPattern,
  endsWithFunctionWord,
  parsePhrases,
  splitWords,
  toWordSetKey,
} from '../vocabulary/phrases';

export interface Label {
  kind: FieldKind;
  /** The text that follows the label in the same cell. */
  inlineValue: string;
}

const MAX_LABEL_LENGTH = 100;
const MIN_OVERLONG_VALUE_LENGTH = 20;
/** A shorter label ("Product", "Compagnie") needs a colon or a gap to be told from a value. */
const DEFAULT_UNDELIMITED_LETTERS = 9;
const MIN_UNDELIMITED_LETTERS: Partial<Record<FieldKind, number>> = {
  partNumber: 3,
  manufacturer: 10,
  supplierHeading: Infinity,
  use: 12,
};

const LIST_MARKER =
  /^[^\p{L}\d#]*(?:\d{1,2}(?: ?\. ?\d{1,2})*[.)]?\s*(?=\p{L}{2})|[a-e]\)\s*|[A-E]\. |I )?/u;
/** A symbol font's bullet is extracted as the letter l. */
const BULLET = /^(?:[:·•\ua78f\s]+|l |\*$)/;
const WORD_END = /\p{L}(?!\p{L})(?:\(s\))?\.?|[#°]/giu;
/** A remark or an alternative label, as in "Name (as on label):" or "Manufacturer/Supplier:". */
const LABEL_QUALIFIER = /^\s*(?:\([^)]*\)|\/[^:\d…]*?)\s*(?=[:…]|\.{3}|-?$)/;
const UNDELIMITED_VALUE =
  /^(?:\s+|(?=\d))(?:[-–] )?(?!(?:AND|OF|OR|ET|UND|DE|DU|Y)\b)([\p{Lu}\d(][^:]*)$/u;
const LEADING_ITEM_CODE = /^[A-Z]{1,3}\d{2,},? /;
const OTHER_LABEL = compilePrefixPattern(OTHER_LABELS);

const otherLabels = new Set(parsePhrases(OTHER_LABELS));
const kindsByLabel = indexLabels(compactText);
const kindsByWordSet = indexLabels((phrase) => toWordSetKey(splitWords(phrase)));

function indexLabels(toKey: (phrase: string) => string): Map<string, FieldKind> {
  return new Map(
    Object.entries(FIELD_LABELS).flatMap(([kind, phrases]) =>
      phrases.split(',').map((phrase) => [toKey(phrase), kind as FieldKind] as const),
    ),
  );
}

function findKind(labelText: string): FieldKind | undefined {
  const words = splitWords(labelText);
  const kind = kindsByLabel.get(words.join('')) ?? kindsByWordSet.get(toWordSetKey(words));
  const [, ...otherWords] = labelText.split(' ');
  if (kind || otherWords.length < 2) return kind;
  // A part number's label may have one more word in front, as in "Northfield Catalog No.".
  const isPartNumberLabel = kindsByLabel.get(compactText(otherWords.join(''))) === 'partNumber';
  return isPartNumberLabel ? 'partNumber' : undefined;
}

/** Returns the longest of `FIELD_LABELS` that `text` starts with. */
function parseKnownLabel(text: string): Label | null {
  const [labelText = ''] = text.slice(0, MAX_LABEL_LENGTH).split(/[:\d]| \((?!s\))/);
  for (const wordEnd of [...labelText.matchAll(WORD_END)].reverse()) {
    const endIndex = wordEnd.index + wordEnd[0].length;
    const phrase = text.slice(0, endIndex);
    const kind = findKind(phrase);
    if (!kind || endsWithFunctionWord(phrase)) continue;

    const remainder = text.slice(endIndex).replace(LABEL_QUALIFIER, '');
    const delimiter = /^[\s.…_]*(?::|[;–-]?$)(?:[\s:…_]|\.{2,})*|^\s*[.…_]{2,}\s*/.exec(remainder);
    if (delimiter) return { kind, inlineValue: remainder.slice(delimiter[0].length) };

    const inlineValue = UNDELIMITED_VALUE.exec(remainder)?.[1];
    const isDistinct =
      compactText(phrase).length >= (MIN_UNDELIMITED_LETTERS[kind] ?? DEFAULT_UNDELIMITED_LETTERS);
    return inlineValue && isDistinct ? { kind, inlineValue } : null;
  }
  return null;
}

function parseLabelByPattern(text: string): Label | null {
  const [, labelText = '', colon, inlineValue = ''] =
    /^([^:.\d]{4,50})\.*(?:(:)[\s.]*(.*)|$)/.exec(text) ?? [];
  const foldedLabel = foldText(labelText).trim();
  const kind = LABEL_PATTERNS.find(([pattern]) => pattern.test(foldedLabel))?.[1];
  // Without a colon, "Industrial use" is a value.
  return kind && (colon || kind !== 'use') ? { kind, inlineValue } : null;
}

export function parseLabel(cellText: string): Label | null {
  const text = cellText.replace(LIST_MARKER, '');
  return parseKnownLabel(text) ?? parseLabelByPattern(text);
}

/** Tests whether the two texts are the two halves of one known label. */
export function isWrappedLabel(upperText: string, lowerText: string): boolean {
  const halves = [upperText, lowerText].map(compactText);
  const isOtherNumber = /^number:?$/i.test(lowerText) && OTHER_LABEL.test(halves.join(''));
  return (
    halves.every(Boolean) &&
    !upperText.endsWith(':') &&
    (isOtherNumber || kindsByLabel.has(halves.join('')))
  );
}

/** Tests whether `cellText` starts with a label of the vocabulary. */
export function isKnownLabel(cellText: string): boolean {
  return OTHER_LABEL.test(compactText(cellText)) || parseLabel(cellText) !== null;
}

/** Tests whether `cellText` starts any field, including one that the reader has no use for. */
export function startsWithLabel(cellText: string): boolean {
  return (
    (/^(?![^:]*\([^:)]*:)[^:]{1,60}[^:\d\s] ?:(?!\/)/.test(cellText) &&
      !LEADING_ITEM_CODE.test(cellText)) ||
    /^[12]\.\d(?:\.?$|\.\d\.?(?: |$))/.test(cellText) ||
    isKnownLabel(cellText)
  );
}

/** Splits a cell that holds several fields, as in "Product name: Primer Product code: 100". */
export function splitAtLabels(cell: TextCell): TextCell[] {
  const { text, x, endX } = cell;
  const nextLabel = [...text.matchAll(/ (?=(\p{Lu}[^:]{2,40}):)/gu)].find(
    ({ index, 1: labelText = '' }) => {
      const phrase = compactText(labelText);
      if (index > text.indexOf(':')) return kindsByLabel.has(phrase) || otherLabels.has(phrase);
      // A long value can run into the label of the next column.
      const isNextColumn =
        kindsByLabel.get(phrase) === 'partNumber' ||
        (otherLabels.has(phrase) && index > MIN_OVERLONG_VALUE_LENGTH);
      return labelText.trim().includes(' ') && isNextColumn && !parseLabel(text);
    },
  );
  if (!nextLabel) return [cell];
  const splitX = x + ((endX - x) * nextLabel.index) / text.length;
  return [
    { text: text.slice(0, nextLabel.index), x, endX: splitX },
    ...splitAtLabels({ text: text.slice(nextLabel.index + 1), x: splitX, endX }),
  ];
}

/** Returns the text after the first colon of `cellText`, or all of it. */
export function stripLabel(cellText: string): string {
  return cellText.replace(/^[^:]*:\s*/, '');
}

/** Moves a colon that starts a cell to the cell before it, which it marks as a label. */
export function attachColons(line: TextLine): TextLine {
  return line
    .map((cell, index) => {
      const text = cell.text.replace(BULLET, '');
      const isLabel = text !== '' && line[index + 1]?.text.startsWith(':');
      return { ...cell, text: isLabel ? `${text}:` : text };
    })
    .filter(({ text }) => text !== '');
}
