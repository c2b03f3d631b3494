import { EventEmitter } from 'node:events';
import { mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { Config } from './config';
import { loadSecrets, type Runtime } from './core';
import { migrate, openDatabase } from './db';
import { createApi, forgetExpiredKeys, registerAssets, registerRoute } from './http';
import { periodically, startJobs } from './jobs';
import { createLog } from './log';
import type { Module } from './module';
import { gate, modules as productModules } from './modules';
import { admitMemberSockets, createSockets } from './realtime';
import { StartupError } from './startupError';

export interface RunningServer extends Runtime {
  /** Where it listens. */
  url: string;
  /** Stops taking work, finishes what is under way and closes the database. */
  close(): Promise<void>;
}

export interface ServerOptions {
  log?: Logger;
  modules?: Module[];
  /** Called before any route is added, so that hooks cover them all. */
  extend?(app: FastifyInstance, runtime: Runtime): void;
}

type Cleanup = () => Promise<unknown> | void;

function urlOf(app: FastifyInstance, { host }: Config): string {
  const { port } = app.server.address() as AddressInfo;
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

async function listen(app: FastifyInstance, { host, port }: Config): Promise<void> {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what uses it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`,
    );
  }
}

async function claimDataDir({ dataDir, databaseUrl }: Config): Promise<Cleanup | undefined> {
  if (dataDir === null) return undefined;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new StartupError(`Cannot use DATA_DIR ${dataDir} (${(error as NodeJS.ErrnoException).code}).`);
  }
  return databaseUrl ? undefined : (await import('./db/sqlite')).lockDataDir(dataDir);
}

export async function startServer(config: Config, options: ServerOptions = {}): Promise<RunningServer> {
  const { log = createLog(config.logLevel), modules = productModules } = options;
  const cleanups: (Cleanup | undefined)[] = [];
  const close = async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup?.();
  };

  try {
    cleanups.push(await claimDataDir(config));
    const { db, pool } = await openDatabase(config, log);
    cleanups.push(() => db.destroy());
    await migrate(db);

    const app = await createApi(
      config,
      log.child({}, { level: log.isLevelEnabled('warn') ? 'warn' : log.level }),
    );
    const io = await createSockets(app.server, pool, log);
    cleanups.push(() => io.close());

    const runtime: Runtime = {
      db,
      services: {
        config,
        log,
        io,
        secrets: loadSecrets(config),
        origin: () => config.publicUrl ?? url,
        jobBell: new EventEmitter(),
        reactions: modules.flatMap((module) => module.reactions ?? []),
      },
    };

    options.extend?.(app, runtime);
    await registerAssets(app, config);
    for (const { routes = [], plugin } of modules) {
      for (const route of routes) registerRoute(app, runtime, gate, route);
      if (plugin) await app.register(async (scoped) => plugin(scoped, runtime));
    }
    const listeners = modules.flatMap((module) => module.onMemberSocket ?? []);
    admitMemberSockets(runtime, gate, listeners);

    await listen(app, config);
    const url = urlOf(app, config);
    const jobs = modules.flatMap((module) => module.jobs ?? []);
    cleanups.push(await startJobs(runtime, jobs), periodically(60_000, forgetExpiredKeys)(runtime));
    cleanups.push(...modules.map((module) => module.start?.(runtime)));

    // Closing the transport, rather than the socket, tells each client to keep trying to reconnect.
    cleanups.push(() => Promise.all([app.close(), io.engine.close()]));
    return { ...runtime, url, close };
  } catch (error) {
    await close();
    throw error;
  }
}
