import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Namespace, Server } from 'socket.io';

/** Carries live events between the servers of one database. */
export function relayThroughPostgres(io: Server, pool: Pool, log: Logger): void {
  const namespaces: Namespace[] = [io.sockets];
  io.on('new_namespace', (namespace) => namespaces.push(namespace));
  let hasMissedEvents = false;

  /** Each client then connects again, is admitted with the access that it has by now, and fetches anew. */
  function readmitEveryone(): void {
    for (const { sockets } of namespaces) for (const socket of sockets.values()) socket.conn.close();
  }

  /** The adapter asks for a connection only to listen on it, and again when that one is lost. */
  async function connect(): Promise<PoolClient> {
    const listener = await pool.connect();
    // The adapter sends one LISTEN for each namespace, and the connection drains after each.
    let unanswered = namespaces.length;
    if (hasMissedEvents) listener.on('drain', () => --unanswered === 0 && readmitEveryone());
    return listener.once('end', () => {
      hasMissedEvents = true;
      // The adapter never gives a lost connection back, and the pool would wait for it forever.
      listener.release(true);
    });
  }

  const errorHandler = (err: Error) => log.warn({ err }, 'A live event was not relayed');
  io.adapter(createAdapter({ query: pool.query.bind(pool), connect } as Pool, { errorHandler }));
}
