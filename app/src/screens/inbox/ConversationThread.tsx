import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  attachmentApi,
  customerLabel,
  messageApi,
  messages,
  type Attachment,
  type ComposerMode,
  type Conversation,
  type Message,
} from '@support/domain';
import type { MessageActions } from '../../components/inbox/MessageRow';
import { Thread } from '../../components/inbox/Thread';
import { Loaded, type ListState } from '../../components/ui';
import { saveFile } from '../../device/downloads';
import { useCommand } from '../../hooks/useCommand';
import { useConnection, useIsOnline } from '../../hooks/useConnection';
import { useMembership } from '../../hooks/useMembership';
import { useStableCallback } from '../../hooks/useStableCallback';
import { addToDraft } from '../../stores/drafts';
import { showError } from '../../stores/feedback';
import { dropOutgoing, sendOutgoing, useOutbox } from '../../stores/outbox';
import { copyText } from '../../utils/copyText';
import { OriginalSheet, PhotoSheet } from './MessageSheets';

interface ConversationThreadProps {
  conversation: Conversation;
  thread: ListState<Message>;
  onMode(mode: ComposerMode): void;
}

const outgoingOf = ({ id }: Message) => useOutbox.getState().items.find((item) => item.id === id);

export function ConversationThread({ conversation, thread, onMode }: ConversationThreadProps) {
  const connection = useConnection();
  const { client } = connection;
  const isOnline = useIsOnline();
  const ownId = useMembership((membership) => membership.memberId);
  const redeliver = useCommand(messageApi.retry, messages);
  const [photo, setPhoto] = useState<Attachment | null>(null);
  const [mail, setMail] = useState<Message | null>(null);

  const onRetry = useStableCallback((message: Message) => {
    const outgoing = outgoingOf(message);
    if (outgoing) sendOutgoing(connection, outgoing);
    else void redeliver.attempt({ params: { conversationId: conversation.id, id: message.id } });
  });

  const onEdit = useStableCallback((message: Message) => {
    const mode = message.kind === 'note' ? 'note' : 'reply';
    // A stored message keeps its files; only one that never reached the server gives them back.
    addToDraft(conversation, mode, { ...outgoingOf(message), text: message.body });
    dropOutgoing(message.id);
    onMode(mode);
  });

  const download = useStableCallback((attachment: Attachment) => {
    saveFile(client.source(attachmentApi.download, { id: attachment.id }), attachment).catch(showError);
  });

  // One object for as long as possible, since every row renders again when it changes.
  const actions = useMemo<MessageActions>(
    () => ({
      isOnline,
      onRetry,
      onEdit,
      onShowOriginal: setMail,
      thumbnailOf: (id) => client.source(attachmentApi.thumbnail, { id }),
      onOpenAttachment: (attachment) => (attachment.image ? setPhoto(attachment) : download(attachment)),
      onCopy: ({ body }) => copyText(body),
    }),
    [client, isOnline, onRetry, onEdit, download],
  );

  return (
    <View style={styles.fill}>
      <Loaded from={thread}>
        {(loaded) => (
          <Thread
            messages={loaded}
            ownId={ownId}
            customerName={customerLabel(conversation.customer)}
            actions={actions}
            hasOlder={thread.hasMore}
            onLoadOlder={() => thread.problem ?? thread.loadMore()}
          />
        )}
      </Loaded>
      {photo && <PhotoSheet photo={photo} onSave={() => download(photo)} onClose={() => setPhoto(null)} />}
      {mail && <OriginalSheet message={mail} onClose={() => setMail(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
