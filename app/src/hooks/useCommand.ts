import { useRef, useState } from 'react';
import type { Collection, Endpoint, Removal, ResultOf, Versioned } from '@support/domain';
import type { Args, LooseArgs } from '../api/client';
import { isRefusal, OFFLINE, RequestError } from '../api/errors';
import { newUuid } from '../device/ids';
import { showError } from '../stores/feedback';
import { useConnection, useIsOnline } from './useConnection';

export interface Command<E extends Endpoint> {
  /** Rejects with a `RequestError`, for the caller to show. */
  run(args: Args<E>): Promise<ResultOf<E>>;
  /** Shows a failure as a toast, and then gives undefined. */
  attempt(args: Args<E>): Promise<ResultOf<E> | undefined>;
  isPending: boolean;
  /** Offline or under way: disable the control. */
  isBlocked: boolean;
}

/**
 * A write, whose answer goes into `collection`'s lists (or, for a DELETE, out of them). Running it again
 * with the same arguments, while the outcome is unknown, reuses the Idempotency-Key, so it happens once.
 */
export function useCommand<E extends Endpoint, Item extends Versioned, Filter>(
  endpoint: E,
  collection?: Collection<Item, Filter>,
): Command<E> {
  const { client, cache, refresh } = useConnection();
  const isOnline = useIsOnline();
  const [underWay, setUnderWay] = useState(0);
  const unsettledKeys = useRef(new Map<unknown, string>());

  async function run(args: Args<E>): Promise<ResultOf<E>> {
    if (!isOnline) throw new RequestError({ code: 'offline', message: OFFLINE });
    const request = (args as LooseArgs).upload ?? JSON.stringify(args);
    const key = unsettledKeys.current.get(request) ?? newUuid();
    unsettledKeys.current.set(request, key);

    setUnderWay((count) => count + 1);
    try {
      const result = await client.call(endpoint, args, key);
      unsettledKeys.current.clear();
      if (collection?.removedBy && endpoint.method === 'DELETE' && !('version' in (result as object))) {
        cache.remove(collection, (result as Removal).id);
      } else if (collection) cache.put(collection, result as Item);
      return result;
    } catch (error) {
      if (isRefusal(error)) {
        unsettledKeys.current.delete(request);
        if (error.status === 403) void refresh();
      }
      throw error;
    } finally {
      setUnderWay((count) => count - 1);
    }
  }

  return {
    run,
    attempt: (args) => run(args).catch((error: unknown) => void showError(error)),
    isPending: underWay > 0,
    isBlocked: underWay > 0 || !isOnline,
  };
}
