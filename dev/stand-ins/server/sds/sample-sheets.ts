import barcodeMap from '../barcodeMap.json' with { type: 'json' };
import type { HazardKind } from './hazard-profiles';
import type { SampleSheet } from './sheet-sections';

/** Newest first. Every product in the list has one sheet for each. */
export const SAMPLE_REVISION_DATES = ['2026-03-16', '2024-09-23', '2021-05-18'];

// TM-7842 is left out, so that one product of the barcode map has no sheet.
const PART_NUMBERS_BY_HAZARD: [HazardKind, string[]][] = [
  ['flammable', ['HS-1040', 'HS-1125', 'HS-1210', 'HS-1305', 'HS-1480', 'HS-1560', 'TM-7905']],
  ['corrosive', ['CR2318', 'CR2440', 'CR2475', 'TM-7988', 'OV-33051']],
  ['oxidizing', ['OV-30418']],
  ['irritant', ['TM-7710', 'OV-32507']],
  ['unclassified', ['CR2201', 'CR2592', 'CR2730', 'OV-31226']],
];

export const SAMPLE_SHEETS: SampleSheet[] = PART_NUMBERS_BY_HAZARD.flatMap(
  ([hazard, partNumbers]) =>
    Object.values(barcodeMap)
      .filter(({ partNumber }) => partNumbers.includes(partNumber))
      .flatMap((product) =>
        SAMPLE_REVISION_DATES.map((revisionDate) => ({ ...product, hazard, revisionDate })),
      ),
);
