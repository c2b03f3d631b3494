import { Image } from 'expo-image';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import type { FileSource } from '../../api/client';
import { radius, themedStyles } from '../../theme';
import { Icon } from '../ui';

interface PhotoProps extends Partial<FileSource> {
  /** A square of this size, filled. Without it the whole picture shows, as wide as there is room for. */
  size?: number;
  label?: string;
}

/** A product's picture, or a tag where it has none. Memoized, since on the web a new source is a new download. */
export const Photo = memo(function Photo({ uri, headers, size, label = '' }: PhotoProps) {
  const styles = useStyles();
  const source = useMemo(() => ({ uri, headers }), [uri, headers]);
  return (
    <View style={[styles.frame, size ? { width: size, height: size } : styles.whole]}>
      {uri ? (
        <Image
          key={uri}
          source={source}
          accessibilityLabel={label}
          contentFit={size ? 'cover' : 'contain'}
          style={styles.image}
        />
      ) : (
        <Icon name="pricetag-outline" size={20} color="edge" />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  whole: { width: '100%', aspectRatio: 4 / 3 },
  image: { width: '100%', height: '100%' },
}));
