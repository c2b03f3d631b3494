import { useState } from 'react';
import { currencyChoices, timeZoneChoices, workspaceApi, workspaceInput } from '@support/domain';
import { FormField, FormSelect } from '../../components/form';
import { SaveButton, Scroll, Section } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useMembership } from '../../hooks/useMembership';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useAccount } from '../../stores/session';
import { Page } from '../shell/Page';

export function NewWorkspaceScreen() {
  const { currency, timeZone } = useMembership((membership) => membership);
  const [currencies] = useState(currencyChoices);
  const [timeZones] = useState(() => timeZoneChoices(timeZone));
  const create = useCommand(workspaceApi.create);
  const { control, saving } = useSaveForm({
    schema: workspaceInput,
    initial: { name: '', currency, timeZone },
    save: (body) => create.run({ body }),
    onSaved: (created) =>
      useAccount.setState(({ memberships }) => ({
        memberships: [...memberships.filter(({ id }) => id !== created.id), created],
        workspaceId: created.id,
      })),
  });

  return (
    <Page title="New workspace">
      <Scroll>
        <Section>
          <FormField
            control={control}
            name="name"
            label="Workspace name"
            hint="It starts empty, with you as its only member."
            autoFocus
          />
          <FormSelect
            control={control}
            name="currency"
            label="Currency"
            hint="It cannot be changed later."
            choices={currencies}
          />
          <FormSelect control={control} name="timeZone" label="Time zone" choices={timeZones} />
          <SaveButton label="Create workspace" {...saving} />
        </Section>
      </Scroll>
    </Page>
  );
}
