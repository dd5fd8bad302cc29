import { findKnownManufacturer, type SheetFacts } from '@reagentry/domain';
import {
  findCellInColumn,
  FOOTER_LINE_COUNT,
  joinCells,
  type TextLine,
  type TextPage,
} from '../sheet-text';
import { isFormText } from '../vocabulary/form-words';
import { isEmptyValue, readRow, selectFields, SUPPLIER_KINDS, type Field } from './fields';
import { startsWithLabel, stripLabel } from './labels';
import { parseHeading, type Outline } from './sections';

export type Companies = Pick<SheetFacts, 'manufacturer' | 'brand' | 'otherManufacturers'>;

const MAX_COMPANY_LENGTH = 80;
const MAX_COMPANY_COUNT = 10;
const MAX_BLOCK_ROWS = 3;
/** A shorter alias may be a surname ("Baker") or an abbreviation ("PG"). */
const MIN_EVIDENT_ALIAS_LENGTH = 7;

const LEGAL_FORM =
  '(?:Inc|INC|Incorporated|L\\.?L\\.?C|Ltd|LTD|Ltda|LTDA|Ltée|Limitée|Limited|(?<!NOT )LIMITED|Corp|CORP|Corporation|' +
  'CORPORATION|Company|COMPANY|Co|CO(?=\\.)|GmbH|GMBH|AG|KG|KGaA|(?<!STOT )SE|PLC|plc|ULC|BVBA|SARL|' +
  'S\\.?A\\.?[SU]?|S\\.L\\.?U?|S\\.p\\.A|S\\.r\\.l|B\\.?V|N\\.V|A/S|b\\.v|s\\.r\\.[lo]|SDN BHD|Sdn\\.? Bhd)(?![\\p{L}\\d/-])\\.?';
const NAME_WITH_LEGAL_FORM = new RegExp(
  `^(?!(?:[Tt]he|THE) (?:Company|COMPANY))[\\p{L}\\d][^:;]{1,60}?[ ,)]${LEGAL_FORM}(?:[ ,&+]*${LEGAL_FORM})*`,
  'u',
);
const COMPANY_IN_SENTENCE = new RegExp(
  `(?<=^| )(?!The |THE )(?:\\p{Lu}[\\p{L}\\d&'-]{0,30},? ){1,4}${LEGAL_FORM}`,
  'u',
);
const COMPANY_SEPARATOR = /(?<=\b(?:Inc|LLC|Ltd|Corp|GmbH)\.?) ?\/ ?/i;
const INTRODUCTION =
  /^.*?(?:©|\bcopyright\b|\b(?:part|division|subsidiary|brand|member|unit) of(?: the)?\b|\b(?:manufactured|distributed|supplied|sold) (?:by|for)\b|\binformation,? (?:please )?contact\b|\bd\/?b\/?a\b)(?:[\s,:©-]|\d{4})*/i;
const ADDRESS =
  /^(?:(?:\d[\w/-]*|one),? .*\b(?:plaza|st|street|rd|road|ave|avenue|blvd|boulevard|dr|drive|lane|way|parkway|pkwy|place|court|highway|hwy|trail|rue|chemin|route|allée)\b|p\.? ?o\.? box|postfach|calle |c\/|avda|avenida|[\p{L} .-]*(?:str\.|stra(?:ß|ss)e|weg|platz|allee) ?\d)|\b[A-Z]{2},? \d{5}\b|\S \S+ (?:street|avenue|boulevard|(?<!off )road|estate)$/iu;
const POSTAL_CODE_AND_TOWN = /^(?:[A-Z]{1,2}-)?\d{4,5} \p{L}/iu;
const PHONE_OR_LINK = /\d{3}[ .)-]+\d{3}[ .-]\d{4}|\+ ?\d{2}|^(?:tel|fax|ph)\b|@|www\.|https?:/i;
const WEB_DOMAIN = /(?:@|www\.|https?:\/\/(?:www\.)?)((?:[a-z\d-]{1,63}\.){1,3}[a-z]{2,6})\b/gi;
const SENTENCE = /(?: \p{Ll}+){4}/u;
const SUBSECTION_NUMBER = /^\d\.[\d ]/;
const EMERGENCY_SERVICE =
  /chemtrec|chem-?tel|canutec|infotrac|carechem|verisk|\b3E\b|echa\.europa|poison|giftinfo|giftnotruf|emergenc|urgence/i;

function isAddress(text: string): boolean {
  // The name of a company may also start with a number.
  return ADDRESS.test(text) || (POSTAL_CODE_AND_TOWN.test(text) && !isCompanyName(text));
}

export function isContactDetail(text: string): boolean {
  return isAddress(text) || PHONE_OR_LINK.test(text);
}

export function isCompanyName(text: string): boolean {
  return NAME_WITH_LEGAL_FORM.test(text);
}

/** Tests for the wording of a form. "General Chemical" has the same words, and is a company. */
function isPreprinted(text: string): boolean {
  return isFormText(text) && !/ (?:chemicals?|products|group)(?: company)?$/i.test(text);
}

/** Returns the company's name that `text` starts with, without the address after it. */
function parseCompany(text: string): string | null {
  const content = text.replace(/^[:. ]+|\*+$/g, '').replace(INTRODUCTION, '');
  const name = NAME_WITH_LEGAL_FORM.exec(content)?.[0] ?? content.split(/,| [-–•·|] | \d{2,} /)[0];
  if (!name || name.length > MAX_COMPANY_LENGTH || !/\p{L}/u.test(name)) return null;
  const isOtherText =
    isEmptyValue(name) ||
    isPreprinted(name) ||
    isContactDetail(/^\d/.test(name) && !isCompanyName(name) ? content : name) ||
    startsWithLabel(name) ||
    SUBSECTION_NUMBER.test(name) ||
    EMERGENCY_SERVICE.test(name);
  return isOtherText ? null : name.trim();
}

/** Tests whether a legal form or the table of families marks `name` as a company. */
function isEvidentCompany(name: string): boolean {
  const isKnown = name.length >= MIN_EVIDENT_ALIAS_LENGTH && findKnownManufacturer(name) !== null;
  return isKnown || isCompanyName(name);
}

function readCompany({ kind, rows }: Field): string | null {
  const texts = rows
    .slice(0, MAX_BLOCK_ROWS)
    // Justified text is extracted as one cell for each word.
    .flatMap((row) =>
      !row[0]?.text.includes(' ') && isCompanyName(readRow(row))
        ? [readRow(row)]
        : row.map(({ text }) => text),
    )
    .filter((text) => !isPreprinted(text));
  const [firstName = null, ...otherNames] = texts.map(parseCompany);
  const isSentence = SENTENCE.test(firstName ?? '');
  // Under a subheading, a country or a department may precede the company.
  const isLabelledName = kind !== 'supplierHeading' && !isSentence;
  if (firstName && (isLabelledName || isEvidentCompany(firstName))) return firstName;
  return (
    otherNames.find((name) => name && isEvidentCompany(name)) ?? (isSentence ? null : firstName)
  );
}

function findEvidentCompanies(lines: TextLine[]): string[] {
  return lines
    .filter((line) => !parseHeading(line))
    .flat()
    .flatMap(({ text }) => stripLabel(text).split(COMPANY_SEPARATOR))
    .flatMap((text) => parseCompany(text) ?? [])
    .filter(isEvidentCompany);
}

/** Returns the name to the left of each address, or else above it. */
function findNamesAtAddresses(lines: TextLine[]): string[] {
  return lines.flatMap((line, lineIndex) =>
    line.flatMap((cell, index) => {
      if (!isAddress(cell.text)) return [];
      const neighbors = [line[index - 1], findCellInColumn(lines[lineIndex - 1], cell)];
      return neighbors.flatMap((neighbor) => parseCompany(stripLabel(neighbor?.text ?? '')) ?? []);
    }),
  );
}

function findWebDomains(lines: TextLine[]): string[] {
  return lines
    .flatMap((line) => [...joinCells(line).matchAll(WEB_DOMAIN)])
    .flatMap(([, domain]) => domain?.toLowerCase() ?? [])
    .filter((domain) => !EMERGENCY_SERVICE.test(domain));
}

function findFooterCompanies([firstPage = []]: TextPage[]): string[] {
  const footer = firstPage.slice(-FOOTER_LINE_COUNT);
  return [...findEvidentCompanies(footer), ...findWebDomains(footer)];
}

/** Returns the first company in an address on any page. */
function findAddressedCompany(pages: TextPage[]): string[] {
  const contactLines = pages.flat().filter((line) => isContactDetail(joinCells(line)));
  return findEvidentCompanies(contactLines).slice(0, 1);
}

/** Returns the first company in the last section. It may be a trademark's owner or the sheet's author. */
function findDisclaimerCompany({ closing }: Outline): string[] {
  return COMPANY_IN_SENTENCE.exec(closing.map(joinCells).join(' ')) ?? [];
}

/** Returns who issued the sheet. It looks outside section 1 only if that has no evident company. */
export function findCompanies(
  outline: Outline,
  pages: TextPage[],
  fields: Field[],
  productName: string | null,
): Companies {
  const lines = outline.identification;
  const brand = selectFields(fields, ['brand']).map(readCompany).find(Boolean) ?? null;
  const companies = [
    ...fields
      .filter(({ kind }) => SUPPLIER_KINDS.includes(kind))
      .flatMap((field) => readCompany(field) ?? []),
    ...findEvidentCompanies(lines).filter((name) => !productName?.startsWith(name)),
  ];
  if (companies.length === 0) companies.push(...findNamesAtAddresses(lines).slice(0, 1));
  if (!companies.some(isEvidentCompany))
    companies.push(...findFooterCompanies(pages), ...findAddressedCompany(pages));
  if (companies.length === 0) companies.push(...findDisclaimerCompany(outline));
  const [manufacturer = brand, ...others] = new Set([...companies, ...findWebDomains(lines)]);
  return { manufacturer, brand, otherManufacturers: others.slice(0, MAX_COMPANY_COUNT) };
}
