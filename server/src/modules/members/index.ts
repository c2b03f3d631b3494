import { invitationApi, memberApi } from '@support/domain';
import { command, query } from '../../http';
import { periodically } from '../../jobs';
import type { Module } from '../../module';
import { changeRole, removeMember, updateOwnMember } from './commands';
import { createInvitation, listInvitations, revokeInvitation, sweepInvitations } from './invitations';
import { getMember, listMembers } from './queries';

export { addMember, memberLeaving } from './commands';
export { findInvitation, INVITATION_PAGE, takeInvitation } from './invitations';
export { getMember } from './queries';

export const membersModule: Module = {
  routes: [
    query(memberApi.list, (scope, input) => listMembers(scope, input.query)),
    query(memberApi.get, (scope, { params }) => getMember(scope, params.id)),
    command(memberApi.updateMe, (tx, { body }) => updateOwnMember(tx, body)),
    command(memberApi.update, (tx, { params, body }) => changeRole(tx, params.id, body.role)),
    command(memberApi.remove, (tx, { params }) => removeMember(tx, params.id)),
    query(invitationApi.list, (scope, input) => listInvitations(scope, input.query)),
    command(invitationApi.create, (tx, { body }) => createInvitation(tx, body)),
    command(invitationApi.remove, (tx, { params }) => revokeInvitation(tx, params.id)),
  ],
  start: periodically(60_000, sweepInvitations),
};
