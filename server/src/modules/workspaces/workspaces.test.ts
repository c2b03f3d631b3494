import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing';
import { spendCredit } from '.';
import { renewDueCredits } from './credits';

const server = useServer();

describe('workspace settings', () => {
  it('change as a patch that everyone hears of, and never the currency or credits used', async () => {
    const { owner, agent } = await server.team();
    const colleague = await agent.listen();

    const changed = await owner.patch('', {
      name: ' Casa Verde ',
      creditsTotal: '500',
      currency: 'JPY',
      creditsUsed: 9,
    });

    expect(changed).toMatchObject({
      name: 'Casa Verde',
      creditsTotal: 500,
      timeZone: 'UTC',
      currency: 'USD',
      creditsUsed: 0,
    });
    expect(await colleague.next('workspace.updated')).toEqual(changed);
  });

  it('apply a change of features at once, and admit every socket again', async () => {
    const { owner, agent } = await server.team();
    const { socket } = await agent.listen();
    await expect(agent.get('/saved-replies')).resolves.toBeDefined();

    const { enabledFeatures } = await owner.patch('', { enabledFeatures: ['orders', 'products', 'orders'] });

    expect(enabledFeatures).toEqual(['products', 'orders']);
    await expect(agent.get('/saved-replies')).rejects.toMatchObject({ status: 403 });
    await expect.poll(() => socket.connected).toBe(false);
  });

  it.each([
    [{ name: ' ' }, 'name'],
    [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
    [{ creditsTotal: -1 }, 'creditsTotal'],
    [{ enabledFeatures: ['teleport'] }, 'enabledFeatures[0]'],
  ])('refuse %j', async (patch, field) => {
    const { owner } = await server.team();
    await expect(owner.patch('', patch)).rejects.toMatchObject({ status: 400, field });
  });
});

describe('credits', () => {
  it('return once renewsAt has passed and not before, on the same day of the coming month', async () => {
    const [due, notDue] = [await server.team(), await server.team()];
    for (const team of [due, notDue]) await team.run(spendCredit);
    await server.db
      .updateTable('workspaces')
      .set({ renewsAt: '2020-01-15T12:00:00.000Z' })
      .where('id', '=', due.workspaceId)
      .execute();

    await renewDueCredits(server);

    const { creditsUsed, renewsAt } = await due.owner.get('');
    const daysAhead = (Date.parse(renewsAt) - Date.now()) / 86_400_000;
    expect([creditsUsed, new Date(renewsAt).getDate()]).toEqual([
      0,
      new Date('2020-01-15T12:00:00.000Z').getDate(),
    ]);
    expect(daysAhead).toBeGreaterThan(0);
    expect(daysAhead).toBeLessThan(32);
    expect(await notDue.owner.get('')).toMatchObject({ creditsUsed: 1 });
  });
});
