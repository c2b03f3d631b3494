import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import { creditsLeft } from '@support/domain';
import { Fact } from '../../components/orders/Fact';
import { Button, Card, Notice, Scroll, Section, Text } from '../../components/ui';
import { Meter } from '../../components/workspace/Meter';
import { useMembership } from '../../hooks/useMembership';
import { useOpenOnWeb } from '../../hooks/useOpenOnWeb';
import { formatDate } from '../../utils/time';
import { Page } from '../shell/Page';
import { WORKSPACE_SETTINGS_PATH } from './webParams';

export function BillingScreen() {
  const navigation = useNavigation();
  const openOnWeb = useOpenOnWeb();
  const workspace = useMembership((membership) => membership);
  const { plan, renewsAt, creditsUsed, creditsTotal } = workspace;
  const left = creditsLeft(workspace);

  return (
    <Page title="Billing status">
      <Scroll>
        <Section>
          {left === 0 && (
            <Notice tone="amber" text="No credits left. Raise the allowance, or wait for the renewal." />
          )}
          <Card>
            <Fact label="Plan" value={plan} />
            <Fact label="Renews on" value={formatDate(renewsAt)} />
          </Card>
          <Card>
            <Fact isStrong label="Credits left" value={left.toLocaleString()} />
            <Meter label="Credits used" used={creditsUsed} total={creditsTotal} />
            <Fact
              label="Credits used"
              value={`${creditsUsed.toLocaleString()} of ${creditsTotal.toLocaleString()}`}
            />
          </Card>
          <Text variant="secondary" color="muted">
            Each AI suggestion or automatic reply costs one credit. The allowance returns every month.
          </Text>
          <Button
            variant="outline"
            label="Manage on web"
            onPress={() =>
              Platform.OS === 'web'
                ? navigation.navigate('WorkspaceSettings')
                : openOnWeb(WORKSPACE_SETTINGS_PATH)
            }
          />
        </Section>
      </Scroll>
    </Page>
  );
}
