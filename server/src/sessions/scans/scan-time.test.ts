import { expect, it } from 'vitest';
import { correctScanTime } from './scan-time';

const session = {
  startedAt: new Date('2030-06-15T09:00Z'),
  receivedAt: new Date('2030-06-15T10:10Z'),
};

it.each([
  ['is right', '2030-06-15T10:00Z', '2030-06-15T10:10Z', '2030-06-15T10:00Z'],
  ['is fast', '2031-01-01T00:00Z', '2031-01-01T00:10Z', '2030-06-15T10:00Z'],
  ['is slow', '1970-01-01T00:00Z', '1970-01-01T00:10Z', '2030-06-15T10:00Z'],
  ['was set back after the scan', '2031-01-01T00:00Z', '2030-06-15T10:10Z', session.receivedAt],
  ['was set forward after the scan', '1970-01-01T00:00Z', '2030-06-15T10:10Z', session.startedAt],
])('corrects for a clock that %s', (_case, scannedAt, sentAt, expectedTime) => {
  expect(correctScanTime(scannedAt, sentAt, session)).toEqual(new Date(expectedTime));
});
