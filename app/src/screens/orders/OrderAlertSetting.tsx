import { useState } from 'react';
import { memberApi, members } from '@support/domain';
import { Notice, Section, SwitchRow } from '../../components/ui';
import type { PushPermission } from '../../device/localPush';
import { push } from '../../device/push';
import { openSystemSettings } from '../../device/systemSettings';
import { useCommand } from '../../hooks/useCommand';
import { useCan } from '../../hooks/useMembership';
import { useOnReturn } from '../../hooks/useOnReturn';
import { useWantsAlerts } from '../../hooks/useWantsAlerts';
import { showError } from '../../stores/feedback';

export function OrderAlertSetting() {
  const canRead = useCan()('orders.read');
  const isWanted = useWantsAlerts();
  const update = useCommand(memberApi.updateMe, members);
  const [permission, setPermission] = useState<PushPermission>();
  useOnReturn(() => void push.permission().then(setPermission));

  async function turnOn(): Promise<void> {
    const answer = await push.requestPermission();
    setPermission(answer);
    if (answer === 'granted') await update.run({ body: { notifyNewOrders: true } });
  }
  const turnOff = () => update.run({ body: { notifyNewOrders: false, pushToken: null } });

  if (!canRead) return null;
  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title="New-order notifications"
        detail="For online orders in this workspace. They arrive while the app is running."
        isOn={isWanted === true && permission === 'granted'}
        isDisabled={update.isBlocked || isWanted === undefined}
        onChange={(isOn) => void (isOn ? turnOn() : turnOff()).catch(showError)}
      />
      {permission === 'denied' && (
        <Section>
          <Notice
            tone="amber"
            text="Notifications are blocked in system settings"
            action={{ label: 'Open settings', onPress: openSystemSettings }}
          />
        </Section>
      )}
    </>
  );
}
