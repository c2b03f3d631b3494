import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';
import { invalid, Refusal } from '../core';

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof ValidationError) {
    const field = error.path || undefined;
    const isMissing = error.type === 'optionality' || error.type === 'nullable';
    if (isMissing && !field) return invalid('Send the fields as a JSON object');
    return invalid(error.message, field);
  }
  if (error.validationContext) return invalid('The request could not be read');

  const status = error.statusCode ?? 500;
  if (status === 413) {
    const message = `A request can be at most ${Math.floor(request.routeOptions.bodyLimit / 1024)} kB`;
    return new Refusal(status, { code: 'too_large', message });
  }
  if (status === 429) return new Refusal(status, { code: 'rate_limited', message: error.message });
  return status < 500 ? new Refusal(status, { code: 'invalid', message: error.message }) : undefined;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error, request);
  // The route's pattern, since a real URL can hold a one-time token or a search.
  if (!refusal) request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  void reply
    .status(refusal?.status ?? 500)
    .type('application/json')
    .send(
      refusal?.body ?? { code: 'server_error', message: 'Something went wrong on the server. Try again.' },
    );
}
