import type { Screens } from '../../navigation/params';

export type ProductsTabParams = { filter?: 'low-stock' } | undefined;

export type ProductParams = Record<never, never>;

export const productScreens: Screens<ProductParams> = {};
