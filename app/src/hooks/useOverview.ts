import { conversationUpdated, overviewApi, type Overview } from '@support/domain';
import type { Loadable } from '../components/ui';
import { useRead } from './useServerData';

const refreshOn = [conversationUpdated];

export const useOverview = (): Loadable<Overview> => useRead(overviewApi.get, {}, { refreshOn });
