import { EMPTY_CART, type Cart, type OrderInput } from '@support/domain';
import { deviceStore } from './deviceStore';

/** A sale that was sent, and whose outcome is not known. Sent again as it is, it happens once. */
export interface SaleAttempt {
  key: string;
  body: OrderInput;
  startedAt: number;
}

export interface Till {
  cart: Cart;
  attempt: SaleAttempt | null;
}

export const EMPTY_TILL: Till = { cart: EMPTY_CART, attempt: null };

/** By workspace. */
export const useTills = deviceStore<Partial<Record<string, Till>>>('tills', {});

export const tillOf = (workspaceId: string): Till => useTills.getState()[workspaceId] ?? EMPTY_TILL;

/** Resolves once the change is stored on the device. */
export async function changeTill(workspaceId: string, change: Partial<Till>): Promise<void> {
  await useTills.setState({ [workspaceId]: { ...tillOf(workspaceId), ...change } });
}
