import { InfiniteQueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  conversations,
  filterOfChip,
  INBOX_CHIPS,
  messages,
  savedReplies,
  savedReplyUpdated,
} from '@support/domain';
import { createClient } from '../../app/src/api/client';
import { LiveCache } from '../../app/src/api/liveCache';
import { createChannel } from '../../server/src/modules/channels';
import { addMessage, openConversation } from '../../server/src/modules/conversations';
import { createCustomer } from '../../server/src/modules/customers';
import { useServer } from '../../server/src/testing';

const server = useServer();
const CONVERSATIONS = 4;

const target = fc.nat(CONVERSATIONS - 1);
const step = fc.oneof(
  fc.record({ target, says: fc.constantFrom('customer', 'reply', 'note') }),
  fc.record({ target, patch: fc.record({ status: fc.constantFrom('open', 'pending', 'resolved') }) }),
  fc.record({ target, patch: fc.record({ unread: fc.boolean() }) }),
  fc.record({ target, assignTo: fc.constantFrom('agent', 'manager', 'nobody') }),
  fc.record({ target, rename: fc.constantFrom('Ana', 'Bo', null) }),
);

async function arrange() {
  const team = await server.team();
  const threads = await team.run(async (tx) => {
    const channel = await createChannel(tx, { type: 'web_chat', label: 'Site' });
    const opened = [];
    while (opened.length < CONVERSATIONS)
      opened.push(await openConversation(tx, { channel, customer: await createCustomer(tx, {}) }));
    return opened;
  });
  const client = createClient({ origin: server.url, token: team.agent.token, workspaceId: team.workspaceId });
  return { team, threads, client };
}

function perform({ team, threads }, { target: index, says, patch, assignTo, rename }) {
  const { id, customerId } = threads[index];
  if (says === 'customer') return team.run((tx) => addMessage(tx, id, { kind: says, body: 'Hello' }));
  if (says) return team.manager.post(`/conversations/${id}/messages`, { kind: says, body: `A ${says}` });
  if (rename !== undefined) return team.manager.patch(`/customers/${customerId}`, { name: rename });
  return team.manager.patch(
    `/conversations/${id}`,
    patch ?? { assigneeId: team[assignTo]?.member.id ?? null },
  );
}

async function rowsOf(cache, [collection, filter], { toTheEnd = true } = {}) {
  const observer = new InfiniteQueryObserver(cache.queries, cache.list(collection, filter));
  if (!observer.getCurrentResult().data) await observer.refetch();
  while (toTheEnd && observer.getCurrentResult().hasNextPage) await observer.fetchNextPage();
  return observer.getCurrentResult().data.pages.flatMap((page) => page.items);
}

it('after any commands, lists patched by events, in any order and repeated, equal a fresh fetch', async () => {
  const steps = fc.array(step, { minLength: 5, maxLength: 20 });
  const property = fc.asyncProperty(
    steps,
    steps,
    fc.infiniteStream(fc.nat(99)),
    async (earlier, later, disorder) => {
      const world = await arrange();
      const { team, threads, client } = world;
      const lists = [
        ...INBOX_CHIPS.map((chip) => [
          conversations,
          { ...filterOfChip(chip, team.agent.member.id), limit: 2 },
        ]),
        ...threads.map(({ id }) => [messages, { conversationId: id, limit: 3 }]),
      ];
      for (const command of earlier) await perform(world, command);

      const cache = new LiveCache(client);
      for (const list of lists) await rowsOf(cache, list, { toTheEnd: false });
      const socket = await team.agent.listen();
      for (const command of later) await perform(world, command);
      await team.manager.post('/saved-replies', {
        title: 'Last',
        body: 'Every event before this one has arrived',
      });
      await socket.next(savedReplyUpdated.name);

      const shuffled = [...socket.heard, ...socket.heard]
        .map((event) => [disorder.next().value, event])
        .sort(([a], [b]) => a - b);
      for (const [, [name, payload]] of shuffled) cache.receive(name, payload);

      for (const list of lists)
        expect(await rowsOf(cache, list)).toEqual(await rowsOf(new LiveCache(client), list));
    },
  );
  await fc.assert(property, { seed: 20_270_106, numRuns: 12 });
}, 120_000);

it('an event that overtakes a fetch is not undone by it', async () => {
  const old = { id: '1', version: 1, title: 'Old', body: 'Text' };
  let answer;
  const cache = new LiveCache({ send: () => new Promise((resolve) => (answer = resolve)) });
  const rows = rowsOf(cache, [savedReplies, {}]);

  cache.receive(savedReplyUpdated.name, { ...old, version: 2, title: 'New' });
  answer({ items: [old], nextCursor: null });

  expect(await rows).toMatchObject([{ title: 'New' }]);
});
