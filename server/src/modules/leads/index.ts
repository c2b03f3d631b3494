import { leadApi } from '@support/domain';
import { on } from '../../core';
import { command, query } from '../../http';
import type { Module } from '../../module';
import { channelSaved } from '../channels';
import { customerSaved } from '../customers';
import { convertLead, createLead, deleteLead, updateLead } from './commands';
import { getLead, listLeads } from './queries';
import { routeStranded } from './reach';

export { createLead } from './commands';

export const leadsModule: Module = {
  routes: [
    query(leadApi.list, (scope, input) => listLeads(scope, input.query)),
    query(leadApi.get, (scope, { params }) => getLead(scope, params.id)),
    command(leadApi.create, (tx, { body }) => createLead(tx, body)),
    command(leadApi.update, (tx, { params, body }) => updateLead(tx, params.id, body)),
    command(leadApi.remove, (tx, { params }) => deleteLead(tx, params.id)),
    command(leadApi.convert, (tx, { params }) => convertLead(tx, params.id)),
  ],
  reactions: [
    on(channelSaved, (tx) => routeStranded(tx)),
    // A new customer has no conversation yet.
    on(customerSaved, (tx, { id, version }) => (version > 1 ? routeStranded(tx, id) : undefined)),
  ],
};
