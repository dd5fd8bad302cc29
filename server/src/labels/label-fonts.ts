import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';

const resolvePath = createRequire(import.meta.url).resolve;

// PDF's built-in fonts lack Greek, subscripts and most of Latin Extended.
export const TEXT_FONT_PATH = resolvePath('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
export const SERIAL_FONT_PATH = resolvePath('dejavu-fonts-ttf/ttf/DejaVuSansMono-Bold.ttf');
// Despite its name, this file covers the whole Basic Multilingual Plane. Its WOFF2 version takes
// seconds and hundreds of megabytes to decode.
const FALLBACK_FONT_PATH = resolvePath('@fontsource/unifont/files/unifont-latin-400-normal.woff');

// Unifont has no shaping tables, so it would misspell words in Indic and similar scripts.
const UNSHAPED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u;

export interface PrintableText {
  text: string;
  fontPath: string;
}

function createGlyphCheck(fontPath: string): (character: string) => boolean {
  const font = parseFont(readFileSync(fontPath));
  if ('fonts' in font) throw new Error(`Expected one font at fontPath=${fontPath}`);
  return (character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

const hasTextGlyph = createGlyphCheck(TEXT_FONT_PATH);
const hasFallbackGlyph = createGlyphCheck(FALLBACK_FONT_PATH);

function isPrintableInFallback(character: string): boolean {
  return UNSHAPED_SCRIPT_PATTERN.test(character) && hasFallbackGlyph(character);
}

/** Chooses the font for `text`, and replaces each run that it cannot print with an ellipsis. */
export function toPrintableText(text: string): PrintableText {
  // A name imported from a spreadsheet cell can hold line breaks and tabs.
  const characters = [...text.normalize('NFC').replace(/\s+/g, ' ')];
  const needsFallback = characters.some(
    (character) => !hasTextGlyph(character) && isPrintableInFallback(character),
  );
  const isPrintable = needsFallback ? isPrintableInFallback : hasTextGlyph;
  return {
    text: characters
      .map((character) => (isPrintable(character) ? character : '…'))
      .join('')
      .replace(/…(?: ?…)+/g, '…'),
    fontPath: needsFallback ? FALLBACK_FONT_PATH : TEXT_FONT_PATH,
  };
}
