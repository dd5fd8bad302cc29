import { describe, expect, it } from 'vitest';
import { hasNameConflict } from './nameConflict';
import { buildSheet } from './test/sampleMatch';

/** Returns the results with each name as the product's in turn. */
function findConflicts(first: string, second: string) {
  return [
    hasNameConflict(first, buildSheet({ productName: second })),
    hasNameConflict(second, buildSheet({ productName: first })),
  ];
}

describe('hasNameConflict', () => {
  it.each([
    ['Sodium chlorite', 'Sodium hypochlorite'],
    ['Sodium carbonate', 'Sodium hydrogen carbonate'],
    ['Potassium chromate', 'Potassium dichromate'],
    ['Potassium ferricyanide', 'Potassium ferrocyanide'],
    ['Sodium dihydrogen phosphate', 'Sodium phosphate dibasic'],
    ['Sodium hydride', 'Sodium hydroxide'],
    ['Carbon monoxide', 'Carbon dioxide'],
    ['Nitric oxide', 'Nitrous oxide'],
    ['Acetic acid', 'Acetic anhydride'],
    ['Methanol', 'Formaldehyde'],
    ['Cyclohexane', 'Cyclohexanone'],
    ['Zinc', 'Zinc oxide'],
    ['Sodium sulfate', 'Sodium dodecyl sulfate'],
    ['KCN', 'Potassium chloride'],
    ['Ferric chloride', 'Iron II chloride'],
    ['Aluminum chloride, anhydrous', 'Aluminum chloride hexahydrate'],
    ['1-Propanol', 'Isopropanol'],
    ['n-Butyllithium', 'tert-Butyllithium'],
    ['2-Chlorophenol', 'p-Chlorophenol'],
    ['D-Glucose', 'L-Glucose'],
    ['Hydrochloric acid 37%', 'Hydrochloric acid 0.1 M'],
    ['Hydrogen peroxide 3%', 'Hydrogen peroxide 30% stabilized'],
    ['Ethanol 70%', 'Ethanol absolute'],
    ['Sodium hydroxide pellets', 'Sodium hydroxide 0.1 N'],
    ['Aluminum powder', 'Aluminum foil'],
    ['Assay Reagent A', 'Protein Assay Reagent B'],
    ['Velox 242 Threadlocker', 'Velox 271 Threadlocker High Strength'],
    ['Red Putty, red part', 'Red Putty (White Part)'],
    ['Lacquer', 'Lacquer Thinner'],
    ['Lead Solder', 'Lead-Free Solder'],
    ['Velox Glass Cleaner', 'Velox Oven Cleaner'],
    ['Velox pH Up', 'Velox pH Down'],
  ])('is true for %s and %s', (first, second) => {
    expect(findConflicts(first, second)).toEqual([true, true]);
  });

  it.each([
    ['Sodium bicarbonate', 'Sodium hydrogen carbonate'],
    ['Sodium citrate', 'Trisodium citrate dihydrate'],
    ['Sodium citrate', 'Citric acid, trisodium salt'],
    ['Ferric chloride', 'Iron(III) chloride'],
    ['Manganese dioxide', 'Manganese(IV) oxide'],
    ['Dimethylsulfoxide', 'Dimethyl sulfoxide'],
    ['N-Methylpyrrolidone', '1-Methyl-2-pyrrolidone'],
    ['o-Dichlorobenzene', '1,2-Dichlorobenzene'],
    ['Sulfuric acid 98%', 'Sulfuric acid 95-97%'],
    ['Hydrochloric acid 12 M', 'Hydrochloric acid 37%'],
    ['Chloroform 99.8%', 'Chloroform, stabilized with 0.75% ethanol'],
    ['Alcohol-free sanitizer', 'Sanitizer without alcohol'],
  ])('is false for %s and %s', (first, second) => {
    expect(findConflicts(first, second)).toEqual([false, false]);
  });
});
