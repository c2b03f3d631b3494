import type { InferType } from 'yup';
import { byId, type Collection, type Page, type Removal, type Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { choice, form, pageQuery, requiredText } from '../inputs';

export const SOURCE_KINDS = ['text', 'url'] as const;
export const MAX_SOURCE_LENGTH = 500_000;

export interface KnowledgeSource extends Versioned {
  kind: (typeof SOURCE_KINDS)[number];
  title: string;
  /** The text, or the page's address. Only `knowledgeApi.get` gives more than its first 2,000 characters. */
  content: string;
  state: 'indexing' | 'ready' | 'failed';
  failureReason: string | null;
  passageCount: number;
}

/** Where an answer comes from: one passage of a knowledge source, or a saved reply. */
export interface Citation {
  /** It stays the same when the source is edited, for as long as the passage keeps its heading. */
  passageId: string;
  sourceId: string;
  sourceKind: 'knowledgeSource' | 'savedReply';
  title: string;
  heading: string | null;
}

export interface KnowledgePassage extends Citation {
  text: string;
}

export function citationLabel({ title, heading }: Citation): string {
  return heading && heading !== title ? `${title} › ${heading}` : title;
}

const WEB_ADDRESS = /^https?:\/\/[^\s/?#@]+([/?#]\S*)?$/i;

export const knowledgeSourceInput = form({
  kind: choice('Kind', SOURCE_KINDS).required('Kind must be text or url'),
  title: requiredText('Title', 200),
  content: requiredText('Text', MAX_SOURCE_LENGTH).when('kind', {
    is: 'url',
    then: () =>
      requiredText('Address', 2000).matches(WEB_ADDRESS, {
        message: 'Address must look like https://example.com/help',
        excludeEmptyString: true,
      }),
  }),
});
export type KnowledgeSourceInput = InferType<typeof knowledgeSourceInput>;

const knowledgeSourceChange = form({
  title: requiredText('Title', 200),
  content: requiredText('Text', MAX_SOURCE_LENGTH),
}).partial();
export type KnowledgeSourceChange = InferType<typeof knowledgeSourceChange>;

const access = 'knowledge.manage';

export const knowledgeSourceUpdated = liveEvent<KnowledgeSource>('knowledgeSource.updated', access);
export const knowledgeSourceRemoved = liveEvent<Removal>('knowledgeSource.removed', access);

export const knowledgeApi = {
  list: endpoint({
    method: 'GET',
    path: '/knowledge-sources',
    access,
    summary: 'List knowledge sources, each with the start of its text',
    query: pageQuery,
  }).returns<Page<KnowledgeSource>>(),
  get: endpoint({
    method: 'GET',
    path: '/knowledge-sources/:id',
    access,
    summary: 'Read a knowledge source, with its whole text',
  }).returns<KnowledgeSource>(),
  create: endpoint({
    method: 'POST',
    path: '/knowledge-sources',
    access,
    summary: 'Add a text, or the address of a page, and start indexing it',
    body: knowledgeSourceInput,
  }).returns<KnowledgeSource>(),
  update: endpoint({
    method: 'PATCH',
    path: '/knowledge-sources/:id',
    access,
    summary: 'Change a knowledge source',
    body: knowledgeSourceChange,
  }).returns<KnowledgeSource>(),
  retry: endpoint({
    method: 'POST',
    path: '/knowledge-sources/:id/retry',
    access,
    summary: 'Index a source again; a page is fetched anew',
  }).returns<KnowledgeSource>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/knowledge-sources/:id',
    access,
    summary: 'Delete a knowledge source',
  }).returns<Removal>(),
  passage: endpoint({
    method: 'GET',
    path: '/knowledge-passages/:id',
    access: 'suggestions.review',
    summary: 'Read the passage that a draft cites',
  }).returns<KnowledgePassage>(),
};

export const knowledgeSources: Collection<KnowledgeSource> = {
  name: 'knowledgeSources',
  list: knowledgeApi.list,
  changedBy: [knowledgeSourceUpdated],
  removedBy: knowledgeSourceRemoved,
  belongs: () => true,
  sortKey: byId,
};
