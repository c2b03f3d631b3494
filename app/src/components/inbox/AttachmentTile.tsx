import { Image } from 'expo-image';
import { useMemo } from 'react';
import { View } from 'react-native';
import { formatFileSize, type Attachment } from '@support/domain';
import type { FileSource } from '../../api/client';
import { radius, space, themedStyles } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const PHOTO_WIDTH = 200;

interface AttachmentTileProps {
  attachment: Attachment;
  thumbnailOf(id: string): FileSource;
  onOpen(attachment: Attachment): void;
}

export function AttachmentTile({ attachment, thumbnailOf, onOpen }: AttachmentTileProps) {
  const styles = useStyles();
  const { id, name, size, image } = attachment;
  const source = useMemo(() => thumbnailOf(id), [thumbnailOf, id]);
  // Its room is known before it loads, so the thread does not shift.
  const height = image && PHOTO_WIDTH * Math.min(1.3, Math.max(0.4, image.height / image.width));

  return (
    <Touchable
      aria-label={`${image ? 'Photo' : 'File'} ${name}`}
      feedback="fade"
      onPress={() => onOpen(attachment)}
      style={styles.tile}
    >
      {height ? (
        <Image
          source={source}
          accessibilityLabel={name}
          contentFit="cover"
          style={{ width: PHOTO_WIDTH, height }}
        />
      ) : (
        <View style={styles.file}>
          <Icon name="document-outline" color="muted" />
          <View style={styles.text}>
            <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
              {name}
            </Text>
            <Text variant="meta" color="muted">
              {formatFileSize(size)}
            </Text>
          </View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingEnd: space.gutter,
  },
  text: { flexShrink: 1 },
}));
