import type { FastifyRequest } from 'fastify';
import { APP_SCHEME, WEB_SIGNED_IN_PATH } from '@support/domain';
import type { Services } from '../../core';
import { isOwnAddress } from '../../pages';

export interface ReturnAddress {
  /** With no query. */
  address: string;
  /** What the page's content policy must allow for the browser to get there. */
  source?: string;
}

/** Where a sign-in's code may be sent: the web workspace, the phone app, or an address that the operator lists. */
export function allowedReturn(
  services: Services,
  request: FastifyRequest,
  returnTo: string,
): ReturnAddress | undefined {
  if (!URL.canParse(returnTo) || /[?#]/.test(returnTo)) return undefined;
  const url = new URL(returnTo);
  // As a path, so that whatever the Host header said, the code stays on the site that took the password.
  if (url.pathname === WEB_SIGNED_IN_PATH && isOwnAddress(services, request, url))
    return { address: url.pathname };
  if (url.protocol !== `${APP_SCHEME}:` && !services.config.extraReturnUrls.includes(returnTo))
    return undefined;
  return { address: url.href, source: url.origin === 'null' ? url.protocol : url.origin };
}
