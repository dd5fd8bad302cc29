import { expect, it } from 'vitest';
import { getMatchKind } from './test/sampleMatch';

const sheet = {
  productName: 'Velox Primer Black | Velox Primer White',
  otherNames: ['Velox Primer Black', 'Velox Primer White'],
  partNumbers: ['NF4410'],
};

it('matches a listed product that conflicts with the first', () => {
  expect(getMatchKind({ name: 'Velox Primer White' }, sheet)).toBe('name');
});

it('refuses a product that conflicts with every listed one', () => {
  expect(getMatchKind({ name: 'Velox Primer Red', partNumber: 'NF4410' }, sheet)).toBeNull();
});

it('does not split a name that is printed with the separator', () => {
  expect(getMatchKind({ name: 'Velox 20' }, { productName: 'Velox 20 | Hardener' })).toBeNull();
});
