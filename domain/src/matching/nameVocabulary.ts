// Every entry is written in folded form: lower case, without accents.

/** Grades and grade trademarks. They describe the testing of a substance, not its hazards. */
export const GRADE_PHRASES = `
  acs, certified acs plus, certified, reagent grade, acs reagent, reagent acs,
  analytical reagent, reagentplus,
  laboratory reagent, laboratory grade, lab grade, technical grade, analytical grade, grade,
  for hplc, hplc, lc-ms, lc/ms, for analysis, for synthesis, for molecular biology,
  molecular biology, for spectroscopy, extra pure, pure, pur, puriss, purum, p.a, usp, fcc, ph. eur, ph eur,
  reag, bioxtra, bioultra, bioreagent, emsure, emplura, emparta, lichrosolv, uvasol, suprapur,
  chromasolv, analar, normapur, rectapur, rotipuran, rotisolv, cellpure, baker analyzed,
  zur analyse, zur synthese, reinst, fur die molekularbiologie, fur die biochemie,
  pour analyse, pour analyses, pour la synthese, pour synthese, para analisis, para sintesis`;

/** Regional spellings and abbreviations, with the form that replaces them. */
export const SPELLING_VARIANTS: [RegExp, string][] = [
  [/sulph/g, 'sulf'],
  [/aluminium/g, 'aluminum'],
  [/caesium/g, 'cesium'],
  [/\bgrey\b/g, 'gray'],
  [/(col|flav|od|vap)our/g, '$1or'],
  [/\b(?:solutions|soln)\b/g, 'solution'],
  [/\bdisinfecting\b/g, 'disinfectant'],
  [/(?<=\p{L}{4})is(?=ed\b|ers?\b|ing\b)/gu, 'iz'],
  [/\bsanitizing\b/g, 'sanitizer'],
  [/\bmetal[ -]working\b/g, 'metalworking'],
  [/\bflavoring\b/g, 'flavor'],
  [/\bpreventative\b/g, 'preventive'],
  [/\brepellant\b/g, 'repellent'],
  [/\bfully(?= synthetic)/g, 'full'],
  [/\bready[ -](?:to|for)[ -]use\b/g, 'rtu'],
  [/\batf\b(?!.*transmission)/g, 'automatic transmission fluid'],
  [/\b(glycerin|gelatin|lanolin|dextrin)e\b/g, '$1'],
  [/\bper ?cent\b/g, '%'],
  [/(\d ?)(?:(m)olar|(n)ormal)\b/g, '$1$2$3'],
  [/(\d ?)gallons?\b/g, '$1gal'],
  [/(\d ?)quarts?\b/g, '$1qt'],
  [/(\d ?)(?:fl\.? ?)?(?:oz|ounces?)\b/g, '$1oz'],
  [/(\d) ?lit(?:er|re)s?\b/g, '$1 l'],
  // Trailing zeros: 1.00 is 1, and 0.100 is 0.1. "1.000" stays, because it may be a thousand.
  [/(\d)(?:[.,]00?|([.,][1-9])0)(?!\d)/g, '$1$2'],
  [/\b(0[.,]\d*[1-9])0+(?!\d)/g, '$1'],
  [/[’′]/g, "'"],
  [/(?<=\p{L})'s\b/gu, 's'],
  [/α/g, 'alpha'],
  [/β/g, 'beta'],
  [/&/g, ' and '],
];

/** Text in a name that does not tell one product from another. */
export const NAME_ANNOTATIONS = [
  // The regulation, region and language of the sheet: (US GHS 2012 - EN).
  /\((?:[a-z]{2,3}[ -]+)?(?:ghs|clp|whmis|osha|hazcom)(?:[ -]+(?:[a-z]{2}|\d{4}))*\)/g,
  // A statement of conformity: (NSF listed).
  /\([^()]* (?:compliant|listed|approved|registered)\)/g,
  // The market that the sheet is for.
  /(?:[(-] ?(?:canada|eu|na)|[ (-] ?(?:usa?|uk))\)?$/g,
  // Packaging: 5 gal pail, 6/12 oz, 12PK.
  /\b(?:\d+(?:\.\d+)? ?(?:gal|gl|g|l|kg|lbs?) (?:pail|drum|tote|bottle|can|jug|bag)|\d+ ?[/x] ?\d+(?:[.,]\d+)? ?(?:oz|qt|gal|ml|l|g)|\d+ ?(?:pk|pack|ct|count))\b/g,
  // Without a size before it, this is the product: a detector tube, a cold pack.
  /(?<=\d ?(?:oz|ml|g)\.? )(?:tube|pack)\b/g,
  // A registration or document number.
  /\b(?:(?:epa|apvma|pcp)(?: reg(?:istration)?| approval)?|m?sds|din(?= ?#))\b[ .]*(?:no|number)?[ .:#]*\d[\d-]*/g,
  /\b(?:all|various|assorted) (?:[a-z-]+ )?(?:scents|fragrances|flavors|colors|shades|sizes|grades|types|variants|varieties|products)(?: +and +(?:sizes|colors|grades))?\b|\b(?:grades|series)(?=$| \(| +\d)/g,
  /\b(?:and|et|und|the)\b|\bn[or]\.? ?(?=\d)/g,
  // The usual state of a gas in its cylinder. "Refrigerated liquid" is significant.
  /(?<=\p{L})[ ,(]+(?:compressed gas|compressed|dissolved|dissous|disuelto|gas|verdichtet|comprime|comprimido)\)?$/gu,
  // All concentrated hydrochloric acid fumes. Fuming sulfuric or nitric acid is another product.
  /(?<=hydrochloric acid,? )fuming(?=,? \d)/g,
  // The standard of a lubricant's viscosity grade. The grade itself is significant.
  /\b(?:iso(?: vg)?|sae)(?= \d)/g,
  // A viscosity such as 5W-30 already says that the product is an engine oil.
  /\b(?:motor|engine) oil\b(?:(?=.*\b[12]?[05]w-?\d\d)|(?<=\b[12]?[05]w-?\d\d.*))/g,
  // "Lemon Scent" is "Lemon". In "Scent Free" or "Scent Booster" the word is significant.
  /(?<=\p{L} )scent(?=$| ?[(),]| -)/gu,
];

/** Words that add nothing to a name that states a concentration. */
export const SOLUTION_WORDS =
  /\b(?:acidity|aqueous|solution|losung|loesung|solucion|disolucion)\b/g;

/** Words after which order matters: "methanol in water" is not "water in methanol". */
export const ORDERING_WORDS = [
  'in',
  'on',
  'with',
  'for',
  'mit',
  'fur',
  'dans',
  'avec',
  'en',
  'con',
];

/** Substances usually sold diluted, for which "99%" is a concentration and not a purity. */
export const USUALLY_DILUTED =
  /nitri[cq]|salpetersa|hydrofluor|fluorh[iy]dr|flusssa|perch?lori|hydrazin|peroxi|amm?onia/;

export const HYDRATION_WORDS = /h[iy]drat|anh[iy]dr|wasserfrei/;
