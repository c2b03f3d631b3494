import { lookup } from 'node:dns/promises';
import type { Config } from '../config';
import { AddressRefused, classifyAddress } from './addresses';

export interface PinnedHost {
  /** What its certificate must be for. */
  name: string;
  /** Connect to this. Looking the name up again could give another answer. */
  address: string;
  isPublic: boolean;
}

/** Resolves a host that a member entered to one address that the guard lets through. */
export async function pinHost(
  config: Pick<Config, 'allowedPrivateRanges'>,
  name: string,
): Promise<PinnedHost> {
  const found = await lookup(name, { all: true });
  // IPv4 first, since many servers have an IPv6 address but no route.
  for (const { address } of found.sort((a, b) => a.family - b.family)) {
    const kind = classifyAddress(address, config.allowedPrivateRanges);
    if (kind !== 'refused') return { name, address, isPublic: kind === 'public' };
  }
  throw new AddressRefused(name);
}
