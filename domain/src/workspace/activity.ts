import type { Collection, Page, Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { pageQuery } from '../inputs';

export type ActivitySubject =
  | 'conversation'
  | 'savedReply'
  | 'product'
  | 'order'
  | 'lead'
  | 'knowledgeSource'
  | 'assistant'
  | 'channel'
  | 'member'
  | 'apiKey'
  | 'workspace';

/** `<subject>.<what happened>`; `targetId` is the id of that subject. */
export type ActivityType = `${ActivitySubject}.${string}`;

export interface ActivityEvent extends Versioned {
  type: ActivityType;
  actorId: string | null;
  targetId: string;
  summary: string;
  at: string;
}

export const activityCreated = liveEvent<ActivityEvent>('activity.created', 'activity.read');

export const activityApi = {
  list: endpoint({
    method: 'GET',
    path: '/activity',
    access: 'activity.read',
    summary: 'List what happened in the workspace',
    query: pageQuery,
  }).returns<Page<ActivityEvent>>(),
};

export const activity: Collection<ActivityEvent> = {
  name: 'activity',
  list: activityApi.list,
  changedBy: [activityCreated],
  belongs: () => true,
  sortKey: ({ at, id }) => `${at} ${id}`,
};
