import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildSheetText, toPage } from '../test/sample-text';
import { parseSheet } from './parse-sheet';

const parseText = (text) => parseSheet([toPage(text)]);

describe('parseSheet', () => {
  it('reads a French sheet', () => {
    const facts = parseText(`
    FICHE DE DONNÉES DE SÉCURITÉ
    Date de préparation 02-févr.-2011      Date de révision 09-août-2023
    RUBRIQUE 1: IDENTIFICATION DE LA SUBSTANCE/DU MÉLANGE ET DE LA
    SOCIÉTÉ/L'ENTREPRISE
    Description du produit:     Acide borique
    Référence :                 B1040; B1041
    Raison sociale :            Chimie du Vallon S.A.S.
    RUBRIQUE 2: Identification des dangers
    Mention d’avertissement     Attention
    RUBRIQUE 4: Premiers secours`);

    expect(facts).toMatchObject({
      isSds: true,
      manufacturer: 'Chimie du Vallon S.A.S.',
      productName: 'Acide borique',
      partNumbers: ['B1040', 'B1041'],
      revisionDate: '2023-08-09',
      language: 'fr',
      signalWord: 'Warning',
    });
  });

  it('reads a German sheet', () => {
    const facts = parseText(`
    Sicherheitsdatenblatt
    Druckdatum: 01.02.2022    Version 5 (ersetzt Version 4)    überarbeitet am: 03.11.21
    * ABSCHNITT 1: Bezeichnung des Stoffs bzw. des Gemischs und des Unternehmens
    · 1.1 Produktidentifikator
    · Handelsname: Bremsenreiniger Plus
    · Artikelnummer: 0890 108 7
    · Hersteller/Lieferant:
    Talwerk GmbH & Co. KG, Mühlweg 3, 12345 Talstadt
    ABSCHNITT 2: Mögliche Gefahren
    · Signalwort Gefahr
    ABSCHNITT 4: Erste-Hilfe-Maßnahmen`);

    expect(facts).toMatchObject({
      isSds: true,
      manufacturer: 'Talwerk GmbH & Co. KG',
      productName: 'Bremsenreiniger Plus',
      partNumbers: ['0890 108 7'],
      revisionDate: '2021-11-03',
      language: 'de',
      signalWord: 'Danger',
    });
  });

  it('reads a Spanish sheet', () => {
    const facts = parseText(`
    FICHA DE DATOS DE SEGURIDAD
    Fecha de impresión: 20/06/2024      Fecha de revisión: 5 de marzo de 2024
    SECCIÓN 1. Identificación de la sustancia o la mezcla y de la empresa
    1.1 Identificador del producto:    Ácido cítrico
    N.º de artículo:                   AC0718
    1.3 Datos del proveedor de la ficha de datos de seguridad:
    Química del Valle, S.L.
    SECCIÓN 2. Identificación de los peligros
    Palabra de advertencia:
    Peligro
    SECCIÓN 4. Primeros auxilios`);

    expect(facts).toMatchObject({
      isSds: true,
      manufacturer: 'Química del Valle, S.L.',
      productName: 'Ácido cítrico',
      partNumbers: ['AC0718'],
      revisionDate: '2024-03-05',
      language: 'es',
      signalWord: 'Danger',
    });
  });

  it('reads a sheet in the layout of OSHA Form 174', () => {
    const facts = parseText(`
    Material Safety Data Sheet
    IDENTITY (As Used on Label and List)
    Floor Stripper 40
    Section I
    Manufacturer's Name               Emergency Telephone Number
    Northfield Janitorial             (555) 010-0100
    Address                           Date Prepared
    Dayton, OH 45400                  3/4/98
    Section II - Hazardous Ingredients/Identity Information
    Section III - Physical/Chemical Characteristics
    Section IV - Fire and Explosion Hazard Data
    Section V - Reactivity Data`);

    expect(facts).toMatchObject({
      manufacturer: 'Northfield Janitorial',
      productName: 'Floor Stripper 40',
      revisionDate: '1998-03-04',
    });
  });

  it('skips a cover letter', () => {
    const coverLetter = toPage('Dear customer\nCompany: Buyer Ltd\nOrder number: 445566');

    expect(parseSheet([coverLetter, toPage(buildSheetText())])).toMatchObject({
      manufacturer: 'Northfield Inc.',
      partNumbers: [],
    });
  });

  it('returns JSON-storable facts for any arrangement of a sheet and other text', () => {
    const fragments = fc.oneof(
      fc.constantFrom(...buildSheetText().split('\n'), 'Cat No.', 'Revised', '1/2/03', ':'),
      fc.string({ unit: 'grapheme' }),
    );
    const lines = fc.array(fragments, { maxLength: 3 }).map((cells) => cells.join('  '));
    fc.assert(
      fc.property(fc.array(lines), (extraLines) => {
        const facts = parseText(buildSheetText({ header: extraLines.join('\n') }));
        expect(JSON.parse(JSON.stringify(facts))).toStrictEqual(facts);
      }),
      { seed: 1 },
    );
  });
});
