import { foldText } from './foldText';
import { memoize } from './memoize';

/**
 * The elements and groups that chemical names are built from. Each pattern matches one of them in
 * folded English, French, German and Spanish, and in common trivial names. So "Salzsäure" and
 * "hydrochloric acid" have a term in common, and "methanol" and "ethanol" do not.
 */
const CHEMICAL_TERMS: Record<string, RegExp> = {
  lithium: /lithi|\blitio/,
  sodium: /sodi(?:um|o|c|que)|natr(?:ium|on)|\b(?:soda|soude|sosa|borax)\b/,
  potassium: /potas|kali(?:um|lauge)/,
  cesium: /\bca?esi/,
  magnesium: /magnesi/,
  calcium: /calci/,
  strontium: /stron[tc]i/,
  barium: /bar[iy]um|\bbario/,
  aluminum: /alumin/,
  titanium: /titani|titan(?:e\b|dioxid)/,
  chromium: /ch?rom(?:ium|at[eo]?\b|ic|[eo]?\b)/,
  manganese: /mangan/,
  iron: /\b(?:iron|fer|hierro)\b|\beisen|ferr(?:ic|ous|ique|eux|oso|[io]cyan|at)/,
  cobalt: /[ck]obalt/,
  nickel: /nickel|niquel/,
  copper: /copper|cupr|cuivr|kupfer|\bcobre/,
  zinc: /\bzin[ck]/,
  silver: /\bsil[vb]er|\bargent|\bplata\b/,
  cadmium: /cadmi/,
  mercury: /mercur|quecksilber/,
  lead: /\b(?:lead|plomb|plomo)\b|\bblei(?!ch)/,
  tin: /\b(?:tin|etain|estano)\b|\bzinn|stann/,
  molybdenum: /mol[iy]bd/,
  helium: /\bheli(?:um|o)\b/,
  argon: /\bargon/,
  hydrogen: /\bh[iy]drogen[eo]?\b|wasserstoff/,
  oxygen: /\box[iy]gen[eo]?\b|sauerstoff/,
  ammonium: /amm?oni/,
  nitrogen: /nitr(?!il)|salpeter|stickstoff|\bazote/,
  fluorine: /fluor(?!esc)|flusssa/,
  chlorine: /chlor|\bclor|(?:hipo|per|di|tri)clor|salzsa|muriat|\b(?:h|na|k)cl\b/,
  bromine: /brom/,
  iodine: /(?<!b|per|rad)iod|\b[jy]od/,
  sulfur: /sul(?:f|ph)|schwefel|soufre|azufre|thio/,
  phosphorus: /phosph|fosf/,
  boron: /\bbor(?:ic|ique|on|ax|sa)|borat[eo]?\b|boroh[iy]dr/,
  carbonate: /[ck]arbonat/,
  cyanide: /c[iy]an(?:id|ur|at|o)/,
  azide: /azide|azoture/,
  peroxide: /perox/,
  hydroxide: /h[iy]drox[iy]d|lauge\b|caustic|lessive de/,
  oxide: /(?<!per|dr|sulf)ox[iy]d[eo]?\b/,
  hydride: /(?<!an)h[iy]dr(?:ide?|ure|uro)\b/,
  anhydride: /anh[iy]drid/,
  carbide: /[ck]arb(?:ide?|ure|uro)\b/,
  methyl: /meth?(?:[iy]l|an|ox|acr)/,
  formyl: /form(?:ic|ique|i?ate|iat|amid)|ameisen/,
  aldehyde: /aldeh[iy]d/,
  ether: /(?:\b|yl)eth?er\b/,
  ethyl: /(?<!m|ur)eth(?:yl|an|ox)|(?:\b|di|tri)et(?:il|an)/,
  propyl: /prop(?:[iy]l|an|ion)/,
  butyl: /but(?:[iy][lr]|an|ox|adi)/,
  pentyl: /pent(?:[iy]l|an)|\b(?:iso)?am[iy]l/,
  hexyl: /hex(?:[iy]l|an)/,
  heptyl: /hept(?:[iy]l|an)/,
  octyl: /o[ck]t(?:[iy]l|an)/,
  dodecyl: /dodec(?:[iy]l|an)|laur(?:[iy]l|ic)/,
  acetyl: /a[cz]et(?:at|ic|ique|[iy]l|ald|amid)|essig/,
  acetone: /a[cz]eton(?!itril)|propan-?2?-?on/,
  nitrile: /nitril/,
  benzene: /ben[zc](?:en|ol|o[aiy]|[iy]l|ald)/,
  phenyl: /(?:ph|f)en(?:ol|[iy]l)/,
  thymol: /th?[iy]mol/,
  toluene: /tolu/,
  xylene: /\bx[iy]l(?:en|ol)/,
  glycerol: /gl[iy][cz]er/,
  glycine: /gl[iy][cz]in/,
  glycol: /gl[iy][ck]ol/,
  citrate: /citr(?:at|ic|ique|onensa)|zitronensa/,
  oxalate: /oxal/,
  tartrate: /tartr|tartaric|weinsa/,
};

/** Endings of chemical names that have none of the terms above. */
const CHEMICAL_ENDING = /^\p{L}{3,}(?:[aeiy]ne|ate|[iy]l|ide|ite|ium|ol|one|ose)$/u;

/** Substances whose names look like trade names. Paraffin oil is not paraffin. */
const SUBSTANCE_WORD =
  /^(?:acid[eo]?|salt|antimony|arsenic|bismuth|camphor|carbon|kerosene|paraffin|platinum|silica|silicon|starch|tungsten|turpentine|urea|[a-z]+(?:cillin|mycin))$/;

/** The affixes that derive one chemical from another, in English. Each is a pattern. */
const PREFIXES = `bi di tri tetra penta mon(?=ox) mono poly per hypo meta para pyro thio iso cyclo
  fluoro chloro bromo iodo nitro cyano amino hydroxy hydro mercapto methyl acetyl ferri ferro boro
  oxy meth(?=acr)`;
const SUFFIXES = `ane ene yne anol anone anal ol yl oyl ic ous ate ite ide ine amine amide
  anolamine amic amate uric urous aldehyde oxide ose`;
/** Captures the root, which has at least three letters. */
const AFFIXED_WORD = new RegExp(
  `^(?:${PREFIXES.split(/\s+/).join('|')})*([a-z]{3,}?)(?:${SUFFIXES.split(/\s+/).join('|')})?$`,
);

/** Returns the names of the `CHEMICAL_TERMS` that occur in `text`. */
export const findChemicalTerms = memoize((text): string[] => {
  const foldedText = foldText(text);
  return Object.keys(CHEMICAL_TERMS).filter((term) => CHEMICAL_TERMS[term]?.test(foldedText));
});

export function isKnownChemicalWord(token: string): boolean {
  return SUBSTANCE_WORD.test(token) || findChemicalTerms(token).length > 0;
}

export function isChemicalWord(token: string): boolean {
  return CHEMICAL_ENDING.test(token) || isKnownChemicalWord(token);
}

/** Returns `token` without its chemical affixes: "chlor" for both chlorite and perchlorate. */
export function getChemicalRoot(token: string): string {
  return AFFIXED_WORD.exec(token)?.[1] ?? token;
}
