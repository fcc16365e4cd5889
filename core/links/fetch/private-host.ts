import ipaddr from 'ipaddr.js';

const LOCAL_NAME = /^[^.]*$|\.(?:localhost|localdomain|local|internal|lan|home|home\.arpa)$/;
const GLOBAL_IPV6 = ipaddr.IPv6.parseCIDR('2000::/3');

function isPublicAddress(address: ipaddr.IPv4 | ipaddr.IPv6): boolean {
  if (address instanceof ipaddr.IPv4) return address.range() === 'unicast';
  // A network without IPv4 reaches it through addresses that end in the IPv4 one.
  if (address.range() === 'rfc6052' || address.isIPv4MappedAddress()) {
    return isPublicAddress(ipaddr.fromByteArray(address.toByteArray().slice(-4)));
  }
  return address.range() === 'unicast' && address.match(GLOBAL_IPV6);
}

/** A phone's `URL` leaves wide digits and unseen characters in a host, and the system folds them. */
function asResolved(host: string): string {
  return host
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/。/g, '.')
    .replace(/^\[|\]$|\.$/g, '');
}

/** Whether a host name or an IP address is, by its spelling, anywhere but on the public internet. */
export function isPrivateHost(host: string): boolean {
  const bare = asResolved(host);
  if (ipaddr.isValid(bare)) return !isPublicAddress(ipaddr.parse(bare));
  return LOCAL_NAME.test(bare);
}
