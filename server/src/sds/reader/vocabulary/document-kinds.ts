export const SDS_TITLES = `safety data sheet, material safety, product safety data,
  chemical safety data, GHS safety data, health and safety data, MSDS, fiche de données de, fiche de donnée de,
  fiche signalétique, fiche de sécurité, fiche technique santé, fiche santé, Sicherheitsdatenblatt,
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

/** The fields of OSHA Form 174 and its imitations, some of which have no section headings. */
export const FORM_FIELDS = `boiling point, vapor pressure, vapor density, specific gravity, solubility,
  evaporation rate, flash point, extinguishing, incompatib, decomposition, polymerization,
  conditions to avoid, inhalation, ingestion, first aid, carcinogen, overexposure, spill,
  waste disposal, respirator, ventilation, gloves, eye protection`;

/** Wording of guides and templates, which describe the sections and do not fill them in. */
export const GUIDE_PHRASES = `this section identifies, this section describes, this section lists,
  this section provides, this section indicates, this section includes, this section tells,
  this section should, this section must, this section shall, this section of the,
  this guide, required information consists, insert product name, enter the name, cette rubrique doit,
  cette rubrique décrit, cette section décrit, cette rubrique de la fiche, in diesem Abschnitt sind,
  dieser Abschnitt beschreibt, esta sección describe, en esta sección se`;
