import type { FastifyReply } from 'fastify';
import {
  accountInput,
  choice,
  currencyChoices,
  timeZoneChoices,
  workspaceInput,
  workspaceNameField,
} from '@support/domain';
import { hashToken, Refusal, runCommand, scopeOf, type Runtime, type Tx } from '../../core';
import { newId } from '../../db';
import { fields, hostedForm, type HostedForm, type PageRequest } from '../../pages';
import { createUser, hashPassword, hasUsers, issueCode, welcome } from '../auth';
import { foundWorkspace } from './founding';

export const SET_UP_PAGE = '/set-up';

const STARTS = [
  { value: 'empty', label: 'An empty workspace' },
  { value: 'sample', label: 'A sample shop to try things on' },
];

const setUpInput = accountInput.concat(workspaceInput.omit(['name'])).shape({
  workspaceName: workspaceNameField,
  start: choice(
    'Start with',
    STARTS.map(({ value }) => value),
  ),
});

const spent = () =>
  new Refusal(404, {
    code: 'not_found',
    message:
      'This set-up link was used, or is out of date. Until there is an owner, each start of the server prints a new one.',
  });

/** A one-time link for the first owner, or nothing once there is one. */
export async function issueSetUpLink(runtime: Runtime): Promise<string | undefined> {
  if (await hasUsers(runtime)) return undefined;
  return `${runtime.services.origin()}${SET_UP_PAGE}/${await issueCode(runtime, 'setUp')}`;
}

async function isOpen(runtime: Runtime, codeId: string): Promise<boolean> {
  const code = await runtime.db
    .selectFrom('oneTimeCodes')
    .select('id')
    .where('id', '=', codeId)
    .where('purpose', '=', 'setUp')
    .where('expiresAt', '>', new Date().toISOString())
    .executeTakeFirst();
  return code !== undefined && !(await hasUsers(runtime));
}

/** Takes the links of every start at once, so that of two people who set up together only one succeeds. */
async function spendLinks(tx: Tx, codeId: string): Promise<void> {
  const codes = await tx.db
    .deleteFrom('oneTimeCodes')
    .where('purpose', '=', 'setUp')
    .returning('id')
    .execute();
  if (!codes.some(({ id }) => id === codeId)) throw spent();
}

export async function openSetUpPage(
  runtime: Runtime,
  request: PageRequest,
  reply: FastifyReply,
): Promise<HostedForm> {
  const codeId = hashToken(request.params.token);
  if (!(await isOpen(runtime, codeId))) throw spent();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  return hostedForm({
    title: 'Set up your workspace',
    hint: 'You will be its owner, and can invite your team afterwards.',
    form: {
      fields: [
        fields.name,
        fields.email,
        fields.newPassword,
        { name: 'workspaceName', label: 'Workspace name', attributes: { autocomplete: 'organization' } },
        {
          name: 'currency',
          label: 'Currency',
          hint: 'It cannot be changed later.',
          value: 'USD',
          choices: currencyChoices(),
        },
        { name: 'timeZone', label: 'Time zone', value: timeZone, choices: timeZoneChoices(timeZone) },
        { name: 'start', label: 'Start with', value: 'empty', choices: STARTS },
      ],
      button: 'Create workspace',
    },
    schema: setUpInput,
    async submit({ name, email, password, workspaceName, start, ...region }) {
      const passwordHash = await hashPassword(password);
      const scope = scopeOf(runtime, newId());
      const { user, owner } = await runCommand(scope, async (tx) => {
        await spendLinks(tx, codeId);
        const user = await createUser(tx, { name, email, passwordHash });
        return { user, ...(await foundWorkspace(tx, user.id, { name: workspaceName, ...region })) };
      });
      if (start === 'sample') await (await import('../../sample')).fillSampleShop(scope, [owner]);
      return welcome(runtime, reply, user.id, scope.workspaceId);
    },
  });
}
