import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { space } from '../../theme';
import type { PhotoGridProps } from './photoGridProps';

/** Photos in wrapping rows. One that is held can be dragged to another place. */
export function PhotoGrid({ images, renderImage, onArrange }: PhotoGridProps) {
  return (
    <Sortable.Flex
      gap={space.sm}
      sortEnabled={Boolean(onArrange)}
      onDragEnd={({ fromIndex, toIndex, order }) => fromIndex !== toIndex && onArrange?.(order(images))}
    >
      {images.map((image, index) => (
        <View key={image.id}>{renderImage(image, index)}</View>
      ))}
    </Sortable.Flex>
  );
}
