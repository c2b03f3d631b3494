import { StackActions, useNavigation } from '@react-navigation/native';
import {
  conversations,
  customerApi,
  customerInput,
  customerLabel,
  type Conversation,
  type Customer,
} from '@support/domain';
import { FormField } from '../../components/form';
import { Button, Loaded, SaveButton, Scroll, Section, Skeleton, Text } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useList, useRecord } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { showToast } from '../../stores/feedback';
import { CustomerOrders } from '../orders/CustomerOrders';
import { Page } from '../shell/Page';
import { InboxRow } from './InboxRow';

function ContactForm({ customer: { id, name, email, phone, isEmailVerified } }: { customer: Customer }) {
  const update = useCommand(customerApi.update);
  const { control, saving, formState } = useSaveForm({
    schema: customerInput,
    initial: { name: name ?? '', email: email ?? '', phone: phone ?? '' },
    save: (_values, changed) => update.run({ params: { id }, body: changed }),
    onSaved: () => showToast({ text: 'Contact details saved' }),
  });
  const emailHint = isEmailVerified
    ? 'Mail has come from this address.'
    : 'Unverified: anyone could have typed it.';

  return (
    <Section>
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        hint={email ? emailHint : undefined}
      />
      <FormField control={control} name="phone" label="Phone" inputMode="tel" />
      {formState.isDirty && <SaveButton {...saving} />}
    </Section>
  );
}

function OtherConversations({ conversation }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const list = useList(conversations, { customerId: conversation.customerId });
  const others = list.data?.filter(({ id }) => id !== conversation.id);
  const handleOpen = (id: string) => navigation.dispatch(StackActions.push('Conversation', { id }));

  return (
    <Section title="Other conversations" hasRows={others?.length !== 0}>
      <Loaded from={list} skeleton={<Skeleton rows={1} hasAvatar />}>
        {() =>
          others?.length ? (
            others.map((other) => (
              <InboxRow key={other.id} conversation={other} hasStatus onOpen={handleOpen} />
            ))
          ) : (
            <Text color="muted">This is their first conversation.</Text>
          )
        }
      </Loaded>
      {list.hasMore && <Button variant="text" label="Show earlier ones" onPress={list.loadMore} />}
    </Section>
  );
}

export function CustomerScreen({ route }: ScreenProps<'Customer'>) {
  const record = useRecord(conversations, route.params.conversationId);
  return (
    <Page title={record.data ? customerLabel(record.data.customer) : 'Customer'}>
      <Loaded from={record}>
        {(conversation) => (
          <Scroll>
            <ContactForm customer={conversation.customer} />
            <CustomerOrders customer={conversation.customer} />
            <OtherConversations conversation={conversation} />
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}
