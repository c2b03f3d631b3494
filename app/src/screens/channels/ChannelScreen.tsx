import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import { channelApi, channels, type Channel } from '@support/domain';
import { ChannelRow } from '../../components/channels/ChannelRow';
import { Button, Loaded, Notice, Scroll, Section, SwitchRow } from '../../components/ui';
import { useChannelSetup } from '../../hooks/useChannelSetup';
import { useCommand } from '../../hooks/useCommand';
import { useOpenOnWeb } from '../../hooks/useOpenOnWeb';
import { useRecord } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { Page } from '../shell/Page';
import { SetupDetails } from './SetupDetails';
import { settingsPath } from './webParams';

function ChannelDetails({ channel }: { channel: Channel }) {
  const { id, status, statusReason } = channel;
  const navigation = useNavigation();
  const openOnWeb = useOpenOnWeb();
  const setup = useChannelSetup(id);
  const update = useCommand(channelApi.update, channels);
  const edit =
    Platform.OS === 'web'
      ? { label: 'Edit settings', onPress: () => navigation.navigate('ChannelSettings', { id }) }
      : { label: 'Edit settings on web', onPress: () => openOnWeb(settingsPath(id)) };

  return (
    <Scroll>
      <Section hasRows>
        <ChannelRow channel={channel} />
        <SwitchRow
          title="Enabled"
          detail="While it is off, no messages come in and no replies go out."
          isOn={status !== 'disabled'}
          isDisabled={update.isBlocked}
          onChange={(isOn) =>
            void update.attempt({ params: { id }, body: { status: isOn ? 'connected' : 'disabled' } })
          }
        />
      </Section>
      {statusReason && (
        <Section>
          <Notice tone="rust" text={statusReason} />
        </Section>
      )}
      <Loaded from={setup}>{(loaded) => <SetupDetails channel={channel} setup={loaded} />}</Loaded>
      <Section>
        <Button variant="outline" {...edit} />
      </Section>
    </Scroll>
  );
}

export function ChannelScreen({ route }: ScreenProps<'Channel'>) {
  return (
    <Page title="Channel">
      <Loaded from={useRecord(channels, route.params.id)}>
        {(channel) => <ChannelDetails channel={channel} />}
      </Loaded>
    </Page>
  );
}
