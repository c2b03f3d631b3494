import type { Fulfillment } from '@support/domain';
import type { Screens } from '../../navigation/params';
import { secondary } from '../../navigation/secondary';
import { webOrderScreens, type WebOrderParams } from './webRoutes';

export type OrdersTabParams = { filter?: 'all' | 'today' | Fulfillment } | undefined;

export type OrderParams = { Order: { id: string }; Pos: undefined } & WebOrderParams;

export const orderScreens: Screens<OrderParams> = {
  Order: {
    path: 'orders/:id',
    title: 'Order',
    component: secondary('OrderScreen'),
    permission: 'orders.read',
    area: 'Orders',
  },
  Pos: {
    path: 'pos',
    title: 'POS',
    component: secondary('PosScreen'),
    permission: 'pos.sell',
    menu: { group: 'Shop', icon: 'cart-outline' },
  },
  ...webOrderScreens,
};
