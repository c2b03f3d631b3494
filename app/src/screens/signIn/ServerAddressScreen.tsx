import { useState } from 'react';
import { authApi } from '@support/domain';
import { createClient } from '../../api/client';
import { Doorway } from '../../components/shell/Doorway';
import { Button, TextField } from '../../components/ui';
import { PRODUCT_NAME } from '../../config';
import { setServerAddress } from '../../stores/session';
import { originOf } from '../../utils/origin';

export function ServerAddressScreen({ origin, onDone }: { origin: string | null; onDone(): void }) {
  const [typed, setTyped] = useState(origin ?? '');
  const [error, setError] = useState<string>();
  const [isChecking, setIsChecking] = useState(false);

  async function handleSubmit(): Promise<void> {
    const address = originOf(typed);
    if (!address) return setError('Type an address such as support.example.com');
    setIsChecking(true);
    const health = await createClient({ origin: address })
      .call(authApi.health, {})
      .catch(() => undefined);
    setIsChecking(false);
    if (health?.status !== 'ok') return setError(`No ${PRODUCT_NAME} server answers at ${address}`);
    await setServerAddress(address);
    onDone();
  }

  return (
    <Doorway title={PRODUCT_NAME} hint="Where is your team’s server?">
      <TextField
        label="Server address"
        placeholder="support.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={() => void handleSubmit()}
      />
      <Button variant="brand" label="Continue" isPending={isChecking} onPress={() => void handleSubmit()} />
      {origin && <Button variant="text" label="Cancel" onPress={onDone} />}
    </Doorway>
  );
}
