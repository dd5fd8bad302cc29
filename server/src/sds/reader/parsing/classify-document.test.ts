import { describe, expect, it } from 'vitest';
import { buildSheetText, IDENTIFICATION, LATER_SECTIONS, toPage } from '../test/sample-text';
import { parseSheet } from './parse-sheet';

const classifyText = (text) => parseSheet([toPage(text)]).isSds;

const SHARED_SECTIONS = 'Composition\nPhysical properties\nHandling and storage\nFirst aid';

const FORM_FIELDS = `
    Boiling point: 100 C   Vapor pressure:   Vapor density:   Specific gravity:   Solubility:
    Evaporation rate:   Flash point:   Extinguishing media:   Incompatibility:   Decomposition:
    Polymerization:   Inhalation:   Ingestion:   Carcinogen:   Overexposure:   Spill:   Disposal:
    Respirator:   Ventilation:   Gloves:`;
const NUMBERED_SECTIONS = '\n2. Physical data\n3. Fire and explosion data\n4. Reactivity data';

describe('document classification', () => {
  it.each([
    ['a complete sheet', buildSheetText()],
    ['a sheet without a title', IDENTIFICATION + LATER_SECTIONS],
    [
      'section numbers written as words',
      `Safety Data Sheet${IDENTIFICATION}
      Section Two: Composition
      Section Four: First Aid
      Section Fourteen: Transport information`,
    ],
    [
      'an old form without headings',
      `Material Safety Data Sheet${IDENTIFICATION}
      Boiling point: 100 C   Vapor pressure:   Vapor density:   Specific gravity:   Solubility:
      Flash point:   Extinguishing media:   Incompatibility:   Polymerization:   Inhalation:
      Ingestion:   Spill:   Ventilation:   Gloves:`,
    ],
    [
      'an old French form without headings',
      `Fiche signalétique${IDENTIFICATION}
      Point d'ébullition: N/A
      Tension de vapeur:   Densité de vapeur:   Densité relative:   Solubilité:   Point d'éclair:
      Moyens d'extinction:   Incompatibilité:   Inhalation:   Ingestion:   Déversement:
      Ventilation:   Gants:   Lunettes:`,
    ],
    [
      'lettered sections',
      `Safety Data Sheet${IDENTIFICATION}\nB. Composition\nD. First Aid\nN. Transport information`,
    ],
    ['a numbered form without a title', IDENTIFICATION + NUMBERED_SECTIONS + FORM_FIELDS],
    ['letter-spaced headings', IDENTIFICATION + LATER_SECTIONS.replace(/[a-z](?=[a-z])/gi, '$& ')],
  ])('accepts %s', (_, text) => {
    expect(classifyText(text)).toBe(true);
  });

  it.each([
    ['a technical data sheet', `Technical Data Sheet${IDENTIFICATION}\n${SHARED_SECTIONS}`],
    [
      'a leaflet that cites the SDS',
      `See the Safety Data Sheet${IDENTIFICATION}\n${SHARED_SECTIONS}`,
    ],
    [
      'a leaflet that offers the SDS',
      `Safety data sheet available on request${IDENTIFICATION}\n${SHARED_SECTIONS}`,
    ],
    [
      'a procedure with the same sections',
      `Standard Operating Procedure${IDENTIFICATION}${LATER_SECTIONS}`,
    ],
    ['a leaflet with the fields of a form', IDENTIFICATION + FORM_FIELDS],
    [
      'a fact sheet with numbered fields',
      `Fact Sheet${IDENTIFICATION}${NUMBERED_SECTIONS}${FORM_FIELDS}`,
    ],
    ['a letter with the title', `Safety Data Sheet${IDENTIFICATION}\nThis article needs none.`],
    ['a list of the sections', `Safety Data Sheets${LATER_SECTIONS}`],
    ['a poster by a company', `Safety Data Sheets\nNorthfield Inc.${LATER_SECTIONS}`],
    ['a blank form', buildSheetText({ identification: 'Product name: ____\n    Company: ____' })],
    ['a template', buildSheetText({ identification: 'Product name: [Name]\n    Company: <Name>' })],
    ['a guide', buildSheetText().replace(/^ +\d+\..*/gm, '$&\nThis section describes it.')],
    ['a short note', 'Minutes of the safety meeting'],
  ])('refuses %s', (_, text) => {
    expect(classifyText(text)).toBe(false);
  });

  it.each([
    ['Bench Cleaner Safety Data Sheet', true],
    ['Read the Safety Data Sheet before use', false],
    ['This is not a Safety Data Sheet', false],
    ['Safety data sheet available on request', false],
    ['Siehe Sicherheitsdatenblatt', false],
    ['Bench Cleaner MSDS No. 12\nTechnical Data Sheet', false],
  ])('judges seven unnumbered sections under %j as isSds=%s', (title, expected) => {
    const sections = `${SHARED_SECTIONS}\nHazards identification\nDisposal considerations\nTransport information`;
    expect(classifyText(`${title}${IDENTIFICATION}\n${sections}`)).toBe(expected);
  });

  it.each([
    ['no text', ''],
    ['shifted letters from an unmapped font', 'Vdihwb Gdwd Vkhhw '.repeat(80)],
    ['only a page number', 'Page 1 of 1'],
    ['symbols from an unmapped font', '!"#$ %&\'( )*+,- ./012 345 6789: ;<=>?@ABC '.repeat(40)],
  ])('is undecided for %s', (_, text) => {
    expect(classifyText(text)).toBeNull();
  });
});
