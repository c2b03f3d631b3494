import type { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';
import {
  can,
  type LiveEvent,
  type Permission,
  type Standing,
  type User,
  type Workspace,
} from '@support/domain';
import type { Config } from '../config';
import type { Db } from '../db';
import { forbidden } from './refusal';
import type { Secrets } from './secrets';

export interface Services {
  config: Config;
  log: Logger;
  secrets: Secrets;
  io: SocketServer;
  /** The origin to put in links. */
  origin(): string;
  /** Tells this process's job runner that a kind has new work. */
  jobBell: EventEmitter<{ ring: [kind: string] }>;
  reactions: readonly Reaction[];
}

export interface Runtime {
  db: Db;
  services: Services;
}

export interface Actor {
  kind: 'member' | 'shop' | 'visitor' | 'system';
  id: string;
  name: string;
}

export const SYSTEM: Actor = { kind: 'system', id: 'system', name: 'Support Workspace' };

/** Every query and command takes one, and filters by its `workspaceId`. */
export interface Scope extends Runtime {
  workspaceId: string;
  actor: Actor;
}

export interface SignIn {
  sessionId: string;
  user: User;
}

/** What a bearer token is in one workspace. */
export interface Admission {
  actor: Actor;
  standing: Standing;
  workspace: Workspace;
  /** Missing for an API key. */
  session?: { id: string; expiresAt: string };
}

export type CallerScope = Scope & Admission;

/** Work that is stored with a command and done after it. */
export interface JobKind<Payload = unknown> {
  name: string;
  readonly payload?: Payload;
}

/** News that one module raises and others react to, inside the same transaction. */
export interface Signal<Payload = unknown> {
  name: string;
  readonly payload?: Payload;
}

export interface Reaction<Payload = unknown> {
  signal: Signal<Payload>;
  react(tx: Tx, payload: Payload): Promise<void> | void;
}

/** A scope inside a command's transaction. */
export interface Tx extends Scope {
  now: string;
  /** Sent to the event's audience once the transaction has committed. */
  emit<Payload>(event: LiveEvent<Payload>, payload: Payload): void;
  enqueue<Payload>(kind: JobKind<Payload>, payload: Payload, runAt?: string): Promise<void>;
  raise<Payload>(signal: Signal<Payload>, payload: Payload): Promise<void>;
  afterCommit(action: () => void): void;
}

export type CallerTx = CallerScope & Tx;

export function scopeOf({ db, services }: Runtime, workspaceId: string, actor: Actor = SYSTEM): Scope {
  return { db, services, workspaceId, actor };
}

export function memberIdOf({ actor }: Scope): string | null {
  return actor.kind === 'member' ? actor.id : null;
}

/** For the part of a request that needs more than its route's permission. */
export function demand({ standing }: Admission, permission: Permission): void {
  if (!can(standing, permission)) throw forbidden();
}

export const defineSignal = <Payload>(name: string): Signal<Payload> => ({ name });

export function on<Payload>(signal: Signal<Payload>, react: Reaction<Payload>['react']): Reaction<Payload> {
  return { signal, react };
}

/** State that a module keeps in memory, once for each running server. */
export function perServer<State extends object>(create: (services: Services) => State) {
  const states = new WeakMap<Services, State>();
  return (services: Services): State => {
    const state = states.get(services) ?? create(services);
    states.set(services, state);
    return state;
  };
}
