import { orderApi } from '@support/domain';
import { demand } from '../../core';
import { command, query } from '../../http';
import type { Module } from '../../module';
import { createOrder } from './create';
import { getOrder, listOrders } from './queries';
import { updateOrder } from './update';

export { createOrder } from './create';
export { findOrderByNumber, listOrdersByEmail, ordersToday } from './queries';
export { updateOrder } from './update';

export const ordersModule: Module = {
  routes: [
    query(orderApi.list, (scope, input) =>
      listOrders(scope, { ...input.query, timeZone: scope.workspace.timeZone }),
    ),
    query(orderApi.get, (scope, { params }) => getOrder(scope, params.id)),
    command(orderApi.create, (tx, { body }) => {
      demand(tx, body.source === 'pos' ? 'pos.sell' : 'orders.import');
      // The answer holds that customer's name and address, which an API key may not read.
      if (body.customerId) demand(tx, 'orders.read');
      return createOrder(tx, body, tx.workspace.currency);
    }),
    command(orderApi.update, (tx, { params, body }) => updateOrder(tx, params.id, body)),
  ],
};
