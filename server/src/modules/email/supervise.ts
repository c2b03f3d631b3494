import { EventEmitter } from 'node:events';
import { perServer, type Runtime } from '../../core';
import { newId } from '../../db';
import { claimMailboxes, LEASE_MS, releaseMailboxes } from './mailboxes';
import { watchMailbox } from './watch';

/** Tells this server that a mailbox has changed. Other servers learn it when they renew their leases. */
export const mailboxBell = perServer(() => new EventEmitter<{ ring: [] }>());

/** Watches the mailboxes whose lease this server holds, until the returned function is called. */
export function superviseMailboxes(runtime: Runtime): () => Promise<void> {
  const { services } = runtime;
  const holder = newId();
  const watchers = new Map<string, () => Promise<void>>();

  async function stopAllBut(revisions: string[]): Promise<void> {
    const ended = [...watchers].filter(([revision]) => !revisions.includes(revision));
    for (const [revision] of ended) watchers.delete(revision);
    await Promise.all(ended.map(([, stop]) => stop()));
  }

  async function review(): Promise<void> {
    const leases = await claimMailboxes(runtime, holder);
    await stopAllBut(leases.map(({ revision }) => revision));
    for (const lease of leases) {
      if (!watchers.has(lease.revision)) watchers.set(lease.revision, watchMailbox(runtime, lease));
    }
  }

  let latest = Promise.resolve();
  function inTurn(step: () => Promise<void>): Promise<void> {
    latest = latest
      .then(step)
      .catch((err: unknown) => services.log.error({ err }, 'Mailbox leases are out of reach'));
    return latest;
  }

  const queueReview = () => void inTurn(review);
  const timer = setInterval(queueReview, LEASE_MS / 3);
  mailboxBell(services).on('ring', queueReview);
  queueReview();

  return () => {
    clearInterval(timer);
    mailboxBell(services).off('ring', queueReview);
    return inTurn(() => stopAllBut([]).then(() => releaseMailboxes(runtime, holder)));
  };
}
