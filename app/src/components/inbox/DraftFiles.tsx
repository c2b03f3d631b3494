import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { Attachment } from '@support/domain';
import { layout, radius, space, themedStyles, useColors } from '../../theme';
import { Icon, IconButton, Text } from '../ui';

interface DraftFilesProps {
  attachments: Attachment[];
  uploading: { uri: string; name: string }[];
  onRemove(id: string): void;
}

export function DraftFiles({ attachments, uploading, onRemove }: DraftFilesProps) {
  const styles = useStyles();
  const colors = useColors();
  if (attachments.length + uploading.length === 0) return null;

  const nameOf = (name: string) => (
    <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
      {name}
    </Text>
  );
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.files}>
      {attachments.map(({ id, name, image }) => (
        <View key={id} style={styles.file}>
          <Icon name={image ? 'image-outline' : 'document-outline'} size={18} color="muted" />
          {nameOf(name)}
          <IconButton icon="close" size={18} label={`Remove ${name}`} onPress={() => onRemove(id)} />
        </View>
      ))}
      {uploading.map(({ uri, name }) => (
        <View key={uri} style={[styles.file, styles.uploading]}>
          <ActivityIndicator aria-label={`Uploading ${name}`} color={colors.muted} />
          {nameOf(name)}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  files: { gap: 6, padding: 6, paddingBottom: 0 },
  file: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.raised,
  },
  uploading: { paddingEnd: space.gutter },
  name: { maxWidth: 160 },
}));
