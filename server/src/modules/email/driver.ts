import { IMAPS_PORT, mailboxInput, SMTPS_PORT, type MailboxSettings } from '@support/domain';
import type { Config } from '../../config';
import { conflict, invalid, type Tx } from '../../core';
import { findSettings, getSettings, saveSettings, takeReceipt, type ChannelDriver } from '../channels';
import { loginOf, MailServerProblem, unreachable, type Credentials } from './connection';
import { DAY_MS, listArrivals, openInbox } from './imap';
import { rewind } from './mailboxes';
import { sendReply } from './sendReply';
import { trySmtp } from './smtp';

const TRIAL_MS = 13_000;

/**
 * Signs in, and tells the mail that is already there from what will arrive. The mail server's clock may be
 * wrong, so the line is drawn a day back, and what came since then is listed.
 */
async function surveyInbox(config: Config, credentials: Credentials) {
  const since = new Date(Date.now() - DAY_MS);
  const trial = new AbortController();
  const timer = setTimeout(() => trial.abort(new Error('TIMEOUT')), TRIAL_MS);
  try {
    const inbox = await openInbox(config, credentials, trial.signal);
    const keys = [];
    for await (const arrivals of listArrivals(inbox, 0, since)) keys.push(...arrivals.map(({ key }) => key));
    return { since: since.toISOString(), keys };
  } catch (error) {
    if (error instanceof MailServerProblem) throw error;
    throw unreachable(credentials.settings.imapHost, trial.signal.reason ?? error, 'imapHost');
  } finally {
    clearTimeout(timer);
    trial.abort();
  }
}

async function tryMailbox(config: Config, credentials: Credentials) {
  const [imap, smtp] = await Promise.allSettled([
    surveyInbox(config, credentials),
    trySmtp(config, credentials),
  ]);
  const refusal = ({ message, field }: MailServerProblem) => invalid(message, field);
  if (imap.status === 'rejected') throw refusal(imap.reason as MailServerProblem);
  if (smtp.status === 'rejected') throw refusal(smtp.reason as MailServerProblem);
  return imap.value;
}

const isSameLogin = (a: MailboxSettings, b: MailboxSettings) =>
  loginOf(a).toLowerCase() === loginOf(b).toLowerCase();

/** Two channels on one mailbox would bring in every mail twice. */
async function refuseTwin({ db, workspaceId }: Tx, id: string, settings: MailboxSettings): Promise<void> {
  const others = await db
    .selectFrom('channelSettings')
    .innerJoin('mailboxes', 'mailboxes.id', 'channelSettings.id')
    .select('settings')
    .where('mailboxes.workspaceId', '=', workspaceId)
    .where('mailboxes.id', '<>', id)
    .$narrowType<{ settings: MailboxSettings }>()
    .execute();
  if (
    others.some(({ settings: other }) => other.imapHost === settings.imapHost && isSameLogin(other, settings))
  )
    throw conflict('already_connected', 'This mailbox is already connected', { field: 'address' });
}

export const mailboxDriver: ChannelDriver = {
  fields: Object.keys(mailboxInput.fields),

  async prepare(scope, input, current) {
    const before = current && (await findSettings<MailboxSettings>(scope, current.id));
    // The stored password is never reused, or changing the host would be a way to read it.
    const { password, ...given } = mailboxInput.validateSync({ ...before, ...input }, { stripUnknown: true });
    const { username = null, imapPort = IMAPS_PORT, smtpPort = SMTPS_PORT } = given;
    const settings = { ...given, username, imapPort, smtpPort };
    const survey = await tryMailbox(scope.services.config, { settings, secret: password });

    return async (tx, id) => {
      await refuseTwin(tx, id, settings);
      await saveSettings(tx, id, settings, password);
      // The same account, perhaps on a new host: what arrived while it was out of reach must still come in.
      if (before && isSameLogin(before, settings)) return rewind(tx, id);
      await rewind(tx, id, survey.since);
      for (const key of survey.keys) await takeReceipt(tx, id, key);
    };
  },

  describe: async (scope, { id }) => ({
    kind: 'mailbox',
    ...(await getSettings<MailboxSettings>(scope, id)),
  }),
  send: sendReply,
};
