import { useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../theme';
import type { ThreadRow } from '../../utils/threadRows';
import { NEAR_END, type ThreadScrollerProps } from './threadScrollerProps';

const STEADY = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END };

/** Inverted, so that it opens at the newest message and older pages never move what is in view. */
export function ThreadScroller({
  rows,
  renderRow,
  top,
  onNearTop,
  onNearEndChange,
  ref,
}: ThreadScrollerProps) {
  const list = useRef<FlatList<ThreadRow>>(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => list.current?.scrollToOffset({ offset: 0 }) }));
  return (
    <FlatList
      ref={list}
      inverted
      data={rows}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={12}
      maintainVisibleContentPosition={STEADY}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onEndReached={onNearTop}
      onEndReachedThreshold={1.5}
      onScroll={({ nativeEvent }) => onNearEndChange(nativeEvent.contentOffset.y < NEAR_END)}
      ListFooterComponent={top}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: space.md } });
