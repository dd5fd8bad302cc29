/**
 * How section headings begin, by topic: the sixteen of GHS, REACH Annex II, OSHA HazCom and WHMIS,
 * with their counterparts in ANSI Z400.1, OSHA Form 174 and the nine-section WHMIS 1988 format.
 */
export const SECTION_HEADINGS = {
  hazards: `hazard identification, hazards identification, hazardous identification, health hazard,
    identification of hazards, identification of the hazards, hazards summary, hazard information,
    identification des dangers, identification du danger, identification des risques,
    identification du ou des dangers, reconnaissance des dangers, mögliche Gefahren,
    identificación de los peligros, identificación de peligros, identificación del peligro,
    identificación de los riesgos, identificación de riesgos, identificación del riesgo,
    identificación del o de los peligros, riesgos a la salud`,
  composition: `composition, hazardous ingredients, hazardous components, ingredients,
    information on ingredients, chemical composition, product composition, Zusammensetzung,
    information sur les composants, composición, información sobre los componentes`,
  firstAid: `first aid, emergency and first aid, premiers secours, premiers soins,
    mesures de premiers, Erste Hilfe, Maßnahmen zur Ersten Hilfe, primeros auxilios,
    medidas de primeros auxilios`,
  fire: `fire fighting, fire and explosion, fire & explosion, fire or explosion, fire hazard data, fire/explosion, explosion and flammability,
    mesures de lutte contre, mesures à prendre en cas d'incendie, lutte contre l'incendie,
    risques d'incendie, Maßnahmen zur Brandbekämpfung, medidas de lucha contra,
    medidas contra incendios, medidas para combatir, medidas de combate, medidas de extinción,
    medidas en caso de incendio`,
  release: `accidental release, spill or leak, spill and leak, spill leak, spill procedures, spills, spill and disposal,
    mesures à prendre en cas de d, mesures en cas de d, mesures à prendre en cas de rejet,
    Maßnahmen bei unbeabsichtigter, medidas en caso de vertido, medidas en caso de derrame,
    medidas en caso de liberación, medidas que deben tomarse en caso, medidas de liberación`,
  handling: `handling and storage, handling & storage, storage and handling, special precautions, storage conditions, safe handling, precautions for safe handling and,
    precautions for safe handling and use, manipulation et stockage, manutention et,
    manipulation et entreposage, Handhabung und Lagerung, manipulación y almacen, manejo y almacen`,
  exposure: `exposure control, control measures, special protection, preventive measures, preventives measures, employee protection, personal protection,
    contrôle de l'exposition, contrôles de l'exposition, contrôle d'exposition, mesures préventives,
    Begrenzung und Überwachung, Expositionsbegrenzung, controles de exposición,
    control de exposición, controles de la exposición`,
  properties: `physical and chemical, physical & chemical, physical/chemical, physical data, physical characteristics, chemical and physical,
    physical properties, propriétés physi, caractéristiques physiques, physikalische und chemische,
    propiedades físic`,
  stability: `stability and reactivity, stability & reactivity, reactivity data, reactivity hazard, hazardous reactivity, stabilité et réact,
    données sur la réactivité, Stabilität und Reaktivität, estabilidad y reactividad`,
  toxicology: `toxicological, toxicology, informations toxicologiques, données toxicologiques,
    information toxicologique, renseignements toxicologiques, propriétés toxicologiques,
    toxikologische Angaben, Angaben zur Toxikologie, información toxicológica`,
  ecology: `ecological, informations écologiques, données écologiques, information écologique,
    renseignements écologiques, umweltbezogene Angaben, Angaben zur Ökologie, información eco`,
  disposal: `disposal consideration, disposal information, waste disposal, considérations relatives à l'élimination,
    données sur l'élimination, Hinweise zur Entsorgung, consideraciones relativas a la eliminación,
    información relativa a la eliminación, consideraciones sobre la eliminación,
    consideraciones de eliminación`,
  transport: `transport information, transportation information, shipping information,
    informations relatives au transport, information sur le transport, Angaben zum Transport,
    información relativa al transporte, información sobre el transporte, información de transporte`,
  regulation: `regulatory information, informations réglementaires, information réglementaire,
    informations relatives à la réglementation, informations sur la réglementation,
    Rechtsvorschriften, Vorschriften, información reglamentaria, información regulatoria,
    información sobre la reglamentación`,
  other: `other information, preparation information, autres informations, autres renseignements,
    autres données, sonstige Angaben, otra información, otras informaciones`,
  // Last, because "identification" also begins headings of the hazards section.
  identification: `identification, product and company, product & company, chemical product,
    product identification, product description, product information, company and product,
    material identity, material identification, substance identification, chemical identification,
    renseignements sur le produit, produit et entreprise, Bezeichnung des Stoff, Stoff-/Zubereitungs, Identifizierung,
    identificación, producto químico`,
};

export type SectionTopic = keyof typeof SECTION_HEADINGS;

/** Words that precede a section's number. */
export const SECTION_WORDS = 'section, rubrique, Abschnitt, sección, chapter, Kapitel, part';

/** Section numbers that are written as words. */
export const SECTION_NUMBER_WORDS = `one, two, three, four, five, six, seven, eight, nine, ten,
  eleven, twelve, thirteen, fourteen, fifteen, sixteen`;

/** The statutory headings of section 1, which often wrap onto a second line. */
export const FULL_IDENTIFICATION_HEADINGS = `
  identification of the substance/mixture and of the company/undertaking,
  identification of the substance/preparation and of the company,
  identification de la substance/du mélange et de la société/l'entreprise,
  identification de la substance/du mélange et de la société/de l'entreprise,
  Bezeichnung des Stoffs beziehungsweise des Gemischs und des Unternehmens,
  identificación de la sustancia o la mezcla y de la sociedad o la empresa`;
