/**
 * Manufacturers that trade under several names, as family → brand → aliases. Each brand numbers
 * its own catalog, so two brands of one family can give the same digits to different articles.
 * Aliases compare without case, accents, spaces or punctuation. A web domain is listed without
 * its top-level domain.
 */
export const MANUFACTURER_FAMILIES: Record<string, Record<string, string>> = {
  merck: {
    merck: 'Merck, Merck Millipore, merckgroup, Millipore, EMD, EMD Millipore, Schuchardt',
    sigma: 'Sigma, Sigma-Aldrich, Aldrich, MilliporeSigma, SIAL, SIGALD, SAFC, Supelco, Vetec',
    calbiochem: 'Calbiochem, Novabiochem, Novagen',
    cerilliant: 'Cerilliant',
  },
  thermofisher: {
    thermo: 'Thermo, Thermo Fisher, Thermo Scientific, Thermo Fisher Scientific',
    fisher:
      'Fisher, Fisher Scientific, fishersci, Fisher Chemical, Fisher BioReagents, Fisherbrand',
    acros: 'Acros, Acros Organics',
    alfa: 'Alfa, Alfa Aesar, Avocado Research',
    invitrogen: 'Invitrogen, Life Technologies, Gibco, Ambion, Applied Biosystems',
    pierce: 'Pierce, Pierce Biotechnology',
    oxoid: 'Oxoid, Remel',
    maybridge: 'Maybridge',
  },
  avantor: {
    vwr: 'Avantor, avantorsciences, VWR, BDH, Prolabo, Amresco',
    baker: 'J.T. Baker, Baker, Mallinckrodt Baker, Macron',
  },
  henkel: {
    henkel: 'Henkel, Loctite, LePage, Teroson, Technomelt, Bonderite, Pattex, Pritt, Ponal',
  },
  honeywell: { honeywell: 'Honeywell, Riedel-de Haën, Burdick & Jackson' },
  carlroth: { roth: 'Carl Roth, Roth' },
  tci: { tci: 'TCI, Tokyo Chemical Industry, Tokyo Kasei, tcichemicals' },
  neb: { neb: 'New England Biolabs, NEB' },
  applichem: { applichem: 'AppliChem, PanReac, ITW Reagents' },
  spectrum: { spectrum: 'Spectrum, Spectrum Chemical, Spectrum Laboratory Products' },
  cytiva: { cytiva: 'Cytiva, GE Healthcare, Amersham, Whatman, HyClone' },
  bd: { bd: 'BD, Becton Dickinson, BD Biosciences, BD Difco, Difco' },
  mpbiomedicals: { mpbiomedicals: 'MP Biomedicals, MP Bio' },
  santacruz: { santacruz: 'Santa Cruz, Santa Cruz Biotechnology, SCBT, ChemCruz' },
  cellsignaling: { cellsignaling: 'Cell Signaling, cellsignal, CST' },
  cambridgeisotope: { cambridgeisotope: 'Cambridge Isotope, CIL' },
  electronmicroscopy: { electronmicroscopy: 'Electron Microscopy Sciences, emsdiasum' },
  '3m': { '3m': '3M, Minnesota Mining, mmm, Scotch, Scotch-Weld, Scotchgard, Bondo' },
  rustoleum: { rustoleum: 'Rust-Oleum, Zinsser, Varathane, Tremclad, Krud Kutter, Watco' },
  sherwinwilliams: {
    sherwinwilliams: 'Sherwin-Williams, Sherwin',
    krylon: 'Krylon, Sprayon',
    minwax: 'Minwax',
    duplicolor: 'Dupli-Color',
    valspar: 'Valspar',
  },
  proctergamble: { proctergamble: 'Procter & Gamble, Proctor & Gamble, P&G, pgpro' },
  scjohnson: { scjohnson: 'S.C. Johnson, SCJ' },
  reckitt: { reckitt: 'Reckitt, Reckitt Benckiser' },
  wd40: { wd40: 'WD-40, wd40company, 3-IN-ONE' },
  crc: { crc: 'CRC, CRC Industries, crcind', kontakt: 'Kontakt Chemie' },
  dow: { dow: 'Dow, Dow Corning, Dowsil' },
  dupont: { dupont: 'DuPont, E.I. du Pont' },
  airliquide: { airliquide: 'Air Liquide, Alphagaz', airgas: 'Airgas' },
  linde: { linde: 'Linde', praxair: 'Praxair', boc: 'BOC Gases' },
  exxonmobil: { exxonmobil: 'ExxonMobil, Exxon, Mobil, Esso' },
};

/** Aliases that also start the names of unrelated companies, such as Baker Hughes or Alfa Laval. */
export const AMBIGUOUS_ALIASES =
  'Sigma, Alfa, Baker, Fisher, Thermo, Pierce, Roth, Spectrum, Macron, Scotch, Santa Cruz, ' +
  'EMD, BD, P&G, CST, CIL, TCI, NEB, mmm';

/** The names that join such an alias to a trade and still denote the family. Alfa Chemicals does not. */
export const ALIASES_WITH_TRADE =
  'Sigma Chemical, Sigma Life Science, Baker Chemical, Fisher Chemical, Fisher Scientific, ' +
  'Thermo Scientific, Pierce Chemical, Roth Chemie, Spectrum Chemical, Spectrum Laboratory Products, ' +
  'EMD Chemicals, EMD Performance Materials, BD Life Sciences, P&G Professional, P&G Chemicals, TCI Chemicals';
