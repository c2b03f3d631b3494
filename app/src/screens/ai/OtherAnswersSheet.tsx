import { suggestionApi, type AiSuggestion, type OtherAnswer } from '@support/domain';
import { AnswerCard } from '../../components/ai/AnswerCard';
import { EmptyState, Loaded, nothingFound, SearchField, Section, Sheet, Skeleton } from '../../components/ui';
import { useSearch } from '../../hooks/useSearch';
import { useRead } from '../../hooks/useServerData';

interface OtherAnswersSheetProps {
  suggestion: AiSuggestion;
  /** `q` is the search that found it. */
  onUse(answer: OtherAnswer, q: string | undefined): void;
  onClose(): void;
}

const NO_OTHERS = {
  icon: 'book-outline',
  title: 'No other answers',
  hint: 'Search the knowledge in your own words.',
} as const;

export function OtherAnswersSheet({
  suggestion: { conversationId, id },
  onUse,
  onClose,
}: OtherAnswersSheetProps) {
  const { q, field } = useSearch();
  const answers = useRead(suggestionApi.otherAnswers, { params: { conversationId, id }, query: { q } });
  return (
    <Sheet
      title="Other answers"
      onClose={onClose}
      pinned={<SearchField label="Search the knowledge" {...field} />}
    >
      <Loaded from={answers} skeleton={<Skeleton rows={3} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState {...(q ? nothingFound(q) : NO_OTHERS)} />
          ) : (
            <Section title="Choose one to fill the reply. It costs no credit.">
              {items.map((answer) => (
                <AnswerCard key={answer.passageId} answer={answer} onUse={() => onUse(answer, q)} />
              ))}
            </Section>
          )
        }
      </Loaded>
    </Sheet>
  );
}
