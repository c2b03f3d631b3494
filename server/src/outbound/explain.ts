import { AddressRefused } from './addresses';

const CAUSES: [RegExp, string][] = [
  [/ENOTFOUND|EAI_AGAIN|EINVAL/, 'its name was not found'],
  [/ECONNREFUSED/, 'it refused the connection'],
  [/TIMEOUT|TIMEDOUT|ETIMEOUT|ECONNABORTED|ERR_CANCELED/, 'it did not answer in time'],
  [/cert/i, 'its certificate is not valid'],
  [/wrong version number/, 'it does not speak TLS on that port'],
  [/STARTTLS/, 'it offers no encryption'],
];

/** Why a connection to `host` failed, as a sentence for the member who entered it. */
export function explainFailure(host: string, error: unknown): string {
  const { code, message, cause } = error as NodeJS.ErrnoException;
  const refusal = [error, cause].find((candidate) => candidate instanceof AddressRefused);
  if (refusal) return refusal.message;
  const known = CAUSES.find(([pattern]) => pattern.test(`${code} ${message}`));
  return `Could not connect to ${host}: ${known?.[1] ?? 'the connection broke'}.`;
}
