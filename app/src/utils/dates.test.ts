import { formatDate, formatDateTime, formatRecentTime } from './dates';

const buildLocalTimestamp = (day: number) => new Date(2030, 5, day, 14, 5).toISOString();

beforeEach(() => jest.useFakeTimers({ now: new Date(2030, 5, 15, 16, 0) }));
afterEach(() => jest.useRealTimers());

it('formats a date without a time', () => {
  expect(formatDate('2030-01-01')).toBe('Jan 1, 2030');
});

it('formats a timestamp in the local time zone', () => {
  expect(formatDateTime(buildLocalTimestamp(15))).toBe('Jun 15, 2030, 2:05 PM');
});

it.each([
  [15, 'today at 2:05 PM'],
  [14, 'yesterday at 2:05 PM'],
  [13, 'Jun 13, 2030'],
])('on June 15, formats June %i as "%s"', (day, expectedText) => {
  expect(formatRecentTime(buildLocalTimestamp(day))).toBe(expectedText);
});
