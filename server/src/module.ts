import type { FastifyInstance } from 'fastify';
import type { Reaction, Runtime } from './core';
import type { Route } from './http';
import type { JobHandler } from './jobs';
import type { SocketListener } from './realtime';

/** What one subject adds to the server. */
export interface Module {
  routes?: Route[];
  reactions?: Reaction[];
  jobs?: JobHandler[];
  onMemberSocket?: SocketListener;
  /** For what is not JSON: hosted pages, raw bodies, another socket namespace. */
  plugin?(app: FastifyInstance, runtime: Runtime): Promise<void> | void;
  /** Background work. It returns what stops it. */
  start?(runtime: Runtime): () => Promise<void>;
}
