import { memberApi } from '@support/domain';
import { query } from '../../http';
import type { Module } from '../../module';
import { listMembers } from './queries';

export { addMember, memberLeaving } from './commands';
export { getMember } from './queries';

export const membersModule: Module = {
  routes: [query(memberApi.list, (scope, input) => listMembers(scope, input.query))],
};
