import { isChemicalWord } from './chemicalTerms';
import { foldText, foldUmlautDigraphs } from './foldText';
import { memoize } from './memoize';

/** Words that say what kind of product a name denotes, by category. */
const CATEGORY_WORDS = {
  cleaner: `cleaner cleaning cleanser detergent degreaser soap wash shampoo Reiniger Reinigungsmittel
    Seife nettoyant dégraissant savon limpiador desengrasante detergente jabón`,
  disinfectant: `disinfectant disinfecting sanitizer sanitiser sanitizing antiseptic germicidal biocide
    antimicrobial antibacterial Desinfektionsmittel désinfectant desinfectante`,
  lubricant: `lubricant lubricating lubrication lube oil grease fluid coolant Öl Fett Schmierstoff
    Schmiermittel huile graisse lubrifiant aceite grasa lubricante`,
  adhesive: `adhesive glue cement sealant caulk threadlocker Klebstoff Kleber Dichtstoff colle adhésif
    mastic adhesivo pegamento sellador`,
  coating: `paint coating enamel lacquer varnish finish Farbe Lack peinture vernis pintura barniz
    esmalte`,
  pesticide: 'pesticide herbicide insecticide fungicide algaecide algicide rodenticide killer',
  freshener: 'freshener deodorizer deodorant',
  polish: 'polish wax',
  ink: 'ink toner cartridge',
  preparation: 'reagent standard buffer indicator stain medium kit réactif Reagenz reactivo',
  refrigerant: 'refrigerant',
  photoresist: 'photoresist resist',
  flux: 'flux',
  release: 'release Trennmittel',
  treatment: 'treatment compound agent conditioner',
};

/** Words for what a product is applied to, which precede its category. */
const APPLICATION_WORDS = `air all multi general purpose multipurpose bathroom bearing bowl brake carpet chain
  coil compressor contact cutting dish drain engine fabric floor furniture gear glass hand hydraulic
  kitchen laundry machine metal motor oven penetrating pipe pump restroom slideway spindle surface thread tile toilet
  transmission turbine vacuum window wood`;

/** Words for a companion that is sold under a product's name, such as its thinner. */
const COMPANION_WORDS = `accelerator activator additive base catalyst component curing developer
  diluent hardener neutralizer part primer reducer remover resin rinse solidifier solvent stripper thinner
  Aktivator Entferner Entwickler Grundierung Harz Härter Komponente Verdünner Verdünnung apprêt
  décapant diluant durcisseur résine catalizador diluyente endurecedor imprimación resina`;

/** Words for one of the forms, formulas or colors in which a product is sold. */
const VARIANT_WORDS = `aerosol spray bulk liquid gel paste powder dust foam foaming cream wipe tablet
  pellet bead pad flake granule granular crystal stick solid gas solution suspension emulsion dry wet
  concentrate concentrated diluted dilution rtu fuming glacial denatured anhydrous compressed
  refrigerated non not free low high heavy light extra ultra super plus max pro lite new advanced
  premium synthetic fast slow voc unscented ii iii iv black white gray red green blue yellow orange
  brown cyan magenta silver gold clear flüssig Pulver Schaum Lösung Konzentrat schwarz weiss liquide poudre
  mousse concentré sans noir blanc líquido polvo espuma solución concentrado sin negro blanco`;

const FUNCTION_WORDS = 'as by for from in of on to with für mit avec de du en pour con para';

/** Joins the parts of a compound, as in Desinfektions-Spray. */
const GERMAN_LINKING_S = /(?:ion|ung|[hk]eit)s$/;

export type WordKind =
  | 'number'
  | 'function'
  | 'category'
  | 'preparation'
  | 'application'
  | 'companion'
  | 'variant'
  | 'chemical'
  | 'other';

function parseWords(words: string): string[] {
  return foldUmlautDigraphs(foldText(words)).split(/\s+/);
}

const categoriesByWord = new Map(
  Object.entries(CATEGORY_WORDS).flatMap(([category, words]) =>
    parseWords(words).map((word) => [word, category] as const),
  ),
);
const applicationWords = new Set(parseWords(APPLICATION_WORDS));
const companionWords = new Set(parseWords(COMPANION_WORDS));
const variantWords = new Set(parseWords(VARIANT_WORDS));
const functionWords = new Set(parseWords(FUNCTION_WORDS));

export function getCategory(token: string): string | undefined {
  return categoriesByWord.get(token);
}

/** A chemical keeps its plural: hexanes is not hexane. */
export function toSingular(token: string): string {
  if (GERMAN_LINKING_S.test(token)) return token;
  const singular = token.replace(/(?<=\p{L}{3})(?:ies|(?<![isu])s)$/u, (ending) =>
    ending === 'ies' ? 'y' : '',
  );
  return classifyWord(singular) === 'chemical' ? token : singular;
}

export const classifyWord = memoize((token): WordKind => {
  if (/\d/.test(token)) return 'number';
  if (functionWords.has(token)) return 'function';
  // "Arsenic standard" and "Tris buffer" are not arsenic and Tris.
  if (getCategory(token) === 'preparation') return 'preparation';
  if (categoriesByWord.has(token)) return 'category';
  if (applicationWords.has(token)) return 'application';
  if (companionWords.has(token)) return 'companion';
  // One or two characters are a sign or a code, as in "25WB+" or "Primer LV".
  if (variantWords.has(token) || token.length <= 2) return 'variant';
  return isChemicalWord(token) ? 'chemical' : 'other';
});

/** Tests whether `token` can turn a name into that of a near product. */
export function isSignificantWord(token: string): boolean {
  return ['number', 'preparation', 'companion', 'variant', 'chemical'].includes(
    classifyWord(token),
  );
}
