import type { Screens } from '../../navigation/params';
import { ProductsScreen } from './ProductsScreen';

export type ProductsTabParams = { filter?: 'all' | 'low-stock' } | undefined;

export type ProductParams = {
  NewProduct: { barcode?: string } | undefined;
  Product: { id: string };
  Scanner: undefined;
};

export const productScreens: Screens<ProductParams> = {
  NewProduct: {
    path: 'products/new',
    title: 'New product',
    component: ProductsScreen,
    permission: 'products.manage',
  },
  Product: { path: 'products/:id', title: 'Product', component: ProductsScreen, permission: 'products.read' },
  Scanner: { path: 'scanner', title: 'Scanner', component: ProductsScreen, permission: 'products.read' },
};
