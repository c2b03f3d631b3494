import { useMemo, useState } from 'react';
import { can, type Feature, type Membership, type Permission } from '@support/domain';
import { useAccount } from '../stores/session';
import { useConnection } from './useConnection';

/** One fact about the open workspace or the member's place in it, as in `useMembership((m) => m.currency)`. */
export function useMembership<Value>(select: (membership: Membership) => Value): Value {
  const { workspaceId } = useConnection();
  const find = (memberships: Membership[]) => memberships.find(({ id }) => id === workspaceId);
  // A removed member's screens are asked once more before they close.
  const [first] = useState(() => find(useAccount.getState().memberships) as Membership);
  return useAccount(({ memberships }) => select(find(memberships) ?? first));
}

export function useCan(): (permission: Permission) => boolean {
  const role = useMembership((membership) => membership.role);
  const features = useMembership((membership) => membership.enabledFeatures.join());
  return useMemo(() => {
    const standing = { role, features: features.split(',') as Feature[] };
    return (permission) => can(standing, permission);
  }, [role, features]);
}
