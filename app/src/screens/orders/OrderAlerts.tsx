import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { buyerLabel, formatMoney, memberApi, orderCreated, type Order } from '@support/domain';
import type { AlertTarget } from '../../device/localPush';
import { push } from '../../device/push';
import { useConnection, useLiveEvent } from '../../hooks/useConnection';
import { useCan } from '../../hooks/useMembership';
import { useWantsAlerts } from '../../hooks/useWantsAlerts';
import { navigationRef } from '../../navigation/navigationRef';
import { showError, showToast } from '../../stores/feedback';
import { chooseWorkspace, useAccount } from '../../stores/session';

/** A tap that has not been followed yet. It outlasts the switch to its workspace, which remounts everything. */
const useTap = create<{ target: AlertTarget | null }>(() => ({ target: null }));

function follow({ workspaceId, orderId }: AlertTarget, openWorkspaceId: string, canRead: boolean): void {
  const isMember = useAccount.getState().memberships.some(({ id }) => id === workspaceId);
  if (isMember && workspaceId !== openWorkspaceId) return chooseWorkspace(workspaceId);

  useTap.setState({ target: null });
  if (!isMember) showToast({ text: 'That order is in a workspace that you do not belong to', isError: true });
  else if (!canRead) showToast({ text: 'Orders are turned off in this workspace', isError: true });
  else navigationRef.dispatch(StackActions.push('Order', { id: orderId }));
}

async function present(workspaceId: string, order: Order): Promise<void> {
  if (order.source !== 'online' || (await push.permission()) !== 'granted') return;
  await push.present({
    title: `New order #${order.number}`,
    body: `${buyerLabel(order)}, ${formatMoney(order.totalCents, order.currency)}`,
    target: { workspaceId, orderId: order.id },
  });
}

/** Raises an alert for each new online order, and opens the order of one that is tapped. */
export function OrderAlerts() {
  const { workspaceId, client } = useConnection();
  const canRead = useCan()('orders.read');
  const isWanted = useWantsAlerts() === true && canRead;
  const { target } = useTap();

  useLiveEvent(orderCreated, (order) => void (isWanted && present(workspaceId, order).catch(showError)));

  useEffect(() => {
    if (!isWanted) return;
    push
      .register()
      .then((pushToken) => (pushToken ? client.call(memberApi.updateMe, { body: { pushToken } }) : null))
      .catch(showError);
    return () => void push.unregister();
  }, [isWanted, client]);

  useEffect(() => push.onOpen((tapped) => useTap.setState({ target: tapped })), []);

  useEffect(() => {
    if (!target) return;
    const go = () => follow(target, workspaceId, canRead);
    return navigationRef.isReady() ? go() : navigationRef.addListener('ready', go);
  }, [target, workspaceId, canRead]);

  return null;
}
