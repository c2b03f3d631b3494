import {
  conversationUpdated,
  orderCreated,
  orderUpdated,
  overviewApi,
  productRemoved,
  productUpdated,
  type Overview,
} from '@support/domain';
import type { Loadable } from '../components/ui';
import { useRead } from './useServerData';

const refreshOn = [conversationUpdated, orderCreated, orderUpdated, productUpdated, productRemoved];

export const useOverview = (): Loadable<Overview> => useRead(overviewApi.get, {}, { refreshOn });
