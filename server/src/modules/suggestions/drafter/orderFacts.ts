import { hasFeature, type Order } from '@support/domain';
import type { Scope } from '../../../core';
import { findOrderByNumber, listOrdersByEmail } from '../../orders';
import { getWorkspace } from '../../workspaces';
import { asksAboutOrder } from '../language/intents';
import type { Phrasebook } from '../language/phrasebooks';
import type { Thread } from './thread';

const MAX_MISSES = 3;
const RECENT_ORDERS = 10;
const MAX_READ_LENGTH = 2000;

const EMAIL = /[\p{L}\p{N}._%+'-]{1,64}@[\p{L}\p{N}-]{1,63}(?:\.[\p{L}\p{N}-]{1,63}){1,5}/gu;
const MARKED_NUMBER =
  /(?:#|\b(?:order|number|no|nr|bestellung|commande|bestelling|ordine|pedido)\b[.:]?(?: is)?) ?(\d{4,9})\b/gi;
/** Not a part of a price, a date or a phone number. */
const BARE_NUMBER = /(?<![\w$€£+/.,-]|\d )(\d{4,9})(?![\w/-]|[., ]\d)/g;

export const withoutEmails = (text: string): string => text.replace(EMAIL, '(e-mail address)');

function numberIn(text: string): string | undefined {
  const plain = withoutEmails(text.normalize('NFKC'));
  const lastOf = (pattern: RegExp) => [...plain.matchAll(pattern)].at(-1)?.[1];
  return lastOf(MARKED_NUMBER) ?? lastOf(BARE_NUMBER);
}

const emailIn = (text: string) => text.match(EMAIL)?.at(-1)?.toLowerCase();

/** The customer's own texts, newest first. */
export const writtenIn = ({ messages }: Thread): string[] =>
  messages
    .filter(({ kind, isAutomatic }) => kind === 'customer' && !isAutomatic)
    .map(({ body }) => body.slice(0, MAX_READ_LENGTH));

export type OrderFinding =
  { order: Order; isVerified: boolean } | { phrase: keyof Phrasebook; remark: string; miss?: string };

/** True also for a bare number or address, which is how a customer answers our asking for them. */
export function mentionsOrder(thread: Thread): boolean {
  const { question } = thread;
  const [number, email] = [numberIn(question), emailIn(question)];
  if (question.search(MARKED_NUMBER) >= 0 || (number && email)) return true;
  return Boolean(number ?? email) && writtenIn(thread).some(asksAboutOrder);
}

async function ownOrder(scope: Scope, email: string, number: string | undefined): Promise<Order | undefined> {
  if (number) {
    const order = await findOrderByNumber(scope, number);
    return order?.customerEmail === email ? order : undefined;
  }
  const orders = await listOrdersByEmail(scope, email, RECENT_ORDERS);
  return (
    orders.find(({ fulfillment }) => fulfillment !== 'delivered' && fulfillment !== 'cancelled') ?? orders[0]
  );
}

/**
 * An order's facts need replies that go to its own address, or its number and address both from the customer.
 * Undefined where the workspace keeps no orders.
 */
export async function findOrderFacts(
  scope: Scope,
  thread: Thread,
  misses: string[],
): Promise<OrderFinding | undefined> {
  if (!hasFeature((await getWorkspace(scope)).enabledFeatures, 'orders')) return undefined;
  const written = writtenIn(thread);
  const number = written.map(numberIn).find(Boolean);

  const own = thread.mailbox && (await ownOrder(scope, thread.mailbox, number));
  if (own) return { order: own, isVerified: true };

  if (misses.length >= MAX_MISSES)
    return { phrase: 'writeFromOrderEmail', remark: 'Order look-ups ended after three misses' };
  const email = written.map(emailIn).find(Boolean) ?? thread.claimedEmail;
  if (!number) return { phrase: email ? 'askForNumber' : 'askForOrder', remark: 'Needs the order’s number' };
  if (!email) return { phrase: 'askForEmail', remark: 'Needs the order’s e-mail address' };

  const order = await ownOrder(scope, email, number);
  if (order) return { order, isVerified: false };
  return {
    phrase: 'noSuchOrder',
    remark: 'No order has that number and address',
    miss: `${number} ${email}`,
  };
}

/** Its number, state and tracking number, and nothing else of the order. */
export function describeOrder({ number, fulfillment, trackingNo }: Order, phrases: Phrasebook): string {
  const state = phrases[fulfillment].replace('{number}', number);
  if (!trackingNo || fulfillment === 'cancelled') return state;
  return `${state} ${phrases.tracking.replace('{tracking}', () => trackingNo)}`;
}
