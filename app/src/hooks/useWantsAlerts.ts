import { members } from '@support/domain';
import { useMembership } from './useMembership';
import { useWholeList } from './useServerData';

/** Whether the member has turned new-order notifications on. Undefined until that is known. */
export function useWantsAlerts(): boolean | undefined {
  const memberId = useMembership((membership) => membership.memberId);
  return useWholeList(members, {}).data?.find(({ id }) => id === memberId)?.notifyNewOrders;
}
