import { HAZARD_PROFILES, type HazardKind } from './hazard-profiles';

export interface SampleSheet {
  name: string;
  manufacturer: string;
  partNumber: string | null;
  /** ISO 8601. A sheet without one prints no revision date. */
  revisionDate?: string;
  printDate?: string;
  hazard?: HazardKind;
}

export interface SheetSection {
  title: string;
  fields: Record<string, string>;
}

/** Returns the sixteen sections of the GHS format. */
export function buildSections(sheet: SampleSheet): SheetSection[] {
  const profile = HAZARD_PROFILES[sheet.hazard ?? 'flammable'];
  const fieldsByTitle: Record<string, SheetSection['fields']> = {
    Identification: {
      'Product name': sheet.name,
      ...(sheet.partNumber && { 'Product number': sheet.partNumber }),
      'Recommended use': 'Laboratory and workshop use',
      Company: sheet.manufacturer,
      'Emergency telephone': '+1 202 555 0100 (fictitious)',
    },
    'Hazards identification': {
      Classification: profile.classification,
      'Signal word': profile.signalWord,
      'Hazard statements': profile.statements.join('\n'),
      Precautions: 'Wear gloves and eye protection. Wash hands after handling.',
    },
    'Composition/information on ingredients': {
      'Main component': sheet.name,
      Impurities: 'None that affect the classification.',
    },
    'First aid measures': {
      Inhalation: 'Move the person to fresh air. Get medical advice if they feel unwell.',
      'Skin contact': 'Take off wet clothing and rinse the skin with plenty of water.',
      'Eye contact': 'Rinse at an eyewash for 15 minutes, holding the lids open. Call a doctor.',
      Ingestion: 'Rinse the mouth. Do not induce vomiting. Call a poison center.',
    },
    'Fire-fighting measures': {
      'Extinguishing media': profile.extinguishingMedia,
      'Advice for firefighters': 'Wear self-contained breathing apparatus. Cool closed containers.',
    },
    'Accidental release measures': {
      'Personal precautions': 'Clear and ventilate the area. Put on protective equipment first.',
      'Cleaning up': 'Collect with an inert absorbent into a labeled drum. Keep out of drains.',
    },
    'Handling and storage': {
      Handling: 'Open only with good ventilation. Do not eat or drink where it is used.',
      Storage: profile.storage,
    },
    'Exposure controls/personal protection': {
      'Engineering controls': 'Use a fume hood. Keep an eyewash and a shower within reach.',
      'Eye protection': 'Splash goggles',
      'Hand protection': 'Chemical-resistant gloves, replaced after contact',
    },
    'Physical and chemical properties': {
      Appearance: profile.appearance,
      'Melting point': 'No data available',
      'Boiling point': 'No data available',
      'Relative density': 'No data available',
    },
    'Stability and reactivity': {
      Stability: 'Stable when stored as this sheet describes.',
      'Incompatible materials': profile.incompatibleMaterials,
    },
    'Toxicological information': {
      'Routes of exposure': 'Inhalation, ingestion, skin and eye contact',
      'Acute toxicity': 'No data available',
    },
    'Ecological information': {
      Ecotoxicity: 'No data available. Do not release to water or soil.',
    },
    'Disposal considerations': {
      'Waste treatment': 'Hand the contents and the empty container to a licensed contractor.',
    },
    'Transport information': {
      Shipping: 'Ask the carrier for the classification before shipping.',
    },
    'Regulatory information': {
      Status: 'No authority has reviewed this document.',
    },
    'Other information': {
      Notice: 'The manufacturer is invented and the text is generic. Never rely on it for safety.',
    },
  };
  return Object.entries(fieldsByTitle).map(([title, fields]) => ({ title, fields }));
}
