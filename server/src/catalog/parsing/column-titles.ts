const NUMBER_WORDS = ['no', 'code', 'id'];

function combineWords(firstWords: string[], secondWords: string[]): string[] {
  return firstWords.flatMap((first) => secondWords.map((second) => `${first} ${second}`));
}

function splitTitles(titles: string): string[] {
  return titles.split(',');
}

const PRODUCT_WORDS = splitTitles('product, chemical, reagent, compound, substance');
const MAKER_WORDS = splitTitles('manufacturer, maker, mfr, mfg, manufacture');
const VENDOR_WORDS = splitTitles('brand, company, supplier, vendor, distributor');
const PART_WORDS = splitTitles('part, catalog, catalogue, cat, product, article, art');
const PART_NUMBER_TITLES = [...combineWords(PART_WORDS, NUMBER_WORDS), 'sku', 'sku no'];

/** The titles by which each field's column is recognized, the most specific first. */
export const COLUMN_TITLES = {
  name: [
    ...combineWords([...PRODUCT_WORDS, 'item', 'material', 'trade'], ['name']),
    ...combineWords(['name of'], PRODUCT_WORDS),
    // Beside these, "Name" is often the person who ordered the item.
    ...splitTitles('chemical, chemicals, reagent, compound, substance, name, product'),
    ...combineWords(['product', 'item', 'chemical', 'material', ''], ['description']),
    ...splitTitles(`item, produktname, bezeichnung, artikelbezeichnung, produkt, nom du produit,
      désignation, produit, nom, nombre del producto, producto, nombre, descripción`),
  ],
  manufacturer: [
    ...combineWords(MAKER_WORDS, ['', 'name']),
    ...combineWords(['manufacturer'], VENDOR_WORDS),
    ...combineWords(VENDOR_WORDS, ['manufacturer']),
    ...splitTitles('producer, hersteller, fabricant, fabricante, marke, marque, marca'),
    ...combineWords(VENDOR_WORDS, ['', 'name']),
    ...splitTitles('lieferant, fournisseur, proveedor'),
  ],
  partNumber: [
    ...combineWords(MAKER_WORDS, [...PART_NUMBER_TITLES, 'item no', 'part', 'no']),
    'mpn',
    ...PART_NUMBER_TITLES,
    ...combineWords(VENDOR_WORDS, [...PART_NUMBER_TITLES, 'item no']),
    ...splitTitles(`catalog, catalogue, cat, part, pn, item no, item code, ref, ref no, reference,
      artikelnummer, artikel no, katalognummer, bestellnummer, bestell no, referencia`),
  ],
  barcode: [
    ...combineWords(['gtin', 'upc', 'ean'], ['', 'code', 'no', 'barcode']),
    ...splitTitles(`gtin 14, gtin 13, gtin 12, ean 13, upc a, upc ean, ean upc, ean gtin, gtin ean,
      upc gtin, gtin upc, product barcode, barcode, barcode no, strichcode, code-barres,
      código de barras`),
  ],
  size: [
    ...combineWords(['', 'pack', 'package', 'pkg', 'unit', 'container', 'bottle'], ['size']),
    ...splitTitles(`net contents, contents, net weight, volume, größe, packungsgröße, gebinde,
      inhalt, taille, conditionnement, tamaño`),
  ],
  /** Holds either a size or a number of containers. */
  quantity: splitTitles('amount, quantity, qty, pack, menge, quantité, cantidad'),
  unit: splitTitles('size unit, unit, units, uom, unit of measure, einheit, unité, unidad'),
  sdsUrl: [
    ...combineWords(['sds', 'msds', 'safety data sheet'], ['url', 'link', '']),
    ...splitTitles('link to sds, link to msds, sicherheitsdatenblatt, sdb, fds'),
  ],
};

export type CatalogField = keyof typeof COLUMN_TITLES;
