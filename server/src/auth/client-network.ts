import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_LENGTH = 64;

/**
 * Returns what identifies the client at `ipAddress`: its IPv4 address, or its IPv6 /64, within
 * which a host can choose any address. Forwarded values that are not addresses share one result.
 */
export function toClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  // `process` converts an IPv4-mapped address, which a dual-stack socket reports, to IPv4.
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  const network = ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/${IPV6_PREFIX_LENGTH}`);
  return `${network.toString()}/${IPV6_PREFIX_LENGTH}`;
}
