import { useState } from 'react';
import { containsWords, excerpt, fillSavedReply, savedReplies } from '@support/domain';
import { EmptyState, Loaded, nothingFound, Row, SearchField, Sheet } from '../../components/ui';
import { useWholeList } from '../../hooks/useServerData';

const MOST_SHOWN = 50;

const NONE_YET = {
  icon: 'flash-outline',
  title: 'No saved replies yet',
  hint: 'Add them under More, in Saved replies.',
} as const;

interface SavedReplyPickerProps {
  customerName: string | null;
  onPick(text: string): void;
  /** `typed` is what stands in the search field, which may have been meant for the message. */
  onClose(typed: string): void;
}

/** Searches on the device, so that it answers at once and works offline. */
export function SavedReplyPicker({ customerName, onPick, onClose }: SavedReplyPickerProps) {
  const list = useWholeList(savedReplies, {});
  const [typed, setTyped] = useState('');
  const inTitle = (title: string) => Number(containsWords([title], typed));
  const matches = (list.data ?? [])
    .filter(({ title, body }) => containsWords([title, body], typed))
    .sort((a, b) => inTitle(b.title) - inTitle(a.title) || a.title.localeCompare(b.title))
    .slice(0, MOST_SHOWN)
    .map((reply) => ({ ...reply, body: fillSavedReply(reply.body, customerName) }));

  const search = (
    <SearchField
      autoFocus
      label="Search saved replies"
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={() => matches[0] && onPick(matches[0].body)}
    />
  );
  return (
    <Sheet title="Saved replies" pinned={search} onClose={() => onClose(typed)}>
      <Loaded from={list}>
        {(all) =>
          matches.length === 0 ? (
            <EmptyState {...(all.length === 0 ? NONE_YET : nothingFound(typed))} />
          ) : (
            matches.map(({ id, title, body }) => (
              <Row
                key={id}
                title={title}
                detail={excerpt(body, 200)}
                detailLines={2}
                trailing={null}
                onPress={() => onPick(body)}
              />
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}
