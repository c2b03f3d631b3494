import { channelApi, GATEWAY_TYPES } from '@support/domain';
import { command } from '../../http';
import type { Module } from '../../module';
import { addDriver } from '../channels';
import { gatewayDriver } from './driver';
import { addWebhookRoute } from './route';
import { revealSecret } from './secret';

export const webhooksModule: Module = {
  routes: [command(channelApi.secret, (tx, { params, body }) => revealSecret(tx, params.id, body.renew))],
  plugin(app, runtime) {
    addDriver(runtime.services, GATEWAY_TYPES, gatewayDriver);
    addWebhookRoute(app, runtime);
  },
};
