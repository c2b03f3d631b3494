import type { Conversation } from '@support/domain';

interface SuggestionDockProps {
  conversation: Conversation;
  /** The member is typing, so the card should take as little room as it can. */
  isCompact: boolean;
  /** Puts a draft into the reply box, keeping what is typed there. */
  onUse(draft: { suggestionId: string; body: string }, options: { shouldFocus: boolean }): void;
}

export function SuggestionDock(_props: SuggestionDockProps) {
  return null;
}
