import { on } from '../../core';
import type { Module } from '../../module';
import { addDriver, channelSaved } from '../channels';
import { mailboxDriver } from './driver';
import { endLease } from './mailboxes';
import { mailboxBell, superviseMailboxes } from './supervise';

export { presentMail, readMail } from './readMail';

export const emailModule: Module = {
  plugin: (_app, { services }) => addDriver(services, ['email'], mailboxDriver),
  reactions: [
    on(channelSaved, async (tx, { id, type }) => {
      if (type !== 'email') return;
      await endLease(tx, id);
      tx.afterCommit(() => mailboxBell(tx.services).emit('ring'));
    }),
  ],
  start: superviseMailboxes,
};
