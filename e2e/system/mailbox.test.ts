import { describe, expect, it, onTestFinished, vi } from 'vitest';
import * as outbound from '../../server/src/outbound';
import { useServer } from '../../server/src/testing';
import { ALLOW_LOOPBACK } from '../../server/src/testing/gateway';
import { MAIL_PASSWORD, mailOf, startSmtp } from '../../server/src/testing/mail';
import { previews, useMailboxes } from '../support/mailbox';

const { dovecot, newMailbox } = useMailboxes();
const server = useServer(ALLOW_LOOPBACK);

async function connect(mailbox?) {
  const team = await server.team({ name: 'Fern & Field' });
  const { settings, ...rest } = mailbox ?? (await newMailbox());
  const channel = `/channels/${(await team.manager.post('/channels', settings)).id}`;
  return { ...team, ...rest, settings, channel, inbox: () => previews(team.agent) };
}

describe('a mailbox on Dovecot', () => {
  it('carries a conversation both ways, threaded, and no note', async () => {
    const { agent, smtp, address, arrive, inbox } = await connect();
    const [first, second] = ['<first@customer.example>', '<second@customer.example>'];

    await arrive('My fern is brown', { 'Message-ID': first });
    await expect.poll(inbox).toEqual(['My fern is brown']);
    const [conversation] = (await agent.get('/conversations')).items;
    expect(conversation).toMatchObject({
      channelType: 'email',
      subject: 'My fern',
      customer: { name: 'Ines Duarte', email: 'ines@customer.example', isEmailVerified: true },
    });

    const messages = `/conversations/${conversation.id}/messages`;
    await agent.post(messages, { kind: 'note', body: 'Overwatered, surely' });
    await agent.post(messages, { kind: 'reply', body: 'Is it dry?' });
    await expect.poll(() => smtp.sent).toHaveLength(1);
    const [reply] = smtp.sent;
    expect(reply).toMatchObject({
      recipients: ['ines@customer.example'],
      from: { value: [{ name: 'Fern & Field', address }] },
      subject: 'Re: My fern',
      inReplyTo: first,
      references: first,
    });

    const answer = 'Yes\n\nOn 4 Jan 2027, Shop wrote:\n> Is it dry?';
    const threaded = { 'In-Reply-To': reply.messageId, References: `${first} ${reply.messageId}` };
    await arrive(answer, { ...threaded, Subject: reply.subject, 'Message-ID': second });
    await expect.poll(inbox).toEqual(['Yes']);
    const [joined] = (await agent.get(messages)).items;
    expect(await agent.get(`${messages}/${joined.id}/original`)).toEqual({ text: answer });

    await agent.post(messages, { kind: 'reply', body: 'Then water it' });
    await expect.poll(() => smtp.sent).toHaveLength(2);
    expect(smtp.sent[1]).toMatchObject({
      subject: 'Re: My fern',
      inReplyTo: second,
      references: [first, reply.messageId, second],
    });
    expect(smtp.sent.map(({ text }) => text.trim())).toEqual(['Is it dry?', 'Then water it']);
    expect(smtp.sent.map(({ raw }) => raw).join()).not.toContain('Overwatered');
    expect(await dovecot.status(address)).toMatchObject({ messages: 2, unseen: 2 });
  });

  it('brings in once what arrived while it was disabled, also under new UIDs, and nothing from before', async () => {
    const mailbox = await newMailbox();
    await dovecot.deliver(mailbox.address, mailOf('Last year'), new Date(Date.now() - 365 * 86_400_000));
    await mailbox.arrive('Just before');
    const { manager, channel, address, arrive, inbox } = await connect(mailbox);
    await arrive('One', { 'Message-ID': undefined });
    await expect.poll(inbox).toEqual(['One']);

    await manager.patch(channel, { status: 'disabled' });
    await arrive('Two');
    const before = await dovecot.status(address);
    await dovecot.stop();
    dovecot.loseIndex(address);
    await dovecot.start();
    expect((await dovecot.status(address)).uidValidity).not.toBe(before.uidValidity);
    expect(await inbox()).toEqual(['One']);

    await manager.patch(channel, { status: 'connected' });
    await arrive('Three');
    await expect.poll(inbox).toEqual(['One', 'Two', 'Three']);
  });

  it('shows an unreadable and an oversized mail as such, and goes on', async () => {
    const { arrive, inbox } = await connect();

    await arrive('lost', { 'Content-Type': 'multipart/mixed; boundary=b' });
    await arrive(`${'x'.repeat(998)}\n`.repeat(43_000));
    await arrive('Fine');

    await expect
      .poll(inbox)
      .toEqual([
        '[This mail could not be read. Open it in the mailbox.]',
        '[This mail is larger than 40 MB. Open it in the mailbox.]',
        'Fine',
      ]);
  });

  it('shows an error while the mail server is away, and reconnects by itself', async () => {
    const { manager, channel, arrive, inbox } = await connect();

    await dovecot.stop();
    const statusReason = 'Could not connect to 127.0.0.1: it refused the connection.';
    await expect.poll(() => manager.get(channel)).toMatchObject({ status: 'error', statusReason });

    await dovecot.start();
    await arrive('Back');
    await expect.poll(() => manager.get(channel)).toMatchObject({ status: 'connected', statusReason: null });
    await expect.poll(inbox).toEqual(['Back']);
  });
});

describe('saving a mailbox', () => {
  it('tries both servers first, and names the setting at fault', async () => {
    const { manager } = await server.team();
    const { settings } = await newMailbox();
    const refusing = await startSmtp({ onConnect: (_session, answer) => answer(new Error('Go away')) });
    const save = (change) => manager.post('/channels', { ...settings, ...change });

    await expect(save({ password: 'wrong' })).rejects.toMatchObject({ status: 400, field: 'password' });
    await expect(save({ smtpPort: refusing.port })).rejects.toMatchObject({ status: 400, field: 'smtpHost' });
    expect((await manager.get('/channels')).items).toEqual([]);

    expect(await save({})).toMatchObject({ label: settings.address, status: 'connected' });
    await expect(save({})).rejects.toMatchObject({ status: 409, code: 'already_connected' });
  });

  it('neither stores nor returns the password in the clear', async () => {
    const { manager, channel, address } = await connect();
    const tables = ['channelSettings', 'channels', 'activity', 'idempotencyKeys'];
    const stored = await Promise.all(
      tables.map((table) => server.db.selectFrom(table).selectAll().execute()),
    );
    const everything = JSON.stringify([
      stored,
      await manager.get(channel),
      await manager.get(`${channel}/setup`),
    ]);

    expect(everything).toContain(address);
    expect(everything).not.toContain(MAIL_PASSWORD);
    await expect(manager.post(`${channel}/secret`, {})).rejects.toMatchObject({ status: 404 });
  });

  it('needs the password for a correction, which loses and repeats no mail', async () => {
    const { manager, channel, arrive, inbox } = await connect();
    await arrive('One');
    await expect.poll(inbox).toEqual(['One']);
    await manager.patch(channel, { status: 'disabled' });
    await arrive('Two');

    const correction = { imapHost: 'localhost', status: 'connected' };
    await expect(manager.patch(channel, correction)).rejects.toMatchObject({ field: 'password' });
    await manager.patch(channel, { ...correction, password: MAIL_PASSWORD });

    expect(await manager.get(`${channel}/setup`)).toMatchObject({ imapHost: 'localhost' });
    await expect.poll(inbox).toEqual(['One', 'Two']);
  });

  it('does not sign in to a public host that offers no encryption', async () => {
    const { manager } = await server.team();
    const { settings } = await newMailbox();
    const { pinHost } = outbound;
    const spy = vi
      .spyOn(outbound, 'pinHost')
      .mockImplementation(async (config, name) =>
        name === 'imap.example' ? { name, address: '127.0.0.1', isPublic: true } : pinHost(config, name),
      );

    onTestFinished(() => spy.mockRestore());
    await expect(manager.post('/channels', { ...settings, imapHost: 'imap.example' })).rejects.toMatchObject({
      field: 'imapHost',
      message: expect.stringContaining('it offers no encryption'),
    });
  });

  describe('with no private range allowed', () => {
    const guarded = useServer();

    it('refuses hosts on this machine', async () => {
      const { settings, smtp } = await newMailbox();
      const saving = (await guarded.team()).manager.post('/channels', settings);
      await expect(saving).rejects.toThrow('127.0.0.1 is not a public address');
      expect(smtp.logins).toBe(0);
    });
  });
});
