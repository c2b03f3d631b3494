import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Loaded, type Loadable } from './Loaded';
import { Skeleton } from './Skeleton';

export interface ListState<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadMore(): void;
}

interface RecordListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'extraData' | 'ListHeaderComponent'
> {
  list: ListState<Item>;
  empty: EmptyStateProps;
  /** Names the filter. Another one starts at its top. */
  listKey?: string;
  skeleton?: ReactNode;
  /** For `useScrollToTop`. */
  ref?: Ref<FlashListRef<Item>>;
}

const keyOf = ({ id }: { id: string }) => id;
/** At the top, a new first row comes into view. Further down, the rows in view stay where they are. */
const STEADY = { autoscrollToTopThreshold: 40 };

/** A paged list with its loading, failed and empty states, and pull-to-refresh. */
export function RecordList<Item extends { id: string }>({
  list,
  listKey,
  empty,
  skeleton,
  ...rest
}: RecordListProps<Item>) {
  const [isPulled, setIsPulled] = useState(false);

  function handleRefresh(): void {
    setIsPulled(true);
    void list.refresh().finally(() => setIsPulled(false));
  }

  return (
    <Loaded from={list} skeleton={skeleton}>
      {(items) => (
        <FlashList
          key={listKey}
          data={items}
          keyExtractor={keyOf}
          maintainVisibleContentPosition={STEADY}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          refreshing={isPulled}
          onRefresh={handleRefresh}
          onEndReached={list.loadMore}
          onEndReachedThreshold={1}
          ListEmptyComponent={list.hasMore ? null : <EmptyState {...empty} />}
          ListFooterComponent={list.hasMore ? <Skeleton rows={1} /> : null}
          contentContainerStyle={styles.content}
          {...rest}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.gutter } });
