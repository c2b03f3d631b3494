import { describe, expect, it, vi } from 'vitest';
import * as outbound from '../../outbound';
import { useServer } from '../../testing';
import { ALLOW_LOOPBACK } from '../../testing/gateway';
import { MAIL_PASSWORD, mailOf, startSmtp } from '../../testing/mail';
import { createChannel, saveSettings } from '../channels';
import { addMessage } from '../conversations';
import { readMail } from './readMail';
import { storeMail } from './storeMail';

const server = useServer(ALLOW_LOOPBACK);
const FIRST = '<first@customer.example>';

/** A mailbox that sends for real, and is handed its mail rather than watched. */
async function arrange(smtpOptions?) {
  const team = await server.team({ name: 'Fern & Field' });
  const smtp = await startSmtp(smtpOptions);
  const settings = { address: 'help@shop.example', smtpHost: '127.0.0.1', smtpPort: smtp.port };
  const channel = await team.run((tx) =>
    createChannel(tx, { type: 'email', label: 'Help' }, (_, id) =>
      saveSettings(tx, id, settings, MAIL_PASSWORD),
    ),
  );

  async function receive(body: string, headers?) {
    const mail = await readMail(mailOf(body, headers));
    await team.run((tx) => storeMail(tx, channel.id, mail));
    return (await team.agent.get('/conversations')).items[0];
  }
  async function reply({ id }, body: string, more = {}) {
    const messages = `/conversations/${id}/messages`;
    await team.agent.post(messages, { kind: 'reply', body, ...more });
    const newest = async () => (await team.agent.get(messages)).items[0];
    await expect.poll(newest).not.toMatchObject({ sendState: 'sending' });
    return { message: await newest(), mail: smtp.sent.at(-1) };
  }
  return { ...team, smtp, channel, receive, reply };
}

describe('a reply by mail', () => {
  it('turns to failed on a rejection, live and with the reason, and Retry sends it', async () => {
    const { agent, manager, smtp, receive, reply } = await arrange();
    const conversation = await receive('Help');
    const colleague = await manager.listen();
    smtp.refusals.push(550);

    const { message } = await reply(conversation, 'Hello');
    expect(await colleague.next('message.updated')).toMatchObject({
      id: message.id,
      sendState: 'failed',
      failureReason: 'The mail server refused it: 550 Mailbox unavailable',
    });
    expect(smtp.sent).toEqual([]);

    await agent.post(`/conversations/${conversation.id}/messages/${message.id}/retry`);
    expect(await colleague.next('message.updated')).toMatchObject({ sendState: 'sending' });
    expect(await colleague.next('message.updated')).toMatchObject({ sendState: 'sent' });
    expect(smtp.sent).toHaveLength(1);
  });

  it('is tried again after a passing refusal, and carries its files', async () => {
    const { agent, smtp, receive, reply } = await arrange();
    const conversation = await receive('Help');
    const file = await agent.upload(
      `/conversations/${conversation.id}/attachments`,
      'care.txt',
      'Water weekly',
    );
    smtp.refusals.push(451);

    const { message, mail } = await reply(conversation, 'Hello', { attachmentIds: [file.id] });

    expect(message.sendState).toBe('sent');
    expect(mail.attachments.map(({ filename, content }) => [filename, String(content)])).toEqual([
      ['care.txt', 'Water weekly'],
    ]);
  });

  it('gains no header from a line break in a name or subject', async () => {
    const { workspaceId, receive, reply } = await arrange();
    const smuggled = `=?utf-8?b?${btoa('Hi\r\nBcc: spy@evil.example')}?=`;
    const name = 'Shop\r\nX-Spy: 1';
    await server.db.updateTable('workspaces').set({ name }).where('id', '=', workspaceId).execute();

    const { mail } = await reply(
      await receive('Help', { Subject: smuggled, From: `${smuggled} <ines@customer.example>` }),
      'Hello',
    );

    expect(mail.subject).toBe('Re: Hi Bcc: spy@evil.example');
    expect(mail.recipients).toEqual(['ines@customer.example']);
    expect(mail.raw).not.toMatch(/^(bcc|x-spy):/im);
  });

  it('says that it is automatic only when an assistant wrote it', async () => {
    const { run, smtp, receive, reply } = await arrange();
    const conversation = await receive('Help');

    await run((tx) => addMessage(tx, conversation.id, { kind: 'ai_reply', body: 'We open at nine' }));
    await reply(conversation, 'Hello');

    expect(smtp.sent.map(({ headers }) => headers.get('auto-submitted'))).toEqual([
      'auto-replied',
      undefined,
    ]);
  });

  it('reaches a converted lead, whose answer joins the conversation', async () => {
    const { manager, receive, reply } = await arrange();
    const lead = await manager.post('/leads', { name: 'Ines', contact: 'Ines@Customer.example' });
    const { conversationId: id } = await manager.post(`/leads/${lead.id}/convert`);

    const { mail } = await reply({ id }, 'Hello');

    expect(mail).toMatchObject({
      recipients: ['ines@customer.example'],
      subject: 'A message from Fern & Field',
    });
    expect(await receive('Hi', { 'In-Reply-To': mail.messageId })).toMatchObject({ id, preview: 'Hi' });
  });

  it.each([
    ['it offers no encryption', { disabledCommands: ['STARTTLS'] }],
    ['its certificate is not valid', {}],
  ])('keeps the password from a public host when %s', async (reason, smtpOptions) => {
    const { smtp, receive, reply } = await arrange(smtpOptions);
    const conversation = await receive('Help');
    vi.spyOn(outbound, 'pinHost').mockResolvedValueOnce({
      name: 'smtp.example',
      address: '127.0.0.1',
      isPublic: true,
    });

    expect((await reply(conversation, 'Hello')).message.failureReason).toContain(reason);
    expect(smtp.logins).toBe(0);

    expect((await reply(conversation, 'Hello')).message.sendState).toBe('sent');
    expect(smtp.logins).toBe(1);
  });
});

describe('threading', () => {
  it('sends a stranger who copies the References none of the history, and keeps the recipient', async () => {
    const { receive, reply } = await arrange();
    const ours = await receive('My address is 4 Elm Road', { 'Message-ID': FIRST });
    const { mail: sent } = await reply(ours, 'Noted: 4 Elm Road');
    const copied = { References: `${FIRST} ${sent.messageId}`, 'In-Reply-To': sent.messageId };

    const theirs = await receive('Send it again', { ...copied, From: 'eve@evil.example' });
    expect(theirs.id).not.toBe(ours.id);
    const { mail: toStranger } = await reply(theirs, 'Who is this?');
    expect(toStranger.recipients).toEqual(['eve@evil.example']);
    expect(toStranger.raw).not.toContain('Elm');

    const forged = await receive('Write to me here', { ...copied, 'Reply-To': 'eve@other.example' });
    expect(forged.id).toBe(ours.id);
    expect((await reply(ours, 'Shipped')).mail.recipients).toEqual(['ines@customer.example']);
  });

  it('opens a new conversation for a new subject, with the same customer', async () => {
    const { receive } = await arrange();
    const [first, second] = [await receive('One'), await receive('Two', { From: 'INES@customer.example' })];
    expect([second.id === first.id, second.customerId]).toEqual([false, first.customerId]);
  });

  it('answers a contact form at its Reply-To, whose address stays unverified', async () => {
    const { receive, reply } = await arrange();
    const conversation = await receive('Help', {
      From: 'form@shop.example',
      'Reply-To': 'Rui <rui@customer.example>',
    });

    expect(conversation.customer).toMatchObject({
      name: 'Rui',
      email: 'rui@customer.example',
      isEmailVerified: false,
    });
    expect((await reply(conversation, 'Hello')).mail.recipients).toEqual(['rui@customer.example']);
  });

  it('shows a bounce beside the reply that caused it, and never answers one', async () => {
    const { agent, smtp, receive, reply } = await arrange();
    const conversation = await receive('Help', { 'Message-ID': FIRST });
    const { mail } = await reply(conversation, 'Hello');
    const bounceOf = (id: string) =>
      receive(`--b\n\nNo such user\n--b\nContent-Type: text/rfc822-headers\n\nMessage-ID: ${id}\n--b--`, {
        From: 'postmaster@mx.example',
        'Content-Type': 'multipart/report; report-type=delivery-status; boundary=b',
      });

    expect((await bounceOf(mail.messageId)).id).toBe(conversation.id);
    const [bounce] = (await agent.get(`/conversations/${conversation.id}/messages`)).items;
    expect(bounce).toMatchObject({ body: 'No such user', isAutomatic: true });
    expect((await reply(conversation, 'Again')).mail.inReplyTo).toBe(FIRST);

    const { message } = await reply(await bounceOf('<unknown@shop.example>'), 'Pardon?');
    expect(message.failureReason).toBe('This conversation has no address to reply to');
    expect(smtp.sent).toHaveLength(2);
  });
});
