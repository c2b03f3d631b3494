import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { excerpt, type ComposerMode, type Conversation, type Message } from '@support/domain';
import { ComposerPill } from '../../components/inbox/ComposerPill';
import { DraftFiles } from '../../components/inbox/DraftFiles';
import { ModeSwitch } from '../../components/inbox/ModeSwitch';
import { PresenceLine } from '../../components/inbox/PresenceLine';
import { IconButton, Notice } from '../../components/ui';
import { chooseFiles } from '../../device/chooseFiles';
import { useAttaching } from '../../hooks/useAttaching';
import { useComposer } from '../../hooks/useComposer';
import { useIsOnline } from '../../hooks/useConnection';
import { useCursor } from '../../hooks/useCursor';
import { usePresence } from '../../hooks/usePresence';
import { useDrafts } from '../../stores/drafts';
import { space, useIsWide } from '../../theme';
import { insertAt, typedSlashAt, type Selection } from '../../utils/editing';
import { SuggestionDock } from '../ai/SuggestionDock';
import { SavedReplyPicker } from './SavedReplyPicker';

interface ComposerProps {
  conversation: Conversation;
  mode: ComposerMode;
  colleagueReply: Message | undefined;
  isInView: boolean;
  onMode(mode: ComposerMode): void;
}

/** Everything under the thread. The draft is read only here, so that typing renders no message again. */
export function Composer({ conversation, mode, colleagueReply, isInView, onMode }: ComposerProps) {
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const { drafts, draft, overtakenBy, fault, edit, takeSuggestion, send } = useComposer(
    conversation,
    mode,
    colleagueReply,
  );
  const { uploading, attach } = useAttaching(conversation, mode);
  const { others, reportTyping } = usePresence(conversation.id, isInView);
  const cursor = useCursor();
  const [isFocused, setIsFocused] = useState(false);
  /** While the picker is open: what a saved reply would replace, and whether that is a typed "/". */
  const [picking, setPicking] = useState<(Selection & { isSlash?: boolean }) | null>(null);
  const { text = '', attachments = [] } = draft ?? {};

  function handleMode(next: ComposerMode): void {
    cursor.forget();
    onMode(next);
  }

  function handleChangeText(next: string): void {
    const slashAt = typedSlashAt(text, next);
    if (slashAt !== undefined) setPicking({ start: slashAt, end: slashAt + 1, isSlash: true });
    edit({ text: next });
    reportTyping(next === '' ? null : mode);
  }

  function insert(selection: Selection, insertion: string): void {
    const edited = insertAt(text, selection, insertion);
    edit({ text: edited.text });
    setPicking(null);
    cursor.focusAt(edited.cursor);
  }

  function handleSend(): void {
    reportTyping(null);
    void send();
    if (Platform.OS === 'web' && isWide) cursor.focusAt(text.length);
  }

  return (
    <View>
      <SuggestionDock
        conversation={conversation}
        isCompact={isFocused && !isWide}
        onUse={(suggestion, { shouldFocus }) => {
          takeSuggestion(suggestion);
          handleMode('reply');
          if (shouldFocus) cursor.focusAt(useDrafts.getState()[conversation.id]?.reply?.text.length ?? 0);
        }}
      />
      <View style={styles.composer}>
        {overtakenBy && (
          <Notice
            tone="amber"
            text={`${overtakenBy.authorName} replied while you were writing: “${excerpt(overtakenBy.body, 60)}”`}
            action={{ label: 'Got it', onPress: () => edit({ knownUntil: overtakenBy.createdAt }) }}
          />
        )}
        {fault && <Notice tone="rust" text={fault} />}
        <View style={styles.tools}>
          <ModeSwitch
            mode={mode}
            hasOtherDraft={Boolean(drafts?.[mode === 'reply' ? 'note' : 'reply'])}
            onChange={handleMode}
          />
          <PresenceLine others={others} />
          <IconButton
            icon="flash-outline"
            label="Insert a saved reply"
            size={20}
            color="muted"
            onPress={() => setPicking(cursor.selection() ?? { start: text.length, end: text.length })}
          />
        </View>
        <ComposerPill
          mode={mode}
          input={{ ...cursor.input, value: text, onChangeText: handleChangeText }}
          canSend={isOnline && uploading.length === 0 && (text.trim() !== '' || attachments.length > 0)}
          canAttach={isOnline}
          onSend={handleSend}
          onAttach={() => void attach(chooseFiles)}
          onFocusChange={setIsFocused}
        >
          <DraftFiles
            attachments={attachments}
            uploading={uploading}
            onRemove={(id) => edit({ attachments: attachments.filter((attachment) => attachment.id !== id) })}
          />
        </ComposerPill>
      </View>
      {picking && (
        <SavedReplyPicker
          customerName={conversation.customer.name}
          onPick={(body) => insert(picking, body)}
          onClose={(typed) => (picking.isSlash ? insert(picking, `/${typed}`) : setPicking(null))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: space.md, paddingBottom: space.sm },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
