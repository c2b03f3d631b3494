import { useState } from 'react';
import { Controller } from 'react-hook-form';
import {
  INVITATION_DAYS,
  invitationApi,
  invitationInput,
  invitations,
  ROLE_NAMES,
  type Invitation,
} from '@support/domain';
import { CopyField } from '../../components/channels/CopyField';
import { FormField } from '../../components/form';
import {
  Button,
  IconButton,
  Loaded,
  Notice,
  Row,
  SaveButton,
  Scroll,
  Section,
  Skeleton,
} from '../../components/ui';
import { RoleChoice } from '../../components/workspace/RoleChoice';
import { useCommand } from '../../hooks/useCommand';
import { useConnection } from '../../hooks/useConnection';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useWholeList } from '../../hooks/useServerData';
import { askFirst } from '../../stores/feedback';
import { copyText } from '../../utils/copyText';
import { formatDate } from '../../utils/time';
import { Page } from '../shell/Page';

interface NewLink {
  email: string;
  link: string;
}

function InviteForm({ onCreated }: { onCreated(link: NewLink): void }) {
  const { cache } = useConnection();
  const create = useCommand(invitationApi.create);
  const { control, saving } = useSaveForm({
    schema: invitationInput,
    initial: { email: '', role: 'agent' },
    save: (body) => create.run({ body }),
    onSaved({ link, ...invitation }) {
      // Without the link, since the cache is kept on the device.
      cache.put(invitations, invitation);
      onCreated({ email: invitation.email, link });
    },
  });

  return (
    <>
      <Section>
        <FormField
          control={control}
          name="email"
          label="E-mail"
          hint="They sign in with it. No mail is sent: you get a link to pass on."
          inputMode="email"
          autoCapitalize="none"
          autoFocus
        />
      </Section>
      <Section title="Role" hasRows>
        <Controller
          control={control}
          name="role"
          render={({ field }) => <RoleChoice value={field.value} onChange={field.onChange} />}
        />
      </Section>
      <Section>
        <SaveButton label="Create invitation" {...saving} />
      </Section>
    </>
  );
}

function OpenInvitations() {
  const list = useWholeList(invitations, {});
  const revoke = useCommand(invitationApi.remove, invitations);

  async function handleRevoke({ id, email }: Invitation): Promise<void> {
    const question = {
      title: 'Revoke the invitation?',
      message: `The link for ${email} stops working.`,
      confirmLabel: 'Revoke',
    };
    if (await askFirst(question)) await revoke.attempt({ params: { id } });
  }

  if (list.data?.length === 0) return null;
  return (
    <Section title="Not yet accepted" hasRows>
      <Loaded from={list} skeleton={<Skeleton rows={1} />}>
        {(open) =>
          open.map((invitation) => (
            <Row
              key={invitation.id}
              icon="mail-outline"
              title={invitation.email}
              detail={`${ROLE_NAMES[invitation.role]} · until ${formatDate(invitation.expiresAt)}`}
              trailing={
                <IconButton
                  icon="trash-outline"
                  color="rust"
                  label={`Revoke the invitation of ${invitation.email}`}
                  isDisabled={revoke.isBlocked}
                  onPress={() => void handleRevoke(invitation)}
                />
              }
            />
          ))
        }
      </Loaded>
    </Section>
  );
}

export function InviteScreen() {
  const [created, setCreated] = useState<NewLink>();

  return (
    <Page title="Invite a member">
      <Scroll>
        {created ? (
          <Section>
            <Notice tone="amber" text={`Send this link to ${created.email} now. It is not shown again.`} />
            <CopyField
              label="Invitation link"
              value={created.link}
              hint={`It works once, within ${INVITATION_DAYS} days.`}
              onCopy={copyText}
            />
            <Button variant="outline" label="Invite someone else" onPress={() => setCreated(undefined)} />
          </Section>
        ) : (
          <InviteForm onCreated={setCreated} />
        )}
        <OpenInvitations />
      </Scroll>
    </Page>
  );
}
