import { foldText } from '@reagentry/domain';
import { isContactDetail } from './companies';
import { parseLabel } from './labels';
import { parseHeading, type Outline } from './sections';

const MAX_WORDS_PER_SECTION = 80;

/** Returns the distinct words of the identification and composition sections, without labels. */
export function findKeywords({ identification, composition }: Outline): string {
  const words = [identification, composition].flatMap((lines) => {
    const text = lines
      .filter((line) => !parseHeading(line)?.isNumbered)
      .flat()
      .map((cell) => parseLabel(cell.text)?.inlineValue ?? cell.text)
      .filter((value) => !isContactDetail(value))
      .join(' ');
    return [...new Set(foldText(text).match(/\p{L}{4,40}/gu))].slice(0, MAX_WORDS_PER_SECTION);
  });
  return [...new Set(words)].join(' ');
}
