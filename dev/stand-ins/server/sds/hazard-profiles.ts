/** The invented safety text that the sample sheets of one kind of chemical share. */
export interface HazardProfile {
  signalWord: 'Danger' | 'Warning' | 'None';
  classification: string;
  statements: string[];
  appearance: string;
  extinguishingMedia: string;
  storage: string;
  incompatibleMaterials: string;
}

export const HAZARD_PROFILES = {
  flammable: {
    signalWord: 'Danger',
    classification: 'Flammable liquids, category 2; eye irritation, category 2A',
    statements: ['H225 Highly flammable liquid and vapor.', 'H319 Causes serious eye irritation.'],
    appearance: 'Clear, colorless liquid with a solvent odor',
    extinguishingMedia: 'Alcohol-resistant foam, dry powder or carbon dioxide.',
    storage: 'Keep tightly closed in a ventilated flammables cabinet, away from ignition sources.',
    incompatibleMaterials: 'Strong oxidizers, strong acids',
  },
  corrosive: {
    signalWord: 'Danger',
    classification: 'Corrosive to metals, category 1; skin corrosion, category 1B',
    statements: [
      'H290 May be corrosive to metals.',
      'H314 Causes severe skin burns and eye damage.',
    ],
    appearance: 'Colorless to pale yellow',
    extinguishingMedia: 'Whatever suits the surrounding fire. Avoid a direct water jet.',
    storage: 'Keep upright in a corrosives cabinet, below eye level, in a secondary tray.',
    incompatibleMaterials: 'Metals, and substances of opposite pH',
  },
  oxidizing: {
    signalWord: 'Danger',
    classification: 'Oxidizing liquids, category 2; serious eye damage, category 1',
    statements: ['H272 May intensify fire; oxidizer.', 'H318 Causes serious eye damage.'],
    appearance: 'Clear, colorless liquid',
    extinguishingMedia: 'Large amounts of water.',
    storage: 'Keep cool and dark in the vented original bottle, away from anything that burns.',
    incompatibleMaterials: 'Organic solvents, reducing agents, metal powders',
  },
  irritant: {
    signalWord: 'Warning',
    classification: 'Skin irritation, category 2; eye irritation, category 2A',
    statements: ['H315 Causes skin irritation.', 'H319 Causes serious eye irritation.'],
    appearance: 'Blue, with little odor',
    extinguishingMedia: 'Water spray, foam or dry powder.',
    storage: 'Keep closed in a dry place at room temperature.',
    incompatibleMaterials: 'Strong oxidizers',
  },
  unclassified: {
    signalWord: 'None',
    classification: 'Not classified as hazardous',
    statements: ['None required.'],
    appearance: 'White or colorless, odorless',
    extinguishingMedia: 'Whatever suits the surrounding fire.',
    storage: 'Keep closed in a dry place with general chemicals.',
    incompatibleMaterials: 'Strong oxidizers',
  },
} satisfies Record<string, HazardProfile>;

export type HazardKind = keyof typeof HAZARD_PROFILES;
