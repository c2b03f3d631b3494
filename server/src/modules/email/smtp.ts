import type { SendMailOptions } from 'nodemailer';
import { SMTPS_PORT } from '@support/domain';
import type { Config } from '../../config';
import { pinHost } from '../../outbound';
import { SendFailure } from '../channels';
import { connectionOptions, quoteServer, unreachable, wrongLogin, type Credentials } from './connection';

interface SmtpError extends Error {
  code?: string;
  response?: string;
  responseCode?: number;
}

async function transportFor(config: Config, credentials: Credentials, socketTimeout: number) {
  const { smtpHost, smtpPort } = credentials.settings;
  const [{ createTransport }, host] = await Promise.all([import('nodemailer'), pinHost(config, smtpHost)]);
  const { needsStartTls, ...options } = connectionOptions(
    host,
    smtpPort,
    smtpPort === SMTPS_PORT,
    credentials,
  );
  return createTransport({
    ...options,
    requireTLS: needsStartTls,
    socketTimeout,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
}

function problemOf({ settings: { smtpHost } }: Credentials, error: unknown) {
  return (error as SmtpError).code === 'EAUTH'
    ? wrongLogin(smtpHost)
    : unreachable(smtpHost, error, 'smtpHost');
}

export async function trySmtp(config: Config, credentials: Credentials): Promise<void> {
  try {
    await (await transportFor(config, credentials, 8000)).verify();
  } catch (error) {
    throw problemOf(credentials, error);
  }
}

export async function sendMail(
  config: Config,
  credentials: Credentials,
  mail: SendMailOptions,
): Promise<void> {
  try {
    await (await transportFor(config, credentials, 60_000)).sendMail(mail);
  } catch (error) {
    const { code, message, response, responseCode = 0 } = error as SmtpError;
    const isAboutMail = response && (code === 'EENVELOPE' || code === 'EMESSAGE');
    const reason = isAboutMail
      ? `The mail server refused it: ${quoteServer(response)}`
      : problemOf(credentials, error).message;
    throw new SendFailure(reason, responseCode >= 500 || /cert/i.test(message));
  }
}
