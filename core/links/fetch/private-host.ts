import ipaddr from 'ipaddr.js';

const LOCAL_NAME = /^[^.]*$|\.(?:localhost|localdomain|local|internal|lan|home|home\.arpa)$/;
// A phone's `URL` leaves other letters as they are, and the system may then read them as digits.
const PLAIN_NAME = /^[a-z0-9_.-]+$/;
const GLOBAL_IPV6 = ipaddr.IPv6.parseCIDR('2000::/3');

function isPublicAddress(address: ipaddr.IPv4 | ipaddr.IPv6): boolean {
  if (address instanceof ipaddr.IPv4) return address.range() === 'unicast';
  // A network without IPv4 reaches it through addresses that end in the IPv4 one.
  if (address.range() === 'rfc6052' || address.isIPv4MappedAddress()) {
    return isPublicAddress(ipaddr.fromByteArray(address.toByteArray().slice(-4)));
  }
  return address.range() === 'unicast' && address.match(GLOBAL_IPV6);
}

/** Whether a host name or an IP address is, by its spelling, anywhere but on the public internet. */
export function isPrivateHost(host: string): boolean {
  const bare = host.toLowerCase().replace(/^\[|\]$|\.$/g, '');
  if (ipaddr.isValid(bare)) return !isPublicAddress(ipaddr.parse(bare));
  return LOCAL_NAME.test(bare) || !PLAIN_NAME.test(bare);
}
