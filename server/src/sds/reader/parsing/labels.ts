import { FIELD_LABELS, OTHER_LABELS, type FieldKind } from '../vocabulary/fieldLabels';
import { compactText, compilePrefixPattern, parsePhrases } from '../vocabulary/phrases';

export interface Label {
  kind: FieldKind;
  /** The text that follows the label in the same cell. */
  inlineValue: string;
}

const MAX_LABEL_LENGTH = 100;
/** A shorter label, such as "Product", needs a colon or a gap to be told from ordinary text. */
const MIN_UNDELIMITED_LETTERS = 9;

const LIST_MARKER = /^[^\p{L}\d#]*(?:\d{1,2}(?: ?\. ?\d{1,2})*[.)]?\s*(?=\p{L}{2})|[a-e]\)\s*)?/u;
const WORD_END = /\p{L}(?!\p{L})(?:\(s\))?\.?|[#°]/giu;
/** A remark or an alternative label, as in "Name (as on label):" or "Manufacturer/Supplier:". */
const LABEL_QUALIFIER = /^\s*(?:\([^)]*\)|\/[^:\d]*)\s*(?=:|$)/;
const UNDELIMITED_VALUE = /^\s+(?:[-–] )?(?!(?:AND|OF|OR|ET|UND|DE|DU|Y)\b)([\p{Lu}\d(][^:]*)$/u;
const OTHER_LABEL = compilePrefixPattern(OTHER_LABELS);

const kindsByLabel = new Map(
  Object.entries(FIELD_LABELS).flatMap(([kind, phrases]) =>
    parsePhrases(phrases).map((phrase) => [phrase, kind as FieldKind] as const),
  ),
);

/** Returns the longest known label that `cellText` starts with. */
export function parseLabel(cellText: string): Label | null {
  const text = cellText.replace(LIST_MARKER, '');
  const [labelText = ''] = text.slice(0, MAX_LABEL_LENGTH).split(/[:\d]/);
  for (const wordEnd of [...labelText.matchAll(WORD_END)].reverse()) {
    const endIndex = wordEnd.index + wordEnd[0].length;
    const phrase = compactText(text.slice(0, endIndex));
    const kind = kindsByLabel.get(phrase);
    if (!kind) continue;

    const remainder = text.slice(endIndex).replace(LABEL_QUALIFIER, '');
    const delimiter = /^[\s.…_]*(?::|$)[\s:]*|^\s*[.…_]{2,}\s*/.exec(remainder);
    if (delimiter) return { kind, inlineValue: remainder.slice(delimiter[0].length) };

    const inlineValue = UNDELIMITED_VALUE.exec(remainder)?.[1];
    const isDistinct = phrase.length >= MIN_UNDELIMITED_LETTERS || kind === 'partNumber';
    return inlineValue && isDistinct ? { kind, inlineValue } : null;
  }
  return null;
}

/** Tests whether `cellText` starts any field, including one that the reader has no use for. */
export function startsWithLabel(cellText: string): boolean {
  return (
    /^[^:]{1,60}[^:\d\s] ?:(?!\/)/.test(cellText) ||
    /^[12]\.\d(?:\.\d)?\.?$/.test(cellText) ||
    OTHER_LABEL.test(compactText(cellText)) ||
    parseLabel(cellText) !== null
  );
}
