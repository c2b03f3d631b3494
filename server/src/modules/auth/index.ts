import { authApi, SIGN_IN_PAGE } from '@support/domain';
import { publicRoute, userRoute } from '../../http';
import { periodically } from '../../jobs';
import type { Module } from '../../module';
import { serveForms, servePageAssets } from '../../pages';
import { changePasswordRoute } from './changePassword';
import { tradeCodeForToken } from './codes';
import { endSession, sweepExpired } from './sessions';
import { openSignInPage } from './signInPage';

export { issueCode, signInFailed, tradeCodeForToken } from './codes';
export { checkPassword, hashPassword, replacePassword } from './passwords';
export { identify, liveSession, openSession, setPushToken } from './sessions';
export { createUser, findUser, hasUsers } from './users';
export { welcome } from './welcome';

export const authModule: Module = {
  routes: [
    publicRoute(authApi.openSession, async (runtime, { body }) => ({
      token: await tradeCodeForToken(runtime, body),
    })),
    userRoute(authApi.me, ({ user }) => Promise.resolve(user)),
    userRoute(authApi.signOut, async (caller) => {
      await endSession(caller, caller.sessionId);
      return null;
    }),
    changePasswordRoute,
  ],
  async plugin(app, runtime) {
    servePageAssets(app);
    await serveForms(app, runtime.services, {
      [SIGN_IN_PAGE]: (request, reply) => openSignInPage(runtime, request, reply),
    });
  },
  start: periodically(60_000, sweepExpired),
};
