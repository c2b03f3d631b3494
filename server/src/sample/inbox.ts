import { foldText, type Customer, type Member } from '@support/domain';
import type { Tx } from '../core';
import { newId } from '../db';
import { createChannel, getChannelRow } from '../modules/channels';
import {
  addMessage,
  assign,
  lockConversation,
  openConversation,
  patchConversation,
  setStatus,
} from '../modules/conversations';
import { createCustomer } from '../modules/customers';
import { createSavedReply } from '../modules/saved-replies';
import type { SampleShop } from './shop';
import { SAMPLE_THREADS, type SampleThread, type Step } from './threads';

const OPENING_DAY = 30 * 24 * 60;
const MINUTES_PER_STEP = 6;

const SAVED_REPLIES = {
  'Anything else?': 'Glad that is sorted, {customer_name}. Write to us any time, and enjoy your plants!',
  'Back in stock': 'New plants arrive every Tuesday. I will write to you as soon as this one is back.',
  'Shipping times': 'Standard shipping costs $6 and takes 3–5 working days. It is free for orders over $60.',
  'Start a return':
    'Hi {customer_name}, you can return it within 30 days of delivery. Tell me your order number and I will e-mail you a prepaid label.',
  'Damaged on arrival':
    'I am so sorry, {customer_name}. Send us a photo within 14 days of delivery and we will replace it for free.',
  'Ask for the order number':
    'Hi {customer_name}, could you send me your order number? It is at the top of your confirmation e-mail.',
};

export function addSampleChannel(shop: SampleShop): Promise<string> {
  return shop.at(
    OPENING_DAY,
    async (tx) => (await createChannel(tx, { type: 'web_chat', label: 'Website' })).id,
    shop.team[0],
  );
}

async function takeStep(tx: Tx, id: string, step: Step): Promise<unknown> {
  if (step.kind === 'customer') return addMessage(tx, id, step);

  let conversation = await lockConversation(tx, id);
  if (conversation.unread) conversation = await patchConversation(tx, conversation, { unread: false });
  if (step.kind === 'assign') return assign(tx, conversation, tx.actor.id);
  if (step.kind === 'status') return setStatus(tx, conversation, step.status);
  return addMessage(tx, id, { ...step, authorId: tx.actor.id, authorName: tx.actor.name });
}

export async function addSampleConversations(shop: SampleShop, channelId: string): Promise<void> {
  const [owner] = shop.team;
  await shop.at(
    OPENING_DAY,
    async (tx) => {
      for (const [title, body] of Object.entries(SAVED_REPLIES)) await createSavedReply(tx, { title, body });
    },
    owner,
  );

  const channel = await getChannelRow(shop.scope, channelId);
  const customers = new Map<string | null, Customer>();
  const colleagueOn = ({ by }: SampleThread): Member | undefined =>
    shop.team.find(({ role }) => role === by) ?? owner;

  async function open(tx: Tx, id: string, { name, by }: SampleThread): Promise<void> {
    const email = name && `${foldText(name).replace(' ', '.')}@example.com`;
    const customer = customers.get(name) ?? (await createCustomer(tx, { name, email }));
    customers.set(name, customer);
    await openConversation(tx, { id, customer, channel: by ? { ...channel, assistantId: null } : channel });
  }

  const moments = SAMPLE_THREADS.flatMap((thread) => {
    const id = newId();
    return thread.steps.map((step, index) => ({
      minutesAgo: thread.minutesAgo - index * MINUTES_PER_STEP,
      member: step.kind === 'customer' ? undefined : colleagueOn(thread),
      async happen(tx: Tx) {
        if (index === 0) await open(tx, id, thread);
        await takeStep(tx, id, step);
      },
    }));
  });
  // In the order of the clock, as Activity then lists them.
  for (const { minutesAgo, happen, member } of moments.sort((a, b) => b.minutesAgo - a.minutesAgo)) {
    await shop.at(minutesAgo, happen, member);
  }
}
