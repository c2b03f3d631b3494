import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import { channels } from '@support/domain';
import { ChannelRow } from '../../components/channels/ChannelRow';
import { IconButton, Notice, RecordList } from '../../components/ui';
import { useOpenOnWeb } from '../../hooks/useOpenOnWeb';
import { useList } from '../../hooks/useServerData';
import { Page } from '../shell/Page';
import { CONNECT_PATH } from './webParams';

export function ChannelsScreen() {
  const navigation = useNavigation();
  const openOnWeb = useOpenOnWeb();
  const list = useList(channels, {});
  const connect =
    Platform.OS === 'web'
      ? { label: 'Connect a channel', onPress: () => navigation.navigate('ConnectChannel') }
      : undefined;

  return (
    <Page title="Channels" actions={connect && <IconButton icon="add" {...connect} />}>
      {!connect && (
        <Notice
          isBanner
          text="Connecting a new channel is done on the web."
          action={{ label: 'Open on web', onPress: () => openOnWeb(CONNECT_PATH) }}
        />
      )}
      <RecordList
        list={list}
        empty={{
          icon: 'git-network-outline',
          title: 'No channels yet',
          hint: 'Web chat and e-mail are built in. WhatsApp, Messenger and Instagram need a gateway that your team runs.',
          action: connect,
        }}
        renderItem={({ item }) => (
          <ChannelRow channel={item} onPress={() => navigation.navigate('Channel', { id: item.id })} />
        )}
      />
    </Page>
  );
}
