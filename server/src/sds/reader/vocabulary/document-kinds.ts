export const SDS_TITLES = `safety data sheet, material safety, product safety data,
  chemical safety data, GHS safety data, health and safety data, saftey data, safty data, safety date sheet, MSDS, fiche de données de, fiche de donnée de,
  fiche signalétique, fiches signalétiques, fiches de données de, fiche de sécurité, fiche technique santé, fiche santé, Sicherheitsdatenblatt,
  EG-Sicherheitsdatenblatt, EU-Sicherheitsdatenblatt, ficha de datos de seguridad,
  fichas de datos de seguridad, hoja de datos de seguridad, hoja de seguridad, ficha de seguridad`;

/** Words with which a line cites an SDS, and is not the title of one. */
export const CITATION_WORDS = `see, read, refer, consult, request, available, not, sample, summary,
  template, understanding, siehe, beachten, Anfrage, voir, consulter, demande, ver, véase, consulte`;

/** Titles of documents that share headings or fields with an SDS. */
export const LOOK_ALIKE_TITLES = `standard operating, operating procedure, certificate of,
  technical data, technical bulletin, technical information sheet, product data sheet,
  product specification, specification sheet, product information sheet, fact sheet, ingredient disclosure, regulatory data sheet,
  article information sheet, risk assessment, COSHH assessment, chemical hygiene plan, user manual,
  user guide, instructions for use, chemical safety card, how to read, quick card, request form,
  packing list, packing slip, invoice, fiche technique, fiche toxicologique, certificat d'analyse,
  mode opératoire, comment lire, technisches Datenblatt, technisches Merkblatt, Produktdatenblatt,
  Betriebsanweisung, Analysenzertifikat, Gefährdungsbeurteilung, Leitfaden, ficha técnica,
  hoja técnica, certificado de análisis, cómo leer`;

/** What a sheet of any format covers, whatever its headings. Each entry words one subject. */
export const SDS_SUBJECTS = [
  'boiling, ébullition, Siedepunkt, ebullición',
  'vapor pressure, vapour pressure, pression de vapeur, tension de vapeur, Dampfdruck, presión de vapor',
  'vapor density, vapour density, densité de vapeur, Dampfdichte, densidad de vapor',
  'gravity, relative density, densité relative, densité spécifique, relative Dichte, densidad relativa, gravedad',
  'solubili, Löslichkeit',
  'evaporation, Verdampfung, evaporación',
  "flash point, point d'éclair, point éclair, Flammpunkt, punto de inflama",
  'extinguish, extinction, Löschmittel, extinción',
  'fire fight, pompiers, Brandbekämpfung, bomberos',
  'incompatib, unverträglich, zu vermeidende Stoffe',
  'decomposition, Zersetzung, descomposición',
  'polymerization, polymerisation, polimerización',
  'conditions to avoid, conditions à éviter, zu vermeidende Bedingungen, condiciones a evitar',
  'inhalation, Einatmen, inhalación',
  'ingestion, swallow, Verschlucken',
  'first aid, premiers soins, premiers secours, Erste Hilfe, primeros auxilios',
  'carcinogen, cancérogén, cancerígen, karzinogen',
  'overexposure, surexposition, sobreexposición',
  "ACGIH, exposure limit, limites d'exposition, Grenzwert, límites de exposición",
  'spill, déversement, Freisetzung, derrame',
  'disposal, élimination, Entsorgung, eliminación',
  'respirator, respiratoire, Atemschutz',
  'ventilation, Lüftung, ventilación',
  'gloves, gants, Handschuhe, guantes',
  'eye protection, goggles, lunettes, Augenschutz, gafas',
];

/** Wording of the page that precedes the sheets of a kit's components. */
export const KIT_COVER_PHRASES = `kit components, kit contents, cover letter for product,
  is a kit, sold as a kit, composants du kit, est un kit, Kit-Komponenten, Kit-Bestandteile,
  ist ein Kit, componentes del kit, es un kit`;

/** Wording of guides and templates, which describe the sections and do not fill them in. */
export const GUIDE_PHRASES = `this section identifies, this section describes, this section lists,
  this section provides, this section indicates, this section includes, this section tells,
  this section should, this section must, this section shall, this section of the,
  this guide, required information consists, insert product name, enter the name, cette rubrique doit,
  cette rubrique décrit, cette section décrit, cette rubrique de la fiche, in diesem Abschnitt sind,
  dieser Abschnitt beschreibt, esta sección describe, en esta sección se`;
