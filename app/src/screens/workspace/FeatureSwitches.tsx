import {
  FEATURE_NAMES,
  FEATURE_NEEDS,
  FEATURES,
  hasFeature,
  workspaceApi,
  type Feature,
} from '@support/domain';
import { SwitchRow } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useMembership } from '../../hooks/useMembership';
import { applyWorkspace } from '../../stores/session';

const CONTENTS: Record<Feature, string> = {
  inbox: 'Conversations, saved replies and channels',
  ai: 'Assistants and knowledge sources',
  products: 'The catalogue, stock and the scanner',
  orders: 'Fulfillment and new-order notifications',
  pos: 'Selling at the till',
  leads: 'People who may become customers',
};

export function FeatureSwitches() {
  const enabled = useMembership((membership) => membership.enabledFeatures);
  const update = useCommand(workspaceApi.update);

  async function handleChange(feature: Feature, isOn: boolean): Promise<void> {
    const enabledFeatures = FEATURES.filter((other) => (other === feature ? isOn : enabled.includes(other)));
    const workspace = await update.attempt({ body: { enabledFeatures } });
    if (workspace) applyWorkspace(workspace);
  }

  return FEATURES.map((feature) => {
    const missing = FEATURE_NEEDS[feature].filter((need) => !enabled.includes(need));
    return (
      <SwitchRow
        key={feature}
        title={FEATURE_NAMES[feature]}
        detail={
          missing.length > 0
            ? `Needs ${missing.map((need) => FEATURE_NAMES[need]).join(' and ')}`
            : CONTENTS[feature]
        }
        isOn={hasFeature(enabled, feature)}
        isDisabled={update.isBlocked || missing.length > 0}
        onChange={(isOn) => void handleChange(feature, isOn)}
      />
    );
  });
}
