import type { Screens } from '../../navigation/params';
import { secondary } from '../../navigation/secondary';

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
    component: secondary('NewProductScreen'),
    permission: 'products.manage',
    area: 'Products',
  },
  Product: {
    path: 'products/:id',
    title: 'Product',
    component: secondary('ProductScreen'),
    permission: 'products.read',
    area: 'Products',
  },
  EditProduct: {
    path: 'products/:id/edit',
    title: 'Edit product',
    component: secondary('EditProductScreen'),
    permission: 'products.manage',
    area: 'Products',
  },
  Scanner: {
    path: 'scanner',
    title: 'Scanner',
    component: secondary('ScannerScreen'),
    permission: 'products.read',
    area: 'Products',
  },
};
