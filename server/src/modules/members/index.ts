import { memberApi } from '@support/domain';
import { command, query } from '../../http';
import type { Module } from '../../module';
import { changeRole, removeMember, updateOwnMember } from './commands';
import { listMembers } from './queries';

export { addMember, memberLeaving } from './commands';
export { getMember } from './queries';

export const membersModule: Module = {
  routes: [
    query(memberApi.list, (scope, input) => listMembers(scope, input.query)),
    command(memberApi.updateMe, (tx, { body }) => updateOwnMember(tx, body)),
    command(memberApi.update, (tx, { params, body }) => changeRole(tx, params.id, body.role)),
    command(memberApi.remove, (tx, { params }) => removeMember(tx, params.id)),
  ],
};
