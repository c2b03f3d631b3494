import type { FastifyRequest } from 'fastify';
import type { Admission, Runtime, SignIn } from '../core';

/** How bearer tokens are read. The modules that own the tokens supply it; each throws a refusal. */
export interface Gate {
  identify(runtime: Runtime, token: string): Promise<SignIn>;
  admit(runtime: Runtime, token: string, workspaceId: string): Promise<Admission>;
}

export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Anything else cannot name a record, and is kept away from the database. */
export const ID_PATTERN = /^[\w-]{1,64}$/;
