import { authApi } from '@support/domain';
import { userRoute } from '../../http';
import type { Module } from '../../module';
import { endSession } from './sessions';

export { identify, liveSession, openSession, setPushToken } from './sessions';
export { createUser } from './users';

export const authModule: Module = {
  routes: [
    userRoute(authApi.me, ({ user }) => Promise.resolve(user)),
    userRoute(authApi.signOut, async (caller) => {
      await endSession(caller, caller.sessionId);
      return null;
    }),
  ],
};
