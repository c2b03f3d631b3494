import type { Screens } from '../../navigation/params';

export type OrdersTabParams = { filter?: 'today' } | undefined;

export type OrderParams = Record<never, never>;

export const orderScreens: Screens<OrderParams> = {};
