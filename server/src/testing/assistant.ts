import { expect, vi } from 'vitest';
import type {
  AiSuggestion,
  Assistant,
  AssistantInput,
  CustomerInput,
  CustomerMessage,
  KnowledgeSource,
  Page,
  Workspace,
} from '@support/domain';
import type { Team } from './team';
import { connectWebChat } from './webChat';

export const RETURNS = 'You can return any item within 30 days of delivery for a full refund.';
export const SHIPPING = 'Standard shipping costs $6 and takes 3 to 5 working days.';
export const HOURS = 'We are open Monday to Friday from 9 am to 6 pm.';

const HELP_PAGES = { 'Returns policy': RETURNS, Shipping: SHIPPING, 'Opening hours': HOURS };

/** Waits until the workspace has no queued work, so that what is absent then will stay absent. */
export async function workIsDone({ scope: { db }, workspaceId }: Team): Promise<void> {
  const jobs = db.selectFrom('jobs').select('kind').where('workspaceId', '=', workspaceId);
  await vi.waitFor(async () => expect(await jobs.execute()).toEqual([]), { interval: 10, timeout: 25_000 });
}

/** A web chat with an enabled assistant, which answers from `pages`. */
export async function assistedShop(
  team: Team,
  settings: Partial<AssistantInput> = {},
  pages: Record<string, string> = HELP_PAGES,
) {
  const { manager, agent } = team;
  const chat = await connectWebChat(team);
  const sources: KnowledgeSource[] = [];
  for (const [title, content] of Object.entries(pages)) {
    sources.push(
      (await manager.post('/knowledge-sources', { kind: 'text', title, content })) as KnowledgeSource,
    );
  }
  const links = { sourceIds: sources.map(({ id }) => id), channelIds: [chat.channelId] };
  const assistant = (await manager.post('/assistants', { name: 'Ivy', ...links, ...settings })) as Assistant;
  await workIsDone(team);

  /** The pending suggestion of the conversation at `path`, once the assistant has finished. */
  async function suggestionAt(path: string): Promise<AiSuggestion | undefined> {
    await workIsDone(team);
    const { items } = (await agent.get(`${path}/suggestions`)) as Page<AiSuggestion>;
    return items.find(({ state }) => state === 'pending');
  }

  /** A new visitor writes, and the assistant does what it will. */
  async function ask(question: string, details?: CustomerInput) {
    const { visitor, path } = await chat.ask(question, details);
    const suggestion = await suggestionAt(path);
    return {
      path,
      suggestion,
      sayMore: (body: string) => visitor.say(body).then(() => suggestionAt(path)),
      send: (body = suggestion?.body) =>
        agent.post(`${path}/messages`, { kind: 'reply', body, suggestionId: suggestion?.id }),
      settle: (state: string, more?: object) =>
        agent.patch(`${path}/suggestions/${suggestion?.id}`, { state, ...more }) as Promise<AiSuggestion>,
      /** What the visitor has been sent, newest first. */
      async received(): Promise<CustomerMessage[]> {
        const { items } = (await visitor.get('/messages')) as Page<CustomerMessage>;
        return items.filter(({ kind }) => kind !== 'customer');
      },
    };
  }

  return {
    ...team,
    chat,
    sources,
    assistant,
    assistantPath: `/assistants/${assistant.id}`,
    ask,
    suggestionAt,
    creditsUsed: async () => ((await agent.get('')) as Workspace).creditsUsed,
  };
}
