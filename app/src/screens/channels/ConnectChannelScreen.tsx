import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  CHANNEL_NAMES,
  CHANNEL_TYPES,
  channelApi,
  channels,
  IMAPS_PORT,
  SMTPS_PORT,
  type ChannelType,
} from '@support/domain';
import { Chips } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { Page } from '../shell/Page';
import { ChannelForm } from './ChannelForm';

const TYPES = CHANNEL_TYPES.map((value) => ({ value, label: CHANNEL_NAMES[value] }));

export function ConnectChannelScreen() {
  const navigation = useNavigation();
  const [type, setType] = useState<ChannelType>('web_chat');
  const create = useCommand(channelApi.create, channels);

  return (
    <Page title="Connect a channel">
      <ChannelForm
        type={type}
        initial={{ imapPort: IMAPS_PORT, smtpPort: SMTPS_PORT }}
        saveLabel="Connect"
        save={(fields) => create.run({ body: { ...fields, type } })}
        onSaved={({ id }) => navigation.dispatch(StackActions.replace('Channel', { id }))}
      >
        <Chips<ChannelType> isInline label="Type" choices={TYPES} value={type} onChange={setType} />
      </ChannelForm>
    </Page>
  );
}
