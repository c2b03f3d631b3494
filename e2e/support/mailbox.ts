import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import type { TestMember } from '../../server/src/testing';
import { MAIL_PASSWORD, mailOf, startSmtp } from '../../server/src/testing/mail';
import { startDovecot } from './dovecot';

/** One Dovecot for the test file, and from it a new mailbox, with an SMTP server, for each test. */
export function useMailboxes() {
  const dovecot = {} as Awaited<ReturnType<typeof startDovecot>>;
  beforeAll(async () => void Object.assign(dovecot, await startDovecot(MAIL_PASSWORD)));
  afterAll(() => dovecot.remove());

  async function newMailbox() {
    const address = `${randomUUID()}@shop.example`;
    const smtp = await startSmtp();
    return {
      smtp,
      address,
      settings: {
        type: 'email',
        address,
        password: MAIL_PASSWORD,
        imapHost: '127.0.0.1',
        imapPort: dovecot.port,
        smtpHost: '127.0.0.1',
        smtpPort: smtp.port,
      },
      arrive: (...mail: Parameters<typeof mailOf>) => dovecot.deliver(address, mailOf(...mail)),
    };
  }
  return { dovecot, newMailbox };
}

/** The last line of each conversation, oldest first. */
export async function previews(member: Pick<TestMember, 'get'>): Promise<string[]> {
  const { items } = (await member.get('/conversations')) as { items: { preview: string }[] };
  return items.map(({ preview }) => preview).reverse();
}
