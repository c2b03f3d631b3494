/**
 * Someone who has just chosen or proved a password on a hosted page should not type it again. The page
 * leaves a one-time cookie and sends them to the app, whose ordinary sign-in then passes straight through.
 */
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SIGN_IN_PAGE, WEB_WELCOME_PATH } from '@support/domain';
import type { Runtime } from '../../core';
import { issueCode, takeCode } from './codes';

const COOKIE = 'welcome';
const COOKIE_OPTIONS = { path: SIGN_IN_PAGE, httpOnly: true, sameSite: 'strict', secure: 'auto' } as const;

/** Gives the address to send the browser to. */
export async function welcome(
  runtime: Runtime,
  reply: FastifyReply,
  userId: string,
  workspaceId: string,
): Promise<string> {
  reply.setCookie(COOKIE, await issueCode(runtime, 'welcome', { userId }), COOKIE_OPTIONS);
  return `${WEB_WELCOME_PATH}?workspace=${workspaceId}`;
}

export async function takeWelcomedUserId(
  runtime: Runtime,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<string | null | undefined> {
  const code = request.cookies[COOKIE];
  if (!code) return undefined;
  reply.clearCookie(COOKIE, COOKIE_OPTIONS);
  return (await takeCode(runtime, 'welcome', code))?.userId;
}
