import { useState } from 'react';
import {
  orderApi,
  orders,
  OUT_OF_STOCK,
  withCurrentProducts,
  type Order,
  type OrderInput,
  type OrderRefusalDetails,
} from '@support/domain';
import { isRefusal, messageOf, type RequestError } from '../api/errors';
import { newUuid } from '../device/ids';
import { askFirst } from '../stores/feedback';
import { changeTill, EMPTY_TILL, tillOf, type SaleAttempt } from '../stores/tills';
import { useConnection } from './useConnection';

/** A little less than the server keeps an Idempotency-Key. */
const KEY_IS_KNOWN_MS = 23 * 60 * 60 * 1000;

/** These refuse the caller before the key is looked at, so they say nothing of an earlier try. */
const TURNED_AWAY = [401, 403, 429];

const newAttempt = (body: OrderInput): SaleAttempt => ({ key: newUuid(), body, startedAt: Date.now() });

function mayRetry({ startedAt }: SaleAttempt): Promise<boolean> | boolean {
  if (Date.now() - startedAt < KEY_IS_KNOWN_MS) return true;
  return askFirst({
    title: 'Is this sale missing from Orders?',
    message: 'It is about a day old or more, so sending it again could record it twice.',
    confirmLabel: 'Send again',
  });
}

/** Completes the cart's sale. Its key is stored before it is sent, so a retry after a restart is safe too. */
export function useSale(onSold: (order: Order) => void) {
  const { workspaceId, client, cache } = useConnection();
  const [isPending, setIsPending] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function handleRefusal({ body: refusal }: RequestError, sale: OrderInput): Promise<void> {
    const { cart } = tillOf(workspaceId);
    const details = refusal.details as OrderRefusalDetails | undefined;
    const lines = details ? withCurrentProducts(cart.lines, details) : cart.lines;
    await changeTill(workspaceId, { attempt: null, cart: { ...cart, lines } });

    if (refusal.code !== OUT_OF_STOCK) {
      return setProblem(
        details?.missingIds
          ? 'A deleted product was taken out of the cart. Check the total.'
          : refusal.message,
      );
    }
    const question = {
      title: 'Sell more than is in stock?',
      message: `${refusal.message} Stock will go below 0.`,
      confirmLabel: 'Sell anyway',
    };
    if (await askFirst(question)) await send(newAttempt({ ...sale, allowOversell: true }));
  }

  async function send(attempt: SaleAttempt): Promise<void> {
    const isRetry = attempt === tillOf(workspaceId).attempt;
    try {
      await changeTill(workspaceId, { attempt });
      const order = await client.call(orderApi.create, { body: attempt.body }, attempt.key);
      cache.put(orders, order);
      // The cashier may have cleared the cart meanwhile, and begun the next.
      if (tillOf(workspaceId).attempt?.key === attempt.key) await changeTill(workspaceId, EMPTY_TILL);
      onSold(order);
    } catch (error) {
      if (!isRefusal(error) || (isRetry && TURNED_AWAY.includes(error.status ?? 0)))
        setProblem(messageOf(error));
      else await handleRefusal(error, attempt.body);
    }
  }

  /** Sends `sale`, or the unsettled one if there is one. */
  async function complete(sale: OrderInput | undefined): Promise<void> {
    const attempt = tillOf(workspaceId).attempt ?? (sale && newAttempt(sale));
    if (!attempt) return;
    setProblem(null);
    setIsPending(true);
    if (await mayRetry(attempt)) await send(attempt);
    setIsPending(false);
  }

  return { complete, isPending, problem, dismissProblem: () => setProblem(null) };
}
