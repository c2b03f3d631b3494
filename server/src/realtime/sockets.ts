import type { Server as HttpServer } from 'node:http';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

export async function createSockets(http: HttpServer, pool: Pool | undefined, log: Logger): Promise<Server> {
  const io = new Server(http, { serveClient: false, maxHttpBufferSize: 16 * 1024 });
  if (pool) (await import('./relay')).relayThroughPostgres(io, pool, log);
  return io;
}
