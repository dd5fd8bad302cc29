import { applyDelta } from './roster';

const FIRST = { containerId: 'a', category: 'not_seen' };
const SECOND = { containerId: 'b', category: 'not_seen' };

function buildDelta(fields = {}) {
  return { isReset: false, entries: [], removedContainerIds: [], cursor: 'next', ...fields };
}

const roster = {
  ...applyDelta(undefined, buildDelta({ entries: [FIRST] })),
  patches: new Map([['a', { ...FIRST, category: 'found' }]]),
};

it('adds and removes the entries that a delta names', () => {
  const delta = buildDelta({ entries: [SECOND], removedContainerIds: ['a'] });
  expect([...applyDelta(roster, delta).entries.values()]).toEqual([SECOND]);
});

it('replaces every entry on a reset', () => {
  const delta = buildDelta({ entries: [SECOND], isReset: true });
  expect([...applyDelta(roster, delta).entries.values()]).toEqual([SECOND]);
});

it('keeps a patch that is newer than the request for the delta', () => {
  expect(applyDelta(roster, buildDelta(), new Map()).patches).toEqual(roster.patches);
});

it('drops a patch that the delta covers', () => {
  expect(applyDelta(roster, buildDelta(), roster.patches).patches.size).toBe(0);
});
