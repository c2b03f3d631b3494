import type { Fulfillment } from '@support/domain';
import type { Screens } from '../../navigation/params';
import { OrdersScreen } from './OrdersScreen';

export type OrdersTabParams = { filter?: 'all' | 'today' | Fulfillment } | undefined;

export type OrderParams = { Order: { id: string }; Pos: undefined; ApiKeys: undefined };

export const orderScreens: Screens<OrderParams> = {
  Order: { path: 'orders/:id', title: 'Order', component: OrdersScreen, permission: 'orders.read' },
  Pos: { path: 'pos', title: 'POS', component: OrdersScreen, permission: 'pos.sell' },
  ApiKeys: { path: 'api-keys', title: 'API keys', component: OrdersScreen, permission: 'apiKeys.manage' },
};
