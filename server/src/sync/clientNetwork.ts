import { BlockList, isIPv6 } from 'node:net';
import { expandIPv6 } from 'hono/utils/ipaddr';

/** A subscriber is assigned a whole /64, which is four groups. */
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Captures an IPv4 address that is mapped into IPv6 or followed by a port. */
const IPV4_PATTERN = /^(?:::ffff:)?(\d+\.\d+\.\d+\.\d+)(?::\d+)?$/i;

const privateNetworks = new BlockList();
privateNetworks.addSubnet('127.0.0.0', 8);
privateNetworks.addSubnet('10.0.0.0', 8);
privateNetworks.addSubnet('172.16.0.0', 12);
privateNetworks.addSubnet('192.168.0.0', 16);
privateNetworks.addSubnet('::1', 128, 'ipv6');
privateNetworks.addSubnet('fc00::', 7, 'ipv6');

function isPrivateAddress(address: string): boolean {
  return privateNetworks.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

/**
 * Returns the IPv4 address or IPv6 prefix of the last public hop. The private hops after it are the operator's proxies,
 * and the entries of `forwardedFor` before it are whatever the client chose to send.
 */
export function getClientNetwork(peerAddress: string, forwardedFor: string | undefined): string {
  const hops = [...(forwardedFor?.split(',') ?? []), peerAddress].map((hop) => hop.trim().replace(IPV4_PATTERN, '$1'));
  const address = hops.findLast((hop) => !isPrivateAddress(hop)) ?? peerAddress;
  return isIPv6(address) ? expandIPv6(address).split(':', IPV6_PREFIX_GROUP_COUNT).join(':') : address;
}
