import { useState } from 'react';
import { productApi, type Product } from '@support/domain';
import { messageOf, OFFLINE } from '../api/errors';
import { useConnection, useIsOnline } from './useConnection';

/** A code that gave no product: it is unknown, or else `problem` says why the server did not answer. */
interface Miss {
  code: string;
  problem?: string;
}

/** Finds the product with a barcode or SKU. */
export function useCodeLookup(onFound: (product: Product) => void) {
  const { client } = useConnection();
  const isOnline = useIsOnline();
  const [miss, setMiss] = useState<Miss | null>(null);

  async function lookUp(code: string): Promise<void> {
    setMiss(isOnline ? null : { code, problem: OFFLINE });
    if (!isOnline) return;
    try {
      const [product] = (await client.call(productApi.list, { query: { code } })).items;
      if (product) onFound(product);
      else setMiss({ code });
    } catch (error) {
      setMiss({ code, problem: messageOf(error) });
    }
  }

  return { miss, lookUp: (code: string) => void lookUp(code), forget: () => setMiss(null) };
}
