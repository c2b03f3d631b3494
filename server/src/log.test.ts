import { expect, it } from 'vitest';
import { on } from './core';
import { createLog } from './log';
import { modules } from './modules';
import { messageAdded } from './modules/conversations';
import { useServer } from './testing';
import { workIsDone } from './testing/assistant';
import { ALLOW_LOOPBACK, connectGateway } from './testing/gateway';

/** Storing a note then breaks a constraint, and PostgreSQL's error for that quotes the whole row. */
const faulty = {
  reactions: [
    on(messageAdded, async ({ db }, { message: { kind, body } }) => {
      if (kind === 'note') await db.insertInto('savedReplies').values({ body }).execute();
    }),
  ],
};
let logged = '';
const log = createLog('debug', { write: (line) => (logged += line) });
const server = useServer(ALLOW_LOOPBACK, { log, modules: [...modules, faulty] });

it('the log tells of failures, and holds no token, password or message text', async () => {
  const team = await server.team();
  const { agent } = team;
  const gateway = await connectGateway(team);
  const thread = await gateway.customerWrites('ines', 'secret question');
  gateway.answer = () => 422;

  await agent.post(thread, { kind: 'reply', body: 'secret reply' });
  await expect(agent.post(`${thread}?q=secret`, { kind: 'note', body: 'secret note' })).rejects.toMatchObject(
    { status: 500 },
  );
  await agent.get('/conversations', { q: 'secret' });
  await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    body: new URLSearchParams({ email: 'ada@shop.example', password: 'secret password' }),
  });
  await fetch(`${server.url}/invitation/secret-token`);
  await workIsDone(team);

  expect(logged).toContain('A request failed');
  expect(logged).toContain('A job failed');
  for (const secret of ['secret', agent.token, gateway.secret]) expect(logged).not.toContain(secret);
});
