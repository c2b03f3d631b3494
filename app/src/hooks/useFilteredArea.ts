import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { Choice } from '../components/ui';
import { useSearch } from './useSearch';

/** The search and chips above an area's list. The chosen chip is the route's `filter`, and the first by default. */
export function useFilteredArea<Item, Filter extends string>(
  params: { filter?: Filter } | undefined,
  choices: readonly [Choice<Filter>, ...Choice<Filter>[]],
) {
  const navigation = useNavigation<{ setParams(params: { filter: Filter }): void }>();
  const { q, field } = useSearch();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const { value: filter } = choices.find(({ value }) => value === params?.filter) ?? choices[0];

  // A chip narrows the search. A card on Overview must get the whole list that it counted.
  const [seen, setSeen] = useState({ params, isChipPressed: false });
  if (params !== seen.params) {
    if (!seen.isChipPressed) field.onChangeText('');
    setSeen({ params, isChipPressed: false });
  }

  function handleChip(next: Filter): void {
    setSeen({ params, isChipPressed: true });
    navigation.setParams({ filter: next });
  }

  return { q, filter, field, listRef, chips: { choices, value: filter, onChange: handleChip } };
}
