import { channelApi, channelUpdated } from '@support/domain';
import { useRead } from './useServerData';

export function useChannelSetup(id: string) {
  return useRead(channelApi.setup, { params: { id } }, { refreshOn: [channelUpdated] });
}
