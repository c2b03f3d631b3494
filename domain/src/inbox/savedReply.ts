import type { InferType } from 'yup';
import { byId, type Collection, type Page, type Removal, type Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { form, requiredText, searchQuery } from '../inputs';
import { containsWords } from '../text';

export interface SavedReply extends Versioned {
  title: string;
  body: string;
}

export const CUSTOMER_NAME_TOKEN = '{customer_name}';

export function fillSavedReply(body: string, customerName: string | null): string {
  // Not `replaceAll`, which would read "$&" in a name as a pattern.
  return body.split(CUSTOMER_NAME_TOKEN).join(customerName ?? '');
}

export const savedReplyInput = form({ title: requiredText('Title', 60), body: requiredText('Body', 2000) });
export type SavedReplyInput = InferType<typeof savedReplyInput>;

const access = 'savedReplies.manage';

export const savedReplyUpdated = liveEvent<SavedReply>('savedReply.updated', access);
export const savedReplyRemoved = liveEvent<Removal>('savedReply.removed', access);

export const savedReplyApi = {
  list: endpoint({
    method: 'GET',
    path: '/saved-replies',
    access,
    summary: 'List or search saved replies',
    query: searchQuery,
  }).returns<Page<SavedReply>>(),
  get: endpoint({
    method: 'GET',
    path: '/saved-replies/:id',
    access,
    summary: 'Read a saved reply',
  }).returns<SavedReply>(),
  create: endpoint({
    method: 'POST',
    path: '/saved-replies',
    access,
    summary: 'Create a saved reply',
    body: savedReplyInput,
  }).returns<SavedReply>(),
  update: endpoint({
    method: 'PATCH',
    path: '/saved-replies/:id',
    access,
    summary: 'Change a saved reply',
    body: savedReplyInput.partial(),
  }).returns<SavedReply>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/saved-replies/:id',
    access,
    summary: 'Delete a saved reply',
  }).returns<Removal>(),
};

export const savedReplies: Collection<SavedReply, { q?: string }> = {
  name: 'savedReplies',
  list: savedReplyApi.list,
  get: savedReplyApi.get,
  changedBy: [savedReplyUpdated],
  removedBy: savedReplyRemoved,
  belongs: ({ title, body }, { q }) => containsWords([title, body], q),
  sortKey: byId,
};
