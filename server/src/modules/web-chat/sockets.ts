import type { Socket } from 'socket.io';
import { CHAT_MESSAGE, CHAT_NAMESPACE, type Conversation, type Message } from '@support/domain';
import { signedOut, type Runtime, type Tx } from '../../core';
import { ID_PATTERN } from '../../http';
import { handshakeError } from '../../realtime';
import { forCustomer } from '../conversations';
import { admitVisitor } from './visitors';

/** Visitors have a namespace of their own, which the team's events never enter. It only sends. */
export function admitVisitorSockets(runtime: Runtime): void {
  async function admit(socket: Socket): Promise<void> {
    const { token, channelId } = socket.handshake.auth as Record<string, unknown>;
    if (typeof token !== 'string' || typeof channelId !== 'string' || !ID_PATTERN.test(channelId))
      throw signedOut();
    await socket.join((await admitVisitor(runtime, channelId, token)).conversationId);
  }

  runtime.services.io.of(CHAT_NAMESPACE).use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => next(handshakeError(error)),
    );
  });
}

export function tellVisitor(
  tx: Tx,
  { conversation, message }: { conversation: Conversation; message: Message },
): void {
  const shown = conversation.channelType === 'web_chat' && forCustomer(message);
  if (shown)
    tx.afterCommit(() => tx.services.io.of(CHAT_NAMESPACE).to(conversation.id).emit(CHAT_MESSAGE, shown));
}
