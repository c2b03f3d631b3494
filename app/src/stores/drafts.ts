import type { Attachment, ComposerMode, Conversation } from '@support/domain';
import { deviceStore } from './deviceStore';

export interface Draft {
  text: string;
  attachments: Attachment[];
  /** The suggestion that the text began as. */
  suggestionId?: string;
  /** The time of the last message that the writer knew of. A colleague's later reply is pointed out. */
  knownUntil: string;
}

/** Reply and Note are apart, so that the switch between them can never publish private text. */
export type Drafts = Partial<Record<ComposerMode, Draft>>;

/** By conversation id. */
export const useDrafts = deviceStore<Record<string, Drafts>>('drafts', {});

export function setDraft(conversationId: string, mode: ComposerMode, draft: Draft | undefined): void {
  useDrafts.setState(({ [conversationId]: drafts, ...others }) => {
    const next = { ...drafts, [mode]: draft?.text || draft?.attachments.length ? draft : undefined };
    return next.reply || next.note ? { ...others, [conversationId]: next } : others;
  }, true);
}

export function editDraft(
  conversation: Conversation,
  mode: ComposerMode,
  edit: (draft: Draft) => Partial<Draft>,
): void {
  const draft = useDrafts.getState()[conversation.id]?.[mode] ?? {
    text: '',
    attachments: [],
    knownUntil: conversation.lastMessageAt,
  };
  setDraft(conversation.id, mode, { ...draft, ...edit(draft) });
}

/** Adds content after whatever is typed, which is never replaced. */
export function addToDraft(
  conversation: Conversation,
  mode: ComposerMode,
  content: Partial<Draft> & { text: string },
): void {
  editDraft(conversation, mode, ({ text, attachments, suggestionId }) => ({
    text: text.trim() ? `${text.trimEnd()}\n\n${content.text}` : content.text,
    attachments: [...attachments, ...(content.attachments ?? [])],
    suggestionId: content.suggestionId ?? suggestionId,
  }));
}
