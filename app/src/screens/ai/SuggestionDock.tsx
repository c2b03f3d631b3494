import { StyleSheet } from 'react-native';
import {
  assistantApi,
  assistedChannelsChanged,
  creditsLeft,
  draftings,
  NO_CREDITS,
  suggestionApi,
  suggestions,
  type Conversation,
} from '@support/domain';
import { SuggestionLine } from '../../components/ai/SuggestionLine';
import { Button } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useCan, useMembership } from '../../hooks/useMembership';
import { useList, useRead } from '../../hooks/useServerData';
import { SuggestionReview, type SuggestionReviewProps } from './SuggestionReview';

interface SuggestionDockProps extends Omit<SuggestionReviewProps, 'suggestion'> {
  conversation: Conversation;
}

function Dock({ conversation, ...review }: SuggestionDockProps) {
  const { id: conversationId, channelId, status, lastMessageKind, lastMessageAt } = conversation;
  const list = useList(suggestions, { conversationId });
  const underWay = useList(draftings, {});
  const assisted = useRead(assistantApi.assistedChannels, {}, { refreshOn: [assistedChannelsChanged] });
  const hasCredits = useMembership((workspace) => creditsLeft(workspace) > 0);
  const ask = useCommand(suggestionApi.ask, suggestions);

  if (status === 'resolved') return null;
  const [latest] = list.data ?? [];
  if (latest?.state === 'pending')
    return <SuggestionReview key={latest.id} suggestion={latest} {...review} />;

  const isAssisted = assisted.data?.channelIds.some((id) => id === channelId);
  const isWaiting = lastMessageKind === 'customer' || lastMessageKind === 'note';
  const isInComposer = latest?.state === 'used' && latest.createdAt >= lastMessageAt;
  if (!list.data || !isAssisted || !isWaiting || isInComposer) return null;

  if (!hasCredits) return <SuggestionLine tone="amber" icon="alert-circle-outline" text={NO_CREDITS} />;
  if (ask.isPending || underWay.data?.some(({ id }) => id === conversationId))
    return <SuggestionLine text="Drafting a reply…" />;
  if (review.isCompact) return null;
  return (
    <Button
      variant="text"
      isCompact
      icon="sparkles-outline"
      label="Suggest a reply"
      isDisabled={ask.isBlocked}
      onPress={() => void ask.attempt({ params: { conversationId } })}
      style={styles.ask}
    />
  );
}

/** Whatever the assistant has for this conversation, directly above the composer. */
export function SuggestionDock(props: SuggestionDockProps) {
  return useCan()('suggestions.review') ? <Dock key={props.conversation.id} {...props} /> : null;
}

const styles = StyleSheet.create({ ask: { alignSelf: 'flex-start' } });
