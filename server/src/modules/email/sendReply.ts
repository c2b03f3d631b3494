import { domainToASCII } from 'node:url';
import type { MailboxSettings } from '@support/domain';
import type { Scope } from '../../core';
import { getCredentials, type Parcel } from '../channels';
import { getWorkspace } from '../workspaces';
import { isReplySubject } from './newText';
import { sendMail } from './smtp';
import { parentOf, rememberHeaders } from './threads';

function replySubject(subject: string | null): string {
  return subject && isReplySubject(subject) ? subject : `Re: ${subject ?? ''}`.trim();
}

export async function sendReply(scope: Scope, { channel, recipient, message, files }: Parcel): Promise<void> {
  const credentials = await getCredentials<MailboxSettings>(scope, channel.id);
  const { address } = credentials.settings;
  const { name } = await getWorkspace(scope);
  const parent = await parentOf(scope, message);
  const headers = {
    // The same on every try, so that a mail program shows a repeat only once.
    mailId: `<${message.id}@${domainToASCII(address.slice(address.indexOf('@') + 1))}>`,
    subject: parent ? replySubject(parent.subject) : `A message from ${name}`,
    ancestors: parent?.ancestors ?? [],
  };
  // First, because an answer or a bounce can arrive before the sending is recorded.
  await rememberHeaders(scope, message, headers);

  await sendMail(scope.services.config, credentials, {
    from: { name, address },
    to: { name: '', address: recipient },
    subject: headers.subject,
    messageId: headers.mailId,
    inReplyTo: headers.ancestors.at(-1),
    references: headers.ancestors,
    // Tells the other side's autoresponder to keep quiet (RFC 3834).
    headers: message.kind === 'ai_reply' ? { 'Auto-Submitted': 'auto-replied' } : {},
    text: message.body,
    attachments: files.map((file) => ({
      filename: file.name,
      contentType: file.mimeType,
      content: file.bytes,
    })),
  });
}
