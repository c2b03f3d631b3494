export { admitMemberSockets, handshakeError, type SocketListener } from './members';
export { createSockets } from './sockets';
