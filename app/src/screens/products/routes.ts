import type { Screens } from '../../navigation/params';
import { EditProductScreen, NewProductScreen } from './ProductFormScreen';
import { ProductScreen } from './ProductScreen';
import { ScannerScreen } from './ScannerScreen';

export type ProductsTabParams = { filter?: 'all' | 'low-stock' } | undefined;

export type ProductParams = {
  NewProduct: { barcode?: string } | undefined;
  Product: { id: string };
  EditProduct: { id: string };
  Scanner: undefined;
};

export const productScreens: Screens<ProductParams> = {
  NewProduct: {
    path: 'products/new',
    title: 'New product',
    component: NewProductScreen,
    permission: 'products.manage',
  },
  Product: { path: 'products/:id', title: 'Product', component: ProductScreen, permission: 'products.read' },
  EditProduct: {
    path: 'products/:id/edit',
    title: 'Edit product',
    component: EditProductScreen,
    permission: 'products.manage',
  },
  Scanner: { path: 'scanner', title: 'Scanner', component: ScannerScreen, permission: 'products.read' },
};
