import ipaddr from 'ipaddr.js';

/** Reduces an IPv6 `address` to its /64 prefix, because one subscriber controls the whole prefix. */
export function normalizeAddress(address: string | undefined): string {
  if (address === undefined || !ipaddr.isValid(address)) return 'unknown';
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.kind() === 'ipv4') return parsedAddress.toString();
  return `${ipaddr.IPv6.networkAddressFromCIDR(`${parsedAddress.toString()}/64`).toString()}/64`;
}
