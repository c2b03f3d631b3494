import { ROLES, type Role } from '../access';
import { byId, type Collection, type Page, type Removal, type Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { choice, flag, form, optionalText, pageQuery } from '../inputs';

export interface Member extends Versioned {
  workspaceId: string;
  name: string;
  email: string;
  role: Role;
  notifyNewOrders: boolean;
  /** It belongs to one device's sign-in, so only the answer to that device's `updateMe` holds it. */
  pushToken?: string | null;
}

export const roleField = choice('Role', ROLES).defined('Role is required');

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
  get: endpoint({
    method: 'GET',
    path: '/members/:id',
    access: 'workspace.read',
    summary: 'Read a member',
  }).returns<Member>(),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/members/me',
    access: 'workspace.read',
    summary: "Change your own alerts, or this sign-in's push token",
    body: form({
      notifyNewOrders: flag('New-order notifications'),
      pushToken: optionalText('Push token', 4096),
    }),
  }).returns<Member>(),
  update: endpoint({
    method: 'PATCH',
    path: '/members/:id',
    access: 'workspace.manage',
    summary: "Change a member's role. The last owner stays one",
    body: form({ role: roleField }),
  }).returns<Member>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/members/:id',
    access: 'workspace.manage',
    summary: 'Remove a member. The last owner stays',
  }).returns<Removal>(),
};

export const members: Collection<Member> = {
  name: 'members',
  list: memberApi.list,
  get: memberApi.get,
  changedBy: [memberUpdated],
  removedBy: memberRemoved,
  belongs: () => true,
  sortKey: byId,
};
