import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

export const MAIL_PASSWORD = 'correct-horse-battery';

export interface SentMail extends ParsedMail {
  raw: string;
  recipients: string[];
}

/** An SMTP server on a free loopback port, for the length of the test. */
export async function startSmtp(options: SMTPServerOptions = {}) {
  const smtp = {
    port: 0,
    sent: [] as SentMail[],
    logins: 0,
    /** SMTP codes with which to refuse the next recipients. */
    refusals: [] as number[],
  };
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    logger: false,
    onAuth({ username, password }, _session, answer) {
      smtp.logins += 1;
      answer(password === MAIL_PASSWORD ? null : new Error('Wrong password'), { user: username });
    },
    onRcptTo(_address, _session, answer) {
      const responseCode = smtp.refusals.shift();
      answer(responseCode ? Object.assign(new Error('Mailbox unavailable'), { responseCode }) : null);
    },
    async onData(stream, { envelope }, answer) {
      const source = await buffer(stream);
      const recipients = envelope.rcptTo.map(({ address }) => address);
      smtp.sent.push({ ...(await simpleParser(source)), raw: source.toString(), recipients });
      answer();
    },
    ...options,
  });
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  await once(listener, 'listening');
  smtp.port = (listener.address() as AddressInfo).port;
  return smtp;
}

/** A mail's source. A header that is given as undefined is left out. */
export function mailOf(body: string, headers: Record<string, string | undefined> = {}): Buffer {
  const lines = Object.entries({
    From: 'Ines Duarte <ines@customer.example>',
    To: 'help@shop.example',
    Subject: 'My fern',
    Date: new Date().toUTCString(),
    'Message-ID': `<${randomUUID()}@customer.example>`,
    'Content-Type': 'text/plain; charset=utf-8',
    ...headers,
  }).flatMap(([name, value]) => (value === undefined ? [] : `${name}: ${value}`));
  return Buffer.from([...lines, '', ...body.split('\n')].join('\r\n'));
}
