/** Legal forms, by the jurisdictions that use them. A company's name ends at the first one. */
export const LEGAL_FORMS = {
  any: 'co company companies cie llp lp se',
  american: 'inc incorporated llc corp corporation',
  commonwealth: 'ltd ltee limited plc pty pvt pte ulc sdn bhd',
  german: 'gmbh mbh ag kg kgaa ohg ug',
  romance: 'sa sas sarl sl slu sau srl spa ltda',
  dutch: 'bv bvba nv',
  nordic: 'ab oy oyj aps',
  japanese: 'kk',
};

/** Words that describe a company's trade and do not identify it. */
export const TRADE_WORDS = `
  chemical chemicals chem chemie chimie quimica quimicos scientific science sciences life
  laboratory laboratories laboratoire laboratoires laboratorio laboratorios labs products produits
  productos produkte industries industry industrial industrie industrias manufacturing mfg
  technologies technology group groupe grupo gruppe holding holdings enterprises supply
  supplies biological materials performance specialty specialties fine research reagents solutions
  consumer professional adhesives division`;

/** Words that tell the subsidiaries of one company apart. */
export const TERRITORY_WORDS = `
  international intl global worldwide usa us america americas north canada mexico europe european
  emea uk ireland deutschland germany france espana spain iberica iberia italia schweiz suisse
  switzerland austria belgium nederland netherlands benelux nordic australia asia pacific india
  japan china`;

/** Words that carry no meaning in a company's name. */
export const CONNECTING_WORDS = 'the and und et y compagnie compañía';

/** Further words that start too many unrelated names to identify a company alone. */
export const COMMON_LEADING_WORDS = `
  advanced air allied american applied atlantic bio british canadian central chemische deutsche dr
  eastern euro first general great lab national new northern premier pro royal societe southern
  standard super united universal western`;
