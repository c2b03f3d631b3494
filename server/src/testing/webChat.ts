import { CHAT_NAMESPACE, type CustomerInput, type CustomerMessage } from '@support/domain';
import { createChannel } from '../modules/channels';
import { listen, TestClient } from './client';
import type { Team } from './team';

/** A web chat visitor. Paths are below their channel's. */
export class TestVisitor extends TestClient {
  constructor(
    private readonly origin: string,
    readonly channelId: string,
    token: string,
  ) {
    super(`${origin}/chat/${channelId}`, token);
  }

  say(body: string) {
    return this.post('/messages', { body }) as Promise<CustomerMessage>;
  }

  listen() {
    return listen(`${this.origin}${CHAT_NAMESPACE}`, { token: this.token, channelId: this.channelId });
  }
}

/** Connects a web chat to the team's workspace. */
export async function connectWebChat(team: Team) {
  const origin = team.owner.root.baseUrl;
  const { id: channelId } = await team.run((tx) => createChannel(tx, { type: 'web_chat', label: 'Website' }));

  async function enter(details: CustomerInput = {}): Promise<TestVisitor> {
    const answer = await new TestClient(origin).post(`/chat/${channelId}/visitors`, details);
    return new TestVisitor(origin, channelId, (answer as { token: string }).token);
  }

  /** A new visitor's first message. `path` is their conversation's, as a member calls it. */
  async function ask(body: string, details?: CustomerInput) {
    const visitor = await enter(details);
    const { conversationId: id } = await visitor.say(body);
    return { visitor, id, path: `/conversations/${id}` };
  }
  return { channelId, enter, ask };
}
