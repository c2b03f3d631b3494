import type { Module } from '../../module';
import { serveForms } from '../../pages';
import { INVITATION_PAGE } from '../members';
import { createWorkspaceRoute } from './founding';
import { openInvitationPage } from './invitationPage';
import { openSetUpPage, SET_UP_PAGE } from './setUpPage';

export { issueSetUpLink } from './setUpPage';

export const onboardingModule: Module = {
  routes: [createWorkspaceRoute],
  plugin: (app, runtime) =>
    serveForms(app, runtime.services, {
      [`${SET_UP_PAGE}/:token`]: (request, reply) => openSetUpPage(runtime, request, reply),
      [`${INVITATION_PAGE}/:token`]: (request, reply) => openInvitationPage(runtime, request, reply),
    }),
};
