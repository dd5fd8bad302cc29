/** Keywords of date labels, by role. The first role with a keyword in the label applies. */
export const DATE_KEYWORDS = {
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
  issue: `issu, prep, effective, version, edition, publi, validation, release, approv, émis,
    parution, date de la fiche, date de sortie, Ausgabe, Ausstellung, erstell, gültig ab, veröffentlich, Fassung, blatt vom, signalétique du,
    sécurité du, expedición, elabora, edición`,
};

export type DateRole = keyof typeof DATE_KEYWORDS | 'unlabelled';

/** Labels of an issue date that are too short to search for inside other text. */
export const SHORT_ISSUE_LABELS =
  'date, dated, SDS date, MSDS date, rev, status, Datum, Stand, vom, fecha';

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
