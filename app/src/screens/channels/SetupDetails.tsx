import { useState } from 'react';
import { channelApi, type Channel, type ChannelSetup } from '@support/domain';
import { CopyField } from '../../components/channels/CopyField';
import { GatewayNotice } from '../../components/channels/GatewayNotice';
import { Button, Row, Section } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { askFirst } from '../../stores/feedback';
import { copyText } from '../../utils/copyText';

const RENEWAL = {
  title: 'Replace the signing secret?',
  message: 'No message passes in either direction until the gateway has the new one.',
  confirmLabel: 'Replace',
};

/** Fetched on request and kept in this component alone, so that it never reaches the offline copy. */
function SigningSecret({ id }: { id: string }) {
  const [secret, setSecret] = useState<string>();
  const command = useCommand(channelApi.secret);

  async function show(renew: boolean): Promise<void> {
    if (renew && !(await askFirst(RENEWAL))) return;
    setSecret((await command.attempt({ params: { id }, body: { renew } }))?.secret);
  }

  return (
    <>
      {secret ? (
        <CopyField label="Signing secret" value={secret} onCopy={copyText} />
      ) : (
        <Button label="Show signing secret" isDisabled={command.isBlocked} onPress={() => void show(false)} />
      )}
      <Button
        variant="danger"
        label="Replace signing secret"
        isDisabled={command.isBlocked}
        onPress={() => void show(true)}
      />
    </>
  );
}

export function SetupDetails({ channel, setup }: { channel: Channel; setup: ChannelSetup }) {
  switch (setup.kind) {
    case 'chat':
      return (
        <Section>
          <CopyField
            label="Chat link"
            value={setup.link}
            hint="Customers can chat with you at this address."
            onCopy={copyText}
          />
          <CopyField
            label="Website snippet"
            value={setup.snippet}
            hint="Paste it into your site’s pages to add a chat button."
            onCopy={copyText}
          />
        </Section>
      );
    case 'mailbox':
      return (
        <Section title="Mailbox" hasRows>
          <Row title="Address" detail={setup.address} detailLines={0} />
          <Row title="Receives from" detail={`${setup.imapHost}, port ${setup.imapPort}`} detailLines={0} />
          <Row title="Sends through" detail={`${setup.smtpHost}, port ${setup.smtpPort}`} detailLines={0} />
        </Section>
      );
    case 'gateway':
      return (
        <Section>
          <GatewayNotice type={channel.type} />
          <CopyField
            label="Webhook address"
            value={setup.webhookUrl}
            hint="Your gateway posts customers’ messages here."
            onCopy={copyText}
          />
          <CopyField
            label="Gateway address"
            value={setup.url}
            hint="Replies are posted here."
            onCopy={copyText}
          />
          <SigningSecret id={channel.id} />
        </Section>
      );
  }
}
