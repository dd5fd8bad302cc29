import ssf from 'ssf';
import { findTarget, type XmlArchive } from './xml-archive';

export interface Workbook {
  /** The visible worksheets, in tab order. */
  sheets: { name: string; path: string }[];
  sharedStrings: string[];
  /** The number format code of each cell style. */
  numberFormats: string[];
}

async function readSharedStrings(archive: XmlArchive, path: string): Promise<string[]> {
  const sharedStrings: string[] = [];
  let textRuns: string[] = [];
  await archive.parsePart(path, {
    onClose: (name, text) => {
      if (name === 't') textRuns.push(text);
      // A phonetic run is a reading aid, not part of the cell's text.
      if (name === 'rPh') textRuns.pop();
      if (name !== 'si') return;
      sharedStrings.push(textRuns.join(''));
      textRuns = [];
    },
  });
  return sharedStrings;
}

async function readNumberFormats(archive: XmlArchive, path: string): Promise<string[]> {
  const formatsById: Record<number, string | undefined> = { ...ssf.get_table() };
  const numberFormats: string[] = [];
  let isInCellStyles = false;
  await archive.parsePart(path, {
    onOpen: (name, { numFmtId, formatCode }) => {
      if (name === 'numFmt') formatsById[Number(numFmtId)] = formatCode;
      if (name === 'cellXfs') isInCellStyles = true;
      if (name === 'xf' && isInCellStyles) numberFormats.push(formatsById[Number(numFmtId)] ?? '');
    },
  });
  return numberFormats;
}

export async function readWorkbook(archive: XmlArchive): Promise<Workbook> {
  const workbookPath = findTarget(await archive.readRelationships(''), 'officeDocument') ?? '';
  const relationships = await archive.readRelationships(workbookPath);

  const sheets: Workbook['sheets'] = [];
  await archive.parsePart(workbookPath, {
    onOpen: (elementName, { name = '', state = 'visible', 'r:id': relationshipId }) => {
      const relationship = relationships.get(relationshipId);
      if (elementName === 'sheet' && state === 'visible' && relationship?.type === 'worksheet') {
        sheets.push({ name, path: relationship.target });
      }
    },
  });

  const stringsPath = findTarget(relationships, 'sharedStrings');
  const stylesPath = findTarget(relationships, 'styles');
  return {
    sheets,
    sharedStrings: stringsPath ? await readSharedStrings(archive, stringsPath) : [],
    numberFormats: stylesPath ? await readNumberFormats(archive, stylesPath) : [],
  };
}
