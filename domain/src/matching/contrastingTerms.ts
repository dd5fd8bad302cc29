// Every pattern applies to a normalized name: lower case, without accents.

/** Pairs of markers for two products that often share one part number, such as a kit's parts. */
export const PAIRED_PRODUCT_MARKERS: RegExp[][] = [
  [
    /\b(?:part[ie]{0,2}|pt|side|teil|[ck]omp[a-z]*)[ .-]*a\b/,
    /\b(?:part[ie]{0,2}|pt|side|teil|[ck]omp[a-z]*)[ .-]*b\b/,
  ],
  [
    /\b(?:resin[ae]?|harz)\b|\bbase\)?$/,
    /\b(?:hardener|harter|durcisseur|endurecedor|solidifier|activator|catalyst|converter|curing agent)\b/,
  ],
  [/\b(?:concentrate|konzentrat)\b/, /\b(?:rtu|gebrauchsfertig|prediluted|50\/50)\b/],
];

/** Groups of markers that exclude one another. Each marker may have several spellings. */
export const CONTRASTING_MARKERS: RegExp[][] = [
  ...PAIRED_PRODUCT_MARKERS,
  // A product, and what thins or removes it.
  [
    /\b(?:paint|lacquer|enamel|varnish|finish|glue|adhesive|cement|sealant|ink|flux)$/,
    /\b(?:thinner|reducer|remover|stripper|cleaner)\b/,
  ],
  // A solid, and its solution.
  [/\b(?:pellets|flakes|crystals|beads|powder|granular)\b/, /\bsolution\b| [\d.,]+ ?[mn]\b/],
  // A metal's dust burns, and its pieces do not.
  [/\b(?:dust|powder)\b/, /\b(?:foil|ribbon|turnings|shot|mossy)$/],
  [/\bdust\b/, /\bgranul/],
  // The isomers of propyl and butyl.
  [
    /\b[n1]-(?:propanol|butanol)|\bn-(?:prop|but)yl/,
    /\b2-(?:propanol|butanol)|\bisopropyl|\bsec-but/,
    /\biso-?but|\b2-methyl-1-propanol/,
    /\bt(?:ert)?-but/,
  ],
  [/\bph[ -](?:up|plus|increaser)\b/, /\bph[ -](?:down|minus|decreaser)\b/],
  [/\b(?:oil|solvent)[ -]based?\b/, /\bwater[ -]?(?:based?|borne)\b/],
  // What a cleaner or a lubricant is for.
  [
    /\bglass\b/,
    /\b(?:oven|grill)\b/,
    /\b(?:floor|carpet)\b/,
    /\btoilet\b/,
    /\blaundry\b/,
    /\bdrain\b/,
  ],
  [/\b(?:engine|motor)\b/, /\b(?:gear|transmission)\b/, /\bbrake\b/, /\bcompressor\b/],
];

/** Each pattern matches terms that exclude one another, such as sulfite and sulfide. */
export const CONTRASTING_TERMS = [
  /(?:sulf|nitr|phosph|fluor|chlor|brom|iod|cyan|selen|arsen)(?:id|it|at)(?=[eo]?\b)/g,
  /\b(?:mono|di|tri)basi/g,
  /\b(?:anhydr(?=ous)|(?:hemi|mono|di|tri|tetra|penta|hexa|hepta|octa|nona|deca|dodeca)hydrat)/g,
  // An oxidation state. Outside parentheses, "i" and "v" are too often something else.
  /(?<=\()(?:i|vi{0,2})(?=\))|\b(?:iii?|iv)\b/g,
  /\bmercur(?:ous|ic)\b/g,
  /\bferr[io](?=cyan)/g,
  // Stereodescriptors.
  /\b(?:cis|trans)(?=-)/g,
  /\b(?:d|l|dl)(?=-(?:\([+-]\)-?)?\p{L}{5})/gu,
  /\([rs]\)(?=-)/g,
  // The solvent.
  /(?<=\bin )(?:water|methanol|ethanol|2-propanol|acetonitrile|toluene|hexane|dioxane)/g,
  // A final letter: Reagent A, Eosin Y.
  /(?<=[a-z]{3} )[a-z]$/g,
  /\b(?:black|white|gray|red|green|blue|yellow|brown|cyan|magenta)\b/g,
  /\b(?:black|white|gray|red|green|blue|yellow)(?= part\b)/g,
  // The color in the name of a dye, such as methyl orange.
  /(?<=(?:yl|ol) )(?:red|orange|yellow|green|blue|violet|purple)\b/g,
  /\b(?:semi.?gloss|gloss|satin|flat|eggshell)\b/g,
  /\b(?:interior|exterior)\b/g,
  /\b(?:fast|slow)\b/g,
  /\b(?:high|medium|low)(?=[ -]range\b)/g,
  /\b(?:high|medium|low)(?=[ -]strength\b)/g,
  /\b(?:free|total)(?= chlorine\b)/g,
  /\b(?:developer|fixer)\b/g,
];

/** Marks the sheet of a concentrate's dilution, which prints the concentrate's part number. */
export const USE_DILUTION =
  /\buse[ -](?:sol|dil)ution\b|\d:\d+ dilution\b|\b(?:diluted|rtu) \(?\d+[:-]\d/;
