import { selectFields, type Field } from './fields';
import { stripLabel } from './labels';
import { parseHeading, type Outline } from './sections';

const MAX_MENTION_COUNT = 40;
const MAX_MENTION_LENGTH = 80;
/** A brand as the label of its part numbers, as in "Brightline: 5008, 5018". */
const BRAND_BEFORE_CODES = /^[^:]+(?=: \w*\d{3}, )/;
/** From a house number on. A street may be named after anyone. */
const STREET_ADDRESS = /(?:^|, | (?=\d{3}))\d+[\w-]*,? (?=\p{L}).*/u;
/** A town or a state before its postal code, as in "Burlington, North Carolina 27215". */
const POSTAL_AREA =
  /(?:[^,]*,)?[^,]*,? (?:\d{5}|[A-Z]\d[A-Z] ?\d[A-Z]\d)\b.*|\b(?:North|South|New) \p{Lu}\p{L}+/iu;

/** Returns the texts of section 1 and the page margins in which a brand or a division may be named. */
export function findMentions({ identification, runningLines }: Outline, fields: Field[]): string[] {
  // A use may name the equipment of another company.
  const useTexts = selectFields(fields, ['use']).flatMap(({ rows }) => rows[0]?.[0]?.text ?? []);
  const texts = [...runningLines, ...identification]
    .filter((line) => !parseHeading(line)?.isNumbered)
    .flat()
    .map(({ text }) => BRAND_BEFORE_CODES.exec(text)?.[0] ?? stripLabel(text))
    .filter((text) => !useTexts.includes(text))
    .map((text) => text.replace(STREET_ADDRESS, '').replace(POSTAL_AREA, ''))
    .filter((text) => /\p{Lu}/u.test(text) && text.length <= MAX_MENTION_LENGTH);
  return [...new Set(texts)].slice(0, MAX_MENTION_COUNT);
}
