import { foldText, type SheetFacts } from '@reagentry/domain';
import { joinCells, type TextLine } from '../sheet-text';
import { compactText, compilePrefixPattern, parsePhrases } from '../vocabulary/phrases';
import { findFields, selectFields } from './fields';

type SignalWord = SheetFacts['signalWord'];

const DANGER_WORDS = parsePhrases('danger, Gefahr, peligro');
const WARNING_WORDS = parsePhrases(
  'warning, attention, avertissement, Achtung, Warnung, atención, advertencia',
);
const NEGATION = compilePrefixPattern(
  'no, aucun, pas de, sans, néant, kein, entfällt, ningun, sin',
);
/** A word that stands alone, ends in an exclamation mark, or opens its cell in capitals. */
const EMPHASIZED_WORD = /^\p{L}+$|\p{L}+(?= ?!)|^\p{Lu}+(?= ?[:.–-])/gu;
const SIGNAL_WORD = new RegExp(`\\b(?:${[...DANGER_WORDS, ...WARNING_WORDS].join('|')})\\b`);
/** How many lines a signal word's label may stand above it. */
const MAX_LABEL_DISTANCE = 2;

function parseSignalWord(word: string): SignalWord {
  const compactWord = compactText(word);
  if (DANGER_WORDS.includes(compactWord)) return 'Danger';
  return WARNING_WORDS.includes(compactWord) ? 'Warning' : null;
}

/** Returns null if `lines` state that there is no signal word, and undefined if they state nothing. */
function findLabelledSignalWord(lines: TextLine[]): SignalWord | undefined {
  for (const { rows } of selectFields(findFields(lines), ['signalWord'])) {
    const value = joinCells(rows[0] ?? []);
    if (NEGATION.test(compactText(value))) return null;
    const signalWord = parseSignalWord(value) ?? parseSignalWord(value.split(' ')[0] ?? '');
    if (signalWord) return signalWord;
  }
  return undefined;
}

/** Returns the labelled signal word or, as older sheets print it, one that is only emphasized. */
export function findSignalWord(lines: TextLine[]): SignalWord {
  const labelledWord = findLabelledSignalWord(lines);
  if (labelledWord !== undefined) return labelledWord;
  const emphasizedWords = lines.flat().flatMap(({ text }) => text.match(EMPHASIZED_WORD) ?? []);
  return emphasizedWords.map(parseSignalWord).find(Boolean) ?? null;
}

/** Returns the strongest labelled signal word in `lines`, which may hold many sheets. */
export function findStrongestSignalWord(lines: TextLine[]): SignalWord {
  let strongestWord: SignalWord = null;
  for (const [index, line] of lines.entries()) {
    if (!SIGNAL_WORD.test(foldText(joinCells(line)))) continue;
    const word = findLabelledSignalWord(
      lines.slice(Math.max(index - MAX_LABEL_DISTANCE, 0), index + 1),
    );
    if (word === 'Danger') return word;
    strongestWord = word ?? strongestWord;
  }
  return strongestWord;
}
