import type { AxiosInstance } from 'axios';
import type { Config } from '../config';
import { AddressRefused, classifyAddress } from './addresses';

const TIMEOUT_MS = 15_000;
const MAX_ANSWER_BYTES = 5 * 1024 * 1024;

/**
 * An HTTP client for addresses that members enter. The check sits where each socket opens, so it covers
 * every redirect, and a name that resolves differently the second time. A request that it stops fails
 * with an `AddressRefused` as its `cause`.
 */
export async function guardedHttp(config: Pick<Config, 'allowedPrivateRanges'>): Promise<AxiosInstance> {
  const [{ default: axios }, agents] = await Promise.all([
    import('axios'),
    import('request-filtering-agent'),
  ]);
  const guard = {
    // The filter alone decides, so that HTTP and mail follow one rule.
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    filter(address: string, { host }: { host?: string }) {
      if (classifyAddress(address, config.allowedPrivateRanges) !== 'refused') return true;
      throw new AddressRefused(host ?? address);
    },
  };
  const client = axios.create({
    adapter: 'http',
    httpAgent: new agents.RequestFilteringHttpAgent(guard),
    httpsAgent: new agents.RequestFilteringHttpsAgent(guard),
    // A proxy from the environment would open the connection in the guard's place.
    proxy: false,
    maxRedirects: 5,
    maxContentLength: MAX_ANSWER_BYTES,
    timeout: TIMEOUT_MS,
  });
  // axios's own timeout never ends an answer that keeps trickling in.
  client.interceptors.request.use((request) => {
    request.signal ??= AbortSignal.timeout(2 * (request.timeout ?? TIMEOUT_MS));
    return request;
  });
  return client;
}
