import { describe, expect, it } from 'vitest';
import { useServer } from '../testing';

const server = useServer();
const body = { title: 'Hours', body: 'We open at nine.' };
const headers = { 'idempotency-key': 'key-1' };

describe('a write with an Idempotency-Key', () => {
  it('happens once, also when its twins arrive together', async () => {
    const { agent } = await server.team();
    const answers = await Promise.all([1, 2, 3, 4].map(() => agent.post('/saved-replies', body, headers)));

    expect(new Set(answers.map((answer) => answer.id)).size).toBe(1);
    expect((await agent.get('/saved-replies')).items).toEqual([answers[0]]);
  });

  it('is refused with another body', async () => {
    const { agent } = await server.team();
    await agent.post('/saved-replies', body, headers);

    await expect(agent.post('/saved-replies', { ...body, title: 'Other' }, headers)).rejects.toMatchObject({
      status: 409,
      code: 'idempotency_mismatch',
    });
  });

  it("does not answer with another caller's result", async () => {
    const { agent, manager } = await server.team();
    const first = await agent.post('/saved-replies', body, headers);

    expect((await manager.post('/saved-replies', body, headers)).id).not.toBe(first.id);
  });

  it('leaves the key unused when it is refused', async () => {
    const { agent } = await server.team();
    await expect(agent.patch('/saved-replies/gone', body, headers)).rejects.toMatchObject({ status: 404 });

    expect(await agent.post('/saved-replies', body, headers)).toMatchObject(body);
  });
});
