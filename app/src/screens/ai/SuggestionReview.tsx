import { useEffect, useState } from 'react';
import { suggestionApi, suggestions, type AiSuggestion, type Verdict } from '@support/domain';
import { SuggestionCard } from '../../components/ai/SuggestionCard';
import { useCommand } from '../../hooks/useCommand';
import { useIsOnline } from '../../hooks/useConnection';
import { motion } from '../../theme';
import { OtherAnswersSheet } from './OtherAnswersSheet';
import { useDraftGrounds } from './useDraftGrounds';

export interface SuggestionReviewProps {
  suggestion: AiSuggestion;
  /** The member is typing, so the card should take as little room as it can. */
  isCompact: boolean;
  /** Puts a draft into the reply box, keeping what is typed there. */
  onUse(draft: { suggestionId: string; body: string }, options: { shouldFocus: boolean }): void;
}

/** A press on the folded card takes the focus from the composer, and the card must not move from under it. */
function useIsFolded(isCompact: boolean): boolean {
  const [wasCompact, setWasCompact] = useState(isCompact);
  useEffect(() => {
    const timer = setTimeout(() => setWasCompact(isCompact), isCompact ? 0 : motion.calm);
    return () => clearTimeout(timer);
  }, [isCompact]);
  return isCompact || wasCompact;
}

/** One pending suggestion. It leaves at the tap, without waiting for the server. */
export function SuggestionReview({ suggestion, isCompact, onUse }: SuggestionReviewProps) {
  const { id, conversationId, body } = suggestion;
  const params = { conversationId, id };
  const settle = useCommand(suggestionApi.settle, suggestions);
  const isOnline = useIsOnline();
  const isFolded = useIsFolded(isCompact);
  const { handlers, sheet } = useDraftGrounds();
  const [isSettled, setIsSettled] = useState(false);
  const [isChoosing, setIsChoosing] = useState(false);

  function take(text: string, shouldFocus: boolean, other?: Omit<Verdict, 'state'>): void {
    setIsSettled(true);
    onUse({ suggestionId: id, body: text }, { shouldFocus });
    // If this is lost, sending the reply settles the suggestion all the same.
    settle.run({ params, body: { state: 'used', ...other } }).catch(() => undefined);
  }

  async function handleDiscard(): Promise<void> {
    setIsSettled(true);
    if (!(await settle.attempt({ params, body: { state: 'discarded' } }))) setIsSettled(false);
  }

  if (isSettled) return null;
  return (
    <>
      <SuggestionCard
        {...handlers}
        draft={suggestion}
        isFolded={isFolded}
        isOnline={isOnline}
        onUse={() => take(body, false)}
        onEdit={() => take(body, true)}
        onDiscard={() => void handleDiscard()}
        onOtherAnswers={() => setIsChoosing(true)}
      />
      {sheet}
      {isChoosing && (
        <OtherAnswersSheet
          suggestion={suggestion}
          onUse={(answer, q) => take(answer.body, false, { passageId: answer.passageId, q })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
