import type { Role } from '../access';
import { byId, type Collection, type Page, type Removal, type Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { form, pageQuery } from '../inputs';
import { emailField } from './auth';
import { roleField } from './member';

export const INVITATION_DAYS = 7;

export interface Invitation extends Versioned {
  email: string;
  role: Role;
  expiresAt: string;
}

export const invitationInput = form({ email: emailField, role: roleField });

export const invitationUpdated = liveEvent<Invitation>('invitation.updated', 'workspace.manage');
export const invitationRemoved = liveEvent<Removal>('invitation.removed', 'workspace.manage');

export const invitationApi = {
  list: endpoint({
    method: 'GET',
    path: '/invitations',
    access: 'workspace.manage',
    summary: 'List the invitations that can still be accepted',
    query: pageQuery,
  }).returns<Page<Invitation>>(),
  create: endpoint({
    method: 'POST',
    path: '/invitations',
    access: 'workspace.manage',
    summary:
      'Make a one-time link to join, in place of any earlier one for that address. It is shown only once',
    body: invitationInput,
    revealsSecret: true,
  }).returns<Invitation & { link: string }>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/invitations/:id',
    access: 'workspace.manage',
    summary: 'Revoke an invitation',
  }).returns<Removal>(),
};

export const invitations: Collection<Invitation> = {
  name: 'invitations',
  list: invitationApi.list,
  changedBy: [invitationUpdated],
  removedBy: invitationRemoved,
  belongs: () => true,
  sortKey: byId,
};
