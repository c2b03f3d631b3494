import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { conversations, members, type ComposerMode, type Conversation, type Message } from '@support/domain';
import { ConversationHeader } from '../../components/inbox/ConversationHeader';
import { ConversationPills } from '../../components/inbox/ConversationPills';
import { Header, Loaded, type ListState } from '../../components/ui';
import { KeyboardAvoidingView } from '../../device/keyboard';
import { useIsOnline } from '../../hooks/useConnection';
import { useConversationChanges } from '../../hooks/useConversationChanges';
import { useIsInView } from '../../hooks/useIsInView';
import { useCan, useMembership } from '../../hooks/useMembership';
import { useRecord, useWholeList } from '../../hooks/useServerData';
import { useThread } from '../../hooks/useThread';
import { useDrafts } from '../../stores/drafts';
import { layout } from '../../theme';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { Composer } from './Composer';
import { ConversationThread } from './ConversationThread';

interface PaneProps {
  isBesideList?: boolean;
  onClose(): void;
}

function startingMode(conversationId: string): ComposerMode {
  const drafts = useDrafts.getState()[conversationId];
  return drafts?.note && !drafts.reply ? 'note' : 'reply';
}

function OpenConversation({
  conversation,
  thread,
  isBesideList,
  onClose,
}: PaneProps & { conversation: Conversation; thread: ListState<Message> }) {
  const navigation = useNavigation();
  const can = useCan();
  const isOnline = useIsOnline();
  const isInView = useIsInView();
  const ownId = useMembership((membership) => membership.memberId);
  const team = useWholeList(members, {});
  const { shown, change } = useConversationChanges(conversation, isInView);
  const [mode, setMode] = useState(() => startingMode(conversation.id));
  const colleagueReply = thread.data?.find(
    ({ kind, authorId }) => (kind === 'reply' || kind === 'ai_reply') && authorId !== ownId,
  );

  function handleMarkUnread(): void {
    void change({ unread: true });
    onClose();
  }

  return (
    <>
      <ConversationHeader
        conversation={shown}
        isDisabled={!isOnline}
        onBack={isBesideList ? undefined : onClose}
        onOpenCustomer={() => navigation.navigate('Customer', { conversationId: conversation.id })}
        onMarkUnread={handleMarkUnread}
        onResolve={() => void change({ status: 'resolved' })}
      />
      <ConversationPills
        conversation={shown}
        members={team.data ?? []}
        canAssign={can('conversations.assign')}
        hasAi={can('suggestions.review')}
        isDisabled={!isOnline}
        onChange={(patch) => void change(patch)}
      />
      {!isBesideList && <ConnectionBanner />}
      <ConversationThread conversation={conversation} thread={thread} onMode={setMode} />
      <Composer
        conversation={conversation}
        mode={mode}
        onMode={setMode}
        colleagueReply={colleagueReply}
        isInView={isInView}
      />
    </>
  );
}

/** One conversation: a screen of its own on a phone, and the pane beside the list in a wide window. */
export function ConversationPane({ id, ...pane }: PaneProps & { id: string }) {
  const conversation = useRecord(conversations, id);
  const thread = useThread(id);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };

  return (
    // An open keyboard covers the home bar, so the room left for that is given back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View style={[styles.fill, styles.column, insets]}>
        {conversation.data ? (
          <OpenConversation conversation={conversation.data} thread={thread} {...pane} />
        ) : (
          <>
            <Header title="Conversation" onBack={pane.onClose} />
            <Loaded from={conversation}>{() => null}</Loaded>
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: layout.readingColumn + 100, alignSelf: 'center' },
});
