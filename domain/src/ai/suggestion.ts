import type { InferType } from 'yup';
import { byId, type Collection, type Page, type Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { choice, form, pageQuery, recordId, text } from '../inputs';
import type { Citation } from './knowledge';

export const NO_CREDITS = 'No credits left';
export const NO_MATCH = 'No source matched';

export interface CitedOrder {
  id: string;
  number: string;
  /** False when the customer only typed the order's number and e-mail address, which can be guessed. */
  isVerified: boolean;
}

export interface DraftedReply {
  body: string;
  citations: Citation[];
  order: CitedOrder | null;
  /** For the member: why the draft rests on no source or order, such as `NO_MATCH`. */
  remark: string | null;
  drafter: 'builtIn' | 'model';
}

export interface AiSuggestion extends Versioned, DraftedReply {
  conversationId: string;
  state: 'pending' | 'used' | 'discarded';
  createdAt: string;
}

/** The part of a passage that answers, and the reply that it would make. */
export interface OtherAnswer extends Citation {
  quotation: string;
  body: string;
}

/** Whether a suggestion is on its way. `id` is the conversation's. */
export interface Drafting extends Versioned {
  isDrafting: boolean;
}

const search = text('Search', 200);

const verdict = form({
  state: choice('State', ['used', 'discarded']).required('State must be used or discarded'),
  /** The other answer that was used in place of the draft, and the search that found it. */
  passageId: recordId('Passage'),
  q: search,
});
export type Verdict = InferType<typeof verdict>;

const access = 'suggestions.review';

export const suggestionCreated = liveEvent<AiSuggestion>('suggestion.created', access);
export const suggestionUpdated = liveEvent<AiSuggestion>('suggestion.updated', access);
export const draftingUpdated = liveEvent<Drafting>('drafting.updated', access);

export const suggestionApi = {
  list: endpoint({
    method: 'GET',
    path: '/conversations/:conversationId/suggestions',
    access,
    summary: "List a conversation's suggestions",
    query: pageQuery,
  }).returns<Page<AiSuggestion>>(),
  ask: endpoint({
    method: 'POST',
    path: '/conversations/:conversationId/suggestions',
    access,
    summary: 'Draft a suggestion for one credit, or give the one that is pending',
  }).returns<AiSuggestion>(),
  settle: endpoint({
    method: 'PATCH',
    path: '/conversations/:conversationId/suggestions/:id',
    access,
    summary: 'Use or discard a suggestion; one that is settled already is answered as it stands',
    body: verdict,
  }).returns<AiSuggestion>(),
  otherAnswers: endpoint({
    method: 'GET',
    path: '/conversations/:conversationId/suggestions/:id/answers',
    access,
    summary: "List the next best answers, or search the assistant's knowledge, free of credits",
    query: form({ q: search }),
  }).returns<Page<OtherAnswer>>(),
  drafting: endpoint({
    method: 'GET',
    path: '/draftings',
    access,
    summary: 'List the conversations for which a suggestion is being made',
    query: pageQuery,
  }).returns<Page<Drafting>>(),
};

export const suggestions: Collection<AiSuggestion, { conversationId: string }> = {
  name: 'suggestions',
  list: suggestionApi.list,
  changedBy: [suggestionCreated, suggestionUpdated],
  belongs: (suggestion, { conversationId }) => suggestion.conversationId === conversationId,
  sortKey: byId,
};

export const draftings: Collection<Drafting> = {
  name: 'draftings',
  list: suggestionApi.drafting,
  changedBy: [draftingUpdated],
  belongs: ({ isDrafting }) => isDrafting,
  sortKey: byId,
};
