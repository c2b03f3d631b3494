import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { INBOX_CHIPS } from '@support/domain';
import { EmptyState } from '../../components/ui';
import { useSearch } from '../../hooks/useSearch';
import type { RootParams, ScreenProps, TabParams } from '../../navigation/params';
import { themedStyles, useIsWide } from '../../theme';
import { ConversationPane } from './ConversationPane';
import { InboxList } from './InboxList';

export function InboxScreen({ route: { params } }: ScreenProps<'Inbox'>) {
  const styles = useStyles();
  const navigation = useNavigation<NavigationProp<TabParams & RootParams, 'Inbox'>>();
  const isWide = useIsWide();
  const search = useSearch();
  const chip = INBOX_CHIPS.find((known) => known === params?.chip) ?? 'open';
  const openId = params?.open;

  // A card on Overview asks for a chip, and must get that whole list.
  const [lastParams, setLastParams] = useState(params);
  if (params !== lastParams) {
    setLastParams(params);
    if (!openId) search.field.onChangeText('');
  }

  const handleOpen = useCallback(
    (id: string) =>
      isWide ? navigation.setParams({ open: id }) : navigation.navigate('Conversation', { id }),
    [isWide, navigation],
  );

  // A wide window's link opened on a phone, or a window that was made narrow.
  useEffect(() => {
    if (isWide || !openId) return;
    navigation.setParams({ open: undefined });
    if (navigation.isFocused()) handleOpen(openId);
  }, [isWide, openId, navigation, handleOpen]);

  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.list : styles.pane}>
        <InboxList
          chip={chip}
          search={search}
          selectedId={openId}
          onChip={(next) => navigation.setParams({ chip: next })}
          onOpen={handleOpen}
        />
      </View>
      {isWide && (
        <View style={styles.pane}>
          {openId ? (
            <ConversationPane
              key={openId}
              id={openId}
              isBesideList
              onClose={() => navigation.setParams({ open: undefined })}
            />
          ) : (
            <EmptyState
              icon="chatbubbles-outline"
              title="Choose a conversation"
              hint="Ctrl+Enter or ⌘+Enter sends what you write."
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: '44%', maxWidth: 560, borderEndWidth: 1, borderColor: colors.divider },
  pane: { flex: 1 },
}));
