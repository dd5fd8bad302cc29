import type { SheetFacts } from '@reagentry/domain';
import { parseSheet } from '../parsing/parse-sheet';
import { buildSheetText, toPage } from './sample-text';

export function joinLines(lines: string[]): string {
  return lines.join('\n    ');
}

export function parseParts(parts: Parameters<typeof buildSheetText>[0]): SheetFacts {
  return parseSheet([toPage(buildSheetText(parts))]);
}

export function parseIdentification(lines: string[]): SheetFacts {
  return parseParts({ identification: joinLines(lines) });
}
