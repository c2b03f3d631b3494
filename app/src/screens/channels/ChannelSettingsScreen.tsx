import { channelApi, channels } from '@support/domain';
import { Loaded } from '../../components/ui';
import { useChannelSetup } from '../../hooks/useChannelSetup';
import { useCommand } from '../../hooks/useCommand';
import { useRecord } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { Page } from '../shell/Page';
import { ChannelForm } from './ChannelForm';

export function ChannelSettingsScreen({ route: { params } }: ScreenProps<'ChannelSettings'>) {
  const channel = useRecord(channels, params.id);
  const setup = useChannelSetup(params.id);
  const update = useCommand(channelApi.update, channels);

  return (
    <Page title="Channel settings">
      <Loaded from={channel}>
        {({ type, label }) => (
          <Loaded from={setup}>
            {(settings) => (
              <ChannelForm
                type={type}
                initial={{ ...settings, label }}
                saveLabel="Save"
                save={(body) => update.run({ params: { id: params.id }, body })}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Page>
  );
}
