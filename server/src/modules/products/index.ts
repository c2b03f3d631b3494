import { galleryApi, productApi, stockMoveApi } from '@support/domain';
import { command, preparedCommand, query, sendFile } from '../../http';
import type { Module } from '../../module';
import { createProduct, deleteProduct, updateProduct } from './commands';
import { addImage, readImage, removeImage, renderImage, reorderImages } from './gallery';
import { getProductRow, listProducts, toProduct } from './queries';
import { adjustStock, getStockMove, listStockMoves } from './stock';

export { createProduct } from './commands';
export { addImage } from './gallery';
export { countLowStock, listProducts, lockProducts } from './queries';
export { moveStock } from './stock';

const imageRoute = (rendition: 'image' | 'thumbnail') =>
  query(galleryApi[rendition], async (scope, { params, reply }) =>
    sendFile(reply, await readImage(scope, params, rendition), { name: 'photo.webp', isOwnPhoto: true }),
  );

export const productsModule: Module = {
  routes: [
    query(productApi.list, (scope, input) => listProducts(scope, input.query)),
    query(productApi.get, async (scope, { params }) =>
      toProduct(scope, await getProductRow(scope, params.id)),
    ),
    command(productApi.create, (tx, { body }) => createProduct(tx, body)),
    command(productApi.update, (tx, { params, body }) => updateProduct(tx, params.id, body)),
    command(productApi.remove, (tx, { params }) => deleteProduct(tx, params.id)),

    query(stockMoveApi.list, (scope, input) => listStockMoves(scope, input.query)),
    query(stockMoveApi.get, (scope, { params }) => getStockMove(scope, params.id)),
    command(stockMoveApi.create, (tx, { body }) => adjustStock(tx, body)),

    preparedCommand(
      galleryApi.add,
      (_scope, { file }) => renderImage(file.bytes),
      (tx, renditions, { params }) => addImage(tx, params.id, renditions),
    ),
    command(galleryApi.reorder, (tx, { params, body }) => reorderImages(tx, params.id, body.imageIds)),
    command(galleryApi.remove, (tx, { params }) => removeImage(tx, params)),
    imageRoute('image'),
    imageRoute('thumbnail'),
  ],
};
