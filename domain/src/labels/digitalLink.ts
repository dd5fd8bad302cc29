import type { LabelFields } from './decodedLabel';
import { type Gs1Elements, interpretGs1Elements } from './gs1Elements';

// Any host and path prefix, then the GTIN and its qualifiers as /AI/value pairs, then the query.
const DIGITAL_LINK_PATTERN =
  /^https?:\/\/[^?#\s]+?(\/01\/\d{8,14}(?:\/\d{2,4}\/[^/?#]+)*)\/?(\?[^#]*)?(?:#.*)?$/i;
const PATH_ELEMENT_PATTERN = /\/(\d+)\/([^/]+)/g;
const QUERY_ELEMENT_PATTERN = /[?&](\d+)=([^&]+)/g;

/** Decodes percent-encoded `value`. A malformed escape yields an empty value. */
function decodeValue(value: string): string {
  try {
    return decodeURIComponent(value);
  } catch {
    return '';
  }
}

/** Decodes an uncompressed GS1 Digital Link URI. */
export function decodeDigitalLink(text: string): LabelFields | null {
  const [, path, query = ''] = DIGITAL_LINK_PATTERN.exec(text) ?? [];
  if (!path) return null;

  const matches = [
    ...query.matchAll(QUERY_ELEMENT_PATTERN),
    ...path.matchAll(PATH_ELEMENT_PATTERN),
  ];
  const elements: Gs1Elements = new Map(
    matches.map(([, identifier = '', value = '']) => [identifier, decodeValue(value)]),
  );
  const fields = interpretGs1Elements(elements, text);
  return fields.gtin ? fields : null;
}
