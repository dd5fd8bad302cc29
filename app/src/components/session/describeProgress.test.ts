import { describeProgress } from './describeProgress';

it('adds the unseen containers to the total', () => {
  expect(describeProgress({ counted: 1000, notSeen: 200 })).toBe('1,000 of 1,200 counted');
});

it('shows no ratio when the total is 0', () => {
  expect(describeProgress({ counted: 0, notSeen: 0 })).toBe('No containers');
});
