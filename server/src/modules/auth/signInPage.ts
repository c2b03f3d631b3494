import type { FastifyReply } from 'fastify';
import { form, requiredText, signInInput, text } from '@support/domain';
import { invalid, type Runtime } from '../../core';
import { fields, hostedForm, type HostedForm, type PageRequest } from '../../pages';
import { issueCode, signInFailed } from './codes';
import { checkPassword } from './passwords';
import { allowedReturn } from './returnAddress';
import { hasUsers } from './users';
import { takeWelcomedUserId } from './welcome';

const signInQuery = form({
  returnTo: requiredText('returnTo', 500),
  codeChallenge: requiredText('codeChallenge', 43).matches(/^[\w-]{43}$/),
  state: text('state', 200).default(''),
});

export async function openSignInPage(
  runtime: Runtime,
  request: PageRequest,
  reply: FastifyReply,
): Promise<HostedForm | string> {
  const { returnTo, codeChallenge, state } = await signInQuery
    .validate({ ...request.query }, { stripUnknown: true })
    .catch(() => Promise.reject(invalid('Start signing in from the app.')));
  const target = allowedReturn(runtime.services, request, returnTo);
  if (!target) throw invalid('This server does not send sign-ins to the address that asked for one.');

  const finish = async (userId: string) => {
    const code = await issueCode(runtime, 'signIn', { userId, codeChallenge });
    return `${target.address}?${new URLSearchParams({ code, state }).toString()}`;
  };

  const welcomedId = await takeWelcomedUserId(runtime, request, reply);
  if (welcomedId) return finish(welcomedId);

  return hostedForm({
    title: 'Sign in',
    hint: 'Your team’s inbox, orders and stock.',
    form: { fields: [fields.email, fields.password], button: 'Sign in', leadsTo: target.source },
    footnote: (await hasUsers(runtime))
      ? 'Forgot your password? Whoever runs this server can reset it.'
      : 'There is no account yet. Open the set-up link that the server printed when it started.',
    schema: signInInput,
    async submit(credentials) {
      const user = await checkPassword(runtime, credentials, request.ip);
      if (!user) throw signInFailed();
      return finish(user.id);
    },
  });
}
