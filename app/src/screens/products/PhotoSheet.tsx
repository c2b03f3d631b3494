import { galleryApi, type Product, type ProductImage } from '@support/domain';
import { ButtonRow } from '../../components/orders/ButtonRow';
import { Photo } from '../../components/products/Photo';
import { Button, Section, Sheet } from '../../components/ui';
import { useConnection } from '../../hooks/useConnection';
import type { GalleryControls } from '../../hooks/useGallery';
import { askFirst } from '../../stores/feedback';

interface PhotoSheetProps {
  product: Product;
  image: ProductImage;
  gallery: GalleryControls;
  canManage: boolean;
  onClose(): void;
}

export function PhotoSheet({ product, image, gallery, canManage, onClose }: PhotoSheetProps) {
  const { client } = useConnection();
  const { images, isBlocked } = gallery;
  const index = images.indexOf(image);

  const moveTo = (place: number) => ({
    isDisabled: isBlocked || !images[place],
    onPress() {
      const others = images.filter((other) => other !== image);
      gallery.arrange([...others.slice(0, place), image, ...others.slice(place)]);
    },
  });

  async function handleDelete(): Promise<void> {
    onClose();
    const question = {
      title: 'Delete this photo?',
      message: 'It goes for the whole team.',
      confirmLabel: 'Delete',
    };
    if (await askFirst(question)) await gallery.remove(image.id);
  }

  return (
    <Sheet title={`Photo ${index + 1} of ${images.length}`} onClose={onClose}>
      <Section>
        <Photo
          label={product.name}
          {...client.source(galleryApi.image, { id: product.id, imageId: image.id })}
        />
        {canManage && images.length > 1 && (
          <ButtonRow
            buttons={[
              { label: 'Move earlier', ...moveTo(index - 1) },
              { label: 'Move later', ...moveTo(index + 1) },
            ]}
          />
        )}
        {canManage && (
          <Button
            variant="danger"
            label="Delete photo"
            isDisabled={isBlocked}
            onPress={() => void handleDelete()}
          />
        )}
      </Section>
    </Sheet>
  );
}
