import { memoize } from './memoize';
import { normalizeName } from './productName';
import type { SheetFacts } from './sheetFacts';

/** Trivial names, abbreviations and translations, in folded form, by their systematic name. */
const COMMON_NAMES = {
  '2-butanone': 'mek, methyl ethyl ketone, ethyl methyl ketone',
  '2-mercaptoethanol': 'bme',
  '2-propanol': 'ipa, isopropanol, iso-propanol, isopropyl alcohol, rubbing alcohol',
  '2,2,4-trimethylpentane': 'isooctane, iso-octane',
  '2-methyl-1-propanol': 'isobutanol, isobutyl alcohol',
  '3-methyl-1-butanol': 'isoamyl alcohol',
  '4-methyl-2-pentanone': 'mibk, methyl isobutyl ketone',
  'acetic acid': 'ethanoic acid, acoh',
  acetone: '2-propanone, propanone',
  acetonitrile: 'acn, mecn, methyl cyanide',
  'activated carbon': 'activated charcoal, aktivkohle, charbon actif',
  'ammonium hydroxide': 'ammonia',
  'ascorbic acid': 'vitamin c',
  bicarbonate: 'hydrogen carbonate, hydrogencarbonate, bicarb',
  biphthalate: 'hydrogen phthalate, khp',
  bisulfate: 'hydrogen sulfate, hydrogensulfate',
  bisulfite: 'hydrogen sulfite, hydrogensulfite',
  borate: 'tetraborate',
  'cobalt (ii)': 'cobaltous',
  'copper (i)': 'cuprous',
  'copper (ii)': 'cupric',
  dichloromethane: 'dcm, methylene chloride',
  'diethyl ether': 'ethyl ether',
  'dimethyl sulfoxide': 'dmso, methyl sulfoxide',
  dimethylformamide: 'dmf',
  'dinitrogen oxide': 'nitrous oxide',
  dodecyl: 'lauryl',
  ethanol: 'etoh, ethyl alcohol, reagent alcohol, denatured alcohol',
  'ethyl acetate': 'etoac',
  formaldehyde: 'formalin, formol, methanal',
  'formic acid': 'methanoic acid',
  'glass cleaner': 'window cleaner',
  glucose: 'dextrose',
  glycerol: 'glycerin, glycerine',
  'guanidine hydrochloride': 'guanidinium chloride',
  'hydrochloric acid': 'muriatic acid',
  'hydrogen peroxide': 'h2o2, agua oxigenada, eau oxygenee',
  'iron (ii)': 'ferrous',
  'iron (iii)': 'ferric',
  'lactic acid': 'milchsaure',
  'magnesium sulfate': 'epsom salt, epsom salts',
  'manganese (ii)': 'manganous',
  metabisulfite: 'disulfite, pyrosulfite',
  methanol: 'meoh, methyl alcohol',
  'nickel (ii)': 'nickelous',
  'nitric acid': 'hno3',
  'nitrogen monoxide': 'nitric oxide',
  'paraffin oil': 'mineral oil',
  periodate: 'metaperiodate',
  persulfate: 'peroxodisulfate, peroxydisulfate',
  'phosphate dibasic': 'hydrogen phosphate, monohydrogen phosphate',
  'phosphate monobasic': 'dihydrogen phosphate',
  'phosphoric acid': 'h3po4',
  'potassium hydroxide': 'caustic potash',
  'potassium sodium tartrate': 'rochelle salt',
  'silica gel': 'kieselgel',
  'sodium bicarbonate': 'baking soda',
  'sodium carbonate': 'soda ash, washing soda',
  'sodium chloride': 'table salt, kochsalz',
  'sodium hydroxide': 'caustic soda, lye',
  'sodium hypochlorite': 'chlorine bleach, eau de javel, lejia',
  'sodium borate': 'borax',
  'stoddard solvent': 'mineral spirits, white spirit',
  'succinic acid': 'bernsteinsaure',
  sucrose: 'saccharose',
  'sulfuric acid': 'h2so4',
  'tert-butanol': 't-butanol, 2-methyl-2-propanol',
  tetrachloroethylene: 'perchloroethylene, tetrachloroethene',
  'tin (ii)': 'stannous',
  'tin (iv)': 'stannic',
  trichloromethane: 'chloroform',
  tris: 'trizma, tromethamine, trometamol',
  urea: 'harnstoff, uree, carbamide',
  urethane: 'polyurethane',
  water: 'wasser, eau, agua',
};

/** Names that denote the chemical only when they stand alone: oxygen bleach is another one. */
const SHORT_NAMES = new Map([
  ['alcohol', 'ethanol'],
  ['bleach', 'sodium hypochlorite'],
  ['ether', 'diethyl ether'],
  ['peroxide', 'hydrogen peroxide'],
]);

const CATIONS = {
  ag: 'silver',
  al: 'aluminum',
  ba: 'barium',
  ca: 'calcium',
  cu: 'copper',
  fe: 'iron',
  k: 'potassium',
  li: 'lithium',
  mg: 'magnesium',
  na: 'sodium',
  nh4: 'ammonium',
  zn: 'zinc',
};

const ANIONS = {
  br: 'bromide',
  cl: 'chloride',
  cn: 'cyanide',
  co3: 'carbonate',
  hco3: 'bicarbonate',
  mno4: 'permanganate',
  n3: 'azide',
  no2: 'nitrite',
  no3: 'nitrate',
  oac: 'acetate',
  ocl: 'hypochlorite',
  oh: 'hydroxide',
  so3: 'sulfite',
  so4: 'sulfate',
};

const systematicNames = new Map(
  Object.entries(COMMON_NAMES).flatMap(([systematicName, commonNames]) =>
    commonNames.split(', ').map((commonName) => [commonName, systematicName] as const),
  ),
);
const longestFirst = [...systematicNames.keys()].sort((a, b) => b.length - a.length);
const COMMON_NAME = new RegExp(`\\b(?:${longestFirst.join('|')})\\b`, 'g');
/** A cation and an anion, each with an optional count: na2so4, cacl2. */
const SALT_FORMULA = new RegExp(
  `\\b(${Object.keys(CATIONS).join('|')})\\d?(${Object.keys(ANIONS).join('|')})\\d?\\b`,
  'g',
);
const AMINE_SALT = /(?<=ine|tris)[ -]hcl\b/g;
const ALKYL_ALCOHOL = /(prop|but|pent|hex|oct)yl alcohol\b/g;

/**
 * Returns `name` normalized, with systematic names for its trivial names and formulas. The result
 * confirms or refutes a part number. It never makes a match by name.
 */
export const toSystematicName = memoize((name): string => {
  const text = normalizeName(name);
  return (SHORT_NAMES.get(text) ?? text)
    .replace(COMMON_NAME, (commonName) => systematicNames.get(commonName) ?? commonName)
    .replace(AMINE_SALT, ' hydrochloride')
    .replace(ALKYL_ALCOHOL, '$1anol')
    .replace(
      SALT_FORMULA,
      (_, cation: keyof typeof CATIONS, anion: keyof typeof ANIONS) =>
        `${CATIONS[cation]} ${ANIONS[anion]}`,
    );
});

export function withSystematicNames(sheet: SheetFacts): SheetFacts {
  return {
    ...sheet,
    productName: sheet.productName && toSystematicName(sheet.productName),
    otherNames: sheet.otherNames.map(toSystematicName),
    synonyms: sheet.synonyms.map(toSystematicName),
  };
}
