import {
  checkOut,
  productRemoved,
  productUpdated,
  withCurrentProducts,
  withOneMore,
  withQuantity,
  type Cart,
  type CartLine,
  type Product,
} from '@support/domain';
import { changeTill, EMPTY_TILL, tillOf, useTills } from '../stores/tills';
import { useConnection, useLiveEvent } from './useConnection';
import { useMembership } from './useMembership';

/** The open workspace's cart. It follows product changes, and is frozen while its sale is unsettled. */
export function useCart() {
  const { workspaceId } = useConnection();
  const currency = useMembership((membership) => membership.currency);
  const { cart, attempt } = useTills((tills) => tills[workspaceId] ?? EMPTY_TILL);

  function change(patch: Partial<Cart>): void {
    const till = tillOf(workspaceId);
    if (!till.attempt) void changeTill(workspaceId, { cart: { ...till.cart, ...patch } });
  }
  const changeLines = (next: (lines: CartLine[]) => CartLine[]) =>
    change({ lines: next(tillOf(workspaceId).cart.lines) });
  const setQuantity = (productId: string, qty: number) =>
    changeLines((lines) => withQuantity(lines, productId, qty));

  useLiveEvent(productUpdated, (product) =>
    changeLines((lines) => withCurrentProducts(lines, { products: [product] })),
  );
  useLiveEvent(productRemoved, ({ id }) => setQuantity(id, 0));

  return {
    cart,
    currency,
    checkout: checkOut(cart, currency),
    isFrozen: attempt !== null,
    change,
    setQuantity,
    add: (product: Product) => changeLines((lines) => withOneMore(lines, product)),
    clear: () => void changeTill(workspaceId, EMPTY_TILL),
  };
}

export type CartControls = ReturnType<typeof useCart>;
