import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { attachmentApi, messageApi, type Attachment, type Message } from '@support/domain';
import { Button, Loaded, Section, Sheet, Skeleton, Text } from '../../components/ui';
import { useConnection } from '../../hooks/useConnection';
import { useRead } from '../../hooks/useServerData';

export function PhotoSheet({
  photo,
  onSave,
  onClose,
}: {
  photo: Attachment;
  onSave(): void;
  onClose(): void;
}) {
  const { client } = useConnection();
  const source = useMemo(() => client.source(attachmentApi.download, { id: photo.id }), [client, photo.id]);
  const height = useWindowDimensions().height * 0.55;
  return (
    <Sheet title={photo.name} onClose={onClose}>
      <Image source={source} accessibilityLabel={photo.name} contentFit="contain" style={{ height }} />
      <Section>
        <Button variant="outline" icon="download-outline" label="Save photo" onPress={onSave} />
      </Section>
    </Sheet>
  );
}

export function OriginalSheet({
  message: { conversationId, id },
  onClose,
}: {
  message: Message;
  onClose(): void;
}) {
  const original = useRead(messageApi.original, { params: { conversationId, id } });
  return (
    <Sheet title="The whole mail" onClose={onClose}>
      <Loaded from={original} skeleton={<Skeleton rows={2} />}>
        {({ text }) => (
          <Section>
            <Text selectable>{text}</Text>
          </Section>
        )}
      </Loaded>
    </Sheet>
  );
}
