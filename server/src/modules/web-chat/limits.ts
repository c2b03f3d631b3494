import type { FastifyRequest, RouteShorthandOptions } from 'fastify';
import { found, Refusal, type Tx } from '../../core';

const BURST_MS = 60_000;
export const WRITES_PER_BURST = 60;

/** For each client address, an hour. */
export const HOURLY = { visitors: 60, messages: 600, uploads: 60 };

/** This machine's own address stands for many people: the operator's tools, or a proxy not yet trusted. */
const LOOPBACK_FACTOR = 20;
const isLoopback = ({ ip }: FastifyRequest) => /^((::ffff:)?127\.|::1$)/.test(ip);

export function perAddress(hourly: number): RouteShorthandOptions {
  const max = (request: FastifyRequest) => hourly * (isLoopback(request) ? LOOPBACK_FACTOR : 1);
  return { config: { rateLimit: { max, timeWindow: '1 hour' } } };
}

/** Counts a message or upload against its visitor, whose row stays locked until `tx` ends. */
export async function countWrite(tx: Tx) {
  const query = tx.db.selectFrom('visitors').selectAll().where('id', '=', tx.actor.id);
  const visitor = found(await query.forNoKeyUpdate().executeTakeFirst(), 'Visitor');
  const isSameBurst = Date.parse(tx.now) - Date.parse(visitor.burstStartedAt) < BURST_MS;
  if (isSameBurst && visitor.burstSize >= WRITES_PER_BURST) {
    const message = `You can send ${WRITES_PER_BURST} messages a minute. Wait a moment and try again.`;
    throw new Refusal(429, { code: 'rate_limited', message });
  }
  const burst = isSameBurst ? { burstSize: visitor.burstSize + 1 } : { burstSize: 1, burstStartedAt: tx.now };
  await tx.db.updateTable('visitors').set(burst).where('id', '=', visitor.id).execute();
  return visitor;
}
