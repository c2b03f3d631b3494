import { MAX_PRODUCT_IMAGES, type Product } from '@support/domain';
import {
  conflict,
  deleteFiles,
  found,
  invalid,
  readFile,
  renderPhoto,
  storeFile,
  type Scope,
  type StoredFile,
  type Tx,
} from '../../core';
import { getProductRow, lockProductRow, type ProductRow } from './queries';
import { logChange, saveProduct } from './store';

const IMAGE_EDGE = 1600;
const THUMBNAIL_EDGE = 320;

interface Renditions {
  image: StoredFile;
  thumbnail: StoredFile;
}

interface ImagePath {
  id: string;
  imageId: string;
}

export async function renderImage(bytes: Buffer): Promise<Renditions> {
  const image = await renderPhoto(bytes, IMAGE_EDGE);
  const thumbnail = image && (await renderPhoto(image.bytes, THUMBNAIL_EDGE));
  if (!image || !thumbnail)
    throw invalid('That file is not a picture. Use JPEG, PNG, WebP, GIF or AVIF.', 'file');
  return { image, thumbnail };
}

const saveImages = (tx: Tx, id: string, images: ProductRow['images']) =>
  saveProduct(tx, id, { images: JSON.stringify(images) });

const imageOf = ({ images }: ProductRow, imageId: string) =>
  found(
    images.find(({ id }) => id === imageId),
    'Image',
  );

export async function addImage(tx: Tx, id: string, { image, thumbnail }: Renditions): Promise<Product> {
  const product = await lockProductRow(tx, id);
  if (product.images.length >= MAX_PRODUCT_IMAGES) {
    throw conflict('gallery_full', `A product can have at most ${MAX_PRODUCT_IMAGES} photos`);
  }
  const added = { id: await storeFile(tx, image), thumbnailId: await storeFile(tx, thumbnail) };
  await logChange(tx, 'changed', 'added a photo to', product);
  return saveImages(tx, id, [...product.images, added]);
}

/** A colleague may have added or deleted a photo meanwhile, so `imageIds` need not be complete. */
export async function reorderImages(tx: Tx, id: string, imageIds: string[]): Promise<Product> {
  const { images } = await lockProductRow(tx, id);
  const rank = (imageId: string) => [...imageIds, imageId].indexOf(imageId);
  return saveImages(
    tx,
    id,
    images.toSorted((a, b) => rank(a.id) - rank(b.id)),
  );
}

export async function removeImage(tx: Tx, { id, imageId }: ImagePath): Promise<Product> {
  const product = await lockProductRow(tx, id);
  const removed = imageOf(product, imageId);
  await deleteFiles(tx, [removed.id, removed.thumbnailId]);
  await logChange(tx, 'changed', 'deleted a photo of', product);
  return saveImages(
    tx,
    id,
    product.images.filter((image) => image !== removed),
  );
}

export async function readImage(
  scope: Scope,
  { id, imageId }: ImagePath,
  rendition: keyof Renditions,
): Promise<StoredFile> {
  const stored = imageOf(await getProductRow(scope, id), imageId);
  return readFile(scope, rendition === 'image' ? stored.id : stored.thumbnailId);
}
