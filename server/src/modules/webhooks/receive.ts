import { internationalNumber, type GatewayMessage } from '@support/domain';
import { conflict, runCommand, type Scope, type Tx } from '../../core';
import { prepareAttachment, storeAttachment } from '../attachments';
import { lockChannel, takeReceipt, type ChannelRow } from '../channels';
import { addMessage, openConversation } from '../conversations';
import { createCustomer } from '../customers';

/** A contact has one conversation on a channel, as in the messaging apps themselves. */
async function conversationWith(tx: Tx, channel: ChannelRow, from: GatewayMessage['from']): Promise<string> {
  // WhatsApp's id is the number without its plus, while a converted lead's has one.
  const phone = channel.type === 'whatsapp' ? internationalNumber(from.id.replace(/^\+?/, '+')) : null;
  const known = await tx.db
    .selectFrom('conversations')
    .select('id')
    .where('channelId', '=', channel.id)
    .where('recipient', 'in', [from.id, phone ?? from.id])
    .orderBy('lastMessageAt', 'desc')
    .executeTakeFirst();
  if (known) return known.id;
  const customer = await createCustomer(tx, { name: from.name, phone });
  return (await openConversation(tx, { customer, channel, recipient: from.id })).id;
}

export async function receive(scope: Scope, channelId: string, message: GatewayMessage) {
  const files = await Promise.all(
    (message.attachments ?? []).map(({ name, mimeType, data }) =>
      prepareAttachment({ name, mimeType: mimeType ?? '', bytes: Buffer.from(data, 'base64') }),
    ),
  );

  return runCommand(scope, async (tx) => {
    // So that a new contact's first two messages cannot each open a conversation.
    const channel = await lockChannel(tx, channelId);
    if (channel.status === 'disabled') throw conflict('channel_disabled', 'This channel is disabled');
    if (!(await takeReceipt(tx, channelId, message.id))) return { duplicate: true };

    const conversationId = await conversationWith(tx, channel, message.from);
    const attachments = await Promise.all(files.map((file) => storeAttachment(tx, conversationId, file)));
    await addMessage(tx, conversationId, { kind: 'customer', body: message.text ?? '', attachments });
    return { duplicate: false };
  });
}
