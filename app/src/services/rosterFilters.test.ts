import { filterRoster } from './rosterFilters';

const ENTRIES = [
  { serial: 'A', category: 'found', scannedAt: '2030-01-01T10:00:00.000Z' },
  { serial: 'B', category: 'not_seen', locationName: 'Shelf B', productName: 'Acetone' },
  { serial: 'C', category: 'new', scannedAt: '2030-01-01T10:02:00.000Z' },
  { serial: 'D', category: 'not_seen', locationName: 'Shelf A', productName: 'Toluene' },
  { serial: 'E', category: 'moved_in', scannedAt: '2030-01-01T10:01:00.000Z' },
  { serial: 'F', category: 'not_seen', locationName: 'Shelf A', productName: 'n-Hexane' },
];

function getSerials(filter) {
  return filterRoster(ENTRIES, filter).map((entry) => entry.serial);
}

describe('filterRoster', () => {
  it('lists every counted category, the latest scan first', () => {
    expect(getSerials('counted')).toEqual(['C', 'E', 'A']);
  });

  it('lists one category', () => {
    expect(getSerials('moved_in')).toEqual(['E']);
  });

  it('does not list an unchecked scan as moved in', () => {
    expect(filterRoster([{ category: 'moved_in', source: 'unchecked_scan' }], 'moved_in')).toEqual(
      [],
    );
  });

  it('orders unseen containers by shelf, then by name without case', () => {
    expect(getSerials('not_seen')).toEqual(['F', 'D', 'B']);
  });

  it('orders numbered shelves numerically', () => {
    const entries = ['Shelf 10', 'Shelf 2'].map((locationName) => ({
      category: 'not_seen',
      locationName,
    }));
    expect(filterRoster(entries, 'not_seen')).toEqual([entries[1], entries[0]]);
  });
});
