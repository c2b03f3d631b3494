import { getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { useState } from 'react';
import {
  galleryApi,
  MAX_IMAGE_BYTES,
  MAX_PRODUCT_IMAGES,
  products,
  type Product,
  type ProductImage,
} from '@support/domain';
import { pickPhotos, type PickedFile } from '../device/pickFiles';
import { toUpload } from '../device/upload';
import { showError, showToast } from '../stores/feedback';
import { useCommand } from './useCommand';
import { useOnReturn } from './useOnReturn';

const refuse = (text: string) => showToast({ text, isError: true });

/** Changes to a product's photos. */
export function useGallery({ id, images }: Product) {
  const add = useCommand(galleryApi.add, products);
  const reorder = useCommand(galleryApi.reorder, products);
  const remove = useCommand(galleryApi.remove, products);
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const [dropped, setDropped] = useState<ProductImage[] | null>(null);
  const room = MAX_PRODUCT_IMAGES - images.length;

  useOnReturn(() => {
    void getMediaLibraryPermissionsAsync().then(({ granted, canAskAgain }) =>
      setIsLibraryDenied(!granted && !canAskAgain),
    );
  });

  async function upload(photos: PickedFile[]): Promise<void> {
    for (const photo of photos) {
      if ((photo.size ?? 0) > MAX_IMAGE_BYTES)
        return refuse(`“${photo.name}” is over the limit of ${MAX_IMAGE_BYTES / 1024 / 1024} MB`);
      if (!(await add.attempt({ params: { id }, upload: await toUpload(photo) }))) return;
    }
  }

  async function addFromLibrary(): Promise<void> {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    setIsLibraryDenied(!granted);
    if (!granted) return;
    const photos = await pickPhotos(room).catch(
      () => void refuse('That file could not be opened as a picture'),
    );
    await upload(photos ?? []);
  }

  /** The new order shows at once, and goes back if it is not saved. */
  async function arrange(arranged: ProductImage[]): Promise<void> {
    setDropped(arranged);
    await reorder.attempt({ params: { id }, body: { imageIds: arranged.map((image) => image.id) } });
    setDropped(null);
  }

  return {
    images: dropped ?? images,
    isFull: room <= 0,
    isLibraryDenied,
    isUploading: add.isPending,
    isBlocked: add.isBlocked || reorder.isBlocked || remove.isBlocked,
    addFromLibrary: () => void addFromLibrary().catch(showError),
    addPhoto: (photo: PickedFile) => void upload([photo]).catch(showError),
    arrange: (arranged: ProductImage[]) => void arrange(arranged),
    remove: (imageId: string) => remove.attempt({ params: { id, imageId } }),
  };
}

export type GalleryControls = ReturnType<typeof useGallery>;
