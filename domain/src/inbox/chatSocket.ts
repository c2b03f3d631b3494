/** A visitor's Socket.IO namespace. The handshake's `auth` is `{ channelId, token }`. */
export const CHAT_NAMESPACE = '/chat';

/** Its only event, which carries a `CustomerMessage` of the visitor's own conversation. */
export const CHAT_MESSAGE = 'message.created';
