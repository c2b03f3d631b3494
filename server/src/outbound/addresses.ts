import ipaddr from 'ipaddr.js';

/** `allowed` is private, but within a range that the operator has opened. */
export type AddressKind = 'public' | 'allowed' | 'refused';

/** Its message is for the member who entered the address. */
export class AddressRefused extends Error {
  constructor(host: string) {
    super(
      `${host} is not a public address. Whoever runs this server can allow it in ALLOWED_PRIVATE_RANGES.`,
    );
  }
}

type Address = ipaddr.IPv4 | ipaddr.IPv6;

/** ipaddr.js also calls the unassigned rest of IPv6 "unicast". */
const GLOBAL_IPV6 = '2000::/3';

function isWithin(address: Address, range: string): boolean {
  const cidr = range.includes('/') ? range : `${range}/${range.includes(':') ? 128 : 32}`;
  if (!ipaddr.isValidCIDR(cidr)) return false;
  const [base, bits] = ipaddr.parseCIDR(cidr);
  return base.kind() === address.kind() && address.match(base, bits);
}

export function classifyAddress(ip: string, allowedRanges: readonly string[]): AddressKind {
  if (!ipaddr.isValid(ip)) return 'refused';
  const address = ipaddr.process(ip);
  if (address.range() === 'unicast' && (address.kind() === 'ipv4' || isWithin(address, GLOBAL_IPV6)))
    return 'public';
  return allowedRanges.some((range) => isWithin(address, range)) ? 'allowed' : 'refused';
}
