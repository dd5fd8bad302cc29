import { combinePhrases } from './phrases';

const NUMBER_WORDS = 'number, numbers, no, nos, nr, num, code, codes, ID, Nummer, Nummern';
const ROMANCE_NUMBER_WORDS = 'numéro, numéros, no, n, code, codes, código, códigos, référence, réf';

/** The labels of the identification section, by the kind of value that follows them. */
export const FIELD_LABELS = {
  productName: `product name, product names, material name, commercial product name, MSDS name,
    SDS name, name of product, name of the product, product trade name, product name on label,
    nom du produit, nom de produit, désignation du produit, désignation de l'article, Produktname, Produktbezeichnung,
    Artikelbezeichnung, nombre del producto, nombre de producto, nombre comercial del producto`,
  tradeName: `trade name, trade names, commercial name, trade name/designation, label name,
    trade name or designation, trade name or designation of the mixture,
    trade name and synonyms, product name or number, part number/trade name, trade name of this product, trade/material name, product/trade name, nom commercial, dénomination commerciale, désignation commerciale,
    nom commercial du produit, marque commerciale, Handelsname, Handelsbezeichnung,
    nom commercial ou désignation du mélange, Handelsname oder Bezeichnung des Gemischs,
    nombre comercial, denominación comercial, nombre comercial o denominación de la mezcla,
    nombre de la sustancia química peligrosa o mezcla`,
  /** The name on most sheets, and the number on some. */
  identifier: `product identifier, product identifiers, GHS product identifier, product identity, material identification, material identifier,
    ${combinePhrases('product identifier, primary identifier, identifier', 'used on the label')},
    primary identifier, product identification, identificateur de produit,
    identificateur du produit, identificateurs de produit, identificateur SGH du produit,
    identifiant du produit, identification du produit, étiquette d'un produit,
    Produktidentifikator, Produktidentifikatoren, identificador del producto,
    identificador de producto, identificadores del producto, identificador SGA del producto,
    identificación del producto, identificación de producto`,
  /** Taken as the name only if the sheet has no better label. */
  genericName: `product, name, identity, substance, substance name, reagent,
    identification of the substance, identification of the substance or preparation,
    identification of the preparation, name of substance, name of the substance, item name,
    produit, nom, nom de la substance, identification de la substance, dénomination, désignation,
    Produkt, Stoffname, Bezeichnung, Bezeichnung des Stoffs, Bezeichnung des Stoffes,
    producto, nombre, sustancia, nombre de la sustancia, identificación de la sustancia,
    denominación`,
  /** The name on some sheets, and the use on others. */
  description: `product description, description, description du produit, Produktbeschreibung,
    descripción del producto`,
  use: `${combinePhrases(
    `, recommended, identified, relevant identified, intended, product, material, general, specific,
      main, primary`,
    'use, uses, application, applications',
  )}, ${combinePhrases(
    'use of the, uses of the, application of the, relevant identified uses of the',
    'substance/mixture, substance or mixture, substance/preparation, substance/the mixture, substance/the preparation, product, preparation',
  )}, relevant identified uses of the substance or mixture and uses advised against,
    recommended use of the chemical and restrictions on use, recommended use and restrictions on use,
    product type, type of product, product class, product category, product form, chemical family,
    utilisation, utilisation recommandée, usage recommandé, utilisation du produit, utilisations identifiées,
    utilisations identifiées pertinentes, utilisation de la substance/du mélange,
    emploi de la substance/de la préparation, type de produit,
    utilisations identifiées pertinentes de la substance ou du mélange et utilisations déconseillées,
    Verwendung, Verwendungszweck, identifizierte Verwendungen, relevante identifizierte Verwendungen,
    ${combinePhrases('relevante identifizierte Verwendungen des Stoffs oder Gemischs', ', und Verwendungen, und Verwendungen von denen abgeraten wird')},
    Verwendung des Stoffs/des Gemischs, Verwendung des Stoffes/des Gemisches, Produktart, Produkttyp,
    uso, usos, uso recomendado, usos identificados, usos pertinentes, uso del producto,
    uso de la sustancia/mezcla, tipo de producto`,
  chemicalName: `chemical name, common name, chemical description, nom chimique, chemische Bezeichnung,
    chemischer Name, nombre químico`,
  synonyms: `synonym, synonyms, other name, other names, common names, other means of identification, synonyme,
    synonymes, nom alternatif, autres désignations, alternative name, alternativer Name, autres moyens d'identification, andere Bezeichnungen, sinónimo, sinónimos,
    otros medios de identificación`,
  partNumber: `${combinePhrases(
    `product, prod, catalog, catalogue, cat, part, item, article, art, stock, material, order,
      reorder, sales, model, SKU, IDH, product identification, product catalog, product part,
      product item, product code, product code identification, trade, alternative, manufacturer product, manufacturer's product, kit, UPC, Artikel, Produkt, Katalog,
      Bestell, Handels`,
    NUMBER_WORDS,
  )}, ${combinePhrases(
    ROMANCE_NUMBER_WORDS,
    `produit, du produit, de produit, des produits, article, d'article, de l'article, catalogue,
      de catalogue, de pièce, de stock, IDH, d'identification du produit, de producto, del producto,
      producto, de artículo, del artículo, de catálogo, de parte, de pieza,
      de identificación del producto`,
  )}, SKU, SKUs, article/SKU, P/N, P/N no, manufacturer's code, numéro de la matière, REF, number, code, codes, code no, Code-Nr, código, référence, referencia, product reference`,
  /** A number on some sheets, and the name on others. */
  material: 'material, product ID, item',
  documentNumber: `${combinePhrases('SDS, MSDS, MSDS code, SDB, FDS, safety data sheet, document', NUMBER_WORDS)},
    ${combinePhrases(ROMANCE_NUMBER_WORDS, 'FDS, de FDS, de la FDS, HDS, de HDS')}`,
  grades: 'grade, grades, product grade, product grades, viscosity grade, viscosity grades',
  appearance: `appearance, physical state, physical form, form, color, colour, appearance and odor,
    aspect, état physique, forme, couleur, Aussehen, Aggregatzustand, Farbe, aspecto, estado físico`,
  brand: 'brand, brand name, marque, Marke, marca',
  manufacturer: `${combinePhrases(
    `manufacturer, manufacturer's, company, supplier, supplier's, distributor, registered company`,
    ', name, address, name and address, name & address, identification, identity, identifier, information, details',
  )}, identification de la société, identification du fournisseur initial, identificación de la empresa, manufactured by, manufactured for, made by, produced by, producer, supplied by, sold by,
    distributed by, imported by, marketed by, importer, vendor, applicant, registrant, responsible party, name of manufacturer,
    manufacturer/supplier, name of supplier, company name of supplier, compagnie, supplier identifier, initial supplier identifier, fabricant, manufacturier, fournisseur,
    société, entreprise, raison sociale, producteur, distributeur, importateur, Händler, nom de la société,
    nom du fabricant, nom du fournisseur, nom de l'entreprise, fabriqué par, Hersteller, Lieferant,
    Firma, Firmenname, Firmenbezeichnung, Unternehmen, Bezeichnung des Unternehmens,
    Inverkehrbringer, fabricante, proveedor, empresa, compañía, distribuidor, razón social,
    nombre de la empresa, nombre del fabricante, nombre del proveedor, fabricado por,
    nombre de la compañía, nom de société du fournisseur, company and address`,
  supplierHeading: `details of the supplier of the safety data sheet, details of the supplier,
    details of the manufacturer or supplier, manufacturer or supplier's details, details of manufacturer or importer,
    renseignements concernant le fournisseur de la fiche de données de sécurité,
    données relatives au fournisseur, détails du fournisseur, Angaben zum Hersteller, Angaben zum Lieferanten,
    Einzelheiten zum Lieferanten der das Sicherheitsdatenblatt bereitstellt,
    datos del proveedor de la ficha de datos de seguridad,
    detalles del proveedor de la hoja de datos de seguridad, datos del proveedor,
    datos del proveedor o fabricante, datos sobre el proveedor, detalles del proveedor`,
  signalWord: `signal word, signal words, GHS signal word, mention d'avertissement, mot indicateur,
    mot de signal, terme d'avertissement, mot d'avertissement, Signalwort, palabra de advertencia, palabra de señal,
    palabras de advertencia, palabra de aviso`,
};

export type FieldKind = keyof typeof FIELD_LABELS;

/** The kind of a label that `FIELD_LABELS` lacks, by its folded text before the colon. */
export const LABEL_PATTERNS: [RegExp, FieldKind][] = [
  [/(?:product|item|trade|sales|material|label|sample|goods|article)[a-z /&]*name/, 'genericName'],
  [/^(?:details?|renseignements?|datos) .*(?:supplier|fournisseur|proveedor)/, 'supplierHeading'],
  [/used on (?:the )?label/, 'genericName'],
  [/^name of (?:the )?(?:sample|goods|article|material|mixture|preparation)/, 'genericName'],
  [
    /^(?:product|item|formulation|substance)[a-z /&]*(?:ntifier|ntity|title|designation)$/,
    'genericName',
  ],
  [
    /^(?!.*(?:against|restri|limit|abgerat|deconseil|desaconsej|\bno[nt]\b)).*(?:\b(?:uses?|usages?|usos?|applications?|emploi)\b|wendung|utilisation)/,
    'use',
  ],
];

/** How the labels of other fields begin. Such a label ends the value before it. */
export const OTHER_LABELS = `CAS no, CAS number, CAS Nr, CAS Nummer, CAS RN, no CAS, numéro CAS,
  EC no, EC number, EG-Nr, EG-Nummer, index no, index number, index Nr, REACH, EINECS, UN no,
  UN number, GTIN, EPA reg, unique formula, UFI, registration number, Registrierungsnummer, molecular formula,
  molecular weight, chemical formula, chemical family, product type, product form, product use,
  product class, product group, recommended, relevant identified, identified use, intended use,
  uses advised, use of the, restriction, other means of, additional identification, emergency,
  telephone, phone, address, e-mail, website, revision, version, date of, issue date, print date,
  safety data sheet, material safety, effective date, revision date, date prepared, date issued,
  utilisation, usage recommandé, autres moyens, type de produit, forme du produit, adresse,
  numéro d'appel, numéro de téléphone, date de, relevante identifizierte, Verwendung, Produktform,
  Notruf, Telefon, Anschrift, usos pertinentes, uso recomendado, usos identificados, otros medios,
  dirección, fecha de`;

/** Values that state that there is no value. */
export const EMPTY_VALUES = `N/A, ND, none, none known, none established, formulated product, not available, not applicable, not assigned,
  no data available, no information available, no additional information available, as used on label and list, used on label and list,
  unknown, various, proprietary, proprietary mixture, preparation, other, autres, mixture, substance, aucun, aucune, mélange,
  sans objet, non disponible, non applicable, keine, entfällt, nicht verfügbar, nicht anwendbar,
  Gemisch, ninguno, ninguna, no disponible, no aplicable, no aplica, mezcla`;
