import type { ConversationStatus } from '@support/domain';

export type Step =
  | { kind: 'customer' | 'reply' | 'note'; body: string }
  | { kind: 'status'; status: ConversationStatus }
  | { kind: 'assign' };

export interface SampleThread {
  /** Null for a visitor who gave no details. */
  name: string | null;
  minutesAgo: number;
  /** The colleague who works on it. With none, the assistant drafts the answer. */
  by?: 'agent' | 'manager' | 'owner';
  steps: Step[];
}

const asks = (body: string): Step => ({ kind: 'customer', body });
const reply = (body: string): Step => ({ kind: 'reply', body });
const note = (body: string): Step => ({ kind: 'note', body });
const assign: Step = { kind: 'assign' };
const pend: Step = { kind: 'status', status: 'pending' };
const resolve: Step = { kind: 'status', status: 'resolved' };

const hours = (count: number) => Math.round(count * 60);
const days = (count: number) => hours(count * 24);

const thread = (
  name: string | null,
  minutesAgo: number,
  by: SampleThread['by'],
  ...steps: Step[]
): SampleThread => ({ name, minutesAgo, by, steps });

const WAITING_ON_A_SUGGESTION = [
  thread(
    'Ines Duarte',
    4,
    undefined,
    asks('Hi! The ceramic pot I ordered is too big for my shelf. Can I still return it?'),
  ),
  thread(null, 17, undefined, asks('How much is shipping, and how long does it take?')),
  thread(
    'Hana Sato',
    41,
    undefined,
    asks('My monstera has three yellow leaves near the bottom. What am I doing wrong?'),
  ),
  thread('Marcus Bell', hours(2.2), undefined, asks('Which of your plants are safe for cats?')),
];

const OPEN = [
  thread(
    'Tom Becker',
    65,
    'agent',
    asks('My fiddle leaf fig came today with the main stem snapped. The box was crushed on one side.'),
    assign,
    reply('Oh no, I am sorry, Tom. We replace damaged plants for free. Did the pot survive?'),
    asks('The pot is fine, it is only the plant.'),
    note('Second crushed box from this courier this week. We have two tall figs left, I have put one aside.'),
    reply('Good. I have put a new fig aside for you, and there is no need to send the broken one back.'),
    asks('Brilliant, thank you. Could it come on Friday? I am away until then.'),
  ),
  thread(
    'Priya Nair',
    hours(3.4),
    'agent',
    asks('Hello, I am moving this weekend. Is it too late to change the delivery address on my order?'),
    assign,
    reply('Not at all, Priya, it has not left us yet. What is the new address?'),
    asks('48 Juniper Street, Apt 3, Seattle, WA 98103'),
    note('Reprint the label before this one goes in the van.'),
  ),
  thread(
    'Jonas Weber',
    hours(5.3),
    'manager',
    asks(
      'We are fitting out a new office and need about 25 plants that can cope with little daylight. Can you do a quote?',
    ),
    assign,
    reply(
      'We would love to, Jonas. Orders of ten or more get 15% off. Are they for desks, the floor or both?',
    ),
    asks('Twenty for desks and five big ones for reception. With pots, please.'),
    note(
      'Thinking ZZ plants and pothos for the desks, snake plants for reception. Checking pot stock first.',
    ),
  ),
  thread(
    'Amara Okoye',
    hours(7),
    'agent',
    asks('I think I was charged twice yesterday. There are two payments of $48 on my card.'),
    assign,
    reply('Thanks for telling us, Amara. I am looking into it now.'),
    asks('Thank you. One of them says "pending", if that helps.'),
  ),
  thread(
    'Léa Moreau',
    hours(9),
    'agent',
    asks('Bonjour! Will the large bird of paradise be back in stock before the end of the month?'),
  ),
  thread(
    'Diego Ramírez',
    hours(21),
    'agent',
    asks('There are tiny black flies around the pothos I bought last month.'),
    assign,
    reply(
      'Those are fungus gnats, and they are harmless. Let the top two inches of soil dry out, and they should be gone in three weeks.',
    ),
    asks('Would sticky traps help too?'),
    reply('They do. Push one or two into the soil, and they will catch the adults while it dries.'),
  ),
  thread(
    'Grace Kim',
    days(1.1),
    'owner',
    asks('Do you run workshops? I would love to book a terrarium evening for eight friends.'),
    note('We did one last spring in the back room. Nobody owns this yet: who has a free Thursday?'),
  ),
  thread(
    'Oliver Hart',
    days(1.3),
    'manager',
    asks('Tracking says delivered, but there is nothing on my porch.'),
    reply(
      'Sorry, Oliver. Could you check with your neighbours? I will ask the courier for their delivery photo.',
    ),
    asks('I asked on both sides and nobody has it.'),
  ),
];

const PENDING = [
  thread(
    'Sofia Rossi',
    hours(26),
    'agent',
    asks('The terracotta pot arrived with a crack down one side.'),
    assign,
    reply('I am sorry, Sofia. Send us a photo within 14 days of delivery and we will replace it for free.'),
    pend,
  ),
  thread(
    'Noah Fischer',
    days(2.1),
    'manager',
    asks('I sent a plant stand back last week. When should I see the refund?'),
    assign,
    note('Not in the returns cage yet. The label was scanned on Monday.'),
    reply(
      'It is still on its way to us, Noah. We refund within 5 working days of its arrival, and I will write as soon as it is here.',
    ),
    pend,
  ),
  thread(
    'Mei Chen',
    days(2.9),
    'agent',
    asks('Could you hold my order until next week? We are expecting a hard frost.'),
    assign,
    reply('Of course, Mei. Tell us when it thaws, and we will send it with a heat pack.'),
    pend,
  ),
  thread(
    'Ravi Patel',
    days(3.8),
    'owner',
    asks('Can you make out the invoice to my company?'),
    reply('Certainly. Which company name and address should it show?'),
    pend,
  ),
];

/** A question, its answer and perhaps a last word. */
const settled = (
  name: string,
  daysAgo: number,
  by: SampleThread['by'],
  question: string,
  answer: string,
  ...more: Step[]
) => thread(name, days(daysAgo), by, asks(question), assign, reply(answer), ...more, resolve);

const RESOLVED = [
  settled(
    'Chloe Martin',
    1.05,
    'agent',
    'Are you open on Sunday?',
    'We are closed on Sunday, but open on Saturday from 10 am to 4 pm.',
    asks('Saturday it is. Thanks!'),
  ),
  settled(
    'Ethan Brooks',
    1.9,
    'agent',
    'Can I add a message to a gift?',
    'Yes. Type it at checkout and we will write it on a card by hand. We leave the prices out, too.',
  ),
  settled(
    'Fatima Zahra',
    2.4,
    'manager',
    'I ordered a calathea and got a spider plant.',
    'That is our mistake, Fatima. Your calathea goes out tomorrow, and please keep the spider plant.',
    note('The two sit side by side on the packing bench. I have moved the calatheas.'),
    asks('That is kind of you, thank you.'),
  ),
  settled(
    'Lucas Silva',
    3.1,
    'agent',
    'Do you ship to Canada?',
    'Sadly not. Plant import rules keep us to the continental United States.',
  ),
  settled(
    'Ines Duarte',
    4.2,
    'agent',
    'Which pot size suits a monstera in a 6-inch nursery pot?',
    'Go about 2 inches wider, so an 8-inch pot. It will have room for two years or so.',
    asks('Perfect, ordering one now.'),
  ),
  settled(
    'Zoë Adams',
    4.9,
    'owner',
    'My gift card code is not accepted at checkout.',
    'The fourth character is a zero, not an O. Could you try once more?',
    asks('That did it!'),
  ),
  settled(
    'Henrik Larsen',
    5.7,
    'agent',
    'What would survive in a bathroom with no window?',
    'A ZZ plant copes best. Give it a week in a brighter room now and then.',
  ),
  settled(
    'Priya Nair',
    6.3,
    'manager',
    'Is there a minimum order for free shipping?',
    'Shipping is free over $60. Below that it is $6 and takes 3–5 working days.',
  ),
  settled(
    'Yusuf Demir',
    7.1,
    'agent',
    'Please cancel my order, I picked the wrong size.',
    'Done, Yusuf. The money will be back on your card within 5 working days.',
  ),
  settled(
    'Clara Novak',
    7.8,
    'agent',
    'The tips of my fern are going brown and crispy.',
    'That is usually dry air. Is it near a radiator?',
    asks('Right above one…'),
    reply('Move it to the kitchen or bathroom and give it a good soak. It should perk up in a week.'),
  ),
  settled(
    'Ben Carter',
    8.9,
    'owner',
    'Can I collect my order instead of having it shipped?',
    'Yes, it will be ready in two hours at 14 Alder Lane. There is free parking behind the shop.',
  ),
  settled(
    'Hana Sato',
    9.6,
    'agent',
    'How often should I feed my plants in winter?',
    'Not at all. Start again in March, once a month.',
    asks('ありがとう! Easy enough.'),
  ),
  settled(
    'Isabel Ortiz',
    10.8,
    'manager',
    'My snake plant arrived with two mushy leaves.',
    'It sounds as if it caught the cold on the way. A new one leaves today, with a heat pack.',
    note('Replaced for free. It sat in the depot over the weekend.'),
  ),
  settled(
    'Tom Becker',
    11.7,
    'agent',
    'How tall are the fiddle leaf figs you have at the moment?',
    'About three feet with the pot, and nicely bushy.',
  ),
  settled(
    'Aisha Rahman',
    12.9,
    'agent',
    'Can I swap a white pot for the green one? It is unused.',
    'Of course, any time within 30 days. The green one is on its way, with a return label for the white.',
  ),
  settled(
    'Peter Lindqvist',
    13.6,
    'owner',
    'I only wanted to say that the packaging was wonderful. Not one leaf bent.',
    'Thank you, Peter! I have pinned this above the packing bench.',
  ),
];

export const SAMPLE_THREADS: SampleThread[] = [...WAITING_ON_A_SUGGESTION, ...OPEN, ...PENDING, ...RESOLVED];
