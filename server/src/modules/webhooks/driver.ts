import { excerpt, gatewayInput, type GatewaySettings } from '@support/domain';
import { invalid, type Scope } from '../../core';
import { explainFailure, guardedHttp, pinHost } from '../../outbound';
import {
  getCredentials,
  getSettings,
  saveSettings,
  SendFailure,
  type ChannelDriver,
  type Parcel,
} from '../channels';
import { newSigningSecret, signedHeaders } from './signature';

export const WEBHOOK_PATH = '/webhooks';

/** Why replies must not go to `url`, if there is a reason. */
async function objectionTo({ services }: Scope, url: string): Promise<string | undefined> {
  if (!URL.canParse(url)) return 'That is not a web address';
  const { hostname, protocol, username, password } = new URL(url);
  if (username || password) return 'Leave the user name and password out. Requests are signed instead.';
  try {
    const { isPublic } = await pinHost(services.config, hostname.replace(/^\[|\]$/g, ''));
    return isPublic && protocol !== 'https:'
      ? 'A gateway on the internet needs an https:// address'
      : undefined;
  } catch (error) {
    return explainFailure(hostname, error);
  }
}

function payloadOf({ channel, recipient, message, files }: Parcel) {
  return {
    id: message.id,
    channel: { id: channel.id, type: channel.type },
    to: { id: recipient },
    text: message.body,
    attachments: files.map(({ name, mimeType, bytes }) => ({
      name,
      mimeType,
      data: bytes.toString('base64'),
    })),
    createdAt: message.createdAt,
  };
}

function refusalOf(status: number, answer: unknown): SendFailure {
  const said = typeof answer === 'object' && answer && 'message' in answer ? answer.message : undefined;
  const reason = typeof said === 'string' ? `: ${excerpt(said.replace(/\p{Cc}/gu, ' '), 200)}` : '';
  const isPassing = status >= 500 || status === 408 || status === 429;
  return new SendFailure(`The gateway answered ${status}${reason}`, !isPassing);
}

export const gatewayDriver: ChannelDriver = {
  fields: Object.keys(gatewayInput.fields),

  async prepare(scope, input, current) {
    const settings = gatewayInput.validateSync(input, { stripUnknown: true });
    const objection = await objectionTo(scope, settings.url);
    if (objection) throw invalid(objection, 'url');
    return async (tx, id) =>
      saveSettings(tx, id, settings, current ? (await getCredentials(tx, id)).secret : newSigningSecret());
  },

  async describe(scope, { id }) {
    const webhookUrl = `${scope.services.origin()}${WEBHOOK_PATH}/${id}`;
    return { kind: 'gateway', webhookUrl, ...(await getSettings<GatewaySettings>(scope, id)) };
  },

  async send(scope, parcel) {
    const { settings, secret } = await getCredentials<GatewaySettings>(scope, parcel.channel.id);
    const body = Buffer.from(JSON.stringify(payloadOf(parcel)));
    const headers = { ...signedHeaders(secret, parcel.message.id, body), 'content-type': 'application/json' };
    const http = await guardedHttp(scope.services.config);
    const { status, data } = await http
      // A redirect would turn the POST into a GET, whose success would pass for a delivery.
      .post<unknown>(settings.url, body, { headers, maxRedirects: 0, validateStatus: null })
      .catch((error: unknown) => {
        throw new SendFailure(explainFailure(new URL(settings.url).host, error), false);
      });
    if (status >= 300) throw refusalOf(status, data);
  },
};
