import { useState } from 'react';
import { apiKeyApi, apiKeyInput, apiKeys, fillPath, orderApi, type ApiKey } from '@support/domain';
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
  Text,
} from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useConnection } from '../../hooks/useConnection';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useWholeList } from '../../hooks/useServerData';
import { askFirst } from '../../stores/feedback';
import { copyText } from '../../utils/copyText';
import { formatDate } from '../../utils/time';
import { Page } from '../shell/Page';

function NewKeyForm({ onCreated }: { onCreated(token: string): void }) {
  const { cache } = useConnection();
  const create = useCommand(apiKeyApi.create);
  const { control, saving } = useSaveForm({
    schema: apiKeyInput,
    initial: { name: '' },
    save: (body) => create.run({ body }),
    onSaved({ token, ...key }) {
      // Without the token, since the cache is kept on the device.
      cache.put(apiKeys, key);
      onCreated(token);
    },
  });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Online shop"
        onSubmitEditing={saving.onPress}
      />
      <SaveButton label="Create key" {...saving} />
    </>
  );
}

function NewToken({ token, onDone }: { token: string; onDone(): void }) {
  return (
    <>
      <Notice tone="amber" text="Copy the key now. It is not shown again." />
      <CopyField label="Key" value={token} onCopy={copyText} />
      <Button label="Done" onPress={onDone} />
    </>
  );
}

export function ApiKeysScreen() {
  const { client, workspaceId } = useConnection();
  const list = useWholeList(apiKeys, {});
  const revoke = useCommand(apiKeyApi.revoke, apiKeys);
  const [token, setToken] = useState<string>();

  async function handleRevoke({ id, name }: ApiKey): Promise<void> {
    const question = {
      title: `Revoke “${name}”?`,
      message: 'A shop that uses it can no longer send orders.',
      confirmLabel: 'Revoke',
    };
    if (await askFirst(question)) await revoke.attempt({ params: { id } });
  }

  return (
    <Page title="API keys">
      <Scroll>
        <Section>
          <Text color="muted">
            A key lets your online shop read products, and post its orders to this address. It can do nothing
            else.
          </Text>
          <CopyField
            label="Address for orders"
            value={client.origin + fillPath(orderApi.create, { workspaceId })}
            onCopy={copyText}
          />
        </Section>
        <Section title="New key">
          {token ? (
            <NewToken token={token} onDone={() => setToken(undefined)} />
          ) : (
            <NewKeyForm onCreated={setToken} />
          )}
        </Section>
        {list.data?.length !== 0 && (
          <Section title="Keys" hasRows>
            <Loaded from={list} skeleton={<Skeleton rows={1} />}>
              {(keys) =>
                keys.map((key) => (
                  <Row
                    key={key.id}
                    icon="key-outline"
                    title={key.name}
                    detail={`Ends in ${key.ending} · ${formatDate(key.createdAt)}`}
                    trailing={
                      <IconButton
                        icon="trash-outline"
                        color="rust"
                        label={`Revoke ${key.name}`}
                        isDisabled={revoke.isBlocked}
                        onPress={() => void handleRevoke(key)}
                      />
                    }
                  />
                ))
              }
            </Loaded>
          </Section>
        )}
      </Scroll>
    </Page>
  );
}
