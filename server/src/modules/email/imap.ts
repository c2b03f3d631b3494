import type { FetchMessageObject, ImapFlow } from 'imapflow';
import { IMAPS_PORT } from '@support/domain';
import type { Config } from '../../config';
import { pinHost } from '../../outbound';
import { connectionOptions, unreachable, wrongLogin, type Credentials } from './connection';
import { MAX_MAIL_MEGABYTES, readMail, remarkOn, UNREADABLE, type Mail } from './readMail';

const MAX_MAIL_BYTES = MAX_MAIL_MEGABYTES * 1024 * 1024;
const BATCH = 200;
export const DAY_MS = 24 * 60 * 60 * 1000;

export interface Inbox {
  client: ImapFlow;
  /** While it stays the same, so does each mail's UID. */
  uidValidity: string;
}

export interface Arrival {
  uid: number;
  size: number;
  /** Tells the mail from others, whatever UID it has. */
  key: string;
}

/** Opens INBOX read-only, so that nothing is marked, moved or deleted. `signal` closes it at any stage. */
export async function openInbox(
  config: Config,
  credentials: Credentials,
  signal: AbortSignal,
): Promise<Inbox> {
  const { imapHost, imapPort } = credentials.settings;
  const { ImapFlow } = await import('imapflow');
  try {
    const host = await pinHost(config, imapHost);
    const { needsStartTls, ...options } = connectionOptions(
      host,
      imapPort,
      imapPort === IMAPS_PORT,
      credentials,
    );
    signal.throwIfAborted();
    const client = new ImapFlow({
      ...options,
      doSTARTTLS: needsStartTls || undefined,
      logger: false,
      autoIdleDelay: 200,
      socketTimeout: 90_000,
      maxLineLength: MAX_MAIL_BYTES,
      maxResponseSize: 2 * MAX_MAIL_BYTES,
    });
    // Every error also closes the connection, which is what its user notices.
    client.on('error', () => undefined);
    signal.addEventListener('abort', () => client.close());
    await client.connect();
    const { uidValidity } = await client.mailboxOpen('INBOX', { readOnly: true });
    return { client, uidValidity: String(uidValidity) };
  } catch (error) {
    const { authenticationFailed } = error as { authenticationFailed?: boolean };
    throw authenticationFailed
      ? wrongLogin(imapHost)
      : unreachable(imapHost, signal.reason ?? error, 'imapHost');
  }
}

function keyOf({ envelope, size }: FetchMessageObject): string {
  const { messageId, date, from, subject } = envelope ?? {};
  // A size can change when a mailbox is moved, so it counts only where there is no Message-ID.
  return JSON.stringify([messageId || size, date, from?.[0]?.address, subject]);
}

/** The mails above `afterUid` that reached the server from `since` on, in batches, oldest first. */
export async function* listArrivals(
  { client }: Inbox,
  afterUid: number,
  since: Date,
): AsyncGenerator<Arrival[]> {
  // SINCE goes by whole days in the server's time zone.
  const query = { uid: `${afterUid + 1}:*`, since: new Date(since.getTime() - DAY_MS) };
  const found = await client.search(query, { uid: true, strict: true });
  if (!found) throw new Error('The mail server refused a search');
  // A range that ends in * always takes in the last mail.
  const uids = found.filter((uid) => uid > afterUid).sort((a, b) => a - b);

  for (let start = 0; start < uids.length; start += BATCH) {
    const fields = { envelope: true, size: true, internalDate: true };
    const mails = await client.fetchAll(uids.slice(start, start + BATCH), fields, { uid: true });
    yield mails
      .filter(({ envelope, internalDate }) => envelope && !(new Date(internalDate ?? since) < since))
      .map((mail) => ({ uid: mail.uid, size: mail.size ?? 0, key: keyOf(mail) }))
      .sort((a, b) => a.uid - b.uid);
  }
}

/** Undefined when the mail has been deleted meanwhile. */
export async function fetchMail({ client }: Inbox, { uid, size }: Arrival): Promise<Mail | undefined> {
  const isTooLarge = size > MAX_MAIL_BYTES;
  const mail = await client.fetchOne(String(uid), isTooLarge ? { headers: true } : { source: true }, {
    uid: true,
  });
  if (!mail) return undefined;
  if (mail.source) return readMail(mail.source);
  const problem = isTooLarge ? `is larger than ${MAX_MAIL_MEGABYTES} MB` : UNREADABLE;
  return remarkOn(mail.headers ?? Buffer.alloc(0), problem);
}
