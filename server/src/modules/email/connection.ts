import { isIP } from 'node:net';
import { excerpt, type MailboxSettings } from '@support/domain';
import { explainFailure, type PinnedHost } from '../../outbound';

export interface Credentials {
  settings: MailboxSettings;
  secret: string;
}

/** Short enough that trying a mailbox ends before the app stops waiting. */
const CONNECT_MS = 6000;

export const loginOf = ({ username, address }: MailboxSettings): string => username ?? address;

/**
 * The options that imapflow and nodemailer share. Only on a private address that the operator allowed may
 * STARTTLS be missing, and since plain text is accepted there, so is a certificate of the host's own making.
 */
export function connectionOptions(host: PinnedHost, port: number, secure: boolean, credentials: Credentials) {
  const needsTls = secure || host.isPublic;
  return {
    needsStartTls: needsTls && !secure,
    host: host.address,
    servername: isIP(host.name) ? undefined : host.name,
    port,
    secure,
    tls: { rejectUnauthorized: needsTls },
    auth: { user: loginOf(credentials.settings), pass: credentials.secret },
    connectionTimeout: CONNECT_MS,
    greetingTimeout: CONNECT_MS,
  };
}

/** A mail server's refusal or absence, in words for a member. `field` is the setting most likely at fault. */
export class MailServerProblem extends Error {
  constructor(
    message: string,
    readonly field: 'password' | 'imapHost' | 'smtpHost',
  ) {
    super(message);
  }
}

export const wrongLogin = (host: string) =>
  new MailServerProblem(`${host} did not accept the user name and password.`, 'password');

export const unreachable = (host: string, error: unknown, field: MailServerProblem['field']) =>
  new MailServerProblem(explainFailure(host, error), field);

export const quoteServer = (answer: string): string => excerpt(answer.replace(/\p{Cc}/gu, ' '), 200);
