// "(R)" is a trademark sign only directly after a word. Elsewhere it is a stereodescriptor.
const TRADEMARK_SIGNS = /[™®©℠]|\((?:tm|mc)\)|\b\(r\)(?!-)/gi;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const DASHES = /[\u00ad\u2010-\u2015\u2212]/g;
const LETTER_REPLACEMENTS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l' };

/** Returns `text` in lower case, without accents or trademark signs, with ASCII hyphens. */
export function foldText(text: string): string {
  return text
    .replace(TRADEMARK_SIGNS, ' ')
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(DASHES, '-')
    .toLowerCase()
    .replace(/[ßæœøł]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Maps a transliterated umlaut to the folded one, so that "wuerth" equals "wurth". */
export function foldUmlautDigraphs(foldedText: string): string {
  return foldedText.replace(/([aou])e/g, '$1');
}
