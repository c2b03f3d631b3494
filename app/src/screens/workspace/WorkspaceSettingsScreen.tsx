import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { timeZoneChoices, workspaceApi, workspaceSettingsInput } from '@support/domain';
import { FormField, FormSelect } from '../../components/form';
import { Row, SaveButton, Scroll, Section } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useMembership } from '../../hooks/useMembership';
import { useSaveForm } from '../../hooks/useSaveForm';
import { showToast } from '../../stores/feedback';
import { applyWorkspace } from '../../stores/session';
import { Page } from '../shell/Page';
import { FeatureSwitches } from './FeatureSwitches';

export function WorkspaceSettingsScreen() {
  const navigation = useNavigation();
  const { name, timeZone, creditsTotal, currency } = useMembership((membership) => membership);
  const [timeZones] = useState(() => timeZoneChoices(timeZone));
  const update = useCommand(workspaceApi.update);
  const { control, saving } = useSaveForm({
    schema: workspaceSettingsInput,
    initial: { name, timeZone, creditsTotal: String(creditsTotal) },
    save: (_values, body) => update.run({ body }),
    onSaved(workspace) {
      applyWorkspace(workspace);
      showToast({ text: 'Saved' });
    },
  });

  return (
    <Page title="Manage workspace">
      <Scroll>
        <Section>
          <FormField control={control} name="name" label="Workspace name" />
          <FormSelect
            control={control}
            name="timeZone"
            label="Time zone"
            hint="It decides which day an order belongs to."
            choices={timeZones}
          />
          <FormField
            control={control}
            name="creditsTotal"
            label="Credit allowance"
            hint="The most AI suggestions and automatic replies in a month."
            inputMode="numeric"
          />
          <SaveButton {...saving} />
        </Section>
        <Section title="Features" hasRows>
          <FeatureSwitches />
        </Section>
        <Section title="Also" hasRows>
          <Row
            icon="cash-outline"
            title={`Prices are in ${currency}`}
            detail="A workspace keeps its currency."
          />
          <Row
            icon="add"
            title="New workspace"
            detail="For another shop or currency"
            onPress={() => navigation.navigate('NewWorkspace')}
          />
        </Section>
      </Scroll>
    </Page>
  );
}
