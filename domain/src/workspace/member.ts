import type { Role } from '../access';
import { byId, type Collection, type Page, type Removal, type Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { pageQuery } from '../inputs';

export interface Member extends Versioned {
  workspaceId: string;
  name: string;
  email: string;
  role: Role;
  notifyNewOrders: boolean;
}

export const memberUpdated = liveEvent<Member>('member.updated', 'workspace.read');
export const memberRemoved = liveEvent<Removal>('member.removed', 'workspace.read');

export const memberApi = {
  list: endpoint({
    method: 'GET',
    path: '/members',
    access: 'workspace.read',
    summary: 'List the members',
    query: pageQuery,
  }).returns<Page<Member>>(),
};

export const members: Collection<Member> = {
  name: 'members',
  list: memberApi.list,
  changedBy: [memberUpdated],
  removedBy: memberRemoved,
  belongs: () => true,
  sortKey: byId,
};
