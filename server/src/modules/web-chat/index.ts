import { on } from '../../core';
import { periodically } from '../../jobs';
import type { Module } from '../../module';
import { messageAdded } from '../conversations';
import { serveChatPages } from './pages';
import { routes } from './routes';
import { admitVisitorSockets, tellVisitor } from './sockets';
import { forgetSilentVisitors } from './visitors';

export const webChatModule: Module = {
  routes,
  reactions: [on(messageAdded, tellVisitor)],
  plugin(app, runtime) {
    serveChatPages(app, runtime);
    admitVisitorSockets(runtime);
  },
  start: periodically(60 * 60_000, forgetSilentVisitors),
};
