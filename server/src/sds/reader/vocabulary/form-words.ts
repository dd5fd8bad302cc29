import { SDS_SUBJECTS, SDS_TITLES } from './document-kinds';
import { FIELD_LABELS, OTHER_LABELS } from './field-labels';
import { splitWords } from './phrases';
import { FULL_IDENTIFICATION_HEADINGS, SECTION_WORDS } from './section-headings';

const COUNTRIES = `North America, United States, USA, US, Canada, Mexico, United Kingdom, UK, England,
  Ireland, Australia, New Zealand, Europe, EU, France, Belgique, Belgium, Suisse, Switzerland,
  Schweiz, Germany, Deutschland, Österreich, Netherlands, Spain, España`;

const PREPRINTED_TEXTS = `U.S. Department of Labor, Occupational Safety and Health Administration,
  Hazard Communication Standard, non-mandatory form approved, OMB, general information, I, II,
  street, city, state, zip, postal, country, hour, calls, fax, contact person, validation, re-issue, optional,
  special, quick, alternate, also known as, customer service, signature, preparer, record, hazardous ingredients, protective clothing, PPE, TDG road/rail, see above, refer to, entity/business,
  entité de l'UE, personne à contacter, ville, pays, Ansprechpartner, technische Auskunft, Straße, Ort, persona de contacto`;

const formWords = new Set(
  [
    ...Object.values(FIELD_LABELS),
    ...SDS_SUBJECTS,
    OTHER_LABELS,
    SDS_TITLES,
    FULL_IDENTIFICATION_HEADINGS,
    SECTION_WORDS,
    COUNTRIES,
    PREPRINTED_TEXTS,
  ].flatMap(splitWords),
);

/** Tests whether `text` has only words that any sheet prints, and so names no product or company. */
export function isFormText(text: string): boolean {
  return !/\d{3}/.test(text) && splitWords(text).every((word) => formWords.has(word));
}
