import { describe, expect, it, onTestFinished } from 'vitest';
import { useServer } from '../../testing';
import { ALLOW_LOOPBACK, connectGateway } from '../../testing/gateway';
import { deliveryJob } from './job';
import { deliverReply, LANES_PER_CHANNEL } from './outbox';

const server = useServer(ALLOW_LOOPBACK);

async function arrange() {
  const team = await server.team();
  const gateway = await connectGateway(team);
  const reply = (messages: string, body: string) => team.agent.post(messages, { kind: 'reply', body });
  const texts = () => gateway.received.map(({ body }) => body.text);

  /** The newest message, after cutting short any wait for a retry. */
  async function newest(messages: string) {
    await server.db.updateTable('jobs').set('runAt', '2000').where('isClaimed', '=', false).execute();
    server.services.jobBell.emit('ring', deliverReply.name);
    return (await team.agent.get(messages)).items[0];
  }

  /** Makes the gateway hang until the returned function is called. */
  function stall(): () => void {
    let release;
    const held = new Promise((resolve) => (release = () => resolve(200)));
    gateway.answer = () => held;
    onTestFinished(release);
    return release;
  }
  return { ...team, gateway, reply, texts, newest, stall };
}

describe('delivery', () => {
  it('keeps a conversation’s replies in order through retries', async () => {
    const { gateway, reply, texts, newest } = await arrange();
    const messages = await gateway.customerWrites('ines');
    const statuses = [503, 429];
    gateway.answer = () => statuses.shift() ?? 200;

    for (const body of ['one', 'two', 'three']) await reply(messages, body);
    await expect.poll(() => newest(messages)).toMatchObject({ sendState: 'sent' });

    expect(texts()).toEqual(['one', 'one', 'one', 'two', 'three']);
    expect(new Set(gateway.received.slice(0, 3).map(({ headers }) => headers['webhook-id'])).size).toBe(1);
  });

  it('sends each reply once while more are being written to the same conversation', async () => {
    const { gateway, reply, texts, newest } = await arrange();
    const messages = await gateway.customerWrites('ines');
    const bodies = Array.from({ length: 40 }, (_, at) => `Reply ${at}`);

    await Promise.all(bodies.map((body) => reply(messages, body)));
    await expect.poll(() => newest(messages)).toMatchObject({ sendState: 'sent' });

    expect(texts().sort()).toEqual(bodies.sort());
  });

  it.each([422, 302])('fails a reply at once on a %i, and goes on to the next', async (status) => {
    const { gateway, agent, manager, reply, texts, newest } = await arrange();
    const messages = await gateway.customerWrites('ines');
    gateway.answer = ({ body }) => (body.text === 'one' ? status : 200);

    for (const body of ['one', 'two']) await reply(messages, body);
    await expect.poll(() => newest(messages)).toMatchObject({ sendState: 'sent' });

    expect(texts()).toEqual(['one', 'two']);
    const failureReason = `The gateway answered ${status}: Says the gateway`;
    expect((await agent.get(messages)).items[1]).toMatchObject({ sendState: 'failed', failureReason });
    expect(await manager.get(`/channels/${gateway.channel.id}`)).toMatchObject({ status: 'connected' });
  });

  it('gives up after five tries and shows the channel in error, until a Retry gets through', async () => {
    const { gateway, agent, manager, reply, texts, newest } = await arrange();
    const messages = await gateway.customerWrites('ines');
    const channel = () => manager.get(`/channels/${gateway.channel.id}`);
    gateway.answer = () => 500;

    const { id } = await reply(messages, 'one');
    await expect.poll(() => newest(messages)).toMatchObject({ sendState: 'failed' });
    expect(texts()).toHaveLength(5);
    expect(await channel()).toMatchObject({ status: 'error', statusReason: expect.stringContaining('500') });

    gateway.answer = () => 200;
    await agent.post(`${messages}/${id}/retry`);
    await expect.poll(() => newest(messages)).toMatchObject({ sendState: 'sent', failureReason: null });
    expect(await channel()).toMatchObject({ status: 'connected', statusReason: null });
  });

  it('does not let a channel that hangs hold up another', async () => {
    const [dead, live] = [await arrange(), await arrange()];
    const release = dead.stall();
    const waiting = deliveryJob.concurrency + 1;
    for (let n = 0; n < waiting; n++) await dead.reply(await dead.gateway.customerWrites(`c${n}`), 'hello');

    await live.reply(await live.gateway.customerWrites('ines'), 'through');
    await expect.poll(live.texts).toEqual(['through']);
    await expect.poll(dead.texts).toHaveLength(LANES_PER_CHANNEL);

    release();
    await expect.poll(dead.texts).toHaveLength(waiting);
  });

  it('does not send a waiting reply once its channel is disabled', async () => {
    const { gateway, manager, reply, texts, newest, stall } = await arrange();
    const messages = await gateway.customerWrites('ines');
    const release = stall();
    for (const body of ['one', 'two']) await reply(messages, body);
    await expect.poll(texts).toEqual(['one']);

    await manager.patch(`/channels/${gateway.channel.id}`, { status: 'disabled' });
    release();

    await expect
      .poll(() => newest(messages))
      .toMatchObject({ failureReason: expect.stringContaining('disabled') });
    expect(texts()).toEqual(['one']);
  });
});
