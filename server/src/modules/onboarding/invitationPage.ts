import type { FastifyReply } from 'fastify';
import { accountInput, ROLE_NAMES, signInInput, type User } from '@support/domain';
import { conflict, Refusal, runCommand, scopeOf, type Runtime, type Tx } from '../../core';
import { isUniqueViolation } from '../../db';
import { fields, hostedForm, type HostedForm, type PageRequest } from '../../pages';
import { recordActivity } from '../activity';
import { checkPassword, createUser, findUser, hashPassword, signInFailed, welcome } from '../auth';
import { addMember, findInvitation, takeInvitation } from '../members';
import { getWorkspace } from '../workspaces';

const spent = () =>
  new Refusal(404, {
    code: 'not_found',
    message: 'This invitation was used, has expired or was revoked. Ask an owner for a new one.',
  });

export async function openInvitationPage(
  runtime: Runtime,
  request: PageRequest,
  reply: FastifyReply,
): Promise<HostedForm> {
  const invitation = await findInvitation(runtime, request.params.token);
  if (!invitation) throw spent();
  const { id, workspaceId, email, role } = invitation;
  const scope = scopeOf(runtime, workspaceId);

  async function join(userOf: (tx: Tx) => Promise<User> | User): Promise<string> {
    const userId = await runCommand(scope, async (tx) => {
      if (!(await takeInvitation(tx, id))) throw spent();
      const user = await userOf(tx);
      const member = await addMember(tx, user.id, role);
      await recordActivity(tx, 'member.joined', member.id, `${member.name} joined as ${ROLE_NAMES[role]}`);
      return user.id;
    }).catch((error: unknown) => {
      if (!isUniqueViolation(error)) throw error;
      throw conflict(
        'already_joined',
        'This address has just joined through another invitation. Reload the page.',
      );
    });
    return welcome(runtime, reply, userId, workspaceId);
  }

  const title = `Join ${(await getWorkspace(scope)).name}`;
  const invited = `You are invited as ${ROLE_NAMES[role]}.`;
  const emailField = {
    ...fields.email,
    value: email,
    attributes: { ...fields.email.attributes, readonly: '' },
  };

  // The link alone must not open an account that exists: whoever made the link has it too.
  if (await findUser(runtime, email)) {
    return hostedForm({
      title,
      hint: `${invited} Confirm with the password that you already have here.`,
      form: { fields: [emailField, fields.password], button: 'Join' },
      schema: signInInput.omit(['email']),
      async submit({ password }) {
        const user = await checkPassword(runtime, { email, password }, request.ip);
        if (!user) throw signInFailed();
        return join(() => user);
      },
    });
  }
  return hostedForm({
    title,
    hint: `${invited} Create your account to accept.`,
    form: { fields: [fields.name, emailField, fields.newPassword], button: 'Join' },
    schema: accountInput.omit(['email']),
    async submit({ name, password }) {
      const passwordHash = await hashPassword(password);
      return join((tx) => createUser(tx, { name, email, passwordHash }));
    },
  });
}
