import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';

const server = useServer();
const pathOf = ({ member }) => `/members/${member.id}`;

describe('members', () => {
  it('keep a push token with the sign-in, where no colleague sees it', async () => {
    const { agent, owner } = await server.team();
    const colleague = await owner.listen();
    const holders = () =>
      server.db.selectFrom('sessions').select('id').where('pushToken', '=', 'device-1').execute();

    const changed = await agent.patch('/members/me', { notifyNewOrders: true, pushToken: 'device-1' });
    expect(changed).toMatchObject({ id: agent.member.id, notifyNewOrders: true, pushToken: 'device-1' });
    expect(
      JSON.stringify([await colleague.next('member.updated'), await owner.get('/members')]),
    ).not.toContain('device-1');
    expect(await holders()).toHaveLength(1);

    await agent.root.post('/auth/signout');
    expect(await holders()).toEqual([]);
  });

  it('cannot raise their own role', async () => {
    const { agent } = await server.team();
    expect(await agent.patch('/members/me', { role: 'owner' })).toMatchObject({ role: 'agent' });
  });

  it('get a new role at once, and their socket is admitted again', async () => {
    const { owner, manager } = await server.team();
    const { socket } = await manager.listen();
    await expect(manager.get('/activity')).resolves.toBeDefined();

    await owner.patch(pathOf(manager), { role: 'agent' });

    await expect(manager.get('/activity')).rejects.toMatchObject({ status: 403 });
    await expect.poll(() => socket.connected).toBe(false);
    expect((await owner.get('/activity')).items[0].summary).toBe('Olive changed the role of Milo to Agent');
  });

  it('lose the workspace when removed', async () => {
    const { owner, agent } = await server.team();
    const [colleague, { socket }] = [await owner.listen(), await agent.listen()];

    await owner.delete(pathOf(agent));

    expect(await colleague.next('member.removed')).toEqual({ id: agent.member.id });
    await expect.poll(() => socket.connected).toBe(false);
    await expect(agent.listen()).rejects.toMatchObject({ status: 404 });
    await expect(agent.get('/members')).rejects.toMatchObject({ status: 404 });
  });
});

describe('the last owner', () => {
  it('cannot be removed or demoted until there is another', async () => {
    const { owner, manager } = await server.team();
    const refusal = { status: 409, code: 'last_owner' };
    await expect(owner.patch(pathOf(owner), { role: 'manager' })).rejects.toMatchObject(refusal);
    await expect(owner.delete(pathOf(owner))).rejects.toMatchObject(refusal);

    await owner.patch(pathOf(manager), { role: 'owner' });
    await expect(owner.delete(pathOf(owner))).resolves.toEqual({ id: owner.member.id });
  });

  it.each([
    ['step down', (self) => self.patch(pathOf(self), { role: 'agent' })],
    ['remove each other', (self, other) => self.delete(pathOf(other))],
  ])('stays when two owners %s at once', async (_what, act) => {
    for (let round = 0; round < 5; round += 1) {
      const { owner, manager, agent } = await server.team();
      await owner.patch(pathOf(manager), { role: 'owner' });

      const outcomes = await Promise.allSettled([act(owner, manager), act(manager, owner)]);

      expect(
        outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.status < 500),
      ).toEqual([true]);
      expect((await agent.get('/members')).items.filter(({ role }) => role === 'owner')).toHaveLength(1);
    }
  });
});
