import type { ReactNode } from 'react';
import type { AnyObjectSchema } from 'yup';
import {
  channelLabel,
  gatewayInput,
  isGateway,
  mailboxInput,
  type Channel,
  type ChannelFields,
  type ChannelType,
} from '@support/domain';
import { GatewayNotice } from '../../components/channels/GatewayNotice';
import { MailboxFields } from '../../components/channels/MailboxFields';
import { FormField } from '../../components/form';
import { SaveButton, Scroll, Section } from '../../components/ui';
import { useSaveForm } from '../../hooks/useSaveForm';

interface ChannelFormProps {
  type: ChannelType;
  initial: ChannelFields;
  saveLabel: string;
  save(fields: ChannelFields): Promise<Channel>;
  onSaved?(channel: Channel): void;
  /** Shown above the fields. */
  children?: ReactNode;
}

function schemaOf(type: ChannelType): AnyObjectSchema {
  if (type === 'email') return channelLabel.concat(mailboxInput);
  return isGateway(type) ? channelLabel.concat(gatewayInput) : channelLabel;
}

const BLANK = { label: '', address: '', username: '', password: '', imapHost: '', smtpHost: '', url: '' };

export function ChannelForm({ type, initial, saveLabel, save, onSaved, children }: ChannelFormProps) {
  const schema = schemaOf(type);
  const { control, saving } = useSaveForm({
    schema,
    initial: { ...BLANK, ...initial },
    // What was typed for another type stays in the form, but is not sent.
    save: (values) => save(schema.cast(values, { stripUnknown: true })),
    onSaved,
  });

  return (
    <Scroll>
      <Section>
        {children}
        {isGateway(type) && <GatewayNotice type={type} />}
        <FormField control={control} name="label" label="Name" hint="Optional, for telling channels apart." />
        {type === 'email' && <MailboxFields control={control} />}
        {isGateway(type) && (
          <FormField
            control={control}
            name="url"
            label="Gateway address"
            placeholder="https://gateway.example.com/replies"
            hint="Replies are posted here."
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <SaveButton label={saveLabel} {...saving} />
      </Section>
    </Scroll>
  );
}
