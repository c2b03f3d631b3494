import type { InferType } from 'yup';
import { byId, type Collection, type Page, type Removal, type Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { flag, form, listOf, pageQuery, recordId, requiredText, text } from '../inputs';
import type { DraftedReply } from './suggestion';

export interface Assistant extends Versioned {
  name: string;
  /** Only a language model can follow them. */
  instructions: string;
  sourceIds: string[];
  channelIds: string[];
  enabled: boolean;
  /** Answers without review a question that a member has already answered with the same passage. */
  autoReply: boolean;
}

export interface AssistantLearning {
  used: number;
  discarded: number;
  examples: number;
}

export const assistantInput = form({
  name: requiredText('Name', 60),
  instructions: text('Instructions', 4000),
  sourceIds: listOf('Knowledge sources', recordId('Knowledge source').required(), 1000),
  channelIds: listOf('Channels', recordId('Channel').required(), 200),
  enabled: flag('Enabled'),
  autoReply: flag('Automatic replies'),
});
export type AssistantInput = InferType<typeof assistantInput>;

export const trialInput = form({ question: requiredText('Question', 2000) });

const access = 'assistants.manage';

export const assistantUpdated = liveEvent<Assistant>('assistant.updated', access);
export const assistantRemoved = liveEvent<Removal>('assistant.removed', access);
/** Agents cannot read assistants, but must know where one can draft. */
export const assistedChannelsChanged = liveEvent<null>('assistedChannels.updated', 'suggestions.review');

export const assistantApi = {
  list: endpoint({
    method: 'GET',
    path: '/assistants',
    access,
    summary: 'List assistants',
    query: pageQuery,
  }).returns<Page<Assistant>>(),
  get: endpoint({
    method: 'GET',
    path: '/assistants/:id',
    access,
    summary: 'Read an assistant',
  }).returns<Assistant>(),
  create: endpoint({
    method: 'POST',
    path: '/assistants',
    access,
    summary: 'Create an assistant: enabled, with automatic replies off, unless the body says otherwise',
    body: assistantInput,
  }).returns<Assistant>(),
  update: endpoint({
    method: 'PATCH',
    path: '/assistants/:id',
    access,
    summary: 'Change an assistant; conversations on a channel that it leaves go to Human',
    body: assistantInput.partial(),
  }).returns<Assistant>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/assistants/:id',
    access,
    summary: 'Delete an assistant',
  }).returns<Removal>(),
  tryQuestion: endpoint({
    method: 'POST',
    path: '/assistants/:id/trials',
    access,
    summary: 'See the draft for a question, free of credits',
    body: trialInput,
  }).returns<DraftedReply>(),
  learning: endpoint({
    method: 'GET',
    path: '/assistants/:id/learning',
    access,
    summary: 'Count the drafts that members used and discarded, and the examples learned',
  }).returns<AssistantLearning>(),
  forget: endpoint({
    method: 'DELETE',
    path: '/assistants/:id/examples',
    access,
    summary: 'Clear the examples that an assistant has learned',
  }).returns<AssistantLearning>(),
  drafter: endpoint({
    method: 'GET',
    path: '/drafter',
    access,
    summary: "Name the server's language model; null means the built-in drafter",
  }).returns<{ model: string | null }>(),
  assistedChannels: endpoint({
    method: 'GET',
    path: '/assisted-channels',
    access: 'suggestions.review',
    summary: 'List the channels that have an enabled assistant',
  }).returns<{ channelIds: string[] }>(),
};

export const assistants: Collection<Assistant> = {
  name: 'assistants',
  list: assistantApi.list,
  get: assistantApi.get,
  changedBy: [assistantUpdated],
  removedBy: assistantRemoved,
  belongs: () => true,
  sortKey: byId,
};
