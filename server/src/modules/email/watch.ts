import { setTimeout as sleep } from 'node:timers/promises';
import type { MailboxSettings } from '@support/domain';
import { Refusal, runCommand, scopeOf, type Runtime, type Scope } from '../../core';
import { getCredentials, hasReceipt, reportHealth, takeReceipt } from '../channels';
import { MailServerProblem } from './connection';
import { fetchMail, listArrivals, openInbox, type Inbox } from './imap';
import { advance, getProgress, type Lease } from './mailboxes';
import { storeMail } from './storeMail';

/** The server tells of new mail at once. This look also finds a connection that died in silence. */
const LOOK_AGAIN_MS = 60_000;
const MAX_PAUSE_MS = 60_000;

/** False when the lease turns out to have ended. */
async function importNew(scope: Scope, lease: Lease, inbox: Inbox): Promise<boolean> {
  const { uidValidity } = inbox;
  const progress = await getProgress(scope, lease.id);
  // New UIDs mean that everything is looked through again, and the receipts say what is already here.
  const afterUid = progress.uidValidity === uidValidity ? progress.lastUid : 0;

  for await (const arrivals of listArrivals(inbox, afterUid, new Date(progress.since))) {
    for (const arrival of arrivals) {
      const mail = (await hasReceipt(scope, lease.id, arrival.key))
        ? undefined
        : await fetchMail(inbox, arrival);
      if (!mail && arrival !== arrivals.at(-1)) continue;
      const isHeld = await runCommand(scope, async (tx) => {
        if (!(await advance(tx, lease, { uidValidity, lastUid: arrival.uid }))) return false;
        if (mail && (await takeReceipt(tx, lease.id, arrival.key))) await storeMail(tx, lease.id, mail);
        return true;
      });
      if (!isHeld) return false;
    }
  }
  return true;
}

function nextNews({ client }: Inbox): Promise<void> {
  return new Promise((resolve) => {
    const wake = () => {
      clearTimeout(timer);
      client.off('exists', wake).off('close', wake);
      resolve();
    };
    const timer = setTimeout(wake, LOOK_AGAIN_MS).unref();
    client.on('exists', wake).on('close', wake);
  });
}

function reasonOf(error: unknown): string {
  const isExplained = error instanceof MailServerProblem || error instanceof Refusal;
  return isExplained ? error.message : 'Reading the mailbox was interrupted. It is being tried again.';
}

/** Brings in a mailbox's mail, reconnecting as needed, until the returned function is called. */
export function watchMailbox(runtime: Runtime, lease: Lease): () => Promise<void> {
  const scope = scopeOf(runtime, lease.workspaceId);
  const { config, log } = runtime.services;
  const stopping = new AbortController();
  const report = (reason: string | null) => runCommand(scope, (tx) => reportHealth(tx, lease.id, reason));
  let connection: AbortController | undefined;
  let failures = 0;

  async function follow(signal: AbortSignal): Promise<void> {
    const inbox = await openInbox(config, await getCredentials<MailboxSettings>(scope, lease.id), signal);
    for (let isFirst = true; inbox.client.usable; isFirst = false) {
      // Listening first, so that mail which arrives during the import is not missed.
      const news = nextNews(inbox);
      // The lease may come back before anyone stops this watcher, so it goes on trying.
      if (!(await importNew(scope, lease, inbox))) return;
      if (isFirst) await report(null);
      failures = 0;
      await news;
    }
  }

  async function keepFollowing(): Promise<void> {
    while (!stopping.signal.aborted) {
      connection = new AbortController();
      try {
        await follow(connection.signal);
      } catch (err) {
        if (stopping.signal.aborted) return;
        failures += 1;
        if (failures === 1) log.warn({ err, channelId: lease.id }, 'A mailbox could not be read');
        // If the database is what failed, the next try reports.
        await report(reasonOf(err)).catch(() => undefined);
      } finally {
        connection.abort();
      }
      const pause = Math.min(500 * 2 ** failures, MAX_PAUSE_MS);
      await sleep(pause, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  }

  const done = keepFollowing();
  return () => {
    stopping.abort();
    connection?.abort();
    return done;
  };
}
