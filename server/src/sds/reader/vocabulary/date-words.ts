/** Keywords of date labels, by role. The first role with a keyword in the label applies. */
const DATE_KEYWORDS = {
  unrelated: `next, expir, valid until, review by, due date, regulation, directive, register,
    prochaine, règlement, décret, arrêté, nächste, gültig bis, Verordnung, Richtlinie, próxima,
    reglamento, decreto, caducidad, vencimiento`,
  superseded: `supersed, superced, replac, previous, prior, last issue, remplac, précédent,
    dernière parution, ersetzt, vorherig, Vorgänger, letzten Ausgabe, sustitu, reemplaz, anterior,
    última expedición`,
  print: `print, generated, downloaded, retrieved, impression, imprim, Druck, impresión, impreso`,
  creation: `first, initial, original, creat, compilation, première, établissement, erste Ausgabe,
    ersten Ausgabe, Erstausgabe, primera, creación`,
  revision: `revis, rev date, review, updat, alteration, modifi, amended, change, mise à jour,
    mis à jour, überarbeit, ueberarbeit, Änderung, geändert, bearbeit, aktualis, actualiz`,
  issue: `issu, prepar, effective, version, edition, publi, validation, release, approv, émis,
    parution, date de la fiche, date de sortie, Ausgabe, Ausstellung, erstell, gültig ab,
    veröffentlich, Fassung, expedición, elabora, edición`,
};

export type DateRole = keyof typeof DATE_KEYWORDS | 'unlabelled';

export interface DateLabels {
  keywords: typeof DATE_KEYWORDS;
  /** Labels of an issue date that are too short to search for inside other text. */
  shortIssueLabels: string;
}

/** Never change these: rejections store the fingerprints that they yield. Extend `DATE_LABELS`. */
export const FINGERPRINT_DATE_LABELS: DateLabels = {
  keywords: DATE_KEYWORDS,
  shortIssueLabels: 'date, dated, SDS date, MSDS date, rev, Datum, Stand, vom, fecha',
};

export const DATE_LABELS: DateLabels = {
  keywords: {
    ...DATE_KEYWORDS,
    unrelated: `${DATE_KEYWORDS.unrelated}, exp date, péremption, extended to, formula date,
      manufacturing date, date of manufacture, order date, ship date, received,
      following sections, sections suivantes, folgenden Sektionen, siguientes secciones`,
    issue: `${DATE_KEYWORDS.issue}, prep, validated, blatt vom, sheet dated, fiche du, ficha del, signalétique du, sécurité du`,
  },
  shortIssueLabels: `${FINGERPRINT_DATE_LABELS.shortIssueLabels}, status`,
};

/** Month names and abbreviations, from January to December. */
export const MONTH_NAMES = [
  'january, jan, janvier, janv, Januar, Jänner, enero, ene',
  'february, feb, février, févr, fév, Februar, febrero',
  'march, mar, mars, März, Mrz, marzo',
  'april, apr, avril, avr, abril, abr',
  'may, mai, mayo',
  'june, jun, juin, Juni, junio',
  'july, jul, juillet, juil, Juli, julio',
  'august, aug, août, agosto, ago',
  'september, sept, sep, septembre, septiembre, setiembre',
  'october, oct, octobre, Oktober, Okt, octubre',
  'november, nov, novembre, noviembre',
  'december, dec, décembre, Dezember, Dez, diciembre, dic',
];
