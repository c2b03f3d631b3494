import { customerApi } from '@support/domain';
import { command } from '../../http';
import type { Module } from '../../module';
import { updateCustomer } from './customers';

export { createCustomer, customerSaved, findVerifiedCustomer, getCustomer } from './customers';

export const customersModule: Module = {
  routes: [command(customerApi.update, (tx, { params, body }) => updateCustomer(tx, params.id, body))],
};
