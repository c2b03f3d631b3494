import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { PhotoGridProps } from './photoGridProps';

/** With no dragging, which would bring the gesture libraries. Each photo's sheet has buttons to move it. */
export function PhotoGrid({ images, renderImage }: PhotoGridProps) {
  return (
    <View style={styles.grid}>
      {images.map((image, index) => (
        <View key={image.id}>{renderImage(image, index)}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
