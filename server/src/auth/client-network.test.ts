import { expect, it } from 'vitest';
import { toClientNetwork } from './client-network';

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:0:1::1', '2001:db8:0:1::/64'],
  ['2001:0DB8:0000:0001:FFFF:FFFF:FFFF:FFFF', '2001:db8:0:1::/64'],
  ['2001:db8:0:2::1', '2001:db8:0:2::/64'],
  ['fe80::1%eth0', 'fe80::/64'],
  ['192.0.2.1:49152', 'unknown'],
  ['', 'unknown'],
  [undefined, 'unknown'],
])('maps the address %j to %s', (ipAddress, expected) => {
  expect(toClientNetwork(ipAddress)).toBe(expected);
});
