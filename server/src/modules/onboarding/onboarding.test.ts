import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TestClient, useServer } from '../../testing';
import { beginSignIn, visit, type PageAnswer } from '../../testing/pages';
import { issueSetUpLink } from '.';

const account = { name: 'Ines Duarte', password: 'a fern needs shade' };

/** Does what the web workspace does on its welcome address: an ordinary sign-in, with the page's cookie. */
async function followWelcome(origin: string, { headers }: PageAnswer): Promise<TestClient> {
  const { url, codeVerifier } = beginSignIn(origin);
  const { next } = await visit(url, undefined, { cookie: headers.get('set-cookie').split(';')[0] });
  const { token } = await new TestClient(origin).post('/auth/session', {
    code: next?.searchParams.get('code'),
    codeVerifier,
  });
  return new TestClient(origin, token);
}

describe('set-up', () => {
  const server = useServer();
  const typed = {
    ...account,
    email: 'Ines@Shop.example',
    workspaceName: 'Casa <Verde>',
    currency: 'jpy',
    timeZone: 'Asia/Tokyo',
  };

  it('makes one owner, through a link that then stops working, and signs them in', async () => {
    const [link, linkOfAnotherStart] = [await issueSetUpLink(server), await issueSetUpLink(server)];
    expect((await visit(`${server.url}/set-up/a-guess`, typed)).status).toBe(404);

    const refused = await visit(link, { ...typed, password: 'short', timeZone: 'Mars/Olympus' });
    expect(refused.status).toBe(400);
    for (const part of ['Password needs at least 8', 'Time zone must be', 'value="Casa &lt;Verde&gt;"'])
      expect(refused.html).toContain(part);

    const answers = await Promise.all([
      visit(link, typed),
      visit(linkOfAnotherStart, { ...typed, email: 'other@shop.example' }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([303, 404]);
    const accepted = answers.find(({ next }) => next);
    const owner = await followWelcome(server.url, accepted);
    expect((await owner.get('/workspaces')).items).toMatchObject([
      {
        name: 'Casa <Verde>',
        currency: 'JPY',
        timeZone: 'Asia/Tokyo',
        role: 'owner',
        plan: 'Self-hosted',
        creditsTotal: 10_000,
      },
    ]);

    await expect(followWelcome(server.url, accepted)).rejects.toMatchObject({ status: 401 });
    expect((await visit(link)).status).toBe(404);
    expect(await issueSetUpLink(server)).toBeUndefined();
  });
});

describe('invitations', () => {
  const server = useServer();
  const invite = (owner, email = `${randomUUID()}@shop.example`, role = 'agent') =>
    owner.post('/invitations', { email, role });

  it('work once, for the invited address and role only', async () => {
    const { owner, workspaceId } = await server.team();
    const { link, email } = await invite(owner);
    expect((await owner.get('/invitations')).items).toEqual([
      { id: expect.any(String), version: 1, email, role: 'agent', expiresAt: expect.any(String) },
    ]);

    const typed = { ...account, email: 'someone@else.example', role: 'owner' };
    const answers = await Promise.all([visit(link, typed), visit(link, typed)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([303, 404]);

    const invited = await followWelcome(
      server.url,
      answers.find(({ next }) => next),
    );
    expect(await invited.get('/me')).toMatchObject({ name: account.name, email });
    expect((await invited.get('/workspaces')).items).toMatchObject([{ id: workspaceId, role: 'agent' }]);
    expect((await owner.get('/invitations')).items).toEqual([]);
    await expect(invite(owner, email.toUpperCase())).rejects.toMatchObject({ status: 409, field: 'email' });
  });

  it.each([
    [
      'expires',
      ({ id }) =>
        server.db
          .updateTable('invitations')
          .set({ expiresAt: new Date().toISOString() })
          .where('id', '=', id)
          .execute(),
    ],
    ['is revoked', ({ id }, { owner }) => owner.delete(`/invitations/${id}`)],
    ['is replaced', ({ email }, { owner }) => invite(owner, email)],
    [
      'was made by someone who is no longer an owner',
      async (_invitation, { owner, manager }) => {
        await owner.patch(`/members/${manager.member.id}`, { role: 'owner' });
        await manager.patch(`/members/${owner.member.id}`, { role: 'agent' });
      },
    ],
  ])('stop working when one %s', async (_when, end) => {
    const team = await server.team();
    const invitation = await invite(team.owner);
    expect((await visit(invitation.link)).status).toBe(200);

    await end(invitation, team);
    expect((await visit(invitation.link, account)).status).toBe(404);
  });

  it('let someone with an account join only with its password', async () => {
    const [first, second] = [await server.team(), await server.team()];
    const { link, email } = await invite(first.owner);
    await visit(link, account);
    const again = await invite(second.owner, email, 'manager');

    expect((await visit(again.link, { name: 'Impostor', password: 'one that I chose' })).status).toBe(401);
    const invited = await followWelcome(server.url, await visit(again.link, account));
    expect((await invited.get('/workspaces')).items.map(({ role }) => role)).toEqual(['agent', 'manager']);
  });
});

describe('another workspace', () => {
  const server = useServer();
  const outlet = { name: 'Outlet', currency: 'EUR', timeZone: 'Europe/Lisbon' };

  it('is created once for each key, by an owner only', async () => {
    const { owner, manager } = await server.team();
    const create = (member) => member.root.post('/workspaces', outlet, { 'idempotency-key': 'one' });

    await expect(create(manager)).rejects.toMatchObject({ status: 403 });
    const created = await create(owner);
    expect(created).toMatchObject({ ...outlet, role: 'owner' });
    expect(await create(owner)).toEqual(created);
    expect((await owner.root.get('/workspaces')).items.slice(1)).toEqual([created]);
  });
});
