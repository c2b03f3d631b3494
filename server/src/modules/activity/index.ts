import { activityApi } from '@support/domain';
import { query } from '../../http';
import type { Module } from '../../module';
import { listActivity } from './activity';

export { recordActivity } from './activity';

export const activityModule: Module = {
  routes: [query(activityApi.list, (scope, input) => listActivity(scope, input.query))],
};
