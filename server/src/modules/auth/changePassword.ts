import { authApi } from '@support/domain';
import { invalid } from '../../core';
import { earlierAnswer, once, userRoute } from '../../http';
import { checkPassword, hashPassword, replacePassword } from './passwords';
import { closeSockets } from './sessions';

export const changePasswordRoute = userRoute(authApi.changePassword, async (caller, { body, request }) => {
  const { user, sessionId } = caller;
  const attempt = { endpoint: authApi.changePassword, request, callerId: user.id };
  if (await earlierAnswer(caller, attempt)) return null;

  if (!(await checkPassword(caller, { email: user.email, password: body.currentPassword }, request.ip))) {
    throw invalid('That is not your current password', 'currentPassword');
  }
  const passwordHash = await hashPassword(body.newPassword);
  const ended = await caller.db
    .transaction()
    .execute((db) =>
      once({ ...caller, db }, attempt, () => replacePassword(db, user.id, passwordHash, sessionId)),
    );
  closeSockets(caller, ended);
  return null;
});
