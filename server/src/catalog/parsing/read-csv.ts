import { isAscii, isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { CHUNK_BYTES, splitChunks } from '../../split-chunks';
import { parseHeader } from './header';
import { CatalogFileError, type Cell, type RowHandler } from './table';

const MAX_TITLE_LINES = 200;

function toCells(texts: string[]): Cell[] {
  return texts.map((text) => ({ text }));
}

/** chardet is slow, and mistakes UTF-8 with few accents for Latin-1, so it sees only a sample. */
function detectEncoding(content: Buffer): string {
  const sample = isUtf8(content) ? null : splitChunks(content).find((chunk) => !isAscii(chunk));
  const encoding = sample ? chardet.detect(sample) : 'UTF-8';
  // Its guesses among code pages are unreliable: it reads "100µL" as Big5 or Latin-2.
  return encoding?.startsWith('UTF-') ? encoding : 'windows-1252';
}

/** Takes Papa Parse's guess for the header line alone, because title lines mislead it. */
function detectDialect(head: string): Pick<Papa.ParseConfig, 'delimiter' | 'newline'> {
  const headerLine = head
    .split(/[\r\n]+/, MAX_TITLE_LINES)
    .map((line) => Papa.parse<string[]>(line))
    .find(({ data }) => parseHeader(toCells(data[0] ?? [])));
  const { delimiter, linebreak } = Papa.parse(head, { skipEmptyLines: true }).meta;
  // Splitting at LF also reads CRLF, and a file that mixes the two.
  return {
    delimiter: headerLine?.meta.delimiter ?? delimiter,
    newline: linebreak === '\r' ? '\r' : '\n',
  };
}

async function* decodeChunks(content: Buffer, encoding: string): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding);
  for (const chunk of splitChunks(content)) {
    yield decoder.write(chunk);
    // Lets the event loop send on the entries parsed so far.
    await setImmediate();
  }
}

export function readCsvRows(content: Buffer, onRow: RowHandler): Promise<void> {
  const encoding = detectEncoding(content);
  const textStream = Readable.from(decodeChunks(content, encoding));
  let rowNumber = 0;

  return new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(textStream, {
      ...detectDialect(iconv.decode(content.subarray(0, CHUNK_BYTES), encoding)),
      step: ({ data, errors }) => {
        rowNumber += 1;
        // An unbalanced quote swallows the rows after it, so skipping one row would hide a loss.
        if (errors.some(({ type }) => type === 'Quotes')) {
          throw new CatalogFileError(`Row ${rowNumber} has a misplaced or unclosed quote (").`);
        }
        onRow({ rowNumber, cells: toCells(data) });
      },
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => textStream.destroy());
}
