/** The Standard Webhooks scheme, so that a gateway can use one of its libraries. */
import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { Refusal } from '../../core';

const SECRET_PREFIX = 'whsec_';
const TOLERANCE_SECONDS = 5 * 60;

export const newSigningSecret = (): string => SECRET_PREFIX + randomBytes(32).toString('base64');

const nowInSeconds = () => Math.floor(Date.now() / 1000);

function signatureOf(secret: string, id: string, timestamp: string, body: Buffer): string {
  const key = Buffer.from(secret.slice(SECRET_PREFIX.length), 'base64');
  return `v1,${createHmac('sha256', key).update(`${id}.${timestamp}.`).update(body).digest('base64')}`;
}

export function signedHeaders(secret: string, id: string, body: Buffer): Record<string, string> {
  const timestamp = String(nowInSeconds());
  return {
    'webhook-id': id,
    'webhook-timestamp': timestamp,
    'webhook-signature': signatureOf(secret, id, timestamp, body),
  };
}

/** The part of the check that needs no body. */
export function checkTimestamp(headers: IncomingHttpHeaders): void {
  if (Math.abs(nowInSeconds() - Number(headers['webhook-timestamp'])) <= TOLERANCE_SECONDS) return;
  const message = 'webhook-timestamp must be within five minutes of now, in Unix seconds';
  throw new Refusal(401, { code: 'stale_timestamp', message });
}

export function checkSignature(secret: string, headers: IncomingHttpHeaders, body: Buffer): void {
  const header = (name: string) => String(headers[`webhook-${name}`] ?? '');
  const expected = Buffer.from(signatureOf(secret, header('id'), header('timestamp'), body));
  const offered = header('signature')
    .split(' ')
    .map((signature) => Buffer.from(signature));
  if (offered.some((given) => given.length === expected.length && timingSafeEqual(given, expected))) return;
  throw new Refusal(401, { code: 'bad_signature', message: 'webhook-signature does not match' });
}
