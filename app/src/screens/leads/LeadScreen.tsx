import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { LEAD_STAGES, leadApi, leadInput, leads, type Lead, type LeadStage } from '@support/domain';
import { STAGE_CHOICES } from '../../components/leads/stages';
import { FormField } from '../../components/form';
import { Button, Chips, Field, Loaded, SaveButton, Scroll, Section, Text } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useCan } from '../../hooks/useMembership';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useRecord } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { askFirst } from '../../stores/feedback';
import { Page } from '../shell/Page';

function Conversion({ lead, hasChanges }: { lead: Lead; hasChanges: boolean }) {
  const navigation = useNavigation();
  const convert = useCommand(leadApi.convert, leads);
  const open = (id: string) => navigation.navigate('Conversation', { id });
  const { id, conversationId } = lead;
  const button = { variant: 'outline', icon: 'chatbubble-outline' } as const;

  if (conversationId)
    return <Button {...button} label="Open conversation" onPress={() => open(conversationId)} />;

  async function handleConvert(): Promise<void> {
    const converted = await convert.attempt({ params: { id } });
    if (converted) open(converted.conversationId);
  }

  return (
    <>
      <Button
        {...button}
        label="Convert to conversation"
        isPending={convert.isPending}
        isDisabled={convert.isBlocked || hasChanges}
        onPress={() => void handleConvert()}
      />
      <Text variant="secondary" color="muted">
        {hasChanges
          ? 'Save your changes before you convert.'
          : 'Converting opens a conversation in the Inbox. Nothing is sent until you write.'}
      </Text>
    </>
  );
}

function LeadForm({ lead, stage = 'new' }: { lead?: Lead; stage?: LeadStage }) {
  const can = useCan();
  const create = useCommand(leadApi.create, leads);
  const update = useCommand(leadApi.update, leads);
  const remove = useCommand(leadApi.remove, leads);
  const { control, saving, leave, formState } = useSaveForm({
    schema: leadInput,
    initial: { name: lead?.name ?? '', contact: lead?.contact ?? '', stage, note: lead?.note ?? '' },
    save: (body, changed) =>
      lead ? update.run({ params: { id: lead.id }, body: changed }) : create.run({ body }),
  });

  async function handleDelete({ id, name, conversationId }: Lead): Promise<void> {
    const message = conversationId ? 'Their conversation stays in the Inbox.' : 'This cannot be undone.';
    const isSure = await askFirst({ title: `Delete the lead “${name}”?`, message, confirmLabel: 'Delete' });
    if (isSure && (await remove.attempt({ params: { id } }))) leave();
  }

  return (
    <Scroll>
      <Section>
        <FormField control={control} name="name" label="Name" autoCapitalize="words" autoFocus={!lead} />
        <FormField
          control={control}
          name="contact"
          label="Contact"
          hint="An e-mail address, or a phone number with its country code for WhatsApp."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Field label="Stage">
          <Controller
            control={control}
            name="stage"
            render={({ field: { value, onChange } }) => (
              <Chips isInline label="Stage" choices={STAGE_CHOICES} value={value} onChange={onChange} />
            )}
          />
        </Field>
        <FormField control={control} name="note" label="Note" multiline />
        <SaveButton {...saving} />
        {lead && can('leads.convert') && <Conversion lead={lead} hasChanges={formState.isDirty} />}
        {lead && (
          <Button
            variant="danger"
            label="Delete lead"
            isDisabled={remove.isBlocked}
            onPress={() => void handleDelete(lead)}
          />
        )}
      </Section>
    </Scroll>
  );
}

export function NewLeadScreen({ route }: ScreenProps<'NewLead'>) {
  return (
    <Page title="New lead">
      <LeadForm stage={LEAD_STAGES.find((stage) => stage === route.params?.stage)} />
    </Page>
  );
}

export function LeadScreen({ route }: ScreenProps<'Lead'>) {
  return (
    <Page title="Lead">
      <Loaded from={useRecord(leads, route.params.id)}>
        {(lead) => <LeadForm lead={lead} stage={lead.stage} />}
      </Loaded>
    </Page>
  );
}
