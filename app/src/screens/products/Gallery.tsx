import { useState } from 'react';
import { galleryApi, MAX_PRODUCT_IMAGES, type Product } from '@support/domain';
import { ButtonRow } from '../../components/orders/ButtonRow';
import { Camera } from '../../components/products/Camera';
import { Photo } from '../../components/products/Photo';
import { PhotoGrid } from '../../components/products/PhotoGrid';
import { Notice, Section, Sheet, Touchable } from '../../components/ui';
import { openSystemSettings } from '../../device/systemSettings';
import { useConnection } from '../../hooks/useConnection';
import { useGallery } from '../../hooks/useGallery';
import { PhotoSheet } from './PhotoSheet';

const TILE = 90;

export function Gallery({ product, canManage }: { product: Product; canManage: boolean }) {
  const { client } = useConnection();
  const gallery = useGallery(product);
  const [openId, setOpenId] = useState<string>();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { images, isBlocked, isFull, isLibraryDenied } = gallery;
  const open = images.find(({ id }) => id === openId);
  const isDisabled = isBlocked || isFull;

  if (!canManage && images.length === 0) return null;
  return (
    <Section title="Photos">
      {images.length > 0 && (
        <PhotoGrid
          images={images}
          onArrange={canManage && !isBlocked ? gallery.arrange : undefined}
          renderImage={({ id: imageId }, index) => (
            <Touchable
              aria-label={`Photo ${index + 1} of ${images.length}`}
              feedback="fade"
              onPress={() => setOpenId(imageId)}
            >
              <Photo size={TILE} {...client.source(galleryApi.thumbnail, { id: product.id, imageId })} />
            </Touchable>
          )}
        />
      )}
      {canManage && (
        <>
          <ButtonRow
            buttons={[
              { icon: 'camera-outline', label: 'Camera', isDisabled, onPress: () => setIsCameraOpen(true) },
              !isLibraryDenied && {
                icon: 'images-outline',
                label: 'Library',
                isDisabled,
                onPress: gallery.addFromLibrary,
              },
            ]}
          />
          {gallery.isUploading && <Notice icon="cloud-upload-outline" text="Uploading…" />}
          {isFull && <Notice text={`A product can have at most ${MAX_PRODUCT_IMAGES} photos.`} />}
          {isLibraryDenied && (
            <Notice
              text="The photo library is not allowed."
              action={{ label: 'Open settings', onPress: openSystemSettings }}
            />
          )}
        </>
      )}

      {open && (
        <PhotoSheet
          product={product}
          image={open}
          gallery={gallery}
          canManage={canManage}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {isCameraOpen && (
        <Sheet title="New photo" onClose={() => setIsCameraOpen(false)}>
          <Section>
            <Camera
              onOpenSettings={() => {
                setIsCameraOpen(false);
                openSystemSettings();
              }}
              onPhoto={(photo) => {
                setIsCameraOpen(false);
                gallery.addPhoto(photo);
              }}
            />
          </Section>
        </Sheet>
      )}
    </Section>
  );
}
