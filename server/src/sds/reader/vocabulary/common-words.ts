/**
 * Frequent words, folded, by ISO 639-1 code. Italian, Dutch and Portuguese are listed so that they
 * are not mistaken for a related language.
 */
export const COMMON_WORDS = {
  en: 'the and of with not for or if to this safety sheet hazard skin product name available',
  fr: 'les et du pour avec pas ou sur une au securite fiche donnees peau produit nom eau',
  de: 'und der die mit nicht fur oder bei von keine sicherheitsdatenblatt abschnitt haut angaben',
  es: 'el los las y seguridad datos seccion informacion piel producto nombre peligro ojos hay',
  it: 'di il della delle che sono gli sicurezza scheda sezione informazioni pelle prodotto',
  nl: 'het een van niet voor bij geen zijn veiligheidsinformatieblad rubriek gegevens huid',
  pt: 'nao em uma com ao seguranca dados seccao informacao pele produto perigo olhos',
};
